/** @import { Machine } from '@rackyield/core' */
import { ABSENT_MACHINE_RETENTION_MS, createBlankMachine } from '@rackyield/core';

/**
 * What the phone keeps of each machine, so that it can show one that the marketplace drops.
 * @typedef {Pick<Machine, 'name' | 'gpuName' | 'gpuCount' | 'avgEarnPerDay'> & KnownMachineState} KnownMachine
 * @typedef {object} KnownMachineState
 * @property {string | null} [offlineSince] Set while the last report or the server says that it is offline.
 * @property {string} [absentSince] Set while the machine list lacks it.
 * @property {boolean} [isRemoved] The user removed it. The entry stays, because the server's open
 *   outage would otherwise add the machine again.
 */

/** @typedef {{ byMachineId: Record<string, KnownMachine> }} KnownMachines */

const hasExpired = (absentSince, time) =>
  Date.parse(time) - Date.parse(absentSince) >= ABSENT_MACHINE_RETENTION_MS;

/**
 * Applies a machine list, and the server's open outages of the machines that the list lacks.
 * @param {KnownMachines} knownMachines
 * @param {{ machines: Machine[], fetchedAt: string }} response
 * @param {import('@/services/api').components['schemas']['Outage'][]} outages
 * @returns {KnownMachines}
 */
export function updateKnownMachines({ byMachineId }, { machines, fetchedAt }, outages) {
  const entries = new Map(
    Object.entries(byMachineId).map(([id, entry]) => [id, { absentSince: fetchedAt, ...entry }]),
  );
  for (const outage of outages) {
    const entry = entries.get(outage.machineId);
    if (entry || outage.absentSince) entries.set(outage.machineId, applyOutage(entry, outage));
  }
  for (const machine of machines) {
    entries.set(machine.id, createEntry(machine, fetchedAt, byMachineId[machine.id]));
  }
  return {
    byMachineId: Object.fromEntries(
      [...entries].filter(([, { absentSince }]) => !hasExpired(absentSince, fetchedAt)),
    ),
  };
}

function createEntry(machine, fetchedAt, previousEntry) {
  const { name, gpuName, gpuCount, avgEarnPerDay, status, lastSeenAt } = machine;
  const entry = { name, gpuName, gpuCount, avgEarnPerDay };
  if (status !== 'offline') return entry;
  return {
    ...entry,
    // The marketplace's average decays while a machine earns nothing, which would shrink its loss.
    avgEarnPerDay: previousEntry?.avgEarnPerDay ?? avgEarnPerDay,
    offlineSince: lastSeenAt ?? fetchedAt,
  };
}

// The server polls while the phone sleeps, so its kind and times replace the phone's.
function applyOutage(entry, { machineName, kind, since, absentSince }) {
  return {
    ...(entry ?? { name: machineName, gpuName: null, gpuCount: null, avgEarnPerDay: null }),
    offlineSince: kind === 'offline' ? since : null,
    ...(absentSince && { absentSince }),
  };
}

/**
 * Returns `machines`, each offline one with `avgEarnPerDayBeforeOutage`.
 * @param {Machine[]} machines
 * @param {KnownMachines} knownMachines
 * @returns {(Machine & { avgEarnPerDayBeforeOutage?: string | null })[]}
 */
export function addAveragesBeforeOutage(machines, { byMachineId }) {
  return machines.map((machine) =>
    machine.status === 'offline'
      ? { ...machine, avgEarnPerDayBeforeOutage: byMachineId[machine.id]?.avgEarnPerDay }
      : machine,
  );
}

/**
 * Hides an absent machine until the marketplace lists it again.
 * @param {KnownMachines} knownMachines
 * @param {string} machineId
 * @returns {KnownMachines}
 */
export function markMachineRemoved({ byMachineId }, machineId) {
  const entry = byMachineId[machineId];
  if (!entry?.absentSince) return { byMachineId };
  return { byMachineId: { ...byMachineId, [machineId]: { ...entry, isRemoved: true } } };
}

/**
 * Returns the machines that the marketplace has dropped, without readings. One that was dropped
 * during an outage is offline. Any other has no status and no average: it may have been deleted on
 * purpose, so it counts as neither downtime nor a loss.
 * @param {KnownMachines} knownMachines
 * @returns {(Machine & { absentSince: string })[]}
 */
export function listAbsentMachines({ byMachineId }) {
  return Object.entries(byMachineId)
    .filter(([, entry]) => entry?.absentSince && !entry.isRemoved)
    .map(([id, { name, gpuName, gpuCount, avgEarnPerDay, offlineSince, absentSince }]) => ({
      ...createBlankMachine(id, gpuCount),
      name,
      gpuName,
      absentSince,
      ...(offlineSince && { status: 'offline', lastSeenAt: offlineSince, avgEarnPerDay }),
    }));
}
