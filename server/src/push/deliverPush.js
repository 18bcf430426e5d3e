/**
 * @import { Services } from '../createServices.js'
 * @import { Push } from './enqueuePushes.js'
 */
import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { PUSH_QUEUE, toJobDatabase } from '../jobs/jobQueue.js';
import { hashSecret } from '../secrets/createCipher.js';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const REPORTED_FAILURE_COUNT = 5;

/**
 * Makes one delivery attempt, then deletes the job or replaces it with a later attempt. If this
 * throws, the job stays active until pg-boss expires and retries it.
 * @param {Services} services
 * @param {{ id: string, data: Push }} job
 * @returns {Promise<void>}
 */
export async function deliverPush(services, { id: jobId, data: push }) {
  const { pool, jobQueue, logger, metrics } = services;
  const { outcome, reason, retryAfterMs = 0 } = await attemptDelivery(services, push);
  metrics.pushResults.inc({ outcome });
  if (outcome !== 'sent') {
    logger.warn({ registrationId: push.registrationId, outcome, reason }, 'Push not delivered');
  }
  const isFailurePersistent =
    outcome === 'retry' && push.failureCount + 1 >= REPORTED_FAILURE_COUNT;
  if (outcome === 'expired' || isFailurePersistent) await recordDeliveryFailure(services, push);
  if (outcome !== 'retry') {
    await jobQueue.deleteJob(PUSH_QUEUE, jobId);
    return;
  }

  // pg-boss's own retry has neither a maximum delay nor a way to apply Retry-After.
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** push.failureCount, MAX_RETRY_DELAY_MS);
  const delayMs = Math.max(backoffMs * (1 + Math.random() / 4), retryAfterMs);
  await runTransaction(pool, async (client) => {
    const db = toJobDatabase(client);
    const { affected } = await jobQueue.deleteJob(PUSH_QUEUE, jobId, { db });
    if (affected === 0) return;
    const nextPush = { ...push, failureCount: push.failureCount + 1 };
    await jobQueue.send(PUSH_QUEUE, nextPush, { db, startAfter: Math.ceil(delayMs / SECOND_MS) });
  });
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
  const { registrationId, message, collapseId } = push;
  const expiresAt = new Date(push.expiresAt);
  const attemptTime = clock.now();
  if (attemptTime >= expiresAt) return { outcome: 'expired' };
  const destination = push.destination ?? (await readDestination(pool, registrationId));
  if (!destination || destination.deliveryError === 'invalid_token') {
    return { outcome: 'no_destination' };
  }

  const { platform, apnsEnvironment, pushTokenCiphertext, deliveryError } = destination;
  const pushToken = cipher.decrypt(Buffer.from(pushTokenCiphertext, 'base64'));
  const request = { pushToken, apnsEnvironment, message, collapseId, expiresAt };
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

async function readDestination(pool, registrationId) {
  const { rows } = await pool.query(
    `SELECT platform, apns_environment AS "apnsEnvironment", delivery_error AS "deliveryError",
       encode(push_token_ciphertext, 'base64') AS "pushTokenCiphertext"
     FROM registration WHERE id = $1`,
    [registrationId],
  );
  return rows[0];
}
