import { createPreferences } from './storage/preferences.js';
import { createReads } from './storage/reads.js';
import { createAttempts } from './sync/attempts.js';
import { bearingOn } from './sync/overlays.js';
import { createQueue } from './sync/queue.js';
import { countRows } from './sync/rows.js';
import { createTicketCache } from './tickets/cache.js';
import { createChecker } from './tickets/checker.js';
import { createDesk } from './tickets/desk.js';
import { createFeed } from './tickets/feed.js';
import { firstUseIn, isAdmission } from './tickets/scans.js';
import { createTracker } from './tracking/tracker.js';

// Reads that decide what the phone does, whichever screen is open.
const STANDING_READS = ['shift', 'missions', 'session'];

/** The name under which a user's things are stored on the phone. */
export const scopeOf = (user) => `${user.companyId}:${user.id}`;

/**
 * Everything that belongs to one sign-in, loaded from storage. Nothing in it outlives `close`, so no late reply
 * or batch reaches the next user of a shared phone.
 * @param {object} parts `{user, api, shelves, clock, connection, location, newId, painted}`, and `timing` to override waits
 */
export async function openWork({ user, shelves, timing, ...given }) {
  const common = { ...given, ...timing };
  const { api, connection } = common;
  const shelf = shelves.kept(scopeOf(user));
  const cacheShelf = shelves.cache(scopeOf(user));

  const preferences = createPreferences(shelf);
  const reads = createReads({ ...common, shelf: cacheShelf });
  const cache = createTicketCache({ ...common, shelf: cacheShelf });

  const readsUnder = (operations) => STANDING_READS.filter((name) => bearingOn(name, operations).length > 0);
  const isShown = (operation) =>
    readsUnder([operation]).some((name) => reads.peek(name)?.askedAt <= operation.settledAt);

  async function onAnswered(operations, results) {
    for (const name of readsUnder(operations)) reads.warm(name);
    // The shift may have been ended from another phone.
    if (results.some(({ code }) => code === 'no_consent')) reads.warm('shift');
    const admissions = operations.filter(isAdmission);
    for (const admission of admissions) cache.spend(admission.note.number, firstUseIn(admission));
    if (admissions.length > 0) await cache.save();
  }

  const queue = createQueue({ ...common, shelf, onAnswered, isShown });
  const parts = { ...common, shelf, reads, cache, queue };
  const [feed, checker, desk, tracker] = [createFeed, createChecker, createDesk, createTracker].map((make) =>
    make(parts),
  );
  const counterAttempts = (name, send, settle) =>
    createAttempts({ ...parts, name, send, settle, onDone: reads.refresh });
  const attempts = {
    sale: desk.sale,
    booking: counterAttempts('booking', api.book, api.settleBooking),
    payment: counterAttempts('payment', api.pay, api.settlePayment),
  };

  await Promise.all(
    [preferences, reads, cache, queue, ...Object.values(attempts)].map((part) => part.load()),
  );
  tracker.start();
  const badge = countRows(queue);

  /** Takes up whatever waits: at the start, when the network returns, and when the app comes back to the front. */
  function catchUp() {
    queue.send();
    feed.pull();
    reads.refresh();
    if (user.roles.includes('driver')) reads.warm('shift');
    for (const attempt of Object.values(attempts)) attempt.resolveDoubt();
  }

  const unwatch = connection.store.subscribe((state, before) => state.online && !before.online && catchUp());

  async function close() {
    unwatch();
    feed.follow(null);
    const stopped = tracker.close();
    for (const part of [checker, desk, queue, cache, cacheShelf, reads, ...Object.values(attempts)])
      part.close();
    await stopped;
  }

  return {
    api,
    preferences,
    reads,
    cache,
    queue,
    badge,
    feed,
    checker,
    desk,
    tracker,
    attempts,
    catchUp,
    close,
  };
}
