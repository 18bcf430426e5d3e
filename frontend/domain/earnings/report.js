/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { Amounts, ExactAmounts } from './earnings'
 */
import { groupByKey } from '@/domain/app/collections';
import { containsDay, splitByDay } from '@/domain/app/dayRange';
import { allocateCents } from './allocateCents';
import {
  COMPONENTS,
  listComponentAmounts,
  sumColumns,
  sumExactly,
  sumMoney,
  ZERO_AMOUNTS,
} from './earnings';
import { isComplete } from './freshness';

/**
 * What the marketplace reported for a range of days at one time, unrounded. The cache holds these.
 * A list is null only in a report that version 1.0 cached.
 * @typedef {object} ExactReport
 * @property {number} startDay
 * @property {number} endDay
 * @property {string} fetchedAt When the request was sent.
 * @property {string | null} balance
 * @property {string} total
 * @property {(ExactAmounts & { machineId: string })[] | null} byMachine
 * @property {(ExactAmounts & { dayNumber: number })[] | null} byDay In ascending order. A day
 *   without earnings can be absent.
 */

/**
 * An `ExactReport` for display. `byMachine` is in cents, by descending total, and adds up to
 * `totals`. Read the unrounded `byDay` through `sumDays` or `listDailyAmounts`.
 * @typedef {Omit<ExactReport, 'total' | 'byMachine'> & { totals: Amounts, byMachine: (Amounts & { machineId: string })[] | null }} Report
 */

// Service-level income is what those rentals pay for their GPUs.
const SOURCE_FIELDS = {
  gpu: ['gpu', 'serviceLevel'],
  storage: ['storage'],
  bandwidth: ['upload', 'download'],
};

function sumRowsBy(rows, keyName, getFieldNames = (name) => [name]) {
  return [...groupByKey(rows, (row) => row[keyName])].map(([key, group]) => {
    const sums = COMPONENTS.map(({ name }) => {
      const amounts = group.flatMap((row) => getFieldNames(name).map((field) => row[field]));
      return [name, sumExactly(amounts).toFixed()];
    });
    return { [keyName]: key, ...Object.fromEntries(sums) };
  });
}

/**
 * Attaches its range and time to a parsed response.
 * @param {import('@rackyield/core').EarningsReport} response
 * @param {{ range: DayRange, fetchedAt: string }} request
 * @returns {ExactReport}
 */
export function createReport(response, { range, fetchedAt }) {
  const getFieldNames = (name) => SOURCE_FIELDS[name];
  const byMachine = sumRowsBy(response.byMachine, 'machineId', getFieldNames);
  return {
    startDay: range.startDay,
    endDay: range.endDay,
    fetchedAt,
    balance: response.balance,
    total: sumExactly(listComponentAmounts(byMachine)).toFixed(),
    byMachine,
    byDay: sumRowsBy(response.byDay, 'dayNumber', getFieldNames)
      .filter(({ dayNumber }) => containsDay(range, dayNumber))
      .sort((first, second) => first.dayNumber - second.dayNumber),
  };
}

/**
 * Adds up the reports of two consecutive ranges. The result has the time of the later one.
 * @param {ExactReport | null | undefined} earlier
 * @param {ExactReport | null | undefined} later
 * @returns {ExactReport | null} Null unless `later` starts on the day after `earlier`, and `earlier`
 *   was fetched after its last day. The sum would otherwise omit or repeat earnings.
 */
export function joinReports(earlier, later) {
  if (!earlier || earlier.endDay + 1 !== later?.startDay || !isComplete(earlier)) return null;
  const joinLists = (name) => earlier[name] && later[name] && [...earlier[name], ...later[name]];
  const machineRows = joinLists('byMachine');
  return {
    ...later,
    startDay: earlier.startDay,
    total: sumExactly([earlier.total, later.total]).toFixed(),
    byMachine: machineRows && sumRowsBy(machineRows, 'machineId'),
    byDay: joinLists('byDay'),
  };
}

/**
 * Rounds a report's total and omits its machines, whose allocation is slow in a large fleet.
 * @param {ExactReport} exactReport
 * @returns {Report} Its `totals` has only `total`.
 */
export function roundReportTotal({ total, ...report }) {
  return { ...report, byMachine: null, totals: { total: sumMoney([total]) } };
}

/**
 * Rounds a report's total once and allocates its cents to the machines. The dashboard, the PDF and
 * the CSV all derive from this result.
 * @param {ExactReport} exactReport
 * @returns {Report}
 */
export function roundReport(exactReport) {
  const report = roundReportTotal(exactReport);
  if (!exactReport.byMachine) return report;
  const rows = allocateCents(exactReport.byMachine).sort(
    (first, second) => second.total - first.total || first.machineId - second.machineId,
  );
  return { ...report, byMachine: rows, totals: sumColumns(rows) };
}

/**
 * Returns what one machine earned. The marketplace can omit a machine that earned nothing.
 * @param {Report} report
 * @param {string} machineId
 * @returns {Amounts}
 */
export function getMachineAmounts(report, machineId) {
  return report.byMachine.find((row) => row.machineId === machineId) ?? ZERO_AMOUNTS;
}

/**
 * Returns what the fleet earned in part of a report's range, rounded once.
 * @param {ExactReport | Report} report
 * @param {DayRange} range
 * @returns {string | null} Null unless the report has every day of `range`.
 */
export function sumDays(report, range) {
  if (!report.byDay || range.startDay < report.startDay || range.endDay > report.endDay) {
    return null;
  }
  const rows = report.byDay.filter(({ dayNumber }) => containsDay(range, dayNumber));
  return sumMoney(listComponentAmounts(rows));
}

/**
 * Lists every day of a report, in cents that add up.
 * @param {Report} report Its `byDay` must not be null.
 * @returns {(Amounts & { dayNumber: number })[]}
 */
export function listDailyAmounts(report) {
  const rowsByDay = new Map(allocateCents(report.byDay).map((row) => [row.dayNumber, row]));
  return splitByDay(report).map(
    ({ startDay: dayNumber }) => rowsByDay.get(dayNumber) ?? { ...ZERO_AMOUNTS, dayNumber },
  );
}

/**
 * Returns the first day on which the fleet earned anything, or null if there is none.
 * @param {Report | null} report
 * @returns {number | null}
 */
export function findFirstEarningDay(report) {
  const hasEarnings = (row) => listComponentAmounts([row]).some((amount) => Number(amount) !== 0);
  return report?.byDay?.find(hasEarnings)?.dayNumber ?? null;
}
