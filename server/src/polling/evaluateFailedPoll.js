/**
 * @import { ClaimedKey } from './claimDueKeys.js'
 * @import { PollOutcome } from './evaluatePoll.js'
 */
import { MINUTE_MS } from '@rackyield/core';
import { createNotices } from './createNotices.js';
import { getRetryDelayMs } from './getRetryDelayMs.js';
import { createObservation } from './marketplaceFaults.js';

const INVALID_KEY_DROP_DELAY_MS = 10 * MINUTE_MS;
const STATUS_UNKNOWN_DELAY_MS = 10 * MINUTE_MS;

/**
 * Computes the outcome of a failed poll, which says nothing about any machine.
 * @param {ClaimedKey} key
 * @param {{ kind: string, status?: number | null, retryAfterMs?: number | null }} failure As in a
 *   `MarketplaceError`.
 * @param {Date} currentTime
 * @returns {PollOutcome}
 */
export function evaluateFailedPoll(key, failure, currentTime) {
  const currentMs = currentTime.getTime();
  const failureCount = key.failureCount + 1;
  // While the marketplace rejects most keys, a rejection says nothing about this one.
  const isMarketplaceFault = key.marketplaceFaults.includes(failure.kind);
  const pollingError = isMarketplaceFault ? 'provider_error' : failure.kind;
  const isKeyInvalid = pollingError === 'invalid_key';
  const invalidKeySince = getInvalidKeySince(key, {
    isKeyInvalid,
    status: failure.status,
    currentTime,
  });

  // No poll can succeed before Retry-After ends, and waiting for it would delay the notice.
  const outageMs = currentMs + (failure.retryAfterMs ?? 0) - key.lastSuccessAtMs;
  // An invalid key gets its own notice when it is dropped.
  const isNoticeDue = !isKeyInvalid && outageMs >= STATUS_UNKNOWN_DELAY_MS;
  const notices = createNotices(
    key.registrations
      .filter(({ isStatusUnknown }) => isNoticeDue && !isStatusUnknown)
      .map((registration) => ({
        ...registration,
        alertState: JSON.parse(registration.alertStateJson),
      })),
    { kind: 'status_unknown', currentTime, occurredAt: new Date(key.lastSuccessAtMs) },
  );
  return {
    key,
    completedAt: currentTime,
    keyUpdate: {
      failureCount,
      pollingError,
      invalidKeySince,
      nextPollAt: new Date(currentMs + getRetryDelayMs(failure, failureCount)),
      ...(failure.kind === 'invalid_key' && createObservation(key, 'invalid_key', currentTime)),
    },
    registrationUpdates: [],
    uptimeSamples: [],
    statusUpdates: notices.map(({ registrationId }) => ({
      id: registrationId,
      isStatusUnknown: true,
    })),
    notices,
    isKeyDropped: isKeyInvalid && currentTime - invalidKeySince >= INVALID_KEY_DROP_DELAY_MS,
    isMarketplaceFault,
  };
}

// The rate limit is checked before the key, so a 429 neither starts nor ends a run of rejections.
function getInvalidKeySince({ invalidKeySinceMs }, { isKeyInvalid, status, currentTime }) {
  const since = invalidKeySinceMs === null ? null : new Date(invalidKeySinceMs);
  if (isKeyInvalid) return since ?? currentTime;
  return status === 429 ? since : null;
}
