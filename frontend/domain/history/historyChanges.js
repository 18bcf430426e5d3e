/** @import { MachineHistory } from './historySeries' */
import { formatDuration, HOUR_MS, UPTIME_SLOT_MS } from '@rackyield/core';
import { formatCount, formatPrice } from '@/domain/app/formatNumber';

/**
 * A run of intervals that the charts mark and the list describes. `endIndex` is exclusive.
 * @typedef {object} HistoryChange
 * @property {'outage' | 'price'} kind
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {string} title
 * @property {string | null} detail
 */

// An outage can continue beyond an end that is offline throughout and has no sampled neighbour.
function describeDowntime({ series }, { startIndex, endIndex }, offlineCount) {
  const isUnbounded = (index, neighbourIndex) =>
    series.onlineSamples[index] === 0 && !series.totalSamples[neighbourIndex];
  const isLowerBound =
    isUnbounded(startIndex, startIndex - 1) || isUnbounded(endIndex - 1, endIndex);
  const duration = formatDuration(offlineCount * UPTIME_SLOT_MS);
  return `Offline for ${isLowerBound ? 'at least' : 'about'} ${duration}`;
}

function describeRentalsAround({ rentedGpuCount }, { startIndex, endIndex }) {
  const [before, after] = [rentedGpuCount[startIndex - 1], rentedGpuCount[endIndex]];
  // A mean that is fractional, or differs in the outage's first hour, is not that moment's count.
  if (!Number.isInteger(before) || (rentedGpuCount[startIndex] ?? before) !== before) return null;
  if (before === 0) return 'No GPUs were rented';
  const rentals = `${formatCount(before, 'GPU')} ${before === 1 ? 'was' : 'were'} rented`;
  return Number.isInteger(after) ? `${rentals}, ${after} afterwards` : rentals;
}

// A run of days, or of hours with online samples inside, can consist of several outages.
function describeOutageRun({ series, stepMs }, run) {
  const intervalCount = run.endIndex - run.startIndex;
  const describeTotal = (unit) => `In total, over ${formatCount(intervalCount, unit)}`;
  if (stepMs > HOUR_MS) return intervalCount > 1 ? describeTotal('day') : null;
  const isInterrupted = series.onlineSamples
    .slice(run.startIndex + 1, run.endIndex - 1)
    .some((sampleCount) => sampleCount > 0);
  return isInterrupted ? describeTotal('hour') : describeRentalsAround(series, run);
}

/**
 * Lists the runs of consecutive intervals with downtime, oldest first. A gap ends a run.
 * @param {MachineHistory} history
 * @returns {HistoryChange[]}
 */
export function listOutages(history) {
  const { totalSamples, onlineSamples } = history.series;
  const runs = [];
  totalSamples.forEach((sampleCount, index) => {
    const offlineCount = sampleCount - onlineSamples[index];
    if (offlineCount === 0) return;
    if (runs.at(-1)?.endIndex !== index) runs.push({ startIndex: index, offlineCount: 0 });
    runs.at(-1).endIndex = index + 1;
    runs.at(-1).offlineCount += offlineCount;
  });
  return runs.map(({ offlineCount, ...run }) => ({
    ...run,
    kind: 'outage',
    title: describeDowntime(history, run, offlineCount),
    detail: describeOutageRun(history, run),
  }));
}

/**
 * Lists the intervals whose asking price differs from the last known one, oldest first.
 * @param {MachineHistory} history
 * @returns {HistoryChange[]}
 */
export function listPriceChanges({ series }) {
  const knownPrices = series.pricePerHour
    .map((price, index) => ({ index, text: price === null ? null : formatPrice(price) }))
    .filter(({ text }) => text !== null);
  return knownPrices.flatMap(({ index, text }, position) => {
    const previousText = knownPrices[position - 1]?.text ?? text;
    if (text === previousText) return [];
    const detail = `${previousText} to ${text}`;
    return [{ kind: 'price', startIndex: index, endIndex: index, title: 'Price changed', detail }];
  });
}
