import * as oidc from 'openid-client';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Whether an identity provider may be at this address: HTTPS, or plain HTTP on this machine. */
export function isSafeIssuer(issuer) {
  if (!URL.canParse(issuer)) return false;
  const { protocol, hostname } = new URL(issuer);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname));
}

function discover({ ssoIssuer, ssoClientId, ssoClientSecret }) {
  const issuer = new URL(ssoIssuer);
  const authentication = ssoClientSecret ? oidc.ClientSecretBasic(ssoClientSecret) : oidc.None();
  const execute = LOOPBACK.includes(issuer.hostname) ? [oidc.allowInsecureRequests] : [];
  return oidc.discovery(issuer, ssoClientId, undefined, authentication, { execute, timeout: 5 });
}

/** The provider's sign-in page. It always asks who is there, since phones are shared. */
export async function signInAddress(company, { callback, state, verifier, nonce }) {
  return oidc.buildAuthorizationUrl(await discover(company), {
    redirect_uri: callback,
    scope: 'openid email',
    prompt: 'login',
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    state,
    nonce,
  }).href;
}

/** The e-mail that the provider vouches for, given the query that it sent back; null if it vouches for none. */
export async function provenEmail(company, { callback, state, verifier, nonce }, query) {
  const provider = await discover(company);
  const address = new URL(`${callback}?${new URLSearchParams(query)}`);
  const checks = { pkceCodeVerifier: verifier, expectedState: state, expectedNonce: nonce };
  const tokens = await oidc.authorizationCodeGrant(provider, address, checks);
  const claims = tokens.claims();
  const profile = claims.email ? claims : await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub);
  // A company's own directory often omits email_verified; only a provider's "no" is a no.
  return typeof profile.email === 'string' && String(profile.email_verified) !== 'false'
    ? profile.email
    : null;
}
