import { DOCUMENT_NOTICE_DAYS } from '#rules/documents';
import { ALERTS, fillMessage } from '#rules/messages';
import { dayAt } from '../calendar.js';
import { page } from '../db/paging.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';

const RANKS = { info: 1, warning: 2, critical: 3 };
// An acknowledged alert sinks below every open one.
const ACKNOWLEDGED = 0;
const DOCUMENT_NOTICE_MS = DOCUMENT_NOTICE_DAYS * 24 * 3_600_000;

/** Tells the company's managers. `facts.refusal` becomes the message's reason, and `vehicleId` links a vehicle. */
export function raiseAlert({ db }, user, kind, { refusal, vehicleId = null, ...facts }, at) {
  const reason = refusal && { reason: refusal.message, reasonCode: refusal.code, ...refusal.facts };
  const stored = JSON.stringify({ user: user.name, ...facts, ...reason });
  return db
    .insertInto('alerts')
    .values({ companyId: user.companyId, vehicleId, kind, rank: RANKS[ALERTS[kind][0]], facts: stored, at })
    .execute();
}

/** Takes back the earliest alert of a kind that states these facts. */
export async function withdrawAlert({ db }, companyId, kind, facts) {
  const alerts = await db
    .selectFrom('alerts')
    .select(['id', 'facts'])
    .where((eb) => eb.and({ companyId, kind }))
    .orderBy('id')
    .execute();
  const statesThem = (stated) => Object.entries(facts).every(([name, value]) => stated[name] === value);
  const alert = alerts.find((row) => statesThem(JSON.parse(row.facts)));
  if (alert) await db.deleteFrom('alerts').where('id', '=', alert.id).execute();
}

function showAlert(row) {
  const [severity, template] = ALERTS[row.kind];
  const facts = JSON.parse(row.facts);
  return {
    id: wireId('alert', row.id),
    vehicleId: wireId('vehicle', row.vehicleId),
    kind: row.kind,
    severity,
    message: fillMessage(template, facts),
    facts,
    at: wireTime(row.at),
    acknowledged: row.acknowledgedAt !== null,
  };
}

/** Documents run out with no event to hang an alert on, so they are looked for when a manager looks. */
async function alertOnDocuments(store, user, now) {
  const unannounced = ({ db }) =>
    db
      .selectFrom('documents')
      .innerJoin('vehicles', 'vehicles.id', 'documents.vehicleId')
      .select(['documents.id', 'vehicleId', 'plate', 'name', 'expiresOn'])
      .where('documents.companyId', '=', user.companyId)
      .where('expiresOn', '<=', dayAt(now + DOCUMENT_NOTICE_MS, user.timeZone))
      .where((eb) => eb('alertedFor', 'is', null).or('alertedFor', '!=', eb.ref('expiresOn')))
      .execute();
  if ((await unannounced(store)).length === 0) return;
  await store.write(async (tx) => {
    await tx.lock('company', user.companyId);
    for (const { id, vehicleId, plate, name, expiresOn } of await unannounced(tx)) {
      await tx.db.updateTable('documents').set({ alertedFor: expiresOn }).where('id', '=', id).execute();
      const facts = { user: undefined, vehicleId, plate, document: name, day: expiresOn };
      await raiseAlert(tx, user, 'document_expiring', facts, now);
    }
  });
}

export async function listAlerts({ store, user, query, now }) {
  await alertOnDocuments(store, user, now);
  const { companyId } = user;
  const alerts = store.db.selectFrom('alerts').selectAll().where('companyId', '=', companyId);
  return page(alerts, { table: 'alerts', by: 'rank', companyId, cursor: query.cursor }, showAlert);
}

export async function acknowledgeAlert({ store, user, params, now }) {
  const row = await store.write(({ db }) =>
    db
      .updateTable('alerts')
      .set((eb) => ({
        rank: ACKNOWLEDGED,
        acknowledgedBy: eb.fn.coalesce('acknowledgedBy', eb.val(user.id)),
        acknowledgedAt: eb.fn.coalesce('acknowledgedAt', eb.val(now)),
      }))
      .where('id', '=', rowId('alert', params.id))
      .where('companyId', '=', user.companyId)
      .returningAll()
      .executeTakeFirst(),
  );
  return showAlert(found(row));
}
