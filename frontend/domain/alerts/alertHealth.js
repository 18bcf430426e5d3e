import { isAnyAlertEnabled, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { describeAlertFailure } from './alertFailure';
import { formatAge } from '@/domain/app/formatTime';

/**
 * The outcome of the latest request for the registration.
 * @typedef {object} RegistrationStatus
 * @property {string} checkedAt
 * @property {{ code: string, status: number | null, isServerAtFault: boolean, since: string } | null} failure
 *   `since` is the time of the server's first consecutive fault. The properties below are absent
 *   with a failure.
 * @property {string} [lastSuccessfulPollAt] On the phone's clock, like `checkedAt`.
 * @property {string | null} [pollingError]
 * @property {string | null} [deliveryError]
 */

/**
 * @typedef {object} AlertHealth
 * @property {'off' | 'checking' | 'unknown' | 'active' | 'blocked' | 'failing'} state `blocked`
 *   is a missing notification permission; `unknown` is a status that could not be read.
 * @property {string} [message] The cause, when `blocked` or `failing`.
 * @property {string} [lastSuccessfulPollAt] Only from a current status.
 */

const MAX_POLL_AGE_MS = 10 * MINUTE_MS;
// Longer than the longest backoff delay, so only time in the background exceeds it.
const MAX_STATUS_AGE_MS = 3 * MINUTE_MS;
// Two consecutive checks: at most a minute after the server stops, and longer than its restart.
const MIN_OUTAGE_DURATION_MS = 20 * SECOND_MS;

// `transient` and `provider_error` matter only once the last successful poll is old.
const POLLING_MESSAGES = {
  invalid_key: describeAlertFailure({ code: 'key_rejected' }),
  missing_permission: describeAlertFailure({ code: 'key_missing_permission' }),
  two_factor_required: describeAlertFailure({ code: 'key_two_factor_required' }),
  unauthorized: 'Vast.ai is refusing the alert server’s requests. It keeps trying.',
};
const DELIVERY_MESSAGE =
  'The last alert could not be delivered to this phone. Save your alerts again and send a test alert.';
const OUTAGE_MESSAGE = 'The alert server is not answering. Rackyield keeps trying.';

function findServerProblem({ checkedAt, lastSuccessfulPollAt, pollingError, deliveryError }) {
  if (POLLING_MESSAGES[pollingError]) return POLLING_MESSAGES[pollingError];
  if (Date.parse(checkedAt) - Date.parse(lastSuccessfulPollAt) >= MAX_POLL_AGE_MS) {
    const age = formatAge(lastSuccessfulPollAt, new Date(checkedAt));
    return `Your machines were last checked ${age}. The alert server keeps trying.`;
  }
  return deliveryError ? DELIVERY_MESSAGE : null;
}

function findRequestProblem({ checkedAt, failure }, { isRegistered }) {
  const { status, since, isServerAtFault } = failure;
  const isRefusal = failure.code !== 'unreachable' && status >= 400 && status < 500;
  if (!isRegistered || (isRefusal && failure.code !== 'rate_limited')) {
    return describeAlertFailure(failure);
  }
  const isSustained = Date.parse(checkedAt) - Date.parse(since) >= MIN_OUTAGE_DURATION_MS;
  if (!isServerAtFault || !isSustained) return null;
  return failure.code === 'unreachable' ? OUTAGE_MESSAGE : describeAlertFailure(failure);
}

/**
 * Reports whether alerts are working. An offline phone or an old status is never a problem.
 * @param {object} inputs
 * @param {import('@rackyield/core').AlertSettings | null} inputs.savedSettings
 * @param {boolean} inputs.isRegistered
 * @param {boolean} inputs.isPermissionMissing
 * @param {RegistrationStatus | undefined} inputs.status
 * @param {Date} inputs.currentTime
 * @returns {AlertHealth}
 */
export function getAlertHealth(inputs) {
  const { savedSettings, isPermissionMissing, status, currentTime } = inputs;
  if (savedSettings === null) return { state: 'off' };
  const isCurrent = status && currentTime - new Date(status.checkedAt) <= MAX_STATUS_AGE_MS;
  const lastSuccessfulPollAt = isCurrent ? status.lastSuccessfulPollAt : undefined;
  if (!isAnyAlertEnabled(savedSettings)) return { state: 'off', lastSuccessfulPollAt };
  if (isPermissionMissing) {
    const message = 'Notifications are turned off for Rackyield.';
    return { state: 'blocked', message, lastSuccessfulPollAt };
  }
  if (!isCurrent || !(inputs.isRegistered || status.failure)) return { state: 'checking' };
  const message = status.failure ? findRequestProblem(status, inputs) : findServerProblem(status);
  if (message) return { state: 'failing', message, lastSuccessfulPollAt };
  return { state: status.failure ? 'unknown' : 'active', lastSuccessfulPollAt };
}
