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

function describeRentalsAround({ series, stepMs }, { startIndex, endIndex }) {
  const [before, after] = [startIndex - 1, endIndex].map((index) => series.rentedGpuCount[index]);
  // A daily or fractional mean does not say how many GPUs were rented at that moment.
  if (stepMs > HOUR_MS || !Number.isInteger(before)) return null;
  if (before === 0) return 'No GPUs were rented';
  const rentals = `${formatCount(before, 'GPU')} ${before === 1 ? 'was' : 'were'} rented`;
  return Number.isInteger(after) ? `${rentals}, ${after} afterwards` : rentals;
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
    title: `Offline for about ${formatDuration(offlineCount * UPTIME_SLOT_MS)}`,
    detail: describeRentalsAround(history, run),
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
