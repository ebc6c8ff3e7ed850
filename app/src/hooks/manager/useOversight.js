import { useAction } from '../useAction.js';
import { useCachedRead } from '../useCachedRead.js';
import { useWork } from '../useWork.js';

const LIVE_EVERY_MS = 15_000;

/** A manager's list, and `act`, which makes a call and shows the record that it returns. */
function useLiveList(name) {
  const { api, reads } = useWork();
  return {
    read: useCachedRead(name, undefined, { everyMs: LIVE_EVERY_MS }),
    async act(call) {
      try {
        const record = await call(api);
        reads.amend(name, (old) => (old.id === record.id ? record : old));
      } finally {
        reads.refresh();
      }
    },
  };
}

export function useAlerts() {
  const { read, act } = useLiveList('alerts');
  return { read, acknowledge: useAction((id) => act((api) => api.acknowledge(id))) };
}

export function useApprovals() {
  const { read, act } = useLiveList('approvals');
  return { read, decide: (id, decision) => act((api) => api.decide(id, decision)) };
}

export const useFleet = () => useLiveList('vehicles').read;
