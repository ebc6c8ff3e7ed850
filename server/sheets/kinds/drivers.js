import { documentsOf } from '../../oversight/vehicles.js';
import * as cell from '../cells.js';
import { distinct, saveDocuments } from '../saving.js';
import { documentColumns, lacksDocument, ofCompany, withDocuments } from './common.js';

export const drivers = {
  columns: {
    email: cell.staff('driver'),
    licence_number: cell.orEmpty(cell.name, null),
    licence_expires_on: cell.orEmpty(cell.day, null),
    ...documentColumns,
  },
  key: (row) => [row.email, row.document],
  owner: ['email', 'licence_number', 'licence_expires_on'],
  problemIn: lacksDocument,

  async save(tx, rows, context) {
    for (const row of distinct(rows, ({ email }) => email)) {
      const licence = { licenceNumber: row.licence_number, licenceExpiresOn: row.licence_expires_on };
      await tx.db.updateTable('users').set(licence).where('id', '=', row.email).execute();
    }
    await saveDocuments(tx, context, 'userId', rows, (row) => row.email);
  },

  table: 'users',
  select: (db, companyId) => ofCompany('users')(db, companyId).where('roles', 'like', '%"driver"%'),
  async lines(rows, { store }) {
    const docs = await documentsOf(store, 'userId', rows);
    return rows.flatMap((row) =>
      withDocuments([row.email, row.licenceNumber, row.licenceExpiresOn], docs(row)),
    );
  },
};
