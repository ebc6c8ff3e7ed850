import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { makeSecret } from '#rules/ticketCode';

// One of OWASP's equivalent scrypt settings: the one that needs 16 MB a hash, so a depot can sign in at once.
const COST = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password, salt, cost) => promisify(scrypt)(password.normalize('NFC'), salt, 32, cost);

/** A password that can be read out and typed on a phone. */
export const randomPassword = () => makeSecret(randomInt).toLowerCase().match(/.{5}/g).join('-');

/** The stored form names its cost, so the cost can rise without locking anyone out. */
export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join(':');
}

/** Takes as long for a missing account as for a wrong password, so timing does not list a company's staff. */
export async function passwordMatches(password, stored) {
  if (!stored) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = stored.split(':');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
