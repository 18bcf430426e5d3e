import { getDateOfDay, getDayOfDate, getTrailingRange, splitByDay } from '@/domain/app/dayRange';
import { buildRange, buildReport } from '../../../tests/support/app/reports';
import { projectMonth, projectMonthAtPace } from './projection';

const getMonthRange = (date) => buildRange(`${date.slice(0, 7)}-01`, date);

// Earns 100 on each complete day, and `todayAmount` on the last day.
function buildSteadyReport(range, todayAmount) {
  const entries = splitByDay(range).map(({ startDay }) => ({
    date: getDateOfDay(startDay),
    gpu: startDay === range.endDay ? todayAmount : '100',
  }));
  return buildReport(range, entries);
}

function projectAtPace({ monthDate, recentDate = monthDate, todayAmount }) {
  return projectMonthAtPace({
    month: buildSteadyReport(getMonthRange(monthDate), todayAmount),
    recent: buildSteadyReport(getTrailingRange(getDayOfDate(recentDate), 30), todayAmount),
  });
}

describe('projectMonth', () => {
  test.each([
    ['2026-11-10', '300.00'],
    ['2026-11-30', '100.00'],
    ['2026-12-01', '3100.00'],
    ['2027-02-10', '280.00'],
    ['2028-02-10', '290.00'],
    ['2026-11-07', '428.57'],
  ])('100.00 on %s projects %s', (date, expected) => {
    expect(projectMonth(buildReport(getMonthRange(date), [{ gpu: '100' }])).amount).toBe(expected);
  });

  test.each([
    ['2026-11-03', true],
    ['2026-11-04', false],
  ])('on %s isEarlyEstimate is %s', (date, expected) => {
    expect(projectMonth(buildReport(getMonthRange(date), [])).isEarlyEstimate).toBe(expected);
  });
});

describe('projectMonthAtPace', () => {
  test.each(['2026-12-01', '2026-12-04', '2026-12-31'])(
    'an hour into %s, 100 a day projects 3,100',
    (monthDate) => {
      expect(projectAtPace({ monthDate, todayAmount: '4.17' })).toBe('3100.00');
    },
  );

  test('a day that is already above the pace counts in full', () => {
    expect(projectAtPace({ monthDate: '2026-12-31', todayAmount: '250' })).toBe('3250.00');
  });

  test('a 30-day report of yesterday gives no pace, because its last day is incomplete', () => {
    const dates = { monthDate: '2026-12-04', recentDate: '2026-12-03' };

    expect(projectAtPace({ ...dates, todayAmount: '4' })).toBeNull();
  });
});
