/**
 * @import { HistoryAxis } from './historyAxis.js'
 * @import { HistoryTotals } from './historyTotals.js'
 */
import { getIntervalIndex } from './historyAxis.js';

const getMean = (sum, count) => (count > 0 ? Math.round((100 * sum) / count) / 100 : null);

const MACHINE_SERIES = {
  totalSamples: (totals) => totals.totalSamples,
  onlineSamples: (totals) => totals.onlineSamples,
  rentedGpuCount: (totals) => getMean(totals.rentedSlotSum, totals.occupancySamples),
  gpuCount: (totals) => getMean(totals.knownSlotSum, totals.occupancySamples),
  meanTempC: (totals) => getMean(totals.tempSum, totals.tempSamples),
  maxTempC: (totals) => totals.maxTempC,
  reliability: (totals) => totals.reliability,
  pricePerHour: (totals) => totals.pricePerHour,
};

// An interval without a row stays null, a row outside the axis is ignored, and the rows of one
// interval are summed.
function createSeries(axis, rows, getValue) {
  const series = Array(axis.pointCount).fill(null);
  for (const row of rows) {
    const index = getIntervalIndex(axis, row.startMs);
    const value = getValue(row);
    if (index >= 0 && index < axis.pointCount && value !== null) series[index] += value;
  }
  return series;
}

/**
 * Builds the response of `GET /history` for one machine.
 * @param {HistoryAxis} axis
 * @param {(HistoryTotals & { startMs: number })[]} rows One for each interval with samples.
 * @returns {HistoryAxis & { series: Record<keyof typeof MACHINE_SERIES, (number | null)[]> }}
 */
export function buildMachineHistory(axis, rows) {
  const entries = Object.entries(MACHINE_SERIES).map(([name, getValue]) => [
    name,
    createSeries(axis, rows, getValue),
  ]);
  return { ...axis, series: Object.fromEntries(entries) };
}

/**
 * Builds the response of `GET /history` for the fleet.
 * @param {HistoryAxis} axis
 * @param {{ gpuName: string | null, startMs: number, rentedSlotSum: number, knownSlotSum: number }[]} rows
 * @returns {HistoryAxis & { models: object[] }} Sorted by name.
 */
export function buildFleetHistory(axis, rows) {
  const knownRows = rows.filter(
    ({ startMs, knownSlotSum }) => knownSlotSum > 0 && getIntervalIndex(axis, startMs) >= 0,
  );
  const gpuNames = [...new Set(knownRows.map(({ gpuName }) => gpuName))].sort();
  const models = gpuNames.map((gpuName) => {
    const modelRows = knownRows.filter((row) => row.gpuName === gpuName);
    return {
      gpuName,
      rentedSlotSum: createSeries(axis, modelRows, (row) => row.rentedSlotSum),
      knownSlotSum: createSeries(axis, modelRows, (row) => row.knownSlotSum),
    };
  });
  return { ...axis, models };
}
