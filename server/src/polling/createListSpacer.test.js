import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createListSpacer } from './createListSpacer.js';

const listDelaysMs = (machineCounts) => machineCounts.map(createListSpacer(() => 0).reserveDelayMs);

test('large fleets wait for each other in proportion to their size', () => {
  assert.deepEqual(listDelaysMs([5000, 1000, 1000]), [0, 500, 600]);
});

test('a fleet under 1,000 machines never waits', () => {
  assert.deepEqual(listDelaysMs([5000, 999]), [0, 0]);
});

test('no fleet waits for more than 20 seconds', () => {
  assert.equal(listDelaysMs(new Array(100).fill(5000)).at(-1), 20_000);
});
