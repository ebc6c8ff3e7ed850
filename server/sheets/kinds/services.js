import { columns, prepared } from '../../db/prepared.js';
import * as cell from '../cells.js';
import { upsertAll } from '../saving.js';
import { cancelled, endsFirst, ofCompany, yesOrEmpty } from './common.js';

const FIELDS = ['ref', 'route', 'startsAt', 'endsAt', 'cancelled'];

const slotOf = (route, startsAt) => `${startsAt} ${route.toLowerCase()}`;

const insertService = prepared((db, $) =>
  db
    .insertInto('services')
    .values({ ...columns($, 'companyId', ...FIELDS), feedVersion: 0 })
    .returning('id'),
);

const updateService = prepared((db, $) =>
  db
    .updateTable('services')
    .set(columns($, ...FIELDS))
    .where('id', '=', $.id),
);

const clearRoster = prepared((db, $) =>
  db
    .updateTable('assignments')
    .set({ removedAt: $.now })
    .where('serviceId', '=', $.id)
    .where('removedAt', 'is', null),
);

/** The stored service that each row means, if any. No two rows get the same one. */
async function matchStored(tx, companyId, rows) {
  const unclaimed = new Set(await ofCompany('services')(tx.db, companyId).execute());
  const matches = new Map();
  const match = (keyOfRow, keyOfService) => {
    const byKey = new Map([...unclaimed].map((service) => [keyOfService(service), service]));
    for (const row of rows) {
      const key = !matches.has(row) && keyOfRow(row);
      if (key && unclaimed.delete(byKey.get(key))) matches.set(row, byKey.get(key));
    }
  };
  const rowSlot = (row) => slotOf(row.route, row.starts_at);
  const slot = (service) => slotOf(service.route, service.startsAt);
  const slotIfNoRef = (service) => !service.ref && slot(service);
  match(
    (row) => row.ref?.toLowerCase(),
    (service) => service.ref?.toLowerCase(),
  );
  match((row) => !row.ref && rowSlot(row), slotIfNoRef);
  match((row) => !row.ref && rowSlot(row), slot);
  // A row with a new ref gives it to the service in its slot that had none.
  match(rowSlot, slotIfNoRef);
  return matches;
}

export const services = {
  columns: {
    route: cell.name,
    starts_at: cell.time,
    ends_at: cell.time,
    conductors: cell.orEmpty(cell.list(cell.staff('conductor')), []),
    ref: cell.optional(cell.name),
    cancelled,
  },
  key: (row) => row.ref ?? [row.route, row.starts_at],
  problemIn: (row) =>
    endsFirst(row) || (!row.conductors[0] && !row.cancelled && ['conductors', 'it is empty']),

  async save(tx, rows, { company, progress }) {
    const matches = await matchStored(tx, company.id, rows);
    const roster = [];
    for (const [index, row] of rows.entries()) {
      const stored = matches.get(row);
      const service = {
        id: stored?.id,
        companyId: company.id,
        ref: stored?.ref ?? row.ref ?? null,
        route: row.route,
        startsAt: row.starts_at,
        endsAt: row.ends_at,
        cancelled: row.cancelled ?? stored?.cancelled ?? 0,
      };
      // An update locks the row that sales count on, so an unchanged service is left alone.
      if (stored && FIELDS.some((name) => service[name] !== stored[name])) await updateService(tx, service);
      if (stored) await clearRoster(tx, { id: stored.id, now: Date.now() });
      const { id } = stored ?? (await insertService(tx, service));
      roster.push(...row.conductors.map((userId) => ({ userId, serviceId: id, removedAt: null })));
      progress?.('Saving', index + 1, rows.length);
    }
    await upsertAll(tx, { table: 'assignments', key: ['userId', 'serviceId'] }, roster);
  },

  table: 'services',
  select: ofCompany('services'),
  async lines(rows, { store, time }) {
    const conductors = new Map(rows.map((row) => [row.id, []]));
    const assignments = await store.db
      .selectFrom('assignments')
      .innerJoin('users', 'users.id', 'assignments.userId')
      .select(['serviceId', 'email'])
      .where('serviceId', 'in', [...conductors.keys()])
      .where('removedAt', 'is', null)
      .orderBy('assignments.id')
      .execute();
    for (const { serviceId, email } of assignments) conductors.get(serviceId).push(email);
    return rows.map((row) => [
      row.route,
      time(row.startsAt),
      time(row.endsAt),
      conductors.get(row.id).join(' '),
      row.ref,
      yesOrEmpty(row.cancelled),
    ]);
  },
};
