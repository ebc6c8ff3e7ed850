import { Refusal } from '#rules/refusal';
import { hashSecret } from './tokens.js';

const WINDOW_MS = 10 * 60_000;
const FAMILIAR_MS = 90 * 24 * 3_600_000;

/** Failures allowed in a window: at one target from one address, from one address, and at one target. */
export const FAILURE_LIMITS = { pair: 10, address: 50, target: 50 };

/**
 * Slows the guessing of passwords and product numbers. A depot shares one address, so the limits on an address
 * and on a target spare an account or company that has been reached from that address before.
 * The counts are in the database, where every server process sees them.
 */
export function guessGuard(store, { kind, address, target, now }) {
  const key = (...parts) => hashSecret(JSON.stringify([kind, ...parts]));
  const counters = { pair: key(address, target), address: key(address, null), target: key(null, target) };
  const familiar = key(address, target, 'familiar');

  return {
    async refuseIfSpent() {
      const rows = await store.db
        .selectFrom('tallies')
        .select(['key', 'count'])
        .where('key', 'in', [familiar, ...Object.values(counters)])
        .where('expiresAt', '>', now)
        .execute();
      const counts = new Map(rows.map((row) => [row.key, row.count]));
      const limits = counts.has(familiar) ? ['pair'] : Object.keys(counters);
      if (limits.some((limit) => counts.get(counters[limit]) >= FAILURE_LIMITS[limit])) {
        throw new Refusal('too_many_failures');
      }
    },

    async failed() {
      await store.write(async ({ db }) => {
        await db.deleteFrom('tallies').where('expiresAt', '<=', now).execute();
        await db
          .insertInto('tallies')
          .values(
            Object.values(counters).map((counter) => ({
              key: counter,
              count: 1,
              expiresAt: now + WINDOW_MS,
            })),
          )
          .onConflict((row) =>
            row.column('key').doUpdateSet((eb) => ({ count: eb('tallies.count', '+', 1) })),
          )
          .execute();
      });
    },

    async succeeded({ db }) {
      const mark = { count: 0, expiresAt: now + FAMILIAR_MS };
      await db.deleteFrom('tallies').where('key', '=', counters.pair).execute();
      await db
        .insertInto('tallies')
        .values({ key: familiar, ...mark })
        .onConflict((row) => row.column('key').doUpdateSet(mark))
        .execute();
    },
  };
}
