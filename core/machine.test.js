import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countFreeGpus, countRentedGpus, isOccupancyKnown } from './machine.js';

const buildMachine = (...states) => ({ gpus: states.map((rented, index) => ({ index, rented })) });

test('an unknown slot does not count as rented', () => {
  assert.equal(countRentedGpus(buildMachine(true, true, false, null)), 2);
});

test('an unknown slot does not count as free', () => {
  assert.equal(countFreeGpus(buildMachine(true, true, false, null)), 1);
});

test('occupancy is known when every slot is rented or free', () => {
  assert.equal(isOccupancyKnown(buildMachine(true, false)), true);
});

test('occupancy is unknown when one slot is', () => {
  assert.equal(isOccupancyKnown(buildMachine(true, null)), false);
});

test('occupancy is unknown without slots', () => {
  assert.equal(isOccupancyKnown(buildMachine()), false);
});
