import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMarketMetrics } from './parseMarketMetrics.js';

const ROW = { gpu_name: 'L40S', usage: 64.5, price_p10: 0.5, price_median: 0.7, price_p90: 1.1 };
const EXPECTED = {
  gpuName: 'L40S',
  priceP10: '0.5',
  priceMedian: '0.7',
  priceP90: '1.1',
  utilizationPercent: 64.5,
};

const parseRow = (overrides) => parseMarketMetrics({ gpus: [{ ...ROW, ...overrides }] })[0];

test('a row maps to a market', () => assert.deepEqual(parseRow(), EXPECTED));

test('a model with a single price is kept', () => {
  assert.equal(parseRow({ price_p10: 0.7, price_p90: 0.7 }).priceMedian, '0.7');
});

test('prices are compared as numbers, not as text', () => {
  assert.equal(parseRow({ price_median: 9, price_p90: 10 }).priceP90, '10');
});

for (const [description, overrides] of [
  ['no name', { gpu_name: null }],
  ['no median', { price_median: null }],
  ['prices of zero', { price_p10: 0, price_median: 0, price_p90: 0 }],
  ['a negative price', { price_p10: -0.1 }],
  ['a median below the 10th percentile', { price_median: 0.4 }],
  ['a median above the 90th percentile', { price_median: 1.2 }],
]) {
  test(`a model with ${description} is skipped`, () =>
    assert.equal(parseRow(overrides), undefined));
}

test('utilization above 100 percent is unknown', () => {
  assert.equal(parseRow({ usage: 100 }).utilizationPercent, 100);
  assert.equal(parseRow({ usage: 100.1 }).utilizationPercent, null);
});

test('the response to an account without machines is rejected', () => {
  assert.throws(() => parseMarketMetrics({ needs_machine: true }), /body\.gpus must be an array/);
});

test('any JSON value in a row affects no other row', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(ROW)), fc.jsonValue(), (fieldName, value) => {
      const markets = parseMarketMetrics({ gpus: [value, { ...ROW, [fieldName]: value }, ROW] });
      assert.deepEqual(markets.at(-1), EXPECTED);
    }),
    { seed: 1 },
  );
});
