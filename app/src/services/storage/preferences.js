import { createStore } from 'zustand/vanilla';

const KEY = 'preferences';

/** One user's choices on this phone: `workspace`, `assignmentId`, `paymentMethod`, `paper`, `biometric`. */
export function createPreferences(shelf) {
  const store = createStore(() => ({}));
  return {
    store,
    load: async () => store.setState((await shelf.get(KEY)) ?? {}),
    /** The choice holds at once. The promise rejects if it could not be stored. */
    async choose(choices) {
      if (Object.entries(choices).every(([name, value]) => store.getState()[name] === value)) return;
      store.setState(choices);
      await shelf.set(KEY, store.getState());
    },
  };
}
