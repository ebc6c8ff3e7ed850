import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR } from '../../../testing/company.js';
import { eventually } from '../../../testing/processes.js';
import { suiteWorld } from '../../../testing/world.js';
import { createShelves } from '../../src/services/storage/shelves.js';
import { overlay } from '../../src/services/sync/overlays.js';
import { createQueue } from '../../src/services/sync/queue.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { FATES, only, servicePhone } from '../support/servicePhone.js';
import { createStandIn } from '../support/standIn.js';

test('a queue that gets no answer tries again after 5 s, 30 s, 2 min, then every 10 min', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const standIn = Object.assign(createStandIn(), { mode: 'timeOut' });
  const connection = { store: { getState: () => ({ online: true }) } };
  const shelf = createShelves(memoryStorage()).kept('user');
  const queue = createQueue({
    api: standIn.api,
    shelf,
    clock: Date,
    connection,
    newId: () => 'id',
    onAnswered() {},
  });
  const attemptsAfter = async (ms) => {
    t.mock.timers.tick(ms);
    await nextTurn();
    return queue.operations()[0].attempts;
  };
  await queue.add({ kind: 'driver.availability', payload: {} });
  assert.equal(await attemptsAfter(0), 1);
  for (const [index, wait] of [5000, 30_000, 120_000, 600_000, 600_000].entries()) {
    assert.deepEqual([await attemptsAfter(wait - 1), await attemptsAfter(1)], [index + 1, index + 2]);
  }
  standIn.mode = 'succeed';
  await queue.drain();
  assert.equal(queue.operations()[0].state, 'confirmed');
});

describe('the queue, on the real server', () => {
  const world = suiteWorld('sqlite');
  async function phoneOf(t, person, options) {
    const phone = await servicePhone(world, person, options);
    t.after(() => phone.close());
    return phone;
  }
  const move = (phone, type, amount, sessionId = phone.person.session.id) =>
    phone.queue.add({ kind: 'cash.movement', payload: { sessionId, type, amount, note: '' } });
  const shown = (phone, name) => overlay(name, undefined, phone.reads.peek(name), phone.queue.operations());

  test('field case: good, bad and good go in order after a kill and a clock set back, once the network returns', async (t) => {
    const { ana } = await world.addCompany();
    await ana.openSession();
    const phone = await phoneOf(t, ana);
    phone.setOffline(true);
    await move(phone, 'in', '1.00');
    phone.skewMs = -HOUR;
    await phone.restart();
    await move(phone, 'in', '2.00', 'cs_999999');
    await move(phone, 'out', '3.00');
    await phone.restart();
    assert.deepEqual(phone.states(), ['pending', 'pending', 'pending']);
    phone.setOffline(false);
    await eventually(() => assert.deepEqual(phone.states(), ['confirmed', 'rejected', 'confirmed']));
    assert.deepEqual(
      (await ana.list(`/cash-sessions/${ana.session.id}/movements`)).map(({ amount }) => amount),
      ['3.00', '1.00'],
    );
  });

  test('a movement counts once on screen: while pending, after a lost reply, and when confirmed', async (t) => {
    const { ana } = await world.addCompany();
    await ana.openSession();
    const phone = await phoneOf(t, ana);
    const balance = () => shown(phone, 'session').session.balance;
    await phone.reads.warm('session');
    phone.fate = only('/sync', FATES.replyLost);
    await move(phone, 'out', '10.00');
    assert.equal(balance(), '40.00');
    await phone.queue.send();
    await phone.reads.warm('session');
    assert.deepEqual([phone.states(), balance()], [['pending'], '40.00']);
    phone.fate = only('/cash-sessions', FATES.requestLost);
    await phone.queue.drain();
    assert.deepEqual([phone.states(), balance(), await ana.balance()], [['confirmed'], '40.00', '40.00']);
  });

  test('another user of the phone sees and sends nothing of the first', async (t) => {
    const { ana, ben } = await world.addCompany();
    await ana.openSession();
    const first = await phoneOf(t, ana);
    first.setOffline(true);
    await move(first, 'in', '5.00');
    await first.close();
    const second = await phoneOf(t, ben, { values: first.storage.values });
    await second.queue.drain();
    assert.deepEqual([second.states(), second.requests], [[], []]);
    await (await phoneOf(t, ana, { values: first.storage.values })).queue.drain();
    assert.equal(await ana.balance(), '55.00');
  });

  async function onShift(t) {
    const { dev } = await world.addCompany();
    const phone = await phoneOf(t, dev);
    await phone.queue.add({ id: 'shift', kind: 'shift.start', payload: { trackingConsent: true } });
    await phone.queue.drain();
    await eventually(() => assert.ok(phone.locating && phone.reads.peek('shift').body.shift));
    const drive = (...metres) =>
      phone.tracker.record(metres.map((north) => ({ lat: north / 111_195, lng: 0, accuracyM: 5, ageMs: 0 })));
    return {
      dev,
      phone,
      drive,
      samples: () => phone.queue.operations().filter(({ kind }) => kind === 'position.sample'),
    };
  }

  test('field case: tracking resumes after a restart; after End shift, 500 m give no sample, days later too', async (t) => {
    const { phone, drive, samples } = await onShift(t);
    phone.setOffline(true);
    await drive(0, 20, 60);
    await phone.restart();
    await eventually(() => assert.equal(phone.tracker.store.getState().status, 'on'));
    await phone.queue.add({ kind: 'shift.end', payload: { shiftId: 'shift' } });
    await drive(560);
    assert.deepEqual([phone.locating, samples().length], [false, 2]);

    phone.fate = only('/shifts', FATES.requestLost);
    phone.setOffline(false);
    await phone.queue.drain();
    world.advance(25 * HOUR);
    await phone.queue.add({ kind: 'driver.availability', payload: { availability: 'break' } });
    await phone.queue.drain();
    await drive(900);
    assert.deepEqual(
      [phone.locating, samples().length],
      [false, 0],
      'old confirmed samples are pruned, and none is new',
    );
  });

  test('tracking stops when the shift is ended from another phone, and at sign-out', async (t) => {
    const { dev, phone, drive } = await onShift(t);
    await dev.queued('shift.end', { shiftId: 'shift' });
    world.advance(5000);
    await drive(0);
    await eventually(() => assert.equal(phone.locating, false));
    const other = await onShift(t);
    await other.phone.close();
    assert.equal(other.phone.locating, false);
  });
});
