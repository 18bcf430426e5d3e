/** @import { DayRange } from '@/domain/app/dayRange' */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { getDayOfDate, isSameRange } from '@/domain/app/dayRange';

// The marketplace does not say how soon after midnight a day's earnings are final.
const SETTLEMENT_DELAY_MS = 3 * HOUR_MS;
// The requests of one refresh are seconds apart, so they share the age in the screen's header.
const SAME_REFRESH_MS = MINUTE_MS;
const OLD_AGE_MS = HOUR_MS;

/** @typedef {DayRange & { fetchedAt: string }} DatedRange */

const getEndMs = ({ endDay }) => (endDay + 1) * DAY_MS;

/**
 * Reports whether `report` was fetched after its last day ended.
 * @param {DatedRange} report
 * @returns {boolean}
 */
export function isComplete(report) {
  return getDayOfDate(report.fetchedAt) > report.endDay;
}

/**
 * Reports whether `report` can be shown as the earnings of `range`. Once the range has ended, a
 * report that was fetched before its end cannot.
 * @param {DatedRange | undefined} report
 * @param {DayRange} range
 * @param {number} currentDay
 * @returns {boolean}
 */
export function coversRange(report, range, currentDay) {
  return isSameRange(report, range) && (range.endDay >= currentDay || isComplete(report));
}

/**
 * Returns the time until `report` has to be requested again. A range that includes the day of the
 * request expires after `intervalMs` or at midnight, and a closed range never does.
 * @param {DatedRange} report
 * @param {{ currentTime: Date, intervalMs: number }} options
 * @returns {number} At least 0, or Infinity.
 */
export function getRemainingLifetimeMs(report, { currentTime, intervalMs }) {
  const fetchedMs = Date.parse(report.fetchedAt);
  const settledMs = getEndMs(report) + SETTLEMENT_DELAY_MS;
  // The phone's clock was ahead, so the range may not have been closed.
  if (fetchedMs - currentTime > intervalMs) return 0;
  if (fetchedMs >= settledMs) return Infinity;
  const expiryMs = isComplete(report)
    ? settledMs
    : Math.min(fetchedMs + intervalMs, getEndMs(report));
  return Math.max(expiryMs - currentTime, 0);
}

/**
 * Reports whether two fetch times belong to the same refresh.
 * @param {string} firstTime
 * @param {string} secondTime
 * @returns {boolean}
 */
export function isSameRefresh(firstTime, secondTime) {
  return Math.abs(Date.parse(firstTime) - Date.parse(secondTime)) < SAME_REFRESH_MS;
}

/**
 * Reports whether a figure needs its age beside it: the header shows another age or none, or the
 * figure is old and the header can be scrolled out of view.
 * @param {string} fetchedAt
 * @param {{ headerFetchedAt: string | null, currentTime: Date }} screen
 * @returns {boolean}
 */
export function needsAgeLabel(fetchedAt, { headerFetchedAt, currentTime }) {
  if (!headerFetchedAt || !isSameRefresh(fetchedAt, headerFetchedAt)) return true;
  return currentTime - Date.parse(fetchedAt) >= OLD_AGE_MS;
}
