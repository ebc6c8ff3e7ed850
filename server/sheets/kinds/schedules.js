import * as cell from '../cells.js';
import { upsertAll } from '../saving.js';
import { cancelled, endsFirst, ofCompany, yesOrEmpty } from './common.js';

export const schedules = {
  columns: {
    driver: cell.staff('driver'),
    starts_at: cell.time,
    ends_at: cell.time,
    vehicle: cell.optional(cell.vehicle),
    cancelled,
  },
  key: (row) => [row.driver, row.starts_at],
  problemIn: endsFirst,

  save: (tx, rows, { company, progress }) =>
    upsertAll(
      tx,
      { table: 'plannedShifts', key: ['userId', 'startsAt'], defaults: { cancelled: 0 }, progress },
      rows.map((row) => ({
        companyId: company.id,
        userId: row.driver,
        startsAt: row.starts_at,
        endsAt: row.ends_at,
        vehicleId: row.vehicle,
        cancelled: row.cancelled,
      })),
    ),

  table: 'plannedShifts',
  select: (db, companyId) =>
    ofCompany('plannedShifts')(db, companyId)
      .innerJoin('users', 'users.id', 'plannedShifts.userId')
      .leftJoin('vehicles', 'vehicles.id', 'plannedShifts.vehicleId')
      .select(['email', 'plate']),
  lines: (rows, { time }) =>
    rows.map((row) => [
      row.email,
      time(row.startsAt),
      time(row.endsAt),
      row.plate,
      yesOrEmpty(row.cancelled),
    ]),
};
