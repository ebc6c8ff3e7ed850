import { Migrator } from 'kysely';
import { initialSchema } from './migrations/001-initial.js';

/**
 * A connection is `{db, run}`: a Kysely handle, and `run(sql, parameters)` for prepared queries.
 * A store is a connection for reads, with `write(work)` and `close()`.
 *
 * `write` hands `work` a transaction and resolves once that is on disk. A transaction is a connection with
 * `savepoint(work)`, `lock(kind, id)`, and `send(sql, parameters)` for a statement whose answer is not waited for.
 * Take the lock before reading what you will change: SQLite has one writer at a time, PostgreSQL has not.
 * `work` may be run again, so it must only touch the database.
 */
export async function openStore(url) {
  const store = /^postgres(ql)?:\/\//i.test(url)
    ? (await import('./postgres.js')).openPostgres(url)
    : (await import('./sqlite.js')).openSqlite(url);
  try {
    await store.alone((db) => migrate(db, store.dialect));
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}

async function migrate(db, dialect) {
  const provider = { getMigrations: async () => ({ '001-initial': initialSchema(dialect) }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
