import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '../../../testing/company.js';
import { eventually } from '../../../testing/processes.js';
import { suiteWorld } from '../../../testing/world.js';
import { createScanGate, newestTyped } from '../../src/services/tickets/scanGate.js';
import { FATES, only, servicePhone } from '../support/servicePhone.js';

// Long enough that a busy machine's answer is never taken for none, except where a test shortens it.
const PATIENT = { quickMs: 10_000, uncachedWaitMs: 10_000, pullEveryMs: HOUR };

describe("the app's check", () => {
  const world = suiteWorld('sqlite');
  async function onBoard(t, timing) {
    const company = await world.addCompany();
    const { serviceId } = await company.ana.openSession();
    const phone = await servicePhone(world, company.ben, { timing: { ...PATIENT, ...timing } });
    t.after(() => phone.close());
    const sell = async (count) =>
      (await Promise.all(Array.from({ length: count }, () => company.ana.sell()))).map(
        ({ qrPayload }) => qrPayload,
      );
    async function results(...codes) {
      const scans = await Promise.all(codes.map(phone.scan));
      return scans.map(({ result, unverified }) => (unverified ? 'unverified' : result));
    }
    return { ...company, phone, sell, results, pull: () => phone.feed.follow(serviceId) };
  }
  const recordsOf = ({ rowId }) =>
    world.store.db.selectFrom('checks').selectAll().where('userId', '=', rowId).execute();

  test('field case: the same tickets get the same verdicts online, and offline with a fresh cache', async (t) => {
    const verdicts = [];
    for (const offline of [false, true]) {
      const { ana, phone, sell, results, pull } = await onBoard(t);
      const [old] = await sell(1);
      world.advance(2 * HOUR);
      const [fresh, used, other] = await sell(3);
      const voided = await ana.sell();
      await ana.check(used);
      await ana.post(`/tickets/${voided.id}/void`, { reason: 'Refund' });
      await pull();
      phone.setOffline(offline);
      verdicts.push(
        await results(fresh, fresh, used, old, voided.qrPayload, `${other}A`, other.split('.')[0], 'rubbish'),
      );
    }
    assert.deepEqual(verdicts[0], [
      'valid',
      'used',
      'used',
      'expired',
      'expired',
      'unknown',
      'unknown',
      'unknown',
    ]);
    assert.deepEqual(verdicts[1], verdicts[0]);
  });

  for (const fault of ['hangs', 'captivePortal', 'serverError', 'replyLost']) {
    test(`field case: when the check ${fault}, the cache decides, and one record is left after the sync`, async (t) => {
      const { ben, max, phone, sell, results, pull } = await onBoard(t, fault === 'hangs' && { quickMs: 20 });
      const [code] = await sell(1);
      await pull();
      phone.fate = only('/checks', FATES[fault]);
      assert.deepEqual(await results(code), ['valid']);
      await phone.queue.drain();
      assert.deepEqual(
        (await recordsOf(ben)).map(({ shown }) => shown),
        ['valid'],
      );
      assert.deepEqual(
        [(await max.list('/alerts')).length, phone.states(), (await ben.check(code)).result],
        [0, ['confirmed'], 'used'],
      );
    });
  }

  test('only the first cached ticket waits for a hanging server, until a reply is quick again', async (t) => {
    const { phone, sell, results, pull } = await onBoard(t, { quickMs: 100 });
    const codes = await sell(3);
    await pull();
    phone.fate = () => FATES.hangs;
    assert.deepEqual(await results(...codes), ['valid', 'valid', 'valid']);
    assert.equal(phone.requests.filter((path) => path === '/checks').length, 1);
    phone.fate = () => null;
    await eventually(() =>
      phone.api.health().then(() => assert.equal(phone.connection.store.getState().slow, false)),
    );
  });

  test('a late answer replaces "unverified" while that is on screen, and gives the ticket back if it is not', async (t) => {
    const { ana, phone, sell, results } = await onBoard(t, { uncachedWaitMs: 10 });
    const [stays, leaves] = await sell(2);
    let answer;
    phone.fate = only('/checks', (send) =>
      send().then((reply) => new Promise((resolve) => (answer = () => resolve(reply)))),
    );
    const letAnswer = () => eventually(() => answer()).then(() => (answer = null));

    assert.deepEqual(await results(stays), ['unverified']);
    await letAnswer();
    await eventually(() => assert.equal(phone.checker.store.getState().latest.result, 'valid'));
    assert.deepEqual(await results(leaves), ['unverified']);
    await eventually(() => assert.ok(answer));
    await results('rubbish');
    await letAnswer();
    await eventually(phone.queue.drain);
    assert.equal(phone.checker.store.getState().latest.result, 'unknown');
    assert.deepEqual([(await ana.check(stays)).result, (await ana.check(leaves)).result], ['used', 'valid']);
  });

  test('after a lost reply neither the feed nor a rescan turns an honest passenger away', async (t) => {
    const { phone, sell, results, pull } = await onBoard(t);
    const [code] = await sell(1);
    phone.fate = (path) => ({ '/checks': FATES.replyLost, '/sync': FATES.requestLost })[path];
    assert.deepEqual(await results(code), ['unverified']);
    await pull();
    assert.deepEqual(await results(code), ['unverified']);
    phone.fate = () => null;
    assert.deepEqual(await results(code, code), ['valid', 'used']);
  });

  test('a kill or a 401 before the verdict is shown admits nobody', async (t) => {
    const { ana, ben, phone, sell, results, pull } = await onBoard(t);
    const [killed, refused] = await sell(2);
    await pull();
    await new Promise((resolve) => {
      phone.fate = only('/checks', (send) => send().then(() => FATES.requestLost(resolve(phone.restart()))));
      phone.scan(killed);
    });
    phone.fate = () => null;
    assert.deepEqual(await results(killed), ['valid']);

    await ben.post('/auth/logout');
    await phone.scan(refused);
    assert.equal(phone.queue.operations().at(-1).payload.result, 'unknown');
    assert.equal((await ana.check(refused)).result, 'valid');
  });

  test('a kill between the answer and its frame admits nobody, and one after the frame does', async (t) => {
    const { phone, sell, results } = await onBoard(t);
    const [code] = await sell(1);
    const { painted } = phone;
    await new Promise((resolve) => {
      phone.painted = () => FATES.hangs(resolve());
      phone.scan(code);
    });
    assert.equal(phone.checker.store.getState().latest.result, 'valid');
    phone.painted = painted;
    await phone.restart();
    assert.deepEqual(await results(code), ['valid']);
    await phone.restart();
    assert.deepEqual(await results(code), ['used']);
  });

  test('a double admission is rejected with its reason, and the ticket stays spent across a restart', async (t) => {
    const { ana, phone, sell, results, pull } = await onBoard(t);
    const [code] = await sell(1);
    await pull();
    phone.setOffline(true);
    await ana.check(code);
    await results(code);
    phone.fate = only('/services', FATES.requestLost);
    phone.setOffline(false);
    await phone.queue.drain();
    const [{ id, rejectReason }] = phone.queue.operations();
    assert.equal(rejectReason, 'The ticket had already been used');
    await phone.queue.dismiss([id]);
    phone.setOffline(true);
    await phone.restart();
    assert.deepEqual(await results(code), ['used']);
  });

  test("a phone whose clock is a day wrong judges by the server's time, also after a restart", async (t) => {
    const { phone, sell, results, pull } = await onBoard(t);
    const codes = await sell(2);
    phone.skewMs = 24 * HOUR;
    await pull();
    await phone.cache.save();
    phone.setOffline(true);
    await phone.restart();
    assert.deepEqual(await results(codes[0]), ['valid']);
    world.advance(2 * HOUR);
    assert.deepEqual(await results(codes[1]), ['expired']);
  });

  test('field case: a feed that breaks between two pages is completed by the next pull', async (t) => {
    const { phone, sell, pull } = await onBoard(t);
    const codes = [];
    while (codes.length < 1100) codes.push(...(await sell(100)));
    phone.fate = (path, { params }) => (params?.cursor ? FATES.replyLost : null);
    await pull();
    await phone.cache.save();
    await phone.restart();
    assert.equal(phone.cache.all().length, 500);
    phone.fate = () => null;
    await pull();
    await phone.cache.save();
    assert.equal(phone.cache.all().length, 1100);
    const stored = [...phone.storage.values.values()].join();
    assert.ok(
      stored.length < 1100 * 60 && !stored.includes(codes[0].split('.')[1]),
      'rows are compact, and hold no code',
    );

    world.advance(26 * HOUR);
    await pull();
    assert.equal(phone.cache.all().length, 0, 'tickets long expired are dropped');
  });

  test('when storage is full the cache gives way to the queue, and then a failed write is shown', async (t) => {
    const { phone, sell, results, pull } = await onBoard(t);
    const codes = await sell(40);
    await pull();
    await phone.cache.save();
    phone.setOffline(true);
    phone.storage.limit = phone.storage.size();
    assert.deepEqual(await results(codes[0]), ['valid']);
    await sleep(1);
    assert.deepEqual(
      [...phone.storage.values.keys()].filter((key) => key.startsWith('cache')),
      [],
    );
    phone.storage.limit = phone.storage.size();
    const { failure, result } = await phone.scan(codes[1]);
    assert.deepEqual(
      [failure.code, result, phone.queue.store.getState().unsaved],
      ['storage_failed', undefined, true],
    );
  });
});

describe("a camera's reports", () => {
  /** The codes taken from reports that come every 300 ms, each a letter; "." is an empty frame. */
  function taken(frames) {
    const isNew = createScanGate();
    return frames
      .split(' ')
      .flatMap((frame, index) => [...frame].filter((code) => code !== '.' && isNew(code, index * 300, false)))
      .join('');
  }

  test('field case: a held code counts once, through gaps', () =>
    assert.equal(taken('A A . A A . . A A A A A A A A A'), 'A'));
  test('field case: taken away and shown again, it counts again', () =>
    assert.equal(taken('A A . . . . . A'), 'AA'));
  test('the next passenger follows with no pause', () => assert.equal(taken('A . . B . . C'), 'ABC'));
  test('two codes in view count once each', () => {
    assert.equal(taken('AB AB AB BA AB AB BA AB AB AB AB AB AB'), 'AB');
    assert.equal(taken('A A B B B B B B B A A A A A A A B A'), 'AB');
  });
  test("of a scanner's codes run together the last is taken", () => {
    assert.deepEqual(
      [newestTyped('TK1.AATK3CTK22.XYZ'), newestTyped(' tk1. aaa ')],
      ['TK22.XYZ', 'tk1. aaa'],
    );
  });
});
