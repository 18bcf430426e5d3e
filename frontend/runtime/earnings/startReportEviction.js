import { matchQuery } from '@tanstack/react-query';
import { groupByKey } from '@/domain/app/collections';
import { getDateOfDay } from '@/domain/app/dayRange';
import { onQuerySuccess } from '@/runtime/app/queryCache';
import { RANGE_QUERY_KEY } from './earningsQueries';

// Most other ranges are replaced daily, so they are counted apart and never evict a closed month.
export const MAX_REPORT_COUNTS = { month: 24, other: 12 };

function getRangeKind({ state }) {
  return getDateOfDay(state.data.endDay + 1).endsWith('-01') ? 'month' : 'other';
}

/**
 * Bounds the number of cached reports that have a key of their own, in memory and in storage. Those
 * that were fetched first are deleted, unless a screen is using them.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {() => void} Stops the eviction.
 */
export function startReportEviction({ queryClient, queryPersister }) {
  const queryCache = queryClient.getQueryCache();
  const filters = { queryKey: RANGE_QUERY_KEY, predicate: ({ state }) => Boolean(state.data) };

  function evictQuery(query) {
    queryCache.remove(query);
    queryPersister.removeQueries({ queryKey: query.queryKey, exact: true });
  }

  return onQuerySuccess(queryClient, (updatedQuery) => {
    if (!matchQuery(filters, updatedQuery)) return;
    for (const [kind, queries] of groupByKey(queryCache.findAll(filters), getRangeKind)) {
      queries
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
        .slice(MAX_REPORT_COUNTS[kind])
        .filter((query) => query.getObserversCount() === 0)
        .forEach(evictQuery);
    }
  });
}
