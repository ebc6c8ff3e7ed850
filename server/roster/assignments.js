import { wireId, wireTime } from '../http/wire.js';

const LISTED_AFTER_END_MS = 12 * 3_600_000;

/** A conductor's assignments that the roster still holds. Those taken off it stay, for sessions that use them. */
export function rostered({ db }, userId) {
  return db
    .selectFrom('assignments')
    .innerJoin('services', 'services.id', 'assignments.serviceId')
    .select(['assignments.id', 'serviceId', 'route', 'startsAt', 'endsAt'])
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .where('cancelled', '=', 0);
}

export async function listAssignments(connection, userId, now) {
  const rows = await rostered(connection, userId)
    .where('endsAt', '>', now - LISTED_AFTER_END_MS)
    .orderBy('startsAt')
    .orderBy('assignments.id')
    .execute();
  return rows.map((row) => ({
    id: wireId('assignment', row.id),
    conductorId: wireId('user', userId),
    serviceId: wireId('service', row.serviceId),
    routeName: row.route,
    startsAt: wireTime(row.startsAt),
    endsAt: wireTime(row.endsAt),
  }));
}
