import { Refusal } from '#rules/refusal';
import { companyLookup, signIn } from '#rules/schemas';
import { findCompany, showCompany, tidyProductNumber } from '../companies/companies.js';
import { describeAccount, findAccount, tidyEmail } from './accounts.js';
import { passwordMatches } from './passwords.js';
import { guessGuard } from './throttle.js';
import { issueToken, revokeToken } from './tokens.js';

async function lookUpCompany({ store, request, query, now }) {
  const target = tidyProductNumber(query.productNumber);
  const guard = guessGuard(store, { kind: 'lookup', address: request.ip, target, now });
  await guard.refuseIfSpent();
  const company = await findCompany(store, 'productNumber', target);
  if (!company) {
    await guard.failed();
    throw new Refusal('company_not_found');
  }
  await store.write(guard.succeeded);
  return showCompany(company);
}

async function signInWithPassword({ store, request, body, now }) {
  const target = [body.companyId, tidyEmail(body.email)];
  const guard = guessGuard(store, { kind: 'sign-in', address: request.ip, target, now });
  await guard.refuseIfSpent();
  const account = await findAccount(store, body.companyId, body.email);
  const matches = await passwordMatches(body.password, account?.passwordHash);
  // Guesses sent all at once pass the first look together.
  await guard.refuseIfSpent();
  if (!matches) {
    await guard.failed();
    throw new Refusal('wrong_credentials');
  }
  const token = await store.write(async (tx) => {
    await guard.succeeded(tx);
    return issueToken(tx, account.id, now);
  });
  return { token, ...(await describeAccount(store, account.id, now)) };
}

async function signOut({ store, request }) {
  await store.write((tx) => revokeToken(tx, request.headers.authorization));
  return {};
}

export const authRoutes = [
  { method: 'GET', url: '/company/lookup', access: 'public', query: companyLookup, handle: lookUpCompany },
  { method: 'POST', url: '/auth/login', access: 'public', body: signIn, handle: signInWithPassword },
  { method: 'POST', url: '/auth/logout', access: 'user', handle: signOut },
  {
    method: 'GET',
    url: '/me',
    access: 'user',
    handle: ({ store, user, now }) => describeAccount(store, user.id, now),
  },
];
