import { digestCode, readCode } from '@fleet-ticketing/rules/ticketCode';
import { Failure } from '../failure.js';
import { createAttempts } from '../sync/attempts.js';
import { cachedTicket } from './cachedTicket.js';

// Storing a new ticket takes a slow phone longer than painting the QR, which goes first.
const AFTER_PAINT_MS = 250;
// The list is stored as one value after each sale. Past this it is fetched anew, which cuts it back to a page.
const MAX_LISTED = 300;

/** The conductor's online work: selling, voiding, and opening and closing the session. */
export function createDesk({ api, shelf, reads, cache, queue, newId, settleAgainMs }) {
  const remember = (ticket) =>
    cache.put([cachedTicket(ticket.id, digestCode(readCode(ticket.qrPayload)), ticket)]);

  /** Caches and lists a new ticket, so that it can be checked and shown again even if the network goes now. */
  function keep(ticket) {
    remember(ticket);
    reads.warm('session');
    const params = { id: ticket.sessionId };
    const listed = reads.peek('sales', params);
    if (!listed || listed.body.items.some(({ id }) => id === ticket.id)) return;
    const items = [ticket, ...listed.body.items];
    reads.put('sales', params, { ...listed.body, items }, listed.askedAt);
    if (items.length > MAX_LISTED) reads.warm('sales', params);
  }

  let keeping;
  const sale = createAttempts({
    name: 'sale',
    shelf,
    newId,
    settleAgainMs,
    send: (request, key) => api.sell(request, key),
    settle: (key) => api.settleSale(key),
    onDone: (ticket) => (keeping = setTimeout(keep, AFTER_PAINT_MS, ticket)),
  });

  return {
    sale,
    close: () => clearTimeout(keeping),

    /** Sells, or throws the refusal. What was refused for being out of date is brought up to date. */
    async sell(request) {
      try {
        await sale.submit(request);
      } catch (failure) {
        if (failure.code === 'price_changed') {
          const priced = (fare) => (fare.name === request.fareProduct ? { ...fare, ...failure.facts } : fare);
          reads.amend('fares', priced);
        }
        if (failure.definite) reads.refresh();
        throw failure;
      }
    },

    async voidTicket(id, reason) {
      await queue.drain();
      const ticket = await api.voidTicket(id, reason).finally(reads.refresh);
      reads.amend('sales', (old) => (old.id === id ? ticket : old));
      remember(ticket);
      reads.warm('session');
      if (sale.store.getState().record?.id === id) sale.reset();
      return ticket;
    },

    async openSession(opening) {
      const session = await api.openSession(opening).catch((failure) => {
        // After a lost reply, or on another phone, the session may be open already.
        reads.warm('session');
        throw failure;
      });
      reads.put('session', undefined, { session });
    },

    /** Closes only when the server has every movement and the conductor knows of every sale, so that the cash adds up. */
    async closeSession(id, countedClose) {
      await sale.resolveDoubt();
      if (sale.isUntold()) throw new Failure('sale_in_doubt');
      await queue.drain();
      const session = await api.closeSession(id, countedClose);
      sale.reset();
      reads.put('session', undefined, { session: null });
      return session;
    },
  };
}
