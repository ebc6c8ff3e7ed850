import { Failure } from '../failure.js';

const CACHES = 'cache:';
const CACHE_PAUSE_MS = 10 * 60_000;

/**
 * The phone's storage as shelves of JSON values, each under its own prefix.
 * A kept shelf holds what cannot be fetched again, and its writes fail loudly. A cache shelf gives way to it.
 * @param {object} storage AsyncStorage, or anything with its multi* calls and getAllKeys
 */
export function createShelves(storage) {
  let evictions = 0;
  let cachesPausedUntil = 0;

  const keysUnder = async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function dropCaches(except) {
    const spared = except && `${CACHES}${except}:`;
    const keys = (await keysUnder(CACHES)).filter((key) => !spared || !key.startsWith(spared));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  function shelf(prefix) {
    const read = async (keys) => (keys.length > 0 ? storage.multiGet(keys) : []);
    return {
      get: async (name) => JSON.parse((await read([prefix + name]))[0][1]),
      /** Every `[name, value]` whose name begins with `start`. */
      async entries(start) {
        const pairs = await read(await keysUnder(prefix + start));
        return pairs
          .filter(([, text]) => text)
          .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
      },
      async write(entries) {
        if (entries.length === 0) return;
        await storage.multiSet(entries.map(([name, value]) => [prefix + name, JSON.stringify(value)]));
      },
      async remove(names) {
        if (names.length > 0) await storage.multiRemove(names.map((name) => prefix + name));
      },
    };
  }

  function kept(scope) {
    const { write, ...rest } = shelf(`kept:${scope}:`);
    async function setAll(entries) {
      try {
        await write(entries).catch(async () => {
          evictions += 1;
          cachesPausedUntil = Date.now() + CACHE_PAUSE_MS;
          await dropCaches();
          await write(entries);
        });
      } catch (cause) {
        throw new Failure('storage_failed', { cause });
      }
    }
    return { ...rest, setAll, set: (name, value) => setAll([[name, value]]) };
  }

  function cache(scope) {
    const { entries, write, remove } = shelf(`${CACHES}${scope}:`);
    let closed = false;
    return {
      /** A cache that cannot be read is an empty one. */
      entries: (start) => entries(start).catch(() => []),
      /** Resolves to whether all of it was saved. */
      async save(values, gone = []) {
        if (closed || Date.now() < cachesPausedUntil) return false;
        try {
          await Promise.all([remove(gone), write(values)]);
          return true;
        } catch {
          return false;
        }
      },
      /** Changes whenever the caches have been thrown out to make room. */
      edition: () => evictions,
      close: () => (closed = true),
    };
  }

  return { kept, cache, dropCaches };
}
