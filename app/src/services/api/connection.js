import { createStore } from 'zustand/vanilla';

/** A reply within this time is quick. A check waits no longer than this for the server before the cache decides. */
const QUICK_MS = 700;
/** A wait shorter than this is not shown. Drawing it would only flicker, and hold up the answer. */
export const UNNOTICED_MS = 150;
const PROBE_EVERY_MS = 3000;

/**
 * What is known of the way to the server. The phone's own word is a hint; the server's answers decide.
 * State: `linked` (the phone has some network), `online` (the server answers), `slow` (but not quickly).
 * @param {() => Promise<unknown>} probe a light call that resolves if the server answers
 */
export function createConnection({ probe, clock, quickMs = QUICK_MS }) {
  const store = createStore(() => ({ linked: true, online: true, slow: false }));
  const update = (next) => {
    if (Object.keys(next).some((name) => next[name] !== store.getState()[name])) store.setState(next);
  };
  let answers = 0;
  let probing = false;
  let closed = false;
  let timer;

  // One lost request is no outage, so a silence is checked before the app calls itself offline.
  async function verify() {
    if (probing || closed) return;
    probing = true;
    clearTimeout(timer);
    const before = answers;
    try {
      await probe();
      update({ linked: true, online: true });
    } catch {
      if (answers === before) update({ online: false });
    }
    probing = false;
    if (!store.getState().online && !closed) timer = setTimeout(verify, PROBE_EVERY_MS);
  }

  return {
    store,
    quickMs,
    silence: verify,
    answer({ serverTime, sentAt }) {
      answers += 1;
      const took = Date.now() - sentAt;
      clock.correct(serverTime, took);
      update({ linked: true, online: true, ...(took < quickMs && { slow: false }) });
    },
    markSlow: () => update({ slow: true }),
    setLinked(linked) {
      if (linked === store.getState().linked) return;
      update({ linked, online: linked });
      verify();
    },
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
