import { randomInt } from 'node:crypto';
import { CASH } from '#rules/cash';
import { parseAmount } from '#rules/money';
import { priceSale } from '#rules/sale';
import { sale } from '#rules/schemas';
import { makeSecret } from '#rules/ticketCode';
import { addMovement, requireOpen } from '../cash/sessions.js';
import { columns, prepared } from '../db/prepared.js';
import { found, rowId } from '../http/wire.js';
import { attemptRoutes } from '../sync/attempts.js';
import { countChange, latestVersion, selectTicket, showTicket } from './tickets.js';

// The roster is not asked: a bus that runs late, or a change of roster, must not stop a sale.
const selectSetting = prepared((db, $) =>
  db
    .selectFrom('cashSessions')
    .innerJoin('assignments', (join) =>
      join
        .on('assignments.id', '=', (eb) => eb.fn.coalesce($.assignmentId, 'cashSessions.assignmentId'))
        .onRef('assignments.userId', '=', 'cashSessions.userId'),
    )
    .innerJoin('services', 'services.id', 'assignments.serviceId')
    .leftJoin('fares', (join) =>
      join
        .onRef('fares.companyId', '=', 'cashSessions.companyId')
        .on('fares.name', '=', $.fareProduct)
        .on('retiredAt', 'is', null),
    )
    .select(['closedAt', 'serviceId', 'route', 'price', 'validMinutes'])
    .where('cashSessions.id', '=', $.sessionId)
    .where('cashSessions.userId', '=', $.userId),
);

const insertTicket = prepared((db, $) =>
  db
    .insertInto('tickets')
    .values({
      ...columns($, 'companyId', 'sessionId', 'serviceId', 'secret', 'fareProduct', 'quantity', 'unitPrice'),
      ...columns($, 'paymentMethod', 'status', 'issuedAt', 'validUntil'),
      version: latestVersion(db, $),
    })
    .returning(['id', 'version']),
);

async function draftTicket(tx, { user, body, now }) {
  const { fareProduct, quantity, paymentMethod } = body;
  const sessionId = rowId('session', body.sessionId);
  const assignmentId = body.assignmentId ? rowId('assignment', body.assignmentId) : null;
  const setting = found(await selectSetting(tx, { userId: user.id, sessionId, assignmentId, fareProduct }));
  requireOpen(setting);
  const fare = setting.price === null ? undefined : setting;
  const { total, validUntil } = priceSale(body, fare, user.paymentMethods, now);

  return {
    id: null,
    version: null,
    companyId: user.companyId,
    sessionId,
    serviceId: setting.serviceId,
    route: setting.route,
    secret: makeSecret(randomInt),
    fareProduct,
    quantity,
    unitPrice: fare.price,
    total,
    paymentMethod,
    status: 'valid',
    issuedAt: now,
    validUntil,
    usedAt: null,
  };
}

async function sell(tx, ticket) {
  await countChange(tx, ticket);
  Object.assign(ticket, await insertTicket(tx, ticket));
  const { id, sessionId, total: amount, fareProduct: note, issuedAt: at } = ticket;
  if (ticket.paymentMethod === CASH) {
    await addMovement(tx, { sessionId, type: 'sale', amount, note, at, ticketId: id });
  }
  return { id, record: showTicket(ticket, at) };
}

export const saleRoutes = attemptRoutes({
  scope: 'sale',
  name: 'ticket',
  url: '/tickets',
  access: ['conductor'],
  body: sale,
  essence: (body) => [
    body.sessionId,
    body.fareProduct,
    body.quantity,
    parseAmount(body.unitPrice),
    body.paymentMethod,
    body.assignmentId || null,
  ],
  draft: draftTicket,
  create: sell,
  read: async (tx, { user, now }, id) =>
    showTicket(await selectTicket(tx, { id, companyId: user.companyId }), now),
});
