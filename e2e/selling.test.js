import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loseReply, suiteDepot } from '../testing/depot.js';

describe('selling, in the browser', () => {
  const depot = suiteDepot();

  test('acceptance 6: offline, confirm is disabled and "Needs connection" is shown', async (t) => {
    const { phone } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Adult/);
    await phone.setOffline(true);
    await phone.see('Needs connection');
    assert.ok(await phone.button(/^Confirm/).isDisabled());
    await phone.setOffline(false);
    await phone.tap('Confirm €2.50');
    await phone.ticket();
  });

  test('a double tap sells one ticket and leaves it on screen; the method is remembered', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Child/);
    await phone.choose('Card');
    await phone.tap('One passenger more');
    await phone.button('Confirm €2.50').dblclick({ delay: 40 });
    const { code } = await phone.ticket();
    await phone.see('2 passengers');
    await phone.tap('Next sale');
    await phone.sell();
    const [second, first, ...others] = await sold();
    assert.deepEqual([first.qrPayload, second.quantity, second.paymentMethod, others], [code, 1, 'card', []]);
  });

  test('field case: 60.00 with 100.00 tendered gives 40.00 change, and the drawer rises by 60.00', async (t) => {
    const { phone } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Season/);
    await phone.choose('€100');
    await phone.tap('Confirm €60.00');
    await phone.ticket();
    await phone.see('Change €40.00');
    await phone.tab('Cash');
    await phone.reads('balance', /€110\.00/);
  });

  test('a changed price is shown and confirmed afresh, and a refusal keeps the sale as it was put together', async (t) => {
    const { phone, load, sold, productNumber } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Adult/);
    await phone.tap('One passenger more');
    await load('fares', 'name,price\nAdult,3.00');
    await phone.tap('Confirm €5.00');
    await phone.see(/^Adult is now €3.00, not €2.50/);
    await depot.world.command('company', 'set', '--payment-methods', 'card', '--company', productNumber);
    await phone.tap('Confirm €6.00');
    await phone.see('The company does not accept this payment method');
    assert.deepEqual(await sold(), []);
    await phone.page.getByRole('radio', { name: 'Cash' }).waitFor({ state: 'hidden' });
    await phone.tap('Confirm €6.00');
    await phone.see('€6.00 · Card');
  });

  const changes = {
    price: ['The price has changed', ({ load }) => load('fares', 'name,price\nAdult,3.00')],
    method: [
      'The company does not accept this payment method',
      ({ productNumber }) =>
        depot.world.command('company', 'set', '--payment-methods', 'card', '--company', productNumber),
    ],
  };
  for (const [term, [notice, change]] of Object.entries(changes)) {
    test(`the second tap of a double tap does not confirm a ${term} that the first found changed`, async (t) => {
      const { phone, company, sold } = await depot.conducting(t, 'Sell');
      await phone.choose(/^Adult/);
      await change(company);
      await phone.button(/^Confirm/).evaluate((button) => {
        const terms = () =>
          [...document.querySelectorAll('[aria-checked=true]')].map((one) => one.textContent).join();
        const first = terms();
        const observer = new MutationObserver(() => {
          if (terms() === first) return;
          observer.disconnect();
          button.click();
        });
        observer.observe(document.body, { subtree: true, characterData: true, childList: true });
      });
      await phone.tap('Confirm €2.50');
      await phone.page.waitForTimeout(1000);
      assert.deepEqual(await sold(), []);
      await phone.see(notice);
    });
  }

  test('a kill in the instant that the ticket appears does not hide the sale', async (t) => {
    const { phone } = await depot.conducting(t, 'Sell');
    await phone.page.evaluate(() => {
      const observer = new MutationObserver(() => {
        if (!/TK[1-9]/.test(document.body.textContent)) return;
        observer.disconnect();
        setTimeout(() => (window.storedAtKill = { ...localStorage }));
      });
      observer.observe(document.body, { subtree: true, characterData: true, childList: true });
    });
    const { code } = await phone.sell();
    await phone.page.evaluate(() => Object.assign(localStorage, window.storedAtKill));
    await phone.page.reload();
    await phone.see('Sold');
    assert.equal((await phone.ticket()).code, code);
  });

  test('field case: after a lost reply and a kill, the conductor is shown the one ticket before selling again', async (t) => {
    const { phone, sold, ana } = await depot.conducting(t, 'Sell');
    await phone.context.route('**/tickets', (route) =>
      route.request().method() === 'POST' ? loseReply(route) : route.continue(),
    );
    await phone.context.route('**/settle', (route) => route.abort());
    await phone.choose(/^Adult/);
    await phone.tap(/^Confirm/);
    await phone.see('Checking whether it was sold');
    assert.ok(await phone.button(/^Confirm/).isDisabled());
    await phone.page.reload();
    await phone.see('Checking whether it was sold');
    await phone.context.unrouteAll();
    await phone.see('Sold');
    assert.deepEqual(
      [[(await phone.ticket()).code], await ana.balance()],
      [(await sold()).map(({ qrPayload }) => qrPayload), '52.50'],
    );
  });

  test('a lost request is told as "Not sold", and is not sent again unasked', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.context.route(`${depot.world.url}/tickets`, (route) => route.abort(), { times: 1 });
    await phone.choose(/^Adult/);
    await phone.tap(/^Confirm/);
    await phone.see('Not sold');
    assert.deepEqual(await sold(), []);
    await phone.tap('Confirm €2.50');
    await phone.ticket();
  });

  test('field case: sell 14 and scan 7, and Sales shows 7 used; a ticket is found by its code and voided', async (t) => {
    const { phone, ana, ben } = await depot.conducting(t, 'Sales');
    const tickets = await Promise.all(Array.from({ length: 14 }, () => ana.sell()));
    await phone.see('14 tickets · 0 used');
    await Promise.all(tickets.slice(0, 7).map(({ qrPayload }) => ben.check(qrPayload)));
    await phone.see('14 tickets · 7 used');

    const { id, qrPayload } = tickets[13];
    await phone.type('Search by code', qrPayload.toLowerCase());
    await phone.miss('Totals');
    await phone.tap(new RegExp(`^TK${id.slice(3)} `));
    await phone.setOffline(true);
    await phone.see('Needs connection');
    await phone.setOffline(false);
    await phone.tap('Void ticket');
    await phone.tap('Void ticket');
    await phone.see('This is required');
    await phone.type('Reason', 'Wrong fare');
    await phone.tap('Void ticket');
    await phone.see('Voided');
    await phone.tap('Print');
    assert.match(await phone.page.locator('iframe').getAttribute('srcdoc'), /VOIDED/);
    assert.equal(await ana.balance(), '82.50');
  });
});
