// FixtureTests.swift runs the same cases against the iOS extension's own requests and rules.
import { parseMachineList, SECOND_MS } from '@rackyield/core';
import { listCauses } from '@/domain/attention/causes';
import { describeCause } from '@/domain/attention/describeCause';
import { listProblems } from '@/domain/attention/problems';
import { buildFleet } from '@/domain/fleet/fleet';
import { listAbsentMachines, updateKnownMachines } from '@/domain/fleet/knownMachines';
import { PERSISTENT_STATES } from '@/stores/storeDefinitions';
import { getMachineDisplay } from '@/widgets/display';
import { getFleetDisplay } from '@/widgets/fleetDisplay';
import { buildWidgetSnapshot } from '@/widgets/snapshot';
import fixture from './fixtures/fleet.json';
import snapshots from './fixtures/fleetSnapshots.json';

const getRefreshTime = (index) =>
  new Date(Date.parse(fixture.fetchedAt) + index * fixture.refreshIntervalSeconds * SECOND_MS);

/** Returns the fleet store after the snapshot's list and the last response of each refresh. */
function buildFleetState({ rows, entitlement }, refreshes) {
  const responses = [{ rows }, ...refreshes.map((attempts) => attempts.at(-1))];
  const lists = responses.flatMap((response, index) => {
    if (!response.rows) return [];
    const body = { machines: response.rows.map((name) => fixture.rows[name]) };
    const fetchedAt = getRefreshTime(index);
    return { machines: parseMachineList(body, fetchedAt), fetchedAt: fetchedAt.toISOString() };
  });
  const knownMachines = lists.reduce(
    (known, list) => updateKnownMachines(known, list, []),
    PERSISTENT_STATES.knownMachines,
  );
  const machines = buildFleet({
    machines: [...listAbsentMachines(knownMachines), ...lists.at(-1).machines],
    machineIds: lists[0].machines.map(({ id }) => id),
    nicknames: {},
    isPremium: entitlement.premium,
  });
  return { machines, fetchedAt: lists.at(-1).fetchedAt };
}

function buildSnapshot(snapshotName, refreshes = []) {
  const inputs = fixture.snapshotInputs[snapshotName];
  const states = {
    ...PERSISTENT_STATES,
    plan: { entitlement: inputs.entitlement },
    sites: { items: fixture.sites },
    fleet: buildFleetState(inputs, refreshes),
  };
  return buildWidgetSnapshot(states, { currentTime: getRefreshTime(refreshes.length) });
}

test.each(Object.keys(fixture.snapshotInputs))('the app writes the %s snapshot', (name) => {
  expect(buildSnapshot(name)).toEqual(snapshots[name]);
});

test.each(fixture.cases)('$title', ({ snapshot: name, refreshes, currentTime, expected }) => {
  const snapshot = buildSnapshot(name, refreshes);
  const drawTime = currentTime ? new Date(currentTime) : getRefreshTime(refreshes.length);

  const { fleet, link } = getFleetDisplay(snapshot, drawTime);

  expect({
    headline: `${fleet.subject} ${fleet.predicate}`,
    tone: fleet.tone,
    note: fleet.note,
    rentedGpus: `${fleet.rentedGpus.value} of ${fleet.rentedGpus.total}`,
    offlineMachines: `${fleet.offlineMachines.value} of ${fleet.offlineMachines.total}`,
    link,
    firstMachine: getMachineDisplay(snapshot, 'small', drawTime).machines[0].accessibilityLabel,
  }).toEqual(expected);
});

test.each(fixture.cases.filter(({ expected }) => expected.link.endsWith('attention')))(
  'Needs attention has the same first entry when $title',
  ({ snapshot: name, refreshes, expected }) => {
    const { machines } = buildFleetState(fixture.snapshotInputs[name], refreshes);
    const currentTime = getRefreshTime(refreshes.length);
    const problems = listProblems({ machines, tempThresholdC: 80, currentTime });

    const [cause] = listCauses({ problems, machines, sites: fixture.sites });

    expect(describeCause(cause, { fleet: machines, currentTime }).title).toBe(expected.headline);
  },
);
