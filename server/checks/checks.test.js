import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';

onEachDatabase('checking', (dialect) => {
  const world = suiteWorld(dialect);
  async function withTicket(sale) {
    const company = await world.addCompany();
    await company.ana.openSession();
    const ticket = await company.ana.sell(sale);
    const code = ticket.qrPayload;
    const shown = (person, result, more) =>
      person.queued('ticket.check', { scannedPayload: code, result }, more);
    return { ...company, ticket, code, shown, alerts: () => company.max.list('/alerts') };
  }

  test('of 50 checks of one ticket at the same moment, exactly one is Valid', async () => {
    const { ana, ben, cai, code } = await withTicket();
    const checks = await Promise.all(
      Array.from({ length: 50 }, (_, index) => [ana, ben, cai][index % 3].check(code)),
    );
    assert.deepEqual(checks.map(({ result }) => result).sort(), [...Array(49).fill('used'), 'valid']);
  });

  test('field case: a ticket for three is Valid for 3, then Already used, with when and where', async () => {
    const { ben, cai, code } = await withTicket({ quantity: 3 });
    await cai.openSession();
    const first = await cai.check(code, 'one');
    assert.deepEqual(
      [first.result, first.quantity, first.routeName, first.usedAt],
      ['valid', 3, '1 Harbour', undefined],
    );
    const second = await ben.check(code.toLowerCase().replace('.', '. -'));
    assert.deepEqual([second.result, second.usedAt, second.usedRouteName], ['used', first.at, '2 Airport']);
    assert.deepEqual(await cai.check(code, 'one'), first, 'a repeat gets its first outcome');
    assert.equal((await ben.check(code, 'one')).result, 'used', "another user's id is another check");
  });

  test('field case: Valid up to and at validUntil, Expired after', async (t) => {
    const { ana, ticket } = await withTicket();
    t.after(() => world.freeze(null));
    const results = [];
    for (const offset of [-1000, 0, 1, 1000]) {
      world.freeze(Date.parse(ticket.issuedAt));
      const { qrPayload, validUntil } = await ana.sell();
      world.freeze(Date.parse(validUntil) + offset);
      results.push((await ana.check(qrPayload)).result);
    }
    assert.deepEqual(results, ['valid', 'valid', 'expired', 'expired']);
  });

  test("field case: no secret, an altered secret and another company's ticket are Unknown, and tell nothing", async () => {
    const { ana, code, ticket } = await withTicket();
    const foreign = await withTicket();
    const altered = code.slice(0, -1) + (code.endsWith('A') ? 'C' : 'A');
    for (const text of [
      code.split('.')[0],
      ticket.id,
      altered,
      `${code}A`,
      foreign.code,
      'a\0b',
      'x'.repeat(7000),
    ]) {
      const check = await ana.check(text);
      assert.deepEqual(
        [check.result, Object.keys(check).sort()],
        ['unknown', ['at', 'id', 'result', 'scannedPayload']],
      );
    }
    assert.equal((await ana.check(code)).result, 'valid');
  });

  test('shown Valid and the server agrees: confirmed and used once, in either order', async () => {
    for (const liveFirst of [true, false]) {
      const { ana, ben, code, shown, alerts } = await withTicket();
      if (liveFirst) await ben.check(code, 'scan');
      assert.equal((await shown(ben, 'valid', { id: 'scan' })).state, 'confirmed');
      assert.equal((await ben.check(code, 'scan')).result, 'valid');
      assert.deepEqual([(await ana.check(code)).result, await alerts()], ['used', []]);
    }
  });

  test('field case: voided elsewhere, then admitted offline: the check is kept and flagged, once', async () => {
    const { ana, ben, ticket, shown, alerts, productNumber } = await withTicket();
    await ana.post(`/tickets/${ticket.id}/void`, { reason: 'Refunded' });
    const { result, voided } = await ana.check(ticket.qrPayload);
    assert.deepEqual([result, voided], ['expired', true]);
    const outcome = await shown(ben, 'valid', { id: 'scan' });
    assert.deepEqual([outcome.state, outcome.code], ['rejected', 'ticket_voided']);
    assert.deepEqual(await shown(ben, 'valid', { id: 'scan' }), outcome);
    assert.deepEqual(
      (await alerts()).map(({ kind }) => kind),
      ['wrongly_admitted'],
    );
    const { stdout } = await world.command('export', 'checks', '--company', productNumber);
    assert.match(stdout, new RegExp(`scan,.*ben@test.example,.*${ticket.id},valid,phone,expired`));
  });

  test('a Valid that never reached the screen is given back, and a late request takes nothing', async () => {
    for (const liveFirst of [true, false]) {
      const { ana, ben, code, shown } = await withTicket();
      if (liveFirst) await ben.check(code, 'scan');
      assert.equal((await shown(ben, 'unknown', { id: 'scan' })).state, 'confirmed');
      await ben.check(code, 'scan');
      assert.equal((await ana.check(code)).result, 'valid');
      await shown(ben, 'unknown', { id: 'scan' });
      assert.equal((await ana.check(code)).result, 'used', 'a repeated sync gives nothing back');
    }
  });

  test('it passes to the first check that admitted its holder, and only a second admission stays alerted', async () => {
    const { ana, ben, cai, code, shown, alerts } = await withTicket();
    const accused = async () => (await alerts()).map(({ facts }) => facts.user).sort();
    await ben.check(code, 'lost');
    await shown(cai, 'valid');
    await shown(ana, 'valid');
    assert.deepEqual(await accused(), ['Ana', 'Cai']);
    await shown(ben, 'unknown', { id: 'lost' });
    assert.deepEqual([(await ana.check(code)).result, await accused()], ['used', ['Ana']]);
  });

  test('the time of the scan decides expiry, held between the sale and now', async () => {
    const at = (offset) => ({ createdAt: new Date(world.now() + offset).toISOString() });
    const future = await withTicket();
    assert.equal((await future.shown(future.ben, 'valid', at(100 * HOUR))).state, 'confirmed');
    const past = await withTicket();
    await past.shown(past.ben, 'valid', at(-100 * HOUR));
    assert.equal((await past.ana.check(past.code)).usedAt, past.ticket.issuedAt);

    const [inTime, tooLate] = [await withTicket(), await withTicket()];
    const scannedThen = { id: 'scan', ...at(0) };
    world.advance(5 * HOUR);
    assert.equal((await inTime.ben.check(inTime.code, 'scan')).result, 'expired');
    assert.equal((await inTime.shown(inTime.ben, 'valid', scannedThen)).state, 'confirmed');
    assert.equal((await tooLate.shown(tooLate.ben, 'valid')).code, 'ticket_expired');
  });

  test('two batches that admit the same tickets in opposite orders both finish', async () => {
    const { ana, ben, cai, alerts } = await withTicket();
    const tickets = await Promise.all(Array.from({ length: 20 }, () => ana.sell()));
    const admit = (person, list) =>
      person.sync(
        ...list.map(({ qrPayload }) =>
          person.operation('ticket.check', { scannedPayload: qrPayload, result: 'valid' }),
        ),
      );
    const results = (await Promise.all([admit(ben, tickets), admit(cai, tickets.toReversed())])).flat();
    assert.deepEqual(
      [results.filter(({ state }) => state === 'confirmed').length, (await alerts()).length],
      [20, 20],
    );
  });
});
