import { createStore } from 'zustand/vanilla';
import { UNNOTICED_MS } from '../api/connection.js';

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
  let sending = false;
  const phase = () => (sending ? 'sending' : store.getState().phase);

  // If this fails, the next start settles the key once more and reports the same outcome.
  const forget = () => shelf.remove([slot]).catch(() => {});

  function conclude({ record, ...outcome }) {
    if (closed) return;
    told = false;
    store.setState({ phase: record ? 'done' : 'undone', record, ...outcome });
    if (record) onDone?.(record);
  }

  async function deliver(request) {
    let sent = false;
    try {
      await shelf.set(slot, { key, request });
      sent = true;
      return { record: await send(request, key) };
    } catch (failure) {
      const inDoubt = sent && !failure.definite;
      if (!inDoubt) await forget();
      return { failure, inDoubt };
    }
  }

  async function settleOnce() {
    clearTimeout(timer);
    const outcome = await settle(key).then(
      (record) => ({ record }),
      () => null,
    );
    settling = null;
    if (outcome) conclude({ ...outcome, recovered: true });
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
      if (!['idle', 'undone'].includes(phase())) return;
      [key, sending, told] = [newId(), true, true];
      const showWait = setTimeout(() => store.setState({ ...IDLE, phase: 'sending', request }), UNNOTICED_MS);
      const { record, failure, inDoubt } = await deliver(request);
      clearTimeout(showWait);
      sending = false;
      if (record) return conclude({ record, request, recovered: false });
      store.setState(inDoubt ? { ...IDLE, phase: 'doubt', request } : IDLE);
      if (!inDoubt) throw failure;
      await resolveDoubt();
    },

    /** The outcome has been on screen, so a restart need not tell it again. */
    async seen() {
      if (told) return;
      told = true;
      await forget();
    },

    /** Whether something may have been made that the user has not been told of. */
    isUntold() {
      return ['sending', 'doubt'].includes(phase()) || (phase() === 'done' && !told);
    },

    /** Clears an outcome, to make room for the next attempt. */
    reset() {
      if (!['done', 'undone'].includes(phase())) return;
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
