import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { ABSENT, evaluateReports, getTimestamp, listAlertKinds, OFFLINE } from './testSupport.js';

const ONLINE = {};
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
  ['a machine that is offline at its baseline sends nothing', [OFFLINE, OFFLINE, ONLINE], []],
  [
    'a machine that was offline at its baseline alerts after it has been online',
    [OFFLINE, ONLINE, OFFLINE, OFFLINE],
    ['offline'],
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
    'a first offline report with a last contact exactly 10 minutes ago sends nothing',
    [ONLINE, offlineAt(10 * MINUTE_MS, { lastSeenAt: getTimestamp(0) })],
    [],
  ],
  [
    'a first offline report with a last contact over 10 minutes ago sends offline',
    [ONLINE, offlineAt(10 * MINUTE_MS + 1, { lastSeenAt: getTimestamp(0) })],
    ['offline'],
  ],
  [
    'online is not sent if the toggle was off for offline',
    [ONLINE, OFFLINE, { ...OFFLINE, settings: { offline: false } }, OFFLINE, ONLINE],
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

test('missing uses the offline toggle', () => {
  assert.deepEqual(listAlertKinds([ONLINE, ABSENT, absentAt(HOUR_MS)], { offline: false }), []);
});

test('the state of a machine absent for just under 24 hours is kept', () => {
  const { state } = evaluateReports([ONLINE, absentAt(1), absentAt(DAY_MS)]);

  assert.deepEqual(Object.keys(state.machines), ['1']);
});

test('the state of a machine absent for 24 hours is pruned', () => {
  const { state } = evaluateReports([ONLINE, absentAt(1), absentAt(DAY_MS + 1)]);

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
  const unpushedReport = { ...OFFLINE, settings: { offline: false } };
  const reports = [ONLINE, OFFLINE, unpushedReport, ABSENT, absentAt(HOUR_MS)];

  assert.deepEqual(listAlertKinds(reports), ['missing']);
});
