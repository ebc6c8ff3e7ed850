const ROWS_PER_STATEMENT = 500;

/**
 * Inserts rows, or updates those that are there by `key`. A value that is undefined, because the file lacks
 * its column, keeps what is stored; a new row takes it from `defaults`.
 */
export async function upsertAll({ db }, { table, key, defaults = {}, progress }, rows) {
  const given = Object.keys(rows[0] ?? {}).filter((name) => rows.some((row) => row[name] !== undefined));
  const updates = (eb) => Object.fromEntries(given.map((name) => [name, eb.ref(`excluded.${name}`)]));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const values = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => ({ ...defaults, ...Object.fromEntries(given.map((name) => [name, row[name]])) }));
    await db
      .insertInto(table)
      .values(values)
      .onConflict((row) => row.columns(key).doUpdateSet(updates))
      .execute();
    progress?.('Saving', start + values.length, rows.length);
  }
}

/** Gives the stored spelling of a name that differs from it only in letter case, and any other name as it is. */
export async function storedSpelling({ db }, table, column, companyId) {
  const rows = await db.selectFrom(table).select(column).where('companyId', '=', companyId).execute();
  const spellings = new Map(
    rows.filter((row) => row[column]).map((row) => [row[column].toLowerCase(), row[column]]),
  );
  return (name) => spellings.get(name.toLowerCase()) ?? name;
}

/** Saves the `document` and `expires_on` columns of a file of vehicles or drivers. */
export function saveDocuments(tx, { company }, owner, rows, ownerOf) {
  const documents = rows
    .filter((row) => row.document)
    .map((row) => ({
      companyId: company.id,
      [owner]: ownerOf(row),
      name: row.document,
      expiresOn: row.expires_on,
    }));
  return upsertAll(tx, { table: 'documents', key: [owner, 'name'] }, documents);
}

/** One row for each value of `keyOf`: a vehicle or driver has a row for each of its documents. */
export const distinct = (rows, keyOf) => [...new Map(rows.map((row) => [keyOf(row), row])).values()];
