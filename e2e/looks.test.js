import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { auditScreen } from '../testing/audit.js';
import { loseReply, suiteDepot } from '../testing/depot.js';
import { reportLargeText } from '../testing/largeText.js';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };
const LOOKS = {
  'light-390': { viewport: USUAL },
  'dark-390': { viewport: USUAL, colorScheme: 'dark' },
  'light-320': { viewport: SMALL },
  'dark-320': { viewport: SMALL, colorScheme: 'dark' },
  'large-320': { viewport: SMALL, largeText: true },
};
const MANY_FARES = Array.from(
  { length: 36 },
  (_, index) => `Pięciogodzinny podmiejski ulgowy strefa ${index + 1},${index + 1}.50`,
);

async function conductorStates(depot, { phone, ana, load }, look) {
  await look('service');
  await phone.openSession();
  await look('sell');
  await phone.choose(/strefa 3 /);
  await phone.choose('€10');
  await look('sell-chosen');
  const confirm = await phone.button(/^Confirm/).boundingBox();
  assert.ok(confirm.y + confirm.height <= phone.page.viewportSize().height - 56, 'Confirm stays in reach');
  await load('fares', 'name,price\nPięciogodzinny podmiejski ulgowy strefa 3,3.80');
  await phone.tap(/^Confirm/);
  await look('sell-price', 'The price has changed');
  await phone.tap(/^Confirm/);
  const { code } = await phone.ticket();
  await look('ticket');
  await phone.tap('Next sale');
  await phone.context.route(`${depot.world.url}/tickets`, loseReply);
  await phone.context.route('**/settle', (route) => route.abort());
  await phone.choose(/^Adult/);
  await phone.tap(/^Confirm/);
  await look('sell-doubt', 'Checking whether it was sold');
  await phone.context.unrouteAll();
  await look('ticket-recovered', 'Sold');
  const { code: recovered } = await phone.ticket();
  await phone.tap('Next sale');
  await phone.context.route(`${depot.world.url}/tickets`, (route) => route.abort(), { times: 1 });
  await phone.choose(/^Adult/);
  await phone.tap(/^Confirm/);
  await look('sell-unsold', 'Not sold');

  await phone.tab('Check');
  await look('check');
  Object.assign(ana, await ana.get('/cash-sessions/current'));
  const voided = await ana.sell();
  await ana.post(`/tickets/${voided.id}/void`, { reason: 'Wrong fare' });
  const scans = [
    [code, 'Valid'],
    [code, 'Already used'],
    [voided.qrPayload, 'Expired'],
    ['rubbish', 'Unknown'],
    ['TK999999.AAA', 'Unknown (unverified offline)'],
  ];
  for (const [index, [text, word]] of scans.entries()) {
    if (index === 4) await phone.setOffline(true).then(() => phone.see('Offline'));
    await phone.typeCode(text);
    await phone.verdict(index + 1, word);
    await look(`verdict-${index + 1}`);
  }
  await ana.check(recovered);
  await phone.typeCode(recovered);
  await look('verdict-offline', /from the offline list/);
  await phone.tab('Sell');
  await look('sell-offline');
  await phone.openSyncCentre();
  await look('sync');
  await phone.setOffline(false);
  await look('sync-rejected', 'Rejected (1)');
  await phone.tap('Back');
  await phone.tab('Cash');
  await phone.tap('Add movement');
  await phone.tap('Save');
  await look('cash-form', 'This is required');
  await phone.tap('Cancel');
  await look('cash');
  const { id } = await ana.sell();
  await phone.tab('Sales');
  await look('sales', 'Totals');
  await phone.tap(new RegExp(`^TK${id.slice(3)} `));
  await phone.tap('Void ticket');
  await phone.type('Reason', 'Wrong fare');
  await look('void');
  await phone.tap('Void ticket');
  await look('ticket-voided', 'Void reason');
}

async function otherStates({ phone }, look) {
  const open = async (workspace) => {
    await phone.tap('Menu');
    await phone.tap(workspace);
  };
  const tabs = async (...names) => {
    for (const name of names) await phone.tab(name).then(() => look(name));
  };
  await look('switcher');
  await open('Driver');
  await phone.tap('Start shift');
  await look('consent');
  await phone.tap("Don't share");
  await tabs('Today', 'Vehicle', 'My file', 'Schedule', 'Missions');
  await phone.tap(/^M1/);
  await look('mission');
  await phone.tap('Back');
  await open('Counter');
  await phone.tap('New booking');
  await look('new-booking');
  await phone.tap('Cancel');
  await tabs('Bookings', 'Returns', 'Register', 'Customers');
  await phone.tap(/^Elena/);
  await look('customer');
  await phone.tap('Back');
  await tabs('Departures');
  await phone.tap(/^Elena/);
  await look('booking');
  await phone.tap('Check out');
  await look('check-out');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await open('Manager');
  await tabs('Vehicles', 'Alerts', 'Approvals');
  await phone.tap('Menu');
  await look('menu');
}

async function fillOtherWorkspaces({ load, dev, ana }) {
  const at = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  await load('staff', 'email,name,roles\ndev@test.example,Dev,driver counter manager');
  await load('vehicles', `plate,model,document,expires_on\nBUS 1,Sprinter,Insurance,${at(100)}`);
  await load('drivers', `email,licence_number,licence_expires_on\ndev@test.example,D-48210930,${at(9000)}`);
  await load('schedules', `driver,starts_at,ends_at,vehicle\ndev@test.example,${at(0)},${at(8)},BUS 1`);
  const [[customer], [, car]] = [await dev.list('/customers'), await dev.list('/vehicles')];
  await dev.post('/bookings', {
    customerId: customer.id,
    vehicleId: car.id,
    pickupAt: at(0),
    returnAt: at(48),
  });
  await dev.post('/payments', { customerId: customer.id, method: 'cash', amount: '90.00' });
  await ana.post(`/cash-sessions/${(await ana.openSession()).id}/close`, { countedClose: '30.00' });
}

describe('targets of 48 points, contrast of 4.5, names for controls, whole words, and nothing off the side', () => {
  const depot = suiteDepot();

  function audits(title, looks, name, before, walk) {
    for (const key of looks) {
      test(`${title}, ${key}`, async (t) => {
        const { largeText, ...options } = LOOKS[key];
        const made = await depot.signedIn(t, name, { ...options, before });
        if (largeText) await reportLargeText(made.phone.context).then(() => made.phone.page.reload());
        const faults = [];
        await walk(made, async (state, words) => {
          if (words) await made.phone.see(words);
          faults.push(...(await auditScreen(made.phone, `${name}-${key}-${state}`, { largeText })));
        });
        assert.deepEqual(faults, []);
      });
    }
  }

  const fortyFares = ({ load }) => load('fares', `name,price\n${MANY_FARES.join('\n')}`);
  audits("the conductor's states, with 40 fares", Object.keys(LOOKS), 'ana', fortyFares, (...given) =>
    conductorStates(depot, ...given),
  );
  audits('the other workspaces', ['light-390', 'dark-320'], 'dev', fillOtherWorkspaces, otherStates);
});
