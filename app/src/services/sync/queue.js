import { MAX_SYNC_BATCH } from '@fleet-ticketing/rules/sync';
import { Failure } from '../failure.js';
import { createJournal } from './journal.js';

const BACKOFF_MS = [5000, 30_000, 120_000, 600_000];

export const isPending = (operation) => operation.state === 'pending';

const onWire = ({ id, kind, payload, createdAt }) => ({ id, kind, payload, createdAt });

/**
 * One user's queue of offline operations: stored before shown, and sent in creation order.
 * @param {object} parts `onAnswered(operations, results)` hears of a batch that the server settled, before it is recorded
 */
export function createQueue({
  api,
  shelf,
  clock,
  connection,
  newId,
  onAnswered,
  isShown,
  backoff = BACKOFF_MS,
}) {
  const journal = createJournal({ shelf, clock, isShown });
  const operations = () => journal.store.getState().operations;
  const held = new Set();
  let failures = 0;
  let retryTimer = null;
  let sending = null;
  let closed = false;

  /** Nothing overtakes a held operation. */
  function nextBatch() {
    const pending = operations().filter(isPending);
    const firstHeld = pending.findIndex(({ id }) => held.has(id));
    return pending.slice(0, firstHeld < 0 ? MAX_SYNC_BATCH : Math.min(firstHeld, MAX_SYNC_BATCH));
  }

  async function sendBatch(batch) {
    const results = await api.sync(batch.map(onWire)).catch(() => null);
    if (closed) return false;
    const answered = batch.every(({ id }, index) => results?.[index]?.id === id);
    const outcome = ({ state, code, reason, facts }) => ({
      state,
      settledAt: clock.now(),
      ...(state === 'rejected' && { rejectReason: reason, refusal: { code, facts } }),
    });
    if (answered) await onAnswered(batch, results);
    const changes = batch.map(({ id, attempts }, index) => [
      id,
      { attempts: attempts + 1, ...(answered && outcome(results[index])) },
    ]);
    await journal.update(new Map(changes));
    return answered;
  }

  async function sendAll() {
    clearTimeout(retryTimer);
    retryTimer = null;
    let answered = true;
    // The turn lets `send` note this run before it can end.
    await null;
    for (let batch = nextBatch(); answered && !closed && batch.length > 0; batch = nextBatch()) {
      answered = await sendBatch(batch);
      failures = answered ? 0 : failures + 1;
    }
    sending = null;
    if (!answered && !closed) retryTimer = setTimeout(retry, backoff[Math.min(failures, backoff.length) - 1]);
    return answered;
  }

  /** Sends now, whatever the backoff and the network seem to say. Resolves to whether the server answered. */
  const send = () => (sending ??= sendAll());

  function retry() {
    retryTimer = null;
    sendIfDue();
  }

  /** Sends unless the backoff is running or the server is known to be out of reach. */
  async function sendIfDue() {
    if (retryTimer === null && connection.store.getState().online) await send();
  }

  async function addAll(drafts, { hold = false } = {}) {
    if (closed) throw new Failure('signed_out');
    const complete = drafts.map(({ id = newId(), at = clock.now(), ...draft }) => ({
      ...draft,
      id,
      createdAt: new Date(at).toISOString(),
    }));
    if (hold) for (const { id } of complete) held.add(id);
    await journal.append(complete);
    if (!hold) sendIfDue();
  }

  return {
    store: journal.store,
    operations,
    counter: journal.counter,
    load: journal.load,
    send,
    sendIfDue,
    addAll,
    /** Queues `{kind, payload}`, with any `note` that screens need of it. With `hold` it waits for `release`. */
    add: (draft, options) => addAll([draft], options),
    amend: (id, changes) => journal.update(new Map([[id, changes]])),
    release(id) {
      if (held.delete(id)) sendIfDue();
    },
    dismiss: (ids) => journal.update(new Map(ids.map((id) => [id, null]))),
    /** "The queue goes first": resolves once all that is queued now has been answered, and throws otherwise. */
    async drain() {
      const last = journal.counter();
      await send();
      if (operations().some((one) => isPending(one) && one.place <= last)) throw new Failure('queue_unsent');
    },
    close() {
      closed = true;
      clearTimeout(retryTimer);
    },
  };
}
