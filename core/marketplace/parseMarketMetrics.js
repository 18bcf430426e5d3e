import { readMoney, readQuantity, readText } from './fields.js';

/**
 * The marketplace's published figures for one GPU model. Prices are USD per GPU-hour.
 * @typedef {object} GpuMarket
 * @property {string} gpuName
 * @property {string} priceP10
 * @property {string} priceMedian
 * @property {string} priceP90
 * @property {number | null} utilizationPercent
 */

/**
 * Converts a current GPU metrics response, skipping a model without a name or without positive
 * prices in ascending order.
 * @param {unknown} body
 * @returns {GpuMarket[]}
 * @throws {TypeError} If `body.gpus` is not an array.
 */
export function parseMarketMetrics(body) {
  if (!Array.isArray(body?.gpus)) {
    throw new TypeError(`body.gpus must be an array, received ${typeof body?.gpus}`);
  }
  return body.gpus
    .map((row) => ({
      gpuName: readText(row?.gpu_name),
      priceP10: readMoney(row?.price_p10),
      priceMedian: readMoney(row?.price_median),
      priceP90: readMoney(row?.price_p90),
      utilizationPercent: readQuantity(row?.usage, 100),
    }))
    .filter((market) => market.gpuName !== null && hasValidPriceRange(market));
}

function hasValidPriceRange({ priceP10, priceMedian, priceP90 }) {
  // A missing price converts to 0 and fails the same comparisons.
  const [p10, median, p90] = [priceP10, priceMedian, priceP90].map(Number);
  return p10 > 0 && p10 <= median && median <= p90;
}
