import { useEffect } from 'react';
import { useOnline, useWork } from './useWork.js';

/** Fetches the reads that a workspace needs offline, whether or not their tabs are opened in time. */
export function useWarmReads(list) {
  const { reads } = useWork();
  const online = useOnline();
  useEffect(() => {
    if (online) for (const [name, params] of list) reads.warm(name, params);
  }, [reads, list, online]);
}

/** The tab on which a workspace opens, where that is not its first: Sell, for a sale that a restart left in doubt. */
export function useFirstTab(role) {
  const { attempts } = useWork();
  return role === 'conductor' && attempts.sale.store.getState().phase !== 'idle' ? 'Sell' : undefined;
}
