/**
 * @import { Machine } from '../machine.js'
 * @import { AlertSettings } from './alertSettings.js'
 * @import { AlertState, MachineEvent } from './alertState.js'
 */
import { DAY_MS } from '../time.js';
import { isPushAllowed } from './alertSettings.js';
import {
  isKnownOnline,
  applyMissingRule,
  applyOfflineRule,
  applyOnlineRule,
} from './availabilityRules.js';
import { applyHealthRules, endIdlePeriod } from './healthRules.js';
import { applyRentedRule, applyStoppedRule } from './rentalRules.js';
import { applyTemperatureRule } from './temperatureRule.js';

const ABSENT_STATE_RETENTION_MS = DAY_MS;

/**
 * Applies the alert rules to one successful machine list. Pure; never call it for a failed request.
 * @param {object} input
 * @param {AlertState | null} input.previousState JSON; null before the first list.
 * @param {Machine[]} input.machines
 * @param {AlertSettings} input.alertSettings
 * @param {Date} input.currentTime
 * @returns {{ alerts: MachineEvent[], events: MachineEvent[], nextState: AlertState }} `alerts` is
 *   what to push now. `events` is what happened, whether or not it is pushed. An `offline` alert
 *   that a maintenance window deferred was in the `events` of an earlier call.
 */
export function evaluateAlerts({ previousState, machines, alertSettings, currentTime }) {
  const previousStates = previousState?.machines ?? {};
  const nextStates = {};
  const result = { alerts: [], events: [], nextState: { machines: nextStates } };
  const evaluation = { result, alertSettings, currentTime };

  for (const machine of machines) {
    const state = { ...previousStates[machine.id], name: machine.name };
    evaluateListedMachine(machine, createRuleContext(machine.id, state, evaluation));
    nextStates[machine.id] = state;
  }
  for (const machineId of Object.keys(previousStates)) {
    if (nextStates[machineId]) continue;
    const state = { ...previousStates[machineId] };
    applyMissingRule(createRuleContext(machineId, state, evaluation));
    if (state.absence.isRecorded) endIdlePeriod(state);
    const absenceMs = currentTime.getTime() - Date.parse(state.absence.since);
    if (absenceMs < ABSENT_STATE_RETENTION_MS) nextStates[machineId] = state;
  }
  return result;
}

function evaluateListedMachine(machine, context) {
  const { state } = context;
  delete state.absence;
  if (machine.maintenanceWindows?.length > 0) state.maintenanceWindows = machine.maintenanceWindows;
  else delete state.maintenanceWindows;

  if (machine.status === 'offline') {
    applyOfflineRule(machine, context);
    if (state.outage?.phase !== 'unconfirmed') endIdlePeriod(state);
    return;
  }
  const isOnline = isKnownOnline(machine);
  // A row without `timeout` derives its status from stale rentals, so it cannot end an outage.
  if (isOnline && machine.lastSeenAt !== null) applyOnlineRule(context);
  if (state.outage) return;

  applyRentedRule(machine, context);
  applyStoppedRule(machine, context);
  applyTemperatureRule(machine, context);
  if (isOnline || state.hasBeenOnline) applyHealthRules(machine, context);
  if (isOnline) state.hasBeenOnline = true;
}

function createRuleContext(machineId, state, { result, alertSettings, currentTime }) {
  function createEvent({ kind, details = {}, occurredAt = currentTime.toISOString() }) {
    return { kind, machineId, machineName: state.name, occurredAt, details };
  }
  function recordEvent(input) {
    result.events.push(createEvent(input));
  }
  function pushEvent(input) {
    const event = createEvent(input);
    const isAllowed = isPushAllowed(alertSettings, event, currentTime);
    if (isAllowed) result.alerts.push(event);
    return isAllowed;
  }
  function emitEvent(input) {
    recordEvent(input);
    pushEvent(input);
  }
  return { state, alertSettings, currentTime, recordEvent, pushEvent, emitEvent };
}
