/** @import { RegistrationStatus } from './alertHealth' */

/**
 * Returns the status that the server's answer reports, with the time of the last poll converted to
 * the phone's clock, which can differ from the server's.
 * @param {import('@/services/api').components['schemas']['Registration']} registration
 * @param {Date} currentTime
 * @returns {RegistrationStatus}
 */
export function buildRegistrationStatus(registration, currentTime) {
  const { serverTime, lastSuccessfulPollAt, pollingError, deliveryError } = registration;
  const pollAgeMs = Date.parse(serverTime) - Date.parse(lastSuccessfulPollAt);
  return {
    checkedAt: currentTime.toISOString(),
    lastSuccessfulPollAt: new Date(currentTime.getTime() - pollAgeMs).toISOString(),
    pollingError,
    deliveryError,
    failure: null,
  };
}

/**
 * Returns the status after a failed request.
 * @param {RegistrationStatus | undefined} previousStatus
 * @param {{ code: string, status: number | null, isServerAtFault: boolean }} failure
 * @param {Date} currentTime
 * @returns {RegistrationStatus}
 */
export function buildFailedStatus(previousStatus, failure, currentTime) {
  const checkedAt = currentTime.toISOString();
  const previous = previousStatus?.failure;
  const since = previous?.isServerAtFault ? previous.since : checkedAt;
  return { checkedAt, failure: { ...failure, since } };
}
