import { SECOND_MS } from '@rackyield/core';

export const MIN_LARGE_LIST_SIZE = 1000;
// About twice the time that parsing, evaluating and saving one machine takes.
const SPACING_MS_PER_MACHINE = 0.1;
// The wait counts towards the poll's timeout.
const MAX_DELAY_MS = 20 * SECOND_MS;

/**
 * Spaces the polls of large fleets. Each blocks the event loop and the save for a moment, so many
 * at once would delay the other hosts by seconds.
 * @param {() => number} getMonotonicMs
 */
export function createListSpacer(getMonotonicMs) {
  let nextStartMs = -Infinity;
  return {
    /**
     * Returns how long a poll waits, and reserves the time after it.
     * @param {number} machineCount The size of the key's last list.
     */
    reserveDelayMs(machineCount) {
      if (machineCount < MIN_LARGE_LIST_SIZE) return 0;
      const currentMs = getMonotonicMs();
      const delayMs = Math.min(Math.max(0, nextStartMs - currentMs), MAX_DELAY_MS);
      nextStartMs = currentMs + delayMs + machineCount * SPACING_MS_PER_MACHINE;
      return delayMs;
    },
  };
}
