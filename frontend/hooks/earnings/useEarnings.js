/** @import { EarningsQuery } from '@/runtime/earnings/earningsQueries' */
import { getBackoffDelayMs, SECOND_MS } from '@rackyield/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { buildMonthTable } from '@/domain/earnings/earnings';
import { isMissingBillingScope } from '@/domain/earnings/earningsFailure';
import {
  getEarningsIntervalMs,
  getEarningsQueryOptions,
  MONTH_QUERY,
  refreshVisibleEarnings,
} from '@/runtime/earnings/earningsQueries';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useIsPremium, useSession, useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Returns an earnings query's cached data, which can be of an earlier range. It refreshes only
 * while the caller's screen is focused, and has no data on the free plan.
 * @param {EarningsQuery} earningsQuery
 * @param {{ isEnabled?: boolean }} [options]
 * @returns {{ data: object | undefined, error: import('@rackyield/core').MarketplaceError | null, currentDay: number }}
 */
export function useEarningsQuery(earningsQuery, { isEnabled = true } = {}) {
  const session = useSession();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  // The render at UTC midnight makes react-query recompute the refetch interval.
  const currentDay = useCurrentDay();
  const options = getEarningsQueryOptions(session, earningsQuery);

  function getRefetchInterval(query) {
    const { data, error } = query.state;
    if (!error) {
      // An outdated range has a stale time of 0, so it is requested after the minimum interval.
      const ageMs = Math.abs(session.services.clock.now() - new Date(data?.fetchedAt ?? 0));
      return Math.max(options.staleTime(query) - ageMs, SECOND_MS);
    }
    if (isMissingBillingScope(error)) return false;
    if (error.kind !== 'transient') return getEarningsIntervalMs(session);
    return session.backoffs.earnings.getRetryDelayMs() ?? getBackoffDelayMs(1);
  }

  const { data, error } = useQuery({
    ...options,
    enabled: isPremium && isFocused && isEnabled,
    refetchInterval: getRefetchInterval,
    // react-query defaults this to false under networkMode "always".
    refetchOnReconnect: true,
  });
  return isPremium ? { data, error, currentDay } : { data: undefined, error: null, currentDay };
}

/**
 * Returns this UTC month's earnings by machine. `table` is null while loading, after a failure
 * without a cache, on the free plan, and when the cache is of an earlier month.
 * @returns {{ table: import('@/domain/earnings/earnings').MonthTable | null, error: import('@rackyield/core').MarketplaceError | null }}
 */
export function useMonthEarnings() {
  const { data, error, currentDay } = useEarningsQuery(MONTH_QUERY);
  const machineNames = useMachineNames();
  const table = buildMonthTable(data, currentDay, machineNames);
  return { table, error };
}

/**
 * Reports whether the marketplace refused the key's last earnings request for lack of permission.
 * @returns {boolean}
 */
export function useIsBillingScopeMissing() {
  return useStoreValue('credential', (credential) => credential.hasBillingScope === false);
}

/** Returns the action that refreshes the earnings on screen at the user's request. */
export function useEarningsRefresh() {
  const session = useSession();
  return useAction(() => refreshVisibleEarnings(session));
}
