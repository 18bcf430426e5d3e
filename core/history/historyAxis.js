import { DAY_MS, HOUR_MS } from '../time.js';

/** @typedef {'24h' | '7d' | '30d' | '1y'} HistoryRange */

/**
 * Equal UTC intervals. The last one contains the current time, so it is incomplete.
 * @typedef {object} HistoryAxis
 * @property {string} startsAt
 * @property {number} stepMs
 * @property {number} pointCount
 */

const RANGE_DAY_COUNTS = { '24h': 1, '7d': 7, '30d': 30, '1y': 365 };

export const HISTORY_RANGES = Object.keys(RANGE_DAY_COUNTS);

/**
 * Returns the intervals of a range: hours for up to 30 days of one machine or one day of the
 * fleet, and days otherwise.
 * @param {{ range: HistoryRange, isFleet?: boolean, currentTime: Date }} input
 * @returns {HistoryAxis}
 */
export function getHistoryAxis({ range, isFleet = false, currentTime }) {
  const dayCount = RANGE_DAY_COUNTS[range];
  const stepMs = dayCount <= (isFleet ? 1 : 30) ? HOUR_MS : DAY_MS;
  const pointCount = (dayCount * DAY_MS) / stepMs;
  const firstStep = Math.floor(currentTime.getTime() / stepMs) - pointCount + 1;
  return { startsAt: new Date(firstStep * stepMs).toISOString(), stepMs, pointCount };
}

/**
 * Returns the start of an interval. `pointCount` as the index gives the end of the axis.
 * @param {HistoryAxis} axis
 * @param {number} index
 * @returns {Date}
 */
export function getIntervalStart({ startsAt, stepMs }, index) {
  return new Date(Date.parse(startsAt) + index * stepMs);
}

/**
 * Returns the index of the interval that contains a time. It can lie outside the axis.
 * @param {HistoryAxis} axis
 * @param {number} timeMs
 * @returns {number}
 */
export function getIntervalIndex({ startsAt, stepMs }, timeMs) {
  return Math.floor((timeMs - Date.parse(startsAt)) / stepMs);
}
