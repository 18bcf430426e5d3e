/** @import { Machine } from './machine.js' */
import { countFreeGpus, countRentedGpus, isKnownOnline } from './machine.js';

/**
 * @typedef {object} UptimeMeasurement
 * @property {boolean} isOnline
 * @property {number} rentedSlotCount 0 while offline.
 * @property {number} knownSlotCount 0 while offline.
 */

/**
 * Returns what one report of a machine contributes to its uptime.
 * @param {Machine} machine
 * @returns {UptimeMeasurement | null} Null if the report shows it neither online nor offline.
 */
export function measureUptime(machine) {
  if (machine.status === 'offline')
    return { isOnline: false, rentedSlotCount: 0, knownSlotCount: 0 };
  if (!isKnownOnline(machine)) return null;
  const rentedSlotCount = countRentedGpus(machine);
  return {
    isOnline: true,
    rentedSlotCount,
    knownSlotCount: rentedSlotCount + countFreeGpus(machine),
  };
}
