/** @import { MachineState } from './alertState.js' */

/**
 * Returns a shallow copy of a stored machine state in the current format. The first release stored
 * `outage.phase` and `temperatureEventAt`, and no outage for a missing machine. Where it did not
 * store whether an alert was pushed, the alert counts as pushed, so that none repeats.
 * @param {object | undefined} storedState
 * @returns {MachineState}
 */
export function upgradeMachineState(storedState) {
  const state = { ...storedState };
  if (state.temperatureEventAt) {
    state.overheating = {
      recordedAt: state.temperatureEventAt,
      pushedAt: state.temperatureEventAt,
    };
    delete state.temperatureEventAt;
  }
  if (state.outage?.phase) upgradeOutage(state);
  if (state.absence?.isRecorded && !state.outage) {
    const { since } = state.absence;
    state.outage = { kind: 'missing', since, pushedAt: since };
    state.incidents = { offline: { isEndExpected: true } };
  }
  return state;
}

function upgradeOutage(state) {
  const { since, phase } = state.outage;
  if (phase === 'unconfirmed') {
    delete state.outage;
    if (!state.absence) state.offlineReport = { since, reportedAt: since };
  } else if (phase === 'pushed' || state.absence?.isRecorded) {
    state.outage = { kind: 'offline', since, pushedAt: since };
    state.incidents = { offline: { isEndExpected: true } };
  } else {
    state.outage = { kind: 'offline', since };
    state.incidents = { offline: { isStartPending: true } };
  }
}
