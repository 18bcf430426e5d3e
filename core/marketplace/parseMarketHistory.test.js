import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMarketHistory } from './parseMarketHistory.js';

const parseEntry = (entry) => parseMarketHistory({ gpus: { 'RTX 4090': entry } })[0];

test('the median is that of the available offers, oldest first', () => {
  const pricing = { timestamps: [20, 10], avail_median: [0.5, 0.48], rented_median: [0.39, 0.39] };

  assert.deepEqual(parseEntry({ pricing }).medianPrices, [
    [10_000, 0.48],
    [20_000, 0.5],
  ]);
});

test('a time without a price is omitted', () => {
  const pricing = { timestamps: [10, 20, 30, 40], avail_median: [null, 0, 0.5] };

  assert.deepEqual(parseEntry({ pricing }).medianPrices, [[30_000, 0.5]]);
});

test('the GPU counts are those of verified machines', () => {
  const counts = { timestamps: [10], rented_verified: [90], avail_verified: [10], total: [400] };

  assert.deepEqual(parseEntry({ supply_demand: counts }).gpuCounts, [[10_000, 90, 10]]);
});

test('a model without series has no points', () => {
  assert.deepEqual(parseEntry(null), { gpuName: 'RTX 4090', medianPrices: [], gpuCounts: [] });
});

test('an account without machines has no models', () => {
  assert.deepEqual(parseMarketHistory({ success: true, gpus: {}, needs_machine: true }), []);
});

test('an HTML body is rejected', () => {
  assert.throws(() => parseMarketHistory('<html>'), /body.gpus must be an object/);
});

test('any series gives only positive prices', () => {
  const seriesArbitrary = fc.oneof(fc.jsonValue(), fc.array(fc.oneof(fc.double(), fc.jsonValue())));
  const property = fc.property(seriesArbitrary, seriesArbitrary, (timestamps, prices) => {
    const { medianPrices } = parseEntry({ pricing: { timestamps, avail_median: prices } });
    assert.ok(medianPrices.every(([timeMs, price]) => timeMs >= 0 && price > 0));
  });
  fc.assert(property, { seed: 1 });
});
