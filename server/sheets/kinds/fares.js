import { writeAmount } from '#rules/money';
import * as cell from '../cells.js';
import { storedSpelling, upsertAll } from '../saving.js';
import { ofCompany } from './common.js';

const DEFAULT_MINUTES = 120;
const YEAR_IN_MINUTES = 366 * 24 * 60;

export const fares = {
  columns: {
    name: cell.name,
    price: cell.amount,
    valid_minutes: cell.optional(cell.whole(1, YEAR_IN_MINUTES), DEFAULT_MINUTES),
  },
  key: (row) => row.name,

  async save(tx, rows, { company }) {
    const spell = await storedSpelling(tx, 'fares', 'name', company.id);
    await upsertAll(
      tx,
      { table: 'fares', key: ['companyId', 'name'], defaults: { validMinutes: DEFAULT_MINUTES } },
      rows.map((row) => ({
        companyId: company.id,
        name: spell(row.name),
        price: row.price,
        validMinutes: row.valid_minutes,
        retiredAt: null,
      })),
    );
  },

  table: 'fares',
  select: (db, companyId) => ofCompany('fares')(db, companyId).where('retiredAt', 'is', null),
  lines: (rows) => rows.map((row) => [row.name, writeAmount(row.price), row.validMinutes]),
};
