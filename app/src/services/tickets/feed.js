import { cachedTicket } from './cachedTicket.js';
import { isUnanswered } from './scans.js';

const PULL_EVERY_MS = 4000;

/** Keeps the ticket cache in step with the change feed of the service that it follows. */
export function createFeed({ api, cache, queue, connection, pullEveryMs = PULL_EVERY_MS }) {
  let serviceId = null;
  let pulling = null;
  let timer;

  /** Whether the page was taken, and more follow. */
  async function pullPage(id) {
    const newest = queue.counter();
    const unsent = queue.operations().filter((one) => one.state === 'pending' && isUnanswered(one));
    const page = await api.ticketFeed({ id, cursor: cache.store.getState().feeds[id]?.cursor });
    const tickets = page.items.map((item) => cachedTicket(item.id, item.digest, item));

    // A check of ours whose reply was lost may have used a ticket up that nobody was admitted on. The server
    // gives it back when that check syncs; until then the cache must not learn that it is used.
    const since = queue.operations().filter((one) => one.place > newest && isUnanswered(one));
    const doubted = new Set([...unsent, ...since].map(({ note }) => note.number));
    if (id !== serviceId || tickets.some(({ number, status }) => status === 'used' && doubted.has(number)))
      return false;
    cache.advance(id, tickets, page);
    return page.more;
  }

  async function pullAll() {
    clearTimeout(timer);
    try {
      await queue.sendIfDue();
      let more = connection.store.getState().online;
      while (more && serviceId) more = await pullPage(serviceId);
    } catch {
      // The cursor has not moved, so the next pull asks for the same page. The cache's age shows the gap.
    }
    pulling = null;
    if (serviceId) timer = setTimeout(pull, pullEveryMs);
  }

  async function pull() {
    if (serviceId) await (pulling ??= pullAll());
  }

  return {
    pull,
    /** Follows a service from now on, or none. */
    follow(id) {
      serviceId = id;
      clearTimeout(timer);
      return pull();
    },
  };
}
