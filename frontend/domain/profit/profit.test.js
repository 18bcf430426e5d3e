import Decimal from 'decimal.js';
import fc from 'fast-check';
import {
  computeOccupancy,
  estimateDailyProfit,
  estimateFleetProfit,
  getWindowStartDate,
  isRoughEstimate,
} from './profit';

// The inputs of the worked examples in docs/profit.md.
const MACHINE_COSTS = { idleWatts: '200', fullLoadWatts: '1800', fixedMonthlyCost: '60' };
const COSTS = { ...MACHINE_COSTS, electricityPrice: '0.15' };
const MACHINE = { gpuCount: 4, pricePerHour: '0.38', avgEarnPerDay: '18.24' };
const HALF_RENTED_TOTALS = [288, 288, 288, 576, 1152];

function buildDay([onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum]) {
  return { onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum };
}

function estimateDay({ ratio = 0.5, month = '2026-11', machine, costs } = {}) {
  return estimateDailyProfit({
    machine: { ...MACHINE, ...machine },
    costs: { ...COSTS, ...costs },
    occupancy: { ratio: new Decimal(ratio), sampleCount: 288 },
    month,
  });
}

function estimateMonth({
  costIds = ['1', '2'],
  sampledIds = ['1', '2'],
  earningsById = { 1: '190.00', 2: '40.00' },
  fetchedAt = '2026-11-11T12:00:00Z',
} = {}) {
  const mapIds = (ids, value) => Object.fromEntries(ids.map((id) => [id, value]));
  const rows = Object.entries(earningsById).map(([machineId, total]) => ({ machineId, total }));
  return estimateFleetProfit({
    machines: ['1', '2'].map((id) => ({ id, name: `rig-${id}` })),
    costsState: { electricityPrice: '0.15', byMachineId: mapIds(costIds, MACHINE_COSTS) },
    earningsTable: { month: '2026-11', fetchedAt, rows },
    monthRecords: {
      dates: ['2026-11-01'],
      phoneDays: [mapIds(sampledIds, HALF_RENTED_TOTALS)],
      serverDays: [null],
    },
  });
}

test('a machine that joins the fleet during the month is charged from its first sample', () => {
  const { rows } = estimateFleetProfit({
    machines: ['1', '2'].map((id) => ({ id, name: `rig-${id}` })),
    costsState: { electricityPrice: '0.15', byMachineId: { 1: MACHINE_COSTS, 2: MACHINE_COSTS } },
    earningsTable: { month: '2026-11', fetchedAt: '2026-11-04T00:00:00Z', rows: [] },
    monthRecords: {
      dates: ['2026-11-01', '2026-11-02', '2026-11-03'],
      phoneDays: [
        null,
        { 1: HALF_RENTED_TOTALS },
        { 1: HALF_RENTED_TOTALS, 2: HALF_RENTED_TOTALS },
      ],
      serverDays: [],
    },
  });

  expect(rows.map(({ name, electricity }) => [name, electricity])).toEqual([
    ['rig-1', '10.80'],
    ['rig-2', '3.60'],
  ]);
});

describe('occupancy', () => {
  test.each([
    ['half of the slots rented', HALF_RENTED_TOTALS, '0.5', 288],
    ['fully rented, and offline for a quarter', [75, 100, 75, 300, 300], '0.75', 100],
    ['offline throughout', [0, 12, 0, 0, 0], '0', 12],
    ['half of the samples without slots', [10, 10, 5, 20, 20], '1', 5],
  ])('%s', (_name, totals, expectedRatio, expectedSampleCount) => {
    const { ratio, sampleCount } = computeOccupancy([buildDay(totals)]);

    expect([ratio.toString(), sampleCount]).toEqual([expectedRatio, expectedSampleCount]);
  });

  test('is unknown without samples', () => {
    expect(computeOccupancy([buildDay([0, 0, 0, 0, 0])])).toBeNull();
  });

  test('is unknown when no online sample reports slots', () => {
    expect(computeOccupancy([buildDay([10, 12, 0, 0, 0])])).toBeNull();
  });

  test('the window starts in the previous month on the first days of a month', () => {
    expect(getWindowStartDate(new Date('2026-12-02T00:01:00Z'))).toBe('2026-11-26');
  });
});

test.each([
  [575, true],
  [576, false],
])('an estimate from %d samples of two machines is rough: %s', (sampleCount, expected) => {
  expect(isRoughEstimate(sampleCount, 2)).toBe(expected);
});

describe('daily profit', () => {
  test('matches the worked example', () => {
    expect(estimateDay()).toEqual({
      averageWatts: 1000,
      earnings: '18.24',
      electricity: '3.60',
      fixed: '2.00',
      net: '12.64',
      breakEven: { price: '0.12', assumesFullOccupancy: false, isAboveListedPrice: false },
    });
  });

  test('the fixed cost is divided by the length of the month', () => {
    expect(estimateDay({ month: '2027-02' }).fixed).toBe('2.14');
  });

  test('an idle machine loses its idle power and fixed cost', () => {
    expect(estimateDay({ ratio: 0, machine: { avgEarnPerDay: '0' } }).net).toBe('-2.72');
  });

  test('without average earnings the costs are known and the net is not', () => {
    const profit = estimateDay({ machine: { avgEarnPerDay: null } });

    expect(profit).toMatchObject({ earnings: null, electricity: '3.60', net: null });
  });

  test('the displayed terms add up to the net', () => {
    const amount = fc.nat(1e6).map((value) => String(value / 1e4));
    fc.assert(
      fc.property(amount, amount, fc.nat(100), (avgEarnPerDay, fixedMonthlyCost, percent) => {
        const { earnings, electricity, fixed, net } = estimateDay({
          ratio: percent / 100,
          machine: { avgEarnPerDay },
          costs: { fixedMonthlyCost },
        });
        expect(Decimal.sum(net, electricity, fixed).toFixed(2)).toBe(earnings);
      }),
      { seed: 1 },
    );
  });
});

describe('break-even', () => {
  const getBreakEven = (overrides) => estimateDay(overrides).breakEven;

  test('assumes full occupancy when nothing was rented', () => {
    expect(getBreakEven({ ratio: 0 })).toMatchObject({ price: '0.09', assumesFullOccupancy: true });
  });

  test.each([
    ['0.0749', true],
    ['0.075', false],
    [null, false],
  ])('of 0.075 against a listed price of %s warns: %s', (pricePerHour, expected) => {
    const breakEven = getBreakEven({
      machine: { pricePerHour },
      costs: { fixedMonthlyCost: null },
    });

    expect(breakEven.isAboveListedPrice).toBe(expected);
  });

  test('an exact cent is not rounded up at an occupancy of one third', () => {
    const costs = { idleWatts: '400', fullLoadWatts: '400', fixedMonthlyCost: '0' };
    const overrides = { ratio: new Decimal(1).dividedBy(3), costs, machine: { gpuCount: 1 } };

    expect(getBreakEven(overrides).price).toBe('0.18');
  });

  test.each([null, 0])('is unknown with a GPU count of %s', (gpuCount) => {
    expect(getBreakEven({ machine: { gpuCount } })).toBeNull();
  });
});

describe('fleet profit', () => {
  test('matches the worked example', () => {
    expect(estimateMonth().totals).toEqual({
      earnings: '230.00',
      electricity: '75.60',
      fixed: '42.00',
      net: '112.40',
    });
  });

  test('lists the lowest net first', () => {
    expect(estimateMonth().rows.map(({ name, net }) => [name, net])).toEqual([
      ['rig-2', '-18.80'],
      ['rig-1', '131.20'],
    ]);
  });

  test('one hour into the month counts one hour of costs', () => {
    const [row] = estimateMonth({ fetchedAt: '2026-11-01T01:00:00Z' }).rows;

    expect(row).toMatchObject({ electricity: '0.15', fixed: '0.08' });
  });

  test('a response received after the month ended counts the fixed cost once', () => {
    expect(estimateMonth({ fetchedAt: '2026-12-01T00:30:00Z' }).rows[0].fixed).toBe('60.00');
  });

  test('a machine without costs is excluded with its earnings', () => {
    expect(estimateMonth({ costIds: ['1'] }).totals).toMatchObject({ earnings: '190.00' });
  });

  test('a machine without samples is excluded and counted', () => {
    expect(estimateMonth({ sampledIds: ['1'] })).toMatchObject({
      totals: { net: '131.20' },
      sampleCount: 288,
      unsampledCount: 1,
    });
  });

  test('a machine without an earnings row still has costs', () => {
    expect(estimateMonth({ earningsById: { 1: '190.00' } }).rows[0].net).toBe('-58.80');
  });

  test('a removed machine is excluded, and counted if it has earnings', () => {
    const profit = estimateMonth({ earningsById: { 1: '190.00', 8: '0.00', 9: '75.00' } });

    expect(profit).toMatchObject({ totals: { earnings: '190.00' }, removedCount: 1 });
  });

  test('there is no total when no machine is covered', () => {
    expect(estimateMonth({ sampledIds: [] }).totals).toBeNull();
  });
});
