import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../testing/company.js';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';

onEachDatabase('rentals', (dialect) => {
  const world = suiteWorld(dialect);
  async function atCounter() {
    const company = await world.addCompany();
    const [[customer], [, car]] = [await company.eva.list('/customers'), await company.eva.list('/vehicles')];
    const request = (from, until, more) => ({
      customerId: customer.id,
      vehicleId: car.id,
      pickupAt: `2030-06-0${from}T10:00`,
      returnAt: `2030-06-0${until}T10:00`,
      ...more,
    });
    return { ...company, customer, car, request };
  }

  test('field case: a vehicle booked for 1–3 June cannot be booked for 2–4 June', async () => {
    const { eva, eli, request } = await atCounter();
    const race = await Promise.all([
      eva.call('POST', '/bookings', request(1, 3)),
      eli.call('POST', '/bookings', request(1, 3)),
    ]);
    assert.deepEqual(race.map(({ status }) => status).sort(), [201, 409]);
    const first = race.find(({ status }) => status === 201).body;
    assert.equal(
      first.pickupAt,
      '2030-06-01T08:00:00.000Z',
      "a time without an offset is on the company's clock",
    );
    await assertRefused(eva.call('POST', '/bookings', request(2, 4)), 409, 'vehicle_booked');
    await assertRefused(eva.call('POST', '/bookings', request(6, 5)), 409, 'return_before_pickup');
    await eva.post('/bookings', request(3, 4));
    await eva.post(`/bookings/${first.id}/cancel`);
    await eva.post('/bookings', request(1, 2));
    const on = async (query) => (await eva.list(`/bookings?${query}`)).map(({ status }) => status);
    assert.deepEqual(
      [await on('day=2030-06-04'), await on('day=2030-06-02&status=cancelled'), await on('day=2030-06-09')],
      [['booked'], ['cancelled'], []],
    );
  });

  test('a repeated request books and adds a walk-in once, and a refused one adds nobody', async () => {
    const { eva, request } = await atCounter();
    const walkIn = (customerName, key) =>
      eva.call('POST', '/bookings', request(1, 2, { customerId: '', customerName }), {
        'idempotency-key': key,
      });
    const [first, second] = await Promise.all([walkIn('Walker One', 'key'), walkIn('Walker One', 'key')]);
    assert.deepEqual([first.status, second.body], [201, first.body]);
    await assertRefused(walkIn('Walker Two', 'other'), 409, 'vehicle_booked');
    assert.deepEqual(
      (await eva.list('/customers?search=walker')).map(({ name }) => name),
      ['Walker One'],
    );
    assert.equal((await eva.post('/booking-attempts/key/settle')).booking.id, first.body.id);
  });

  test('check-out and check-in move the contract and the vehicle, and damage asks for approval', async () => {
    const { eva, max, request, customer } = await atCounter();
    const [booking, next] = [
      await eva.post('/bookings', request(1, 2)),
      await eva.post('/bookings', request(3, 4)),
    ];
    const hand = (kind, { id }, mileageKm, damageNotes) =>
      eva.queued(`rental.${kind}`, { bookingId: id, mileageKm, fuel: 6, damageNotes });
    const state = async () => {
      const [{ contract }, [, car]] = [await eva.get(`/bookings/${booking.id}`), await eva.list('/vehicles')];
      return [contract.status, car.status, car.mileageKm];
    };
    await hand('checkOut', booking, 12_000);
    assert.equal((await hand('checkOut', next, 12_000)).code, 'vehicle_out');
    assert.equal((await hand('checkIn', booking, 11_900)).code, 'mileage_too_low');
    assert.deepEqual(await state(), ['active', 'in_use', 12_000]);
    await assertRefused(eva.call('POST', `/bookings/${booking.id}/cancel`), 409, 'booking_not_open');
    await hand('checkIn', booking, 12_300, 'Dent');
    assert.deepEqual(await state(), ['closed', 'available', 12_300]);
    assert.deepEqual(
      (await max.list('/approvals')).map(({ kind, facts }) => [kind, facts.damage]),
      [['damage', 'Dent']],
    );
    assert.deepEqual(
      (await max.list('/alerts')).map(({ kind }) => kind),
      ['check_in_refused', 'check_out_refused'],
    );
    assert.equal((await eva.list(`/customers/${customer.id}/contracts`))[0].endMileageKm, 12_300);
  });

  test("the register is this agent's cash of today, on the company's clock, with no payment twice", async (t) => {
    const { eva, eli, customer } = await atCounter();
    const pay = (person, method, amount, key) =>
      person.post('/payments', { customerId: customer.id, method, amount }, { 'idempotency-key': key });
    const { day } = await eva.get('/register');
    t.after(() => world.freeze(null));
    world.freeze(Date.parse(`${day}T20:30Z`));
    await pay(eva, 'cash', '7.00', 'yesterday');
    world.freeze(Date.parse(`${day}T23:30Z`));
    await Promise.all([
      pay(eva, 'cash', '40,5', 'a'),
      pay(eva, 'cash', '40.50', 'a'),
      pay(eva, 'card', '9.00', 'b'),
      pay(eli, 'cash', '1.00', 'a'),
    ]);
    const { balance, byMethod } = await eva.get('/register');
    assert.deepEqual(
      [balance, byMethod],
      [
        '40.50',
        [
          { name: 'card', total: '9.00' },
          { name: 'cash', total: '40.50' },
        ],
      ],
    );
    assert.equal((await eva.list(`/customers/${customer.id}/payments`)).length, 4);
  });

  test('a search ignores case and accents, takes % as text, and pages', async () => {
    const { eva, load } = await atCounter();
    const names = async (search) =>
      (await eva.list(`/customers?search=${encodeURIComponent(search)}`)).map(({ name }) => name);
    assert.deepEqual(
      [await names('ZAK lukasz'), await names('c-1'), await names('%'), await names('_')],
      [['Łukasz Żak'], ['Elena Ruiz'], [], []],
    );
    await load(
      'customers',
      `reference,name\n${Array.from({ length: 150 }, (_, index) => `R${index},Same Name`).join('\n')}`,
    );
    const first = await eva.get('/customers?search=same');
    const second = await eva.get(`/customers?search=same&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [new Set([...first.items, ...second.items].map(({ id }) => id)).size, second.nextCursor],
      [150, null],
    );
  });
});
