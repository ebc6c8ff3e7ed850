import { createStore } from 'zustand/vanilla';
import { KEPT_AFTER_EXPIRY_MS } from '@fleet-ticketing/rules/verdict';
import { emptyShard, filtered, putInto, ticketIn, ticketsIn } from './cacheShard.js';

const PREFIX = 'shard:';
const CURSORS = `${PREFIX}cursors`;
// A shard is about 50 kB: far below the 2 MB that Android can read back, and quick to write after each change.
const NUMBERS_PER_SHARD = 1024;
/** About 4 MB, which leaves the queue room even in a browser. Past it, the tickets that expire first go. */
const MAX_TICKETS = 75_000;
const PRUNE_EVERY_MS = 10 * 60_000;
const CURSOR_LIFE_MS = 7 * 24 * 3_600_000;
const SAVE_DELAY_MS = 300;

const shardOf = (number) => Math.floor(number / NUMBERS_PER_SHARD);

/**
 * The tickets that this phone can judge offline, by number. It holds a digest of each code, never the code.
 * State: `count`, and `feeds`: for each service its `cursor`, and `at`, when the feed was last read to its end.
 */
export function createTicketCache({ shelf, clock }) {
  const store = createStore(() => ({ count: 0, feeds: {} }));
  const shards = new Map();
  const dirty = new Set();
  let edition = shelf.edition();
  let prunedAt = 0;
  let saving = Promise.resolve();
  let saveTimer = null;

  const count = () => [...shards.values()].reduce((sum, shard) => sum + shard.count, 0);
  const all = () => [...shards.values()].flatMap(ticketsIn);

  function get(number) {
    const shard = shards.get(shardOf(number));
    return shard && ticketIn(shard, number);
  }

  function set(ticket) {
    const index = shardOf(ticket.number);
    if (!shards.has(index)) shards.set(index, emptyShard());
    putInto(shards.get(index), ticket);
    dirty.add(index);
  }

  /** Drops the tickets that expire before a time, but for any that are spared. */
  function dropBefore(time, isSpared = () => false) {
    for (const [index, shard] of shards) {
      if (shard.firstExpiry >= time) continue;
      const kept = filtered(shard, (ticket) => ticket.validUntil >= time || isSpared(ticket));
      if (kept.count > 0) shards.set(index, kept);
      else shards.delete(index);
      dirty.add(index);
    }
  }

  function prune() {
    const now = clock.now();
    if (count() <= MAX_TICKETS && Math.abs(now - prunedAt) < PRUNE_EVERY_MS) return;
    prunedAt = now;
    dropBefore(now - KEPT_AFTER_EXPIRY_MS);
    if (count() <= MAX_TICKETS) return;
    const byExpiry = all().sort((a, b) => a.validUntil - b.validUntil || a.number - b.number);
    const first = byExpiry.at(-MAX_TICKETS * 0.9);
    dropBefore(
      first.validUntil + 1,
      (one) => one.validUntil === first.validUntil && one.number >= first.number,
    );
  }

  /** Rows are saved before the cursors, so a cursor on disk never claims rows that are not. */
  async function write() {
    if (edition !== shelf.edition()) for (const index of shards.keys()) dirty.add(index);
    edition = shelf.edition();
    const { feeds } = store.getState();
    const indexes = [...dirty];
    dirty.clear();
    const saved = await shelf.save(
      indexes.filter((index) => shards.has(index)).map((index) => [PREFIX + index, shards.get(index)]),
      indexes.filter((index) => !shards.has(index)).map((index) => PREFIX + index),
    );
    if (saved) await shelf.save([[CURSORS, feeds]]);
    else for (const index of indexes) dirty.add(index);
  }

  function save() {
    clearTimeout(saveTimer);
    saveTimer = null;
    if (count() !== store.getState().count) store.setState({ count: count() });
    return (saving = saving.then(write));
  }

  /** Takes tickets in. A reply can overtake a feed page, so an older version never replaces a newer. */
  function put(tickets) {
    for (const ticket of tickets) {
      const known = get(ticket.number);
      if (!known || known.version < ticket.version || known.digest !== ticket.digest) set(ticket);
    }
    // Saving waits a moment, to stay out of the way of the QR or verdict that is being painted.
    saveTimer ??= setTimeout(save, SAVE_DELAY_MS);
  }

  return {
    store,
    get,
    all,
    put,
    save,

    async load() {
      const entries = new Map(await shelf.entries(PREFIX));
      const feeds = Object.entries(entries.get(CURSORS) ?? {});
      entries.delete(CURSORS);
      for (const [name, shard] of entries) shards.set(Number(name.slice(PREFIX.length)), shard);
      const recent = feeds.filter(([, { at }]) => at === null || clock.now() - at < CURSOR_LIFE_MS);
      store.setState({ count: count(), feeds: Object.fromEntries(recent) });
    },

    /** Takes a page of a service's feed in. */
    advance(serviceId, tickets, { cursor, more }) {
      put(tickets);
      prune();
      const { feeds } = store.getState();
      const at = more ? (feeds[serviceId]?.at ?? null) : clock.now();
      store.setState({ count: count(), feeds: { ...feeds, [serviceId]: { cursor, at } } });
    },

    /** Marks a ticket that this phone admitted, until the feed brings the server's word on it. */
    spend(number, use) {
      if (get(number)?.status === 'valid') set({ ...get(number), ...use, status: 'used' });
    },

    close: () => clearTimeout(saveTimer),
  };
}
