import { useEffect } from 'react';
import { AppState } from 'react-native';
import { connection } from '../stores/phone.js';
import { refreshAccount, restore, useSignInStore } from '../stores/signIn.js';

// Sharing a receipt puts the app in the background too, and should not end at a lock.
const RELOCK_AFTER_MS = 60_000;

/** Loads the stored sign-in, and keeps it current as the app and the network come and go. */
export function useLifecycle() {
  useEffect(() => {
    restore().then(() => {
      refreshAccount();
      // Tracking starts only in front, and the app may have got there before there was a screen to hear of it.
      useSignInStore.getState().work?.tracker.reconcile();
    });
    let leftAt = null;
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        leftAt = Date.now();
        useSignInStore.setState({ inFront: false });
      }
      if (state !== 'active') return;
      const { work } = useSignInStore.getState();
      // The distance counts either way, so that setting the clock back opens no lock.
      const longAway = leftAt !== null && Math.abs(Date.now() - leftAt) > RELOCK_AFTER_MS;
      if (longAway && work?.preferences.store.getState().biometric) useSignInStore.setState({ locked: true });
      useSignInStore.setState({ inFront: true });
      leftAt = null;
      refreshAccount();
      work?.catchUp();
      work?.tracker.reconcile();
    });
    const unwatch = connection.store.subscribe(
      (state, before) => state.online && !before.online && refreshAccount(),
    );
    return () => {
      appState.remove();
      unwatch();
    };
  }, []);

  const { ready, failure, work, locked } = useSignInStore();
  return { ready, failure, signedIn: Boolean(work), locked, retry: restore };
}
