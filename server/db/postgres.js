import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withSavepoint } from './savepoint.js';

const LOCK_SPACES = { user: 1, ticket: 2, company: 3 };
const DEADLOCK = '40P01';
const MAX_TRIES = 5;

// Times and cents are bigint, and sums numeric; all of ours fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Opens a PostgreSQL database as a store. Any number of processes may share it. */
export function openPostgres(connectionString) {
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that uses it. Without these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const transactions = new WeakMap();

  async function write(work, tries = 1) {
    const client = await pool.connect();
    if (!transactions.has(client)) transactions.set(client, transactionOn(client));
    let broken = false;
    try {
      await client.query('begin isolation level read committed');
      const result = await work(transactions.get(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      // Two sync batches can take the same tickets in opposite orders.
      if (error.code !== DEADLOCK || tries === MAX_TRIES) throw error;
    } finally {
      client.release(broken);
    }
    return write(work, tries + 1);
  }

  return {
    dialect: 'postgres',
    db,
    run: runOn(pool),
    write: (work) => write(work),
    alone: (work) => work(db),
    close: () => pool.end(),
  };
}

const statementNames = new Map();

function runOn(client) {
  return async (text, values) => {
    if (values && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    return (await client.query({ name: statementNames.get(text), text, values })).rows;
  };
}

function transactionOn(client) {
  const held = { query: (...request) => client.query(...request), release() {} };
  const tx = {
    dialect: 'postgres',
    db: new Kysely({ dialect: new PostgresDialect({ pool: { connect: async () => held } }) }),
    run: runOn(client),
    lock: (kind, id) => tx.run('select pg_advisory_xact_lock($1, $2)', [LOCK_SPACES[kind], id % 2 ** 31]),
    savepoint: (work) => withSavepoint(tx, work),
  };
  return tx;
}
