import { digestCode } from '#rules/ticketCode';
import { KEPT_AFTER_EXPIRY_MS } from '#rules/verdict';
import { openSessionOf } from '../cash/sessions.js';
import { found, rowId, wireId } from '../http/wire.js';
import { rostered } from '../roster/assignments.js';
import { showFacts, ticketsWithRoutes } from './tickets.js';

const PAGE_SIZE = 500;
// A long-lived service is mostly expired tickets. This bounds how many of them one call steps over.
const VERSIONS_PER_CALL = 100_000;

async function mayFollow(store, user, serviceId) {
  if (await rostered(store, user.id).where('serviceId', '=', serviceId).executeTakeFirst()) return true;
  return (await openSessionOf(store, user.id))?.serviceId === serviceId;
}

export async function readFeed({ store, user, params, query, now }) {
  const serviceId = rowId('service', params.id);
  found(await mayFollow(store, user, serviceId));
  const { feedVersion: head } = await store.db
    .selectFrom('services')
    .select('feedVersion')
    .where('id', '=', serviceId)
    .executeTakeFirst();
  // A cursor beyond the head was given before the database was restored from a backup.
  const after = Number(query.cursor) <= head ? Number(query.cursor) : 0;
  const upTo = Math.min(head, after + VERSIONS_PER_CALL);
  const rows = await ticketsWithRoutes(store.db)
    .select(['tickets.id', 'secret', 'status', 'version', 'fareProduct', 'quantity', 'validUntil', 'usedAt'])
    .where('serviceId', '=', serviceId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .where('validUntil', '>=', now - KEPT_AFTER_EXPIRY_MS)
    .orderBy('version')
    .limit(PAGE_SIZE)
    .execute();
  const cursor = rows.length === PAGE_SIZE ? rows.at(-1).version : upTo;
  const items = rows.map((row) => ({
    id: wireId('ticket', row.id),
    digest: digestCode({ number: row.id, secret: row.secret }),
    ...showFacts(row, now),
  }));
  return { items, cursor: String(cursor), more: cursor < head };
}
