/** @import { MachineHistory } from './historySeries' */
import { DAY_MS } from '@rackyield/core';
import { range, sum } from 'd3-array';
import Decimal from 'decimal.js';
import { groupByKey } from '@/domain/app/collections';

const MIN_HELD_DURATION_MS = 2 * DAY_MS;

/**
 * @typedef {object} PriceOutcome
 * @property {number} price
 * @property {number} dayCount The time with samples at this price, rounded to days.
 * @property {number} rentedShare Of the GPU time while the machine was online, 0 to 1.
 * @property {string} earningsPerGpuHour `price` × `rentedShare`.
 */

/**
 * Returns the outcome of each asking price that was held for at least two days, lowest first.
 * @param {MachineHistory} history
 * @returns {PriceOutcome[]}
 */
export function getRentedShareByPrice({ series, stepMs, pointCount }) {
  const sumGpuSamples = (indexes, gpuCounts) =>
    sum(indexes, (index) => gpuCounts[index] * series.onlineSamples[index]);
  const indexesByPrice = groupByKey(
    range(pointCount).filter((index) => series.gpuCount[index] > 0),
    (index) => series.pricePerHour[index],
  );
  return [...indexesByPrice]
    .filter(([price, indexes]) => price !== null && indexes.length * stepMs >= MIN_HELD_DURATION_MS)
    .map(([price, indexes]) => {
      const rentedShare =
        sumGpuSamples(indexes, series.rentedGpuCount) / sumGpuSamples(indexes, series.gpuCount);
      return {
        price,
        dayCount: Math.round((indexes.length * stepMs) / DAY_MS),
        rentedShare,
        earningsPerGpuHour: new Decimal(price).times(rentedShare).toFixed(),
      };
    })
    .sort((first, second) => first.price - second.price);
}
