import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { ask, transactionOn } from './postgresTransaction.js';

const DEADLOCK = '40P01';
const MAX_TRIES = 5;

// Times and cents are bigint, and sums numeric; all of ours fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Opens a PostgreSQL database as a store. Any number of processes may share it. */
export function openPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
  // A lost connection fails the query that uses it. Without these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const transactions = new WeakMap();

  async function write(work, tries = 1) {
    const client = await pool.connect();
    if (!transactions.has(client)) transactions.set(client, transactionOn(client));
    const tx = transactions.get(client);
    let broken = false;
    try {
      tx.send('begin isolation level read committed');
      const result = await work(tx);
      await tx.run('commit');
      return result;
    } catch (error) {
      await tx.rollBack().catch(() => (broken = true));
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
    run: async (text, values) => (await ask(pool, text, values)).rows,
    write: (work) => write(work),
    alone: (work) => work(db),
    close: () => pool.end(),
  };
}
