import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, PASSWORD } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { startWorld, suiteWorld } from '../../testing/world.js';
import { wireId } from '../http/wire.js';
import { callersIn, MAX_READ_AT_ONCE } from './callers.js';
import { FAILURE_LIMITS } from './throttle.js';
import { TOKEN_LIFE_MS } from './tokens.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

onEachDatabase('getting in', (dialect) => {
  const world = suiteWorld(dialect, { TRUST_PROXY: '127.0.0.1' });
  const from = (address) => ({ 'x-forwarded-for': address });
  const lookUp = (number, address = 'depot') =>
    world.anyone.call('GET', `/company/lookup?productNumber=${number}`, undefined, from(address));
  const signIn = (company, email, password, address = 'depot') =>
    world.anyone.call('POST', '/auth/login', { companyId: company.id, email, password }, from(address));

  test('a company is found by its product number in any case', async () => {
    const company = await world.addCompany({ productNumber: 'Bus2027', printing: false });
    const { body } = await lookUp('bUS2027');
    const { id, name, paymentMethods, printingEnabled, currency } = body;
    assert.deepEqual(
      [id, name, paymentMethods, printingEnabled, currency],
      [company.id, 'Test Transit', ['cash', 'card'], false, 'EUR'],
    );
    await assertRefused(lookUp('NOBODY1'), 404, 'company_not_found');
    await assertRefused(lookUp('abc'), 400, 'malformed');
  });

  test('a sign-in gives a token that is stored hashed, and that expires', async () => {
    const company = await world.addCompany();
    const { body } = await signIn(company, ' ANA@test.example ', PASSWORD);
    const [assignment] = await company.ana.list('/assignments');
    assert.deepEqual(
      [body.user.roles, body.user.assignments, body.user.displayName],
      [['conductor'], [assignment.id], 'Ana'],
    );
    const stored = await Promise.all(
      ['tokens', 'users'].map((table) => world.store.db.selectFrom(table).selectAll().execute()),
    );
    assert.ok(![body.token, PASSWORD].some((secret) => JSON.stringify(stored).includes(secret)));

    assert.equal((await world.withToken(body.token).call('GET', '/fares')).status, 200);
    world.advance(TOKEN_LIFE_MS);
    await assertRefused(world.withToken(body.token).call('GET', '/fares'), 401, 'signed_out');
  });

  test('a wrong password and an unknown account are refused alike, and a sign-out ends the token', async () => {
    const company = await world.addCompany();
    await assertRefused(signIn(company, company.ana.email, 'wrong'), 401, 'wrong_credentials');
    await assertRefused(signIn(company, 'nobody@test.example', PASSWORD), 401, 'wrong_credentials');
    await company.ana.post('/auth/logout');
    await assertRefused(company.ana.call('GET', '/me'), 401, 'signed_out');
  });

  test('callers who arrive together are each known as themselves, or refused alone', async () => {
    const callers = [['Bearer unheard-of', 'signed_out']];
    for (const company of [await world.addCompany(), await world.addCompany()]) {
      const enter = async ({ email }) => (await signIn(company, email, PASSWORD)).body;
      const [ana, ben, gone] = await Promise.all([company.ana, company.ben, company.ben].map(enter));
      await world.withToken(gone.token).post('/auth/logout');
      callers.push(
        [`Bearer ${ana.token}`, ana.user.id],
        [`Bearer ${gone.token}`, 'signed_out'],
        [`Bearer ${ben.token}`, ben.user.id],
      );
    }

    const crowd = Array(MAX_READ_AT_ONCE).fill(callers).flat();
    const callerOf = callersIn(world.store, world.now);
    const known = crowd.map(([header]) =>
      callerOf(header).then(
        ({ id }) => wireId('user', id),
        ({ code }) => code,
      ),
    );
    assert.deepEqual(
      await Promise.all(known),
      crowd.map(([, who]) => who),
    );
  });

  test('guessing one password locks that account at that address, for ten minutes, and nobody else', async () => {
    const company = await world.addCompany();
    await times(FAILURE_LIMITS.pair, () => signIn(company, company.ana.email, 'guess', 'yard'));
    await assertRefused(signIn(company, company.ana.email, PASSWORD, 'yard'), 429, 'too_many_failures');
    assert.equal((await signIn(company, company.ben.email, PASSWORD, 'yard')).status, 200);
    assert.equal((await signIn(company, company.ana.email, PASSWORD, 'home')).status, 200);
    world.advance(10 * 60_000);
    assert.equal((await signIn(company, company.ana.email, PASSWORD, 'yard')).status, 200);
  });

  test("guessing product numbers is stopped, while the depot's own company still answers", async () => {
    const [own, other] = [await world.addCompany(), await world.addCompany()];
    await lookUp(own.productNumber, 'garage');
    await times(FAILURE_LIMITS.address, (index) => lookUp(`GUESS${index}`, 'garage'));
    await assertRefused(lookUp('GUESSMORE', 'garage'), 429, 'too_many_failures');
    await assertRefused(lookUp(other.productNumber, 'garage'), 429, 'too_many_failures');
    assert.equal((await lookUp(own.productNumber, 'garage')).status, 200);
    assert.equal((await lookUp(other.productNumber, 'elsewhere')).status, 200);
  });
});

test('without TRUST_PROXY a client cannot choose its address, and one user is limited alone', async (t) => {
  const world = await startWorld('sqlite', { REQUESTS_PER_MINUTE: '3' });
  t.after(world.close);
  const guess = (index) =>
    world.anyone.call('GET', `/company/lookup?productNumber=GUESS${index}`, undefined, {
      'x-forwarded-for': `client${index}`,
    });
  await times(FAILURE_LIMITS.address, guess);
  await assertRefused(guess(99), 429, 'too_many_failures');

  const { ana, ben } = await world.addCompany();
  await times(3, () => ana.get('/fares'));
  await assertRefused(ana.call('GET', '/fares'), 429, 'too_many_requests');
  assert.equal((await ben.list('/fares')).length, 4);
});
