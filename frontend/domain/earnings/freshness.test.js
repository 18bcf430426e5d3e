import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { getDayOfDate } from '@/domain/app/dayRange';
import { buildRange } from '../../../tests/support/app/reports';
import { coversRange, getRemainingLifetimeMs, needsAgeLabel } from './freshness';

const NOVEMBER = buildRange('2026-11-01', '2026-11-30');

test.each([
  ['an open range lasts for the interval', '11-30T12:00', '11-30T12:02', 3 * MINUTE_MS],
  ['an open range expires at midnight', '11-30T23:59', '11-30T23:59', MINUTE_MS],
  ['a range that has just ended is requested once more', '12-01T02:00', '12-01T02:00', HOUR_MS],
  ['a closed range never expires', '12-01T03:00', '12-31T00:00', Infinity],
  ['a report from the future has expired', '12-05T00:00', '11-30T12:00', 0],
])('%s', (_rule, fetchTime, time, expectedMs) => {
  const report = { ...NOVEMBER, fetchedAt: `2026-${fetchTime}:00Z` };
  const options = { currentTime: new Date(`2026-${time}:00Z`), intervalMs: 5 * MINUTE_MS };

  expect(getRemainingLifetimeMs(report, options)).toBe(expectedMs);
});

test.each([
  ['2026-11-30', true],
  ['2026-12-01', false],
])('on %s, whether a report fetched on November 30 covers November is %s', (date, expected) => {
  const report = { ...NOVEMBER, fetchedAt: '2026-11-30T20:00:00Z' };

  expect(coversRange(report, NOVEMBER, getDayOfDate(date))).toBe(expected);
});

test.each([
  ['12:00:59', '12:59:59', false],
  ['12:01:00', '12:01:00', true],
  ['12:00:00', '13:00:00', true],
])('under a header of %s at %s, labelling a figure of 12:00 is %s', (header, time, expected) => {
  const screen = {
    headerFetchedAt: `2026-11-30T${header}Z`,
    currentTime: new Date(`2026-11-30T${time}Z`),
  };

  expect(needsAgeLabel('2026-11-30T12:00:00Z', screen)).toBe(expected);
});
