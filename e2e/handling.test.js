import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

describe('thumbs, keys and long lists, in the browser', () => {
  const depot = suiteDepot();

  test('a thumb that slides off Confirm sells nothing, and two quick touches sell one ticket', async (t) => {
    const { phone, sold } = await depot.conducting(t, 'Sell');
    await phone.choose(/^Adult/);
    const box = await phone.button(/^Confirm/).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const devtools = await phone.context.newCDPSession(phone.page);
    const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    await touch('touchMove', { x, y: y - 300 });
    await touch('touchEnd');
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
