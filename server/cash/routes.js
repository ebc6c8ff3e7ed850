import { parseAmount, writeAmount } from '#rules/money';
import { Refusal } from '#rules/refusal';
import { sessionClosing, sessionOpening } from '#rules/schemas';
import { page } from '../db/paging.js';
import { pageQuery } from '../http/input.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';
import { rostered } from '../roster/assignments.js';
import { closeSession, openSessionOf, ownSession, requireOpen, showSession } from './sessions.js';

function open({ store, user, body, now }) {
  return store.write(async (tx) => {
    await tx.lock('user', user.id);
    const assignmentId = rowId('assignment', body.assignmentId);
    found(await rostered(tx, user.id).where('assignments.id', '=', assignmentId).executeTakeFirst());
    if (await openSessionOf(tx, user.id)) throw new Refusal('session_already_open');
    const openingFloat = parseAmount(body.openingFloat);
    await tx.db
      .insertInto('cashSessions')
      .values({ companyId: user.companyId, userId: user.id, assignmentId, openingFloat, openedAt: now })
      .execute();
    return showSession(tx, await openSessionOf(tx, user.id));
  });
}

async function current({ store, user }) {
  const session = await openSessionOf(store, user.id);
  return { session: session ? await showSession(store, session) : null };
}

async function read({ store, user, params }) {
  return showSession(store, await ownSession(store, user, params.id));
}

function close({ store, user, params, body, now }) {
  return store.write(async (tx) => {
    await tx.lock('user', user.id);
    const session = await ownSession(tx, user, params.id);
    const counted = parseAmount(body.countedClose);
    if (session.countedClose === counted) return showSession(tx, session);
    requireOpen(session);
    return showSession(tx, await closeSession(tx, user, session, counted, now));
  });
}

async function listMovements({ store, user, params, query }) {
  const session = await ownSession(store, user, params.id);
  const movements = store.db.selectFrom('cashMovements').selectAll().where('sessionId', '=', session.id);
  return page(movements, { table: 'cashMovements', cursor: query.cursor }, (row) => ({
    id: wireId('movement', row.id),
    sessionId: params.id,
    type: row.type,
    amount: writeAmount(row.amount),
    note: row.note,
    at: wireTime(row.at),
    ticketId: wireId('ticket', row.ticketId),
    operationId: row.operationId,
  }));
}

const access = ['conductor'];

export const cashRoutes = [
  { method: 'POST', url: '/cash-sessions', access, body: sessionOpening, status: 201, handle: open },
  { method: 'GET', url: '/cash-sessions/current', access, handle: current },
  { method: 'GET', url: '/cash-sessions/:id', access, handle: read },
  { method: 'GET', url: '/cash-sessions/:id/movements', access, query: pageQuery, handle: listMovements },
  { method: 'POST', url: '/cash-sessions/:id/close', access, body: sessionClosing, handle: close },
];
