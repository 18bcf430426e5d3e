/** @import { AlertState } from './alertState.js' */
import { MINUTE_MS } from '../time.js';
import { listMachineStates } from './alertState.js';
import { discardProblemTimers } from './healthRules.js';

/** The shortest gap between reports. It exceeds the server's longest poll interval and backoff. */
export const OBSERVATION_GAP_MS = 10 * MINUTE_MS;

/**
 * Returns `state` without the periods that are still being timed: unconfirmed outages, unrecorded
 * absences and the waits before a problem. Call it after a gap between reports, which the rules
 * would otherwise count as observed time. Last known values stay, so a change during the gap is
 * still reported.
 * @param {AlertState | null} state
 * @returns {AlertState | null}
 */
export function discardUnconfirmedPeriods(state) {
  if (!state) return state;
  const entries = listMachineStates(state);
  for (const [, machineState] of entries) {
    delete machineState.offlineReport;
    if (!machineState.absence?.isRecorded) delete machineState.absence;
    discardProblemTimers(machineState);
  }
  // Without `checkedSince`, which the next report sets.
  return { machines: Object.fromEntries(entries) };
}
