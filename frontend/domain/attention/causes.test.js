import fc from 'fast-check';
import {
  createInputs,
  CURRENT_TIME,
  DEVERIFIED,
  IDLE_PROBLEM,
  LOW_DISK,
} from '../../../tests/support/app/problems';
import { listCauses, summarizeCauses } from './causes';
import { describeAttention, describeCause, describeLoss } from './describeCause';
import { getOutageLoss } from './loss';
import { listProblems } from './problems';

const BERLIN = { id: 'ber', name: 'Berlin', machineIds: ['1', '2'] };
const OFFLINE = { timeout: 840 };
const MISSING_GPU_PROBLEM = {
  ...IDLE_PROBLEM,
  kind: 'gpu_missing',
  details: { expectedGpuCount: 4 },
};

function listRowCauses(rowFields, { sites = [], ...options } = {}) {
  const inputs = createInputs(rowFields, options);
  return listCauses({ problems: listProblems(inputs), machines: inputs.machines, sites });
}

const listKinds = (causes) => causes.map(({ problems }) => problems.map(({ kind }) => kind));

describe('the loss of a cause', () => {
  test.each([
    ['an offline machine’s average, rounded down', { ...OFFLINE, earn_day: 11.49 }, 'lost', 11],
    ['an offline machine’s average, rounded up', { ...OFFLINE, earn_day: 11.5 }, 'lost', 12],
    ['unknown without an average', { ...OFFLINE, earn_day: null }, 'lost', null],
    [
      'free GPUs × price × 24 when deverified',
      { ...DEVERIFIED, listed_gpu_cost: 0.5 },
      'unsold',
      24,
    ],
    ['unknown without a price', { listed: false, listed_gpu_cost: null }, 'unsold', null],
    ['none for a fully rented deverified machine', { ...DEVERIFIED, slots: 'DD' }, null, null],
    ['none for a low disk', LOW_DISK, null, null],
    ['none for an ending listing', { end_date: CURRENT_TIME.getTime() / 1000 + 3600 }, null, null],
    ['none for a hot machine', { gpu_max_cur_temp: 80 }, null, null],
    ['none for a VM warning', { error_description: 'Machine does not support VMs' }, null, null],
  ])('is %s', (_, fields, lossType, dailyLossDollars) => {
    expect(listRowCauses([fields])).toMatchObject([{ lossType, dailyLossDollars }]);
  });

  test('counts a missing GPU and a free one once each', () => {
    const rows = [{ ...DEVERIFIED, slots: 'DDx', listed_gpu_cost: 1 }];

    const causes = listRowCauses(rows, { serverProblems: [MISSING_GPU_PROBLEM] });

    expect(describeLoss(causes)).toBe('About $48 a day unsold');
  });

  test('is only the average for a machine that is offline and deverified', () => {
    const causes = listRowCauses([{ ...OFFLINE, ...DEVERIFIED, earn_day: 30 }]);

    expect(describeLoss(causes)).toBe('About $30 a day lost');
  });

  test('adds up to Fleet’s figure, however the machines are grouped', () => {
    const row = fc.record({
      timeout: fc.constantFrom(0, 60, 3600),
      earn_day: fc.option(fc.nat(100_000).map((cents) => cents / 100)),
      verification: fc.constantFrom('verified', 'deverified'),
    });
    const property = fc.property(fc.array(row), (rows) => {
      const { lostDollars } = summarizeCauses(listRowCauses(rows, { sites: [BERLIN] }));
      expect(lostDollars).toBe(getOutageLoss(createInputs(rows).machines));
    });

    fc.assert(property, { seed: 7, numRuns: 100 });
  });
});

describe('one cause', () => {
  test('holds the error, missing GPU and deverification of a machine', () => {
    const rows = [{ ...DEVERIFIED, ...LOW_DISK, slots: 'DDD', error_description: 'Xid 79' }];

    const causes = listRowCauses(rows, { serverProblems: [MISSING_GPU_PROBLEM] });

    expect(listKinds(causes)).toEqual([['error', 'gpu_missing', 'deverified'], ['low_disk']]);
  });

  test('holds idle GPUs and the full disk that keeps them idle', () => {
    const causes = listRowCauses([{ disk_space: 3 }], { serverProblems: [IDLE_PROBLEM] });

    expect(listKinds(causes)).toEqual([['idle', 'low_disk']]);
  });

  test('does not blame the price for GPUs that a deverification keeps idle', () => {
    const [cause] = listRowCauses([DEVERIFIED], { serverProblems: [IDLE_PROBLEM] });

    const { consequences } = describeCause(cause, { fleet: [], currentTime: CURRENT_TIME });

    expect(consequences).toMatchObject([{ kind: 'idle', advice: '' }]);
  });

  test('holds the outages of a whole site', () => {
    const causes = listRowCauses([OFFLINE, OFFLINE, OFFLINE], { sites: [BERLIN] });

    expect(causes.map(({ key }) => key)).toEqual(['site:ber', '3:offline']);
  });

  test('is not a site that still has a machine online', () => {
    expect(listRowCauses([OFFLINE, {}], { sites: [BERLIN] })[0].key).toBe('1:offline');
  });
});

test('causes are ordered by whether they lose money, by severity and by loss', () => {
  const causes = listRowCauses([
    LOW_DISK,
    { ...DEVERIFIED, slots: 'DD' },
    { listed: false, listed_gpu_cost: 9 },
    { ...OFFLINE, earn_day: 9 },
    { ...OFFLINE, earn_day: 10 },
  ]);

  expect(causes.map(({ machines }) => machines[0].id)).toEqual(['5', '4', '3', '2', '1']);
});

test.each([
  [[OFFLINE, OFFLINE], 'Berlin is offline', /^All 2 machines, since \d\d:\d\d$/],
  [[OFFLINE, LOW_DISK], 'rig-1 is offline', /^Since \d\d:\d\d · 1 more needs attention$/],
  [[OFFLINE, OFFLINE, OFFLINE], '3 machines are offline', /^Including all of Berlin$/],
  [[OFFLINE, {}, OFFLINE], '2 machines are offline', /^See what to do$/],
  [[LOW_DISK, { listed: false }], '2 machines need attention', /^About \$18 a day unsold$/],
])('Fleet’s banner for %j is "%s"', (rows, expectedTitle, expectedMessage) => {
  const { title, message } = describeAttention(
    listRowCauses(rows, { sites: [BERLIN] }),
    CURRENT_TIME,
  );

  expect([title, message]).toEqual([expectedTitle, expect.stringMatching(expectedMessage)]);
});
