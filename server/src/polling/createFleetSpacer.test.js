import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFleetSpacer } from './createFleetSpacer.js';

function getDelayAfterPoll({ machineCount, durationMs }) {
  let currentMs = 0;
  const spacer = createFleetSpacer(() => currentMs);
  spacer.recordPollStart(machineCount);
  currentMs += durationMs;
  spacer.recordPollEnd(machineCount);
  return spacer.getDelayMs();
}

test('large fleets start apart in proportion to their size', () => {
  assert.deepEqual(
    [1000, 5000].map((machineCount) => getDelayAfterPoll({ machineCount, durationMs: 50 })),
    [50, 450],
  );
});

test('a poll that outlasts the spacing is followed by a pause', () => {
  assert.equal(getDelayAfterPoll({ machineCount: 5000, durationMs: 900 }), 100);
});

test('a poll that stalls delays the next fleet only by the spacing', () => {
  let currentMs = 0;
  const spacer = createFleetSpacer(() => currentMs);
  spacer.recordPollStart(5000);

  currentMs = 500;

  assert.equal(spacer.getDelayMs(), 0);
});

test('a fleet under 1,000 machines delays no other', () => {
  assert.equal(getDelayAfterPoll({ machineCount: 999, durationMs: 0 }), 0);
});
