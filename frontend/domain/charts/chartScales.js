import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

/**
 * A chart has `pointCount` intervals of equal width. A series has one value per interval, and null
 * where there is no data.
 * @typedef {(number | null)[]} Series
 */

/**
 * @typedef {object} ChartScales
 * @property {(index: number) => number} getX The left edge of an interval. Accepts fractions.
 * @property {(value: number) => number} getY
 * @property {number[]} ticks Round values that span the axis, in ascending order.
 * @property {number} height
 */

const MIN_TICK_SPACING = 44;

/**
 * Creates the scales of a plot whose value axis contains all of `values`.
 * @param {object} input
 * @param {Series} input.values Include 0 to start the axis there.
 * @param {number} input.minTickStep The smallest difference that the tick labels can show.
 * @param {number[]} [input.ticks] Replaces the round ticks. They must span `values`.
 * @param {number} input.pointCount
 * @param {number} input.width
 * @param {number} input.height
 * @returns {ChartScales}
 */
export function createChartScales({ values, minTickStep, ticks, pointCount, width, height }) {
  const getX = scaleLinear([0, pointCount], [0, width]);
  if (ticks) return { getX, getY: scaleLinear(extent(ticks), [height, 0]), ticks, height };
  const [minValue = 0, maxValue = 0] = extent(values);
  const lowerBound = Math.floor(minValue / minTickStep) * minTickStep;
  const upperBound = Math.max(maxValue, lowerBound + minTickStep);
  const stepCount = Math.round((upperBound - lowerBound) / minTickStep);
  const tickCount = Math.min(stepCount, Math.round(height / MIN_TICK_SPACING));
  const getY = scaleLinear([lowerBound, upperBound], [height, 0]).nice(tickCount);
  return { getX, getY, ticks: getY.ticks(tickCount), height };
}

/**
 * Returns the index of the interval at a horizontal position, or of the nearest one.
 * @param {number} x
 * @param {{ width: number, pointCount: number }} plot
 * @returns {number}
 */
export function getPointIndex(x, { width, pointCount }) {
  const getIndex = scaleLinear([0, width], [0, pointCount]).clamp(true);
  return Math.min(Math.floor(getIndex(x)), pointCount - 1);
}
