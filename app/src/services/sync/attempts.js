import { createStore } from 'zustand/vanilla';

const SETTLE_AGAIN_MS = 3000;
const IDLE = { phase: 'idle', request: null, record: null, recovered: false };

/**
 * Makes something exactly once: a sale, a booking, a payment. The attempt's key and request are stored before it is
 * sent. Without a clear answer it is never sent again; it is settled, which also stops a request still on its way.
 *
 * `phase` is "idle", "sending", "doubt", "done" (with `record`) or "undone" (settled as not made).
 * `recovered` marks an outcome that was learnt by settling.
 */
export function createAttempts({
  name,
  shelf,
  newId,
  send,
  settle,
  onDone,
  settleAgainMs = SETTLE_AGAIN_MS,
}) {
  const store = createStore(() => IDLE);
  const slot = `attempt:${name}`;
  let key = null;
  let settling = null;
  let timer;
  let closed = false;
  let told = true;

  // If this fails, the next start settles the key once more and reports the same outcome.
  const forget = () => shelf.remove([slot]).catch(() => {});

  function conclude(record, recovered) {
    if (closed) return;
    told = false;
    store.setState({ phase: record ? 'done' : 'undone', record, recovered });
    if (record) onDone?.(record);
  }

  async function settleOnce() {
    clearTimeout(timer);
    const outcome = await settle(key).then(
      (record) => ({ record }),
      () => null,
    );
    settling = null;
    if (outcome) conclude(outcome.record, true);
    else if (!closed) timer = setTimeout(resolveDoubt, settleAgainMs);
  }

  /** Asks the server what became of an attempt in doubt. It is asked again by itself until it answers. */
  async function resolveDoubt() {
    if (store.getState().phase === 'doubt' && !closed) await (settling ??= settleOnce());
  }

  return {
    store,
    resolveDoubt,

    async load() {
      const attempt = await shelf.get(slot);
      if (!attempt) return;
      key = attempt.key;
      store.setState({ phase: 'doubt', request: attempt.request });
    },

    /** Does nothing while an earlier attempt is open, so a second tap is harmless. Throws a definite refusal. */
    async submit(request) {
      if (!['idle', 'undone'].includes(store.getState().phase)) return;
      store.setState({ ...IDLE, phase: 'sending', request });
      told = true;
      key = newId();
      let sent = false;
      let record;
      try {
        await shelf.set(slot, { key, request });
        sent = true;
        record = await send(request, key);
      } catch (failure) {
        if (sent && !failure.definite) {
          store.setState({ phase: 'doubt' });
          return resolveDoubt();
        }
        await forget();
        store.setState(IDLE);
        throw failure;
      }
      conclude(record, false);
    },

    /** The outcome has been on screen, so a restart need not tell it again. */
    async seen() {
      if (told) return;
      told = true;
      await forget();
    },

    /** Whether something may have been made that the user has not been told of. */
    isUntold() {
      const { phase } = store.getState();
      return phase === 'sending' || phase === 'doubt' || (phase === 'done' && !told);
    },

    /** Clears an outcome, to make room for the next attempt. */
    reset() {
      if (!['done', 'undone'].includes(store.getState().phase)) return;
      told = true;
      forget();
      store.setState(IDLE);
    },

    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
