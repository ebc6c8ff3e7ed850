import { writeAmount } from '#rules/money';
import { Refusal } from '#rules/refusal';

const PREFIXES = {
  alert: 'al',
  approval: 'ap',
  assignment: 'as',
  booking: 'bk',
  contract: 'ct',
  customer: 'cu',
  mission: 'ms',
  movement: 'mv',
  payment: 'py',
  plannedShift: 'ps',
  service: 'sv',
  session: 'cs',
  ticket: 'tk',
  user: 'us',
  vehicle: 'vh',
};

/** A row's id as clients see it: "cs_7". */
export const wireId = (kind, id) => (id === null ? null : `${PREFIXES[kind]}_${id}`);

/** The row id in a client's id. One of another form gives 0, which no row has. */
export function rowId(kind, text) {
  const [, prefix, number] = /^([a-z]+)_([1-9]\d{0,14})$/.exec(text) ?? [];
  return prefix === PREFIXES[kind] ? Number(number) : 0;
}

export const wireTime = (at) => (typeof at === 'number' ? new Date(at).toISOString() : null);

export const wireAmount = (cents) => (cents === null ? null : writeAmount(cents));

/** The row, or the refusal that treats what is unknown and what is someone else's alike. */
export function found(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}
