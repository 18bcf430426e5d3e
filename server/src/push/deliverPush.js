/**
 * @import { Services } from '../createServices.js'
 * @import { ClaimedPush } from './pushQueries.js'
 */
import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { hashSecret } from '../secrets/createCipher.js';
import { completePush, postponePush } from './pushQueries.js';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const REPORTED_FAILURE_COUNT = 5;
const COMPLETED_OUTCOMES = ['sent', 'superseded'];

/**
 * Makes one delivery attempt, then deletes or postpones the push. If this throws, the push is
 * attempted again when its lease expires.
 * @param {Services} services
 * @param {ClaimedPush} push
 * @returns {Promise<void>}
 */
export async function deliverPush(services, push) {
  const { pool, clock, logger, metrics } = services;
  const { outcome, reason, retryAfterMs = 0 } = await attemptDelivery(services, push);
  metrics.pushResults.inc({ outcome });
  if (!COMPLETED_OUTCOMES.includes(outcome)) {
    logger.warn({ registrationId: push.registrationId, outcome, reason }, 'Push not delivered');
  }
  const isFailurePersistent =
    outcome === 'retry' && push.failureCount + 1 >= REPORTED_FAILURE_COUNT;
  if (outcome === 'expired' || isFailurePersistent) await recordDeliveryFailure(services, push);
  if (outcome !== 'retry') {
    await completePush(pool, push);
    return;
  }

  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** push.failureCount, MAX_RETRY_DELAY_MS);
  const delayMs = Math.max(backoffMs * (1 + Math.random() / 4), retryAfterMs);
  await postponePush(pool, push, new Date(clock.now().getTime() + delayMs));
}

// The senders retry after a credential error, so without this the host would never learn of one.
async function recordDeliveryFailure({ pool, clock }, { registrationId }) {
  await pool.query(
    `UPDATE registration SET delivery_error = 'rejected', delivery_error_at = $2
     WHERE id = $1 AND delivery_error IS NULL`,
    [registrationId, clock.now()],
  );
}

async function attemptDelivery({ pool, cipher, clock, pushSenders }, push) {
  const { registrationId, destination, deliveryError, message, collapseId, expiresAt } = push;
  const attemptTime = clock.now();
  if (push.isSuperseded) return { outcome: 'superseded' };
  if (attemptTime >= expiresAt) return { outcome: 'expired' };
  if (!destination || deliveryError === 'invalid_token') return { outcome: 'no_destination' };

  const { platform, apnsEnvironment, pushTokenCiphertext } = destination;
  // A final push that version 1.0.0 queued has no `fcmMessageType`.
  const { fcmMessageType = 'notification' } = destination;
  const pushToken = cipher.decrypt(Buffer.from(pushTokenCiphertext, 'base64'));
  const request = { pushToken, apnsEnvironment, fcmMessageType, message, collapseId, expiresAt };
  const result = await pushSenders[platform].send(request);

  const isRefused = result.outcome === 'invalid_token' || result.outcome === 'rejected';
  if (isRefused || (result.outcome === 'sent' && deliveryError)) {
    // A token that was saved again after the provider invalidated it is valid again.
    await pool.query(
      `UPDATE registration SET delivery_error = $4, delivery_error_at = $5
       WHERE id = $1 AND push_token_hash = $2 AND saved_at <= $3`,
      [
        registrationId,
        hashSecret(pushToken),
        result.invalidatedAt ?? attemptTime,
        isRefused ? result.outcome : null,
        isRefused ? attemptTime : null,
      ],
    );
  }
  return result;
}
