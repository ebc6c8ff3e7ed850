import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KEPT_AFTER_EXPIRY_MS } from '../../../rules/verdict.js';
import { createShelves } from '../../src/services/storage/shelves.js';
import { createTicketCache } from '../../src/services/tickets/cache.js';
import { memoryStorage } from '../support/memoryStorage.js';

const NOW = Date.parse('2027-06-01T12:00:00Z');
const PAGE = { cursor: '1', more: false };

async function openCache(storage) {
  const cache = createTicketCache({ shelf: createShelves(storage).cache('user'), clock: { now: () => NOW } });
  await cache.load();
  return cache;
}

const byNumber = (tickets) => tickets.toSorted((a, b) => a.number - b.number);

const name = fc.string({ unit: fc.constantFrom(';', ',', '1', '"', 'ż', '🚌'), maxLength: 4 });
const time = fc.integer({ min: NOW - 2 * KEPT_AFTER_EXPIRY_MS, max: NOW + KEPT_AFTER_EXPIRY_MS });
const ticket = fc
  .record({
    number: fc.constantFrom(1, 2, 11, 12, 111, 1023, 1024, 1111, 99_999_999_999),
    digest: fc.constantFrom('0000000000000011', '12e4000000000000', 'ffffffffffffffff'),
    status: fc.constantFrom('valid', 'used', 'expired', 'voided'),
    version: fc.nat(12),
    fareProduct: name,
    quantity: fc.integer({ min: 1, max: 12 }),
    routeName: name,
    validUntil: time,
    use: fc.option(fc.tuple(time, fc.option(name))),
  })
  .map(({ use, ...rest }) => ({ ...rest, usedAt: use?.[0] ?? null, usedRouteName: use?.[1] ?? null }));

test('the cache gives back the newest version of each ticket, whatever its names hold, across a restart', () =>
  fc.assert(
    fc.asyncProperty(fc.array(ticket, { maxLength: 40, size: 'max' }), async (tickets) => {
      const newest = new Map();
      for (const one of tickets) {
        const known = newest.get(one.number);
        if (!known || known.version < one.version || known.digest !== one.digest) newest.set(one.number, one);
      }
      const kept = [...newest.values()].filter((one) => one.validUntil >= NOW - KEPT_AFTER_EXPIRY_MS);

      const storage = memoryStorage();
      const first = await openCache(storage);
      first.advance('service', tickets, PAGE);
      await first.save();
      for (const cache of [first, await openCache(storage)]) {
        assert.deepEqual(byNumber(cache.all()), byNumber(kept));
        assert.equal(cache.store.getState().count, kept.length);
        for (const one of newest.values())
          assert.deepEqual(cache.get(one.number), kept.includes(one) ? one : undefined);
      }
    }),
    { seed: 7, numRuns: 200 },
  ));

test('past 75,000 tickets those that expire first go, even where many expire at once', async () => {
  const cache = await openCache(memoryStorage());
  const [sample] = fc.sample(ticket, { seed: 7, numRuns: 1 });
  const tickets = Array.from({ length: 75_001 }, (_, number) => ({
    ...sample,
    number,
    validUntil: number === 0 ? NOW + 1 : NOW,
  }));
  cache.advance('service', tickets, PAGE);
  await cache.save();
  assert.equal(cache.store.getState().count, 67_500);
  assert.deepEqual(
    [0, 1, 7501, 7502, 75_000].map((number) => Boolean(cache.get(number))),
    [true, false, false, true, true],
  );
});
