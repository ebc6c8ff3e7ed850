import assert from 'node:assert/strict';
import { existsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { assertRefused, PASSWORD, personWith } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { COMMAND, runCommand, scratchFolder, spawnServer } from '../../testing/processes.js';
import { startWorld, suiteWorld } from '../../testing/world.js';

function fileOf(content) {
  const file = join(scratchFolder(), 'sheet.csv');
  writeFileSync(file, content);
  return file;
}

onEachDatabase('the command line', (dialect) => {
  const world = suiteWorld(dialect);
  const signIn = (companyId, email, password) =>
    world.anyone.call('POST', '/auth/login', { companyId, email, password });
  async function succeeds(...args) {
    const { code, stdout, stderr } = await world.command(...args);
    assert.equal(code, 0, stderr);
    return stdout.trim();
  }
  async function fails(cause, ...args) {
    const { code, stderr } = await world.command(...args);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }

  test('a company is added and staffed, and a new password is printed once', async () => {
    const basics = ['--name', 'Bus', '--currency', 'pln', '--time-zone', 'Europe/Warsaw'];
    const number = await succeeds(
      'company',
      'add',
      ...basics,
      '--payment-methods',
      'Cash, BLIK',
      '--no-printing',
    );
    const company = await world.anyone.get(`/company/lookup?productNumber=${number}`);
    assert.deepEqual(
      [company.currency, company.paymentMethods, company.printingEnabled],
      ['PLN', ['cash', 'blik'], false],
    );

    const staff = fileOf('\ufeffemail,name,roles,password\r\nZoe@x.example,Żaneta,Conductor driver,\r\n');
    const [, password] = /zoe@x.example +(\S+)/.exec(
      await succeeds('import', 'staff', staff, '--company', number),
    );
    assert.doesNotMatch(await succeeds('import', 'staff', staff, '--company', number.toLowerCase()), /zoe/);
    assert.equal((await signIn(company.id, 'zoe@x.example', password)).body.user.displayName, 'Żaneta');
    assert.equal(
      await succeeds('export', 'staff', '--company', number),
      'email,name,roles,password\nzoe@x.example,Żaneta,conductor driver,',
    );

    await Promise.all([
      fails(/Another company has/, 'company', 'add', ...basics, '--product-number', number),
      fails(/not a time zone/, 'company', 'add', ...basics, '--time-zone', 'Mars/Base'),
      fails(
        /Part payment methods with commas/,
        'company',
        'add',
        ...basics,
        '--payment-methods',
        'cash card',
      ),
      fails(/No company has/, 'export', 'fares', '--company', 'NOBODY1'),
      fails(
        /not UTF-8/,
        'import',
        'fares',
        fileOf(Buffer.from('name,price\nNi\xf1o,1', 'latin1')),
        '--company',
        number,
      ),
    ]);
  });

  test("settings, fares and an absent conductor's session are changed beside a running server", async () => {
    const { ana, max, productNumber } = await world.addCompany();
    const run = (...args) => succeeds(...args, '--company', productNumber);
    await ana.openSession();
    await run('company', 'set', '--no-printing', '--variance-threshold', '0,50');
    await run('fare', 'retire', 'adult');
    const { company } = await ana.get('/me');
    assert.deepEqual([company.printingEnabled, company.name], [false, 'Test Transit']);
    await assertRefused(ana.call('POST', '/tickets', ana.sale()), 409, 'fare_unknown');
    assert.match(await run('session', 'close', ana.email, '--counted', '49'), /variance -1.00/);
    assert.equal((await max.list('/approvals')).length, 1);
  });

  test('a lost phone is signed out, and an account disabled, enabled and given a new password', async () => {
    const { ana, ben, id, productNumber } = await world.addCompany();
    const run = (verb, person) => succeeds('user', verb, person.email, '--company', productNumber);
    await Promise.all([run('sign-out', ana), run('disable', ben)]);
    for (const person of [ana, ben]) await assertRefused(person.call('GET', '/fares'), 401, 'signed_out');
    await assertRefused(signIn(id, ben.email, PASSWORD), 401, 'wrong_credentials');
    await run('enable', ben);
    assert.equal((await signIn(id, ben.email, await run('reset-password', ben))).status, 200);
    await assertRefused(signIn(id, ben.email, PASSWORD), 401, 'wrong_credentials');
  });
});

test('a backup taken during sales is a whole, private database that serves', async (t) => {
  const world = await startWorld();
  t.after(world.close);
  const { ana } = await world.addCompany();
  await ana.openSession();
  const first = await ana.sell();
  const file = join(scratchFolder(), 'backup.sqlite');
  let result;
  world.command('backup', file).then((done) => (result = done));
  while (!result) await ana.sell();
  assert.deepEqual([result.code, statSync(file).mode & 0o777], [0, 0o600]);
  assert.match((await world.command('backup', file)).stderr, /exists already/);

  const restored = await spawnServer({ DATABASE_URL: file, LOG_LEVEL: 'debug' });
  const there = personWith(ana.token, () => restored.url);
  const path = `/cash-sessions/${ana.session.id}`;
  assert.equal(
    Number((await there.get(path)).balance),
    50 + Number((await there.get(`${path}/totals`)).total),
  );
  assert.equal((await there.check(first.qrPayload)).result, 'valid');

  await there.get(`${path}/tickets?search=${first.qrPayload}`);
  await there.call('POST', '/auth/login', { companyId: 'x', email: ana.email, password: PASSWORD });
  assert.equal(await restored.stop(), 0, 'it shuts down cleanly');
  assert.match(restored.output(), /"route":"\/auth\/login"/);
  for (const secret of [PASSWORD, ana.token, first.qrPayload.split('.')[1]])
    assert.ok(!restored.output().includes(secret));
});

test('the demo keeps to its own file, has something for every role, and starts twice alike', async () => {
  const home = scratchFolder();
  const env = {
    HOME: home,
    XDG_DATA_HOME: home,
    LOCALAPPDATA: home,
    DATABASE_URL: join(home, 'real.sqlite'),
  };
  const counts = [];
  for (const start of [1, 2]) {
    const demo = await spawnServer(env, [...COMMAND, 'demo']);
    const anyone = personWith(null, () => demo.url);
    const { id: companyId } = await anyone.get('/company/lookup?productNumber=DEMO2027');
    const { token } = await anyone.post('/auth/login', {
      companyId,
      email: 'all@example.com',
      password: 'demo-ticket',
    });
    const all = personWith(token, () => demo.url);
    const covers = ({ startsAt, endsAt }) =>
      Date.parse(startsAt) <= Date.now() && Date.now() <= Date.parse(endsAt);
    assert.ok((await all.list('/assignments')).some(covers), `start ${start}`);
    const lists = [
      'fares',
      'missions',
      'schedule',
      'bookings?status=booked',
      'bookings?status=checked_out',
      'customers',
      'vehicles',
      'alerts',
      'approvals',
    ];
    counts.push(await Promise.all(lists.map(async (list) => (await all.list(`/${list}`)).length)));
    await demo.stop();
  }
  assert.ok(
    counts[0].every((count) => count > 0),
    String(counts[0]),
  );
  assert.deepEqual(counts[1], counts[0]);
  assert.ok(!existsSync(env.DATABASE_URL));
  assert.match((await runCommand({ ...env, PORT: 'eighty' }, 'serve')).stderr, /PORT must be a whole number/);
});
