import {
  applyExchangeRate,
  assignCosts,
  copyRunningCosts,
  countOverwrittenMachines,
  findIdenticalMachines,
  getCosts,
  removeCosts,
} from './costs';

const MACHINE_COSTS = { idleWatts: '200', fullLoadWatts: '1800', fixedMonthlyCost: null };
const STATE = { electricityPrice: '0.15', byMachineId: { 1: MACHINE_COSTS } };
const MACHINE = { id: '1', gpuName: 'RTX 4090', gpuCount: 4, cpuModel: 'EPYC 7532' };
const EUR = { currency: 'EUR', usdPerUnit: '1.25' };
const BERLIN = { id: 'ber', machineIds: ['1'], electricityPrice: '0.28', ...EUR };

function buildState(overrides) {
  return assignCosts(STATE, '1', { ...MACHINE_COSTS, ...overrides });
}

test('a machine without its own inputs has no costs', () => {
  expect(getCosts(STATE, [], '2')).toBeNull();
});

test('no machine has costs without an electricity price', () => {
  expect(getCosts({ ...STATE, electricityPrice: null }, [], '1')).toBeNull();
});

test('a new default price applies to the other machines too', () => {
  const state = assignCosts(STATE, '2', { ...MACHINE_COSTS, electricityPrice: '0.2' });

  expect(getCosts(state, [], '1').electricityPrice).toBe('0.2');
});

describe('sites', () => {
  test("the site's price replaces the default, in USD", () => {
    expect(getCosts(STATE, [BERLIN], '1').electricityPrice).toBe('0.35');
  });

  test('a site without a price uses the default', () => {
    const sites = [{ ...BERLIN, electricityPrice: null }];

    expect(getCosts(STATE, sites, '1').electricityPrice).toBe('0.15');
  });

  test('a fixed cost saved without a currency stays in USD at a site in euros', () => {
    const state = applyExchangeRate(buildState({ fixedMonthlyCost: '60' }), BERLIN);

    expect(getCosts(state, [BERLIN], '1').fixedMonthlyCost).toBe('60');
  });

  test.each([
    ['no site', []],
    ['a site in another currency', [{ ...BERLIN, currency: 'NOK', usdPerUnit: '0.1' }]],
  ])('a fixed cost in euros keeps its value after a move to %s', (_name, sites) => {
    const state = sites.reduce(applyExchangeRate, buildState({ fixedMonthlyCost: '40', ...EUR }));

    expect(getCosts(state, sites, '1').fixedMonthlyCost).toBe('50');
  });

  test("a new rate applies to the amounts in the site's currency", () => {
    const site = { ...BERLIN, usdPerUnit: '1.5' };

    const state = applyExchangeRate(buildState({ fixedMonthlyCost: '40', ...EUR }), site);

    expect(getCosts(state, [site], '1').fixedMonthlyCost).toBe('60');
  });
});

test('a machine that receives running costs in euros keeps the value of its purchase price', () => {
  const costs = { ...MACHINE_COSTS, fixedMonthlyCost: '40', purchasePrice: '1', ...EUR };

  const state = copyRunningCosts(buildState({ purchasePrice: '9000' }), ['1'], costs);

  expect(getCosts(state, [], '1')).toMatchObject({ fixedMonthlyCost: '50', purchasePrice: '9000' });
});

test('removing costs keeps the electricity price', () => {
  expect(removeCosts(STATE, '1')).toEqual({ electricityPrice: '0.15', byMachineId: {} });
});

test('another machine with the same hardware is identical', () => {
  const other = { ...MACHINE, id: '2' };

  expect(findIdenticalMachines(MACHINE, [MACHINE, other])).toEqual([other]);
});

test.each([{ gpuName: 'RTX 5090' }, { gpuCount: 8 }, { cpuModel: 'Ryzen 9' }])(
  'a machine with %j is not identical',
  (difference) => {
    expect(findIdenticalMachines(MACHINE, [{ ...MACHINE, id: '2', ...difference }])).toEqual([]);
  },
);

test('machines with unknown GPUs are not identical', () => {
  const machine = { ...MACHINE, gpuName: null };

  expect(findIdenticalMachines(machine, [{ ...machine, id: '2' }])).toEqual([]);
});

test('only a machine with saved costs counts as overwritten', () => {
  const costs = { ...MACHINE_COSTS, idleWatts: '210', ...EUR };

  expect(countOverwrittenMachines(STATE, ['1', '2'], costs)).toBe(1);
});

test('a machine with equal costs does not count as overwritten', () => {
  expect(countOverwrittenMachines(STATE, ['1'], { ...MACHINE_COSTS, ...EUR })).toBe(0);
});
