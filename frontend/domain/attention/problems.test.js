import { DAY_MS, parseMachineList } from '@rackyield/core';
import fc from 'fast-check';
import { buildMachineRow } from '@/demo/sampleData/machineRows';
import { describeProblem } from './describeProblem';
import { buildFleet } from '@/domain/fleet/fleet';
import { createProblemSelector, getProblemKey, listProblems, summarizeProblems } from './problems';

const currentTime = new Date('2026-11-18T14:00:00Z');
const IDLE_PROBLEM = { machineId: '1', kind: 'idle', since: '2026-11-18T05:00:00Z', details: {} };
const DEVERIFIED = { verification: 'deverified' };
const LOW_DISK = { avail_disk_space: 10 };

function createInputs(rowFields, { isPremium = true, serverProblems } = {}) {
  const rows = rowFields.map((fields, index) => buildMachineRow({ id: index + 1, ...fields }));
  const parsedMachines = parseMachineList({ machines: rows }, currentTime);
  const machines = buildFleet({
    machines: parsedMachines,
    machineIds: [],
    nicknames: {},
    isPremium,
  });
  return { machines, serverProblems, tempThresholdC: 80, currentTime };
}

const listRowProblems = (...options) => listProblems(createInputs(...options));

function describeFirstProblem(...options) {
  const inputs = createInputs(...options);
  const { machines } = inputs;
  return describeProblem(listProblems(inputs)[0], {
    machine: machines[0],
    fleet: machines,
    currentTime,
  });
}

describe('listProblems', () => {
  test('orders by severity, then by revenue at risk', () => {
    const problems = listRowProblems([
      { ...LOW_DISK, earn_day: 90 },
      { ...DEVERIFIED, earn_day: 9 },
      { timeout: 60, earn_day: 10 },
      { ...LOW_DISK, earn_day: 100 },
    ]);

    expect(problems.map(getProblemKey)).toEqual([
      '3:offline',
      '2:deverified',
      '4:low_disk',
      '1:low_disk',
    ]);
  });

  test('omits a locked machine, also when the server reports its problem', () => {
    const serverProblems = [{ ...IDLE_PROBLEM, machineId: '2' }];

    const problems = listRowProblems([DEVERIFIED, { ...DEVERIFIED, slots: 'xx' }], {
      isPremium: false,
      serverProblems,
    });

    expect(problems.map(getProblemKey)).toEqual(['1:deverified']);
  });

  test('drops the server’s idle problem once the machine is rented', () => {
    expect(listRowProblems([{ slots: 'DD' }], { serverProblems: [IDLE_PROBLEM] })).toEqual([]);
  });

  test.each([
    ['the average per day, rounded down', { ...DEVERIFIED, earn_day: 11.49 }, 11],
    ['the average per day, rounded up', { ...DEVERIFIED, earn_day: 11.5 }, 12],
    ['0 without an average', { ...DEVERIFIED, earn_day: null }, 0],
    ['0 for a hot machine', { slots: 'DD', gpu_max_cur_temp: 80 }, 0],
    ['GPUs × price × 24 for an idle machine', { slots: 'xx', listed_gpu_cost: 0.46 }, 22],
    ['0 for an idle machine without a price', { slots: 'xx', listed_gpu_cost: null }, 0],
  ])('estimates %s', (_, fields, expectedRisk) => {
    const [problem] = listRowProblems([fields], { serverProblems: [IDLE_PROBLEM] });

    expect(problem.dailyRiskDollars).toBe(expectedRisk);
  });
});

describe('summarizeProblems', () => {
  test('counts a machine once, with its largest estimate', () => {
    const idleFields = { slots: 'xx', listed_gpu_cost: 0.5 };
    const problems = listRowProblems([{ ...DEVERIFIED, ...idleFields, earn_day: 7 }], {
      serverProblems: [IDLE_PROBLEM],
    });

    expect(summarizeProblems(problems)).toEqual({ machineCount: 1, dailyRiskDollars: 24 });
  });

  test('is unchanged by a second problem on each machine', () => {
    const property = fc.property(fc.array(fc.nat(100_000)), (dailyCents) => {
      const summarizeRows = (fields) =>
        summarizeProblems(
          listRowProblems(dailyCents.map((cents) => ({ ...fields, earn_day: cents / 100 }))),
        );
      expect(summarizeRows({ ...DEVERIFIED, ...LOW_DISK })).toEqual(summarizeRows(DEVERIFIED));
    });

    fc.assert(property, { seed: 7, numRuns: 50 });
  });
});

describe('createProblemSelector', () => {
  test('returns the same list for a refresh with the same problems', () => {
    const selectProblems = createProblemSelector({ now: () => currentTime });
    const firstProblems = selectProblems(createInputs([DEVERIFIED, {}]));

    expect(selectProblems(createInputs([DEVERIFIED, { slots: 'DDDD' }]))).toBe(firstProblems);
  });

  test('reuses an unchanged problem when its index changes', () => {
    const selectProblems = createProblemSelector({ now: () => currentTime });
    const [lowDiskProblem] = selectProblems(createInputs([LOW_DISK, {}]));

    expect(selectProblems(createInputs([LOW_DISK, DEVERIFIED]))[1]).toBe(lowDiskProblem);
  });

  test('evaluates the rules at the current time after a fetch that changes no machine', () => {
    const now = jest.fn(() => currentTime);
    const selectProblems = createProblemSelector({ now });
    const inputs = createInputs([{ end_date: (currentTime.getTime() + 8 * DAY_MS) / 1000 }]);
    expect(selectProblems({ ...inputs, fetchedAt: 'first' })).toEqual([]);

    now.mockReturnValue(new Date(currentTime.getTime() + DAY_MS));

    expect(selectProblems({ ...inputs, fetchedAt: 'second' })).toMatchObject([
      { kind: 'listing_ending' },
    ]);
  });
});

describe('describeProblem', () => {
  test('states the duration when the start is known', () => {
    expect(describeFirstProblem([{ timeout: 14 * 60 }])).toMatchObject({
      title: 'rig-1 is offline',
      duration: 'For 14 min',
    });
  });

  test('states no duration when the start is unknown', () => {
    expect(describeFirstProblem([DEVERIFIED]).duration).toBeNull();
  });

  test('shows the text of the marketplace’s error', () => {
    expect(describeFirstProblem([{ error_description: 'Xid 79' }]).fact).toBe('Xid 79');
  });

  test('mentions maintenance for a machine that is offline during a window', () => {
    const window = { start_time: currentTime.getTime() / 1000, duration_hours: 1 };

    const { advice } = describeFirstProblem([{ timeout: 60, machine_maintenance: [window] }]);

    expect(advice).toBe('Bring it back before its scheduled maintenance ends.');
  });

  test.each([
    ['cheaper', [{ listed_gpu_cost: 0.38 }, { listed_gpu_cost: 0.37 }], /ask \$0.37 to \$0.38\.$/],
    ['cheaper, at one price', [{ listed_gpu_cost: 0.45 }], /machines ask \$0.45\.$/],
    ['as expensive', [{ listed_gpu_cost: 0.46 }], /^Compare its \$0.46 per GPU-hour/],
    ['of another model', [{ listed_gpu_cost: 0.1, gpu_name: 'RTX 3090' }], /^Compare/],
  ])('advises on an idle machine’s price when rented machines are %s', (_, otherRows, expected) => {
    const { advice } = describeFirstProblem(
      [{ slots: 'xx', listed_gpu_cost: 0.46 }, ...otherRows],
      {
        serverProblems: [IDLE_PROBLEM],
      },
    );

    expect(advice).toMatch(expected);
  });
});
