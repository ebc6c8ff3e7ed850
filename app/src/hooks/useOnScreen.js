import { useIsFocused } from '@react-navigation/native';
import { useSignInStore } from '../stores/signIn.js';

/** Whether the user can see this screen. A focused screen may still be in the background, or under the lock. */
export function useOnScreen() {
  const uncovered = useSignInStore((state) => state.inFront && !state.locked);
  return useIsFocused() && uncovered;
}
