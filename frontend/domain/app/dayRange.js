import { DAY_MS, getDayNumber, getUtcDate } from '@rackyield/core';
import { addMonths } from './calendar';

const RECENT_DAY_COUNT = 30;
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
 * Converts `YYYY-MM-DD` to a day number.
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
 * Returns the 30 days that end on `currentDay`.
 * @param {number} currentDay
 * @returns {DayRange}
 */
export function getRecentRange(currentDay) {
  return { startDay: currentDay - RECENT_DAY_COUNT + 1, endDay: currentDay };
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
 * Reports whether `candidate` covers exactly the days of `range`.
 * @param {DayRange | undefined} candidate
 * @param {DayRange} range
 * @returns {boolean}
 */
export function isSameRange(candidate, range) {
  return candidate?.startDay === range.startDay && candidate.endDay === range.endDay;
}
