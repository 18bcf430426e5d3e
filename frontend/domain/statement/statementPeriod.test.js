import { getDayOfDate } from '@/domain/app/dayRange';
import { formatPeriod, getPresetRange, validatePeriod } from './statementPeriod';

const buildRange = (startDate, endDate) => ({
  startDay: getDayOfDate(startDate),
  endDay: getDayOfDate(endDate),
});

test.each([
  ['thisMonth', '2026-11-18', '2026-11-01', '2026-11-18'],
  ['thisQuarter', '2026-11-18', '2026-10-01', '2026-11-18'],
  ['thisQuarter', '2026-10-01', '2026-10-01', '2026-10-01'],
  ['thisYear', '2028-12-31', '2028-01-01', '2028-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['lastQuarter', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['lastYear', '2027-01-10', '2026-01-01', '2026-12-31'],
])('%s on %s is %s to %s', (presetValue, date, startDate, endDate) => {
  expect(getPresetRange(presetValue, getDayOfDate(date))).toEqual(buildRange(startDate, endDate));
});

test.each([
  ['2026-11-01', '2026-11-01', undefined],
  ['2026-11-01', '2026-10-31', 'The end date is before the start date'],
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'A statement covers 366 days at most'],
])('validating %s to %s gives %s', (startDate, endDate, expectedTitle) => {
  expect(validatePeriod(buildRange(startDate, endDate))?.title).toBe(expectedTitle);
});

test.each([
  ['2026-11-01', '2026-11-01', 'Nov 1, 2026'],
  ['2026-11-01', '2026-11-18', 'Nov 1 – Nov 18, 2026'],
  ['2025-12-01', '2026-01-31', 'Dec 1, 2025 – Jan 31, 2026'],
])('%s to %s is formatted as %s', (startDate, endDate, expected) => {
  expect(formatPeriod(buildRange(startDate, endDate))).toBe(expected);
});
