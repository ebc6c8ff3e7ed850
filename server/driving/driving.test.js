import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';

onEachDatabase('driving', (dialect) => {
  const world = suiteWorld(dialect);
  const dayIn = (days) => new Date(world.now() + days * 24 * HOUR).toISOString().slice(0, 10);

  test('positions count only inside the consenting stretches of a shift, and the newest is the last', async () => {
    const { dev, max, eva } = await world.addCompany();
    const start = world.now();
    world.advance(1000);
    const at = (ms, id) => ({ createdAt: new Date(start + ms).toISOString(), ...(id && { id }) });
    const sample = (ms) =>
      dev.operation('position.sample', { shiftId: 'shift', lat: ms / 100, lng: 1, accuracyM: 5 }, at(ms));
    const consent = (ms, trackingConsent) =>
      dev.operation('shift.consent', { shiftId: 'shift', trackingConsent }, at(ms));
    await dev.sync(
      dev.operation('shift.start', { trackingConsent: true }, at(100, 'shift')),
      consent(300, false),
      consent(500, true),
    );
    assert.equal((await dev.queued('shift.start', { trackingConsent: false })).code, 'shift_already_open');
    assert.equal((await max.list('/vehicles'))[0].driverName, 'Dev');
    await dev.queued('shift.end', { shiftId: 'shift' }, at(700));

    const results = await dev.sync(...[50, 600, 200, 400, 800].map(sample));
    assert.deepEqual(
      results.map(({ code }) => code ?? 'kept'),
      ['no_consent', 'kept', 'kept', 'no_consent', 'no_consent'],
    );
    const [bus] = await max.list('/vehicles');
    assert.deepEqual(
      [bus.status, bus.lastPosition],
      ['available', { lat: 6, lng: 1, at: at(600).createdAt }],
    );
    assert.ok(
      !('lastPosition' in (await eva.list('/vehicles'))[0]),
      'the counter does not see where colleagues are',
    );
    assert.equal((await dev.get('/shifts/current')).shift, null);
  });

  test('a mission moves one stage at a time, and not once it is cancelled', async () => {
    const { dev, load, productNumber } = await world.addCompany();
    const [{ id: missionId }] = await dev.list('/missions');
    const move = async (stage) => (await dev.queued('mission.stage', { missionId, stage })).code ?? 'moved';
    const outcomes = [
      await move('on_site'),
      await move('en_route'),
      await move('en_route'),
      await move('assigned'),
      await move('cancelled'),
    ];
    assert.deepEqual(outcomes, [
      'stage_out_of_order',
      'moved',
      'stage_out_of_order',
      'stage_out_of_order',
      'malformed',
    ]);

    const { stdout } = await world.command('export', 'missions', '--company', productNumber);
    await load('missions', stdout);
    assert.equal(
      (await dev.list('/missions'))[0].stage,
      'en_route',
      'loading the file again keeps the stage',
    );
    await load('missions', `${stdout.trim()}yes`);
    assert.equal(await move('on_site'), 'mission_cancelled');
  });

  test('a driver reads their vehicle, file and week, and managers hear once of a document that runs out', async () => {
    const { dev, dot, max, load } = await world.addCompany();
    await load(
      'vehicles',
      `plate,model,document,expires_on\nbus 1,Sprinter,Insurance,${dayIn(10)}\nBUS 1,Sprinter,Permit,${dayIn(60)}`,
    );
    await load(
      'drivers',
      'email,licence_number,licence_expires_on,document\ndev@test.example,L-1,2031-05-01,Medical',
    );
    const shifts = [
      '2030-06-02 23:00,2030-06-03 05:00',
      '2030-06-03 00:00,2030-06-03 08:00',
      '2030-06-10 00:00,2030-06-10 08:00',
    ];
    await load(
      'schedules',
      `driver,starts_at,ends_at\n${shifts.map((times) => `dev@test.example,${times}`).join('\n')}`,
    );

    const { vehicle } = await dev.get('/me/vehicle');
    assert.deepEqual([vehicle.plate, vehicle.mileageKm, vehicle.docs.length], ['BUS 1', 84000, 2]);
    assert.deepEqual(await dot.get('/me/vehicle'), { vehicle: null });
    const file = await dev.get('/me/file');
    assert.deepEqual(
      [file.licenceExpiresOn, file.docs],
      ['2031-05-01', [{ name: 'Medical', expiresOn: null }]],
    );
    assert.deepEqual(
      (await dev.list('/schedule?week=2030-06-05')).map(({ startsAt }) => startsAt),
      ['2030-06-02T22:00:00.000Z'],
    );
    await Promise.all([max.list('/alerts'), max.list('/alerts')]);
    assert.deepEqual(
      (await max.list('/alerts')).map(({ message }) => message),
      [`Insurance of BUS 1 expires on ${dayIn(10)}`],
    );
  });
});
