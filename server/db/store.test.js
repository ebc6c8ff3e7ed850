import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#rules/refusal';
import { newDatabase, onEachDatabase } from '../../testing/databases.js';
import { outcomeOf } from '../sync/outcomes.js';
import { prepared } from './prepared.js';
import { openStore } from './store.js';

const take = prepared((db, $) => db.insertInto('seats').values({ number: $.number }));
const highest = prepared((db) => db.selectFrom('seats').select((eb) => eb.fn.max('number').as('number')));

onEachDatabase('a transaction', (dialect) => {
  async function withSeats(t) {
    const store = await openStore(await newDatabase(dialect));
    t.after(() => store.close());
    await store.write((tx) => tx.run('create table seats (number integer primary key)'));
    const taken = async () =>
      (await store.run('select number from seats order by 1')).map(({ number }) => number);
    return { store, taken };
  }

  const takeTwice = async (tx) => {
    await take(tx, { number: 2 });
    await take(tx, { number: 2 });
  };
  const faults = {
    'as its last statement': takeTwice,
    'before a read': (tx) => takeTwice(tx).then(() => highest(tx, {})),
    'before a built query': (tx) => takeTwice(tx).then(() => tx.db.selectFrom('seats').selectAll().execute()),
    'before a refusal that is kept': (tx) =>
      outcomeOf(tx.savepoint(() => takeTwice(tx).then(() => Promise.reject(new Refusal('forbidden'))))),
  };
  for (const [when, fault] of Object.entries(faults)) {
    test(`with a write that fails ${when} throws that failure, keeps nothing, and spoils no other`, async (t) => {
      const { store, taken } = await withSeats(t);
      const failing = store.write((tx) => take(tx, { number: 1 }).then(() => fault(tx)));
      await assert.rejects(failing, /unique/i);
      await store.write((tx) => take(tx, { number: 3 }));
      assert.deepEqual(await taken(), [3]);
    });
  }

  test('reads, behind a lock, what its last holder wrote', async (t) => {
    const { store, taken } = await withSeats(t);
    async function takeNext(tx) {
      await tx.lock('company', 1);
      const { number } = await highest(tx, {});
      await sleep(2);
      await take(tx, { number: number + 1 });
    }
    const seats = Array.from({ length: 20 }, (_, index) => index + 1);
    await Promise.all(seats.map(() => store.write(takeNext)));
    assert.deepEqual(await taken(), seats);
  });
});
