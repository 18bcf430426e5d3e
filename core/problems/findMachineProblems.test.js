import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMachine, getTimestamp, OFFLINE, START_TIME } from '../alerts/testSupport.js';
import { parseMachineList } from '../marketplace/parseMachineList.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { createMachineHistory, findMachineProblems } from './findMachineProblems.js';

const findProblems = (machine, history) =>
  findMachineProblems({ machine, currentTime: START_TIME, tempThresholdC: 80, history });
const listKinds = (problems) => problems.map(({ kind }) => kind);
const createIdleHistory = (idleMs) => ({ idleSince: getTimestamp(-idleMs) });
const UNRENTED = { occupancy: 'xxxx' };

const CASES = [
  ['a healthy machine', {}, []],
  ['an offline machine', OFFLINE, ['offline']],
  ['79 °C', { maxTempC: 79 }, []],
  ['80 °C', { maxTempC: 80 }, ['temperature']],
  ['an error', { errorText: 'Xid 79' }, ['error']],
  ['an unverified machine', { verified: 'unverified' }, []],
  [
    'a fully rented deverified machine',
    { occupancy: 'DDDD', verified: 'deverified' },
    ['deverified'],
  ],
  ['an unlisted machine with free GPUs', { listed: false }, ['unlisted']],
  ['an unlisted, fully rented machine', { listed: false, occupancy: 'DDDD' }, []],
  ['an unlisted machine with unknown slots', { listed: false, occupancy: 'D???' }, []],
  [
    'a listing that ends in 7 days',
    { listingEndsAt: getTimestamp(7 * DAY_MS) },
    ['listing_ending'],
  ],
  ['a listing that ends in over 7 days', { listingEndsAt: getTimestamp(7 * DAY_MS + 1) }, []],
  ['a listing that has ended', { listingEndsAt: getTimestamp(0) }, []],
  [
    'an end date on an unlisted machine',
    { listed: false, occupancy: 'DDDD', listingEndsAt: getTimestamp(DAY_MS) },
    [],
  ],
  [
    'a listing that renews itself',
    { listingEndsAt: getTimestamp(6 * DAY_MS), isListingIndefinite: true },
    [],
  ],
  [
    '3 GB rentable of 1200 GB free',
    { diskRentableGb: 3, diskFreeGb: 1200, diskTotalGb: 2000 },
    ['low_disk'],
  ],
  ['10% free disk', { diskFreeGb: 100 }, []],
  ['just under 10% free disk', { diskFreeGb: 99.9 }, ['low_disk']],
  ['a disk capacity of 0', { diskFreeGb: 0, diskTotalGb: 0 }, []],
  ['an unknown free disk space', { diskFreeGb: null }, []],
  ['fewer GPUs than before', {}, ['gpu_missing'], { expectedGpuCount: 5 }],
  ['as many GPUs as before', {}, [], { expectedGpuCount: 4 }],
  ['6 unrented hours', UNRENTED, ['idle'], createIdleHistory(6 * HOUR_MS)],
  ['just under 6 unrented hours', UNRENTED, [], createIdleHistory(6 * HOUR_MS - 1)],
  ['an unrented machine without history', UNRENTED, []],
  [
    "an offline machine's last readings",
    { ...OFFLINE, maxTempC: 95, diskFreeGb: 1, listed: false },
    ['offline'],
    { expectedGpuCount: 8 },
  ],
  [
    'a warning and a critical problem',
    { maxTempC: 90, verified: 'deverified' },
    ['deverified', 'temperature'],
  ],
];

for (const [name, overrides, expectedKinds, history] of CASES) {
  test(`finds ${expectedKinds.join(' then ') || 'no problem'} for ${name}`, () => {
    assert.deepEqual(listKinds(findProblems(buildMachine(overrides), history)), expectedKinds);
  });
}

test('a machine with only an id has no problem, whatever its history', () => {
  const [machine] = parseMachineList({ machines: [{ id: 1 }] }, START_TIME);

  assert.deepEqual(
    findProblems(machine, { ...createIdleHistory(DAY_MS), expectedGpuCount: 8 }),
    [],
  );
});

test('an offline problem is critical and starts at the last contact', () => {
  const lastSeenAt = getTimestamp(-HOUR_MS);

  assert.deepEqual(findProblems(buildMachine({ ...OFFLINE, lastSeenAt })), [
    { machineId: '1', kind: 'offline', severity: 'critical', since: lastSeenAt, details: {} },
  ]);
});

test("an error problem has the marketplace's text", () => {
  const [{ details }] = findProblems(buildMachine({ errorText: 'Xid 79' }));

  assert.deepEqual(details, { errorText: 'Xid 79' });
});

const SERVER_PROBLEMS = [
  ['gpu_missing', 'critical', { gpuCount: 3, expectedGpuCount: 4 }],
  ['idle', 'warning', { freeGpuCount: 3, gpuCount: 3 }],
].map(([kind, severity, details]) => {
  return { machineId: '1', kind, severity, since: getTimestamp(-DAY_MS), details };
});

test("the server's problems are found again from the history they convert to", () => {
  const history = createMachineHistory(SERVER_PROBLEMS);

  assert.deepEqual(findProblems(buildMachine({ occupancy: 'xxx' }), history), SERVER_PROBLEMS);
});

test("the server's problems are dropped when newer data contradicts them", () => {
  const history = createMachineHistory(SERVER_PROBLEMS);

  assert.deepEqual(findProblems(buildMachine({ occupancy: 'DDDx' }), history), []);
});

for (const [errorText, expectedSeverity] of [
  ['Error: machine does not support VMs.', 'warning'],
  ['Machine does not support VMs', 'warning'],
  ['Machine does not support VMs. GPU 1 has fallen off the bus', 'critical'],
]) {
  test(`"${errorText}" is ${expectedSeverity}`, () => {
    assert.equal(findProblems(buildMachine({ errorText }))[0].severity, expectedSeverity);
  });
}

for (const [name, overrides, expectedCause] of [
  ['the minimum rental size', { minRentalGpuCount: 4 }, { minRentalGpuCount: 4 }],
  ['the disk', { diskRentableGb: 19, diskTotalGb: null }, { diskRentableGb: 19 }],
  ['no cause if a rental fits', { minRentalGpuCount: 3, diskRentableGb: 500 }, {}],
]) {
  test(`an idle problem names ${name}`, () => {
    const machine = buildMachine({ occupancy: 'Dxxx', ...overrides });

    const [{ details }] = findProblems(machine, createIdleHistory(DAY_MS));

    assert.deepEqual(details, { freeGpuCount: 3, gpuCount: 4, ...expectedCause });
  });
}

for (const [name, overrides, expectedKinds] of [
  ['under half of the 10th percentile', { pricePerHour: '0.139' }, ['underpriced']],
  ['half of the 10th percentile', { pricePerHour: '0.14' }, []],
  ['unknown', { pricePerHour: null }, []],
  ['low on an unlisted machine', { pricePerHour: '0.01', listed: false, occupancy: 'DD' }, []],
]) {
  test(`finds ${expectedKinds[0] ?? 'no problem'} for a price that is ${name}`, () => {
    const input = { currentTime: START_TIME, tempThresholdC: 80, market: { priceP10: '0.28' } };

    const problems = findMachineProblems({ ...input, machine: buildMachine(overrides) });

    assert.deepEqual(listKinds(problems), expectedKinds);
  });
}

test("a server's problem of an unknown kind is ignored", () => {
  const history = createMachineHistory([{ ...SERVER_PROBLEMS[0], kind: 'fan_failure' }]);

  assert.deepEqual(findProblems(buildMachine(), history), []);
});
