import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { describeEvent } from './describeEvent.js';
import { evaluateAlerts } from './evaluateAlerts.js';
import {
  ABSENT,
  ALL_ALERTS_ON,
  buildMachine,
  evaluateReports,
  getTimestamp,
  listAlertKinds,
  OFFLINE,
  START_TIME,
} from './testSupport.js';

const RENTAL = [{ occupancy: 'xxxx' }, { occupancy: 'Dxxx', atMs: HOUR_MS }];
const ALL_ALERTS_OFF = Object.fromEntries(
  ['rented', 'stopped', 'offline', 'tempEnabled', 'health', 'idle'].map((name) => [name, false]),
);
const createMute = (until, machineId = '1') => ({ mutes: [{ machineId, until }] });

test('an event whose toggle is off is recorded and not pushed', () => {
  const result = evaluateReports(RENTAL, { rented: false });

  assert.deepEqual([result.eventKinds, result.alertKinds], [['rented'], []]);
});

test('enabling a toggle replays no earlier transition', () => {
  const reports = [...RENTAL, { occupancy: 'Dxxx', settings: { rented: true } }];

  assert.deepEqual(listAlertKinds(reports, { rented: false }), []);
});

test('an event just before a mute ends is recorded and not pushed', () => {
  const result = evaluateReports(RENTAL, createMute(getTimestamp(HOUR_MS + 1)));

  assert.deepEqual([result.eventKinds, result.alertKinds], [['rented'], []]);
});

test('an event at the end of a mute is pushed', () => {
  assert.deepEqual(listAlertKinds(RENTAL, createMute(getTimestamp(HOUR_MS))), ['rented']);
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

const onlineReportArbitrary = fc.record({
  occupancy: fc.stringMatching(/^[DIx?]{0,4}$/),
  maxTempC: fc.option(fc.integer({ min: 70, max: 90 })),
  verified: fc.constantFrom('verified', 'deverified', null),
  errorText: fc.constantFrom('', 'Xid 79', null),
  diskFreeGb: fc.constantFrom(10, 800, null),
  listed: fc.constantFrom(true, false, null),
});
const reportArbitrary = fc.oneof(onlineReportArbitrary, fc.constantFrom(OFFLINE, ABSENT));
const reportsArbitrary = fc
  .array(reportArbitrary, { minLength: 1, maxLength: 30, size: 'max' })
  .map((reports) => reports.map((report, index) => ({ ...report, atMs: index * 11 * MINUTE_MS })));

function checkProperty(predicate) {
  fc.assert(fc.property(reportsArbitrary, predicate), { seed: 1, numRuns: 200 });
}

test('the toggles never change which events are recorded', () => {
  checkProperty((reports) => {
    const withAlertsOff = evaluateReports(reports, ALL_ALERTS_OFF);
    assert.deepEqual(withAlertsOff.alerts, []);
    assert.deepEqual(withAlertsOff.events, evaluateReports(reports).events);
  });
});

test('a settled machine produces no event and the same serialized state', () => {
  checkProperty((reports) => {
    const lastReport = reports.at(-1);
    const settled = evaluateReports([...reports, lastReport]);
    const repeated = evaluateReports([...reports, lastReport, lastReport]);
    assert.deepEqual(repeated.events, settled.events);
    assert.equal(JSON.stringify(repeated.state), JSON.stringify(settled.state));
  });
});

test('every event changes the state', () => {
  checkProperty((reports) => {
    const [before, after] = [reports.slice(0, -1), reports].map((list) => evaluateReports(list));
    if (after.events.length > before.events.length) assert.notDeepEqual(after.state, before.state);
  });
});

test('the previous state is not modified', () => {
  checkProperty((reports) => {
    const previousState = evaluateReports(reports).state;
    const copy = structuredClone(previousState);
    const input = {
      alertSettings: ALL_ALERTS_ON,
      currentTime: new Date(getTimestamp(7 * HOUR_MS)),
    };
    for (const machines of [[], [buildMachine()], [buildMachine(OFFLINE)]]) {
      evaluateAlerts({ ...input, previousState, machines });
    }
    assert.deepEqual(previousState, copy);
  });
});

test('every event has a description without a missing value', () => {
  checkProperty((reports) => {
    const descriptions = evaluateReports(reports).events.map(describeEvent);
    assert.doesNotMatch(JSON.stringify(descriptions), /undefined|null|NaN/);
  });
});
