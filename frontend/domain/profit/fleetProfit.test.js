import { estimateFleetProfit } from './fleetProfit';
import { buildRange, buildSamples, MACHINE, MACHINE_COSTS } from './testSupport';

const RANGE = buildRange('2026-11-01', '2026-11-11');
const BOTH_SAMPLED = { 1: 0.5, 2: 0.5 };

function estimateMonth({
  costIds = ['1', '2'],
  ratiosByDate = { '2026-11-01': BOTH_SAMPLED },
  earningsById = { 1: '190.00', 2: '40.00' },
  fetchedAt = '2026-11-11T12:00:00Z',
  sites = [],
  samples = buildSamples(RANGE, ratiosByDate),
} = {}) {
  const byMachineId = Object.fromEntries(costIds.map((id) => [id, MACHINE_COSTS]));
  const byMachine = Object.entries(earningsById).map(([machineId, total]) => ({
    machineId,
    total,
  }));
  return estimateFleetProfit({
    machines: ['1', '2'].map((id) => ({ ...MACHINE, id, name: `rig-${id}` })),
    costsState: { electricityPrice: '0.15', byMachineId },
    sites,
    report: { ...RANGE, fetchedAt, byMachine },
    samples,
  });
}

const findRow = ({ rows }, machineId) => rows.find(({ id }) => id === machineId);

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

test('costs end when the earnings were fetched', () => {
  const [row] = estimateMonth({ fetchedAt: '2026-11-01T01:00:00Z' }).rows;

  expect(row).toMatchObject({ electricity: '0.15', fixed: '0.08' });
});

test('a response received after the range ended counts no later costs', () => {
  expect(estimateMonth({ fetchedAt: '2026-11-12T09:00:00Z' }).rows[0].fixed).toBe('22.00');
});

describe('a machine that is first sampled on the 11th', () => {
  function estimateLateMachine(lastAbsentDate, earnings) {
    const profit = estimateMonth({
      ratiosByDate: { [lastAbsentDate]: { 1: 0.5 }, '2026-11-11': BOTH_SAMPLED },
      earningsById: { 2: earnings },
      fetchedAt: '2026-11-11T06:00:00Z',
    });
    return findRow(profit, '2');
  }

  test('is charged for the unsampled days in which it earned', () => {
    expect(estimateLateMachine('2026-11-01', '90.00').fixed).toBe('18.50');
  });

  test('is not charged for the days before it joined', () => {
    expect(estimateLateMachine('2026-11-10', '4.00').fixed).toBe('0.50');
  });

  test('is charged from the 1st if it earned more than is possible since it joined', () => {
    expect(estimateLateMachine('2026-11-10', '90.00').fixed).toBe('20.50');
  });
});

test('a machine that joined after the report is excluded, not ranked at zero', () => {
  const samples = buildSamples(buildRange('2026-11-01', '2026-11-12'), {
    '2026-11-11': { 1: 0.5 },
    '2026-11-12': BOTH_SAMPLED,
  });

  expect(estimateMonth({ samples, earningsById: { 1: '190.00' } })).toMatchObject({
    rows: [{ id: '1' }],
    unsampledCount: 1,
  });
});

test('a machine without costs is excluded with its earnings', () => {
  expect(estimateMonth({ costIds: ['1'] })).toMatchObject({
    totals: { earnings: '190.00' },
    machinesWithoutCosts: [{ id: '2' }],
  });
});

test('a machine without samples is excluded and counted', () => {
  expect(estimateMonth({ ratiosByDate: { '2026-11-01': { 1: 0.5 } } })).toMatchObject({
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
  expect(estimateMonth({ ratiosByDate: {} }).totals).toBeNull();
});

describe('totals by site', () => {
  const BERLIN = {
    name: 'Berlin',
    machineIds: ['2'],
    electricityPrice: '0.24',
    usdPerUnit: '1.25',
  };

  test("use each site's price, and the default for the other machines", () => {
    expect(estimateMonth({ sites: [BERLIN] }).siteTotals).toMatchObject([
      { name: 'Berlin', electricity: '75.60', net: '-56.60' },
      { name: 'No site', electricity: '37.80', net: '131.20' },
    ]);
  });

  test('are omitted when one site has every machine', () => {
    expect(estimateMonth({ sites: [{ ...BERLIN, machineIds: ['1', '2'] }] }).siteTotals).toEqual(
      [],
    );
  });
});
