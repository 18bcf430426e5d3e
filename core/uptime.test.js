import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMachine, OFFLINE } from './alerts/testSupport.js';
import { measureUptime } from './uptime.js';

test('an online machine counts its rented and known slots', () => {
  assert.deepEqual(measureUptime(buildMachine({ occupancy: 'DDDx' })), {
    isOnline: true,
    rentedSlotCount: 3,
    knownSlotCount: 4,
  });
});

test('an offline machine counts no slot', () => {
  assert.deepEqual(measureUptime(buildMachine(OFFLINE)), {
    isOnline: false,
    rentedSlotCount: 0,
    knownSlotCount: 0,
  });
});

test('a machine with neither a status nor a last contact has no measurement', () => {
  assert.equal(measureUptime(buildMachine({ occupancy: '', lastSeenAt: null })), null);
});
