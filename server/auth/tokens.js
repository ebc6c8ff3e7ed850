import { hash, randomBytes } from 'node:crypto';

export const TOKEN_LIFE_MS = 30 * 24 * 3_600_000;

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

export const tokenHash = (authorization) => hashSecret(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '');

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
