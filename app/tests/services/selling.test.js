import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readAmount, writeAmount } from '@fleet-ticketing/rules/money';
import { eventually, seeded } from '../../../testing/processes.js';
import { suiteWorld } from '../../../testing/world.js';
import { activeAssignment } from '../../src/services/tickets/duty.js';
import { FATES, only, servicePhone } from '../support/servicePhone.js';

describe("the app's sale", () => {
  const world = suiteWorld('sqlite');
  async function atWork(t) {
    const { ana } = await world.addCompany();
    await ana.openSession();
    const phone = await servicePhone(world, ana, { timing: { settleAgainMs: 5 } });
    t.after(() => phone.close());
    const path = `/cash-sessions/${ana.session.id}`;
    return {
      ana,
      phone,
      path,
      state: () => phone.desk.sale.store.getState(),
      sold: () => ana.list(`${path}/tickets`),
    };
  }
  const attemptsIn = ({ storage }) =>
    [...storage.values].filter(([key]) => key.includes('attempt')).map(([, text]) => JSON.parse(text));

  test('a double tap sells once', async (t) => {
    const { ana, phone, sold } = await atWork(t);
    await Promise.all([phone.desk.sell(ana.sale()), phone.desk.sell(ana.sale())]);
    await phone.desk.sell(ana.sale());
    assert.equal((await sold()).length, 1);
  });

  test('in doubt, only the key and request are kept and nothing else is sold; after a refusal nothing is kept', async (t) => {
    const { ana, phone, state, sold } = await atWork(t);
    await assert.rejects(phone.desk.sell(ana.sale({ unitPrice: '9.00' })), { code: 'price_changed' });
    assert.deepEqual(attemptsIn(phone), []);

    phone.fate = (path) => (path === '/tickets' ? FATES.replyLost : FATES.captivePortal);
    await phone.desk.sell(ana.sale());
    await phone.desk.sell(ana.sale());
    assert.deepEqual([state().phase, attemptsIn(phone).map(Object.keys)], ['doubt', [['key', 'request']]]);
    phone.fate = () => null;
    await eventually(() => assert.equal(state().phase, 'done'));
    assert.deepEqual([state().record], await sold());
  });

  test('an outcome that was never on screen is told after a kill, and stops the close until it is', async (t) => {
    const { ana, phone, state } = await atWork(t);
    await phone.desk.sell(ana.sale());
    await phone.restart();
    await assert.rejects(phone.desk.closeSession(ana.session.id, '50.00'), { code: 'sale_in_doubt' });
    assert.deepEqual([state().phase, state().recovered], ['done', true]);
    await phone.desk.sale.seen();
    assert.equal((await phone.desk.closeSession(ana.session.id, '52.50')).variance, '0.00');
    await phone.restart();
    assert.equal(state().phase, 'idle');
  });

  test('a request that arrives after "not sold" sells nothing', async (t) => {
    const { ana, phone, state, sold } = await atWork(t);
    let deliverLate;
    phone.fate = only('/tickets', (send) => FATES.requestLost((deliverLate = send)));
    await phone.desk.sell(ana.sale());
    assert.equal(state().phase, 'undone');
    assert.deepEqual([(await deliverLate()).status, await sold()], [409, []]);
  });

  test('a sale that cannot be stored is not sent, and a voided ticket leaves Sell', async (t) => {
    const { ana, phone, state, sold } = await atWork(t);
    phone.storage.limit = 0;
    await assert.rejects(phone.desk.sell(ana.sale()), { code: 'storage_failed' });
    assert.deepEqual(await sold(), []);
    phone.storage.limit = Infinity;
    await phone.desk.sell(ana.sale());
    await phone.desk.voidTicket(state().record.id, 'Wrong fare');
    assert.equal(state().phase, 'idle');
  });

  test('the stored list of sales takes each new ticket, and is cut back to a page before it grows large', async (t) => {
    const { ana, phone, state } = await atWork(t);
    const params = { id: ana.session.id };
    await phone.reads.warm('sales', params);
    let last;
    for (let count = 0; count < 320; count += 1) {
      await phone.desk.sell(ana.sale());
      last = state().record;
      phone.desk.sale.reset();
    }
    await sleep(300);
    await eventually(() => {
      const { items } = phone.reads.peek('sales', params).body;
      assert.equal(items[0].id, last.id);
      assert.ok(items.length <= 300, `${items.length} are listed`);
    });
  });

  test('500 sales with requests and replies dropped or delayed, and kills, match to the cent', async (t) => {
    const { ana, phone, state, path } = await atWork(t);
    const random = seeded(500);
    const stragglers = [];
    const arrivesLate = (send) => FATES.requestLost(stragglers.push(sleep(random() * 12).then(send)));
    const slowReply = (send) => send().then((reply) => sleep(random() * 6, reply));
    const { delivered, requestLost, replyLost, serverError, captivePortal } = FATES;
    phone.fate = () =>
      random.pick([
        delivered,
        delivered,
        slowReply,
        requestLost,
        replyLost,
        arrivesLate,
        serverError,
        captivePortal,
      ]);

    const told = [];
    let undone = 0;
    while (told.length < 500) {
      const [fareProduct, unitPrice] = random.pick([
        ['Adult', '2.50'],
        ['Child', '1.25'],
      ]);
      const request = ana.sale({
        fareProduct,
        unitPrice,
        quantity: random.pick([1, 2, 7]),
        paymentMethod: random.pick(['cash', 'card']),
      });
      const selling = phone.desk.sell(request);
      if (random() < 0.1) await sleep(random() * 3).then(phone.restart);
      else await selling;
      while (state().phase === 'doubt') await phone.desk.sale.resolveDoubt();
      if (state().phase === 'done') told.push(state().record);
      else undone += 1;
      phone.desk.sale.reset();
    }
    phone.fate = () => null;
    await Promise.all(stragglers);

    const all = (list) => ana.listAll(`${path}/${list}`);
    const sum = (tickets) => tickets.reduce((cents, ticket) => cents + readAmount(ticket.total), 0);
    const inCash = told.filter(({ paymentMethod }) => paymentMethod === 'cash');
    assert.ok(undone > 100, 'many sales met a fault');
    assert.deepEqual((await all('tickets')).reverse(), told);
    assert.deepEqual(
      (await all('movements')).reverse().map((one) => [one.ticketId, one.amount]),
      inCash.map((one) => [one.id, one.total]),
    );
    assert.deepEqual(
      [(await ana.get(`${path}/totals`)).total, await ana.balance()],
      [writeAmount(sum(told)), writeAmount(5000 + sum(inCash))],
    );
  });
});

test('the active service is the chosen one, else the one that covers now, else the one that runs late', () => {
  const at = (hour) => new Date(Date.UTC(2027, 0, 1, hour)).toISOString();
  const trips = [
    [7, 9],
    [16, 18],
    [19, 21],
  ].map(([from, until]) => ({ id: `at${from}`, startsAt: at(from), endsAt: at(until) }));
  const session = { assignmentId: 'at7', openedAt: at(6) };
  const active = (hour, ...given) => activeAssignment(trips, ...given, Date.parse(at(hour)) + 60_000).id;
  assert.deepEqual(
    [active(17, 'at19', session), active(17, null, session), active(18, null, session)],
    ['at19', 'at16', 'at16'],
  );
  assert.deepEqual([active(6, null, session), active(15, null, null)], ['at7', 'at16']);
});
