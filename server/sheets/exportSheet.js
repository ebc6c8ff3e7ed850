import Papa from 'papaparse';
import { spanOf } from '../calendar.js';
import { timeWriter } from './dates.js';
import { importKinds } from './kinds/index.js';
import { reports } from './reports.js';

const ROWS_PER_READ = 2000;
// What a spreadsheet would run as a formula gets an apostrophe before it. A negative number is left a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

export const exportKinds = { ...importKinds, ...reports };

const toCsv = (rows) => `${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA })}\n`;

/**
 * CSV text, a piece at a time, so that memory does not grow with the company.
 * `from` and `to` are days on the company's clock, both included, and bound a report.
 */
export async function* exportSheet(store, company, kindName, { from, to } = {}) {
  const {
    columns,
    headings = Object.keys(columns),
    table,
    timeColumn,
    select,
    lines,
  } = exportKinds[kindName];
  if ((from || to) && !timeColumn) throw new Error(`--from and --to do not apply to ${kindName}`);
  let query = select(store.db, company.id).orderBy(`${table}.id`).limit(ROWS_PER_READ);
  if (from) query = query.where(timeColumn, '>=', spanOf('day', from, company.timeZone).from);
  if (to) query = query.where(timeColumn, '<', spanOf('day', to, company.timeZone).until);

  yield toCsv([headings]);
  for (let after = 0; ;) {
    const rows = await query.where(`${table}.id`, '>', after).execute();
    if (rows.length === 0) return;
    yield toCsv(await lines(rows, { store, time: timeWriter(company) }));
    after = rows.at(-1).id;
  }
}
