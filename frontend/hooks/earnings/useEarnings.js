/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { ExactReport, Report } from '@/domain/earnings/report'
 */
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getTrailingRange } from '@/domain/app/dayRange';
import { coversRange } from '@/domain/earnings/freshness';
import { fitsPeriod } from '@/domain/earnings/periods';
import { roundReport } from '@/domain/earnings/report';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useIsPremium, useSession, useStoreValue } from '@/hooks/app/useRuntime';
import {
  getEarningsQueryOptions,
  getPeriodQuery,
  getRangeQuery,
} from '@/runtime/earnings/earningsQueries';
import { refreshVisibleEarnings } from '@/runtime/earnings/earningsRefresh';

/**
 * The outcome of a request. Without a `report` or an `error` it is loading; with both, the report is
 * the last one that succeeded.
 * @typedef {{ report: Report | null, error: import('@rackyield/core').MarketplaceError | null }} ReportResult
 */

/**
 * Returns an earnings query's cached report, which can be of an earlier range. It refreshes only
 * while the caller's screen is focused, and has no report on the free plan.
 * @param {import('@/runtime/earnings/earningsQueries').EarningsQuery} earningsQuery
 * @param {{ needsRequest?: (cachedReport: ExactReport | undefined) => boolean }} [options] A stale
 *   report is requested only while `needsRequest` returns true.
 * @returns {{ exactReport: ExactReport | undefined, error: ReportResult['error'], isStale: boolean }}
 */
export function useEarningsQuery(earningsQuery, { needsRequest } = {}) {
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  // The render at UTC midnight makes react-query recompute the refetch interval.
  useCurrentDay();
  const { data, error, isStale } = useQuery({
    ...getEarningsQueryOptions(useSession(), earningsQuery),
    enabled: ({ state }) => isPremium && isFocused && (needsRequest?.(state.data) ?? true),
    // Leaving a screen cancels its requests, so the next screen does not wait behind them.
    subscribed: isFocused,
  });
  return { exactReport: isPremium ? data : undefined, error: isPremium ? error : null, isStale };
}

/**
 * Rounds a report once for each response.
 * @param {ExactReport | null} exactReport
 * @returns {Report | null}
 */
export function useRoundedReport(exactReport) {
  return useMemo(() => exactReport && roundReport(exactReport), [exactReport]);
}

/**
 * Returns the earnings of exactly `range`, by machine and by day. Each distinct range is one request.
 * There is no report on the free plan or without billing permission.
 * @param {DayRange | null} range Null requests nothing.
 * @returns {ReportResult}
 */
export function useEarningsReport(range) {
  const currentDay = useCurrentDay();
  const isAllowed = !useIsBillingScopeMissing() && range !== null;
  const rangeQuery = getRangeQuery(range ?? getTrailingRange(currentDay, 1), currentDay);
  const { exactReport, error } = useEarningsQuery(rangeQuery, { needsRequest: () => isAllowed });
  const isUsable =
    isAllowed && exactReport?.byMachine && coversRange(exactReport, range, currentDay);
  return { report: useRoundedReport(isUsable ? exactReport : null), error: range && error };
}

/**
 * Returns the unrounded earnings of a period other than all time. Unlike `useEarningsReport`, it
 * keeps the report of an earlier day while that still fits the period.
 * @param {import('@/domain/earnings/periods').Period} period
 * @returns {{ exactReport: ExactReport | null, error: ReportResult['error'], isStale: boolean }} A
 *   stale report is due to be requested again.
 */
export function useExactPeriodReport(period) {
  const currentDay = useCurrentDay();
  const { exactReport, ...result } = useEarningsQuery(getPeriodQuery(period, currentDay));
  return {
    ...result,
    exactReport: fitsPeriod(exactReport, period, currentDay) ? exactReport : null,
  };
}

/**
 * Returns the result of `useExactPeriodReport` with its report rounded.
 * @param {import('@/domain/earnings/periods').Period} period
 * @returns {ReportResult & { isStale: boolean }}
 */
export function usePeriodReport(period) {
  const { exactReport, ...result } = useExactPeriodReport(period);
  return { ...result, report: useRoundedReport(exactReport) };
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
