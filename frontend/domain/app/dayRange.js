import { DAY_MS, getDayNumber, getUtcDate } from '@rackyield/core';
import { addMonths } from './calendar';

/** The marketplace has no earnings before this date. */
export const FIRST_EARNINGS_DATE = '2018-01-01';

/**
 * Inclusive UTC day numbers, counted from 1970-01-01.
 * @typedef {{ startDay: number, endDay: number }} DayRange
 */

/**
 * Converts a day number to `YYYY-MM-DD`.
 * @param {number} dayNumber
 * @returns {string}
 */
export function getDateOfDay(dayNumber) {
  return getUtcDate(new Date(dayNumber * DAY_MS));
}

/**
 * Converts `YYYY-MM-DD` or an ISO 8601 timestamp to a day number.
 * @param {string} date
 * @returns {number}
 */
export function getDayOfDate(date) {
  return getDayNumber(new Date(date));
}

/**
 * Returns the `YYYY-MM` month that contains `dayNumber`.
 * @param {number} dayNumber
 * @returns {string}
 */
export function getMonthOfDay(dayNumber) {
  return getDateOfDay(dayNumber).slice(0, 7);
}

/**
 * Returns the day number of the first day of `month`.
 * @param {string} month `YYYY-MM`.
 * @returns {number}
 */
export function getMonthStartDay(month) {
  return getDayOfDate(`${month}-01`);
}

/**
 * Returns the number of days in `range`.
 * @param {DayRange} range
 * @returns {number}
 */
export function countDays({ startDay, endDay }) {
  return endDay - startDay + 1;
}

/**
 * Returns the `dayCount` days that end on `endDay`.
 * @param {number} endDay
 * @param {number} dayCount
 * @returns {DayRange}
 */
export function getTrailingRange(endDay, dayCount) {
  return { startDay: endDay - dayCount + 1, endDay };
}

/**
 * Returns the last `dayCount` days that have ended, which excludes `currentDay`.
 * @param {number} currentDay
 * @param {number} dayCount
 * @returns {DayRange}
 */
export function getCompleteDaysRange(currentDay, dayCount) {
  return getTrailingRange(currentDay - 1, dayCount);
}

/**
 * Returns a calendar month, quarter or year, cut off after `currentDay`.
 * @param {number} currentDay
 * @param {{ monthCount: 1 | 3 | 12, offset: number }} period `offset` is 0 for the current period
 *   and -1 for the one before.
 * @returns {DayRange}
 */
export function getCalendarRange(currentDay, { monthCount, offset }) {
  const currentMonth = getMonthOfDay(currentDay);
  const elapsedMonthCount = (Number(currentMonth.slice(5)) - 1) % monthCount;
  const startMonth = addMonths(currentMonth, offset * monthCount - elapsedMonthCount);
  return {
    startDay: getMonthStartDay(startMonth),
    endDay: Math.min(getMonthStartDay(addMonths(startMonth, monthCount)) - 1, currentDay),
  };
}

/**
 * Returns the first of the month through `currentDay`.
 * @param {number} currentDay
 * @returns {DayRange}
 */
export function getMonthToDateRange(currentDay) {
  return { startDay: getMonthStartDay(getMonthOfDay(currentDay)), endDay: currentDay };
}

/**
 * Returns every day before the month of `currentDay`.
 * @param {number} currentDay
 * @returns {DayRange}
 */
export function getHistoryRange(currentDay) {
  return {
    startDay: getDayOfDate(FIRST_EARNINGS_DATE),
    endDay: getMonthToDateRange(currentDay).startDay - 1,
  };
}

function splitAtMonths({ startDay, endDay }, getNextMonth) {
  const nextStartDay = getMonthStartDay(getNextMonth(getMonthOfDay(startDay)));
  if (endDay < nextStartDay) return [{ startDay, endDay }];
  const laterRanges = splitAtMonths({ startDay: nextStartDay, endDay }, getNextMonth);
  return [{ startDay, endDay: nextStartDay - 1 }, ...laterRanges];
}

/**
 * Splits `range` into calendar years.
 * @param {DayRange} range
 * @returns {DayRange[]}
 */
export function splitByYear(range) {
  return splitAtMonths(range, (month) => `${Number(month.slice(0, 4)) + 1}-01`);
}

/**
 * Splits `range` into calendar months.
 * @param {DayRange} range
 * @returns {DayRange[]}
 */
export function splitByMonth(range) {
  return splitAtMonths(range, (month) => addMonths(month, 1));
}

/**
 * Splits `range` into single days.
 * @param {DayRange} range
 * @returns {DayRange[]}
 */
export function splitByDay(range) {
  return Array.from({ length: countDays(range) }, (_, index) =>
    getTrailingRange(range.startDay + index, 1),
  );
}

/**
 * Reports whether `range` contains `dayNumber`.
 * @param {DayRange} range
 * @param {number} dayNumber
 * @returns {boolean}
 */
export function containsDay({ startDay, endDay }, dayNumber) {
  return dayNumber >= startDay && dayNumber <= endDay;
}

/**
 * Reports whether `candidate` covers exactly the days of `range`.
 * @param {DayRange | undefined} candidate
 * @param {DayRange} range
 * @returns {boolean}
 */
export function isSameRange(candidate, range) {
  return candidate?.startDay === range.startDay && candidate.endDay === range.endDay;
}
