import { useCallback } from 'react';
import { useStore } from 'zustand';
import { toastFailure } from './useAction.js';
import { useWork } from './useWork.js';

/** One of the user's remembered choices, as `[value, choose]`. */
export function usePreference(name) {
  const { preferences } = useWork();
  const choose = useCallback(
    (value) => preferences.choose({ [name]: value }).catch(toastFailure),
    [preferences, name],
  );
  return [useStore(preferences.store, (state) => state[name]), choose];
}
