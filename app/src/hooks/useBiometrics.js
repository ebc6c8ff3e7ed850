import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmOwner, hasBiometrics } from '../services/device/biometrics';
import { signOut, useSignInStore } from '../stores/signIn.js';
import { useAction } from './useAction.js';
import { usePreference } from './usePreference.js';

/** Biometric unlock: off until chosen, and offered once, on a later open of the app. */
export function useBiometrics() {
  const { t } = useTranslation();
  const [enabled, choose] = usePreference('biometric');
  const reopened = useSignInStore((state) => state.reopened);
  const [available, setAvailable] = useState(false);
  useEffect(() => void hasBiometrics().then(setAvailable, () => {}), []);

  return {
    available,
    enabled: Boolean(enabled),
    offered: available && reopened && enabled === undefined,
    // It is turned on only once it has been seen to work.
    set: useAction(async (wanted) => choose(wanted && (await confirmOwner(t('lock.prompt'))))),
  };
}

/** The ways past the lock. It asks for the owner as soon as it shows. */
export function useLock() {
  const { t } = useTranslation();
  const unlock = useAction(async () => {
    if (await confirmOwner(t('lock.prompt'))) useSignInStore.setState({ locked: false });
  });
  const [askOnce] = useState(() => unlock.run);
  useEffect(() => void askOnce(), [askOnce]);
  return { unlock, withPassword: useAction(signOut) };
}
