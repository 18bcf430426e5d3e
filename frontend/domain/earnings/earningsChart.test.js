import { findBestDayIndex, getAxisMaximum } from './earningsChart';

const buildDays = (totals) => totals.map((total) => ({ total }));

test.each([
  ['-5.00', 1],
  ['0.00', 1],
  ['400.00', 400],
  ['400.01', 500],
  ['999.99', 1000],
  ['28114.00', 30000],
])('a peak of %s has the axis maximum %i', (total, expected) => {
  expect(getAxisMaximum(buildDays([total]))).toBe(expected);
});

test.each([
  [['9.00', '10.00', '2.00'], 1],
  [['3.00', '3.00'], 1],
  [['0.00', '-1.00'], null],
])('the best day of %j has the index %s', (totals, expected) => {
  expect(findBestDayIndex(buildDays(totals))).toBe(expected);
});
