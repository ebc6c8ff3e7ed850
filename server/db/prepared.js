import { SelectQueryNode, sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

const givesRows = (node) => SelectQueryNode.is(node) || Boolean(node.returning);

/**
 * A query on a busy path, built and compiled once for each dialect. Building costs more than running.
 * @param {(db: object, $: object) => object} build gets Kysely, and `$.name` for each value to be bound later
 * @returns {(connection: object, values: object) => Promise<unknown>} runs it and gives its first row, or `all` of them
 */
export function prepared(build, { all = false } = {}) {
  const compiled = {};
  return async (connection, values) => {
    const query = (compiled[connection.dialect] ??= build(connection.db, slots).compile());
    const parameters = query.parameters.map((slot) =>
      slot instanceof Slot ? (values[slot.name] ?? null) : slot,
    );
    if (!givesRows(query.query)) return void connection.send(query.sql, parameters);
    const rows = await connection.run(query.sql, parameters);
    return all ? rows : rows[0];
  };
}

/** Binds each named column to the value of the same name: `values(columns($, 'a', 'b'))`. */
export function columns($, ...names) {
  return Object.fromEntries(names.map((name) => [name, $[name]]));
}
