import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '#rules/refusal';
import { prepared } from '../db/prepared.js';

export const TOKEN_LIFE_MS = 30 * 24 * 3_600_000;

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

const tokenHash = (authorization) => hashSecret(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '');

const selectUser = prepared((db, $) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'companyId', 'users.name', 'roles', 'timeZone', 'paymentMethods'])
    .where('hash', '=', $.hash)
    .where('expiresAt', '>', $.now)
    .where('disabledAt', 'is', null),
);

/** The caller behind an Authorization header. It is read on every call, so a revocation holds at once. */
export async function userOfToken(store, authorization, now) {
  const user = await selectUser(store, { hash: tokenHash(authorization), now });
  if (!user) throw new Refusal('signed_out');
  user.roles = JSON.parse(user.roles);
  user.paymentMethods = JSON.parse(user.paymentMethods);
  return user;
}

export async function issueToken({ db }, userId, now) {
  const token = newSecret();
  await db.deleteFrom('tokens').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
  await db
    .insertInto('tokens')
    .values({ hash: hashSecret(token), userId, expiresAt: now + TOKEN_LIFE_MS })
    .execute();
  return token;
}

export function revokeToken({ db }, authorization) {
  return db.deleteFrom('tokens').where('hash', '=', tokenHash(authorization)).execute();
}

/** Ends every sign-in of a user, on all phones. */
export function revokeTokensOf({ db }, userId) {
  return db.deleteFrom('tokens').where('userId', '=', userId).execute();
}
