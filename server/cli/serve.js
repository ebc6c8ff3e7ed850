import { once } from 'node:events';
import { openStore } from '../db/store.js';
import { dataFile, readSettings } from '../settings.js';

const DEMO_REFRESH_MS = 10 * 60_000;

/** Serves until it is told to stop, then finishes the calls in hand and closes the database. */
async function run(settings, prepare) {
  // Loaded here, as the other commands start twice as fast without it.
  const { buildServer } = await import('../server.js');
  const store = await openStore(settings.databaseUrl);
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  let server;
  try {
    server = await buildServer({ store, settings });
    const greeting = await prepare?.(store, server);
    const address = await server.listen({ host: settings.host, port: settings.port }).catch((error) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`Port ${settings.port} is in use. Stop what uses it, or set PORT to another.`);
    });
    console.log(`Fleet Ticketing is at ${address}${greeting ?? ''}`);
    await stopped;
  } finally {
    await server?.close();
    await store.close();
  }
}

async function runDemo() {
  const { describeDemo, refreshDemo } = await import('../demo/demo.js');
  const databaseUrl = dataFile('demo.sqlite');
  await run(
    { ...readSettings({ LOG_LEVEL: 'warn', ...process.env }), databaseUrl },
    async (store, server) => {
      await refreshDemo(store, server);
      const refresh = () =>
        refreshDemo(store, server).catch((err) => server.log.error({ err }, 'demo refresh failed'));
      setInterval(refresh, DEMO_REFRESH_MS).unref();
      return `\n\n${describeDemo()}\n\nThe demo keeps its records in ${databaseUrl}. Stop it with Ctrl+C.`;
    },
  );
}

export function addServeCommands(program) {
  program
    .command('serve')
    .description('serve the API and the browser app')
    .action(() => run(readSettings()));
  program
    .command('demo')
    .description('serve a demo company, from a database file of its own')
    .action(runDemo);
}
