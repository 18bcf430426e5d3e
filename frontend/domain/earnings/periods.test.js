import { getDayOfDate } from '@/domain/app/dayRange';
import { buildRange } from '../../../tests/support/app/reports';
import { getChangePercent, getComparisonRanges } from './periods';

test.each([
  [{ name: 'week' }, ['2027-03-11', '2027-03-17'], ['2027-03-04', '2027-03-10']],
  [{ name: 'month' }, ['2027-03-01', '2027-03-17'], ['2027-02-12', '2027-02-28']],
  [{ name: 'month', offset: -1 }, ['2027-02-01', '2027-02-28'], ['2027-01-04', '2027-01-31']],
  [{ name: 'year', offset: -1 }, ['2026-01-01', '2026-12-31'], ['2025-01-01', '2025-12-31']],
])('on March 18, 2027 %j compares %j with %j', (period, currentDates, previousDates) => {
  expect(getComparisonRanges(period, getDayOfDate('2027-03-18'))).toEqual({
    current: buildRange(...currentDates),
    previous: buildRange(...previousDates),
  });
});

test.each(['month', 'year', 'all'])('on January 1 the period %s has no comparison', (name) => {
  expect(getComparisonRanges({ name }, getDayOfDate('2027-01-01'))).toBeNull();
});

test.each([
  ['109.00', '100.00', 9],
  ['0.00', '100.00', -100],
  ['99.90', '100.00', 0],
  ['5.00', '0.00', null],
  ['5.00', '-1.00', null],
])('the change to %s from %s is %s', (amount, previousAmount, expected) => {
  expect(getChangePercent(amount, previousAmount)).toBe(expected);
});
