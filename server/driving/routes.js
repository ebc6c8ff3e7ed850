import { day, shape } from '#rules/fields';
import { dayAt, spanOf } from '../calendar.js';
import { wireId, wireTime } from '../http/wire.js';
import { documentsOf, ownVehicle, showVehicle } from '../oversight/vehicles.js';
import { listMissions } from './missions.js';
import { currentShift, openShiftOf, vehicleIdAt } from './shifts.js';

async function readVehicle({ store, user, now }) {
  const id = (await openShiftOf(store, user.id))?.vehicleId ?? (await vehicleIdAt(store, user, now));
  if (!id) return { vehicle: null };
  const vehicle = await ownVehicle(store, user, wireId('vehicle', id));
  const docs = await documentsOf(store, 'vehicleId', [vehicle]);
  return { vehicle: { ...showVehicle(vehicle), docs: docs(vehicle) } };
}

async function readFile({ store, user }) {
  const file = await store.db
    .selectFrom('users')
    .select(['name', 'licenceNumber', 'licenceExpiresOn'])
    .where('id', '=', user.id)
    .executeTakeFirst();
  const docs = await documentsOf(store, 'userId', [user]);
  return { ...file, docs: docs(user) };
}

async function readSchedule({ store, user, query, now }) {
  const { from, until } = spanOf('week', query.week || dayAt(now, user.timeZone), user.timeZone);
  const rows = await store.db
    .selectFrom('plannedShifts')
    .leftJoin('vehicles', 'vehicles.id', 'plannedShifts.vehicleId')
    .select(['plannedShifts.id', 'startsAt', 'endsAt', 'plate'])
    .where((eb) => eb.and({ userId: user.id, cancelled: 0 }))
    .where('startsAt', '>=', from)
    .where('startsAt', '<', until)
    .orderBy('startsAt')
    .execute();
  const items = rows.map((row) => ({
    id: wireId('plannedShift', row.id),
    startsAt: wireTime(row.startsAt),
    endsAt: wireTime(row.endsAt),
    plate: row.plate,
  }));
  return { weekStart: dayAt(from, user.timeZone), items };
}

const access = ['driver'];

export const drivingRoutes = [
  { method: 'GET', url: '/shifts/current', access, handle: currentShift },
  { method: 'GET', url: '/missions', access, handle: listMissions },
  { method: 'GET', url: '/me/vehicle', access, handle: readVehicle },
  { method: 'GET', url: '/me/file', access, handle: readFile },
  { method: 'GET', url: '/schedule', access, query: shape({ week: day }), handle: readSchedule },
];
