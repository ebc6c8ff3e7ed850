import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

describe('getting in, in the browser', () => {
  const depot = suiteDepot();
  const API = /\/(me|health|sync|shifts|missions|vehicles|alerts)\b/;

  async function queueMovement(phone) {
    await phone.context.route('**/sync', (route) => route.abort());
    await phone.tap('Add movement');
    await phone.choose('In');
    await phone.type('Amount', '7');
    await phone.tap('Save');
    await phone.reads('balance', /57\.00/);
  }

  test('acceptance 1: an unknown product number shows "Company not found", and stays', async (t) => {
    const phone = await depot.phone(t);
    await phone.connect('NOBODY1');
    await phone.see('Company not found');
    assert.equal(await phone.field('Product number').inputValue(), 'NOBODY1');
  });

  test('an unreachable server and a wrong password are told, and nothing typed is lost', async (t) => {
    const [company, phone] = [await depot.world.addCompany(), await depot.phone(t)];
    await phone.setOffline(true);
    await phone.connect(` ${company.productNumber.toLowerCase()} `);
    await phone.see('The server cannot be reached. Check your connection and try again.');
    await phone.setOffline(false);
    await phone.tap('Connect');
    await phone.see('Test Transit');
    await phone.signIn('ana@test.example', 'wrong');
    await phone.see('Wrong e-mail or password');
    assert.deepEqual(
      [await phone.field('E-mail').inputValue(), await phone.field('Password').inputValue()],
      ['ana@test.example', 'wrong'],
    );
    await phone.tap('Change company');
    await phone.see('Connect to your company');
  });

  test('acceptance 2: a driver and manager gets exactly two tiles; the app then reopens on the last, stale if need be', async (t) => {
    const { phone } = await depot.signedIn(t, 'lee');
    await phone.page.reload();
    await phone.see('Workspaces');
    assert.deepEqual(
      (await phone.testId('workspace-tile').allInnerTexts()).map((text) => text.split('\n')[0]),
      ['Driver', 'Manager'],
    );
    await phone.tap(/^Manager/);
    await phone.see('BUS 1');
    await phone.context.route(API, (route) => route.abort());
    await phone.page.reload();
    await phone.see('Offline');
    await phone.see('BUS 1');
    await phone.see(/^Stale: last updated/);
  });

  test('an expired sign-in returns to Sign-in with the queue intact', async (t) => {
    const { phone, ana, productNumber } = await depot.conducting(t, 'Cash');
    await queueMovement(phone);
    await depot.world.command('user', 'sign-out', ana.email, '--company', productNumber);
    await phone.see(/^Your sign-in has expired/);
    await phone.context.unroute('**/sync');
    await phone.signIn(ana.email);
    await phone.openSyncCentre();
    await phone.see('Confirmed (1)');
  });

  test('a sign-out says what is left, and a second user sees and sends nothing of the first', async (t) => {
    const { phone, ana, ben } = await depot.conducting(t, 'Cash');
    async function signOut() {
      await phone.tap('Menu');
      await phone.tap('Sign out');
    }
    await queueMovement(phone);
    await signOut();
    await phone.see(/^1 operation has not been settled/);
    await phone.tap('Sign out anyway');
    await phone.see('Sign in with your work account.');
    await phone.context.unroute('**/sync');
    await eventually(async () =>
      assert.deepEqual(
        await phone.page.evaluate(() =>
          Object.keys(localStorage).filter((key) => /^(cache|token)/.test(key)),
        ),
        [],
      ),
    );

    await phone.signIn(ben.email);
    await phone.button('Open session').waitFor();
    await phone.openSyncCentre();
    await phone.see(/^Nothing is queued/);
    await phone.tap('Back');
    await signOut();
    assert.equal(await ana.balance(), '50.00');
    await phone.signIn(ana.email);
    await eventually(async () => assert.equal(await ana.balance(), '57.00'));
  });

  test("a Spanish phone gets Spanish, the server's refusals included", async (t) => {
    const phone = await depot.phone(t, { locale: 'es-ES' });
    await phone.type('Número de producto', 'NADIE123');
    await phone.tap('Conectar');
    await phone.see('Empresa no encontrada');
  });
});
