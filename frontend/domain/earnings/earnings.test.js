import fc from 'fast-check';
import { getDayOfDate, getMonthToDateRange } from '@/domain/app/dayRange';
import {
  buildEarningsTable,
  buildMonthTable,
  getAllTimeTotal,
  getVisibleComponents,
  hasNoEarnings,
  projectMonth,
  summarizeRecentEarnings,
  sumMoney,
  sumRoundedMoney,
  totalByDay,
  totalByMachine,
} from './earnings';

const buildRow = (fields) => ({
  gpu: '0',
  storage: '0',
  upload: '0',
  download: '0',
  adjustment: '0',
  ...fields,
});

describe('sumMoney', () => {
  test.each([
    [['0.1', '0.2'], '0.30'],
    [['1.005'], '1.01'],
    [['1.0049'], '1.00'],
    [['-1.005'], '-1.01'],
    [['-0.004'], '0.00'],
    [[], '0.00'],
  ])('%j is %s', (amounts, expected) => {
    expect(sumMoney(amounts)).toBe(expected);
  });
});

describe('sumRoundedMoney', () => {
  test('equals sumMoney for amounts with two decimals', () => {
    const amount = fc.integer({ min: -1e13, max: 1e13 }).map((cents) => sumMoney([`${cents}e-2`]));
    fc.assert(
      fc.property(fc.array(amount), (amounts) => {
        expect(sumRoundedMoney(amounts)).toBe(sumMoney(amounts));
      }),
      { seed: 1 },
    );
  });

  test('gives an unsigned zero for amounts that cancel', () => {
    expect(sumRoundedMoney(['-0.30', '0.10', '0.20', '-0.00'])).toBe('0.00');
  });
});

describe('totalByMachine', () => {
  test('components are rounded before they are summed', () => {
    const rows = ['1', '2'].map((machineId) =>
      buildRow({ machineId, gpu: '0.005', storage: '0.005' }),
    );

    expect(totalByMachine(rows).totals).toMatchObject({
      gpu: '0.02',
      storage: '0.02',
      total: '0.04',
    });
  });

  test('bandwidth is upload plus download, rounded once', () => {
    const row = buildRow({ machineId: '1', upload: '0.004', download: '0.004' });

    expect(totalByMachine([row]).totals.bandwidth).toBe('0.01');
  });

  test('a negative adjustment lowers the total', () => {
    const row = buildRow({ machineId: '1', gpu: '10', adjustment: '-12.5' });

    expect(totalByMachine([row]).totals.total).toBe('-2.50');
  });

  test('rows are ordered by descending total, then by id', () => {
    const rows = Object.entries({ 10: '9', 9: '9', 11: '100' }).map(([machineId, gpu]) =>
      buildRow({ machineId, gpu }),
    );

    expect(totalByMachine(rows.reverse()).rows.map((row) => row.machineId)).toEqual([
      '11',
      '9',
      '10',
    ]);
  });

  test('two rows of one machine are merged', () => {
    const row = buildRow({ machineId: '1', gpu: '2' });

    expect(totalByMachine([row, row]).rows).toMatchObject([{ machineId: '1', total: '4.00' }]);
  });
});

test('a deleted machine keeps its row and is labelled by id', () => {
  const machineTotals = totalByMachine(['1', '2'].map((machineId) => buildRow({ machineId })));

  const { rows } = buildEarningsTable(machineTotals, [{ id: '1', name: 'Basement' }]);

  expect(rows.map((row) => row.name)).toEqual(['Basement', 'Machine #2']);
});

test.each([
  ['2026-11-30', '2026-11'],
  ['2026-12-01', undefined],
])('on %s a report of November 18 gives the table of month %s', (date, expectedMonth) => {
  const report = { ...totalByMachine([]), ...getMonthToDateRange(getDayOfDate('2026-11-18')) };

  expect(buildMonthTable(report, getDayOfDate(date), [])?.month).toBe(expectedMonth);
});

test.each([
  [['0.00', '0.00'], false],
  [['5.00', '-5.00'], true],
])('with the adjustments %j, showing the column is %s', (adjustments, expected) => {
  const components = getVisibleComponents(adjustments.map((adjustment) => ({ adjustment })));

  expect(components.some(({ name }) => name === 'adjustment')).toBe(expected);
});

test('totalByDay sorts the days, fills missing ones and ignores those outside the range', () => {
  const startDay = getDayOfDate('2028-02-28');
  const rows = [2, 0, 3].map((offset) =>
    buildRow({ dayNumber: startDay + offset, gpu: `${offset + 1}` }),
  );

  expect(totalByDay(rows, { startDay, endDay: startDay + 2 })).toEqual([
    { date: '2028-02-28', total: '1.00' },
    { date: '2028-02-29', total: '0.00' },
    { date: '2028-03-01', total: '3.00' },
  ]);
});

describe('projectMonth', () => {
  test.each([
    ['2026-11-10', '300.00'],
    ['2026-11-30', '100.00'],
    ['2026-12-01', '3100.00'],
    ['2027-02-10', '280.00'],
    ['2028-02-10', '290.00'],
    ['2026-11-07', '428.57'],
  ])('100.00 on %s projects %s', (date, expected) => {
    expect(projectMonth('100.00', getDayOfDate(date)).amount).toBe(expected);
  });

  test.each([
    ['2026-11-03', true],
    ['2026-11-04', false],
  ])('on %s isEarlyEstimate is %s', (date, expected) => {
    expect(projectMonth('1', getDayOfDate(date)).isEarlyEstimate).toBe(expected);
  });
});

test.each([
  [100, '2.00'],
  [101, null],
])('on day %i a report that ends on day 100 gives today=%s', (currentDay, expected) => {
  const recent = { days: [{ total: '1.00' }, { total: '2.00' }], endDay: 100 };

  expect(summarizeRecentEarnings(recent, currentDay)).toMatchObject({
    today: expected,
    last30: '3.00',
  });
});

test.each([
  [99, '15.00'],
  [69, null],
])(
  'history up to day %i and a month from day 100 give the all-time total %s',
  (endDay, expected) => {
    const month = { startDay: 100, totals: { total: '5.00' } };

    expect(getAllTimeTotal({ endDay, total: '10.00' }, month)).toBe(expected);
  },
);

test.each([
  ['0.00', [{ total: '0.00' }], true],
  ['0.01', [{ total: '0.00' }], false],
  ['0.00', [{ total: '0.01' }], false],
  [null, [{ total: '0.00' }], false],
  ['0.00', undefined, false],
])('hasNoEarnings(%j, %j) is %s', (allTimeTotal, days, expected) => {
  expect(hasNoEarnings(allTimeTotal, days)).toBe(expected);
});
