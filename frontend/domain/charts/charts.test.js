import fc from 'fast-check';
import { createAreaPath, createLinePath } from './chartPaths';
import { createChartScales, getPointIndex } from './chartScales';

const createScales = (values, options) =>
  createChartScales({
    values,
    minTickStep: 1,
    pointCount: values.length,
    width: 100,
    height: 88,
    ...options,
  });
const countSubpaths = (path) => path.split('M').length - 1;

test('an axis from 0 to 4 has whole ticks', () => {
  expect(createScales([0, 4]).ticks).toEqual([0, 2, 4]);
});

test('an axis from 0 to 1 has no fractional tick', () => {
  expect(createScales([0, 1]).ticks).toEqual([0, 1]);
});

test('a constant series has an axis of one step', () => {
  expect(createScales([0.38, 0.38], { minTickStep: 0.01 }).ticks).toEqual([0.38, 0.39]);
});

test('a series without values has an axis', () => {
  expect(createScales([null, null]).ticks).toEqual([0, 1]);
});

test('every value is inside the plot', () => {
  const seriesArbitrary = fc.array(fc.integer({ min: -1e6, max: 1e8 }), { minLength: 1 });
  fc.assert(
    fc.property(seriesArbitrary, (cents) => {
      const values = cents.map((amount) => amount / 100);
      const positions = values.map(createScales(values, { minTickStep: 0.01 }).getY);
      expect(Math.min(...positions)).toBeGreaterThanOrEqual(-0.001);
      expect(Math.max(...positions)).toBeLessThanOrEqual(88.001);
    }),
    { seed: 1 },
  );
});

test('a line is not drawn across a null value', () => {
  const values = [1, 2, null, 3, 4];
  expect(countSubpaths(createLinePath(values, createScales(values)))).toBe(2);
});

test('an area is not filled across a null value', () => {
  const values = [1, null, 3];
  expect(countSubpaths(createAreaPath(values, createScales(values)))).toBe(2);
});

test.each([
  [-20, 0],
  [24, 0],
  [25, 1],
  [100, 3],
  [140, 3],
])('position %d of 100 is in interval %d of 4', (x, expectedIndex) => {
  expect(getPointIndex(x, { width: 100, pointCount: 4 })).toBe(expectedIndex);
});
