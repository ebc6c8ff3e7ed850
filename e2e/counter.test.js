import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loseReply, suiteDepot } from '../testing/depot.js';
import { eventually } from '../testing/processes.js';

describe("the counter's workspace, in the browser", () => {
  const depot = suiteDepot();

  async function book(phone, name, from, until) {
    await phone.tap('New booking');
    await phone.type('Name', name);
    await phone.choose('CAR 1 · Ibiza');
    await phone.type('Pickup', `2030-06-0${from}T10:00`);
    await phone.type('Return', `2030-06-0${until}T10:00`);
    await phone.button('Create booking').dblclick();
  }

  async function handOver(phone, step, mileage, damage) {
    await phone.tap(step);
    await phone.type('Mileage (km)', mileage);
    await phone.choose('6/8');
    if (damage) await phone.type('New damage, if any', damage);
    await phone.tap(step);
  }

  async function checkedOut(t, { offline }) {
    const made = await depot.signedIn(t, 'eva');
    const { phone } = made;
    await book(phone, 'Walker', 1, 3);
    await phone.see('Booking created');
    await phone.tab('Departures');
    await phone.see('Walker');
    await phone.setOffline(offline);
    await phone.tap(/^Walker/);
    await handOver(phone, 'Check out', '12.000');
    await phone.see('Active');
    return made;
  }

  test('acceptance 10: a check-in at 11,900 km after 12,000 shows an error, and the contract stays active', async (t) => {
    const { phone, eva } = await checkedOut(t, { offline: false });
    await handOver(phone, 'Check in', '11,900');
    await phone.see('Mileage must be at least the check-out mileage, 12000 km');
    await eventually(async () => assert.equal((await eva.list('/bookings'))[0].contract?.status, 'active'));
  });

  test('a rental goes out and comes back damaged with no network, and then reaches the manager', async (t) => {
    const { phone, company } = await checkedOut(t, { offline: true });
    await phone.tap('Back');
    await phone.see('No booking waits for its check-out.');
    await phone.tab('Returns');
    await phone.tap(/^Walker/);
    await handOver(phone, 'Check in', '12300', 'Cracked mirror');
    await phone.see('Closed');
    await phone.setOffline(false);
    await phone.button('Sync centre').waitFor();

    const manager = await depot.phone(t);
    await manager.enter(company, 'max');
    await manager.tab('Approvals');
    await manager.see('Cracked mirror');
  });

  test('field case: 2–4 June is refused after 1–3 June, with the form kept; a booking is filtered and cancelled', async (t) => {
    const { phone, eva } = await depot.signedIn(t, 'eva');
    await book(phone, 'First', 1, 3);
    await phone.see('Booking created');
    await book(phone, 'Second', 2, 4);
    await phone.see('The vehicle is already booked for part of that time');
    assert.equal(await phone.field('Name').inputValue(), 'Second');
    await phone.tap('Cancel');
    await phone.tap('Discard');
    await phone.type('Day', '2030-06-02');
    await phone.choose('Booked');
    await phone.tap(/^First/);
    await phone.tap('Cancel booking');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
    await phone.see('Cancelled');
    assert.deepEqual(
      (await eva.list('/bookings')).map(({ status }) => status),
      ['cancelled'],
    );
  });

  test('a payment whose reply is lost is taken once, and shows in the register', async (t) => {
    const { phone } = await depot.signedIn(t, 'eva');
    await phone.context.route(`${depot.world.url}/payments`, loseReply);
    await phone.tab('Customers');
    await phone.type('Search by name or reference', 'lukasz');
    await phone.miss('Elena Ruiz');
    await phone.tap(/^Łukasz/);
    await phone.tap('Record payment');
    await phone.type('Amount', '40,5');
    await phone.choose('Cash');
    await phone.tap('Record payment');
    await phone.see(/^€40.50, Cash, Łukasz Żak. It went through/);
    await phone.tap('Back');
    await phone.tab('Register');
    await phone.reads('balance', /€40\.50/);
  });
});
