import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { everyCall, makeCall } from '../testing/calls.js';
import { assertRefused } from '../testing/company.js';
import { onEachDatabase } from '../testing/databases.js';
import { anyText } from '../testing/properties.js';
import { suiteWorld } from '../testing/world.js';

const AWKWARD = [
  undefined,
  null,
  true,
  -1,
  1e308,
  2 ** 53,
  0.5,
  [],
  {},
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '%',
  '__proto__',
];
const NEAR_MISSES = [
  '9'.repeat(15),
  'cs_999999999999999',
  'tk_0',
  'TK99999999999.A',
  '2030-02-30',
  '2030-06-01T25:00',
  '2030-06-01T24:00',
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00+23:59',
  '999999999.99',
  'x'.repeat(3000),
];

function* spoilt(call, seed) {
  const values = [
    ...AWKWARD,
    ...NEAR_MISSES,
    ...fc.sample(fc.oneof(anyText, fc.jsonValue({ maxDepth: 2 })), { seed, numRuns: 6 }),
  ];
  const operation = call.payload && { id: 0, kind: 0, createdAt: 0 };
  for (const value of values) {
    if (call.id) yield { ...call, id: value };
    if (call.body) yield { ...call, body: JSON.stringify(value) };
    if (call.payload) yield { ...call, payload: value };
    for (const part of ['body', 'query', 'payload']) {
      for (const field of Object.keys(call[part] ?? {}))
        yield { ...call, [part]: { ...call[part], [field]: value } };
    }
    for (const field of Object.keys(operation ?? {})) yield { ...call, operation: { [field]: value } };
  }
}

onEachDatabase('bad input', (dialect) => {
  const world = suiteWorld(dialect);

  test('no spoilt field of any route or queued kind gives a 5xx', async () => {
    const calls = await everyCall(await world.addCompany());
    let made = 0;
    for (const [seed, call] of calls.entries()) {
      for (const bad of spoilt(call, seed)) {
        const { status, body } = await makeCall(call.owner, bad);
        const clear = status < 300 || (status < 500 && body.code && body.message);
        assert.ok(clear, `${status} for ${JSON.stringify({ ...bad, owner: undefined }).slice(0, 300)}`);
        made += 1;
      }
    }
    assert.ok(made > 4000, `only ${made} calls were made`);
  });

  test('broken, deep and oversized requests are refused clearly', async () => {
    const { ana } = await world.addCompany();
    await ana.openSession();
    const deep = '['.repeat(20_000) + ']'.repeat(20_000);
    for (const body of ['{"id":', '{"__proto__":{"a":1}}', `{"id":${deep}}`]) {
      await assertRefused(ana.call('POST', '/checks', body), 400, 'malformed');
    }
    assert.equal((await ana.post('/sync', `{"operations":[{"id":${deep}}]}`)).results[0].state, 'rejected');
    await assertRefused(ana.call('POST', '/checks', { id: 'x'.repeat(70_000) }), 413, 'too_large');
    await assertRefused(
      ana.call('POST', '/tickets', ana.sale(), { 'idempotency-key': 'k'.repeat(201) }),
      400,
      'malformed',
    );
    await assertRefused(ana.call('GET', '/cash-sessions/%E0%A4%A'), 400, 'malformed');
    await assertRefused(ana.call('GET', '/nowhere'), 404, 'not_found');
  });
});
