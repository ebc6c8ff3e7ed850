import { useState } from 'react';
import { useWork } from '../useWork.js';
import { useLiveStatus } from './useSales.js';

/** One of the session's tickets, from the list that it was opened from, and its voiding. */
export function useSoldTicket(id) {
  const { reads, desk } = useWork();
  const [ticket, setTicket] = useState(() => reads.find('sales', id)?.body);
  const statusOf = useLiveStatus();
  return {
    ticket: ticket && { ...ticket, status: statusOf(ticket) },
    voidFor: async (reason) => setTicket(await desk.voidTicket(id, reason)),
  };
}
