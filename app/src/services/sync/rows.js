import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

// The Sync centre shows a row for each operation, but one for all the position samples in a state.
const SAMPLE = 'position.sample';
// An online scan is pending for an instant, which is not worth a flicker of the badge, nor the time to draw it.
const BEHIND_MS = 200;

/** The queue's rows, newest first, each with the `ids` that it stands for. */
export function rowsOf(operations) {
  const samples = new Map();
  const rows = [];
  for (const operation of [...operations].reverse()) {
    const shared = operation.kind === SAMPLE && samples.get(operation.state);
    if (shared) shared.ids.push(operation.id);
    else rows.push({ ...operation, ids: [operation.id] });
    if (operation.kind === SAMPLE && !shared) samples.set(operation.state, rows.at(-1));
  }
  return rows;
}

/** A store of how many of a queue's rows are `pending` and `rejected`, a moment behind the queue. */
export function countRows(queue) {
  const count = (state) => rowsOf(queue.operations().filter((one) => one.state === state)).length;
  const counts = () => ({ pending: count('pending'), rejected: count('rejected') });
  const store = createStore(counts);
  let timer = null;
  function follow() {
    timer = null;
    const next = counts();
    if (!shallow(store.getState(), next)) store.setState(next);
  }
  queue.store.subscribe(() => (timer ??= setTimeout(follow, BEHIND_MS)));
  return store;
}
