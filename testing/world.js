import { after, before } from 'node:test';
import { openStore } from '../server/db/store.js';
import { buildServer } from '../server/server.js';
import { readSettings } from '../server/settings.js';
import { personWith, setUpCompany } from './company.js';
import { newDatabase } from './databases.js';
import { runCommand } from './processes.js';

/** A real server on a new database, in this process, with a clock that tests can move. */
export async function startWorld(dialect = 'sqlite', env = {}) {
  const databaseUrl = await newDatabase(dialect);
  const store = await openStore(databaseUrl);
  let [offset, frozen] = [0, null];
  const now = () => frozen ?? Date.now() + offset;
  const settings = readSettings({ LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '1000000', ...env });
  const server = await buildServer({ store, settings, clock: now });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const addressOf = () => url;

  return {
    url,
    store,
    databaseUrl,
    now,
    advance: (ms) => (offset += ms),
    /** Stops the clock at a time, or lets it run again, given null. */
    freeze: (at) => (frozen = at),
    anyone: personWith(null, addressOf),
    withToken: (token) => personWith(token, addressOf, now),
    addCompany: (companySettings) => setUpCompany({ store, addressOf, now }, companySettings),
    command: (...args) => runCommand({ DATABASE_URL: databaseUrl }, ...args),
    async close() {
      server.server.closeAllConnections();
      await server.close();
      await store.close();
    },
  };
}

/** A world that lasts for the suite being declared. Its members are there once the tests run. */
export function suiteWorld(dialect, env) {
  const world = {};
  before(async () => Object.assign(world, await startWorld(dialect, env)));
  after(() => world.close());
  return world;
}
