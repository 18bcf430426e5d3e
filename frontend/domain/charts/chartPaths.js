/** @import { ChartScales, Series } from './chartScales' */
import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';

// A step holds each value over its whole interval; a curve passes through the interval's middle.
function listVertices(values, isStepped) {
  const offsets = isStepped ? [0, 1] : [0.5];
  return values.flatMap((value, index) =>
    offsets.map((offset) => ({ position: index + offset, value })),
  );
}

const hasValue = ({ value }) => value !== null;

/**
 * Returns the SVG path of a series. The line is interrupted wherever a value is null.
 * @param {Series} values
 * @param {ChartScales} scales
 * @param {{ isStepped?: boolean }} [options]
 * @returns {string}
 */
export function createLinePath(values, { getX, getY }, { isStepped = false } = {}) {
  const createPath = line()
    .defined(hasValue)
    .x(({ position }) => getX(position))
    .y(({ value }) => getY(value))
    .curve(isStepped ? curveLinear : curveMonotoneX);
  return createPath(listVertices(values, isStepped)) ?? '';
}

/**
 * Returns the SVG path of the area between a stepped series and the bottom of the plot.
 * @param {Series} values
 * @param {ChartScales} scales
 * @returns {string}
 */
export function createAreaPath(values, { getX, getY, height }) {
  const createPath = area()
    .defined(hasValue)
    .x(({ position }) => getX(position))
    .y0(height)
    .y1(({ value }) => getY(value));
  return createPath(listVertices(values, true)) ?? '';
}
