/** @import { Services } from '../createServices.js' */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { dropRegistrations } from '../registrations/deleteRegistrations.js';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_STORE_OUTAGE_MS = 72 * HOUR_MS;
const SUBSCRIPTION_COLUMNS = `id, revision, store, subscription_ciphertext AS "subscriptionCiphertext",
  store_unavailable_since AS "storeUnavailableSince"`;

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

/**
 * Asks the store about one registration's subscription now, with the effects of a scheduled check.
 * @param {Services} services
 * @param {string} registrationId
 * @returns {Promise<'entitled' | 'ended' | 'unconfirmed'>}
 */
export async function checkSubscriptionNow(services, registrationId) {
  const { rows } = await services.pool.query(
    `SELECT ${SUBSCRIPTION_COLUMNS} FROM registration WHERE id = $1`,
    [registrationId],
  );
  return rows.length === 0 ? 'ended' : checkSubscription(services, rows[0]);
}

// Moving the due time is both the lease and the retry after a store outage.
async function claimDueRegistrations({ pool, clock }) {
  const currentTime = clock.now();
  const { rows } = await pool.query(
    `UPDATE registration SET next_subscription_check_at = $2
     WHERE id = ANY (ARRAY(
       SELECT id FROM registration WHERE next_subscription_check_at <= $1
       ORDER BY next_subscription_check_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${SUBSCRIPTION_COLUMNS}`,
    [currentTime, new Date(currentTime.getTime() + RETRY_DELAY_MS), BATCH_SIZE],
  );
  return rows;
}

async function checkSubscription(services, registration) {
  const { pool, cipher, clock, logger, metrics, subscriptionVerifiers } = services;
  const { id, revision, store, subscriptionCiphertext, storeUnavailableSince } = registration;
  const reference = JSON.parse(cipher.decrypt(subscriptionCiphertext));
  const result = await subscriptionVerifiers[store].checkSubscription(reference);
  const currentTime = clock.now();
  metrics.subscriptionResults.inc({ status: result.status });

  async function dropRegistration(kind) {
    const endedCount = await runTransaction(pool, (client) =>
      dropRegistrations(client, { registrations: [registration], kind, currentTime }),
    );
    if (endedCount === 0) return 'unconfirmed';
    logger.info({ registrationId: id, kind }, 'Registration dropped');
    return 'ended';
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
    return 'entitled';
  }
  if (result.status === 'not_entitled') return dropRegistration('subscription_lapsed');
  if (currentTime - (storeUnavailableSince ?? currentTime) >= MAX_STORE_OUTAGE_MS) {
    return dropRegistration('subscription_unverified');
  }
  const { status, reason = 'The reference does not match APP_ID and PRODUCT_ID' } = result;
  logger.warn({ registrationId: id, store, status, reason }, 'Subscription not confirmed');
  await pool.query(
    'UPDATE registration SET store_unavailable_since = $3 WHERE id = $1 AND revision = $2',
    [id, revision, storeUnavailableSince ?? currentTime],
  );
  return 'unconfirmed';
}
