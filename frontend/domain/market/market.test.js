import { describePricePosition, findGpuMarket, getAxisPercent } from './market';

const MARKET = { gpuName: 'H100 SXM', priceP10: '1', priceMedian: '1.5', priceP90: '3' };

test.each(['H100 SXM', 'H100_SXM', 'h100  sxm'])('%j names the same model', (gpuName) => {
  expect(findGpuMarket([MARKET], gpuName)).toBe(MARKET);
});

test.each(['H100', 'H100 SXM5', null])('%j has no market', (gpuName) => {
  expect(findGpuMarket([MARKET], gpuName)).toBeUndefined();
});

test.each([
  ['0.1', 0],
  ['1', 12],
  ['2', 50],
  ['3', 88],
  ['40', 100],
])('a price of %s is at %d percent of the axis', (price, expected) => {
  expect(getAxisPercent(MARKET, price)).toBe(expected);
});

test.each([
  ['0.9', 0],
  ['1', 50],
  ['1.1', 100],
])('in a market with one price, %s is at %d percent', (price, expected) => {
  expect(getAxisPercent({ priceP10: '1', priceP90: '1' }, price)).toBe(expected);
});

test.each([
  ['0.99', 'Below the 10th percentile'],
  ['1', 'Below the median'],
  ['1.504', 'At the median'],
  ['3', 'Above the median'],
  ['3.01', 'Above the 90th percentile'],
])('a price of %s is described as %j', (price, expected) => {
  expect(describePricePosition(MARKET, price)).toBe(expected);
});
