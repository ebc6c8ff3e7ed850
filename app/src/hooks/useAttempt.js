import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOnScreen } from './useOnScreen.js';
import { useWork } from './useWork.js';

/** The state of a sale, booking or payment that is made exactly once, with `submit`, `reset` and `resolveDoubt`. */
export function useAttempt(name) {
  const attempts = useWork().attempts[name];
  const state = useStore(attempts.store);
  const onScreen = useOnScreen();
  useEffect(() => {
    if (onScreen) attempts.seen();
  }, [attempts, onScreen, state.phase]);

  const { submit, reset, resolveDoubt } = attempts;
  return { ...state, submit, reset, resolveDoubt, outcome: () => attempts.store.getState() };
}
