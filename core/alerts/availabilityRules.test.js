import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { listUnconfirmedKinds } from './alertState.js';
import {
  ABSENT,
  evaluateReports,
  getTimestamp,
  listAlertKinds,
  OFFLINE,
  ONLINE,
} from './testSupport.js';

const NO_INFORMATION = { occupancy: '', lastSeenAt: null };
const WINDOW = { startsAt: getTimestamp(HOUR_MS), endsAt: getTimestamp(2 * HOUR_MS) };
const SCHEDULED = { maintenanceWindows: [WINDOW] };

const offlineAt = (atMs, fields) => ({ ...OFFLINE, ...fields, atMs });
const absentAt = (atMs) => ({ ...ABSENT, atMs });

const CASES = [
  ['one offline report sends nothing', [ONLINE, OFFLINE], []],
  ['offline reports that are not consecutive send nothing', [ONLINE, OFFLINE, ONLINE, OFFLINE], []],
  ['the second offline report sends offline', [ONLINE, OFFLINE, OFFLINE], ['offline']],
  ['further offline reports send nothing', [ONLINE, OFFLINE, OFFLINE, OFFLINE], ['offline']],
  ['the end of an outage sends online', [ONLINE, OFFLINE, OFFLINE, ONLINE], ['offline', 'online']],
  [
    'a machine that is offline at its baseline sends only online',
    [OFFLINE, OFFLINE, ONLINE],
    ['online'],
  ],
  [
    'a baseline outage that ended while the toggle was off is not replayed',
    [{ ...OFFLINE, settings: { offline: false } }, { settings: { offline: false } }, ONLINE],
    [],
  ],
  [
    'a machine that was offline at its baseline alerts after it has been online',
    [OFFLINE, ONLINE, OFFLINE, OFFLINE],
    ['online', 'offline'],
  ],
  [
    'a row without a status or a last contact does not end an outage',
    [ONLINE, OFFLINE, OFFLINE, NO_INFORMATION, OFFLINE, OFFLINE],
    ['offline'],
  ],
  [
    'a row without a status or a last contact is not a baseline of being online',
    [NO_INFORMATION, OFFLINE, OFFLINE],
    [],
  ],
  [
    'an offline machine sends no temperature or health alert',
    [ONLINE, { ...OFFLINE, maxTempC: 95, verified: 'deverified' }],
    [],
  ],
  [
    'one offline report after a gap of 11 minutes sends nothing',
    [ONLINE, offlineAt(11 * MINUTE_MS, { lastSeenAt: getTimestamp(0) })],
    [],
  ],
  [
    'two offline reports after a gap of 11 minutes send offline',
    [ONLINE, offlineAt(11 * MINUTE_MS, { lastSeenAt: getTimestamp(0) }), OFFLINE],
    ['offline'],
  ],
  [
    'without a gap, one report of a last contact over 10 minutes ago sends offline',
    [ONLINE, offlineAt(MINUTE_MS, { lastSeenAt: getTimestamp(-9 * MINUTE_MS - 1) })],
    ['offline'],
  ],
  [
    'one report of a last contact exactly 10 minutes ago sends nothing',
    [ONLINE, offlineAt(MINUTE_MS, { lastSeenAt: getTimestamp(-9 * MINUTE_MS) })],
    [],
  ],
  [
    'a held report of a last contact over 10 minutes ago sends nothing',
    [ONLINE, { ...OFFLINE, lastSeenAt: getTimestamp(-HOUR_MS), isOutageHeld: true }],
    [],
  ],
  [
    'a row without a last contact does not cancel an offline report',
    [ONLINE, OFFLINE, { lastSeenAt: null }, OFFLINE],
    ['offline'],
  ],
  [
    'an offline report expires after 2 minutes of rows without a last contact',
    [ONLINE, offlineAt(1), { lastSeenAt: null, maxTempC: 95, atMs: 2 * MINUTE_MS + 1 }],
    ['temperature'],
  ],
  [
    'a missing machine that returns sends online',
    [ONLINE, ABSENT, absentAt(HOUR_MS), ONLINE],
    ['missing', 'online'],
  ],
  [
    'a missing machine that returns offline sends offline',
    [ONLINE, ABSENT, absentAt(HOUR_MS), OFFLINE, OFFLINE],
    ['missing', 'offline'],
  ],
  [
    'an offline machine that leaves the list on day 3 and returns on day 5 sends online',
    [ONLINE, OFFLINE, OFFLINE, absentAt(3 * DAY_MS), absentAt(4.5 * DAY_MS), { atMs: 5 * DAY_MS }],
    ['offline', 'online'],
  ],
  [
    'an offline machine that leaves the list and returns offline is not pushed again',
    [ONLINE, OFFLINE, OFFLINE, ABSENT, absentAt(HOUR_MS), OFFLINE, OFFLINE],
    ['offline'],
  ],
  [
    'online is not sent if the toggle was off for offline',
    [ONLINE, OFFLINE, { ...OFFLINE, settings: { offline: false } }, ONLINE],
    [],
  ],
  [
    'online shares the offline toggle',
    [ONLINE, OFFLINE, OFFLINE, { settings: { offline: false } }],
    ['offline'],
  ],
  ['just under 10 minutes of absence sends nothing', [ONLINE, absentAt(1), absentAt(600_000)], []],
  [
    '10 minutes of absence sends missing once',
    [ONLINE, absentAt(1), absentAt(600_001), ABSENT],
    ['missing'],
  ],
  ['one absence after a long gap sends nothing', [ONLINE, absentAt(HOUR_MS)], []],
  ['a return restarts the absence', [ONLINE, ABSENT, ONLINE, absentAt(11 * MINUTE_MS)], []],
  ['a machine that was never online is not missing', [OFFLINE, ABSENT, absentAt(HOUR_MS)], []],
  [
    'an outage confirmed just before a maintenance window sends offline',
    [SCHEDULED, offlineAt(HOUR_MS - 2, SCHEDULED), offlineAt(HOUR_MS - 1, SCHEDULED)],
    ['offline'],
  ],
  [
    'an outage from the start to just before the end of a maintenance window sends nothing',
    [SCHEDULED, ...[HOUR_MS - 1, HOUR_MS, 2 * HOUR_MS - 1].map((ms) => offlineAt(ms, SCHEDULED))],
    [],
  ],
  [
    'a machine that is absent during its maintenance window is not missing',
    [SCHEDULED, absentAt(HOUR_MS), absentAt(2 * HOUR_MS - 1)],
    [],
  ],
  [
    'a machine that is still absent when its maintenance window ends is missing',
    [SCHEDULED, absentAt(HOUR_MS), absentAt(2 * HOUR_MS)],
    ['missing'],
  ],
];

for (const [name, reports, expectedKinds] of CASES) {
  test(name, () => assert.deepEqual(listAlertKinds(reports), expectedKinds));
}

const OUTAGE_IN_WINDOW = [SCHEDULED, offlineAt(HOUR_MS, SCHEDULED), { ...OFFLINE, ...SCHEDULED }];

test('an outage that outlasts its maintenance window is pushed then, and recorded once', () => {
  const result = evaluateReports([...OUTAGE_IN_WINDOW, offlineAt(2 * HOUR_MS, SCHEDULED), OFFLINE]);

  assert.deepEqual(result.alertKinds, ['offline']);
  assert.deepEqual(result.eventKinds, ['offline']);
});

test('an outage that ends inside its maintenance window is recorded and not pushed', () => {
  const result = evaluateReports([...OUTAGE_IN_WINDOW, SCHEDULED]);

  assert.deepEqual(result.alertKinds, []);
  assert.deepEqual(result.eventKinds, ['offline', 'online']);
});

test('offline has the time of the last contact and the GPUs rented before it', () => {
  const lastSeenAt = getTimestamp(10_000);
  const offline = { ...OFFLINE, lastSeenAt, occupancy: 'xxxx' };

  const [alert] = evaluateReports([{ occupancy: 'DDDx' }, offline, offline]).alerts;

  assert.deepEqual([alert.occurredAt, alert.details], [lastSeenAt, { rentedGpuCount: 3 }]);
});

test('online has the duration since the last contact', () => {
  const offline = { ...OFFLINE, lastSeenAt: getTimestamp(0) };

  const { alerts } = evaluateReports([ONLINE, offline, offline, { atMs: 6 * MINUTE_MS }]);

  assert.deepEqual(alerts[1].details, { outageDurationMs: 6 * MINUTE_MS });
});

test('the absence of a machine that was never online awaits no confirmation', () => {
  assert.deepEqual(listUnconfirmedKinds(evaluateReports([NO_INFORMATION, ABSENT]).state), []);
});

test('missing uses the offline toggle', () => {
  assert.deepEqual(listAlertKinds([ONLINE, ABSENT, absentAt(HOUR_MS)], { offline: false }), []);
});

test('the state of a machine absent for just under 30 days is kept', () => {
  const { state } = evaluateReports([ONLINE, absentAt(1), absentAt(30 * DAY_MS)]);

  assert.deepEqual(Object.keys(state.machines), ['1']);
});

test('the state of a machine absent for 30 days is pruned', () => {
  const { state } = evaluateReports([ONLINE, absentAt(1), absentAt(30 * DAY_MS + 1)]);

  assert.deepEqual(state.machines, {});
});

test('a row without a last contact does not end an outage', () => {
  const reports = [ONLINE, OFFLINE, OFFLINE, { lastSeenAt: null }, OFFLINE, OFFLINE];

  assert.deepEqual(listAlertKinds(reports), ['offline']);
});

test('a running machine whose lastSeenAt is undefined ends an outage', () => {
  const reports = [ONLINE, OFFLINE, OFFLINE, { lastSeenAt: undefined }];

  assert.deepEqual(listAlertKinds(reports), ['offline', 'online']);
});

test('missing is recorded without a push after an offline that was pushed', () => {
  const reports = [ONLINE, OFFLINE, OFFLINE, ABSENT, absentAt(HOUR_MS)];

  const { alertKinds, eventKinds } = evaluateReports(reports);

  assert.deepEqual([alertKinds, eventKinds], [['offline'], ['offline', 'missing']]);
});

test('missing is pushed after an offline that was not pushed', () => {
  const reports = [
    ONLINE,
    OFFLINE,
    OFFLINE,
    ABSENT,
    { ...absentAt(HOUR_MS), settings: { offline: true } },
  ];

  assert.deepEqual(listAlertKinds(reports, { offline: false }), ['missing']);
});
