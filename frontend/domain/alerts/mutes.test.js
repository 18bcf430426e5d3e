import { HOUR_MS } from '@rackyield/core';
import { addMutes, describeMute, findCommonMute, listActiveMutes, replaceMutes } from './mutes';

const CURRENT_TIME = new Date(2026, 10, 18, 20, 0);
const muteFor = (durationMs, alertSettings = {}) =>
  addMutes(alertSettings, { machineIds: ['1'], durationMs }, CURRENT_TIME);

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

test('muting a site for an hour keeps a machine’s longer mute', () => {
  const request = { machineIds: ['1', '2'], durationMs: HOUR_MS };

  const { mutes } = addMutes(muteFor(null), request, CURRENT_TIME);

  expect(mutes.map(({ until }) => until)).toEqual([null, muteFor(HOUR_MS).mutes[0].until]);
});

test('a site is muted until its first mute ends', () => {
  const [shortMute] = muteFor(HOUR_MS).mutes;

  expect(findCommonMute([{ machineId: '2', until: null }, shortMute], ['2', '1'])).toBe(shortMute);
});

test('a site with an unmuted machine is not muted', () => {
  expect(findCommonMute(muteFor(null).mutes, ['1', '2'])).toBeUndefined();
});

test('unmuting a machine keeps the other mutes', () => {
  const mutes = [{ machineId: '2', until: null }];

  expect(replaceMutes(muteFor(null, { mutes }), ['1'], []).mutes).toEqual(mutes);
});

test.each([
  [HOUR_MS, 'Muted until 21:00'],
  [8 * HOUR_MS, 'Muted until Nov 19, 04:00'],
  [null, 'Muted until you turn it back on'],
])('a mute of %p ms reads "%s"', (durationMs, expectedText) => {
  expect(describeMute(muteFor(durationMs).mutes[0], CURRENT_TIME)).toBe(expectedText);
});
