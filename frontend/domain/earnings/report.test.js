import { getDayOfDate } from '@/domain/app/dayRange';
import { buildExactReport, buildRange, buildReport } from '../../../tests/support/app/reports';
import { joinReports, listDailyAmounts, roundReport, sumDays } from './report';

const NOVEMBER = buildRange('2026-11-01', '2026-11-30');
const DECEMBER = buildRange('2026-12-01', '2026-12-20');

describe('roundReport', () => {
  test('bandwidth is upload plus download, rounded once', () => {
    const report = buildReport(NOVEMBER, [{ upload: '0.004', download: '0.004' }]);

    expect(report.totals.bandwidth).toBe('0.01');
  });

  test('service-level income is GPU income', () => {
    const report = buildReport(NOVEMBER, [{ serviceLevel: '84.5' }]);

    expect(report.totals).toMatchObject({ gpu: '84.50', total: '84.50' });
  });

  test('rows are ordered by descending total, then by id', () => {
    const entries = Object.entries({ 10: '9', 9: '9', 11: '100' }).map(([machineId, gpu]) => ({
      machineId,
      gpu,
    }));

    const { byMachine } = buildReport(NOVEMBER, entries.reverse());

    expect(byMachine.map((row) => row.machineId)).toEqual(['11', '9', '10']);
  });
});

describe('joinReports', () => {
  const december = buildExactReport(DECEMBER, [{ gpu: '2.004' }]);

  test('consecutive reports are added before they are rounded', () => {
    const november = buildExactReport(NOVEMBER, [{ gpu: '1.004' }], '2026-12-01T00:00:00Z');

    expect(roundReport(joinReports(november, december))).toMatchObject({
      ...buildRange('2026-11-01', '2026-12-20'),
      fetchedAt: december.fetchedAt,
      byMachine: [{ machineId: '1', total: '3.01' }],
    });
  });

  test.each([
    ['leaves a gap', buildRange('2026-11-01', '2026-11-29'), '2026-12-20T00:00:00Z'],
    ['overlaps', buildRange('2026-11-01', '2026-12-01'), '2026-12-20T00:00:00Z'],
    ['was fetched before its end', NOVEMBER, '2026-11-30T23:59:59Z'],
  ])('an earlier report that %s gives no sum', (_problem, range, fetchedAt) => {
    expect(joinReports(buildExactReport(range, [], fetchedAt), december)).toBeNull();
  });
});

test.each([
  ['2026-11-30', '2026-11-30', '0.00'],
  ['2026-11-30', '2026-12-01', null],
  ['2026-10-31', '2026-11-01', null],
])('sumDays of %s to %s in a report of November is %s', (startDate, endDate, expected) => {
  expect(sumDays(buildReport(NOVEMBER, []), buildRange(startDate, endDate))).toBe(expected);
});

test('listDailyAmounts sorts the days, fills missing ones and ignores those outside the range', () => {
  const report = buildReport(buildRange('2028-02-28', '2028-03-01'), [
    { date: '2028-03-01', gpu: '3' },
    { date: '2028-02-28', gpu: '1' },
    { date: '2028-03-02', gpu: '4' },
  ]);

  expect(listDailyAmounts(report)).toMatchObject([
    { dayNumber: getDayOfDate('2028-02-28'), total: '1.00' },
    { dayNumber: getDayOfDate('2028-02-29'), total: '0.00' },
    { dayNumber: getDayOfDate('2028-03-01'), total: '3.00' },
  ]);
});
