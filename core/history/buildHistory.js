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

const createGaps = (axis) => Array(axis.pointCount).fill(null);
const isOnAxis = (axis, index) => index >= 0 && index < axis.pointCount;

// An interval without a row stays null, and a row outside the axis is ignored.
function createSeries(axis, rows, getValue) {
  const series = createGaps(axis);
  for (const row of rows) {
    const index = getIntervalIndex(axis, row.startMs);
    if (isOnAxis(axis, index)) series[index] = getValue(row);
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
 * Builds the response of `GET /history` for the fleet. An interval without known slots stays null.
 * @param {HistoryAxis} axis
 * @param {{ gpuName: string | null, startMs: number, rentedSlotSums: number[], knownSlotSums: number[] }[]} rows
 *   Each has the sums of consecutive intervals from `startMs`. Rows that overlap are added.
 * @returns {HistoryAxis & { models: object[] }} Sorted by name.
 */
export function buildFleetHistory(axis, rows) {
  const modelsByName = new Map();
  for (const { gpuName, startMs, rentedSlotSums, knownSlotSums } of rows) {
    const firstIndex = getIntervalIndex(axis, startMs);
    knownSlotSums.forEach((knownSlotSum, offset) => {
      const index = firstIndex + offset;
      if (!knownSlotSum || !isOnAxis(axis, index)) return;
      if (!modelsByName.has(gpuName)) modelsByName.set(gpuName, createModel(axis, gpuName));
      const model = modelsByName.get(gpuName);
      model.rentedSlotSum[index] += rentedSlotSums[offset];
      model.knownSlotSum[index] += knownSlotSum;
    });
  }
  const models = [...modelsByName.keys()].sort().map((gpuName) => modelsByName.get(gpuName));
  return { ...axis, models };
}

function createModel(axis, gpuName) {
  return { gpuName, rentedSlotSum: createGaps(axis), knownSlotSum: createGaps(axis) };
}
