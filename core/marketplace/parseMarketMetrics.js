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
 * Converts a current GPU metrics response, skipping a model without a name or a full price range.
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
    .filter((market) => market.gpuName && market.priceP10 && market.priceMedian && market.priceP90);
}
