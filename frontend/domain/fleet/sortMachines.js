/** @import { LiveMachine } from './fleet' */
import { countFreeGpus } from '@rackyield/core';
import { getFreeFrom } from '@/domain/machine/freeFrom';

/** @typedef {'order' | 'earnings' | 'freeGpus' | 'temperature' | 'reliability' | 'freeFrom'} FleetSorting */

const negateValue = (value) => (value === null ? null : -Number(value));

function getFreeFromKey(machine, currentTime) {
  const { state, time } = getFreeFrom(machine, currentTime);
  return { now: 0, scheduled: Date.parse(time), openEnded: Number.MAX_SAFE_INTEGER }[state] ?? null;
}

// Each returns a machine's key in ascending order, or null if the value is unknown.
const KEY_GETTERS = {
  earnings: (machine) => negateValue(machine.avgEarnPerDay),
  freeGpus: (machine) => (machine.status === 'offline' ? null : -countFreeGpus(machine)),
  temperature: (machine) => (machine.status === 'offline' ? null : negateValue(machine.maxTempC)),
  reliability: (machine) => machine.reliability,
  freeFrom: getFreeFromKey,
};

/**
 * Sorts machines that are in the user's order. Equal machines keep that order, and a machine without
 * a current value goes last.
 * @param {LiveMachine[]} machines
 * @param {FleetSorting} sorting
 * @param {Date} currentTime
 * @returns {LiveMachine[]}
 */
export function sortMachines(machines, sorting, currentTime) {
  const getKey = KEY_GETTERS[sorting];
  if (!getKey) return machines;
  return machines
    .map((machine) => ({ machine, key: getKey(machine, currentTime) ?? Number.MAX_VALUE }))
    .sort((first, second) => first.key - second.key)
    .map(({ machine }) => machine);
}
