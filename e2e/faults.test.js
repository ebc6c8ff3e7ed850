import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openStore } from '../server/db/store.js';
import { setUpCompany } from '../testing/company.js';
import { newDatabase, onEachDatabase } from '../testing/databases.js';
import { startPostgres } from '../testing/postgres.js';
import { eventually, runCommand, scratchFolder, seeded, spawnServer } from '../testing/processes.js';

const CLIENTS = 12;
const GIVE_UP_MS = 90_000;

/**
 * Server processes on one database, under conductors who sell and check without pause. Each request goes to any of
 * the processes, and is repeated under its key until it is answered, as a phone's would be.
 */
async function underLoad(t, DATABASE_URL, processes = 1) {
  const env = { DATABASE_URL, REQUESTS_PER_MINUTE: '10000000' };
  const random = seeded(7);
  const servers = await Promise.all(Array.from({ length: processes }, () => spawnServer(env)));
  const store = await openStore(DATABASE_URL);
  const company = await setUpCompany({ store, addressOf: () => random.pick(servers).url });
  await store.close();
  const people = [company.ana, company.ben, company.cai];
  await Promise.all(people.map((person) => person.openSession()));

  const load = { sold: [], unanswered: 0, running: true };
  async function answered(person, ...request) {
    for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await sleep(20)) {
      const reply = await person.call('POST', ...request).catch(() => null);
      if (reply && reply.status < 500) return reply.body;
      load.unanswered += 1;
    }
    throw new Error('The server never answered');
  }
  async function conduct(person) {
    while (load.running) {
      const ticket = await answered(person, '/tickets', person.sale(), { 'idempotency-key': randomUUID() });
      const { result } = await answered(person, '/checks', {
        id: randomUUID(),
        scannedPayload: ticket.qrPayload,
      });
      load.sold.push(`${ticket.qrPayload} ${result}`);
    }
  }
  const conducting = Promise.all(Array.from({ length: CLIENTS }, (_, index) => conduct(people[index % 3])));
  const stopServers = () => Promise.all(servers.map((server) => server.stop('SIGKILL')));
  t.after(() => {
    load.running = false;
    return stopServers();
  });

  return {
    load,
    env,
    company,
    /** Resolves once more sales have gone through. */
    progress(by = 20) {
      const goal = load.sold.length + by;
      return eventually(() => assert.ok(load.sold.length >= goal), GIVE_UP_MS);
    },
    async killOne(signal) {
      const index = Math.floor(random() * processes);
      const code = await servers[index].stop(signal);
      servers[index] = await spawnServer(env);
      return code;
    },
    /** Ends the load, and asserts that the database holds exactly what was acknowledged. */
    async verify() {
      load.running = false;
      await conducting;
      await stopServers();
      const { db, close } = await openStore(DATABASE_URL);
      const all = (table) => db.selectFrom(table).selectAll().execute();
      const [tickets, checks, movements] = await Promise.all(
        ['tickets', 'checks', 'cashMovements'].map(all),
      ).finally(close);
      assert.deepEqual(tickets.map(({ id, secret }) => `TK${id}.${secret} valid`).sort(), load.sold.sort());
      assert.ok(tickets.every(({ status }) => status === 'used'));
      const ids = (rows, column) => rows.map((row) => row[column]).sort();
      assert.deepEqual(
        [ids(checks, 'ticketId'), ids(movements, 'ticketId')],
        [ids(tickets, 'id'), ids(tickets, 'id')],
      );
      t.diagnostic(`${tickets.length} sales and checks, ${load.unanswered} requests without an answer`);
    },
  };
}

/** A small file system of its own, which only root on Linux can mount. Gives null elsewhere. */
function smallDisk(megabytes) {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-disk-'));
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]).status !== 0)
    return rmdirSync(folder) ?? null;
  chmodSync(folder, 0o777);
  const ballast = join(folder, 'ballast');
  return {
    folder,
    fill() {
      const { bavail, bsize } = statfsSync(folder);
      assert.throws(() => writeFileSync(ballast, Buffer.alloc(bavail * bsize + 2 ** 20)), { code: 'ENOSPC' });
    },
    free: () => rmSync(ballast),
    remove() {
      execFileSync('umount', ['--lazy', folder]);
      rmdirSync(folder);
    },
  };
}

onEachDatabase('faults under load', (dialect) => {
  const processes = dialect === 'postgres' ? 2 : 1;

  test('20 hard kills lose and double no acknowledged sale or check, and a clean stop exits with 0', async (t) => {
    const run = await underLoad(t, await newDatabase(dialect), processes);
    for (let kills = 0; kills < 20; kills += 1) await run.progress().then(() => run.killOne('SIGKILL'));
    await run.progress();
    assert.equal(await run.killOne('SIGTERM'), 0);
    await run.verify();
    assert.ok(run.load.unanswered >= 20);
  });

  test('an import of 50,000 customers and a new roster beside live sales refuse none of them', async (t) => {
    const run = await underLoad(t, await newDatabase(dialect), processes);
    const sheets = {
      customers: `reference,name\n${Array.from({ length: 50_000 }, (_, index) => `R${index},Customer ${index}`).join('\n')}`,
      services:
        'ref,route,starts_at,ends_at,conductors\nS1,1 Quay,2020-01-01 05:00,2100-01-01 05:00,cai@test.example',
    };
    for (const [kind, text] of Object.entries(sheets)) {
      const file = join(scratchFolder(), 'sheet.csv');
      writeFileSync(file, text);
      const { code, stderr } = await runCommand(
        run.env,
        'import',
        kind,
        file,
        '--company',
        run.company.productNumber,
      );
      assert.equal(code, 0, stderr);
    }
    await run.progress();
    await run.verify();
    assert.equal(run.load.unanswered, 0);
  });

  test('a full disk acknowledges nothing that is not stored, and sales go on once there is room', async (t) => {
    const disk = smallDisk(dialect === 'postgres' ? 120 : 60);
    if (!disk) return t.skip('mounting a small disk needs root on Linux');
    const postgres = dialect === 'postgres' && (await startPostgres({ parent: disk.folder }));
    try {
      const run = await underLoad(t, postgres ? postgres.url : join(disk.folder, 'fleet.sqlite'));
      await run.progress();
      disk.fill();
      await eventually(() => assert.ok(run.load.unanswered > 50), GIVE_UP_MS);
      disk.free();
      await run.progress();
      await run.verify();
    } finally {
      if (postgres) await postgres.remove();
      disk.remove();
    }
    return undefined;
  });

  if (dialect !== 'postgres') return;

  test('PostgreSQL crashing and starting again loses nothing, and the servers carry on by themselves', async (t) => {
    const postgres = await startPostgres();
    t.after(postgres.remove);
    const run = await underLoad(t, postgres.url, 2);
    for (let crashes = 0; crashes < 3; crashes += 1)
      await run.progress().then(postgres.crash).then(postgres.start);
    await run.progress();
    await run.verify();
    assert.ok(run.load.unanswered > 0);
  });
});
