import { searchTextOf } from '../../rentals/customers.js';
import * as cell from '../cells.js';
import { storedSpelling, upsertAll } from '../saving.js';
import { ofCompany } from './common.js';

export const customers = {
  columns: {
    reference: cell.name,
    name: cell.name,
    phone: cell.optional(cell.text(40), ''),
    email: cell.optional(cell.email, ''),
  },
  key: (row) => row.reference,

  prepare(rows, { company }) {
    for (const row of rows) Object.assign(row, { companyId: company.id, searchText: searchTextOf(row) });
  },

  async save(tx, rows, { company, progress }) {
    const spell = await storedSpelling(tx, 'customers', 'reference', company.id);
    await upsertAll(
      tx,
      { table: 'customers', key: ['companyId', 'reference'], defaults: { phone: '', email: '' }, progress },
      rows.map((row) => ({ ...row, reference: spell(row.reference) })),
    );
  },

  table: 'customers',
  select: ofCompany('customers'),
  lines: (rows) => rows.map((row) => [row.reference, row.name, row.phone, row.email]),
};
