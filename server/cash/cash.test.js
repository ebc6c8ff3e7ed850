import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';

onEachDatabase('cash sessions and the queue', (dialect) => {
  const world = suiteWorld(dialect);
  async function atWork(settings) {
    const company = await world.addCompany(settings);
    const { ana } = company;
    const { id: sessionId } = await ana.openSession();
    return {
      ...company,
      movement: (type, amount, more) =>
        ana.operation('cash.movement', { sessionId, type, amount, note: 'Note' }, more),
      close: (countedClose) => ana.call('POST', `/cash-sessions/${sessionId}/close`, { countedClose }),
    };
  }

  test('only one session is open, however many are asked for at once', async () => {
    const { ana } = await world.addCompany();
    const [{ id: assignmentId }] = await ana.list('/assignments');
    assert.deepEqual(await ana.get('/cash-sessions/current'), { session: null });
    const replies = await Promise.all(
      Array.from({ length: 8 }, () =>
        ana.call('POST', '/cash-sessions', { assignmentId, openingFloat: '0.00' }),
      ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, ...Array(7).fill(409)]);
    assert.equal((await ana.get('/cash-sessions/current')).session.balance, '0.00');
  });

  test('field case: expected 60.00 and counted 58.00 closes with variance -2.00, and repeats', async () => {
    const { ana, max, movement, close } = await atWork();
    await ana.sync(movement('in', '10'));
    const { body } = await close('58.00');
    assert.deepEqual([body.status, body.expectedClose, body.variance], ['closed', '60.00', '-2.00']);
    assert.deepEqual((await close('58')).body, body);
    await assertRefused(close('60.00'), 409, 'session_closed');
    assert.deepEqual(await max.list('/approvals'), []);
  });

  test("a variance above the company's threshold asks for one approval, with what the decision needs", async () => {
    const { ana, max, lee, movement, close } = await atWork({ varianceThreshold: '1,00' });
    await ana.post(`/tickets/${(await ana.sell()).id}/void`, { reason: 'Mistake' });
    await ana.sync(movement('out', '10.00'));
    await Promise.all([close('38.99'), close('38.99')]);
    const [approval, ...others] = await max.list('/approvals');
    assert.deepEqual(
      [others, approval.kind, approval.refId, approval.status],
      [[], 'cash_variance', ana.session.id, 'pending'],
    );
    const amounts = {
      expected: '40.00',
      counted: '38.99',
      variance: '-1.01',
      voids: 1,
      voidedTotal: '2.50',
      cashOut: '10.00',
    };
    assert.deepEqual(approval.facts, { conductor: 'Ana', routeName: '1 Harbour', ...amounts });

    const decide = (person, status, reason) =>
      person.call('POST', `/approvals/${approval.id}/decision`, { status, reason });
    await assertRefused(decide(max, 'approved', ''), 400, 'malformed');
    const { body } = await decide(max, 'approved', 'Counted twice');
    assert.deepEqual([body.status, body.reason, body.decidedBy], ['approved', 'Counted twice', 'Max']);
    assert.deepEqual((await decide(max, 'approved', 'Counted twice')).body, body);
    await assertRefused(decide(lee, 'rejected', 'No'), 409, 'already_decided');
  });

  test('sales that race the close are either in the expected amount or refused', async () => {
    const { ana, close } = await atWork();
    const sell = () => Array.from({ length: 15 }, () => ana.call('POST', '/tickets', ana.sale()));
    const replies = await Promise.all([...sell(), close('50.00'), ...sell()]);
    const sold = replies.filter(({ status }) => status === 201).length;
    assert.equal(replies[15].body.expectedClose, (50 + sold * 2.5).toFixed(2));
    assert.equal(await ana.balance(), replies[15].body.expectedClose);
  });

  test('field case: a good, a bad and a good operation are confirmed, rejected and confirmed, once', async () => {
    const { ana, movement } = await atWork();
    const batch = [movement('in', '5.00'), movement('in', '10000.01'), movement('out', '1,5')];
    const [results, again] = await Promise.all([ana.sync(...batch), ana.sync(...batch)]);
    assert.deepEqual(
      results.map(({ id, state }) => [id, state]),
      batch.map(({ id }, index) => [id, index === 1 ? 'rejected' : 'confirmed']),
    );
    assert.match(results[1].reason, /at most 10,000/);
    assert.deepEqual([again, await ana.balance()], [results, '53.50']);
  });

  test('each malformed operation is rejected by itself, and too many are refused together', async () => {
    const { ana, movement } = await atWork();
    const bad = [
      null,
      7,
      {},
      movement('sale', '1.00'),
      movement('in', '1.00', { kind: 'constructor' }),
      movement('in', '1.00', { createdAt: '2027-02-30T10:00:00Z' }),
      movement('in', '1.00', { payload: null }),
    ];
    const results = await ana.sync(...bad, movement('in', '1.00'));
    assert.deepEqual(
      results.map(({ state }) => state),
      [...bad.map(() => 'rejected'), 'confirmed'],
    );
    const operations = Array.from({ length: 501 }, () => movement('in', '1.00'));
    await assertRefused(ana.call('POST', '/sync', { operations }), 413, 'too_large');
    assert.equal(await ana.balance(), '51.00');
  });

  test('cash moved for a closed session is rejected, and raises one alert, which sinks once acknowledged', async () => {
    const { ana, dev, max, movement, close } = await atWork();
    await close('50.00');
    await dev.queued('mission.note', { missionId: (await dev.list('/missions'))[0].id, note: 'Flat tyre' });
    const late = movement('out', '10.00');
    assert.deepEqual(
      (await ana.sync(late, late)).map(({ code }) => code),
      ['session_closed', 'session_closed'],
    );
    const alerts = await max.list('/alerts');
    assert.deepEqual(
      alerts.map(({ severity }) => severity),
      ['critical', 'warning'],
    );
    assert.match(alerts[0].message, /^Ana took 10.00 from the drawer.*already closed$/);
    await max.post(`/alerts/${alerts[0].id}/acknowledge`);
    assert.deepEqual(
      (await max.list('/alerts')).map(({ id, acknowledged }) => [id, acknowledged]),
      [
        [alerts[1].id, false],
        [alerts[0].id, true],
      ],
    );
  });
});
