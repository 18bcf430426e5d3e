/** @import { Session } from '@/runtime/auth/createSession' */
import { isComplete } from '@/domain/earnings/freshness';
import { summarizeRecentEarnings } from '@/domain/earnings/summary';
import { refetchActiveQueries } from '@/runtime/app/refetchActiveQueries';
import { PAYOUTS_QUERY_KEY } from '@/runtime/payouts/payoutsQuery';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { EARNINGS_QUERY_KEY, getEarningsQueryOptions, RECENT_QUERY } from './earningsQueries';

/**
 * Requests the last 30 days, unless the cache is fresh, a backoff applies or the plan is free. It
 * needs no user interface and never rejects.
 * @param {Session} session
 * @returns {Promise<void>}
 */
export async function refreshRecentEarnings(session) {
  const { stores, backoffs, queryClient } = session;
  if (!selectIsPremium(stores.plan.getState()) || !backoffs.earnings.allowsRequest()) return;
  await queryClient.prefetchQuery(getEarningsQueryOptions(session, RECENT_QUERY));
}

/**
 * Returns the cached 30-day figures, or null without a cache or Premium.
 * @param {Session} session
 * @returns {ReturnType<typeof summarizeRecentEarnings> | null}
 */
export function getRecentEarnings({ queryClient, stores }) {
  const recent = queryClient.getQueryData(RECENT_QUERY.queryKey);
  return recent && selectIsPremium(stores.plan.getState()) ? summarizeRecentEarnings(recent) : null;
}

/**
 * Refreshes the earnings, payouts or pricing on screen at the user's request, which ends a backoff. A range
 * that has ended is requested only if it is missing or stale.
 * @param {Session} session
 * @returns {Promise<void>} Resolves when the requests have an outcome.
 */
export async function refreshVisibleEarnings(session) {
  await Promise.all([
    refetchActiveQueries(session, { queryKey: PAYOUTS_QUERY_KEY }),
    refetchActiveQueries(session, { queryKey: ['marketHistory'] }),
    refetchActiveQueries(session, { queryKey: ['history'] }),
    refetchActiveQueries(session, {
      queryKey: EARNINGS_QUERY_KEY,
      predicate: (query) => !query.state.data || !isComplete(query.state.data) || query.isStale(),
    }),
  ]);
}
