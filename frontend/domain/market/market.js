/** @import { GpuMarket } from '@rackyield/core' */
import Decimal from 'decimal.js';

// The percentile range occupies the middle of the axis; the margins hold a price outside it.
export const RANGE_START_PERCENT = 12;
export const RANGE_END_PERCENT = 88;
const AXIS_MIDDLE_PERCENT = 50;

// The provider's tools write both "H100 SXM" and "H100_SXM".
function normalizeGpuName(gpuName) {
  return gpuName.replace(/[\s_]+/g, ' ').toLowerCase();
}

/**
 * Finds the published figures of a GPU model.
 * @param {GpuMarket[]} markets
 * @param {string | null} gpuName
 * @returns {GpuMarket | undefined}
 */
export function findGpuMarket(markets, gpuName) {
  if (gpuName === null) return undefined;
  return markets.find((market) => normalizeGpuName(market.gpuName) === normalizeGpuName(gpuName));
}

/**
 * Returns the position of `price` on the range's axis, from 0 to 100.
 * @param {GpuMarket} market
 * @param {string} price
 * @returns {number}
 */
export function getAxisPercent({ priceP10, priceP90 }, price) {
  const offset = new Decimal(price).minus(priceP10);
  const span = new Decimal(priceP90).minus(priceP10);
  if (span.isZero()) return AXIS_MIDDLE_PERCENT * (1 + offset.comparedTo(0));
  return offset
    .dividedBy(span)
    .times(RANGE_END_PERCENT - RANGE_START_PERCENT)
    .plus(RANGE_START_PERCENT)
    .clampedTo(0, 100)
    .toNumber();
}

/**
 * Says where `price` lies among the published prices, comparing them in cents as displayed.
 * @param {GpuMarket} market
 * @param {string} price
 * @returns {string}
 */
export function describePricePosition({ priceP10, priceMedian, priceP90 }, price) {
  const compareTo = (other) =>
    new Decimal(price).toDecimalPlaces(2).comparedTo(new Decimal(other).toDecimalPlaces(2));
  if (compareTo(priceP10) < 0) return 'Below the 10th percentile';
  if (compareTo(priceP90) > 0) return 'Above the 90th percentile';
  if (compareTo(priceMedian) === 0) return 'At the median';
  return compareTo(priceMedian) < 0 ? 'Below the median' : 'Above the median';
}
