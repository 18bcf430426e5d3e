import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '../time.js';
import { listUnconfirmedKinds } from './alertState.js';
import { evaluateAlerts } from './evaluateAlerts.js';
import {
  ABSENT,
  ALL_ALERTS_ON,
  buildMachine,
  createMute,
  evaluateFleetReports,
  evaluateReports,
  getTimestamp,
  listAlertKinds,
  OFFLINE,
  ONLINE,
  START_TIME,
} from './testSupport.js';

const RENTAL = [{ occupancy: 'xxxx' }, { occupancy: 'Dxxx', atMs: HOUR_MS }];

test('an event whose toggle is off is recorded and not pushed', () => {
  const result = evaluateReports(RENTAL, { rented: false });

  assert.deepEqual([result.eventKinds, result.alertKinds], [['rented'], []]);
});

test('enabling a toggle replays no rental', () => {
  const reports = [...RENTAL, { occupancy: 'Dxxx', settings: { rented: true } }];

  assert.deepEqual(listAlertKinds(reports, { rented: false }), []);
});

test('an event just before a mute ends is recorded and not pushed', () => {
  const result = evaluateReports(RENTAL, createMute(HOUR_MS + 1));

  assert.deepEqual([result.eventKinds, result.alertKinds], [['rented'], []]);
});

test('an event at the end of a mute is pushed', () => {
  assert.deepEqual(listAlertKinds(RENTAL, createMute(HOUR_MS)), ['rented']);
});

test('a mute without an end suppresses the alert', () => {
  assert.deepEqual(listAlertKinds(RENTAL, createMute(null)), []);
});

test("another machine's mute suppresses nothing", () => {
  assert.deepEqual(listAlertKinds(RENTAL, createMute(null, '2')), ['rented']);
});

test('machines are evaluated independently, whatever their order', () => {
  const input = { alertSettings: ALL_ALERTS_ON, currentTime: START_TIME };
  const [first, second] = ['1', '2'].map((id) => buildMachine({ id, occupancy: 'Dxxx' }));
  const baseline = evaluateAlerts({ ...input, previousState: null, machines: [first, second] });

  const machines = [buildMachine({ id: '2', occupancy: 'DDxx' }), first];
  const { alerts } = evaluateAlerts({ ...input, previousState: baseline.nextState, machines });

  assert.deepEqual(
    alerts.map(({ machineId }) => machineId),
    ['2'],
  );
});

describe('the confirming poll', () => {
  const offlineFor = (seconds) => ({
    ...OFFLINE,
    lastSeenAt: getTimestamp(HOUR_MS - seconds * SECOND_MS),
  });

  for (const [contactAges, expectedDelaySeconds] of [
    [[10], 20],
    [[29], 3],
    [[660], 3],
    [[14, 10], 20],
    [[35, 10], 5],
  ]) {
    test(`is in ${expectedDelaySeconds} s after ${contactAges.join(' and ')} s without contact`, () => {
      const { confirmationTime } = evaluateFleetReports([
        { machines: { ...contactAges.map(() => ONLINE) } },
        { machines: { ...contactAges.map(offlineFor) }, atMs: HOUR_MS },
      ]);

      assert.equal(
        confirmationTime.toISOString(),
        getTimestamp(HOUR_MS + expectedDelaySeconds * SECOND_MS),
      );
    });
  }

  for (const [name, reports] of [
    ['a confirmed outage', [ONLINE, OFFLINE, OFFLINE]],
    ['a machine that is offline at its baseline', [OFFLINE]],
    ['a row without a last contact', [ONLINE, OFFLINE, { lastSeenAt: null }]],
    ['a held outage', [ONLINE, { ...OFFLINE, isOutageHeld: true }]],
  ]) {
    test(`is not requested for ${name}`, () => {
      assert.equal(evaluateReports(reports).confirmationTime, null);
    });
  }
});

describe('while outages are held', () => {
  const HELD_OFFLINE = { ...OFFLINE, isOutageHeld: true };
  const HELD_ABSENCE = [ABSENT, { ...ABSENT, isOutageHeld: true, atMs: HOUR_MS }];

  test('an outage that ends leaves no event', () => {
    assert.deepEqual(evaluateReports([ONLINE, HELD_OFFLINE, HELD_OFFLINE, ONLINE]).events, []);
  });

  test('an outage that remains is pushed by the first report afterwards', () => {
    assert.deepEqual(listAlertKinds([ONLINE, HELD_OFFLINE, HELD_OFFLINE, OFFLINE]), ['offline']);
  });

  test('an absence stays unconfirmed', () => {
    assert.deepEqual(listUnconfirmedKinds(evaluateReports([ONLINE, ...HELD_ABSENCE]).state), [
      'missing',
    ]);
  });

  test('an absence that remains is pushed by the first report afterwards', () => {
    assert.deepEqual(listAlertKinds([ONLINE, ...HELD_ABSENCE, ABSENT]), ['missing']);
  });

  test('a recovery and other kinds are pushed', () => {
    const reports = [ONLINE, OFFLINE, OFFLINE, { maxTempC: 90, isOutageHeld: true }];

    assert.deepEqual(listAlertKinds(reports), ['offline', 'online', 'temperature']);
  });
});
