/**
 * @import { AlertSettings, AlertState, Machine, MachineEvent } from '@rackyield/core'
 * @import { Push } from '../push/enqueuePushes.js'
 * @import { UptimeSample } from '../uptime/createUptimeSamples.js'
 * @import { ClaimedKey } from './claimDueKeys.js'
 * @import { Symptom } from './marketplaceFaults.js'
 */
import {
  createAlertMessage,
  createBlankMachine,
  discardUnconfirmedPeriods,
  evaluateAlerts,
  listAbsentOutageIds,
  listUnconfirmedKinds,
  OBSERVATION_GAP_MS,
  SECOND_MS,
  UPTIME_SLOT_MS,
} from '@rackyield/core';
import { createPush } from '../push/enqueuePushes.js';
import { createUptimeSamples } from '../uptime/createUptimeSamples.js';
import { createNotices } from './createNotices.js';
import { createObservation, isOutageHeld } from './marketplaceFaults.js';

// Longer than any run of collisions with another client of the account.
const MIN_INTERRUPTION_MS = 90 * SECOND_MS;

/**
 * New values for a `marketplace_key` row. Among the optional ones, an absent value is unchanged.
 * @typedef {object} KeyUpdate
 * @property {number} failureCount
 * @property {string | null} pollingError
 * @property {Date | null} invalidKeySince
 * @property {Date} [nextPollAt]
 * @property {Date} [scheduledPollAt] Set if `nextPollAt` is a confirming poll.
 * @property {Date} [observedAt] Replaces `symptom` and `symptomSince`, also with absent values.
 * @property {Symptom} [symptom]
 * @property {Date} [symptomSince]
 * @property {Date} [lastSuccessAt]
 * @property {Date} [lastSampledAt]
 * @property {string[]} [machineIds]
 */

/**
 * @typedef {object} RegistrationUpdate
 * @property {string} id
 * @property {number} revision
 * @property {string} alertStateJson
 * @property {(MachineEvent & { registrationId: string })[]} events
 * @property {Push[]} pushes
 */

/**
 * Everything that one poll writes.
 * @typedef {object} PollOutcome
 * @property {ClaimedKey} key
 * @property {Date} completedAt
 * @property {KeyUpdate} keyUpdate
 * @property {RegistrationUpdate[]} registrationUpdates Only registrations whose state changed.
 * @property {UptimeSample[]} uptimeSamples
 * @property {{ id: string, isStatusUnknown: boolean }[]} statusUpdates By registration id.
 * @property {Push[]} notices
 * @property {boolean} isKeyDropped
 * @property {boolean} isMarketplaceFault Whether the key's symptom was attributed to the marketplace.
 */

/**
 * Returns the machines' ids in the order in which they are stored.
 * @param {Machine[]} machines
 * @returns {string[]}
 */
export function listMachineIds(machines) {
  return machines.map(({ id }) => id).sort();
}

/**
 * Returns the state that a report at `currentTime` is compared with. After a gap in polling, it
 * omits the periods that were still being timed.
 * @param {AlertState | null} storedState
 * @param {{ lastSuccessAtMs: number, currentTime: Date }} times
 * @returns {AlertState | null}
 */
export function resumeAlertState(storedState, { lastSuccessAtMs, currentTime }) {
  const isAfterGap = currentTime.getTime() - lastSuccessAtMs >= OBSERVATION_GAP_MS;
  return isAfterGap ? discardUnconfirmedPeriods(storedState) : storedState;
}

/**
 * Applies the alert rules to one registration, and combines its alerts into at most one push.
 * @param {object} input
 * @param {string} input.registrationId
 * @param {AlertState | null} input.previousState
 * @param {AlertSettings} input.alertSettings
 * @param {Machine[]} input.machines
 * @param {Date} input.currentTime
 * @param {boolean} [input.isOutageHeld]
 * @returns {Pick<RegistrationUpdate, 'alertStateJson' | 'events' | 'pushes'> & { nextState: AlertState, confirmationTime: Date | null }}
 */
export function evaluateRegistration(input) {
  const { registrationId, alertSettings, currentTime } = input;
  const { alerts, events, nextState, confirmationTime } = evaluateAlerts(input);
  const message =
    alerts.length > 0 &&
    createAlertMessage({ alerts, alertSettings, currentTime, alertState: nextState });
  return {
    nextState,
    confirmationTime,
    // Without `lastReportAt`, most polls leave nothing to write, and every outage waits for its
    // confirming poll, by when a fault of the marketplace can have been detected.
    alertStateJson: JSON.stringify({ ...nextState, lastReportAt: undefined }),
    events: events.map((event) => ({ registrationId, ...event })),
    pushes: message ? [createPush({ registrationId, message, alerts, currentTime })] : [],
  };
}

/**
 * Computes the outcome of a poll that returned a machine list.
 * @param {ClaimedKey} key
 * @param {Machine[]} machines
 * @param {Date} currentTime
 * @returns {PollOutcome}
 */
export function evaluateSuccessfulPoll(key, machines, currentTime) {
  const evaluations = evaluateRegistrations(key, machines, currentTime);
  const states = evaluations.map(({ nextState }) => nextState);
  const unconfirmedKinds = states.flatMap(listUnconfirmedKinds);
  const symptom = ['offline', 'missing'].find((kind) => unconfirmedKinds.includes(kind)) ?? null;

  // When the marketplace returns from an outage, its machines need time to reconnect.
  const isAfterInterruption =
    key.failureCount > 0 && currentTime.getTime() - key.lastSuccessAtMs >= MIN_INTERRUPTION_MS;
  const isMarketplaceFault = key.marketplaceFaults.includes(symptom);
  // A doubtful list neither counts as downtime nor hastens the second report.
  const isDoubtful = isMarketplaceFault || (symptom === 'offline' && isAfterInterruption);

  const sampledMachines = [...machines, ...listAbsentOfflineMachines(states)];
  const machineIds = listMachineIds(sampledMachines);
  const slotStartMs = currentTime.getTime() - (currentTime.getTime() % UPTIME_SLOT_MS);
  const isSampleDue = !isDoubtful && (key.lastSampledAtMs ?? 0) < slotStartMs;
  const recovered = key.registrations
    .map((registration, index) => ({ ...registration, alertState: states[index] }))
    .filter(({ isStatusUnknown }) => isStatusUnknown);
  return {
    key,
    completedAt: currentTime,
    keyUpdate: {
      failureCount: 0,
      pollingError: null,
      invalidKeySince: null,
      lastSuccessAt: currentTime,
      lastSampledAt: isSampleDue ? currentTime : undefined,
      machineIds: isDoubtful || machineIds.join() === key.machineIdList ? undefined : machineIds,
      ...createObservation(key, symptom, currentTime),
      ...(!isDoubtful && scheduleConfirmingPoll(key, evaluations)),
    },
    registrationUpdates: evaluations.flatMap(({ update }) => update ?? []),
    uptimeSamples: isSampleDue ? createUptimeSamples(sampledMachines, currentTime) : [],
    statusUpdates: recovered.map(({ id }) => ({ id, isStatusUnknown: false })),
    notices: createNotices(recovered, { kind: 'status_recovered', currentTime }),
    isKeyDropped: false,
    isMarketplaceFault,
  };
}

function evaluateRegistrations(key, machines, currentTime) {
  const times = { lastSuccessAtMs: key.lastSuccessAtMs, currentTime };
  return key.registrations.map(({ id, revision, alertSettings, alertStateJson }) => {
    const { nextState, confirmationTime, ...changes } = evaluateRegistration({
      registrationId: id,
      previousState: resumeAlertState(JSON.parse(alertStateJson), times),
      alertSettings,
      machines,
      currentTime,
      isOutageHeld: isOutageHeld(key, currentTime),
    });
    // Every event and alert changes the state, so unchanged state leaves nothing to write.
    const update = changes.alertStateJson === alertStateJson ? null : { id, revision, ...changes };
    return { nextState, confirmationTime, update };
  });
}

// The marketplace stops listing a machine after some days offline, and that time is downtime.
function listAbsentOfflineMachines(states) {
  return Array.from(new Set(states.flatMap(listAbsentOutageIds)), (id) => ({
    ...createBlankMachine(id, null),
    status: 'offline',
  }));
}

// Returns the part of a `KeyUpdate` that adds a poll, unless the scheduled one comes first.
function scheduleConfirmingPoll({ nextPollAtMs }, evaluations) {
  const confirmationMs = Math.min(
    ...evaluations.map(({ confirmationTime }) => confirmationTime ?? Infinity),
  );
  if (confirmationMs >= nextPollAtMs) return {};
  return { nextPollAt: new Date(confirmationMs), scheduledPollAt: new Date(nextPollAtMs) };
}
