import { columns, prepared } from '../db/prepared.js';
import { found, wireId, wireTime } from '../http/wire.js';
import { missionsOfDay, UNDER_WAY } from './missions.js';

// A driver may start a planned shift this early and still be given its vehicle.
const EARLY_START_MS = 4 * 3_600_000;

const selectShift = prepared((db, $) =>
  db
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and(columns($, 'userId', 'operationId'))),
);

/** A shift can start offline, so its id on the wire is that of the operation that started it. */
export async function ownShift(connection, user, shiftId) {
  return found(await selectShift(connection, { userId: user.id, operationId: shiftId }));
}

export function openShiftOf({ db }, userId) {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export function standingConsent({ db }, shiftId) {
  return db
    .selectFrom('consents')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

/** The driver's vehicle at a time: that of a mission under way, of the planned shift, or of the next mission. */
export async function vehicleIdAt(connection, user, at) {
  const missions = await missionsOfDay(connection, user, at);
  const planned = await connection.db
    .selectFrom('plannedShifts')
    .select('vehicleId')
    .where((eb) => eb.and({ userId: user.id, cancelled: 0 }))
    .where('startsAt', '<=', at + EARLY_START_MS)
    .where('endsAt', '>=', at)
    .orderBy('startsAt')
    .executeTakeFirst();
  const ofMission = (stages) => missions.find((mission) => stages.includes(mission.stage))?.vehicleId;
  return ofMission(UNDER_WAY) ?? planned?.vehicleId ?? ofMission(['assigned']) ?? null;
}

/** Availability is given beside the shift, since a driver declares it off shift too. */
export async function currentShift({ store, user }) {
  const driver = await store.db
    .selectFrom('users')
    .select('availability')
    .where('id', '=', user.id)
    .executeTakeFirst();
  const availability = driver.availability ?? 'available';
  const row = await openShiftOf(store, user.id);
  const consent = row && (await standingConsent(store, row.id));
  const shift = row && {
    id: row.operationId,
    userId: wireId('user', user.id),
    vehicleId: wireId('vehicle', row.vehicleId),
    startedAt: wireTime(row.startedAt),
    endedAt: null,
    trackingConsent: Boolean(consent),
    consentedAt: wireTime(consent?.givenAt),
    availability,
  };
  return { shift: shift ?? null, availability };
}
