import { QueryClient } from '@tanstack/react-query';

const PREFIX = 'read:';
// Reads with parameters (a day, a search, an id) are without number, so only the latest are stored.
const STORED_VARIANTS = 80;
const RESAVE_AFTER_MS = 60_000;

const keyOf = (name, params) => (params ? [name, params] : [name]);
const asPages = (page) => ({ pages: [page], pageParams: [null] });

/**
 * The last server copy of each read, named after its function in the API client.
 * A copy is a list of pages, each `{body, askedAt}`. Its first page is stored on the phone.
 */
export function createReads({ api, shelf, clock }) {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  const stored = new Map();

  const options = (name, params) => ({
    queryKey: keyOf(name, params),
    async queryFn({ pageParam }) {
      // The screen is drawn from its last copy first. Sending all that it asks for would hold that up.
      await new Promise((resolve) => setTimeout(resolve));
      const askedAt = clock.now();
      return { askedAt, body: await api[name]({ ...params, cursor: pageParam ?? undefined }) };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.body.nextCursor,
  });

  function persist({ query, action }) {
    if (action?.type !== 'success') return;
    const name = PREFIX + query.queryHash;
    const [page] = query.state.data.pages;
    const last = stored.get(name)?.page;
    if (last?.body === page.body && page.askedAt - last.askedAt < RESAVE_AFTER_MS) return;
    const entry = { key: query.queryKey, page };
    stored.delete(name);
    stored.set(name, entry);
    const variants = [...stored].filter(([, { key }]) => key.length > 1).map(([variant]) => variant);
    const gone = variants.slice(0, -STORED_VARIANTS);
    for (const variant of gone) stored.delete(variant);
    shelf.save([[name, entry]], gone);
  }

  return {
    client,
    options,
    async load() {
      const entries = await shelf.entries(PREFIX);
      for (const [name, entry] of entries.sort(([, a], [, b]) => a.page.askedAt - b.page.askedAt)) {
        stored.set(name, entry);
        client.setQueryData(entry.key, asPages(entry.page));
      }
      client.getQueryCache().subscribe(persist);
    },
    /** The first page of a copy, if there is one. */
    peek: (name, params) => client.getQueryData(keyOf(name, params))?.pages[0],
    /** The record with this id in whichever copy of a list is the freshest to hold it, as a page of its own. */
    find(name, id) {
      const pages = client.getQueriesData({ queryKey: [name] }).flatMap(([, copy]) => copy?.pages ?? []);
      return pages
        .map(({ askedAt, body }) => ({ askedAt, body: body.items.find((item) => item.id === id) }))
        .filter((page) => page.body)
        .sort((a, b) => b.askedAt - a.askedAt)[0];
    },
    /** Fetches a read that no screen shows yet, so that it is there when the network is not. */
    warm: (name, params) => client.prefetchInfiniteQuery(options(name, params)),
    /** Refreshes what is on screen now. The rest refreshes when it is next shown. */
    refresh: () => client.invalidateQueries(),
    /** Changes each item in every copy of a list, by what a write returned. A refresh that began before it is dropped. */
    amend(name, change) {
      client.cancelQueries({ queryKey: [name] });
      const amended = (page) => ({ ...page, body: { ...page.body, items: page.body.items.map(change) } });
      client.setQueriesData(
        { queryKey: [name] },
        (copy) => copy && { ...copy, pages: copy.pages.map(amended) },
      );
    },
    /** Replaces one copy with what a write returned. */
    put(name, params, body, askedAt = clock.now()) {
      client.cancelQueries({ queryKey: keyOf(name, params), exact: true });
      client.setQueryData(keyOf(name, params), asPages({ askedAt, body }));
    },
    close: () => client.clear(),
  };
}
