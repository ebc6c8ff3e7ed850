import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyText, forAll } from '../testing/properties.js';
import { drawerBalance, likelyTenders, needsApproval } from './cash.js';
import { parseWhole } from './fields.js';
import { isPayable, parseAmount, readAmount, writeAmount } from './money.js';

test('amounts are read as people type them', () => {
  const typed = { '123,4': 12340, 2.5: 250, ' 50 ': 5000, ',5': 50, '7.': 700, 0.07: 7, '1 200,00': 120000 };
  const grouped = { '1,200.00': 120000, '1.200,5': 120050, '1 200': 120000, '1,200,000': 120000000 };
  for (const [text, cents] of Object.entries({ ...typed, ...grouped }))
    assert.equal(parseAmount(text), cents, text);
});

test('what is ambiguous or no amount is refused', () => {
  for (const text of [
    '',
    '.',
    '1,200',
    '1.234',
    '-5',
    '1e3',
    '0x10',
    '2.505',
    '1,2,3',
    '1.200.00',
    '12 5',
    'NaN',
    2.5,
    null,
  ]) {
    assert.equal(parseAmount(text), null, String(text));
  }
});

test('any text gives whole cents or nothing', () => {
  forAll(fc.oneof(anyText, fc.stringMatching(/^[\d., ']{0,16}$/)), (text) => {
    const cents = parseAmount(text);
    assert.ok(cents === null || (Number.isSafeInteger(cents) && cents >= 0));
  });
});

test('an amount survives the wire, with a comma or a point', () => {
  forAll(fc.integer(), (cents) => {
    assert.equal(readAmount(writeAmount(cents)), cents);
    assert.equal(parseAmount(writeAmount(Math.abs(cents)).replace('.', ',')), Math.abs(cents));
  });
});

test('the limits are above 0 and at most 10,000', () => {
  assert.deepEqual([0, 1, 1_000_000, 1_000_001].map(isPayable), [false, true, true, false]);
});

test('"12.000" kilometres are twelve thousand', () => {
  assert.deepEqual(['12.000', '12,000', '12 000', '12000', '60.0', '12.5', ''].map(parseWhole), [
    12e3,
    12e3,
    12e3,
    12e3,
    60,
    NaN,
    NaN,
  ]);
});

test('the drawer is the float plus ins and sales, less outs and refunds', () => {
  const movement = fc.record({
    type: fc.constantFrom('in', 'out', 'sale', 'refund'),
    amount: fc.nat(1_000_000),
  });
  forAll(fc.nat(1_000_000), fc.array(movement), (float, movements) => {
    const sum = (type) =>
      movements.filter((one) => one.type === type).reduce((total, one) => total + one.amount, 0);
    assert.equal(
      drawerBalance(float, movements),
      float + sum('in') + sum('sale') - sum('out') - sum('refund'),
    );
  });
});

test('only a variance above the threshold needs approval', () => {
  assert.deepEqual(
    [500, -500, 501, -501].map((variance) => needsApproval(variance, 500)),
    [false, false, true, true],
  );
});

test('the tenders offered are few, rising, and above the total', () => {
  assert.deepEqual(likelyTenders(250), [300, 500, 1000, 2000]);
  assert.ok(likelyTenders(6000).includes(10_000));
  forAll(fc.integer({ min: 1, max: 1_000_000 }), (total) => {
    const tenders = likelyTenders(total);
    assert.ok(
      tenders.length <= 4 && tenders.every((tender, index) => tender > (tenders[index - 1] ?? total)),
    );
  });
});
