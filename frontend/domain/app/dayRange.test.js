import {
  getCompleteDaysRange,
  getDateOfDay,
  getDayOfDate,
  getHistoryRange,
  getMonthToDateRange,
  splitByYear,
} from './dayRange';

const listDates = ({ startDay, endDay }) => [startDay, endDay].map(getDateOfDay);

test('2025-11-07 is day 20399', () => {
  expect(getDayOfDate('2025-11-07')).toBe(20399);
});

test.each([
  ['getCompleteDaysRange', (day) => getCompleteDaysRange(day, 7), ['2028-02-23', '2028-02-29']],
  ['getMonthToDateRange', getMonthToDateRange, ['2028-03-01', '2028-03-01']],
  ['getHistoryRange', getHistoryRange, ['2018-01-01', '2028-02-29']],
])('%s accounts for the leap day on March 1, 2028', (_name, getRange, expected) => {
  expect(listDates(getRange(getDayOfDate('2028-03-01')))).toEqual(expected);
});

test('splitByYear leaves no gap and no overlap', () => {
  const range = { startDay: getDayOfDate('2024-06-01'), endDay: getDayOfDate('2026-01-01') };

  expect(splitByYear(range).map(listDates)).toEqual([
    ['2024-06-01', '2024-12-31'],
    ['2025-01-01', '2025-12-31'],
    ['2026-01-01', '2026-01-01'],
  ]);
});
