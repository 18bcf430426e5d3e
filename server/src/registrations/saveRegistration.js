/**
 * @import { Services } from '../createServices.js'
 * @import { StoredRegistration } from './registrationQueries.js'
 */
import { ApiError } from '../api/ApiError.js';
import { runTransaction } from '../database/pool.js';
import { insertEvents } from '../events/eventQueries.js';
import { evaluateRegistration, listMachineIds, resumeAlertState } from '../polling/evaluatePoll.js';
import { enqueuePushes } from '../push/enqueuePushes.js';
import { cancelFinalPushes } from '../push/pushQueries.js';
import { hashSecret } from '../secrets/createCipher.js';
import { getNextCheckTime } from '../subscriptions/checkDueSubscriptions.js';
import { deleteUnusedKeys, endRegistrations, lockKeys } from './deleteRegistrations.js';
import { dropExcessRegistrations, lockSubscription } from './limitRegistrations.js';
import { findRegistration, listRegisteredMachineIds } from './registrationQueries.js';
import { verifyRegistration } from './verifyRegistration.js';

/**
 * Verifies a `RegistrationRequest`, then creates or replaces the installation's registration.
 * @param {Services} services
 * @param {Buffer} installationHash
 * @param {object} request
 * @returns {Promise<StoredRegistration>}
 * @throws {ApiError}
 */
export async function saveRegistration(services, installationHash, request) {
  const { subscription, machines } = await verifyRegistration(services, installationHash, request);
  const subscriptionHash = subscription && hashSecret(subscription.subscriptionId);
  const input = { ...request, installationHash, subscription, subscriptionHash, machines };
  return runTransaction(services.pool, (client) =>
    writeRegistration(client, services, { ...input, currentTime: services.clock.now() }),
  );
}

async function writeRegistration(client, services, input) {
  const { installationHash, apiKey, pushToken, subscription, machines, currentTime } = input;
  if (subscription) await lockSubscription(client, input.subscriptionHash);
  const { existing, reinstalled } = await lockRegistrations(client, installationHash, pushToken);
  // Another request can have deleted or changed what the verification relied on.
  const isSameKey = existing?.key_hash.equals(hashSecret(apiKey));
  if (!subscription && !existing) throw new ApiError('store_unavailable');
  if (!machines && !isSameKey) throw new ApiError('marketplace_unavailable');

  // Another account's key starts a new registration, so that it inherits no events or pushes.
  const isSameAccount = isSameKey || (await hasCommonMachine(client, existing, machines));
  const replaced = existing && !isSameAccount ? [{ id: existing.id, revision: null }] : [];
  await endRegistrations(client, { registrations: [...reinstalled, ...replaced], currentTime });
  await adoptDeviceHistory(client, installationHash, pushToken);
  await cancelFinalPushes(client, installationHash);

  const keyId = machines ? await upsertKey(client, services, input) : existing.key_id;
  // This save discards the state update of a poll in flight, which may be the first after a gap.
  const alertState = isSameAccount
    ? resumeAlertState(existing.alert_state, {
        lastSuccessAtMs: existing.last_success_at.getTime(),
        currentTime,
      })
    : null;
  const registrationId = await upsertRegistration(client, services, {
    ...input,
    keyId,
    existing,
    alertState,
  });
  if (!isSameKey) {
    await setBaseline(client, { ...input, registrationId, alertState });
    if (existing) await deleteUnusedKeys(client, [existing.key_id]);
  }
  if (subscription) await dropExcessRegistrations(client, { ...input, registrationId });
  return findRegistration(client, installationHash);
}

// `reinstalled` is another installation's registration for the same device.
async function lockRegistrations(client, installationHash, pushToken) {
  // A first registration has no row to lock, and two at once would both set a baseline.
  await client.query('SELECT pg_advisory_xact_lock($1)', [installationHash.readBigInt64BE()]);
  const { rows: matches } = await client.query(
    `SELECT id, NULL AS revision, installation_hash <> $1 AS is_reinstalled FROM registration
     WHERE installation_hash = $1 OR push_token_hash = $2`,
    [installationHash, hashSecret(pushToken)],
  );
  await lockKeys(
    client,
    matches.map(({ id }) => id),
  );
  const { rows } = await client.query(
    `SELECT registration.*,
       (SELECT key_hash FROM marketplace_key WHERE id = key_id),
       (SELECT last_success_at FROM marketplace_key WHERE id = key_id)
     FROM registration WHERE installation_hash = $1 FOR UPDATE`,
    [installationHash],
  );
  return { existing: rows[0], reinstalled: matches.filter((match) => match.is_reinstalled) };
}

// The machine list does not identify its account, so a machine in common does.
async function hasCommonMachine(client, registration, machines) {
  if (!registration) return false;
  const knownIds = new Set(await listRegisteredMachineIds(client, registration.id));
  return machines.some(({ id }) => knownIds.has(id));
}

// The same phone has a new installation token after a reinstall, and in version 1.0.0 after a Login.
async function adoptDeviceHistory(client, installationHash, pushToken) {
  await client.query(
    `UPDATE ended_registration SET installation_hash = $1
     WHERE push_token_hash = $2 AND installation_hash <> $1`,
    [installationHash, hashSecret(pushToken)],
  );
}

// The marketplace has just accepted the key, which ends any rejection and any long backoff.
async function upsertKey(client, { cipher, config }, { apiKey, machines, currentTime }) {
  const nextPollAt = new Date(currentTime.getTime() + config.pollIntervalMs);
  const { rows } = await client.query(
    `INSERT INTO marketplace_key (key_hash, key_ciphertext, machine_ids, next_poll_at, last_success_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (key_hash) DO UPDATE SET
       key_ciphertext = excluded.key_ciphertext,
       machine_ids = excluded.machine_ids,
       next_poll_at = least(marketplace_key.next_poll_at, excluded.next_poll_at),
       polling_error = NULL,
       invalid_key_since = NULL
     RETURNING id`,
    [hashSecret(apiKey), cipher.encrypt(apiKey), listMachineIds(machines), nextPollAt, currentTime],
  );
  return rows[0].id;
}

async function upsertRegistration(client, { cipher }, input) {
  const { subscription, existing, pushToken, currentTime } = input;
  const subscriptionValues = subscription
    ? [
        input.proofOfPurchase.store,
        cipher.encrypt(JSON.stringify(subscription.reference)),
        getNextCheckTime(subscription.entitledUntil, currentTime),
        null,
        input.subscriptionHash,
      ]
    : [
        existing.store,
        existing.subscription_ciphertext,
        existing.next_subscription_check_at,
        existing.store_unavailable_since,
        existing.subscription_hash,
      ];
  const { rows } = await client.query(
    `INSERT INTO registration (installation_hash, key_id, saved_at, platform, apns_environment,
       push_token_hash, push_token_ciphertext, alert_settings, alert_state,
       store, subscription_ciphertext, next_subscription_check_at, store_unavailable_since,
       subscription_hash, fcm_message_type)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (installation_hash) DO UPDATE SET
       key_id = $2, saved_at = $3, platform = $4, apns_environment = $5, push_token_hash = $6,
       push_token_ciphertext = $7, alert_settings = $8, alert_state = $9, store = $10,
       subscription_ciphertext = $11, next_subscription_check_at = $12,
       store_unavailable_since = $13, subscription_hash = $14, fcm_message_type = $15,
       delivery_error = NULL, delivery_error_at = NULL, revision = registration.revision + 1
     RETURNING id`,
    [
      input.installationHash,
      input.keyId,
      currentTime,
      input.platform,
      input.apnsEnvironment ?? 'production',
      hashSecret(pushToken),
      cipher.encrypt(pushToken),
      JSON.stringify(input.alertSettings),
      JSON.stringify(input.alertState),
      ...subscriptionValues,
      input.fcmMessageType ?? 'notification',
    ],
  );
  return rows[0].id;
}

// The key check is the first report, so a change before the first poll is not missed.
async function setBaseline(client, input) {
  const { registrationId, alertState, alertSettings, machines, currentTime } = input;
  const { alertStateJson, events, pushes } = evaluateRegistration({
    registrationId,
    previousState: alertState,
    alertSettings,
    machines,
    currentTime,
  });
  await client.query('UPDATE registration SET alert_state = $2 WHERE id = $1', [
    registrationId,
    alertStateJson,
  ]);
  await insertEvents(client, events);
  await enqueuePushes(client, pushes);
}
