/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { Session } from '@/runtime/auth/createSession'
 */
import { getDayNumber, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import {
  getHistoryRange,
  getMonthToDateRange,
  getRecentRange,
  isSameRange,
  splitByMonth,
  splitByYear,
} from '@/domain/app/dayRange';
import { summarizeRecentEarnings, totalByDay, totalByMachine } from '@/domain/earnings/earnings';
import { isRangeRefusal } from '@/domain/earnings/earningsFailure';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { requestEarnings } from './earningsRequests';

const EARNINGS_QUERY_KEY = ['earnings'];
export const RECENT_EARNINGS_QUERY_KEY = [...EARNINGS_QUERY_KEY, 'recent'];
const HISTORY_MAX_AGE_MS = 6 * HOUR_MS;

/**
 * A cached earnings request. Its data is the result of `fetchData` plus `startDay`, `endDay` and
 * `fetchedAt`, so that a cached figure is never attributed to another range.
 * @typedef {object} EarningsQuery
 * @property {unknown[]} queryKey
 * @property {(currentDay: number) => DayRange} getRange
 * @property {(session: Session, request: { range: DayRange, signal: AbortSignal }) => Promise<object>} fetchData
 * @property {object} cacheOptions Further react-query options.
 * @property {number} [maxAgeMs] Defaults to the user's refresh interval.
 */

const PERSISTENT = { meta: { persist: true } };

/** Totals `range` by machine. If the marketplace refuses it, requests each part of `splitRange`. */
async function fetchMachineTotals(session, { range, signal }, splitRange = splitByMonth) {
  const parts = splitRange(range);
  const isExpectedError = (error) => parts.length > 1 && isRangeRefusal(error);
  const report = await requestEarnings(session, { range, signal, isExpectedError });
  if (report) return totalByMachine(report.byMachine);
  const partReports = [];
  for (const part of parts)
    partReports.push(await requestEarnings(session, { range: part, signal }));
  return totalByMachine(partReports.flatMap(({ byMachine }) => byMachine));
}

/** @type {EarningsQuery} The balance and the last 30 days by day. */
export const RECENT_QUERY = {
  queryKey: RECENT_EARNINGS_QUERY_KEY,
  getRange: getRecentRange,
  cacheOptions: PERSISTENT,
  async fetchData(session, request) {
    const { balance, byDay } = await requestEarnings(session, request);
    return { balance, days: totalByDay(byDay, request.range) };
  },
};

/** @type {EarningsQuery} The month to date by machine. */
export const MONTH_QUERY = {
  queryKey: [...EARNINGS_QUERY_KEY, 'month'],
  getRange: getMonthToDateRange,
  cacheOptions: PERSISTENT,
  fetchData: fetchMachineTotals,
};

/** @type {EarningsQuery} The total of all earlier months. */
export const HISTORY_QUERY = {
  queryKey: [...EARNINGS_QUERY_KEY, 'history'],
  getRange: getHistoryRange,
  cacheOptions: PERSISTENT,
  maxAgeMs: HISTORY_MAX_AGE_MS,
  async fetchData(session, request) {
    const { totals } = await fetchMachineTotals(session, request, splitByYear);
    return { total: totals.total };
  },
};

/**
 * Returns the query of `range` by machine. The month to date is the dashboard's own query, so a
 * statement for it has the dashboard's totals.
 * @param {DayRange} range
 * @param {number} currentDay
 * @returns {EarningsQuery}
 */
export function getRangeQuery(range, currentDay) {
  if (isSameRange(range, getMonthToDateRange(currentDay))) return MONTH_QUERY;
  return {
    queryKey: [...EARNINGS_QUERY_KEY, 'range', range.startDay, range.endDay],
    getRange: () => range,
    cacheOptions: { gcTime: 5 * MINUTE_MS },
    fetchData: fetchMachineTotals,
  };
}

/**
 * Returns the user's refresh interval.
 * @param {Session} session
 * @returns {number}
 */
export function getEarningsIntervalMs({ stores }) {
  return stores.preferences.getState().refreshMinutes * MINUTE_MS;
}

/**
 * Returns the react-query options of `earningsQuery`. Data of an outdated range is always stale.
 * @param {Session} session
 * @param {EarningsQuery} earningsQuery
 * @returns {object}
 */
export function getEarningsQueryOptions(session, earningsQuery) {
  const { queryKey, getRange, fetchData, cacheOptions, maxAgeMs } = earningsQuery;
  const { clock } = session.services;
  const getCurrentRange = () => getRange(getDayNumber(clock.now()));
  return {
    ...cacheOptions,
    queryKey,
    async queryFn({ signal }) {
      const range = getCurrentRange();
      const data = await fetchData(session, { range, signal });
      return { ...data, ...range, fetchedAt: clock.now().toISOString() };
    },
    staleTime({ state }) {
      if (!isSameRange(state.data, getCurrentRange())) return 0;
      return maxAgeMs ?? getEarningsIntervalMs(session);
    },
  };
}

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
export function getRecentEarnings(session) {
  const recent = session.queryClient.getQueryData(RECENT_EARNINGS_QUERY_KEY);
  if (!recent?.days || !selectIsPremium(session.stores.plan.getState())) return null;
  return summarizeRecentEarnings(recent, getDayNumber(session.services.clock.now()));
}

/**
 * Refreshes the earnings on screen at the user's request, which ends a backoff. Earlier months are
 * requested again only if they are stale.
 * @param {Session} session
 * @returns {Promise<void>} Resolves when the other requests have an outcome.
 */
export async function refreshVisibleEarnings({ queryClient, backoffs }) {
  const refetch = (filters) =>
    queryClient.refetchQueries({ type: 'active', ...filters }, { cancelRefetch: false });
  backoffs.earnings.reset();
  const refresh = refetch({
    queryKey: EARNINGS_QUERY_KEY,
    predicate: ({ queryKey }) => queryKey[1] !== HISTORY_QUERY.queryKey[1],
  });
  refetch({ queryKey: HISTORY_QUERY.queryKey, stale: true });
  await refresh;
}
