import assert from 'node:assert/strict';
import { text as textOf } from 'node:stream/consumers';
import { test } from 'node:test';
import { onEachDatabase } from '../../testing/databases.js';
import { suiteWorld } from '../../testing/world.js';
import { readDay, readTime, timeWriter } from './dates.js';
import { exportSheet } from './exportSheet.js';
import { importKinds } from './kinds/index.js';

const company = { timeZone: 'Europe/Madrid' };

test('ordinary spellings of a time mean the same', () => {
  const spellings = [
    '2027-06-25 17:30',
    '2027-06-25T17:30:00+02:00',
    '2027-06-25T15:30:00.000Z',
    '2027/6/25 17:30:00',
    '25.06.2027 17:30',
    '25 June 2027, 17:30',
    'Jun 25, 2027 5:30 PM',
    'Friday, 25th Jun 2027 5:30pm',
    '25-Jun-27 17:30',
    '2027-06-25 10:30 -0500',
  ];
  for (const text of spellings)
    assert.equal(readTime(text, { company }), Date.parse('2027-06-25T15:30Z'), text);
  assert.equal(
    readTime('6/25/2027 12:00 AM', { company, dateOrder: 'mdy' }),
    Date.parse('2027-06-24T22:00Z'),
  );
  assert.equal(readTime('2027-06-25 24:00', { company }), Date.parse('2027-06-25T22:00Z'));
  assert.equal(readDay('01/02/2027 00:00', { dateOrder: 'dmy' }), '2027-02-01');
});

test('a time that could mean two things, or nothing, is refused with its cause', () => {
  const causes = {
    '01/02/2027 10:00': /day or the month first/,
    '2027-10-31 02:30': /clocks change/,
    '2027-03-28 02:30': /clocks change/,
    '2027-02-30 10:00': /not in the calendar/,
    '2027-06-25': /needs a date and a time/,
    46563.5: /needs a date/,
  };
  for (const [text, cause] of Object.entries(causes)) assert.throws(() => readTime(text, { company }), cause);
});

test('times are written with their offset, on both sides of a change of clocks', () => {
  const times = ['2027-10-31T00:59:59.900Z', '2027-10-31T01:00:00Z'].map(Date.parse);
  assert.deepEqual(times.map(timeWriter(company)), [
    '2027-10-31T02:59:59+02:00',
    '2027-10-31T02:00:00+01:00',
  ]);
});

onEachDatabase('import and export', (dialect) => {
  const world = suiteWorld(dialect);
  const exported = ({ row }, kind, range) => textOf(exportSheet(world.store, row, kind, range));

  test('a file as a spreadsheet saves it loads like a clean one', async () => {
    const files = [
      'name;price;valid_minutes\r\nNight;1234,5;1.440\r\n',
      'Fares, 2027\n\n Valid Minutes , PRICE ,Name,\n,,,\n1440,"1,234.50", Night ,\n\n',
      'sep=\t\nname\tprice\tvalid-minutes\tRemarks\rNight\t€1234.50\t1440.0\tNew\rnight\t1234.50 EUR\t1440\t',
    ];
    for (const file of files) {
      const { ana, load } = await world.addCompany();
      assert.equal((await load('fares', file)).count, 1);
      assert.deepEqual((await ana.list('/fares')).at(-1), {
        name: 'Night',
        price: '1234.50',
        validMinutes: 1440,
      });
    }
  });

  test('a wrong file is refused with its line, column and cause, and nothing is written', async () => {
    const made = await world.addCompany();
    const before = await exported(made, 'fares');
    const faults = {
      'name,price\nGood,1.00\n"Two\nlines",1.00\n\nBad,1.234':
        /^f.csv, line 6, column price: "1.234": Enter an amount/,
      'name,price\nAdult,2,50': /line 2: "50" has no heading/,
      'name,price\nNew,1.00\nnew,2.00': /line 3, column price: line 2 is the same record/,
      'name,price,valid_minuts\nNew,1.00,5': /line 1, column valid_minuts: this column is not known/,
      'name\nNew': /line 1, column price: the header lacks/,
      'name,price\nNew,1.00\nTotal,1.00': /line 3: this looks like a row of totals/,
      'name,price\nFree,0': /above 0/,
      'name,price\n"New,1.00': /quotation mark/,
      'name,price\nNew,$5': /Enter an amount/,
      '': /no header row/,
    };
    for (const [file, message] of Object.entries(faults))
      await assert.rejects(made.load('fares', file, { file: 'f.csv' }), { message });
    const service = (conductor) =>
      made.load(
        'services',
        `route,starts_at,ends_at,conductors\nR,2030-01-01 05:00,2030-01-01 06:00,${conductor}`,
      );
    await assert.rejects(
      service('ghost@test.example'),
      /column conductors: ghost@test.example has no account/,
    );
    await assert.rejects(service('max@test.example'), /does not have the conductor role/);
    assert.equal(await exported(made, 'fares'), before);
  });

  test('one date that shows the order settles the others', async () => {
    const made = await world.addCompany();
    await made.load(
      'services',
      'route,starts_at,ends_at,conductors\nLate,02/01/2030 05:00,25/01/2030 06:00,ana@test.example',
    );
    assert.match(await exported(made, 'services'), /Late,2030-01-02T05:00:00\+01:00/);
  });

  test('a row that is there is updated, and a column that is left out is kept', async () => {
    const { ana, ben, load } = await world.addCompany();
    await load('fares', 'name,price,Notes\nADULT,3,From June');
    assert.deepEqual((await ana.list('/fares'))[0], { name: 'Adult', price: '3.00', validMinutes: 90 });
    const roster = (people, more = ',') =>
      load(
        'services',
        `route,starts_at,ends_at,conductors,ref,cancelled\nNight,2030-01-01 22:00,2030-01-02 04:00,${people},${more}`,
      );
    const nights = async (person) =>
      (await person.list('/assignments')).filter(({ routeName }) => routeName === 'Night').length;
    await roster('ana@test.example');
    await roster('BEN@test.example', 'N1,');
    assert.deepEqual([await nights(ana), await nights(ben)], [0, 1]);
    await roster('ben@test.example', 'n1,yes');
    assert.equal(await nights(ben), 0);
  });

  test("every kind's export loads again unchanged, and users' text stays text", async () => {
    const made = await world.addCompany();
    await made.load('customers', 'reference,name,phone\nF-1,"=HYPERLINK(""x"")",+34 600\nF-2,\'\'@odd,');
    await made.load(
      'drivers',
      'email,licence_number,licence_expires_on,document,expires_on\ndev@test.example,L1,2031-01-01,Medical,2030-01-01',
    );
    await made.load(
      'schedules',
      'driver,starts_at,ends_at,vehicle\ndev@test.example,2030-01-01 05:00,2030-01-01 13:00,bus 1',
    );
    for (const kind of Object.keys(importKinds)) {
      const first = await exported(made, kind);
      assert.ok((await made.load(kind, first)).count > 0, kind);
      assert.equal(await exported(made, kind), first);
    }
    assert.match(await exported(made, 'customers'), /F-1,"'=HYPERLINK\(""x""\)","'\+34 600"/);
    assert.equal((await made.eva.list('/customers?search=F-1'))[0].name, '=HYPERLINK("x")');
  });

  test("reports hold a company's own days, with voids' reasons and no ticket code", async () => {
    const [made, other] = [await world.addCompany(), await world.addCompany()];
    await made.ana.openSession();
    const ticket = await made.ana.sell();
    await made.ana.post(`/tickets/${ticket.id}/void`, { reason: '-1+1' });
    await made.ana.check(ticket.qrPayload);
    await made.ana.post(`/cash-sessions/${made.ana.session.id}/close`, { countedClose: '40' });
    await made.eva.post('/payments', {
      customerId: (await made.eva.list('/customers'))[0].id,
      method: 'card',
      amount: '9',
    });
    const { day } = await made.eva.get('/register');

    const lines = {
      tickets: /,voided,.*,"'-1\+1"\n$/,
      checks: /expired,server/,
      'cash-sessions': /,50.00,40.00,-10.00\n$/,
      movements: /refund,2.50/,
      payments: /card,9.00/,
    };
    for (const [kind, line] of Object.entries(lines)) {
      const report = await exported(made, kind, { from: day, to: day });
      assert.match(report, line);
      assert.ok(!report.includes(ticket.qrPayload.split('.')[1]));
      for (const empty of [await exported(other, kind), await exported(made, kind, { to: '2020-01-01' })]) {
        assert.equal(empty.trim().split('\n').length, 1);
      }
    }
  });
});
