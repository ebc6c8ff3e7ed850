import DataLoader from 'dataloader';
import { Refusal } from '#rules/refusal';
import { prepared } from '../db/prepared.js';
import { tokenHash } from './tokens.js';

export const MAX_READ_AT_ONCE = 16;

const selectUsers = (count) =>
  prepared(
    (db, $) => {
      const hashes = Array.from({ length: count }, (_, index) => $[index]);
      return db
        .selectFrom('tokens')
        .innerJoin('users', 'users.id', 'tokens.userId')
        .innerJoin('companies', 'companies.id', 'users.companyId')
        .select(['hash', 'users.id', 'companyId', 'users.name', 'roles', 'timeZone', 'paymentMethods'])
        .where('hash', 'in', hashes)
        .where('expiresAt', '>', $.now)
        .where('disabledAt', 'is', null);
    },
    { all: true },
  );

const asCaller = ({ id, companyId, name, roles, timeZone, paymentMethods }) => ({
  id,
  companyId,
  name,
  roles: JSON.parse(roles),
  timeZone,
  paymentMethods: JSON.parse(paymentMethods),
});

/**
 * Gives a function from an Authorization header to its caller. Calls that arrive together share a query. Nothing is
 * cached, so a revocation holds at once.
 */
export function callersIn(store, clock) {
  const selects = [];
  async function read(hashes) {
    const select = (selects[hashes.length] ??= selectUsers(hashes.length));
    const rows = await select(store, { ...hashes, now: clock() });
    return hashes.map((hash) => rows.find((row) => row.hash === hash));
  }
  const loader = new DataLoader(read, {
    cache: false,
    maxBatchSize: MAX_READ_AT_ONCE,
    batchScheduleFn: setImmediate,
  });

  return async (authorization) => {
    const row = await loader.load(tokenHash(authorization));
    if (!row) throw new Refusal('signed_out');
    return asCaller(row);
  };
}
