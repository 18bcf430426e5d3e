export const MIN_LARGE_FLEET_SIZE = 1000;
// About twice the time that parsing, evaluating and saving one machine takes.
const SPACING_MS_PER_MACHINE = 0.1;
// Counted from the end of the work, so that the spacing grows on a slower or busier computer.
const PAUSE_MS_PER_MACHINE = 0.02;

/**
 * Spaces the claims of large fleets. Each of their polls blocks the event loop for a moment, so
 * consecutive ones would delay the other hosts by seconds.
 * @param {() => number} getMonotonicMs
 */
export function createFleetSpacer(getMonotonicMs) {
  let nextClaimMs = -Infinity;

  function postponeClaim(machineCount, msPerMachine) {
    if (machineCount < MIN_LARGE_FLEET_SIZE) return;
    nextClaimMs = Math.max(nextClaimMs, getMonotonicMs() + machineCount * msPerMachine);
  }

  return {
    isClaimAllowed: () => getMonotonicMs() >= nextClaimMs,
    /** Returns the time until the next large fleet may be claimed. */
    getDelayMs: () => Math.max(0, nextClaimMs - getMonotonicMs()),
    /** @param {number} machineCount The size of the key's last list. */
    recordPollStart: (machineCount) => postponeClaim(machineCount, SPACING_MS_PER_MACHINE),
    /** @param {number} machineCount The size of the key's last list. */
    recordPollEnd: (machineCount) => postponeClaim(machineCount, PAUSE_MS_PER_MACHINE),
  };
}
