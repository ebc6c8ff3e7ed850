import { DateTime } from 'luxon';

/** The day ("YYYY-MM-DD") that a time falls on in a zone. */
export function dayAt(at, zone) {
  return DateTime.fromMillis(at, { zone }).toISODate();
}

/** The start of the day or week (from Monday) that holds `day`, and the start of the next. */
export function spanOf(unit, day, zone) {
  const start = DateTime.fromISO(day, { zone }).startOf(unit);
  return {
    from: start.toMillis(),
    until: start
      .plus({ [unit]: 1 })
      .startOf(unit)
      .toMillis(),
  };
}

/** An ISO time as milliseconds. Without an offset it is on the zone's clock. */
export function timeIn(text, zone) {
  return DateTime.fromISO(text, { zone }).toMillis();
}
