import { ticketNumber } from '@fleet-ticketing/rules/ticketCode';

const STATUSES = ['valid', 'used', 'expired', 'voided'];

/** A ticket as the cache holds it, from what the feed, a sale, a void or a check says of it. */
export function cachedTicket(id, digest, facts) {
  return {
    number: ticketNumber(id),
    digest,
    status: facts.status,
    version: facts.version,
    fareProduct: facts.fareProduct,
    quantity: facts.quantity,
    routeName: facts.routeName,
    validUntil: Date.parse(facts.validUntil),
    usedAt: facts.usedAt ? Date.parse(facts.usedAt) : null,
    usedRouteName: facts.usedRouteName ?? null,
  };
}

/** Tickets as stored: tuples, with each name written once. As objects they would take five times the room. */
export function packRows(tickets) {
  const names = new Map();
  const named = (name) => (names.has(name) ? names : names.set(name, names.size)).get(name);
  const rows = Array.from(tickets, (ticket) => [
    ticket.number,
    ticket.digest,
    STATUSES.indexOf(ticket.status),
    ticket.version,
    named(ticket.fareProduct),
    ticket.quantity,
    named(ticket.routeName),
    ticket.validUntil,
    ...(ticket.usedAt === null ? [] : [ticket.validUntil - ticket.usedAt, named(ticket.usedRouteName)]),
  ]);
  return { names: [...names.keys()], rows, firstExpiry: Math.min(...rows.map((row) => row[7])) };
}

export function unpackRows({ names, rows }) {
  return rows.map((row) => ({
    number: row[0],
    digest: row[1],
    status: STATUSES[row[2]],
    version: row[3],
    fareProduct: names[row[4]],
    quantity: row[5],
    routeName: names[row[6]],
    validUntil: row[7],
    usedAt: row.length > 8 ? row[7] - row[8] : null,
    usedRouteName: row.length > 8 ? names[row[9]] : null,
  }));
}
