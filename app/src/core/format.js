import { readAmount } from '@fleet-ticketing/rules/money';

const CLOCK = { hour: '2-digit', minute: '2-digit' };
const DAY = { day: 'numeric', month: 'short' };

/** Writes money in a company's currency and times on its clock. Times are ISO text or milliseconds. */
export function createFormat({ currency, timeZone }, locale, t) {
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const amounts = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
  const notes = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const numbers = new Intl.NumberFormat(locale);

  function timeWriter(options, tag = locale) {
    let formatter;
    try {
      formatter = new Intl.DateTimeFormat(tag, { timeZone, ...options });
    } catch {
      // An old phone may not know the zone. Its own is then used, and named, so that no time misleads.
      formatter = new Intl.DateTimeFormat(tag, {
        ...options,
        ...(options.hour && { timeZoneName: 'short' }),
      });
    }
    return (at) => formatter.format(new Date(at));
  }

  const numericDay = timeWriter({ year: 'numeric', month: '2-digit', day: '2-digit' }, 'en-US');
  const isoDay = (at) => numericDay(at).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
  const time = timeWriter(CLOCK);
  const dayAndTime = timeWriter({ ...DAY, ...CLOCK });
  const cents = (value, plus = '') =>
    (value < 0 ? '\u2212' : value > 0 ? plus : '') + amounts.format(Math.abs(value) / 100);

  return {
    cents,
    /** An amount as the server writes it. `plus` is put before a positive one. */
    money: (wire, plus) => cents(readAmount(wire), plus),
    /** A round amount, such as a banknote, without its decimals. */
    units: (value) => notes.format(value / 100),
    km: (distance) => `${numbers.format(distance)} km`,
    method: (name) =>
      t(`methods.${name}`, { defaultValue: name[0].toUpperCase() + name.slice(1), nsSeparator: false }),
    time,
    isoDay,
    exactTime: timeWriter({ ...CLOCK, second: '2-digit' }),
    dateTime: timeWriter({ ...DAY, year: 'numeric', ...CLOCK }),
    weekday: timeWriter({ weekday: 'long', ...DAY }),
    /** A day of the calendar ("2027-06-01"), which has no zone. */
    day: timeWriter({ ...DAY, year: 'numeric', timeZone: 'UTC' }),
    /** A time as a form holds it ("2027-06-01T09:30"), which is on the company's clock already. */
    wallTime: (value) => timeWriter({ ...DAY, year: 'numeric', ...CLOCK, timeZone: 'UTC' })(`${value}:00Z`),
    /** The time alone on the day of `now`, and with its day otherwise. */
    when: (at, now) => (isoDay(at) === isoDay(now) ? time(at) : dayAndTime(at)),
    span: (from, until) =>
      `${dayAndTime(from)} – ${isoDay(from) === isoDay(until) ? time(until) : dayAndTime(until)}`,
    age(ms) {
      const seconds = Math.max(0, Math.round(ms / 1000));
      if (seconds < 15) return t('age.now');
      if (seconds < 90) return t('age.seconds', { count: seconds });
      if (seconds < 5400) return t('age.minutes', { count: Math.round(seconds / 60) });
      return t('age.hours', { count: Math.round(seconds / 3600) });
    },
  };
}

/** The day that lies a number of days from another. */
export function addDays(day, days) {
  return new Date(Date.parse(day) + days * 24 * 3_600_000).toISOString().slice(0, 10);
}

/** The Monday that begins a day's week. */
export const mondayOf = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
