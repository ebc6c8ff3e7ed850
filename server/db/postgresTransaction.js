import { Kysely, PostgresDialect } from 'kysely';
import { withSavepoint } from './savepoint.js';

const LOCK_SPACES = { user: 1, ticket: 2, company: 3 };

const names = new Map();

/** Asks a client or pool. A query with values gets a name, under which the server keeps its plan. */
export function ask(client, text, values) {
  if (!values) return client.query(text);
  if (!names.has(text)) names.set(text, `s${names.size}`);
  return client.query({ name: names.get(text), text, values });
}

/**
 * The transactions of one pipelined client. What is sent travels with the next statement that is run, and fails that
 * one if it fails. The server takes them in order, so a read behind a lock still waits for it, and a commit behind a
 * failure commits nothing.
 */
export function transactionOn(client) {
  const sent = [];

  /** Statements of one tick leave in one write to the socket. */
  function submit(text, values) {
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return ask(client, text, values);
  }

  // Kysely's queries wait for what was sent, so that none runs outside the transaction if its `begin` failed.
  const held = {
    query: (...request) => Promise.all(sent.splice(0)).then(() => client.query(...request)),
    release() {},
  };

  const tx = {
    dialect: 'postgres',
    db: new Kysely({ dialect: new PostgresDialect({ pool: { connect: async () => held } }) }),
    run: async (text, values) => (await Promise.all([...sent.splice(0), submit(text, values)])).at(-1).rows,
    send(text, values) {
      sent.push(submit(text, values));
      // Its failure is thrown by the next statement, and must not end the process before that.
      sent.at(-1).catch(() => {});
    },
    lock: (kind, id) => tx.send('select pg_advisory_xact_lock($1, $2)', [LOCK_SPACES[kind], id % 2 ** 31]),
    savepoint: (work) => withSavepoint(tx, work),
    rollBack() {
      sent.length = 0;
      return client.query('rollback');
    },
  };
  return tx;
}
