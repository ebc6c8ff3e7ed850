import { page } from '../db/paging.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';

/** The company's vehicles, each with the driver whose shift is on it. */
function vehiclesOf({ db }, companyId) {
  return db
    .selectFrom('vehicles')
    .selectAll('vehicles')
    .select((eb) =>
      eb
        .selectFrom('shifts')
        .innerJoin('users', 'users.id', 'shifts.userId')
        .select('users.name')
        .whereRef('shifts.vehicleId', '=', 'vehicles.id')
        .where('endedAt', 'is', null)
        .orderBy('startedAt', 'desc')
        .limit(1)
        .as('driverName'),
    )
    .where('vehicles.companyId', '=', companyId);
}

/** One of the company's vehicles, by its wire id. */
export async function ownVehicle(connection, user, id) {
  return found(
    await vehiclesOf(connection, user.companyId).where('id', '=', rowId('vehicle', id)).executeTakeFirst(),
  );
}

export function showVehicle(row) {
  return {
    id: wireId('vehicle', row.id),
    plate: row.plate,
    model: row.model,
    mileageKm: row.mileageKm,
    status: row.status === 'available' && row.driverName ? 'in_use' : row.status,
  };
}

/** The documents of vehicles or of drivers, as a function from an owner's row to its list. */
export async function documentsOf({ db }, owner, owners) {
  const ids = owners.map(({ id }) => id);
  const rows = await db
    .selectFrom('documents')
    .select([owner, 'name', 'expiresOn'])
    .where(owner, 'in', [0, ...ids])
    .orderBy('id')
    .execute();
  const lists = new Map(ids.map((id) => [id, []]));
  for (const row of rows) lists.get(row[owner]).push({ name: row.name, expiresOn: row.expiresOn });
  return ({ id }) => lists.get(id);
}

/** Counter staff choose vehicles from this list too. Where a colleague is, only managers see. */
export async function listVehicles({ store, user, query }) {
  const { companyId } = user;
  const options = {
    table: 'vehicles',
    by: 'plate',
    order: 'asc',
    companyId,
    cursor: query.cursor,
    size: 500,
  };
  const { items, nextCursor } = await page(vehiclesOf(store, companyId), options, (row) => row);
  const docs = await documentsOf(store, 'vehicleId', items);
  const whereabouts = ({ driverName, lat, lng, positionAt }) =>
    user.roles.includes('manager') && {
      driverName,
      lastPosition: positionAt === null ? null : { lat, lng, at: wireTime(positionAt) },
    };
  return {
    items: items.map((row) => ({ ...showVehicle(row), docs: docs(row), ...whereabouts(row) })),
    nextCursor,
  };
}
