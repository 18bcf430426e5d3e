import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../time.js';
import { EVENT_KINDS } from './alertKinds.js';
import { createAlertMessage, createNoticeMessage } from './pushMessages.js';
import {
  ALL_ALERTS_ON,
  createMute,
  evaluateFleetReports,
  getTimestamp,
  OFFLINE,
  ONLINE,
  START_TIME,
} from './testSupport.js';

const SETTINGS = { ...ALL_ALERTS_ON, timeZone: 'America/New_York' };
const QUIET_SETTINGS = { ...SETTINGS, quietHours: { enabled: true, start: '06:00', end: '08:00' } };

function buildAlert(kind, machineId = '1', overrides = {}) {
  const machineName = `rig-${machineId}`;
  return { kind, machineId, machineName, occurredAt: getTimestamp(0), details: {}, ...overrides };
}

const createMessage = (alerts, alertSettings = SETTINGS) =>
  createAlertMessage({ alerts, alertSettings, currentTime: START_TIME });
const createNotice = (kind, alertSettings) =>
  createNoticeMessage({ kind, alertSettings, currentTime: START_TIME });

test("one alert states the event's time in the phone's zone and opens its machine", () => {
  const occurredAt = getTimestamp(-2 * MINUTE_MS);
  const alert = buildAlert('offline', '1', { occurredAt, details: { rentedGpuCount: 3 } });

  assert.deepEqual(createMessage([alert]), {
    title: 'rig-1 went offline',
    body: '3 GPUs were rented · 06:58',
    data: { kind: 'offline', machineId: '1', machineIds: ['1'] },
    silent: false,
    isUrgent: true,
  });
});

test('alerts of one kind become a count with the first names, and open Fleet', () => {
  const alerts = Array.from({ length: 12 }, (_, index) => buildAlert('offline', `${index + 1}`));

  const { title, body, data } = createMessage(alerts);

  assert.equal(title, '12 machines went offline');
  assert.equal(body, 'rig-1, rig-2, rig-3 and 9 more · 07:00');
  assert.equal(data.machineId, undefined);
});

test('the most urgent kind is the title, and the others follow in the body', () => {
  const alerts = [
    buildAlert('stopped', '1'),
    buildAlert('stopped', '2'),
    buildAlert('missing', '3'),
  ];

  const { title, body } = createMessage(alerts);

  assert.equal(title, 'rig-3 is missing');
  assert.equal(body, 'It is no longer reported by the marketplace. 2 machines stopped · 07:00');
});

test('several alerts of one machine open that machine', () => {
  const { data } = createMessage([buildAlert('stopped'), buildAlert('deverified')]);

  assert.deepEqual(data, { kind: 'deverified', machineId: '1' });
});

for (const kind of EVENT_KINDS) {
  const isAudible = kind === 'offline' || kind === 'temperature';
  test(`${kind} has ${isAudible ? 'sound' : 'no sound'} during quiet hours`, () => {
    const alerts = [buildAlert(kind, '1'), buildAlert(kind, '2')];

    assert.equal(createMessage(alerts, QUIET_SETTINGS).silent, !isAudible);
  });
}

test('a combined push has sound during quiet hours if one of its alerts does', () => {
  const alerts = [buildAlert('missing', '1'), buildAlert('temperature', '2')];

  assert.equal(createMessage(alerts, QUIET_SETTINGS).silent, false);
});

test('a notice has no sound during quiet hours', () => {
  assert.equal(createNotice('status_unknown', QUIET_SETTINGS).silent, true);
});

test('a test alert has sound during quiet hours', () => {
  assert.equal(createNotice('test', QUIET_SETTINGS).silent, false);
});

test('the longest names and error text give a well-formed message under 2,000 bytes', () => {
  const longText = '🔥'.repeat(250);
  const fields = { machineName: longText, details: { errorText: longText } };
  const alerts = ['error', 'deverified', 'stopped'].map((kind) => buildAlert(kind, '1', fields));

  const { title, body } = createMessage(alerts);

  assert.ok((title + body).isWellFormed());
  assert.ok(Buffer.byteLength(title + body) < 2000);
});

test('a nickname replaces the hostname', () => {
  const settings = { ...SETTINGS, nicknames: { 1: 'Attic' } };

  assert.equal(createMessage([buildAlert('stopped')], settings).title, 'Attic stopped');
});

for (const [conditionKind, isUrgent] of [
  ['offline', true],
  ['low_disk', false],
]) {
  test(`flapping of ${conditionKind} is ${isUrgent ? 'urgent' : 'not urgent'}`, () => {
    const alert = buildAlert('flapping', '1', { details: { conditionKind } });

    assert.equal(createMessage([alert]).isUrgent, isUrgent);
  });
}

test('a push of 600 outages carries 50 machine ids and says that there are more', () => {
  const alerts = Array.from({ length: 600 }, (_, index) => buildAlert('offline', `${index}`));

  const { data } = createMessage(alerts);

  assert.deepEqual([data.machineIds.length, data.isMachineListTruncated], [50, true]);
});

describe('a later push', () => {
  const OUTAGE = [ONLINE, OFFLINE, OFFLINE].map((machine) => ({
    machines: { 1: machine, 2: ONLINE },
  }));
  const rental = { machines: { 1: OFFLINE, 2: { occupancy: 'DDDx' } } };
  const getLastBody = (reports, settings) =>
    evaluateFleetReports(reports, settings).messages.at(-1).body;

  test('names the machines that are still offline', () => {
    const body = getLastBody([...OUTAGE, rental], { nicknames: { 1: 'Attic' } });

    assert.equal(body, '1 more GPU on demand, now 3/4 · 12:01 UTC\nStill offline: Attic');
  });

  test('does not name the outage that it reports', () => {
    assert.doesNotMatch(getLastBody(OUTAGE), /Still offline/);
  });

  test('does not name a muted machine', () => {
    assert.doesNotMatch(
      getLastBody([...OUTAGE, { ...rental, settings: createMute(null) }]),
      /Still offline/,
    );
  });
});
