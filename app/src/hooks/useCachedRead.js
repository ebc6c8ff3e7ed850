import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bearingOn, BLANKS, overlay } from '../services/sync/overlays.js';
import { clock } from '../stores/phone.js';
import { useFormat } from './useFormat.js';
import { useOnline, useWork } from './useWork.js';

function joined(pages) {
  if (pages.length === 1) return pages[0];
  // A row that changed its place between two pages could be on both.
  const items = new Map(pages.flatMap(({ body }) => body.items).map((item) => [item.id, item]));
  return { askedAt: pages[0].askedAt, body: { ...pages[0].body, items: [...items.values()] } };
}

/**
 * The one way to read: the last copy at once with this phone's queued operations laid over it, refreshed whenever
 * the screen is shown. `stale` is the copy's age, in words, while it cannot be refreshed.
 *
 * @param {string} name a read of the API client
 * @param {object | null} [params] its parameters; null while they are not known
 * @param {object} [options] `everyMs` refreshes it while shown, and `always` while hidden too;
 *   `listedIn` names a list that may hold the record
 */
export function useCachedRead(name, params, { everyMs, listedIn, always = false } = {}) {
  const { reads, queue } = useWork();
  const format = useFormat();
  const online = useOnline();
  const query = useInfiniteQuery(
    {
      ...reads.options(name, params),
      enabled: params !== null,
      subscribed: useIsFocused() || always,
      // A list that has been scrolled far costs a call for each page, so it is refreshed less often.
      refetchInterval: ({ state }) => Boolean(everyMs) && online && everyMs * (state.data?.pages.length ?? 1),
    },
    reads.client,
  );
  const operations = useStore(
    queue.store,
    useShallow((state) => bearingOn(name, state.operations)),
  );

  const { data: copy, error, hasNextPage, isFetching } = query;
  const unreachable = Boolean(error) || !online;
  const paramsKey = JSON.stringify(params);
  const { data, askedAt } = useMemo(() => {
    const values = paramsKey && JSON.parse(paramsKey);
    const own = copy && joined(copy.pages);
    const listed = listedIn && reads.find(listedIn, values.id);
    const blank =
      unreachable && BLANKS[name] && values !== null ? { body: BLANKS[name], askedAt: 0 } : undefined;
    const page = (listed && !(own?.askedAt >= listed.askedAt) ? listed : own) ?? blank;
    return page ? { data: overlay(name, values, page, operations), askedAt: page.askedAt } : {};
  }, [copy, name, paramsKey, operations, listedIn, reads, unreachable]);

  return {
    data,
    failure: data ? null : (error ?? (online ? null : { code: 'no_answer' })),
    stale: data && unreachable ? { age: askedAt ? format.age(clock.now() - askedAt) : null } : null,
    refresh: () => query.refetch(),
    loadMore: hasNextPage && !isFetching && !unreachable ? query.fetchNextPage : undefined,
  };
}
