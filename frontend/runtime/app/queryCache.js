import { QueryClient } from '@tanstack/react-query';

const RECORD_PREFIX = 'cache.';

/**
 * Creates the query client.
 * @returns {QueryClient}
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Requests run offline too, so that a screen gets an error to show instead of waiting.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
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
 * Stores the data of each query that has `meta: { persist: true }`, one record per query key. Such
 * a key must not vary without bound, because records are deleted only with the whole cache.
 * @param {import('./loadRuntime').Runtime} runtime
 */
export function startQueryPersistence({ queryClient, records }) {
  onQuerySuccess(queryClient, ({ meta, queryHash, queryKey, state }) => {
    if (!meta?.persist) return;
    records.write(RECORD_PREFIX + queryHash, {
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    });
  });
}

/**
 * Fills the query cache from storage. A corrupt record is skipped; the next response replaces it.
 * @param {import('./loadRuntime').Runtime} runtime
 * @returns {Promise<void>}
 */
export async function restoreQueries({ queryClient, records }) {
  const entries = await records.read(await records.listNames(RECORD_PREFIX));
  entries
    .filter((entry) => Array.isArray(entry?.queryKey) && entry.data)
    .forEach(({ queryKey, data, updatedAt }) =>
      queryClient.setQueryData(queryKey, data, { updatedAt: Math.min(updatedAt, Date.now()) }),
    );
}

/**
 * Cancels requests in flight and discards every cached response, in memory and in storage.
 * @param {import('./loadRuntime').Runtime} runtime
 * @returns {Promise<boolean>} Whether the records were deleted.
 */
export function clearQueries({ queryClient, records, backoffs }) {
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => query.reset());
  Object.values(backoffs).forEach((backoff) => backoff.reset());
  return records.remove((name) => name.startsWith(RECORD_PREFIX));
}
