import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAction } from './useAction.js';
import { useSoon } from './useSoon.js';
import { useWork } from './useWork.js';

const STATES = ['rejected', 'pending', 'confirmed'];
const SAMPLE = 'position.sample';

/** The queue's rows, newest first. All the position samples in one state are one row. */
function rowsOf(operations) {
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

function countRows(operations, state) {
  let [rows, samples] = [0, 0];
  for (const operation of operations) {
    if (operation.state !== state) continue;
    if (operation.kind === SAMPLE) samples = 1;
    else rows += 1;
  }
  return rows + samples;
}

const countsOf = ({ operations }) => ({
  pending: countRows(operations, 'pending'),
  rejected: countRows(operations, 'rejected'),
});

/** What the header's badge counts. */
export const useQueueBadge = () => useSoon(useWork().queue.store, countsOf);

/** Whether storage refused the queue's last write. */
export const useQueueUnsaved = () => useStore(useWork().queue.store, (state) => state.unsaved);

export function useSyncCentre() {
  const { queue } = useWork();
  const operations = useStore(queue.store, (state) => state.operations);
  const sections = useMemo(() => {
    const rows = rowsOf(operations);
    const all = STATES.map((state) => ({ state, data: rows.filter((row) => row.state === state) }));
    return all.filter(({ data }) => data.length > 0);
  }, [operations]);

  return {
    sections,
    // Order is kept, so retrying one operation sends those before it too.
    retry: useAction(queue.drain),
    dismiss: (row) => queue.dismiss(row.ids),
  };
}
