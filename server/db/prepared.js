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
 * @returns {(connection: object, values: object) => Promise<object | undefined>} runs it and gives its first row
 */
export function prepared(build) {
  const compiled = {};
  return async (connection, values) => {
    const query = (compiled[connection.dialect] ??= build(connection.db, slots).compile());
    const parameters = query.parameters.map((slot) =>
      slot instanceof Slot ? (values[slot.name] ?? null) : slot,
    );
    if (givesRows(query.query)) return (await connection.run(query.sql, parameters))[0];
    connection.send(query.sql, parameters);
  };
}

/** Binds each named column to the value of the same name: `values(columns($, 'a', 'b'))`. */
export function columns($, ...names) {
  return Object.fromEntries(names.map((name) => [name, $[name]]));
}
