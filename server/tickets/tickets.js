import { writeAmount } from '#rules/money';
import { writeCode } from '#rules/ticketCode';
import { statusAt } from '#rules/verdict';
import { columns, prepared } from '../db/prepared.js';
import { wireId, wireTime } from '../http/wire.js';

/** Tickets with the route on which they were sold, and the one on which they were used. */
export function ticketsWithRoutes(db) {
  return db
    .selectFrom('tickets')
    .innerJoin('services', 'services.id', 'tickets.serviceId')
    .leftJoin('services as usedOn', 'usedOn.id', 'tickets.usedServiceId')
    .select(['services.route', 'usedOn.route as usedRoute']);
}

export const selectTicket = prepared((db, $) =>
  ticketsWithRoutes(db)
    .selectAll('tickets')
    .where('tickets.id', '=', $.id)
    .where('tickets.companyId', '=', $.companyId),
);

/** Locks and reads one of the company's tickets. */
export async function lockTicket(tx, user, id) {
  await tx.lock('ticket', id);
  return selectTicket(tx, { id, companyId: user.companyId });
}

/**
 * Takes the next place in a service's change feed. It is a counter row and not a sequence, so that on PostgreSQL
 * versions become visible in order and a reader never steps over one that is yet to commit.
 */
export const countChange = prepared((db, $) =>
  db
    .updateTable('services')
    .set((eb) => ({ feedVersion: eb('feedVersion', '+', 1) }))
    .where('id', '=', $.serviceId),
);

/** The place that `countChange` has just taken, for the statement that follows it in the same round trip. */
export const latestVersion = (db, $) =>
  db.selectFrom('services').select('feedVersion').where('id', '=', $.serviceId);

const updateTicket = prepared((db, $) =>
  db
    .updateTable('tickets')
    .set(columns($, 'status', 'usedAt', 'usedServiceId', 'voidedAt', 'voidReason'))
    .set('version', latestVersion(db, $))
    .where('id', '=', $.id)
    .returning('version'),
);

/** Changes a ticket's state, in its row too, and puts it in the feed again. The caller holds the ticket's lock. */
export async function changeTicket(tx, ticket, changes) {
  Object.assign(ticket, changes);
  await countChange(tx, ticket);
  Object.assign(ticket, await updateTicket(tx, ticket));
}

/** What a verdict shows of a ticket, and what a phone needs to keep its copy current. */
export function showFacts(row, now) {
  return {
    status: statusAt(row, now),
    version: row.version,
    fareProduct: row.fareProduct,
    quantity: row.quantity,
    routeName: row.route,
    validUntil: wireTime(row.validUntil),
    voided: row.status === 'voided',
    usedAt: wireTime(row.usedAt) ?? undefined,
    usedRouteName: row.usedRoute ?? undefined,
  };
}

export function showTicket(row, now) {
  return {
    id: wireId('ticket', row.id),
    sessionId: wireId('session', row.sessionId),
    unitPrice: writeAmount(row.unitPrice),
    total: writeAmount(row.unitPrice * row.quantity),
    paymentMethod: row.paymentMethod,
    qrPayload: writeCode({ number: row.id, secret: row.secret }),
    issuedAt: wireTime(row.issuedAt),
    voidReason: row.voidReason ?? undefined,
    ...showFacts(row, now),
  };
}
