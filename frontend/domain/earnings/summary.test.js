import { getDayOfDate } from '@/domain/app/dayRange';
import { buildRange, buildReport } from '../../../tests/support/app/reports';
import { getTodayEarnings, hasNoEarnings } from './summary';

const RANGE = buildRange('2026-12-01', '2026-12-01');

test.each([
  ['12:00:30', '10.00'],
  ['12:05:00', '11.00'],
])('with a month of 12:00 and 30 days of %s, today is %s', (recentTime, expected) => {
  const month = buildReport(RANGE, [{ gpu: '10' }], '2026-12-01T12:00:00Z');
  const recent = buildReport(RANGE, [{ gpu: '11' }], `2026-12-01T${recentTime}Z`);

  expect(getTodayEarnings({ month, recent }, RANGE.endDay).amount).toBe(expected);
});

test("on the 1st, today is the month's total although the marketplace's day differs", () => {
  const { byDay } = buildReport(RANGE, [{ gpu: '10.02' }]);
  const month = { ...buildReport(RANGE, [{ gpu: '10.01' }]), byDay };

  expect(getTodayEarnings({ month, recent: null }, RANGE.endDay).amount).toBe('10.01');
});

test('reports of yesterday give no amount for today', () => {
  const report = buildReport(RANGE, [{ gpu: '10' }]);

  expect(
    getTodayEarnings({ month: report, recent: report }, getDayOfDate('2026-12-02')),
  ).toBeNull();
});

test.each([
  ['zero in both reports', buildReport(RANGE, [{}]), true],
  ['an amount', buildReport(RANGE, [{ storage: '0.01' }]), false],
  ['an unknown total', null, false],
])('with %s, hasNoEarnings is as expected', (_situation, allTime, expected) => {
  expect(hasNoEarnings({ allTime, recent: buildReport(RANGE, []) })).toBe(expected);
});
