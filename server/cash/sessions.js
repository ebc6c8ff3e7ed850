import { drawerBalance, needsApproval } from '#rules/cash';
import { writeAmount } from '#rules/money';
import { Refusal } from '#rules/refusal';
import { findCompany } from '../companies/companies.js';
import { columns, prepared } from '../db/prepared.js';
import { found, rowId, wireAmount, wireId, wireTime } from '../http/wire.js';
import { requestApproval } from '../oversight/approvals.js';

function sessionsOf({ db }, userId) {
  return db
    .selectFrom('cashSessions')
    .innerJoin('assignments', 'assignments.id', 'cashSessions.assignmentId')
    .innerJoin('services', 'services.id', 'assignments.serviceId')
    .selectAll('cashSessions')
    .select(['serviceId', 'route'])
    .where('cashSessions.userId', '=', userId);
}

/** The user's own session, by its wire id. */
export async function ownSession(connection, user, id) {
  const query = sessionsOf(connection, user.id).where('cashSessions.id', '=', rowId('session', id));
  return found(await query.executeTakeFirst());
}

export function openSessionOf(connection, userId) {
  return sessionsOf(connection, userId).where('closedAt', 'is', null).executeTakeFirst();
}

export function requireOpen(session) {
  if (session.closedAt !== null) throw new Refusal('session_closed');
}

export const addMovement = prepared((db, $) =>
  db
    .insertInto('cashMovements')
    .values(columns($, 'sessionId', 'type', 'amount', 'note', 'at', 'ticketId', 'operationId')),
);

/** Sales and refunds as one sum each, and every queued movement by itself, read at one instant. */
function summedMovements({ db }, sessionId) {
  return db
    .selectFrom('cashMovements')
    .select((eb) => ['type', 'operationId', eb.fn.sum('amount').as('amount')])
    .where('sessionId', '=', sessionId)
    .groupBy(['type', 'operationId'])
    .execute();
}

export async function showSession(connection, row) {
  const movements = await summedMovements(connection, row.id);
  const closed = row.closedAt !== null;
  return {
    id: wireId('session', row.id),
    userId: wireId('user', row.userId),
    assignmentId: wireId('assignment', row.assignmentId),
    serviceId: wireId('service', row.serviceId),
    routeName: row.route,
    status: closed ? 'closed' : 'open',
    openingFloat: writeAmount(row.openingFloat),
    balance: writeAmount(drawerBalance(row.openingFloat, movements)),
    // The queued movements that the balance already counts.
    operationIds: movements.map((movement) => movement.operationId).filter(Boolean),
    countedClose: wireAmount(row.countedClose),
    expectedClose: wireAmount(row.expectedClose),
    variance: closed ? writeAmount(row.countedClose - row.expectedClose) : null,
    openedAt: wireTime(row.openedAt),
    closedAt: wireTime(row.closedAt),
  };
}

/** Closes an open session, and asks for approval of a large variance. The caller holds its user's lock. */
export async function closeSession(tx, user, session, countedClose, now) {
  const movements = await summedMovements(tx, session.id);
  const closing = {
    countedClose,
    expectedClose: drawerBalance(session.openingFloat, movements),
    closedAt: now,
  };
  await tx.db.updateTable('cashSessions').set(closing).where('id', '=', session.id).execute();

  const variance = countedClose - closing.expectedClose;
  const { varianceThreshold } = await findCompany(tx, 'id', session.companyId);
  if (needsApproval(variance, varianceThreshold)) {
    const voids = await tx.db
      .selectFrom('tickets')
      .select(['quantity', 'unitPrice'])
      .where('sessionId', '=', session.id)
      .where('status', '=', 'voided')
      .execute();
    const total = (amounts) => writeAmount(amounts.reduce((sum, amount) => sum + amount, 0));
    const facts = {
      conductor: user.name,
      routeName: session.route,
      expected: writeAmount(closing.expectedClose),
      counted: writeAmount(countedClose),
      variance: writeAmount(variance),
      voids: voids.length,
      voidedTotal: total(voids.map((ticket) => ticket.quantity * ticket.unitPrice)),
      cashOut: total(movements.filter(({ type }) => type === 'out').map(({ amount }) => amount)),
    };
    await requestApproval(tx, user, 'cash_variance', wireId('session', session.id), facts, now);
  }
  return { ...session, ...closing };
}
