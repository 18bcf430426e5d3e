/** @import { RecordStorage } from '@/services/createRecordStorage' */
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { CACHE_VERSION, migrateCachedQuery } from '@/domain/app/cacheVersion';
import { packJson, unpackJson } from '@/domain/app/packedJson';

const RECORD_PREFIX = 'cache.';

/** Creates a query client. Its requests run offline too, so that a screen gets an error to show. */
export function createQueryClient() {
  const queries = { networkMode: 'always', retry: false, gcTime: Infinity };
  return new QueryClient({ defaultOptions: { queries, mutations: { networkMode: 'always' } } });
}

/**
 * Runs a query on its schedule without a component.
 * @param {QueryClient} queryClient
 * @param {import('@tanstack/react-query').QueryObserverOptions} options
 * @returns {{ observer: QueryObserver, refetch: () => Promise<void>, stop: () => void }} `refetch`
 *   waits for a run in progress, which may have read outdated inputs, and starts another.
 */
export function observeQuery(queryClient, options) {
  const observer = new QueryObserver(queryClient, options);
  queryClient.mount();
  const unsubscribe = observer.subscribe(() => {});
  return {
    observer,
    async refetch() {
      if (observer.getCurrentResult().isFetching) await observer.refetch({ cancelRefetch: false });
      if (observer.hasListeners()) await observer.refetch({ cancelRefetch: false });
    },
    stop() {
      unsubscribe();
      queryClient.unmount();
    },
  };
}

/**
 * Calls `listener` whenever a query receives data. A cancelled request never reaches it.
 * @param {QueryClient} queryClient
 * @param {(query: import('@tanstack/react-query').Query) => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function onQuerySuccess(queryClient, listener) {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener(event.query);
  });
}

/**
 * Creates the persister of cached responses, with one record per query key.
 * @param {RecordStorage} records
 */
export function createQueryPersister(records) {
  const getRecordName = (key) => key.replace('cache-', RECORD_PREFIX);
  return experimental_createQueryPersister({
    prefix: 'cache',
    buster: CACHE_VERSION,
    maxAge: Infinity,
    serialize: packJson,
    deserialize: (record) => migrateCachedQuery(unpackJson(record)),
    storage: {
      setItem: (key, query) => records.write(getRecordName(key), query),
      removeItem: (key) => records.remove((name) => name === getRecordName(key)),
      async entries() {
        const names = await records.listNames(RECORD_PREFIX);
        const queries = await records.read(names);
        return names.map((name, index) => [name.replace(RECORD_PREFIX, 'cache-'), queries[index]]);
      },
    },
  });
}

/**
 * Deletes cached responses from storage. Unlike the persister's `removeQueries`, it is ordered
 * before later writes.
 * @param {RecordStorage} records
 * @param {import('@tanstack/react-query').Query[]} [queries] Defaults to every response.
 */
export function deleteCachedQueries(records, queries) {
  const names = queries?.map(({ queryHash }) => RECORD_PREFIX + queryHash);
  records.remove((name) => (names ? names.includes(name) : name.startsWith(RECORD_PREFIX)));
}

/**
 * Stores each response of a query with `meta.persist`. A query whose key varies without bound must
 * also set `meta.retention` to `{ keyPrefix, maxCount }`. Of the responses under `keyPrefix`, all
 * but the newest `maxCount` are then deleted from memory and storage, unless a screen uses them.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {() => void} Unsubscribes.
 */
export function startQueryPersistence({ queryClient, queryPersister, records }) {
  const queryCache = queryClient.getQueryCache();

  function evictOldestQueries({ keyPrefix, maxCount }) {
    const queries = queryCache
      .findAll({ queryKey: keyPrefix, predicate: ({ state }) => state.data !== undefined })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(maxCount)
      .filter((query) => query.getObserversCount() === 0);
    queries.forEach((query) => queryCache.remove(query));
    if (queries.length > 0) deleteCachedQueries(records, queries);
  }

  return onQuerySuccess(queryClient, (query) => {
    if (query.meta?.persist) queryPersister.persistQuery(query);
    if (query.meta?.retention) evictOldestQueries(query.meta.retention);
  });
}
