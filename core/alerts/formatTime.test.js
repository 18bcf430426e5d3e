import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { formatDuration, formatEventTime, formatRemainingTime } from './formatTime.js';

const DURATIONS = [
  [MINUTE_MS - 1, 'less than 1 min'],
  [MINUTE_MS, '1 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [DAY_MS - 1, '23 h 59 min'],
  [DAY_MS, '1 d'],
  [3 * DAY_MS + 4 * HOUR_MS + MINUTE_MS, '3 d 4 h'],
];

for (const [durationMs, expected] of DURATIONS) {
  test(`${durationMs} ms is "${expected}"`, () =>
    assert.equal(formatDuration(durationMs), expected));
}

for (const [remainingMs, expected] of [
  [2 * DAY_MS - 1, '1 d 23 h'],
  [7 * DAY_MS - MINUTE_MS, '7 days'],
  [1200 * DAY_MS, '1,200 days'],
]) {
  test(`${remainingMs} ms before a deadline is "${expected}"`, () =>
    assert.equal(formatRemainingTime(remainingMs), expected));
}

const EVENT_TIME = new Date('2027-03-10T23:05:00Z');
const formatAfter = (ageMs, timeZone) =>
  formatEventTime(EVENT_TIME, { timeZone, currentTime: new Date(EVENT_TIME.getTime() + ageMs) });

test('an event up to 12 hours old has only its local time', () => {
  assert.equal(formatAfter(12 * HOUR_MS, 'Europe/Berlin'), '00:05');
});

test('an event over 12 hours old also has its local date', () => {
  assert.equal(formatAfter(12 * HOUR_MS + 1, 'Europe/Berlin'), 'Mar 11, 00:05');
});

test('a time without a zone is labelled UTC', () => {
  assert.equal(formatAfter(0), '23:05 UTC');
});

for (const [timeZone, expected] of [
  ['GMT+05:30', 'Mar 11, 04:35'],
  ['GMT-03:30', 'Mar 10, 19:35'],
  ['UTC+1', 'Mar 11, 00:05'],
  ['+0545', 'Mar 11, 04:50'],
  ['Etc/GMT+5', 'Mar 10, 18:05'],
]) {
  test(`23:05 UTC in the fixed zone ${timeZone} is ${expected}`, () =>
    assert.equal(formatAfter(DAY_MS, timeZone), expected));
}

test('an offset that no place has is rejected', () => {
  assert.throws(() => formatAfter(0, 'GMT+25:00'), RangeError);
});
