import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../time.js';
import { listTrackedProblems } from './alertState.js';
import { ABSENT, evaluateReports, getTimestamp, listAlertKinds, OFFLINE } from './testSupport.js';

const HEALTHY = { listingEndsAt: getTimestamp(90 * DAY_MS) };
const UNRENTED = { occupancy: 'xxxx' };
const createUnrentedReport = (atMs) => ({ ...UNRENTED, atMs });
const listProblems = (reports) => listTrackedProblems(evaluateReports(reports).state);

// Each kind with a report that has the problem, and one that lacks the deciding field.
const HEALTH_PROBLEMS = [
  ['error', { errorText: 'GPU fell off the bus' }, { errorText: null }],
  ['deverified', { verified: 'deverified' }, { verified: null }],
  ['low_disk', { diskFreeGb: 50 }, { diskTotalGb: null }],
  ['listing_ending', { listingEndsAt: getTimestamp(DAY_MS) }, { listingEndsAt: null }],
  ['gpu_missing', { occupancy: 'DDx' }, { gpuCount: null }],
];

for (const [kind, problem, unknown] of HEALTH_PROBLEMS) {
  test(`${kind} is sent once when it starts`, () => {
    assert.deepEqual(listAlertKinds([HEALTHY, problem, problem]), [kind]);
  });

  test(`${kind} is sent again after it has ended`, () => {
    assert.deepEqual(listAlertKinds([HEALTHY, problem, HEALTHY, problem]), [kind, kind]);
  });

  test(`${kind} does not end when its field is missing`, () => {
    assert.deepEqual(listAlertKinds([HEALTHY, problem, unknown, problem]), [kind]);
  });

  test(`${kind} in the first report sends nothing`, () => {
    assert.deepEqual(listAlertKinds([problem, problem]), []);
  });

  test(`${kind} is not sent when the health toggle is omitted`, () => {
    assert.deepEqual(listAlertKinds([HEALTHY, problem], { health: undefined }), []);
  });
}

const IDLE_CASES = [
  [
    'just under 6 unrented hours sends nothing',
    [UNRENTED, createUnrentedReport(6 * HOUR_MS - 1)],
    [],
  ],
  [
    '6 unrented hours sends idle once',
    [UNRENTED, createUnrentedReport(6 * HOUR_MS), UNRENTED],
    ['idle'],
  ],
  [
    'a rental restarts the idle period',
    [UNRENTED, { occupancy: 'DDDx' }, UNRENTED, createUnrentedReport(6 * HOUR_MS)],
    ['rented', 'stopped'],
  ],
  [
    'unlisting restarts the idle period',
    [UNRENTED, { ...UNRENTED, listed: false }, createUnrentedReport(DAY_MS)],
    [],
  ],
  [
    'an outage restarts the idle period',
    [UNRENTED, OFFLINE, OFFLINE, createUnrentedReport(6 * HOUR_MS)],
    ['offline', 'online'],
  ],
  [
    'half of the GPUs free for 6 hours sends idle',
    [{ occupancy: 'DDxx' }, { occupancy: 'DDxx', atMs: 6 * HOUR_MS }],
    ['idle'],
  ],
  [
    'under half of the GPUs free sends nothing',
    [{ occupancy: 'DDDxx' }, { occupancy: 'DDDxx', atMs: DAY_MS }],
    [],
  ],
  [
    'a rental that leaves half free keeps the idle period',
    [UNRENTED, { occupancy: 'Dxxx', atMs: 6 * HOUR_MS }],
    ['rented', 'idle'],
  ],
  [
    'one offline report keeps the idle period',
    [UNRENTED, OFFLINE, createUnrentedReport(6 * HOUR_MS)],
    ['idle'],
  ],
  [
    'a missing machine restarts the idle period',
    [UNRENTED, ABSENT, { ...ABSENT, atMs: HOUR_MS }, createUnrentedReport(6 * HOUR_MS)],
    ['missing', 'online'],
  ],
  [
    'a machine that is not known to be listed is never idle',
    [0, DAY_MS].map((atMs) => ({ ...createUnrentedReport(atMs), listed: null })),
    [],
  ],
];

for (const [name, reports, expectedKinds] of IDLE_CASES) {
  test(name, () => assert.deepEqual(listAlertKinds(reports), expectedKinds));
}

test('idle is not sent when the idle toggle is off', () => {
  assert.deepEqual(
    listAlertKinds([UNRENTED, createUnrentedReport(6 * HOUR_MS)], { idle: false }),
    [],
  );
});

test('a problem of a machine that was offline at its baseline is not pushed', () => {
  assert.deepEqual(listAlertKinds([OFFLINE, { verified: 'deverified' }]), ['online']);
});

test('a tracked problem keeps the time at which it started', () => {
  const problem = { verified: 'deverified' };

  assert.equal(listProblems([HEALTHY, problem, problem])[0].since, getTimestamp(30_000));
});

test('a problem from the first report has no start time', () => {
  assert.equal(listProblems([{ verified: 'deverified' }])[0].since, null);
});

test('an idle problem starts when the machine became unrented', () => {
  assert.equal(
    listProblems([UNRENTED, createUnrentedReport(7 * HOUR_MS)])[0].since,
    getTimestamp(0),
  );
});

test('an absent machine has no tracked problems', () => {
  assert.deepEqual(listProblems([{ verified: 'deverified' }, ABSENT]), []);
});

test('a lower GPU count is a problem for just under 7 days', () => {
  const reports = [HEALTHY, ...[1, 7 * DAY_MS].map((atMs) => ({ occupancy: 'DDx', atMs }))];

  assert.deepEqual(listProblems(reports)[0].details, { gpuCount: 3, expectedGpuCount: 4 });
});

test('a lower GPU count becomes the expected count after 7 days', () => {
  const reports = [HEALTHY, ...[1, 7 * DAY_MS + 1].map((atMs) => ({ occupancy: 'DDx', atMs }))];

  assert.deepEqual(listProblems(reports), []);
});

for (const [diskFreeGb, expectedKinds] of [
  [119, ['low_disk']],
  [120, ['low_disk', 'low_disk']],
]) {
  test(`low_disk alerts ${expectedKinds.length} times around a recovery to ${diskFreeGb} of 1000 GB`, () => {
    const reports = [101, 99, diskFreeGb, 99].map((freeGb) => ({ diskFreeGb: freeGb }));

    assert.deepEqual(listAlertKinds(reports), expectedKinds);
  });
}

test('listing_ending is sent again after the end date was removed and set again', () => {
  const ending = { listingEndsAt: getTimestamp(DAY_MS), isListingIndefinite: false };
  const removed = { listingEndsAt: null, isListingIndefinite: true };

  assert.deepEqual(listAlertKinds([HEALTHY, ending, removed, ending]), [
    'listing_ending',
    'listing_ending',
  ]);
});

test('an error that replaces the VM warning is pushed', () => {
  const reports = ['Machine does not support VMs', 'Xid 79'].map((errorText) => ({ errorText }));

  assert.deepEqual(listAlertKinds(reports), ['error']);
});

test('low_disk does not end when the rentable space is missing', () => {
  const reports = [500, 3, null, 3].map((diskRentableGb) => ({ diskRentableGb }));

  assert.deepEqual(listAlertKinds(reports), ['low_disk']);
});
