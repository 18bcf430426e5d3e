/**
 * @import { Machine, MaintenanceWindow } from '../machine.js'
 * @import { Details, Problem } from '../problems/findMachineProblems.js'
 * @import { AlertSettings } from './alertSettings.js'
 */

/**
 * @typedef {'rented' | 'stopped' | 'offline' | 'online' | 'missing' | 'temperature' | 'error'
 *   | 'deverified' | 'gpu_missing' | 'low_disk' | 'listing_ending' | 'idle'} EventKind
 */

/**
 * Something that happened to a machine. An alert is an event that is pushed.
 * @typedef {object} MachineEvent
 * @property {EventKind} kind
 * @property {string} machineId
 * @property {string} machineName
 * @property {string} occurredAt The last contact for `offline`, the first absence for `missing`,
 *   and otherwise the time of the report.
 * @property {Details} details
 */

/**
 * @typedef {object} Outage
 * @property {string} since
 * @property {'unconfirmed' | 'deferred' | 'pushed' | 'not_pushed'} phase `unconfirmed`: one offline
 *   report. `deferred`: recorded, with the alert waiting for a maintenance window to end.
 */

/**
 * What the rules remember about one machine. It changes only when the machine does, so the server
 * can skip the write after most polls. A property that does not apply is absent.
 * @typedef {object} MachineState
 * @property {string} name
 * @property {true} [hasBeenOnline]
 * @property {'running' | 'stopped'} [rentalStatus] Last known value while online.
 * @property {string} [slots] Last known value per GPU: `1` rented, `0` free, `?` never reported.
 * @property {Outage} [outage]
 * @property {{ since: string, isRecorded: boolean }} [absence]
 * @property {MaintenanceWindow[]} [maintenanceWindows] Kept for the time the machine is absent.
 * @property {string} [temperatureEventAt] Set while the temperature rule is disarmed.
 * @property {string} [idleSince]
 * @property {number} [expectedGpuCount]
 * @property {Problem[]} [problems] Health and idle problems in progress.
 */

/**
 * @typedef {object} AlertState
 * @property {Record<string, MachineState>} machines By machine id.
 */

/**
 * The argument of every rule. A rule updates `state`, which is a copy, by assigning or deleting its
 * properties; it never mutates a nested value, because those are shared with the previous state.
 * @typedef {object} RuleContext
 * @property {MachineState} state
 * @property {AlertSettings} alertSettings
 * @property {Date} currentTime
 * @property {(event: EventInput) => void} recordEvent Adds the event to `events` only.
 * @property {(event: EventInput) => boolean} pushEvent Adds the event to `alerts` only, if the
 *   settings allow it, and returns whether they did.
 * @property {(event: EventInput) => void} emitEvent Records and pushes the event.
 */

/** @typedef {{ kind: EventKind, details?: Details, occurredAt?: string }} EventInput */

/** @typedef {(machine: Machine, context: RuleContext) => void} Rule */

/**
 * Returns the health and idle problems in progress on the machines of the latest report.
 * @param {AlertState | null} state
 * @returns {Problem[]}
 */
export function listTrackedProblems(state) {
  return Object.values(state?.machines ?? {}).flatMap((machineState) =>
    machineState.absence ? [] : (machineState.problems ?? []),
  );
}
