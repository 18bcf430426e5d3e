/** The last known occupancy of a machine, as a string with one character per GPU. */
/** @import { GpuSlot } from '../machine.js' */

export const FREE_SLOT = '0';
const RENTED_SLOT = '1';
const UNKNOWN_SLOT = '?';

/**
 * Returns the slots after a report. A slot that the report omits keeps its last known value.
 * @param {string} previousSlots
 * @param {GpuSlot[]} gpus
 * @returns {string}
 */
export function mergeSlots(previousSlots, gpus) {
  let slots = '';
  gpus.forEach(({ rented }, index) => {
    if (rented === null) slots += previousSlots[index] ?? UNKNOWN_SLOT;
    else slots += rented ? RENTED_SLOT : FREE_SLOT;
  });
  return slots || previousSlots;
}

/**
 * Counts the slots that were last known to be rented.
 * @param {string} slots
 * @returns {number}
 */
export function countRentedSlots(slots) {
  return slots.split(RENTED_SLOT).length - 1;
}

/**
 * Reports whether every slot has been reported at least once.
 * @param {string | undefined} slots
 * @returns {boolean}
 */
export function areSlotsKnown(slots) {
  return Boolean(slots) && !slots.includes(UNKNOWN_SLOT);
}
