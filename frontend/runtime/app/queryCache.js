/** @import { RecordStorage } from '@/services/createRecordStorage' */
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { CACHE_VERSION, migrateCachedQuery } from '@/domain/app/cacheVersion';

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
    serialize: (query) => query,
    deserialize: migrateCachedQuery,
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
 * Deletes every cached response from storage. Unlike the persister's `removeQueries`, it is ordered
 * before the writes of the next session.
 * @param {RecordStorage} records
 */
export function deleteCachedQueries(records) {
  records.remove((name) => name.startsWith(RECORD_PREFIX));
}

/**
 * Deletes from storage all but the newest `meta.maxStoredCount` responses whose query key starts
 * like that of `query`.
 * @param {{ queryClient: QueryClient, records: RecordStorage }} session
 * @param {import('@tanstack/react-query').Query} query
 */
export function deleteOldestQueries({ queryClient, records }, { queryKey, meta }) {
  const oldestNames = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKey.slice(0, 1) })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(meta.maxStoredCount)
    .map(({ queryHash }) => RECORD_PREFIX + queryHash);
  if (oldestNames.length > 0) records.remove((name) => oldestNames.includes(name));
}
