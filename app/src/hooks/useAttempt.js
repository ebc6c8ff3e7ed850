import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOnScreen } from './useOnScreen.js';
import { useWork } from './useWork.js';

// An outcome counts as told once there has been time to see it. After a kill before that, it is told again.
const GLANCE_MS = 400;

/** The state of a sale, booking or payment that is made exactly once, with `submit`, `reset` and `resolveDoubt`. */
export function useAttempt(name) {
  const attempts = useWork().attempts[name];
  const state = useStore(attempts.store);
  const onScreen = useOnScreen();
  useEffect(() => {
    const timer = onScreen && setTimeout(attempts.seen, GLANCE_MS);
    return () => clearTimeout(timer);
  }, [attempts, onScreen, state]);

  const { submit, reset, resolveDoubt } = attempts;
  return { ...state, submit, reset, resolveDoubt, outcome: () => attempts.store.getState() };
}
