/**
 * @import { Machine } from '../machine.js'
 * @import { Details, MachineHistory, Problem, ProblemInput } from '../problems/problem.js'
 * @import { MachineEvent } from './alertState.js'
 */
import { missing, offline, online } from './kinds/availabilityKinds.js';
import { error, gpuMissing, lowDisk, temperature } from './kinds/hardwareKinds.js';
import { idle, listingEnding, underpriced, unlisted } from './kinds/listingKinds.js';
import { rentalEnded, rented, stopped } from './kinds/rentalKinds.js';
import { deverified, reliabilityDrop, reported } from './kinds/reputationKinds.js';

/**
 * Everything that the rules know about one kind of event or problem.
 * @typedef {object} AlertKind
 * @property {string} [toggle] The property of `AlertSettings` that enables its push.
 * @property {true} [isUrgent] Its push sounds during quiet hours and is time-sensitive.
 * @property {string} [incidentKind] The condition that it reports on, if that is shared by kinds.
 * @property {ProblemRule} [problem] Present if it appears in Needs attention.
 * @property {(change: RentalChange) => Details | null} [detectRentalChange] Present if it is a
 *   change of occupancy, which is pushed at once or never.
 * @property {Wording} [wording] Present if it is an event.
 */

/**
 * @typedef {object} ProblemRule
 * @property {'critical' | 'warning'} severity
 * @property {(machine: Machine) => boolean} isDecidable False if the report lacks a field that the
 *   rule needs, or holds only an offline machine's last reading.
 * @property {(input: ProblemInput) => Details | null} detect Null if the problem is absent.
 * @property {(input: ProblemInput) => string | null} [getStartTime]
 * @property {(details: Details, machine: Machine) => Problem['severity']} [getSeverity] Replaces
 *   `severity` where it depends on the values.
 * @property {true} [isTracked] `evaluateAlerts` stores the problem and pushes its start. The
 *   following properties apply to tracked problems only.
 * @property {(input: ProblemInput) => void} [updateHistory] Records a decidable report in
 *   `input.history`, before `detect`.
 * @property {(problem: Problem) => MachineHistory} [restoreHistory] Returns the history from which
 *   the phone finds the server's problem again.
 * @property {string} [timerField] The property of the history that times the wait before the
 *   problem starts. An outage or a gap between reports restarts the wait.
 * @property {true} [isEndedByOutage]
 * @property {true} [isOccurrence] It happens at one time, so the end of a mute does not repeat it.
 * @property {(previous: Problem, current: Problem) => boolean} [hasEscalated] Whether a problem in
 *   progress is pushed again.
 */

/**
 * @typedef {object} RentalChange
 * @property {Machine} machine
 * @property {{ slots: string, rentalStatus?: string }} previous Last known values before the report.
 * @property {{ slots: string, rentalStatus?: string }} current
 */

/**
 * @typedef {object} Wording
 * @property {(details: Details, event: MachineEvent) => [string, string]} describeOne The words
 *   after the machine's name, and the second line.
 * @property {string} plural The words after "3 machines".
 * @property {string} [reminderPlural] Replaces `plural` in a reminder.
 * @property {(details: Details) => [string, string]} [describeSite] As `describeOne`, for a site.
 * @property {string} [adjective] Completes "It is no longer". Needed by a condition that can flap.
 */

// `flapping` and `cleared` take their toggle and urgency from `details.conditionKind`.
const flapping = {
  wording: {
    plural: 'are unstable',
    describeOne: (details) => [
      'is unstable',
      `It was ${getAdjective(details)} 4 times in an hour. You get one more alert when it settles`,
    ],
  },
};

const cleared = {
  wording: {
    plural: 'are stable again',
    describeOne: (details) => ['is stable again', `It is no longer ${getAdjective(details)}`],
  },
};

/** @type {Readonly<Record<string, AlertKind>>} Most important first. */
export const ALERT_KINDS = Object.freeze({
  offline,
  missing,
  flapping,
  error,
  deverified,
  gpu_missing: gpuMissing,
  temperature,
  reported,
  reliability_drop: reliabilityDrop,
  underpriced,
  idle,
  unlisted,
  low_disk: lowDisk,
  listing_ending: listingEnding,
  stopped,
  rental_ended: rentalEnded,
  online,
  cleared,
  rented,
});

/** The kinds that appear in Activity and in pushes. */
export const EVENT_KINDS = listKinds(({ wording }) => wording);
/** The kinds that appear in Needs attention. */
export const PROBLEM_KINDS = listKinds(({ problem }) => problem);
/** The kinds that `GET /problems` lists. */
export const TRACKED_PROBLEM_KINDS = listKinds(({ problem }) => problem?.isTracked);
/** The events of a machine going down or coming back. */
export const AVAILABILITY_KINDS = listKinds(({ incidentKind }) => incidentKind === 'offline');
/** The kinds of an outage, which the host can acknowledge. */
export const OUTAGE_KINDS = AVAILABILITY_KINDS.filter((kind) => kind !== 'online');
export const RENTAL_CHANGE_KINDS = listKinds(({ detectRentalChange }) => detectRentalChange);
/** The properties of `AlertSettings` that enable pushes. */
export const ALERT_TOGGLES = [
  ...new Set(Object.values(ALERT_KINDS).flatMap(({ toggle }) => toggle ?? [])),
];

/**
 * Returns the entry that gives an event its toggle and urgency.
 * @param {Pick<MachineEvent, 'kind' | 'details'>} event
 * @returns {AlertKind}
 */
export function getGoverningKind({ kind, details }) {
  return ALERT_KINDS[details?.conditionKind ?? kind];
}

/**
 * Returns the condition that an event reports on: `offline` for every availability event, and for
 * `flapping` the kind that flaps.
 * @param {Pick<MachineEvent, 'kind' | 'details'>} event
 * @returns {string}
 */
export function getIncidentKind({ kind, details }) {
  return details.conditionKind ?? ALERT_KINDS[kind]?.incidentKind ?? kind;
}

function listKinds(predicate) {
  return Object.keys(ALERT_KINDS).filter((kind) => predicate(ALERT_KINDS[kind]));
}

// The server is deployed ahead of the installed apps, so the condition can be unknown.
function getAdjective({ conditionKind }) {
  return ALERT_KINDS[conditionKind]?.wording?.adjective ?? 'having a problem';
}
