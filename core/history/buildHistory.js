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

// A row outside the axis is dropped.
function assignIntervals(axis, rows) {
  return rows
    .map((row) => ({ row, index: getIntervalIndex(axis, row.startMs) }))
    .filter(({ index }) => index >= 0 && index < axis.pointCount);
}

// An interval without a row stays null, and the rows of one interval are summed.
function createSeries(axis, assignedRows, getValue) {
  const series = Array(axis.pointCount).fill(null);
  for (const { row, index } of assignedRows) {
    const value = getValue(row);
    if (value !== null) series[index] += value;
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
  const assignedRows = assignIntervals(axis, rows);
  const entries = Object.entries(MACHINE_SERIES).map(([name, getValue]) => [
    name,
    createSeries(axis, assignedRows, getValue),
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
  const knownRows = assignIntervals(axis, rows).filter(({ row }) => row.knownSlotSum > 0);
  const gpuNames = [...new Set(knownRows.map(({ row }) => row.gpuName))].sort();
  const models = gpuNames.map((gpuName) => {
    const modelRows = knownRows.filter(({ row }) => row.gpuName === gpuName);
    return {
      gpuName,
      rentedSlotSum: createSeries(axis, modelRows, (row) => row.rentedSlotSum),
      knownSlotSum: createSeries(axis, modelRows, (row) => row.knownSlotSum),
    };
  });
  return { ...axis, models };
}
