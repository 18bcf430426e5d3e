import { SECOND_MS } from '../time.js';
import { readQuantity, readText } from './fields.js';

/**
 * The marketplace's past figures for one GPU model on verified machines, oldest first.
 * @typedef {object} GpuMarketHistory
 * @property {string} gpuName
 * @property {[number, number][]} medianPrices Milliseconds since 1970, and the median asking price
 *   in USD per GPU-hour.
 * @property {number | null} utilization The share of GPUs rented over the whole period, 0 to 1.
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
      medianPrices: parseMedianPrices(entry?.pricing),
      utilization: parseUtilization(entry?.supply_demand),
    }))
    .filter(({ gpuName }) => gpuName !== null);
}

function readPairs(firstValues, secondValues) {
  if (!Array.isArray(firstValues) || !Array.isArray(secondValues)) return [];
  return firstValues
    .map((value, index) => [readQuantity(value), readQuantity(secondValues[index])])
    .filter((pair) => !pair.includes(null));
}

// A price of 0 means that no GPU of the model was available.
function parseMedianPrices(pricing) {
  return readPairs(pricing?.timestamps, pricing?.avail_median)
    .filter(([, price]) => price > 0)
    .map(([seconds, price]) => [seconds * SECOND_MS, price])
    .sort(([firstMs], [secondMs]) => firstMs - secondMs);
}

function parseUtilization(supplyAndDemand) {
  const counts = readPairs(supplyAndDemand?.rented_verified, supplyAndDemand?.avail_verified);
  const rentedSum = counts.reduce((sum, [rentedCount]) => sum + rentedCount, 0);
  const availableSum = counts.reduce((sum, [, availableCount]) => sum + availableCount, 0);
  return rentedSum + availableSum > 0 ? rentedSum / (rentedSum + availableSum) : null;
}
