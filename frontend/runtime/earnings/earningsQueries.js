/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { Session } from '@/runtime/auth/createSession'
 */
import { getBackoffDelayMs, getDayNumber, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { getDateOfDay, getHistoryRange, isSameRange } from '@/domain/app/dayRange';
import { isMissingBillingScope } from '@/domain/earnings/earningsFailure';
import { getRemainingLifetimeMs } from '@/domain/earnings/freshness';
import { getPeriodRange, PERIODS } from '@/domain/earnings/periods';
import { fetchReport } from './earningsRequests';

export const EARNINGS_QUERY_KEY = ['earnings'];
// Most other ranges are replaced daily, so they are counted apart and never evict a closed month.
export const MAX_REPORT_COUNTS = { monthRange: 24, otherRange: 12 };

/**
 * A cached request whose data is an `ExactReport`. That can be of the range of an earlier day.
 * @typedef {{ queryKey: unknown[], getRange: (currentDay: number) => DayRange, retention?: object }} EarningsQuery
 */

const definePeriodQuery = (name) => ({
  queryKey: [...EARNINGS_QUERY_KEY, name],
  getRange: (currentDay) => getPeriodRange({ name }, currentDay),
});

/** @type {EarningsQuery} The last 30 days. It also supplies the balance. */
export const RECENT_QUERY = definePeriodQuery('recent');
/** @type {EarningsQuery} The month to date. */
export const MONTH_QUERY = definePeriodQuery('month');
/** @type {EarningsQuery} Every earlier month. With the month to date, it is all time. */
export const HISTORY_QUERY = {
  queryKey: [...EARNINGS_QUERY_KEY, 'history'],
  getRange: getHistoryRange,
};

// Their ranges move with the date while their keys stay, so the last response outlasts midnight.
const MOVING_QUERIES = {
  week: definePeriodQuery('week'),
  recent: RECENT_QUERY,
  month: MONTH_QUERY,
  year: definePeriodQuery('year'),
  history: HISTORY_QUERY,
};

/**
 * Returns the query of `range`. A range of the dashboard gets the dashboard's own query, so a
 * statement for it has the dashboard's totals.
 * @param {DayRange} range
 * @param {number} currentDay
 * @returns {EarningsQuery}
 */
export function getRangeQuery({ startDay, endDay }, currentDay) {
  const range = { startDay, endDay };
  // On the 7th and the 30th, and in January, another query has the range of the month.
  const movingQuery = [MONTH_QUERY, ...Object.values(MOVING_QUERIES)].find(({ getRange }) =>
    isSameRange(getRange(currentDay), range),
  );
  if (movingQuery) return movingQuery;
  const rangeKind = getDateOfDay(endDay + 1).endsWith('-01') ? 'monthRange' : 'otherRange';
  const keyPrefix = [...EARNINGS_QUERY_KEY, rangeKind];
  return {
    queryKey: [...keyPrefix, startDay, endDay],
    getRange: () => range,
    retention: { keyPrefix, maxCount: MAX_REPORT_COUNTS[rangeKind] },
  };
}

/**
 * Returns the query of a period other than all time.
 * @param {import('@/domain/earnings/periods').Period} period
 * @param {number} currentDay
 * @returns {EarningsQuery}
 */
export function getPeriodQuery(period, currentDay) {
  // Trailing days keep their own query even when it has the month's range, since an older month's
  // report cannot stand for them.
  if ('dayCount' in PERIODS[period.name]) return MOVING_QUERIES[period.name];
  return getRangeQuery(getPeriodRange(period, currentDay), currentDay);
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
 * Returns the react-query options that repeat an earnings or payouts request when its response
 * expires or it fails.
 * @template Data
 * @param {Session} session
 * @param {{ getLifetimeMs: (data: Data) => number, backoff: import('@/runtime/app/createBackoff').Backoff }} schedule
 *   `backoff` is that of the request's endpoint.
 * @returns {object}
 */
export function getScheduleOptions(session, { getLifetimeMs, backoff }) {
  function getRetryIntervalMs(error) {
    // Only the user can resolve this failure.
    if (isMissingBillingScope(error)) return false;
    if (error.kind !== 'transient') return getEarningsIntervalMs(session);
    return backoff.getRetryDelayMs() ?? getBackoffDelayMs(1);
  }

  return {
    staleTime: ({ state: { data } }) => (data && getLifetimeMs(data) > 0 ? Infinity : 0),
    refetchInterval({ state: { data, error } }) {
      if (error) return getRetryIntervalMs(error);
      const lifetimeMs = data ? getLifetimeMs(data) : 0;
      return Number.isFinite(lifetimeMs) && Math.max(lifetimeMs, SECOND_MS);
    },
    // react-query defaults this to false under networkMode "always".
    refetchOnReconnect: true,
  };
}

/**
 * Returns the react-query options of `earningsQuery`.
 * @param {Session} session
 * @param {EarningsQuery} earningsQuery
 * @returns {object}
 */
export function getEarningsQueryOptions(session, { queryKey, getRange, retention }) {
  const { clock } = session.services;
  const getCurrentRange = () => getRange(getDayNumber(clock.now()));

  function getLifetimeMs(report) {
    if (!isSameRange(report, getCurrentRange()) || !report.byMachine || !report.byDay) return 0;
    const intervalMs = getEarningsIntervalMs(session);
    return getRemainingLifetimeMs(report, { currentTime: clock.now(), intervalMs });
  }

  return {
    queryKey,
    meta: { persist: true, retention },
    queryFn: ({ signal }) => fetchReport(session, { range: getCurrentRange(), signal }),
    ...getScheduleOptions(session, { getLifetimeMs, backoff: session.backoffs.earnings }),
  };
}
