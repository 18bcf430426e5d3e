/** @import { EarningsReport } from '@rackyield/core' */
import Decimal from 'decimal.js';
import { groupByKey } from '@/domain/app/collections';
import { listMonthDates } from '@/domain/app/calendar';
import {
  getDateOfDay,
  getMonthOfDay,
  getMonthStartDay,
  getMonthToDateRange,
} from '@/domain/app/dayRange';

const EARLY_ESTIMATE_DAY_COUNT = 3;
/** The parts of a total, in display order. */
export const COMPONENTS = [
  { name: 'gpu', label: 'GPU' },
  { name: 'storage', label: 'Storage' },
  { name: 'bandwidth', label: 'Bandwidth' },
  { name: 'adjustment', label: 'Adjustments' },
];
const AMOUNT_NAMES = [...COMPONENTS.map(({ name }) => name), 'total'];

/**
 * USD as decimal strings with two decimals. `total` is the exact sum of the other four.
 * @typedef {Record<'gpu' | 'storage' | 'bandwidth' | 'adjustment' | 'total', string>} Amounts
 */

/**
 * @typedef {object} MachineTotals
 * @property {(Amounts & { machineId: string })[]} rows By descending total.
 * @property {Amounts} totals The exact sum of each column.
 */

/**
 * @typedef {object} EarningsTable
 * @property {(Amounts & { machineId: string, name: string })[]} rows
 * @property {Amounts} totals
 */

/**
 * Sums `amounts` and rounds the result to cents, half away from zero.
 * @param {Decimal.Value[]} amounts
 * @returns {string}
 */
export function sumMoney(amounts) {
  const sum = amounts
    .slice(1)
    .reduce((total, amount) => total.plus(amount), new Decimal(amounts[0] ?? 0));
  // Rounding before toFixed turns -0.004 into "0.00" instead of "-0.00".
  return sum.toDecimalPlaces(2).toFixed(2);
}

/**
 * Sums amounts that are already rounded to cents. Integer cents are exact below 2^53, and cost a
 * fraction of `sumMoney` in a loop over the fleet.
 * @param {(string | number)[]} amounts With at most two decimals.
 * @returns {string}
 */
export function sumRoundedMoney(amounts) {
  const cents = amounts.reduce((total, amount) => total + Math.round(Number(amount) * 100), 0);
  return (cents / 100).toFixed(2);
}

/**
 * Reports whether `amount` is zero.
 * @param {Decimal.Value} amount
 * @returns {boolean}
 */
export function isZeroAmount(amount) {
  return Number(amount) === 0;
}

function roundAmounts(reportRows) {
  const sumFields = (...fieldNames) =>
    sumMoney(reportRows.flatMap((row) => fieldNames.map((fieldName) => row[fieldName])));
  const components = {
    gpu: sumFields('gpu'),
    storage: sumFields('storage'),
    bandwidth: sumFields('upload', 'download'),
    adjustment: sumFields('adjustment'),
  };
  return { ...components, total: sumRoundedMoney(Object.values(components)) };
}

/** @type {Amounts} */
export const ZERO_AMOUNTS = roundAmounts([]);

/**
 * Rounds each machine's components to cents, then sums them, so that every row and column adds up.
 * The dashboard, the PDF and the CSV all derive from this result.
 * @param {EarningsReport['byMachine']} reportRows
 * @returns {MachineTotals}
 */
export function totalByMachine(reportRows) {
  const rows = [...groupByKey(reportRows, (row) => row.machineId)]
    .map(([machineId, group]) => ({ machineId, ...roundAmounts(group) }))
    .sort((a, b) => Number(b.total) - Number(a.total) || a.machineId - b.machineId);
  const totals = AMOUNT_NAMES.map((name) => [name, sumRoundedMoney(rows.map((row) => row[name]))]);
  return { rows, totals: Object.fromEntries(totals) };
}

/**
 * Adds each machine's name to its row. A machine that `fleet` does not list is labelled by id.
 * @param {MachineTotals} machineTotals
 * @param {{ id: string, name: string }[] | null} fleet
 * @returns {EarningsTable}
 */
export function buildEarningsTable({ rows, totals }, fleet) {
  const namesById = new Map(fleet?.map((machine) => [machine.id, machine.name]));
  const getName = (machineId) => namesById.get(machineId) ?? `Machine #${machineId}`;
  return { rows: rows.map((row) => ({ ...row, name: getName(row.machineId) })), totals };
}

/**
 * `endDay` is the last UTC day that the table covers.
 * @typedef {EarningsTable & { month: string, endDay: number, fetchedAt: string }} MonthTable
 */

/**
 * Returns the table of the month that contains `currentDay`, or null if `report` is of another.
 * @param {(MachineTotals & import('@/domain/app/dayRange').DayRange & { fetchedAt: string }) | undefined} report
 * @param {number} currentDay
 * @param {{ id: string, name: string }[] | null} fleet
 * @returns {MonthTable | null}
 */
export function buildMonthTable(report, currentDay, fleet) {
  if (report?.startDay !== getMonthToDateRange(currentDay).startDay) return null;
  const { endDay, fetchedAt } = report;
  return { ...buildEarningsTable(report, fleet), month: getMonthOfDay(endDay), endDay, fetchedAt };
}

/**
 * Returns the components to show for `rows`: adjustments only if some row has one.
 * @param {Amounts[]} rows
 * @returns {typeof COMPONENTS}
 */
export function getVisibleComponents(rows) {
  const hasAdjustment = rows.some((row) => !isZeroAmount(row.adjustment));
  return COMPONENTS.filter(({ name }) => name !== 'adjustment' || hasAdjustment);
}

/**
 * Lists the visible components of `amounts` with their values.
 * @param {Amounts} amounts
 * @returns {{ name: string, label: string, amount: string }[]}
 */
export function listComponents(amounts) {
  return getVisibleComponents([amounts]).map((component) => ({
    ...component,
    amount: amounts[component.name],
  }));
}

/**
 * Returns the total of each day of `range` in order; a day that the report omits is "0.00".
 * @param {EarningsReport['byDay']} reportRows
 * @param {import('@/domain/app/dayRange').DayRange} range
 * @returns {{ date: string, total: string }[]}
 */
export function totalByDay(reportRows, { startDay, endDay }) {
  const groups = groupByKey(reportRows, (row) => row.dayNumber);
  return Array.from({ length: endDay - startDay + 1 }, (_, index) => ({
    date: getDateOfDay(startDay + index),
    total: roundAmounts(groups.get(startDay + index) ?? []).total,
  }));
}

/**
 * Projects the month as `monthToDate` ÷ elapsed days × days in the month.
 * @param {string} monthToDate
 * @param {number} dayNumber The last day that `monthToDate` covers.
 * @returns {{ month: string, amount: string, elapsedDayCount: number, dayCount: number, isEarlyEstimate: boolean }}
 */
export function projectMonth(monthToDate, dayNumber) {
  const month = getMonthOfDay(dayNumber);
  const elapsedDayCount = dayNumber - getMonthStartDay(month) + 1;
  const dayCount = listMonthDates(month).length;
  return {
    month,
    amount: sumMoney([new Decimal(monthToDate).times(dayCount).dividedBy(elapsedDayCount)]),
    elapsedDayCount,
    dayCount,
    isEarlyEstimate: elapsedDayCount <= EARLY_ESTIMATE_DAY_COUNT,
  };
}

/**
 * Returns the figures of the 30-day report. `today` is null once the report's last day has ended.
 * @param {{ days: { total: string }[], balance: string | null, endDay: number, fetchedAt: string }} recent
 * @param {number} currentDay
 * @returns {{ today: string | null, last30: string, balance: string | null, dayNumber: number, fetchedAt: string }}
 */
export function summarizeRecentEarnings({ days, balance, endDay, fetchedAt }, currentDay) {
  return {
    today: endDay === currentDay ? days.at(-1).total : null,
    last30: sumRoundedMoney(days.map((day) => day.total)),
    balance,
    dayNumber: endDay,
    fetchedAt,
  };
}

/**
 * Returns the all-time total: earlier months, which are cached for hours, plus the month's report.
 * @param {{ endDay: number, total: string } | undefined} history
 * @param {{ startDay: number, totals: Amounts } | undefined} month
 * @returns {string | null} Null unless the two ranges are adjacent.
 */
export function getAllTimeTotal(history, month) {
  if (!history || history.endDay + 1 !== month?.startDay) return null;
  return sumMoney([history.total, month.totals.total]);
}

/**
 * Reports whether the account is known to have earned nothing. An absent figure is not zero.
 * @param {string | null} allTimeTotal
 * @param {{ total: string }[] | undefined} days
 * @returns {boolean}
 */
export function hasNoEarnings(allTimeTotal, days) {
  if (allTimeTotal === null || !days) return false;
  return [allTimeTotal, ...days.map((day) => day.total)].every(isZeroAmount);
}
