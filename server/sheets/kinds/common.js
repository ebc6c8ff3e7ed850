import * as cell from '../cells.js';

export const cancelled = cell.optional(cell.flag, 0);

export const documentColumns = { document: cell.optional(cell.name), expires_on: cell.optional(cell.day) };

export const endsFirst = (row) =>
  row.ends_at <= row.starts_at && ['ends_at', 'it must be later than starts_at'];

export const lacksDocument = (row) =>
  row.expires_on && !row.document && ['document', 'expires_on needs its document'];

export const yesOrEmpty = (flag) => (flag ? 'yes' : '');

export const ofCompany = (table) => (db, companyId) =>
  db.selectFrom(table).selectAll(table).where(`${table}.companyId`, '=', companyId);

/** A line for each document of a vehicle or driver, or one line if it has none. */
export const withDocuments = (line, docs) =>
  (docs.length > 0 ? docs : [{}]).map(({ name, expiresOn }) => [...line, name, expiresOn]);
