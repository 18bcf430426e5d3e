/** @import { Report } from './report' */
import {
  countDays,
  getDateOfDay,
  getMonthOfDay,
  splitByDay,
  splitByMonth,
} from '@/domain/app/dayRange';
import { formatMoney } from '@/domain/app/formatNumber';
import { formatDate, formatMonth } from '@/domain/app/formatTime';
import { isComplete } from './freshness';
import { sumDays } from './report';

// A longer range has a bar per month.
const MAX_DAILY_BAR_COUNT = 62;
const TICK_UNITS = [
  { suffix: 'M', size: 1e6 },
  { suffix: 'k', size: 1e3 },
];

/**
 * @typedef {object} ChartBar
 * @property {string} label "Nov 2" or "November 2026".
 * @property {string} total
 * @property {string | null} previousTotal Of the matching day of the comparison.
 */

/**
 * @typedef {object} EarningsChart
 * @property {'day' | 'month'} unit
 * @property {ChartBar[]} bars
 * @property {number | null} incompleteIndex The bar that had not ended when it was fetched.
 * @property {number | null} bestIndex The highest bar, the latest on a tie; null if none is positive.
 */

/**
 * Divides a report into bars.
 * @param {Report} report Its `byDay` must not be null.
 * @param {{ startDay: number, previous?: Report }} options `previous` is the earlier report of the
 *   comparison. It is drawn only over daily bars.
 * @returns {EarningsChart}
 */
export function buildEarningsChart(report, { startDay, previous }) {
  const range = { startDay, endDay: report.endDay };
  const isDaily = countDays(range) <= MAX_DAILY_BAR_COUNT;
  const bars = isDaily
    ? splitByDay(range).map((day) => buildDailyBar(day, report, previous))
    : splitByMonth(range).map((month) => buildMonthlyBar(month, report));
  const peak = Math.max(...bars.map((bar) => Number(bar.total)));
  return {
    unit: isDaily ? 'day' : 'month',
    bars,
    incompleteIndex: isComplete(report) ? null : bars.length - 1,
    bestIndex: peak > 0 ? bars.findLastIndex((bar) => Number(bar.total) === peak) : null,
  };
}

function buildDailyBar(day, report, previous) {
  const previousDay = previous && day.startDay - countDays(previous);
  return {
    label: formatDate(getDateOfDay(day.startDay)),
    total: sumDays(report, day),
    previousTotal: previous
      ? sumDays(previous, { startDay: previousDay, endDay: previousDay })
      : null,
  };
}

function buildMonthlyBar(month, report) {
  const label = formatMonth(getMonthOfDay(month.startDay));
  return { label, total: sumDays(report, month), previousTotal: null };
}

/**
 * Returns an axis label such as "$400", "$2.5k" or "$1M".
 * @param {number} amount A round number.
 * @returns {string}
 */
export function formatAxisAmount(amount) {
  const unit = TICK_UNITS.find(({ size }) => Math.abs(amount) >= size);
  const value = amount / (unit?.size ?? 1);
  return formatMoney(value, Number.isInteger(value) ? 0 : 1) + (unit?.suffix ?? '');
}
