import { id, shape, text } from '#rules/fields';
import { Refusal } from '#rules/refusal';
import { findCompany } from '../companies/companies.js';
import { checked, malformed } from '../http/input.js';
import { describeAccount, findAccount } from './accounts.js';
import { provenEmail, signInAddress } from './oidc.js';
import { hashSecret, issueToken, newSecret } from './tokens.js';

const PHONE_RETURN = 'fleetticketing://sso';
const CALLBACK_PATH = '/auth/sso/callback';
const STEP_LIFE_MS = { state: 10 * 60_000, code: 2 * 60_000 };

const opening = shape({ companyId: id, returnTo: text(500), challenge: text(100) });
const closing = shape({ code: id, verifier: id });

function saveStep(store, kind, secret, facts, now) {
  const row = {
    hash: hashSecret(kind + secret),
    facts: JSON.stringify(facts),
    expiresAt: now + STEP_LIFE_MS[kind],
  };
  return store.write(async ({ db }) => {
    await db.deleteFrom('ssoSteps').where('expiresAt', '<=', now).execute();
    await db.insertInto('ssoSteps').values(row).execute();
  });
}

/** A step can be taken once. */
async function takeStep(store, kind, secret, now) {
  const row = await store.write(({ db }) =>
    db
      .deleteFrom('ssoSteps')
      .where('hash', '=', hashSecret(kind + secret))
      .where('expiresAt', '>', now)
      .returning('facts')
      .executeTakeFirst(),
  );
  if (!row) throw new Refusal('sso_failed');
  return JSON.parse(row.facts);
}

async function start({ store, settings, request, now }, { companyId, returnTo, challenge }) {
  const company = await findCompany(store, 'publicId', companyId);
  if (!company?.ssoIssuer) throw new Refusal('sso_not_set_up');
  const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
  if (returnTo !== PHONE_RETURN && returnTo !== `${origin}/`) throw malformed('returnTo', 'return_address');

  const flow = {
    callback: origin + CALLBACK_PATH,
    state: newSecret(),
    verifier: newSecret(),
    nonce: newSecret(),
  };
  const url = await signInAddress(company, flow).catch((error) => {
    request.log.warn({ err: error }, 'the identity provider cannot be reached');
    throw new Refusal('sso_unreachable');
  });
  await saveStep(store, 'state', flow.state, { flow, companyId, returnTo, challenge }, now);
  return { url };
}

/** The provider sends the browser here. The app gets a one-time code, which only its own verifier can redeem. */
async function callback({ store, request, reply, query, now }) {
  const { flow, companyId, returnTo, challenge } = await takeStep(store, 'state', query.state, now);
  const company = await findCompany(store, 'publicId', companyId);
  const email = await provenEmail(company, flow, query).catch((error) => {
    request.log.warn({ err: error }, 'the identity provider refused a sign-in');
    return null;
  });
  const account = email && (await findAccount(store, companyId, email));
  if (!account) return reply.redirect(`${returnTo}?ssoError=${email ? 'sso_no_account' : 'sso_failed'}`, 302);

  const code = newSecret();
  await saveStep(store, 'code', code, { userId: account.id, challenge }, now);
  return reply.redirect(`${returnTo}?ssoCode=${code}`, 302);
}

async function finish({ store, now }, { code, verifier }) {
  const { userId, challenge } = await takeStep(store, 'code', code, now);
  if (hashSecret(verifier) !== challenge) throw new Refusal('sso_failed');
  const token = await store.write((tx) => issueToken(tx, userId, now));
  return { token, ...(await describeAccount(store, userId, now)) };
}

export const ssoRoutes = [
  {
    method: 'POST',
    url: '/auth/sso',
    access: 'public',
    body: shape({}),
    handle: (call) =>
      'code' in call.body
        ? finish(call, checked(closing, call.body))
        : start(call, checked(opening, call.body)),
  },
  { method: 'GET', url: CALLBACK_PATH, access: 'public', query: shape({ state: id }), handle: callback },
];
