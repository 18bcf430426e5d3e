// The fixture is what release 1.0.0 stored 30 s before `START_TIME`. Each machine is named after
// its condition. Machine 2 is muted and machine 3 under maintenance for one more hour.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { listOpenOutages } from './alertState.js';
import {
  ABSENT,
  createMute,
  evaluateFleetReports,
  OFFLINE,
  ONLINE,
  repeatReport,
} from './testSupport.js';

const STORED_STATE = JSON.parse(readFileSync(new URL('alertStateVersion1.json', import.meta.url)));
const { maintenanceWindows } = STORED_STATE.machines[3];
const UNCHANGED = {
  1: OFFLINE,
  2: OFFLINE,
  3: { ...OFFLINE, maintenanceWindows },
  4: ONLINE,
  5: ABSENT,
  6: ABSENT,
  7: { maxTempC: 85 },
  8: { verified: 'deverified' },
  9: OFFLINE,
};
const RECOVERED = Object.fromEntries(Object.keys(UNCHANGED).map((id) => [id, ONLINE]));

const evaluateAfterUpgrade = (reports) =>
  evaluateFleetReports(reports, createMute(HOUR_MS, '2'), STORED_STATE);
const listAlerts = (reports) =>
  evaluateAfterUpgrade(reports).alerts.map(({ machineId, kind }) => `${machineId} ${kind}`);

test('no push or event repeats', () => {
  const { alerts, events } = evaluateAfterUpgrade(
    repeatReport({ machines: UNCHANGED }, 20 * MINUTE_MS),
  );

  assert.deepEqual([alerts, events], [[], []]);
});

test('the outages that were pushed send their recovery in the first report', () => {
  assert.deepEqual(listAlerts([{ machines: RECOVERED }]), ['1 online', '5 online', '6 online']);
});

test('a machine that was offline at its baseline sends its recovery', () => {
  assert.ok(listAlerts([{ machines: UNCHANGED }, { machines: RECOVERED }]).includes('9 online'));
});

test('an unconfirmed outage is confirmed by the first report', () => {
  assert.deepEqual(listAlerts([{ machines: { ...UNCHANGED, 4: OFFLINE } }]), ['4 offline']);
});

test('the outages that were not pushed are pushed when the mute and the maintenance end', () => {
  assert.deepEqual(listAlerts([{ machines: { ...UNCHANGED, 7: ONLINE }, atMs: HOUR_MS }]), [
    '2 offline',
    '3 offline',
  ]);
});

test('the outages are listed before the first report', () => {
  assert.deepEqual(
    listOpenOutages(STORED_STATE).map(({ machineId, kind }) => `${machineId} ${kind}`),
    ['1 offline', '2 offline', '3 offline', '5 missing', '6 offline'],
  );
});
