import { STAGES } from '#rules/stages';
import { dayAt, spanOf } from '../calendar.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';

export const UNDER_WAY = STAGES.slice(1, -1);

// A mission set for 23:50 must still be there to start at ten past midnight.
const LATE_START_MS = 6 * 3_600_000;

/** A driver's missions of the day that holds `at`, with earlier ones that are under way or only just due. */
export function missionsOfDay({ db }, user, at) {
  const { from, until } = spanOf('day', dayAt(at, user.timeZone), user.timeZone);
  return db
    .selectFrom('missions')
    .innerJoin('vehicles', 'vehicles.id', 'missions.vehicleId')
    .selectAll('missions')
    .select('plate')
    .where('driverId', '=', user.id)
    .where('scheduledAt', '<', until)
    .where((eb) => eb('scheduledAt', '>=', Math.min(from, at - LATE_START_MS)).or('stage', 'in', UNDER_WAY))
    .orderBy('scheduledAt')
    .orderBy('missions.id')
    .execute();
}

export async function ownMission({ db }, user, id) {
  const query = db.selectFrom('missions').selectAll().where('id', '=', rowId('mission', id));
  return found(await query.where('driverId', '=', user.id).executeTakeFirst());
}

export async function listMissions({ store, user, now }) {
  const missions = await missionsOfDay(store, user, now);
  const notes = await store.db
    .selectFrom('missionNotes')
    .selectAll()
    .where('missionId', 'in', [0, ...missions.map((mission) => mission.id)])
    .orderBy('id')
    .execute();
  const items = missions.map((row) => {
    const own = notes.filter((note) => note.missionId === row.id);
    return {
      id: wireId('mission', row.id),
      ref: row.ref,
      driverId: wireId('user', row.driverId),
      vehicleId: wireId('vehicle', row.vehicleId),
      plate: row.plate,
      stage: row.stage,
      pickup: { lat: row.pickupLat, lng: row.pickupLng, label: row.pickupLabel },
      dropoff: { lat: row.dropoffLat, lng: row.dropoffLng, label: row.dropoffLabel },
      scheduledAt: wireTime(row.scheduledAt),
      notes: own.map(({ note }) => note),
      operationIds: own.map(({ operationId }) => operationId),
    };
  });
  return { items };
}
