import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, HOUR } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';

onEachDatabase('selling', (dialect) => {
  const world = suiteWorld(dialect);
  async function atWork() {
    const company = await world.addCompany();
    const { ana } = company;
    await ana.openSession();
    const attempt = (key, more) => ana.call('POST', '/tickets', ana.sale(more), { 'idempotency-key': key });
    return {
      ...company,
      attempt,
      settle: (key) => ana.post(`/sale-attempts/${key}/settle`),
      sold: () => ana.list(`/cash-sessions/${ana.session.id}/tickets`),
    };
  }

  test('the server prices a sale, and only cash enters the drawer', async () => {
    const { ana } = await atWork();
    const ticket = await ana.sell({ quantity: 3 });
    assert.deepEqual(
      [ticket.total, ticket.unitPrice, ticket.status, ticket.sessionId],
      ['7.50', '2.50', 'valid', ana.session.id],
    );
    assert.equal(Date.parse(ticket.validUntil) - Date.parse(ticket.issuedAt), 90 * 60_000);
    assert.match(ticket.qrPayload, new RegExp(`^TK${ticket.id.slice(3)}\\.[A-Z\\d]{15}$`));
    await ana.sell({ paymentMethod: 'card' });
    assert.equal(await ana.balance(), '57.50');
  });

  test('a sale that breaks a rule is refused, and leaves nothing', async () => {
    const { ana, attempt, sold } = await atWork();
    const { facts } = await assertRefused(attempt('a', { unitPrice: '2.00' }), 409, 'price_changed');
    assert.deepEqual(facts, { price: '2.50' });
    await assertRefused(attempt('b', { fareProduct: 'Dog' }), 409, 'fare_unknown');
    await assertRefused(attempt('c', { paymentMethod: 'cheque' }), 409, 'method_not_enabled');
    await assertRefused(
      attempt('d', { fareProduct: 'Season', unitPrice: '60.00', quantity: 167 }),
      409,
      'total_too_large',
    );
    for (const bad of [{ quantity: 0 }, { quantity: 1.5 }, { quantity: '1' }, { unitPrice: 2.5 }]) {
      await assertRefused(attempt('e', bad), 400, 'malformed');
    }
    assert.deepEqual([await sold(), await ana.balance()], [[], '50.00']);
  });

  test('field case: a sale whose reply was lost, sent again, is one ticket and one movement', async () => {
    const { ana, attempt, sold } = await atWork();
    const replies = await Promise.all(Array.from({ length: 20 }, () => attempt('key')));
    assert.deepEqual(new Set(replies.map(({ status, body }) => `${status} ${body.qrPayload}`)).size, 1);
    assert.equal((await sold()).length, 1);
    assert.equal((await ana.list(`/cash-sessions/${ana.session.id}/movements`)).length, 1);
  });

  test('a key keeps its first outcome after the price and the session have changed', async () => {
    const { ana, ben, attempt, load } = await atWork();
    const first = await attempt('sold');
    await assertRefused(attempt('early', { unitPrice: '3.00' }), 409, 'price_changed');
    await load('fares', 'name,price\nAdult,3.00');
    await assertRefused(attempt('early', { unitPrice: '3.00' }), 409, 'price_changed');
    await ana.post(`/cash-sessions/${ana.session.id}/close`, { countedClose: '52.50' });
    assert.deepEqual((await attempt('sold')).body, first.body);
    await assertRefused(attempt('sold', { quantity: 2 }), 422, 'key_reused');
    await assertRefused(attempt('late', { unitPrice: '3.00' }), 409, 'session_closed');

    await ben.openSession();
    const own = await ben.post('/tickets', ben.sale({ unitPrice: '3.00' }), { 'idempotency-key': 'sold' });
    assert.notEqual(own.id, first.body.id);
  });

  test('a sale without a key is a new sale each time', async () => {
    const { ana } = await atWork();
    assert.notEqual((await ana.post('/tickets', ana.sale())).id, (await ana.post('/tickets', ana.sale())).id);
  });

  test('a settle and a late sale agree, whichever comes first', async () => {
    const { attempt, settle, sold } = await atWork();
    assert.deepEqual(await settle('never'), { ticket: null });
    await assertRefused(attempt('never'), 409, 'attempt_settled');
    let tickets = 0;
    for (let round = 0; round < 30; round += 1) {
      const [sale, { ticket }] = await Promise.all([attempt(`race${round}`), settle(`race${round}`)]);
      assert.equal(ticket?.id, sale.status === 201 ? sale.body.id : undefined);
      if (ticket) tickets += 1;
    }
    assert.equal((await sold()).length, tickets);
  });

  test("neither the slot's end nor a roster change stops selling, following the feed or closing", async () => {
    const { ana, load } = await atWork();
    await load(
      'services',
      'ref,route,starts_at,ends_at,conductors\nS1,1 Harbour,2020-01-01 05:00,2020-01-01 06:00,ben@test.example',
    );
    assert.deepEqual(await ana.list('/assignments'), []);
    await ana.sell();
    assert.equal((await ana.list(`/services/${ana.session.serviceId}/tickets`)).length, 1);
    assert.equal(
      (await ana.post(`/cash-sessions/${ana.session.id}/close`, { countedClose: '52.50' })).variance,
      '0.00',
    );
  });

  test('a void refunds cash once, and a late one raises one alert', async () => {
    const { ana, max } = await atWork();
    const [quick, card, late] = [
      await ana.sell(),
      await ana.sell({ paymentMethod: 'card' }),
      await ana.sell(),
    ];
    const cancel = (ticket) => ana.post(`/tickets/${ticket.id}/void`, { reason: 'Wrong fare' });
    await assertRefused(ana.call('POST', `/tickets/${quick.id}/void`, { reason: ' ' }), 400, 'malformed');
    assert.deepEqual(
      [(await cancel(quick)).status, (await cancel(quick)).status, (await cancel(card)).status],
      ['voided', 'voided', 'voided'],
    );
    assert.deepEqual([await ana.balance(), await max.list('/alerts')], ['52.50', []]);
    world.advance(6 * 60_000);
    await Promise.all([cancel(late), cancel(late)]);
    const alerts = await max.list('/alerts');
    assert.deepEqual(
      alerts.map(({ message }) => message),
      [`Ana voided TK${late.id.slice(3)} (2.50) 6 minutes after its sale: Wrong fare`],
    );
    assert.equal(await ana.balance(), '50.00');
  });

  test('a used or expired ticket cannot be voided, and of a void and a check only one wins', async () => {
    const { ana, ben } = await atWork();
    const cancel = (ticket) => ana.call('POST', `/tickets/${ticket.id}/void`, { reason: 'Race' });
    for (let round = 0; round < 25; round += 1) {
      const ticket = await ana.sell();
      const [check, voided] = await Promise.all([ben.check(ticket.qrPayload), cancel(ticket)]);
      assert.deepEqual(
        [check.result, voided.body.code],
        voided.status === 200 ? ['expired', undefined] : ['valid', 'ticket_used'],
      );
    }
    const old = await ana.sell();
    world.advance(2 * HOUR);
    await assertRefused(cancel(old), 409, 'ticket_expired');
  });

  test("a session's tickets come newest first in pages, can be searched, and add up", async () => {
    const { ana } = await atWork();
    const tickets = await Promise.all(Array.from({ length: 205 }, () => ana.sell()));
    const child = await ana.sell({
      fareProduct: 'Child',
      unitPrice: '1.25',
      quantity: 2,
      paymentMethod: 'card',
    });
    await ana.post(`/tickets/${tickets[0].id}/void`, { reason: 'Mistake' });
    const path = `/cash-sessions/${ana.session.id}`;
    const first = await ana.get(`${path}/tickets`);
    const second = await ana.get(`${path}/tickets?cursor=${first.nextCursor}`);
    assert.deepEqual([first.items[0].id, second.nextCursor], [child.id, null]);
    assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 206);
    for (const search of [
      child.qrPayload.toLowerCase(),
      `TK${child.id.slice(3)}.`,
      child.qrPayload.slice(-10),
    ]) {
      assert.deepEqual(
        (await ana.list(`${path}/tickets?search=${search}`)).map(({ id }) => id),
        [child.id],
      );
    }
    const { total, voided, byFare, byMethod } = await ana.get(`${path}/totals`);
    assert.deepEqual([total, voided], ['512.50', 1]);
    assert.deepEqual(
      byFare.map((sum) => [sum.name, sum.passengers, sum.total]),
      [
        ['Adult', 204, '510.00'],
        ['Child', 2, '2.50'],
      ],
    );
    assert.deepEqual(
      byMethod.map((sum) => [sum.name, sum.total]),
      [
        ['card', '2.50'],
        ['cash', '510.00'],
      ],
    );
  });

  test('the feed misses nothing that is sold while it is read, holds no code, and ends a day past expiry', async () => {
    const { ana, ben } = await atWork();
    await ben.openSession();
    const seen = new Map();
    let cursor = '';
    async function pull() {
      const page = await ana.get(`/services/${ana.session.serviceId}/tickets?cursor=${cursor}`);
      for (const item of page.items) seen.set(item.id, item);
      cursor = page.cursor;
      return page.more && pull();
    }
    let tickets;
    const selling = Promise.all(
      Array.from({ length: 200 }, (_, index) => (index % 2 ? ana : ben).sell()),
    ).then((all) => (tickets = all));
    while (!tickets) await pull();
    await selling;
    await ben.check(tickets[0].qrPayload);
    await pull();
    assert.deepEqual([seen.size, seen.get(tickets[0].id).status], [200, 'used']);
    assert.ok(!JSON.stringify([...seen]).includes(tickets[0].qrPayload.split('.')[1]));
    world.advance(26 * HOUR);
    assert.deepEqual(await ana.list(`/services/${ana.session.serviceId}/tickets`), []);
  });
});
