import { DAY_MS, getUtcDate } from '@rackyield/core';

// A month is `YYYY-MM` and a date is `YYYY-MM-DD`, both in UTC.

export const HOURS_PER_DAY = 24;

/**
 * Returns the UTC month of `time`.
 * @param {Date} time
 * @returns {string}
 */
export function getUtcMonth(time) {
  return getUtcDate(time).slice(0, 7);
}

/**
 * Returns the month `monthCount` months after `month`.
 * @param {string} month
 * @param {number} monthCount Can be negative.
 * @returns {string}
 */
export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getUtcMonth(new Date(Date.UTC(year, monthNumber - 1 + monthCount)));
}

/**
 * Lists every date of `month`.
 * @param {string} month
 * @returns {string[]}
 */
export function listMonthDates(month) {
  const dayCount = (Date.parse(`${addMonths(month, 1)}-01`) - Date.parse(`${month}-01`)) / DAY_MS;
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}
