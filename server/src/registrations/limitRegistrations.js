/** @import { PoolClient } from 'pg' */
import { dropRegistrations } from './deleteRegistrations.js';

export const MAX_REGISTRATIONS_PER_SUBSCRIPTION = 10;

/**
 * Serializes the transactions that register one subscription, so that each counts the others' rows.
 * Call it before taking any other lock.
 * @param {PoolClient} client In a transaction.
 * @param {Buffer} subscriptionHash
 * @returns {Promise<void>}
 */
export async function lockSubscription(client, subscriptionHash) {
  await client.query('SELECT pg_advisory_xact_lock($1)', [subscriptionHash.readBigInt64BE()]);
}

/**
 * Drops a subscription's least recently saved registrations beyond the limit, with a last push.
 * @param {PoolClient} client In a transaction that has locked the subscription.
 * @param {{ subscriptionHash: Buffer, registrationId: string, currentTime: Date }} input
 *   `registrationId` was just saved, and is always kept.
 * @returns {Promise<void>}
 */
export async function dropExcessRegistrations(client, input) {
  const { subscriptionHash, registrationId, currentTime } = input;
  const { rows: registrations } = await client.query(
    `SELECT id, revision FROM registration WHERE subscription_hash = $1
     ORDER BY id = $2 DESC, saved_at DESC, id DESC OFFSET $3`,
    [subscriptionHash, registrationId, MAX_REGISTRATIONS_PER_SUBSCRIPTION],
  );
  const kind = 'registration_limit_exceeded';
  await dropRegistrations(client, { registrations, kind, currentTime });
}
