import { useEffect, useState } from 'react';
import { newSecret } from '../services/device/ids.js';
import { openSignInPage, returnAddress, watchReturns } from '../services/device/signInBrowser';
import { createSingleSignOn } from '../services/singleSignOn.js';
import { connectCompany, setCompany } from '../stores/company.js';
import { phoneShelf, publicApi } from '../stores/phone.js';
import { admit, useSignInStore } from '../stores/signIn.js';
import { useAction } from './useAction.js';

const singleSignOn = createSingleSignOn({ api: publicApi, shelf: phoneShelf, newSecret, returnAddress });

async function finishSingleSignOn(address) {
  const granted = address && (await singleSignOn.finish(address));
  if (granted) await admit(granted);
}

export const useCompanyConnect = () => connectCompany;

/** The ways to sign in to a company. */
export function useSignIn(company) {
  const [ssoFailure, setSsoFailure] = useState(null);
  useEffect(() => watchReturns((address) => finishSingleSignOn(address).catch(setSsoFailure)), []);

  return {
    expiredEmail: useSignInStore((state) => state.expired),
    ssoFailure,
    withPassword: async (credentials) => admit(await publicApi.signIn(credentials)),
    withSso: useAction(() => {
      setSsoFailure(null);
      return singleSignOn
        .begin(company.id)
        .then(openSignInPage)
        .then(finishSingleSignOn)
        .catch(setSsoFailure);
    }),
    changeCompany: useAction(() => {
      useSignInStore.setState({ expired: null });
      return setCompany(null);
    }),
  };
}
