import { useMemo } from 'react';
import { useStore } from 'zustand';
import { rowsOf } from '../services/sync/rows.js';
import { useAction } from './useAction.js';
import { useWork } from './useWork.js';

const STATES = ['rejected', 'pending', 'confirmed'];

/** What the header's badge counts. */
export const useQueueBadge = () => useStore(useWork().badge);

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
