import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { acknowledgeIncidents, listAbsentOutageIds, listOpenOutages } from './alertState.js';
import {
  ABSENT,
  createMute,
  evaluateFleetReports,
  evaluateReports,
  getTimestamp,
  OFFLINE,
  ONLINE,
  repeatReport,
  START_TIME,
} from './testSupport.js';

// The outage is pushed at minute 1.
const OUTAGE = [ONLINE, { ...OFFLINE, lastSeenAt: getTimestamp(0) }, OFFLINE];
const QUARTER_HOUR_OFFLINE = repeatReport(OFFLINE, 15 * MINUTE_MS);

function listPushMinutes(reports, settings = { reminderMinutes: 5 }) {
  return evaluateReports(reports, settings).messages.map(({ atMs }) => atMs / MINUTE_MS);
}

test('an outage is pushed once if `reminderMinutes` is omitted', () => {
  assert.deepEqual(listPushMinutes([...OUTAGE, ...QUARTER_HOUR_OFFLINE], {}), [1]);
});

test('a reminder repeats every `reminderMinutes`', () => {
  assert.deepEqual(listPushMinutes([...OUTAGE, ...QUARTER_HOUR_OFFLINE]), [1, 6, 11, 16]);
});

test('a reminder says how long the outage has lasted, and adds no event', () => {
  const { messages, eventKinds } = evaluateReports([...OUTAGE, ...QUARTER_HOUR_OFFLINE], {
    reminderMinutes: 15,
  });

  const { title, body, data, isUrgent } = messages[1];
  assert.deepEqual(
    [title, body, data.machineIds, isUrgent, eventKinds],
    ['rig-1 is still offline', 'No contact for 16 min · 12:00 UTC', ['1'], true, ['offline']],
  );
});

test('an acknowledgement ends the reminders', () => {
  const reports = [...OUTAGE, { ...OFFLINE, acknowledgedIds: ['1'] }, ...QUARTER_HOUR_OFFLINE];

  assert.deepEqual(listPushMinutes(reports), [1]);
});

test('a mute ends the reminders, and its end says once that the machine is still offline', () => {
  const reports = [...OUTAGE, { ...OFFLINE, settings: createMute(null) }, ...QUARTER_HOUR_OFFLINE];

  assert.deepEqual(evaluateReports(reports, { reminderMinutes: 5 }).titles, [
    'rig-1 went offline',
    'rig-1 is still offline',
  ]);
});

test('an acknowledgement does not apply to the next outage', () => {
  const reports = [...OUTAGE, { acknowledgedIds: ['1'] }, ...repeatReport(OFFLINE, 6 * MINUTE_MS)];

  assert.deepEqual(listPushMinutes(reports), [1, 1.5, 2.5, 7.5]);
});

test('reminders end 24 hours after the first push', () => {
  const reports = [...OUTAGE, ...repeatReport(OFFLINE, 26 * HOUR_MS)];

  assert.equal(listPushMinutes(reports, { reminderMinutes: 60 }).at(-1), 23 * 60 + 1);
});

test('a missing machine has no reminders', () => {
  assert.deepEqual(listPushMinutes([ONLINE, ...repeatReport(ABSENT, HOUR_MS)]), [10.5]);
});

test('a machine that was offline at its baseline has no reminders', () => {
  assert.deepEqual(listPushMinutes(QUARTER_HOUR_OFFLINE), []);
});

test('an acknowledgement leaves the outages of other machines', () => {
  const { state } = evaluateFleetReports(
    OUTAGE.map((report) => ({ machines: { 1: report, 2: report } })),
  );

  const nextState = acknowledgeIncidents(state, {
    machineIds: ['2', '9'],
    currentTime: START_TIME,
  });

  assert.deepEqual(
    listOpenOutages(nextState).map(({ acknowledgedAt }) => acknowledgedAt),
    [null, getTimestamp(0)],
  );
});

test('an outage stays listed after its machine has left the list', () => {
  const { state } = evaluateReports([
    ...OUTAGE,
    { ...ABSENT, atMs: 3 * DAY_MS },
    { ...ABSENT, atMs: 29 * DAY_MS },
  ]);

  assert.deepEqual(listOpenOutages(state), [
    {
      machineId: '1',
      machineName: 'rig-1',
      kind: 'offline',
      since: getTimestamp(0),
      absentSince: getTimestamp(3 * DAY_MS),
      acknowledgedAt: null,
    },
  ]);
});

for (const [name, reports, expectedIds] of [
  ['after an outage is downtime', OUTAGE, ['1']],
  ['without an outage is not downtime', [ONLINE], []],
]) {
  test(`time off the list ${name}`, () => {
    const { state } = evaluateReports([...reports, ABSENT, { ...ABSENT, atMs: HOUR_MS }]);

    assert.deepEqual(listAbsentOutageIds(state), expectedIds);
  });
}
