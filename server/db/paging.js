import { sql } from 'kysely';

/**
 * One page of a list. The cursor is the id of the last row given, so new rows never shift a page.
 * @param {object} query a select on `table` that includes its id
 * @param {object} options `by` is the column that sorts before the id; such a table needs `companyId`
 * @param {(row: object) => object} show turns a row into its wire form
 */
export async function page(query, { table, by, companyId, order = 'desc', cursor, size = 100 }, show) {
  const keys = (by ? [by, 'id'] : ['id']).map((column) => `${table}.${column}`);
  const list = sql.join(keys.map(sql.ref));
  if (cursor) {
    const last = by
      ? sql`select ${list} from ${sql.table(table)} where id = ${Number(cursor)} and "companyId" = ${companyId}`
      : Number(cursor);
    query = query.where(sql`(${list})`, order === 'desc' ? '<' : '>', sql`(${last})`);
  }
  const rows = await keys
    .reduce((sorted, key) => sorted.orderBy(key, order), query)
    .limit(size + 1)
    .execute();
  const items = rows.slice(0, size);
  return { items: items.map(show), nextCursor: rows.length > size ? String(items.at(-1).id) : null };
}
