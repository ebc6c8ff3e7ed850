import { documentsOf } from '../../oversight/vehicles.js';
import * as cell from '../cells.js';
import { distinct, saveDocuments, upsertAll } from '../saving.js';
import { documentColumns, lacksDocument, ofCompany, withDocuments } from './common.js';

export const vehicles = {
  columns: {
    plate: cell.plate,
    model: cell.name,
    mileage_km: cell.optional(cell.whole(0, 9_999_999)),
    status: cell.optional(cell.choice(['available', 'in_use', 'maintenance'])),
    ...documentColumns,
  },
  key: (row) => [row.plate, row.document],
  owner: ['plate', 'model', 'mileage_km', 'status'],
  problemIn: lacksDocument,

  async save(tx, rows, { company, progress }) {
    const byPlate = async () => {
      const stored = await ofCompany('vehicles')(tx.db, company.id)
        .select(({ exists, selectFrom }) =>
          exists(
            selectFrom('bookings')
              .select('bookings.id')
              .whereRef('vehicleId', '=', 'vehicles.id')
              .where('bookings.status', '=', 'checked_out'),
          ).as('rented'),
        )
        .execute();
      return new Map(stored.map((vehicle) => [vehicle.plate, vehicle]));
    };
    const before = await byPlate();
    // The counter keeps mileage and status current, so an empty cell changes neither.
    const vehicle = ({ plate, model, mileage_km, status }) => {
      const stored = before.get(plate) ?? { mileageKm: 0, status: 'available' };
      return {
        companyId: company.id,
        plate,
        model,
        mileageKm: mileage_km ?? stored.mileageKm,
        status: status === 'available' && stored.rented ? 'in_use' : (status ?? stored.status),
      };
    };
    const each = distinct(rows, (row) => row.plate);
    await upsertAll(tx, { table: 'vehicles', key: ['companyId', 'plate'], progress }, each.map(vehicle));
    const after = await byPlate();
    await saveDocuments(tx, { company }, 'vehicleId', rows, (row) => after.get(row.plate).id);
  },

  table: 'vehicles',
  select: ofCompany('vehicles'),
  async lines(rows, { store }) {
    const docs = await documentsOf(store, 'vehicleId', rows);
    return rows.flatMap((row) => withDocuments([row.plate, row.model, row.mileageKm, row.status], docs(row)));
  },
};
