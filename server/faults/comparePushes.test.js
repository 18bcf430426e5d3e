import assert from 'node:assert/strict';
import { test } from 'node:test';
import { comparePushes } from './comparePushes.js';
import { createFleet } from './fleets.js';

const BASELINE = { fleet: createFleet(1), isInDoubt: false };
const RENTAL_PUSH = { collapseId: 'first', title: 'rig-1000-1 rented', body: 'Now 2/2' };

function createReport(revision, rentedSlots, isInDoubt = false) {
  const fleet = BASELINE.fleet.with(0, { ...BASELINE.fleet[0], revision, rentedSlots });
  return { fleet, isInDoubt };
}

const RENTAL = createReport(1, [true, true]);
const IN_DOUBT_RENTAL = { ...RENTAL, isInDoubt: true };
const RENTAL_END = createReport(2, [true, false]);

function countMismatches(reports, ...deliveriesByDevice) {
  const comparison = comparePushes([BASELINE, ...reports], deliveriesByDevice);
  const entries = Object.entries(comparison).filter(([, value]) => value.length > 0);
  return Object.fromEntries(entries.map(([name, signatures]) => [name, signatures.length]));
}

test('an expected push that was not delivered is lost', () => {
  assert.deepEqual(countMismatches([RENTAL, RENTAL_END], []), { lostPushes: 1 });
});

test('a push that no report explains is false', () => {
  assert.deepEqual(countMismatches([BASELINE], [RENTAL_PUSH]), { falsePushes: 1 });
});

test('a repeat with the same collapse id is allowed', () => {
  assert.deepEqual(countMismatches([RENTAL], [RENTAL_PUSH, RENTAL_PUSH]), {});
});

test('a repeat with a different collapse id is a duplicate', () => {
  const deliveries = [RENTAL_PUSH, { ...RENTAL_PUSH, collapseId: 'second' }];
  assert.deepEqual(countMismatches([RENTAL], deliveries), { duplicatePushes: 1 });
});

test('a push that a different push replaces is lost', () => {
  const reports = [RENTAL, createReport(2, [false, false])];
  const deliveries = [RENTAL_PUSH, { ...RENTAL_PUSH, title: 'rig-1000-2 stopped' }];
  assert.deepEqual(countMismatches(reports, deliveries), { lostPushes: 1 });
});

test('a change that only an in-doubt report shows may or may not be pushed', () => {
  assert.deepEqual(countMismatches([IN_DOUBT_RENTAL, RENTAL_END], []), {});
  assert.deepEqual(countMismatches([IN_DOUBT_RENTAL, RENTAL_END], [RENTAL_PUSH]), {});
});

test('an in-doubt change that a later report also shows must be pushed', () => {
  assert.deepEqual(countMismatches([IN_DOUBT_RENTAL, RENTAL], []), { lostPushes: 1 });
});

test('an in-doubt change must be pushed to every device of the key or to none', () => {
  const mismatches = countMismatches([IN_DOUBT_RENTAL, RENTAL_END], [RENTAL_PUSH], []);
  assert.deepEqual(mismatches, { lostPushes: 1 });
});
