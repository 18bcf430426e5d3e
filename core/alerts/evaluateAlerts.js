/**
 * @import { Machine } from '../machine.js'
 * @import { AlertSettings } from './alertSettings.js'
 * @import { AlertState, MachineEvent } from './alertState.js'
 */
import { isKnownOnline, isOffline } from '../machine.js';
import { DAY_MS, getElapsedMs } from '../time.js';
import {
  applyMissingRule,
  applyOfflineRule,
  applyOnlineRule,
  getConfirmationTime,
} from './availabilityRules.js';
import { OBSERVATION_GAP_MS } from './discardUnconfirmedPeriods.js';
import { applyHealthRules } from './healthRules.js';
import { expireIncidents } from './incidents.js';
import { pushOutages } from './outagePushes.js';
import { applyRentalRules } from './rentalRules.js';
import { applySiteRules } from './siteRules.js';
import { applyTemperatureRule } from './temperatureRule.js';
import { upgradeMachineState } from './upgradeMachineState.js';

export const ABSENT_MACHINE_RETENTION_MS = 30 * DAY_MS;

/**
 * @typedef {object} AlertEvaluation
 * @property {MachineEvent[]} events What happened, whether or not it is pushed.
 * @property {MachineEvent[]} alerts What to push now. A reminder, or an alert that had to wait, was
 *   in the `events` of an earlier call.
 * @property {AlertState} nextState Its `machines` differ from those of `previousState` after any
 *   event or alert.
 * @property {Date | null} confirmationTime When to poll again to confirm a first offline report.
 */

/**
 * Applies the alert rules to one successful machine list. Pure; never call it for a failed request.
 * @param {object} input
 * @param {AlertState | null} input.previousState JSON; null before the first list.
 * @param {Machine[]} input.machines
 * @param {AlertSettings} input.alertSettings
 * @param {Date} input.currentTime
 * @param {boolean} [input.isOutageHeld] Leaves new outages and absences unconfirmed, while the
 *   marketplace is suspected. The first call without it confirms those that remain.
 * @returns {AlertEvaluation}
 */
export function evaluateAlerts(input) {
  const { previousState, machines, alertSettings, currentTime, isOutageHeld = false } = input;
  const previousStates = previousState?.machines ?? {};
  const nextStates = {};
  const events = [];
  const alerts = [];
  const isAfterGap =
    !previousState?.lastReportAt ||
    getElapsedMs(previousState.lastReportAt, currentTime) >= OBSERVATION_GAP_MS;

  function createContext(machineId) {
    const state = upgradeMachineState(previousStates[machineId]);
    const context = {
      machineId,
      state,
      alertSettings,
      currentTime,
      isOutageHeld,
      isAfterGap,
      events,
      alerts,
    };
    if (state.incidents) expireIncidents(context);
    nextStates[machineId] = state;
    return context;
  }

  const listedContexts = machines.map(({ id }) => createContext(id));
  const absentContexts = Object.keys(previousStates)
    .filter((id) => !nextStates[id] && !isExpired(previousStates[id], currentTime))
    .map(createContext);
  const contexts = [...listedContexts, ...absentContexts];

  machines.forEach((machine, index) => applyAvailabilityRules(machine, listedContexts[index]));
  absentContexts.forEach(applyMissingRule);
  if (contexts.some(({ state }) => state.outage))
    applySiteRules(contexts, { alertSettings, events });
  pushOutages(contexts.filter(({ state }) => state.outage || state.recovery));
  machines.forEach((machine, index) => applyReadingRules(machine, listedContexts[index]));

  const firstOfflineReports = listedContexts
    .filter(
      ({ machineId, state }) => state.offlineReport && !previousStates[machineId].offlineReport,
    )
    .map(({ state }) => state.offlineReport);
  const lastReportAt = currentTime.toISOString();
  const checkedSince = previousState?.checkedSince ?? lastReportAt;
  return {
    alerts,
    events,
    nextState: { machines: nextStates, checkedSince, lastReportAt },
    confirmationTime: isOutageHeld ? null : getConfirmationTime(firstOfflineReports, currentTime),
  };
}

function applyAvailabilityRules(machine, context) {
  const { state } = context;
  state.name = machine.name;
  delete state.absence;
  if (machine.maintenanceWindows?.length > 0) state.maintenanceWindows = machine.maintenanceWindows;
  else delete state.maintenanceWindows;

  if (isOffline(machine)) applyOfflineRule(machine, context);
  else applyOnlineRule(machine, context);
}

function applyReadingRules(machine, context) {
  const { state } = context;
  // An offline machine's readings are stale.
  if (state.outage || state.offlineReport) return;

  const isOnline = isKnownOnline(machine);
  applyRentalRules(machine, context);
  applyTemperatureRule(machine, context);
  if (isOnline || state.hasBeenOnline) applyHealthRules(machine, context);
  if (isOnline) state.hasBeenOnline = true;
}

function isExpired({ absence }, currentTime) {
  return absence && getElapsedMs(absence.since, currentTime) >= ABSENT_MACHINE_RETENTION_MS;
}
