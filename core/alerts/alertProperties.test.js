// Random reports, mutes, toggles, gaps, holds, maintenance and acknowledgements, on a fleet of
// which two machines share a site.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '../time.js';
import { ALERT_TOGGLES, AVAILABILITY_KINDS } from './alertKinds.js';
import { acknowledgeIncidents } from './alertState.js';
import { describeEvent } from './describeEvent.js';
import { discardUnconfirmedPeriods } from './discardUnconfirmedPeriods.js';
import { evaluateAlerts } from './evaluateAlerts.js';
import { ABSENT, buildMachine, getTimestamp, OFFLINE, ONLINE } from './testSupport.js';

const MACHINE_IDS = ['1', '2', '3'];
const SITES = [{ id: 'ber', name: 'Berlin', machineIds: ['1', '2'] }];
const GAP_MS = 11 * MINUTE_MS;
const MAINTENANCE = {
  maintenanceWindows: [{ startsAt: getTimestamp(0), endsAt: getTimestamp(10 * MINUTE_MS) }],
};

const readingsArbitrary = fc.record({
  occupancy: fc.constantFrom('DDDx', 'DDxx', 'xxxx', 'DDx', '????'),
  maxTempC: fc.constantFrom(60, 78, 90, null),
  errorText: fc.constantFrom('', 'Xid 79', null),
  verified: fc.constantFrom('verified', 'deverified', null),
  diskFreeGb: fc.constantFrom(10, 800, null),
  reliability: fc.constantFrom(0.99, 0.8, null),
  reportCount: fc.constantFrom(0, 1, null),
});
const reportArbitrary = fc.oneof(
  { arbitrary: readingsArbitrary, weight: 3 },
  { arbitrary: fc.constant(OFFLINE), weight: 3 },
  fc.constantFrom(ABSENT, { lastSeenAt: null }, MAINTENANCE, { ...OFFLINE, ...MAINTENANCE }),
);
const fleetArbitrary = fc.tuple(...MACHINE_IDS.map(() => reportArbitrary));
const rarelyTrue = fc.constantFrom(false, false, false, false, true);
// A period repeats one list under one set of settings.
const periodArbitrary = fc.record({
  reports: fleetArbitrary,
  pollCount: fc.constantFrom(1, 2, 2, 2, 3, 22),
  isAfterGap: fc.constantFrom(...Array(15).fill(false), true),
  isOutageHeld: rarelyTrue,
  mutedIds: fc.subarray(MACHINE_IDS, { maxLength: 1 }),
  disabledToggles: fc.subarray(ALERT_TOGGLES, { maxLength: 2 }),
  acknowledgedIds: fc.subarray(MACHINE_IDS, { maxLength: 1 }),
  reminderMinutes: fc.constantFrom(undefined, 5),
});
const periodsArbitrary = fc.array(periodArbitrary, { maxLength: 30, size: 'max' });

function buildSettings({ mutedIds = [], disabledToggles = [], reminderMinutes, sites = SITES }) {
  return {
    ...Object.fromEntries(ALERT_TOGGLES.map((name) => [name, !disabledToggles.includes(name)])),
    tempThresholdC: 80,
    mutes: mutedIds.map((machineId) => ({ machineId, until: null })),
    sites,
    reminderMinutes,
  };
}

// Returns the input and the result of every poll, after a baseline with every machine online.
function runPolls(periods) {
  const polls = [];
  let state = null;
  let offsetMs = 0;
  for (const period of [{ reports: MACHINE_IDS.map(() => ONLINE), pollCount: 1 }, ...periods]) {
    const { reports, isOutageHeld, acknowledgedIds: machineIds = [] } = period;
    const machines = MACHINE_IDS.flatMap((id, index) =>
      reports[index].isAbsent ? [] : buildMachine({ id, ...reports[index] }),
    );
    if (period.isAfterGap) {
      offsetMs += GAP_MS;
      state = discardUnconfirmedPeriods(state);
    }
    state = acknowledgeIncidents(state, {
      machineIds,
      currentTime: new Date(getTimestamp(offsetMs)),
    });
    for (let index = 0; index < period.pollCount; index += 1) {
      offsetMs += 30 * SECOND_MS;
      const currentTime = new Date(getTimestamp(offsetMs));
      const input = {
        previousState: state,
        machines,
        alertSettings: buildSettings(period),
        currentTime,
        isOutageHeld,
      };
      const previousJson = JSON.stringify(state);
      const result = evaluateAlerts(input);
      polls.push({ period, previousJson, ...input, ...result });
      state = JSON.parse(JSON.stringify(result.nextState));
    }
  }
  return polls;
}

function checkProperty(...parameters) {
  fc.assert(fc.property(periodsArbitrary, ...parameters), { seed: 1, numRuns: 60 });
}

const listAlerts = (polls) => polls.flatMap(({ alerts }) => alerts);

function findLastAlertKind(polls, machineId, kinds) {
  return listAlerts(polls).findLast(
    (alert) =>
      alert.machineId === machineId && kinds.includes(alert.details.conditionKind ?? alert.kind),
  )?.kind;
}

// Each steady report, with the kinds that the last alert about each condition may have.
const STEADY_STATES = [
  [OFFLINE, [[AVAILABILITY_KINDS, ['offline', 'missing']]]],
  [ABSENT, [[AVAILABILITY_KINDS, ['offline', 'missing']]]],
  [
    { maxTempC: 90, errorText: 'Xid 79' },
    [
      [AVAILABILITY_KINDS, ['online', undefined]],
      [['temperature'], ['temperature']],
      [['error'], ['error']],
    ],
  ],
  [
    ONLINE,
    // The end of a health condition is pushed only after `flapping`.
    [
      [AVAILABILITY_KINDS, ['online', undefined]],
      [['temperature'], ['temperature', 'cleared', undefined]],
      [['error'], ['error', 'cleared', undefined]],
    ],
  ],
];

test('once things are steady, an enabled and unmuted phone was last told the true state', () => {
  const steadyArbitrary = fc.tuple(...MACHINE_IDS.map(() => fc.constantFrom(...STEADY_STATES)));
  checkProperty(steadyArbitrary, (periods, steadyStates) => {
    const reports = steadyStates.map(([report]) => report);
    const polls = runPolls([...periods, { reports, pollCount: 45 }]);
    steadyStates.forEach(([, conditions], index) => {
      for (const [kinds, expectedKinds] of conditions) {
        const kind = findLastAlertKind(polls, MACHINE_IDS[index], kinds);
        assert.ok(
          expectedKinds.includes(kind),
          `machine ${MACHINE_IDS[index]} was last told ${kind}`,
        );
      }
    });
  });
});

test('no availability alert contradicts the list that caused it', () => {
  checkProperty((periods) => {
    for (const { alerts, machines } of runPolls(periods)) {
      for (const { kind, machineId } of alerts) {
        const machine = machines.find(({ id }) => id === machineId);
        if (kind === 'missing') assert.equal(machine, undefined);
        if (kind === 'online') assert.notEqual(machine.status, 'offline');
        if (kind === 'offline') assert.ok(!machine?.lastSeenAt);
      }
    }
  });
});

test('a muted machine has no alert', () => {
  checkProperty((periods) =>
    runPolls(periods).every(({ alerts, period }) =>
      alerts.every(({ machineId }) => !period.mutedIds.includes(machineId)),
    ),
  );
});

test('online never follows online', () => {
  checkProperty((periods) => {
    const lastKinds = {};
    for (const { kind, machineId, details } of listAlerts(runPolls(periods))) {
      if (!AVAILABILITY_KINDS.includes(details.conditionKind ?? kind)) continue;
      if (kind === 'online') assert.notEqual(lastKinds[machineId] ?? 'online', 'online');
      lastKinds[machineId] = kind;
    }
  });
});

test('mutes and toggles never change which events are recorded', () => {
  const listEvents = (periods) => runPolls(periods).flatMap(({ events }) => events);
  checkProperty((periods) => {
    const unsuppressed = periods.map((period) => ({
      ...period,
      mutedIds: [],
      disabledToggles: [],
    }));
    assert.deepEqual(listEvents(periods), listEvents(unsuppressed));
  });
});

test('a site delays no alert of an outage or a recovery', () => {
  const listKinds = (polls, machineId) =>
    polls.map((_, index) =>
      findLastAlertKind(polls.slice(0, index + 1), machineId, AVAILABILITY_KINDS),
    );
  // Two polls confirm each outage with and without the site, so the incidents are the same.
  const statusesArbitrary = fc.tuple(...MACHINE_IDS.map(() => fc.constantFrom(ONLINE, OFFLINE)));
  const property = fc.property(fc.array(statusesArbitrary), (fleets) => {
    const periods = fleets.map((reports) => ({ reports, pollCount: 2 }));
    const pollsWithoutSite = runPolls(periods.map((period) => ({ ...period, sites: [] })));
    assert.deepEqual(listKinds(runPolls(periods), '1'), listKinds(pollsWithoutSite, '1'));
  });
  fc.assert(property, { seed: 1 });
});

const hasChangedMachines = ({ previousState, nextState }) =>
  JSON.stringify(nextState.machines) !== JSON.stringify(previousState?.machines);

test('every event and every alert changes the serialized state', () => {
  checkProperty((periods) =>
    runPolls(periods).every(
      (poll) => poll.alerts.length + poll.events.length === 0 || hasChangedMachines(poll),
    ),
  );
});

test('a settled fleet keeps its serialized state', () => {
  checkProperty(fleetArbitrary, (periods, reports) => {
    const polls = runPolls([...periods, { reports, pollCount: 145, disabledToggles: ['health'] }]);
    // Overheating repeats every 30 minutes.
    const quietPolls = polls
      .slice(-3)
      .filter(({ events, alerts }) => events.length + alerts.length === 0);
    return !quietPolls.some(hasChangedMachines);
  });
});

test('the previous state is not modified', () => {
  checkProperty((periods) =>
    runPolls(periods).every(
      ({ previousState, previousJson }) => JSON.stringify(previousState) === previousJson,
    ),
  );
});

test('every event and alert has a description without a missing value', () => {
  checkProperty((periods) => {
    const events = runPolls(periods).flatMap((poll) => [...poll.events, ...poll.alerts]);
    assert.doesNotMatch(JSON.stringify(events.map(describeEvent)), /undefined|null|NaN/);
  });
});
