import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

const INDICATOR = 'Sharing your position';
const LOCATED = { permissions: ['geolocation'], geolocation: { latitude: 36.7, longitude: -4.4 } };

describe("the driver's workspace, in the browser", () => {
  const depot = suiteDepot();

  async function startShift(t, answer, options = LOCATED) {
    const made = await depot.signedIn(t, 'dev', options);
    const { phone, dev } = made;
    await phone.tap('Start shift');
    await phone.tap(answer);
    await phone.see('On shift');
    const shift = await eventually(
      async () => (await dev.get('/shifts/current')).shift ?? assert.fail('no shift yet'),
    );
    const query = depot.world.store.db
      .selectFrom('positionSamples')
      .innerJoin('shifts', 'shifts.id', 'shiftId')
      .select('lat');
    const samples = () => query.where('userId', '=', dev.rowId).execute();
    const driveTo = (latitude) => phone.context.setGeolocation({ latitude, longitude: -4.4 });
    return {
      ...made,
      shift,
      samples,
      arriveAt: (latitude) =>
        driveTo(latitude).then(() =>
          eventually(async () => assert.ok((await samples()).some(({ lat }) => lat === latitude))),
        ),
      /** Moves 500 m, and asserts that nothing came of it. */
      async driveUnseen() {
        const before = await samples();
        await driveTo(36.8);
        await sleep(1500);
        assert.deepEqual(
          [await samples(), await phone.text(INDICATOR).count(), await phone.button('Sync centre').count()],
          [before, 0, 1],
        );
      },
    };
  }

  test('acceptance 3: with "Don\'t share" the shift is open, with no samples and no indicator', async (t) => {
    const { shift, driveUnseen, samples } = await startShift(t, "Don't share");
    await driveUnseen();
    assert.deepEqual([shift.trackingConsent, await samples()], [false, []]);
  });

  test('acceptance 4: ending the shift removes the indicator, and no new samples are recorded', async (t) => {
    const { phone, arriveAt, driveUnseen } = await startShift(t, 'Share position');
    await phone.see(INDICATOR);
    await arriveAt(36.71);
    await phone.tap('End shift');
    await phone.miss(INDICATOR);
    await driveUnseen();
  });

  test('a refused permission still starts the shift, without consent', async (t) => {
    const { phone, shift } = await startShift(t, 'Share position', {});
    assert.deepEqual([shift.trackingConsent, await phone.text(INDICATOR).count()], [false, 0]);
  });

  test('field case: tracking resumes after a restart; position and note reach the manager; withdrawal stops it', async (t) => {
    const { phone, company, arriveAt, driveUnseen } = await startShift(t, 'Share position');
    await phone.page.reload();
    await phone.see(INDICATOR);
    await arriveAt(36.72);
    await phone.choose('On break');
    await phone.tap('Stop sharing');
    await phone.see('Not shared');
    await driveUnseen();
    await phone.tab('Missions');
    await phone.tap(/^M1/);
    await phone.tap('Add issue note');
    await phone.type('Note', 'Door <stuck>');
    await phone.tap('Save');

    const manager = await depot.phone(t);
    await manager.enter(company, 'max');
    for (const words of [
      /^At 36.7200, -4.4000 \(\d\d:\d\d\)/,
      'Driver: Dev',
      'The map is not available in a browser.',
    ])
      await manager.see(words);
    await manager.tab('Alerts');
    await manager.see('Dev reported an issue on mission M1: Door <stuck>');
    await manager.tap('Acknowledge');
    await manager.see('Acknowledged');
    assert.equal((await company.dev.get('/shifts/current')).availability, 'break');
  });

  test('acceptance 5: offline, Next stage shows on site and one pending item, which is confirmed when the network returns', async (t) => {
    const enRoute = async ({ dev }) =>
      dev.queued('mission.stage', { missionId: (await dev.list('/missions'))[0].id, stage: 'en_route' });
    const { phone, dev } = await depot.signedIn(t, 'dev', { before: enRoute });
    await phone.tab('Missions');
    await phone.tap(/^M1/);
    await phone.setOffline(true);
    await phone.button('Next stage').dblclick({ delay: 40 });
    await eventually(async () =>
      assert.equal(await phone.text('Stage').locator('..').innerText(), 'Stage\nOn site'),
    );
    await phone.tap('Sync centre: 1 pending, 0 rejected');
    await phone.see('Pending (1)');
    await phone.setOffline(false);
    await phone.see('Confirmed (1)');
    assert.equal((await dev.list('/missions'))[0].stage, 'on_site');
  });
});
