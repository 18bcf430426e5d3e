/** @import { GpuMarketHistory, HistoryAxis } from '@rackyield/core' */
import { DAY_MS, getHistoryAxis, getIntervalStart, HOUR_MS } from '@rackyield/core';
import { bisector, median, pairs, range } from 'd3-array';

/** The spacing that is requested for each range. The marketplace thins a long range further. */
export const MARKET_STEP_MS = {
  '24h': HOUR_MS,
  '7d': 2 * HOUR_MS,
  '30d': 6 * HOUR_MS,
  '1y': DAY_MS,
};

const findInsertionIndex = bisector(([timeMs]) => timeMs).left;

/**
 * Returns the market's median in each interval of `axis`: the latest published price, or null if
 * that is more than two of the usual steps old.
 * @param {GpuMarketHistory | undefined} market
 * @param {HistoryAxis} axis
 * @returns {(number | null)[]}
 */
export function getMedianSeries(market, axis) {
  const prices = market?.medianPrices ?? [];
  const stepMs = median(pairs(prices, ([firstMs], [secondMs]) => secondMs - firstMs)) ?? 0;
  return range(axis.pointCount).map((index) => {
    const startMs = getIntervalStart(axis, index).getTime();
    const [timeMs, price] = prices[findInsertionIndex(prices, startMs + axis.stepMs) - 1] ?? [];
    return startMs - timeMs < Math.max(2 * stepMs, 1) ? price : null;
  });
}

/**
 * Returns the median on each of the 30 days up to `fetchedAt`, or null without any price. The last
 * one is null when the marketplace has stopped publishing a price.
 * @param {GpuMarketHistory | undefined} market
 * @param {string | undefined} fetchedAt
 * @returns {{ axis: HistoryAxis, medians: (number | null)[] } | null}
 */
export function getMedianTrend(market, fetchedAt) {
  if (!market?.medianPrices.length) return null;
  const axis = getHistoryAxis({ range: '30d', isFleet: true, currentTime: new Date(fetchedAt) });
  return { axis, medians: getMedianSeries(market, axis) };
}
