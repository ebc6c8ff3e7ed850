import { DateTime, Info } from 'luxon';
import { SheetError } from './readSheet.js';

const MONTHS = Info.months('long', { locale: 'en' }).map((month) => month.toLowerCase());
const CLOCK =
  /[T\s,]+(?:at )?(\d{1,2})(?::(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*([ap]\.?m\.?)?|\s*([ap]m))\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})([-/.]?)(\d{1,2})\2(\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([-/.])\s?(\d{1,2})\2\s?(\d{4}|\d\d)$/;
const DAY_MONTH_NAME =
  /^(?:[a-z]+,? )?(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[ -]?(?<month>[a-z]{3,})\.?,?[ -]?(?<year>\d{4}|\d\d)$/i;
const MONTH_NAME_DAY =
  /^(?:[a-z]+,? )?(?<month>[a-z]{3,})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?,? (?<year>\d{4})$/i;

const fullYear = (year) => Number(year) + (year.length === 2 ? 2000 : 0);

/** "dmy" or "mdy" if the file's dates show which comes first, as 25/06/2027 does; undefined if they do not. */
export function dateOrderOf(cells) {
  const orders = new Set();
  for (const cell of cells) {
    const [, first, separator, second] = YEAR_LAST.exec(cell.replace(CLOCK, '')) ?? [];
    if (separator !== '.' && first > 12) orders.add('dmy');
    if (separator !== '.' && second > 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

function readCalendar(text, dateOrder) {
  const iso = YEAR_FIRST.exec(text);
  if (iso && (iso[2] || text.length === 8))
    return { year: Number(iso[1]), month: Number(iso[3]), day: Number(iso[4]) };
  const named = (DAY_MONTH_NAME.exec(text) ?? MONTH_NAME_DAY.exec(text))?.groups;
  if (named) {
    const month = MONTHS.findIndex((name) => name.startsWith(named.month.toLowerCase())) + 1;
    return { year: fullYear(named.year), month, day: Number(named.day) };
  }
  const [, a, separator, b, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) throw new SheetError(`"${text}" is not a date. Write it like 2027-06-25`);
  const [first, second] = [Number(a), Number(b)];
  const order = dateOrder ?? (separator === '.' || first === second ? 'dmy' : null);
  if (!order) {
    throw new SheetError(
      `the file does not show whether "${text}" has the day or the month first. ` +
        'Write it like 2027-06-25, or pass --date-order dmy or --date-order mdy',
    );
  }
  return {
    year: fullYear(year),
    ...(order === 'dmy' ? { day: first, month: second } : { day: second, month: first }),
  };
}

function existing(parts, zone, text) {
  const time = DateTime.fromObject(parts, { zone });
  if (!time.isValid || time.year < 1900 || time.year > 2200)
    throw new SheetError(`"${text}" is not in the calendar`);
  return time;
}

/** A cell's day as "YYYY-MM-DD". A time of day after it, which spreadsheets add, is ignored. */
export function readDay(text, { dateOrder }) {
  return existing(readCalendar(text.replace(CLOCK, ''), dateOrder), 'utc', text).toISODate();
}

/** A cell's date and time in milliseconds. Without an offset it is on the company's clock. */
export function readTime(text, { dateOrder, company }) {
  const clock = CLOCK.exec(text);
  if (!clock) throw new SheetError(`"${text}" needs a date and a time of day, like 2027-06-25 05:30`);
  const [, hours, minutes = 0, seconds = 0, half = clock[5], , offset] = clock;
  const hour = half && hours <= 12 ? (hours % 12) + (/^p/i.test(half) ? 12 : 0) : Number(hours);
  const parts = {
    ...readCalendar(text.slice(0, clock.index), dateOrder),
    hour,
    minute: +minutes,
    second: +seconds,
  };
  const zone = offset
    ? `utc${offset.replace(/^(z|utc)$/i, '').replace(/(\d\d)(\d\d)/, '$1:$2')}`
    : company.timeZone;
  const time = existing(parts, zone, text);
  if (time.hour !== hour % 24 || time.getPossibleOffsets().length > 1) {
    throw new SheetError(
      `the clocks change at "${text}" in ${zone}. Add its offset, like ${time.toFormat('ZZ')}`,
    );
  }
  return time.toMillis();
}

const QUARTER_HOUR_MS = 15 * 60_000;

/** Gives a writer of times as `export` has them: on the company's clock, with its offset. */
export function timeWriter({ timeZone }) {
  // Asking the zone costs far more than the writing, and clocks change only on a quarter hour.
  const offsets = new Map();
  return (at) => {
    if (at === null) return '';
    const quarter = Math.floor(at / QUARTER_HOUR_MS);
    if (!offsets.has(quarter)) {
      const time = DateTime.fromMillis(at, { zone: timeZone });
      offsets.set(quarter, [time.offset * 60_000, time.toFormat('ZZ')]);
    }
    const [shift, offset] = offsets.get(quarter);
    return new Date(at + shift).toISOString().slice(0, 19) + offset;
  };
}
