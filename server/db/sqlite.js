import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { withSavepoint } from './savepoint.js';

const CACHED_STATEMENTS = 500;
const GROUP_SIZE = 256;
const LOCK_WAIT_MS = 30_000;

/** Opens a SQLite file as a store. Reads have a connection of their own, so they see only what is on disk. */
export function openSqlite(path) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  // The file holds ticket codes and password hashes. SQLite gives its journals the same mode.
  if (!existsSync(path)) appendFileSync(path, '', { mode: 0o600 });
  const writer = connect(path);
  writer.file.pragma('journal_mode = WAL');
  // Sales rewrite the same few pages, which a longer journal (40 MB) copies to the database less often.
  writer.file.pragma('wal_autocheckpoint = 10000');
  // Waiting for another process inside SQLite would stop the event loop, and with it every read.
  writer.file.pragma('busy_timeout = 0');
  const reader = connect(path);
  const { write, idle } = groupCommits(writer);

  return {
    dialect: 'sqlite',
    db: reader.db,
    run: reader.run,
    write,
    alone: (work) => write((tx) => work(tx.db)),
    backup: (destination) => reader.run('vacuum into ?', [destination]),
    async close() {
      await idle();
      reader.file.close();
      writer.file.close();
    },
  };
}

function connect(path) {
  const file = new Database(path);
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  file.pragma('temp_store = MEMORY');
  const statements = new Map();

  function prepare(sql) {
    if (statements.size > CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, file.prepare(sql));
    return statements.get(sql);
  }

  function run(sql, parameters = []) {
    const statement = prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }

  const db = new Kysely({ dialect: new SqliteDialect({ database: { prepare, close() {} } }) });
  return { file, db, run };
}

/** Commits all the writes that are waiting with one fsync. Each has a savepoint, so it fails alone. */
function groupCommits({ file, db, run }) {
  const tx = {
    dialect: 'sqlite',
    db,
    run,
    send: run,
    lock() {},
    savepoint: (work) => withSavepoint(tx, work),
  };
  let waiting = [];
  let draining = null;

  async function begin() {
    for (const deadline = Date.now() + LOCK_WAIT_MS; ; await sleep(2)) {
      try {
        return run('begin immediate');
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > deadline) throw error;
      }
    }
  }

  async function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    try {
      await begin();
      const answers = [];
      for (const { work, resolve, reject } of jobs) {
        try {
          const result = await tx.savepoint(work);
          answers.push(() => resolve(result));
        } catch (error) {
          // A full disk rolls the whole transaction back, and with it the jobs before this one.
          if (!file.inTransaction) throw error;
          answers.push(() => reject(error));
        }
      }
      run('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of jobs) job.reject(error);
      if (file.inTransaction) run('rollback');
    }
  }

  /** Lets in the requests that have already arrived, for as long as each turn of the event loop brings more. */
  async function gather() {
    for (let before = 0; waiting.length > before && waiting.length < GROUP_SIZE;) {
      before = waiting.length;
      await nextTurn();
    }
  }

  async function drain() {
    do {
      await gather();
      await commitWaiting();
    } while (waiting.length > 0);
    draining = null;
  }

  return {
    idle: () => draining,
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
  };
}
