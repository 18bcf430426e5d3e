/**
 * @import { Machine } from '../machine.js'
 * @import { Details } from '../problems/problem.js'
 * @import { AlertSettings } from './alertSettings.js'
 * @import { MachineEvent, MachineState } from './alertState.js'
 */
import { isPushAllowed } from './alertSettings.js';

/**
 * The argument of every rule, for one machine. A rule updates `state`, which is a shallow copy, by
 * assigning or deleting its properties; it never mutates a nested value, because those are shared
 * with the previous state.
 * @typedef {object} RuleContext
 * @property {string} machineId
 * @property {MachineState} state
 * @property {AlertSettings} alertSettings
 * @property {Date} currentTime
 * @property {boolean} isOutageHeld
 * @property {boolean} isAfterGap Whether the previous report is 10 minutes old, or its time unknown.
 * @property {MachineEvent[]} events Shared by the machines of one report.
 * @property {MachineEvent[]} alerts Shared by the machines of one report.
 */

/** @typedef {(machine: Machine, context: RuleContext) => void} Rule */

/** @typedef {{ kind: string, details?: Details, occurredAt?: string }} EventInput */

/**
 * Adds an event to Activity.
 * @param {RuleContext} context
 * @param {EventInput} input
 */
export function recordEvent(context, input) {
  context.events.push(createEvent(context, input));
}

/**
 * Adds an event to the alerts, unless its toggle is off or its machine is muted.
 * @param {RuleContext} context
 * @param {EventInput} input
 * @returns {boolean} Whether it was added.
 */
export function pushEvent(context, input) {
  const event = createEvent(context, input);
  const isAllowed = isPushAllowed(context.alertSettings, event, context.currentTime);
  if (isAllowed) context.alerts.push(event);
  return isAllowed;
}

function createEvent({ machineId, state, currentTime }, { kind, details = {}, occurredAt }) {
  return {
    kind,
    machineId,
    machineName: state.name,
    occurredAt: occurredAt ?? currentTime.toISOString(),
    details,
  };
}
