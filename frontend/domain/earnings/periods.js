/** @import { DayRange } from '@/domain/app/dayRange' */
import Decimal from 'decimal.js';
import {
  countDays,
  FIRST_EARNINGS_DATE,
  getCalendarRange,
  getCompleteDaysRange,
  getDateOfDay,
  getDayOfDate,
  getMonthOfDay,
  getTrailingRange,
} from '@/domain/app/dayRange';
import { formatQuantity } from '@/domain/app/formatNumber';
import { formatDate, formatMonth } from '@/domain/app/formatTime';
import { coversRange } from './freshness';

/** The periods of the dashboard. A trailing one has `dayCount`, and a calendar one `monthCount`. */
export const PERIODS = {
  week: { label: '7 d', dayCount: 7 },
  recent: { label: '30 d', dayCount: 30 },
  month: { label: 'Month', monthCount: 1 },
  year: { label: 'Year', monthCount: 12 },
  all: { label: 'All' },
};

/**
 * @typedef {object} Period
 * @property {keyof typeof PERIODS} name
 * @property {number} [offset] Of a calendar period: -1 is the previous month or year.
 */

/** @type {Period} */
export const DEFAULT_PERIOD = { name: 'recent' };

/**
 * Returns the days of `period`, through `currentDay` at the latest.
 * @param {Period} period
 * @param {number} currentDay
 * @returns {DayRange}
 */
export function getPeriodRange({ name, offset = 0 }, currentDay) {
  const { dayCount, monthCount } = PERIODS[name];
  if (dayCount) return getTrailingRange(currentDay, dayCount);
  if (monthCount) return getCalendarRange(currentDay, { monthCount, offset });
  return { startDay: getDayOfDate(FIRST_EARNINGS_DATE), endDay: currentDay };
}

/**
 * Reports whether a cached report can stand for `period`. Trailing days from an earlier date can,
 * under a title that names it, and so can the start of the current month or year.
 * @param {import('./freshness').DatedRange | undefined} report
 * @param {Period} period
 * @param {number} currentDay
 * @returns {boolean}
 */
export function fitsPeriod(report, period, currentDay) {
  if (!report) return false;
  const range = getPeriodRange(period, currentDay);
  if (period.offset) return coversRange(report, range, currentDay);
  return 'dayCount' in PERIODS[period.name] || report.startDay === range.startDay;
}

/**
 * Returns the two equally long runs of complete days whose totals give the change of `period`.
 * Today is in neither, because part of a day would read as a decline.
 * @param {Period} period
 * @param {number} currentDay
 * @returns {{ current: DayRange, previous: DayRange } | null} Null for all time, and on the first
 *   day of a month or year.
 */
export function getComparisonRanges(period, currentDay) {
  const { dayCount } = PERIODS[period.name];
  const { startDay, endDay } = getPeriodRange(period, currentDay);
  const current = dayCount
    ? getCompleteDaysRange(currentDay, dayCount)
    : { startDay, endDay: Math.min(endDay, currentDay - 1) };
  if (period.name === 'all' || countDays(current) === 0) return null;
  return { current, previous: getCompleteDaysRange(current.startDay, countDays(current)) };
}

/**
 * Returns the change from `previousAmount` to `amount` as a whole percentage.
 * @param {string} amount
 * @param {string} previousAmount
 * @returns {number | null} Null unless `previousAmount` is positive.
 */
export function getChangePercent(amount, previousAmount) {
  if (Number(previousAmount) <= 0) return null;
  // Adding 0 turns -0 into 0.
  return Decimal.div(amount, previousAmount).minus(1).times(100).round().toNumber() + 0;
}

/**
 * Returns "+4%", "−6%" or "0%".
 * @param {number} percent
 * @returns {string}
 */
export function formatChange(percent) {
  if (percent === 0) return '0%';
  return `${percent > 0 ? '+' : '−'}${formatQuantity(Math.abs(percent))}%`;
}

/**
 * Returns "30 days", "30 days to Nov 18", "November 2026", "2026" or "All time".
 * @param {Period} period
 * @param {{ range: DayRange, currentDay: number }} shown `range` is that of the figures on screen.
 * @returns {string}
 */
export function formatPeriodTitle({ name }, { range, currentDay }) {
  const month = getMonthOfDay(range.startDay);
  if (name === 'all') return 'All time';
  if (name === 'year') return month.slice(0, 4);
  if (name === 'month') return formatMonth(month);
  const title = `${countDays(range)} days`;
  return range.endDay === currentDay
    ? title
    : `${title} to ${formatDate(getDateOfDay(range.endDay))}`;
}
