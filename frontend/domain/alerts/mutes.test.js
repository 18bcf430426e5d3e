import { HOUR_MS } from '@rackyield/core';
import { addMute, describeMute, listActiveMutes, removeMute } from './mutes';

const CURRENT_TIME = new Date(2026, 10, 18, 20, 0);
const muteFor = (durationMs, alertSettings = {}) =>
  addMute(alertSettings, { machineId: '1', durationMs }, CURRENT_TIME);

test.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 0],
])('%i ms after a one-hour mute, %i mutes are active', (elapsedMs, expectedCount) => {
  const laterTime = new Date(CURRENT_TIME.getTime() + elapsedMs);

  expect(listActiveMutes(muteFor(HOUR_MS), laterTime)).toHaveLength(expectedCount);
});

test('a second mute of a machine replaces the first', () => {
  expect(muteFor(null, muteFor(HOUR_MS)).mutes).toEqual([{ machineId: '1', until: null }]);
});

test('unmuting a machine keeps the other mutes', () => {
  const mutes = [{ machineId: '2', until: null }];

  expect(removeMute(muteFor(null, { mutes }), '1').mutes).toEqual(mutes);
});

test.each([
  [HOUR_MS, 'Muted until 21:00'],
  [8 * HOUR_MS, 'Muted until Nov 19, 04:00'],
  [null, 'Muted until you turn it back on'],
])('a mute of %p ms reads "%s"', (durationMs, expectedText) => {
  expect(describeMute(muteFor(durationMs).mutes[0], CURRENT_TIME)).toBe(expectedText);
});
