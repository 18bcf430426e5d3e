/** @import { ExactReport } from './report' */
import { getDayOfDate } from '@/domain/app/dayRange';
import { sumMoney } from './earnings';

/**
 * Converts what version 1.0 cached to a report: the 30 days as `days`, the month as `rows`, and
 * earlier months as `total`. The list that it did not keep is null.
 * @param {object} cachedReport
 * @returns {ExactReport}
 */
export function upgradeReport(cachedReport) {
  const { startDay, endDay, fetchedAt, balance = null, total, rows, days } = cachedReport;
  const upgradeRow = ({ machineId, gpu, adjustment, storage, bandwidth }) => ({
    machineId,
    gpu: sumMoney([gpu, adjustment]),
    storage,
    bandwidth,
  });
  // A day has no components, and only its total is shown.
  const upgradeDay = (day) => ({
    dayNumber: getDayOfDate(day.date),
    gpu: day.total,
    storage: '0',
    bandwidth: '0',
  });
  return {
    startDay,
    endDay,
    fetchedAt,
    balance,
    total: total ?? sumMoney((rows ?? days).map((row) => row.total)),
    byMachine: rows?.map(upgradeRow) ?? null,
    byDay: days?.map(upgradeDay) ?? null,
  };
}
