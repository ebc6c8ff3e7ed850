import { useMemo } from 'react';
import { readSearch, ticketNumber } from '@fleet-ticketing/rules/ticketCode';
import { statusAt } from '@fleet-ticketing/rules/verdict';
import { useCachedRead } from '../useCachedRead.js';
import { useNow } from '../useNow.js';
import { useWork } from '../useWork.js';

const LIVE_EVERY_MS = 5000;

function matching(tickets, search) {
  const { number, part } = readSearch(search);
  return tickets.filter(
    ({ id, qrPayload }) => ticketNumber(id) === number || (part && qrPayload.includes(part)),
  );
}

/** A ticket's status now. This phone's own checks and the feed may know of a use before the list does. */
export function useLiveStatus() {
  const { cache } = useWork();
  const now = useNow();
  return useMemo(
    () => (ticket) => {
      const cached = cache.get(ticketNumber(ticket.id));
      const { status } = cached?.version >= ticket.version ? cached : ticket;
      return statusAt({ status, validUntil: Date.parse(ticket.validUntil) }, now);
    },
    [cache, now],
  );
}

/** A session's tickets and totals. A search asks the server, and meanwhile looks through the tickets at hand. */
export function useSales(session, search) {
  const all = useCachedRead('sales', { id: session.id }, { everyMs: LIVE_EVERY_MS });
  const found = useCachedRead('sales', search ? { id: session.id, search } : null);
  const totals = useCachedRead('totals', { id: session.id }, { everyMs: LIVE_EVERY_MS });
  if (!search) return { tickets: all, totals };
  if (found.data || !all.data) return { tickets: found, totals };
  return {
    tickets: { ...all, loadMore: undefined, data: { items: matching(all.data.items, search) } },
    totals,
  };
}
