/** @import { Services } from '../createServices.js' */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { dropRegistrations } from '../registrations/deleteRegistrations.js';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_STORE_OUTAGE_MS = 72 * HOUR_MS;

/**
 * Returns when to ask the store next: at the end of the entitlement, and daily to detect a refund.
 * @param {Date} entitledUntil
 * @param {Date} currentTime
 * @returns {Date}
 */
export function getNextCheckTime(entitledUntil, currentTime) {
  const remainingMs = entitledUntil.getTime() - currentTime.getTime();
  return new Date(currentTime.getTime() + Math.min(Math.max(remainingMs, MINUTE_MS), DAY_MS));
}

/**
 * Asks the stores about every subscription that is due. Only `not_entitled`, or 72 hours without
 * a confirmation, drops a registration; a date in the past never does. `invalid` counts as no
 * answer: the reference was valid at registration, so the likely cause is a wrong `PRODUCT_ID`.
 * @param {Services} services
 * @param {AbortSignal} [signal] Ends the run after the batch in progress.
 * @returns {Promise<void>}
 */
export async function checkDueSubscriptions(services, signal) {
  const logFailure = (error) => services.logger.error({ err: error }, 'Subscription check failed');
  let registrations;
  do {
    registrations = await claimDueRegistrations(services);
    await Promise.all(
      registrations.map((registration) =>
        checkSubscription(services, registration).catch(logFailure),
      ),
    );
  } while (registrations.length === BATCH_SIZE && !signal?.aborted);
}

// Moving the due time is both the lease and the retry after a store outage.
async function claimDueRegistrations({ pool, clock }) {
  const currentTime = clock.now();
  const { rows } = await pool.query(
    `UPDATE registration SET next_subscription_check_at = $2
     WHERE id = ANY (ARRAY(
       SELECT id FROM registration WHERE next_subscription_check_at <= $1
       ORDER BY next_subscription_check_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING id, revision, store, subscription_ciphertext AS "subscriptionCiphertext",
       store_unavailable_since AS "storeUnavailableSince"`,
    [currentTime, new Date(currentTime.getTime() + RETRY_DELAY_MS), BATCH_SIZE],
  );
  return rows;
}

async function checkSubscription(services, registration) {
  const { pool, jobQueue, cipher, clock, logger, metrics, subscriptionVerifiers } = services;
  const { id, revision, store, subscriptionCiphertext, storeUnavailableSince } = registration;
  const reference = JSON.parse(cipher.decrypt(subscriptionCiphertext));
  const result = await subscriptionVerifiers[store].checkSubscription(reference);
  const currentTime = clock.now();
  metrics.subscriptionResults.inc({ status: result.status });

  async function dropRegistration(kind) {
    await runTransaction(pool, (client) =>
      dropRegistrations(client, jobQueue, { registrations: [registration], kind, currentTime }),
    );
    logger.info({ registrationId: id, kind }, 'Registration dropped');
  }

  if (result.status === 'entitled') {
    await pool.query(
      `UPDATE registration SET subscription_ciphertext = $3, next_subscription_check_at = $4,
         store_unavailable_since = NULL
       WHERE id = $1 AND revision = $2`,
      [
        id,
        revision,
        cipher.encrypt(JSON.stringify(result.reference)),
        getNextCheckTime(result.entitledUntil, currentTime),
      ],
    );
  } else if (result.status === 'not_entitled') {
    await dropRegistration('subscription_lapsed');
  } else if (currentTime - (storeUnavailableSince ?? currentTime) >= MAX_STORE_OUTAGE_MS) {
    await dropRegistration('subscription_unverified');
  } else {
    const { status, reason = 'The reference does not match APP_ID and PRODUCT_ID' } = result;
    logger.warn({ registrationId: id, store, status, reason }, 'Subscription not confirmed');
    await pool.query(
      'UPDATE registration SET store_unavailable_since = $3 WHERE id = $1 AND revision = $2',
      [id, revision, storeUnavailableSince ?? currentTime],
    );
  }
}
