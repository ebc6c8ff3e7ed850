// A shard is `{names, rows, count, firstExpiry}`, in memory as in storage. `rows` is one text of tickets, each led by
// a semicolon, with fare and route names given by their place in `names`. Nothing is unpacked to open the app or to
// judge a scan, and as objects the tickets would take five times the room.

const STATUSES = ['valid', 'used', 'expired', 'voided'];

export const emptyShard = () => ({ names: [], rows: '', count: 0, firstExpiry: Number.MAX_SAFE_INTEGER });

function writeRow({ names }, ticket) {
  const named = (name) => (names.includes(name) ? names.indexOf(name) : names.push(name) - 1);
  return [
    ticket.number,
    ticket.digest,
    STATUSES.indexOf(ticket.status),
    ticket.version,
    named(ticket.fareProduct),
    ticket.quantity,
    named(ticket.routeName),
    ticket.validUntil,
    ...(ticket.usedAt === null ? [] : [ticket.validUntil - ticket.usedAt, named(ticket.usedRouteName)]),
  ].join();
}

function readRow({ names }, row) {
  const [number, digest, status, version, fare, quantity, route, until, usedBefore, usedOn] = row.split(',');
  return {
    number: Number(number),
    digest,
    status: STATUSES[status],
    version: Number(version),
    fareProduct: names[fare],
    quantity: Number(quantity),
    routeName: names[route],
    validUntil: Number(until),
    usedAt: usedBefore ? until - usedBefore : null,
    usedRouteName: usedOn ? names[usedOn] : null,
  };
}

/** Where a ticket's row begins and ends. */
function spanOf({ rows }, number) {
  const start = rows.indexOf(`;${number},`) + 1;
  if (start === 0) return undefined;
  const end = rows.indexOf(';', start);
  return [start, end < 0 ? rows.length : end];
}

const rowsOf = (shard) => shard.rows.split(';').slice(1);

export function ticketIn(shard, number) {
  const span = spanOf(shard, number);
  return span && readRow(shard, shard.rows.slice(...span));
}

export const ticketsIn = (shard) => rowsOf(shard).map((row) => readRow(shard, row));

/** Adds a ticket, or replaces the one with its number. */
export function putInto(shard, ticket) {
  const [span, row] = [spanOf(shard, ticket.number), writeRow(shard, ticket)];
  shard.rows = span ? shard.rows.slice(0, span[0]) + row + shard.rows.slice(span[1]) : `${shard.rows};${row}`;
  shard.count += span ? 0 : 1;
  shard.firstExpiry = Math.min(shard.firstExpiry, ticket.validUntil);
}

/** A shard of those of its tickets that pass a test. */
export function filtered(shard, keep) {
  const tickets = ticketsIn(shard).filter(keep);
  const kept = emptyShard();
  kept.rows = tickets.map((ticket) => `;${writeRow(kept, ticket)}`).join('');
  kept.count = tickets.length;
  kept.firstExpiry = Math.min(kept.firstExpiry, ...tickets.map(({ validUntil }) => validUntil));
  return kept;
}
