import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { after, before, describe, test } from 'node:test';
import Provider from 'oidc-provider';
import { assertRefused } from '../testing/company.js';
import { suiteDepot } from '../testing/depot.js';
import { freePort, runCommand } from '../testing/processes.js';

/** A real OpenID provider on loopback, which signs in whoever `directory.person` is. */
async function startProvider(callback, directory) {
  const port = await freePort();
  const issuer = `http://127.0.0.1:${port}`;
  const provider = new Provider(issuer, {
    clients: [{ client_id: 'fleet', client_secret: 'shh', redirect_uris: [callback] }],
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    findAccount: (context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, ...directory.person }),
    }),
  });
  const answer = provider.callback();
  const listener = createServer(async (request, response) => {
    if (!request.url.startsWith('/interaction')) return answer(request, response);
    const grant = new provider.Grant({ accountId: 'someone', clientId: 'fleet' });
    grant.addOIDCScope('openid email');
    const result = { login: { accountId: 'someone' }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }).listen(port, '127.0.0.1');
  return { issuer, close: () => listener.close() };
}

describe('single sign-on', () => {
  const depot = suiteDepot();
  const directory = {};
  let [company, provider] = [];
  before(async () => {
    const { world } = depot;
    company = await world.addCompany();
    provider = await startProvider(`${world.url}/auth/sso/callback`, directory);
    const env = { DATABASE_URL: world.databaseUrl, SSO_CLIENT_SECRET: 'shh' };
    const args = [
      'company',
      'sso',
      '--company',
      company.productNumber,
      '--issuer',
      provider.issuer,
      '--client-id',
      'fleet',
    ];
    assert.equal((await runCommand(env, ...args)).code, 0);
  });
  after(() => provider.close());

  async function signOn(t, person) {
    directory.person = person;
    const phone = await depot.phone(t, { otherHost: provider.issuer });
    await phone.connect(company.productNumber);
    await phone.tap('Use single sign-on');
    return phone;
  }

  test('an existing account is signed in, and no code stays in the address', async (t) => {
    const phone = await signOn(t, { email: 'Ana@test.example', email_verified: true });
    await phone.see('1 Harbour');
    assert.equal(phone.page.url(), `${depot.world.url}/`);
  });

  test('an unknown or unverified e-mail is not', async (t) => {
    await (
      await signOn(t, { email: 'stranger@test.example', email_verified: true })
    ).see(/^This company has no account/);
    await (
      await signOn(t, { email: 'ana@test.example', email_verified: false })
    ).see(/^Single sign-on did not succeed/);
  });

  test("a phone's one-time code works once, only with its verifier, and goes only to the app", async (t) => {
    directory.person = { email: 'ana@test.example' };
    const step = (body) => depot.world.anyone.call('POST', '/auth/sso', body);
    const opening = {
      companyId: company.id,
      challenge: createHash('sha256').update('verifier').digest('base64url'),
    };
    const { context } = await depot.phone(t);
    async function codeFromProvider() {
      let { url } = (await step({ ...opening, returnTo: 'fleetticketing://sso' })).body;
      while (url.startsWith('http'))
        url = new URL((await context.request.get(url, { maxRedirects: 0 })).headers().location, url).href;
      return new URL(url).searchParams.get('ssoCode');
    }
    await assertRefused(step({ ...opening, returnTo: 'https://elsewhere.example/' }), 400, 'malformed');
    await assertRefused(step({ code: await codeFromProvider(), verifier: 'other' }), 401, 'sso_failed');
    const closing = { code: await codeFromProvider(), verifier: 'verifier' };
    assert.equal((await step(closing)).body.user.displayName, 'Ana');
    await assertRefused(step(closing), 401, 'sso_failed');
  });
});
