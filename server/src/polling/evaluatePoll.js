/**
 * @import { AlertSettings, AlertState, Machine, MachineEvent } from '@rackyield/core'
 * @import { Push } from '../push/enqueuePushes.js'
 * @import { UptimeSample } from '../uptime/uptimeQueries.js'
 * @import { ClaimedKey } from './claimDueKeys.js'
 */
import {
  createAlertMessage,
  createBlankMachine,
  createNoticeMessage,
  discardUnconfirmedPeriods,
  evaluateAlerts,
  getBackoffDelayMs,
  isAnyAlertEnabled,
  listAbsentOutageIds,
  MINUTE_MS,
  UPTIME_SLOT_MS,
} from '@rackyield/core';
import { createPush } from '../push/enqueuePushes.js';
import { createUptimeSamples } from '../uptime/uptimeQueries.js';

const INVALID_KEY_DROP_DELAY_MS = 10 * MINUTE_MS;
const STATUS_UNKNOWN_DELAY_MS = 10 * MINUTE_MS;
// Longer than the longest poll interval and the longest backoff.
const OBSERVATION_GAP_MS = 10 * MINUTE_MS;

/**
 * New values for a `marketplace_key` row. Among the optional ones, an absent value is unchanged.
 * @typedef {object} KeyUpdate
 * @property {number} failureCount
 * @property {string | null} pollingError
 * @property {Date | null} invalidKeySince
 * @property {Date} [nextPollAt]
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
 * @returns {Pick<RegistrationUpdate, 'alertStateJson' | 'events' | 'pushes'> & { nextState: AlertState }}
 */
export function evaluateRegistration(input) {
  const { registrationId, alertSettings, currentTime } = input;
  const { alerts, events, nextState } = evaluateAlerts(input);
  const message =
    alerts.length > 0 &&
    createAlertMessage({ alerts, alertSettings, currentTime, alertState: nextState });
  return {
    nextState,
    alertStateJson: JSON.stringify(nextState),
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
  const times = { lastSuccessAtMs: key.lastSuccessAtMs, currentTime };
  const registrationUpdates = [];
  const absentOutageIds = new Set();
  for (const { id, revision, alertSettings, alertStateJson } of key.registrations) {
    const previousState = resumeAlertState(JSON.parse(alertStateJson), times);
    const input = { registrationId: id, previousState, alertSettings, machines, currentTime };
    const { nextState, ...update } = evaluateRegistration(input);
    for (const machineId of listAbsentOutageIds(nextState)) absentOutageIds.add(machineId);
    // Every event and alert changes the state, so unchanged state leaves nothing to write.
    if (update.alertStateJson !== alertStateJson) {
      registrationUpdates.push({ id, revision, ...update });
    }
  }

  // The marketplace stops listing a machine after some days offline, and that time is downtime.
  const absentMachines = Array.from(absentOutageIds, (id) => ({
    ...createBlankMachine(id, null),
    status: 'offline',
  }));
  const sampledMachines = [...machines, ...absentMachines];
  const machineIds = listMachineIds(sampledMachines);
  const slotStartMs = currentTime.getTime() - (currentTime.getTime() % UPTIME_SLOT_MS);
  const isSampleDue = (key.lastSampledAtMs ?? 0) < slotStartMs;
  const recovered = key.registrations.filter(({ isStatusUnknown }) => isStatusUnknown);
  return {
    key,
    completedAt: currentTime,
    keyUpdate: {
      failureCount: 0,
      pollingError: null,
      invalidKeySince: null,
      lastSuccessAt: currentTime,
      lastSampledAt: isSampleDue ? currentTime : undefined,
      machineIds: machineIds.join() === key.machineIdList ? undefined : machineIds,
    },
    registrationUpdates,
    uptimeSamples: isSampleDue ? createUptimeSamples(sampledMachines, currentTime) : [],
    statusUpdates: recovered.map(({ id }) => ({ id, isStatusUnknown: false })),
    notices: createNotices(recovered.filter(hasEnabledAlert), {
      kind: 'status_recovered',
      currentTime,
    }),
    isKeyDropped: false,
  };
}

/**
 * Computes the outcome of a failed poll, which says nothing about any machine.
 * @param {ClaimedKey} key
 * @param {{ kind: string, retryAfterMs?: number | null }} failure A `MarketplaceErrorKind`.
 * @param {Date} currentTime
 * @returns {PollOutcome}
 */
export function evaluateFailedPoll(key, { kind, retryAfterMs }, currentTime) {
  const currentMs = currentTime.getTime();
  const failureCount = key.failureCount + 1;
  const delayMs = getBackoffDelayMs(failureCount, retryAfterMs);
  const isKeyInvalid = kind === 'invalid_key';
  const invalidKeySinceMs = key.invalidKeySinceMs ?? currentMs;

  // No poll can succeed before Retry-After ends, and waiting for it would delay the notice.
  const outageMs = currentMs + (retryAfterMs ?? 0) - key.lastSuccessAtMs;
  // An invalid key gets its own notice when it is dropped.
  const isNoticeDue = !isKeyInvalid && outageMs >= STATUS_UNKNOWN_DELAY_MS;
  const recipients = key.registrations.filter(
    (registration) => isNoticeDue && !registration.isStatusUnknown && hasEnabledAlert(registration),
  );
  const notice = { kind: 'status_unknown', currentTime, occurredAt: new Date(key.lastSuccessAtMs) };
  return {
    key,
    completedAt: currentTime,
    keyUpdate: {
      failureCount,
      pollingError: kind,
      invalidKeySince: isKeyInvalid ? new Date(invalidKeySinceMs) : null,
      nextPollAt: new Date(currentMs + delayMs),
    },
    registrationUpdates: [],
    uptimeSamples: [],
    statusUpdates: recipients.map(({ id }) => ({ id, isStatusUnknown: true })),
    notices: createNotices(recipients, notice),
    isKeyDropped: isKeyInvalid && currentMs - invalidKeySinceMs >= INVALID_KEY_DROP_DELAY_MS,
  };
}

function hasEnabledAlert({ alertSettings }) {
  return isAnyAlertEnabled(alertSettings);
}

function createNotices(registrations, notice) {
  return registrations.map(({ id, alertSettings }) =>
    createPush({
      registrationId: id,
      message: createNoticeMessage({ ...notice, alertSettings }),
      currentTime: notice.currentTime,
    }),
  );
}
