import { buildRange, buildReport } from '../../../tests/support/app/reports';
import { buildEarningsChart, formatAxisAmount } from './earningsChart';

test('a daily bar has the total of the matching day of the previous range', () => {
  const range = buildRange('2026-11-01', '2026-11-03');
  const previous = buildReport(buildRange('2026-10-30', '2026-10-31'), [
    { date: '2026-10-31', gpu: '7' },
  ]);

  const { bars } = buildEarningsChart(buildReport(range, []), { ...range, previous });

  expect(bars.map(({ previousTotal }) => previousTotal)).toEqual(['0.00', '7.00', null]);
});

test.each([
  ['2026-03-03', 'day', 62],
  ['2026-03-04', 'month', 3],
])('January 1 to %s has a bar per %s', (endDate, expectedUnit, expectedCount) => {
  const range = buildRange('2026-01-01', endDate);

  const { unit, bars } = buildEarningsChart(buildReport(range, []), range);

  expect([unit, bars.length]).toEqual([expectedUnit, expectedCount]);
});

test.each([
  ['2026-11-03T23:59:00Z', 2],
  ['2026-11-04T00:00:00Z', null],
])('for November 1 to 3 fetched at %s, incompleteIndex is %s', (fetchedAt, expected) => {
  const range = buildRange('2026-11-01', '2026-11-03');

  expect(buildEarningsChart(buildReport(range, [], fetchedAt), range).incompleteIndex).toBe(
    expected,
  );
});

test.each([
  [400, '$400'],
  [2500, '$2.5k'],
  [-20_000, '-$20k'],
  [1e6, '$1M'],
])('the axis label of %d is %s', (amount, expected) => {
  expect(formatAxisAmount(amount)).toBe(expected);
});
