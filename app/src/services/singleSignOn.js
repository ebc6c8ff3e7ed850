import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Failure } from './failure.js';

const KEY = 'singleSignOn';

function challengeOf(verifier) {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(verifier))));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Single sign-on through our server. The way back carries only a one-time code, which is worth nothing without the
 * verifier kept here. It is kept in storage, as the app may be ended while the browser is in front.
 */
export function createSingleSignOn({ api, shelf, newSecret, returnAddress }) {
  const taken = new Set();
  return {
    /** The address of the company's sign-in page. */
    async begin(companyId) {
      const verifier = newSecret();
      await shelf.set(KEY, verifier);
      return (
        await api.singleSignOn({ companyId, returnTo: returnAddress(), challenge: challengeOf(verifier) })
      ).url;
    },

    /** The sign-in that a return address holds. Null if it holds none, or has already come by another way. */
    async finish(address) {
      const [, field, value] = /[?&]sso(Code|Error)=([\w-]+)/.exec(address) ?? [];
      if (!field || (field === 'Code' && taken.has(value))) return null;
      taken.add(value);
      const verifier = await shelf.get(KEY);
      if (!verifier) return null;
      await shelf.remove([KEY]);
      if (field === 'Error') throw new Failure(value === 'sso_no_account' ? value : 'sso_failed');
      return api.singleSignOn({ code: value, verifier });
    },
  };
}
