import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR } from '../testing/company.js';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

describe('the cash session, in the browser', () => {
  const depot = suiteDepot();
  const row = (phone, label) => phone.text(label).locator('..').innerText();

  async function addMovement(phone, type, amount) {
    await phone.tap('Add movement');
    await phone.choose(type);
    await phone.type('Amount', amount);
    await phone.tap('Save');
  }

  /** Opens on 50.00, sells for 20.00, takes 10.00 out, and closes on a counted amount. */
  async function workAndClose(t, counted) {
    const made = await depot.signedIn(t, 'ana');
    const { phone } = made;
    await phone.openSession('50.00');
    await phone.sell(/^Group/);
    await phone.tab('Cash');
    await addMovement(phone, 'Out', '10.00');
    await phone.tap('Close session');
    await phone.type('Counted amount', counted);
    await phone.tap('Close session');
    await phone.see('Session closed');
    return made;
  }

  const SWIPES = /gestureHandler-/;
  const swipesFetched = ({ page }) =>
    eventually(async () =>
      assert.match(
        await page.evaluate(() => JSON.stringify(performance.getEntriesByType('resource'))),
        SWIPES,
      ),
    );

  async function swipe({ page }, from, distance) {
    const { x, y } = await from.boundingBox();
    await page.mouse.move(x + 170, y + 8);
    await page.mouse.down();
    await page.mouse.move(x + 170 + distance, y + 8, { steps: 12 });
    await page.mouse.up();
  }

  test('acceptance 7: closing on 60.00 expects 60.00, with variance 0.00', async (t) => {
    const { phone, max } = await workAndClose(t, '60.00');
    assert.deepEqual(
      [await row(phone, 'Expected'), await row(phone, 'Variance')],
      ['Expected\n€60.00', 'Variance\n€0.00'],
    );
    assert.deepEqual(await max.list('/approvals'), []);
  });

  test('acceptance 8: closing on 50.00 gives variance −10.00 and a pending approval, which the manager decides', async (t) => {
    const { phone, company } = await workAndClose(t, '50.00');
    assert.equal(await row(phone, 'Variance'), 'Variance\n−€10.00');
    const manager = await depot.phone(t);
    await manager.enter(company, 'max');
    await manager.tab('Approvals');
    await manager.see('Pending');
    assert.equal(await row(manager, 'Cash taken out'), 'Cash taken out\n€10.00');
    await manager.setOffline(true);
    await manager.see('Needs connection');
    await manager.setOffline(false);
    await manager.tap('Reject');
    await manager.tap('Reject');
    await manager.see('This is required');
    await manager.type('Reason', 'Count again');
    await manager.tap('Reject');
    await manager.see('Rejected');
    assert.equal(await row(manager, 'Decided by'), 'Decided by\nMax');
  });

  test('acceptance 11: a queued movement that the server refuses shows rejected with its reason, and the balance reverts', async (t) => {
    const { phone, ana } = await depot.conducting(t, 'Cash');
    await swipesFetched(phone);
    await phone.setOffline(true);
    await addMovement(phone, 'In', '123,4');
    await phone.reads('balance', /€173\.40/);
    await ana.post(`/cash-sessions/${ana.session.id}/close`, { countedClose: '50.00' });
    // The session's own refresh is held back, so that the drawer stays on screen to be read.
    await phone.context.route('**/cash-sessions/**', (route) => route.abort());
    await phone.setOffline(false);
    await phone.reads('balance', /€50\.00/);
    await phone.tap('Sync centre: 0 pending, 1 rejected');
    await phone.see('The cash session is already closed');
    await phone.tap('View');
    await phone.see('€123.40');
    await phone.tap('OK');
    await swipe(phone, phone.text('Cash movement'), -150);
    await phone.see(/^Nothing is queued/);
  });

  test('Retry now, as a button and as a swipe, sends without waiting for the backoff', async (t) => {
    const { phone, ana } = await depot.conducting(t, 'Cash');
    await swipesFetched(phone);
    await phone.context.route(/\/(sync|_expo)/, (route) => route.abort());
    await addMovement(phone, 'In', '5');
    await phone.openSyncCentre();
    await phone.tap('Retry now');
    await phone.see(/^No answer after [23] tries/);
    await phone.context.unrouteAll();
    await swipe(phone, phone.text('Cash movement'), 150);
    await phone.see('Confirmed (1)');
    assert.equal(await ana.balance(), '55.00');
  });

  test("the Sync centre's buttons work where its swipes could not be fetched", async (t) => {
    const [company, phone] = [await depot.world.addCompany(), await depot.phone(t)];
    await company.ana.openSession();
    for (const address of [SWIPES, '**/sync']) await phone.context.route(address, (route) => route.abort());
    await phone.enter(company, 'ana');
    await phone.tab('Cash');
    await addMovement(phone, 'In', '5');
    await phone.openSyncCentre();
    await phone.tap('Retry now');
    await phone.see(/^No answer after [23] tries/);
  });

  test('an unclear amount is refused beside its field, and typed text is not dropped unasked', async (t) => {
    const { phone } = await depot.conducting(t, 'Cash');
    await addMovement(phone, 'In', '1,200');
    await phone.see(/^Enter an amount with at most two decimals/);
    await phone.tap('Cancel');
    await phone.tap('Keep editing');
    assert.equal(await phone.field('Amount').inputValue(), '1,200');
  });

  test('a session left open from an earlier day asks to be closed', async (t) => {
    const { phone } = await depot.conducting(t, 'Service', { before: () => depot.world.advance(25 * HOUR) });
    await phone.see(/^This session has been open since/);
  });
});
