import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ticketNumber } from '@fleet-ticketing/rules/ticketCode';
import { eventually, seeded } from '../../../testing/processes.js';
import { FATES, servicePhone } from './servicePhone.js';

const HOUR = 3_600_000;
const TIMING = {
  quickMs: 60,
  uncachedWaitMs: 80,
  settleAgainMs: 5,
  pullEveryMs: 40,
  backoff: [10, 20, 40, 60],
};

/** Three conductors on one service sell, void, scan and move cash through a bad network. Gives what each one saw. */
async function play(world, company, seed, { steps, adjust, tamper }) {
  const people = [company.ana, company.ben, company.cai];
  const seen = {
    tickets: [],
    scans: new Map(),
    queued: new Set(),
    cashIn: new Map(people.map((person) => [person, 0])),
  };
  const stragglers = [];
  let calm = false;

  async function work(person, index) {
    const [random, weather] = [seeded(seed * 10 + index), seeded(seed * 100 + index)];
    const { serviceId } = await person.openSession();
    const late = (send) => FATES.requestLost(stragglers.push(sleep(weather() * 150).then(send)));
    const slow = (send) => send().then((reply) => sleep(weather() * 150, reply));
    const faults = [
      FATES.replyLost,
      FATES.replyLost,
      FATES.requestLost,
      FATES.serverError,
      FATES.captivePortal,
      late,
      slow,
    ];

    const phone = await servicePhone(world, person, {
      timing: TIMING,
      adjust(services) {
        adjust?.(services);
        services.queue.store.subscribe(({ operations }) =>
          operations.forEach(({ id, kind }) => kind === 'ticket.check' && seen.queued.add(id)),
        );
        // A scan's last state is what stayed on screen: a late answer can replace "unverified".
        const run = randomUUID();
        services.checker.store.subscribe(({ latest }) => {
          if (latest.result) seen.scans.set(`${run} ${latest.serial}`, { ...latest, person });
        });
      },
    });
    phone.fate = (path, request) => {
      tamper?.(path, request);
      return calm || path === '/health' || weather() < 0.65 ? null : weather.pick(faults);
    };
    phone.skewMs = (random() - 0.5) * 48 * HOUR;
    await phone.api.health();
    phone.feed.follow(serviceId);

    const recent = () => random.pick(seen.tickets.slice(-8));
    function collectSale() {
      const { phase, record } = phone.desk.sale.store.getState();
      if (phase === 'done') seen.tickets.push({ ...record, person });
      phone.desk.sale.reset();
    }
    async function restart() {
      await phone.restart();
      phone.feed.follow(serviceId);
      phone.catchUp();
    }
    const online = () => phone.connection.store.getState().online;
    const sell = () => online() && phone.desk.sell(person.sale());
    const scan = () => recent() && phone.scan(recent().qrPayload);
    const actions = [
      ...[sell, sell, sell, sell, scan, scan, scan, scan, scan, scan],
      () => online() && recent() && phone.desk.voidTicket(recent().id, 'Refund').catch(() => {}),
      () => phone.setOffline(random() < 0.4),
      () => phone.setOffline(false),
      () => (random() < 0.5 ? restart() : sleep(20)),
      async () => {
        await phone.queue.add({
          kind: 'cash.movement',
          payload: { sessionId: person.session.id, type: 'in', amount: '1.00' },
        });
        seen.cashIn.set(person, seen.cashIn.get(person) + 100);
      },
    ];
    for (let step = 0; step < steps; step += 1) {
      collectSale();
      await random.pick(actions)();
      await sleep(random() * 8);
    }
    return { phone, collectSale };
  }

  const workers = await Promise.all(people.map(work));
  calm = true;
  await Promise.all(stragglers);
  for (const { phone, collectSale } of workers) {
    phone.setOffline(false);
    await phone.checker.leave();
    await eventually(phone.queue.drain);
    await eventually(() => assert.notEqual(phone.desk.sale.store.getState().phase, 'doubt'));
    collectSale();
  }
  await Promise.all(stragglers);
  return { ...seen, scans: [...seen.scans.values()], phones: workers.map(({ phone }) => phone) };
}

function checkTicket(ticket, { scans, records, alerts }) {
  const number = ticketNumber(ticket.id);
  const own = scans.filter((scan) => scan.number === number);
  const admissions = own.filter(({ result }) => result === 'valid');
  const lostReplies = records.filter(
    ({ ticketId, verdict, shown }) =>
      ticketId === number && verdict === 'valid' && shown && shown !== 'valid',
  );
  assert.ok(admissions.filter(({ offline }) => !offline).length <= 1, `${ticket.id} was Valid twice online`);
  assert.equal(
    ticket.status === 'used',
    admissions.length > 0 && !ticket.voided,
    `${ticket.id} is ${ticket.status} after ${admissions.length} admissions`,
  );

  const extra = admissions.length - (ticket.status === 'used' ? 1 : 0);
  const raised = alerts.filter(({ facts }) => facts.ticket === `TK${number}`).length;
  assert.equal(raised, extra, `${ticket.id} has ${raised} alerts for ${extra} double admissions`);

  for (const scan of own.filter(({ result }) => result === 'used')) {
    const admitted = admissions.some(({ at }) => at <= scan.at + 2000);
    const heldElsewhere = lostReplies.some(({ userId }) => userId !== scan.person.rowId);
    assert.ok(admitted || heldElsewhere, `${ticket.id} read Already used, though nobody was admitted on it`);
  }
  return { doubles: extra, lostReplies: lostReplies.length };
}

/** Plays one seeded day and asserts what must hold after it. Gives counts of the hard cases that came up. */
export async function simulate(world, seed, options) {
  const company = await world.addCompany();
  await company.load(
    'services',
    'ref,route,starts_at,ends_at,conductors\nS1,1 Harbour,2020-01-01 05:00,2100-01-01 05:00,ana@test.example ben@test.example cai@test.example',
  );
  const {
    tickets: told,
    scans,
    queued,
    cashIn,
    phones,
  } = await play(world, company, seed, { steps: 70, ...options });
  try {
    const records = await world.store.db
      .selectFrom('checks')
      .selectAll()
      .where('companyId', '=', company.row.id)
      .execute();
    assert.deepEqual(
      records.map(({ key }) => key).sort(),
      [...queued].sort(),
      'a check was lost or recorded twice',
    );

    const tickets = [];
    for (const { person } of phones) {
      const sold = await person.listAll(`/cash-sessions/${person.session.id}/tickets`);
      const ids = (list) => list.map(({ id }) => id).sort();
      assert.deepEqual(
        ids(sold),
        ids(told.filter((ticket) => ticket.person === person)),
        'a conductor was not told of a sale',
      );
      const takings = 250 * sold.filter(({ voided }) => !voided).length;
      assert.equal(
        await person.balance(),
        ((5000 + takings + cashIn.get(person)) / 100).toFixed(2),
        'a movement was lost or applied twice',
      );
      tickets.push(...sold);
    }

    const alerts = await company.max.listAll('/alerts');
    const counts = tickets.map((ticket) => checkTicket(ticket, { scans, records, alerts }));

    const states = (list) =>
      Object.fromEntries(list.map(({ id, number = ticketNumber(id), status }) => [number, status]));
    for (const phone of phones) {
      await eventually(
        () => phone.feed.pull().then(() => assert.deepEqual(states(phone.cache.all()), states(tickets))),
        5000,
      );
    }
    const total = (name) => counts.reduce((sum, count) => sum + count[name], 0);
    return { doubles: total('doubles'), lostReplies: total('lostReplies'), scans: scans.length };
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
