/** @import { Machine } from '@rackyield/core' */
import { MINUTE_MS } from '@rackyield/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import Decimal from 'decimal.js';
import { sumRoundedMoney } from '@/domain/earnings/earnings';
import { reuseUnchangedItems } from '@/domain/app/collections';
import { MISSING_VALUE } from '@/domain/app/formatNumber';
import { isNicknameVisible } from '@/domain/machine/nickname';
import { appendNewIds } from './order';

/**
 * `name` is the nickname where there is one, and `hostname` is the marketplace's name.
 * `absentSince` is set while the marketplace's list lacks the machine.
 * @typedef {Machine & { hostname: string, absentSince: string | null, avgEarnPerDayBeforeOutage?: string | null, isLocked: false }} LiveMachine
 * @typedef {Pick<LiveMachine, 'id' | 'name' | 'hostname' | 'absentSince' | 'gpuName' | 'gpuCount'> & { isLocked: true }} LockedMachine
 * @typedef {LiveMachine | LockedMachine} FleetMachine
 */

/**
 * Builds the fleet that every screen and widget shows. On the free plan only the first machine is
 * live; the others lose their readings here, so nothing downstream can expose them.
 * @param {object} inputs
 * @param {(Machine & { absentSince?: string })[]} inputs.machines
 * @param {string[]} inputs.machineIds The saved order.
 * @param {Record<string, string>} inputs.nicknames
 * @param {boolean} inputs.isPremium
 * @returns {FleetMachine[]}
 */
export function buildFleet({ machines, machineIds, nicknames, isPremium }) {
  const machinesById = new Map(machines.map((machine) => [machine.id, machine]));
  return [...new Set(appendNewIds(machineIds, [...machinesById.keys()]))]
    .filter((id) => machinesById.has(id))
    .map((id, index) => {
      const machine = machinesById.get(id);
      const name = isNicknameVisible(nicknames[id]) ? nicknames[id] : machine.name;
      const identity = {
        id,
        name,
        hostname: machine.name,
        absentSince: machine.absentSince ?? null,
      };
      if (isPremium || index === 0) return { ...machine, ...identity, isLocked: false };
      return { ...identity, gpuName: machine.gpuName, gpuCount: machine.gpuCount, isLocked: true };
    });
}

/**
 * Returns `nextFleet`, reusing each object of `previousFleet` that would be drawn identically, so
 * that a refresh renders only the cards that changed.
 * @param {FleetMachine[] | null} previousFleet
 * @param {FleetMachine[]} nextFleet
 * @returns {FleetMachine[]}
 */
export function reuseUnchangedMachines(previousFleet, nextFleet) {
  if (previousFleet === null) return nextFleet;
  return reuseUnchangedItems(previousFleet, nextFleet, {
    getKey: (machine) => machine.id,
    reuseItem: reuseMachine,
  });
}

// lastSeenAt derives from the fetch time, so it differs in every response. It is drawn only for
// an offline machine, to the minute.
function reuseMachine(previous, next) {
  if (!previous) return next;
  const isLastSeenChangeVisible =
    next.status === 'offline' &&
    !(Math.abs(Date.parse(next.lastSeenAt) - Date.parse(previous.lastSeenAt)) < MINUTE_MS);
  if (next.isLocked || isLastSeenChangeVisible) return replaceEqualDeep(previous, next);
  const shared = replaceEqualDeep(previous, { ...next, lastSeenAt: previous.lastSeenAt });
  return shared === previous ? previous : { ...shared, lastSeenAt: next.lastSeenAt };
}

/**
 * Returns the machines whose readings the plan shows.
 * @param {FleetMachine[] | null} fleet
 * @returns {LiveMachine[]}
 */
export function getLiveMachines(fleet) {
  return (fleet ?? []).filter((machine) => !machine.isLocked);
}

/**
 * @typedef {object} FleetSummary
 * @property {number} offlineCount Machines.
 * @property {{ rented: number, free: number, offline: number, unknown: number }} gpuCounts
 * @property {number} totalGpuCount
 * @property {string | null} avgEarnPerDay Null when no machine reports one.
 */

/**
 * Totals the machines. An offline machine's slots are its last report and do not count as rented.
 * @param {Machine[]} machines
 * @returns {FleetSummary}
 */
export function summarizeFleet(machines) {
  const gpuCounts = { rented: 0, free: 0, offline: 0, unknown: 0 };
  machines.flatMap(getSlotStates).forEach((slotState) => (gpuCounts[slotState] += 1));
  const averages = machines.map((machine) => machine.avgEarnPerDay).filter(Boolean);
  return {
    offlineCount: machines.filter((machine) => machine.status === 'offline').length,
    gpuCounts,
    totalGpuCount: machines.reduce((count, machine) => count + machine.gpus.length, 0),
    // Rounded first, so that the total equals the sum of the cards.
    avgEarnPerDay:
      averages.length === 0
        ? null
        : sumRoundedMoney(averages.map((average) => new Decimal(average).toFixed(2))),
  };
}

/** @typedef {'rented' | 'free' | 'offline' | 'unknown'} SlotState */

/**
 * Returns how each of the machine's GPUs is drawn.
 * @param {Machine} machine
 * @returns {SlotState[]}
 */
export function getSlotStates(machine) {
  return machine.gpus.map((gpu) => {
    if (machine.status === 'offline') return 'offline';
    if (gpu.rented === null) return 'unknown';
    return gpu.rented ? 'rented' : 'free';
  });
}

/**
 * Returns "2/4 rented" for an online machine, with a dash for a count that the marketplace omits.
 * @param {SlotState[]} slotStates
 * @returns {string}
 */
export function formatOccupancy(slotStates) {
  if (slotStates.length === 0) return MISSING_VALUE;
  const isUnknown = slotStates.every((state) => state === 'unknown');
  const rentedCount = slotStates.filter((state) => state === 'rented').length;
  return `${isUnknown ? MISSING_VALUE : rentedCount}/${slotStates.length} rented`;
}

/**
 * Returns "4× RTX 4090".
 * @param {Pick<Machine, 'gpuCount' | 'gpuName'>} machine
 * @returns {string}
 */
export function formatGpuModel({ gpuCount, gpuName }) {
  return gpuCount === null ? (gpuName ?? MISSING_VALUE) : `${gpuCount}× ${gpuName ?? 'GPU'}`;
}

/**
 * Returns "4× RTX 4090 · #21874".
 * @param {Pick<Machine, 'id' | 'gpuCount' | 'gpuName'>} machine
 * @returns {string}
 */
export function formatModelAndId(machine) {
  return `${formatGpuModel(machine)} · #${machine.id}`;
}
