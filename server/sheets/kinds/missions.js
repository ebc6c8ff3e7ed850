import * as cell from '../cells.js';
import { upsertAll } from '../saving.js';
import { cancelled, ofCompany, yesOrEmpty } from './common.js';

/** The driver owns the stage. A file only cancels a mission that is not completed, or takes that back. */
function stageAfter(stage = 'assigned', cancel) {
  if (cancel === undefined || stage === 'completed') return stage;
  if (cancel) return 'cancelled';
  return stage === 'cancelled' ? 'assigned' : stage;
}

export const missions = {
  columns: {
    ref: cell.name,
    driver: cell.staff('driver'),
    vehicle: cell.vehicle,
    scheduled_at: cell.time,
    pickup: cell.name,
    pickup_lat: cell.degrees(90),
    pickup_lng: cell.degrees(180),
    dropoff: cell.name,
    dropoff_lat: cell.degrees(90),
    dropoff_lng: cell.degrees(180),
    cancelled,
  },
  key: (row) => row.ref,

  async save(tx, rows, { company, progress }) {
    const known = await tx.db
      .selectFrom('missions')
      .select(['ref', 'stage'])
      .where('companyId', '=', company.id)
      .execute();
    const byRef = new Map(known.map((mission) => [mission.ref.toLowerCase(), mission]));
    const mission = (row) => {
      const stored = byRef.get(row.ref.toLowerCase());
      return {
        companyId: company.id,
        ref: stored?.ref ?? row.ref,
        driverId: row.driver,
        vehicleId: row.vehicle,
        stage: stageAfter(stored?.stage, row.cancelled),
        scheduledAt: row.scheduled_at,
        pickupLabel: row.pickup,
        pickupLat: row.pickup_lat,
        pickupLng: row.pickup_lng,
        dropoffLabel: row.dropoff,
        dropoffLat: row.dropoff_lat,
        dropoffLng: row.dropoff_lng,
      };
    };
    await upsertAll(tx, { table: 'missions', key: ['companyId', 'ref'], progress }, rows.map(mission));
  },

  table: 'missions',
  select: (db, companyId) =>
    ofCompany('missions')(db, companyId)
      .innerJoin('users', 'users.id', 'missions.driverId')
      .innerJoin('vehicles', 'vehicles.id', 'missions.vehicleId')
      .select(['email', 'plate']),
  lines: (rows, { time }) =>
    rows.map((row) => [
      ...[row.ref, row.email, row.plate, time(row.scheduledAt)],
      ...[row.pickupLabel, row.pickupLat, row.pickupLng, row.dropoffLabel, row.dropoffLat, row.dropoffLng],
      yesOrEmpty(row.stage === 'cancelled'),
    ]),
};
