import { SECOND_MS } from '../time.js';
import { readQuantity, readText } from './fields.js';

/**
 * The marketplace's past figures for one GPU model on verified machines, oldest first.
 * @typedef {object} GpuMarketHistory
 * @property {string} gpuName
 * @property {[number, number][]} medianPrices Milliseconds since 1970, and the median asking price
 *   in USD per GPU-hour.
 * @property {[number, number, number][]} gpuCounts Milliseconds since 1970, and the numbers of
 *   rented and of available GPUs.
 */

/**
 * Converts a GPU metrics history response. An invalid value affects no other.
 * @param {unknown} body
 * @returns {GpuMarketHistory[]}
 * @throws {TypeError} If `body.gpus` is not an object.
 */
export function parseMarketHistory(body) {
  if (typeof body?.gpus !== 'object' || body.gpus === null) {
    throw new TypeError(`body.gpus must be an object, received ${typeof body?.gpus}`);
  }
  return Object.entries(body.gpus)
    .map(([name, entry]) => ({
      gpuName: readText(name),
      // A price of 0 means that no GPU of the model was available.
      medianPrices: readPoints(entry?.pricing, ['avail_median']).filter(([, price]) => price > 0),
      gpuCounts: readPoints(entry?.supply_demand, ['rented_verified', 'avail_verified']),
    }))
    .filter(({ gpuName }) => gpuName !== null);
}

// Turns parallel arrays into one point per timestamp.
function readPoints(columns, columnNames) {
  if (!Array.isArray(columns?.timestamps)) return [];
  return columns.timestamps
    .map((seconds, index) => [seconds, ...columnNames.map((name) => columns[name]?.[index])])
    .filter((point) => point.every((value) => readQuantity(value) !== null))
    .map(([seconds, ...values]) => [seconds * SECOND_MS, ...values])
    .sort(([firstMs], [secondMs]) => firstMs - secondMs);
}
