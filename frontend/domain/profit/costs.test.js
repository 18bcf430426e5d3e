import {
  assignCosts,
  countOverwrittenMachines,
  findIdenticalMachines,
  getCosts,
  removeCosts,
} from './costs';

const MACHINE_COSTS = { idleWatts: '200', fullLoadWatts: '1800', fixedMonthlyCost: null };
const STATE = { electricityPrice: '0.15', byMachineId: { 1: MACHINE_COSTS } };
const MACHINE = { id: '1', gpuName: 'RTX 4090', gpuCount: 4, cpuModel: 'EPYC 7532' };

test('a machine without its own inputs has no costs', () => {
  expect(getCosts(STATE, '2')).toBeNull();
});

test('no machine has costs without an electricity price', () => {
  expect(getCosts({ ...STATE, electricityPrice: null }, '1')).toBeNull();
});

test('a new electricity price applies to the other machines too', () => {
  const state = assignCosts(STATE, ['2'], { ...MACHINE_COSTS, electricityPrice: '0.2' });

  expect(getCosts(state, '1')).toEqual({ ...MACHINE_COSTS, electricityPrice: '0.2' });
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
  const costs = { ...MACHINE_COSTS, idleWatts: '210' };

  expect(countOverwrittenMachines(STATE, ['1', '2'], costs)).toBe(1);
});

test('a machine with equal costs does not count as overwritten', () => {
  expect(countOverwrittenMachines(STATE, ['1'], { ...MACHINE_COSTS })).toBe(0);
});
