import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

describe('thumbs, keys and long lists, in the browser', () => {
  const depot = suiteDepot();

  /** Touches the middle of Confirm, and lifts after a slide. Gives that middle. */
  async function slideOnConfirm(phone, right, down) {
    const box = await phone.button(/^Confirm/).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const devtools = await phone.context.newCDPSession(phone.page);
    const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    for (const share of [0.5, 0.75, 1])
      await touch('touchMove', { x: x + right * share, y: y + down * share });
    await touch('touchEnd');
    return [x, y];
  }

  test('a thumb that slips within Confirm sells, and the fares are frozen until the ticket comes', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Adult/);
    const held = new Promise((resolve) => phone.context.route('**/tickets', resolve));
    await slideOnConfirm(phone, 60, -10);
    await phone.page.getByRole('radio', { name: /^Child/, disabled: true }).click({ force: true });
    assert.equal(await phone.button(/^Confirm/).innerText(), 'Confirm €2.50\n1 × Adult');
    await (await held).continue();
    await phone.ticket();
    assert.deepEqual(
      (await sold()).map(({ fareProduct }) => fareProduct),
      ['Adult'],
    );
  });

  test('a thumb that slides off Confirm sells nothing, and two quick touches sell one ticket', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Adult/);
    const [x, y] = await slideOnConfirm(phone, 0, -300);
    await phone.page.waitForTimeout(500);
    assert.deepEqual([await sold(), await phone.testId('ticket-code').count()], [[], 0]);

    await Promise.all([phone.page.touchscreen.tap(x, y), phone.page.touchscreen.tap(x, y)]);
    const { code } = await phone.ticket();
    assert.deepEqual(
      (await sold()).map(({ qrPayload }) => qrPayload),
      [code],
    );
  });

  test('a sale can be made by keyboard, and the covered form is then out of its reach', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.page.getByRole('radio', { name: /^Child/ }).press(' ');
    await phone.page.getByRole('radio', { name: 'Card' }).press('Enter');
    await phone.button(/^Confirm/).press('Enter');
    await phone.ticket();
    const [{ fareProduct, paymentMethod }] = await sold();
    assert.deepEqual([fareProduct, paymentMethod], ['Child', 'card']);
    assert.equal(await phone.page.getByRole('button', { name: /^Confirm/ }).count(), 0);
  });

  test("a hardware scanner's keys still check after a tap or a Tab has taken the focus", async (t) => {
    const { phone, ana } = await depot.conducting(t, 'Check');
    const { qrPayload } = await ana.sell();
    const torch = phone.page.getByRole('switch');
    const focused = phone.field('Ticket code').and(phone.page.locator(':focus'));
    await focused.waitFor();
    for (const [serial, word, takeFocus] of [
      [1, 'Valid', () => torch.tap()],
      [2, 'Already used', () => phone.testId('verdict').tap()],
      [3, 'Already used', () => phone.page.keyboard.press('Tab')],
    ]) {
      await takeFocus();
      assert.equal(await focused.count(), 0);
      await phone.page.keyboard.type(`${qrPayload}\n`);
      await phone.verdict(serial, word);
    }
    assert.equal(await torch.getAttribute('aria-checked'), 'true');
  });

  test('a sound that failed to load is loaded again, and plays', async (t) => {
    const { phone, ana } = await depot.conducting(t, 'Check');
    await phone.context.route('**/*.wav', (route) => route.abort());
    const failed = phone.page.waitForEvent('requestfailed', (request) =>
      /\/valid\..*wav/.test(request.url()),
    );
    await phone.page.reload();
    await failed;
    await phone.tab('Check');
    await phone.context.unrouteAll();
    await phone.page.evaluate(() => {
      const { play } = window.HTMLMediaElement.prototype;
      window.HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => this.src && (window.played = this.src));
      };
    });
    await phone.typeCode((await ana.sell()).qrPayload);
    await eventually(async () => assert.match(await phone.page.evaluate(() => window.played), /\/valid\./));
  });

  test('Sales stays where it was scrolled to, behind a ticket, a void and another tab', async (t) => {
    const sell = ({ ana }) => Promise.all(Array.from({ length: 60 }, () => ana.sell()));
    const { phone, sold } = await depot.conducting(t, 'Sales', { before: sell });
    const title = new RegExp(`^TK${(await sold())[30].id.slice(3)} `);
    const row = phone.button(title);
    await phone.see('Totals');
    await phone.page.mouse.move(200, 600);
    await eventually(async () => {
      await phone.page.mouse.wheel(0, 300);
      assert.ok(await row.isVisible());
    });
    await row.scrollIntoViewIfNeeded();
    await phone.page.waitForTimeout(500);
    const { y } = await row.boundingBox();
    // A void changes the totals above the rows, and with them a row's place by a line or two.
    const isInPlace = async () => {
      await phone.page.waitForTimeout(500);
      assert.ok(Math.abs((await row.boundingBox()).y - y) < 80);
    };

    await phone.tap(title);
    await phone.tap(/^Void/);
    await phone.type('Reason', 'Wrong fare');
    await phone.tap(/^Void/);
    await phone.see('Voided');
    await phone.tap('Back');
    await isInPlace();
    assert.match(await row.innerText(), /Voided/);
    await phone.tab('Cash');
    await phone.tab('Sales');
    await isInPlace();
  });

  test('Sales scrolls to its first ticket, though its end is reached in an outage', async (t) => {
    let tickets;
    const sell = async ({ ana }) =>
      (tickets = await Promise.all(Array.from({ length: 230 }, () => ana.sell())));
    const { phone } = await depot.conducting(t, 'Sales', { before: sell });
    const numbers = tickets.map(({ id }) => Number(id.slice(3))).sort((a, b) => a - b);
    const scrollTo = (number) =>
      eventually(async () => {
        await phone.page.mouse.move(200, 600);
        await phone.page.mouse.wheel(0, 5000);
        assert.ok(await phone.text(`TK${number} · €2.50`).isVisible());
      });
    await phone.see(`TK${numbers.at(-1)} · €2.50`);
    await phone.setOffline(true);
    await scrollTo(numbers[30]);
    await phone.setOffline(false);
    await phone.see(`TK${numbers[29]} · €2.50`);
    await scrollTo(numbers[0]);
    await phone.tap(new RegExp(`^TK${numbers[0]} `));
    assert.match((await phone.ticket()).code, new RegExp(`^TK${numbers[0]}\\.`));
  });
});
