/** @import { AlertState, MachineState } from './alertState.js' */
import { findProblem } from '../problems/findMachineProblems.js';

/**
 * Returns `state` without the periods that are still being timed: unconfirmed outages, unrecorded
 * absences and idle periods that are not yet a problem. Call it after a gap between reports, which
 * the rules would otherwise count as observed time. Last known values stay, so a change during the
 * gap is still reported.
 * @param {AlertState | null} state
 * @returns {AlertState | null}
 */
export function discardUnconfirmedPeriods(state) {
  if (!state) return state;
  const entries = Object.entries(state.machines).map(([machineId, machineState]) => [
    machineId,
    discardMachinePeriods(machineState),
  ]);
  return { ...state, machines: Object.fromEntries(entries) };
}

/** @param {MachineState} previousState */
function discardMachinePeriods(previousState) {
  const state = { ...previousState };
  if (state.outage?.phase === 'unconfirmed') delete state.outage;
  if (!state.absence?.isRecorded) delete state.absence;
  if (!findProblem(state.problems, 'idle')) delete state.idleSince;
  return state;
}
