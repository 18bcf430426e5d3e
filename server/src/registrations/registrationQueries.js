/**
 * @import { AlertSettings, AlertState } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */

/**
 * @typedef {object} StoredRegistration
 * @property {string} id
 * @property {string} keyId
 * @property {Buffer} keyHash
 * @property {Buffer} pushTokenCiphertext
 * @property {AlertSettings} alertSettings
 * @property {Date} lastSuccessfulPollAt
 * @property {string | null} pollingError
 * @property {boolean} isMarketplaceRejectingKeys
 * @property {'invalid_token' | 'rejected' | null} deliveryError
 */

/**
 * Reads an installation's registration.
 * @param {Database} database
 * @param {Buffer} installationHash
 * @returns {Promise<StoredRegistration | undefined>}
 */
export async function findRegistration(database, installationHash) {
  const { rows } = await database.query(
    `SELECT registration.id, key_id AS "keyId", key_hash AS "keyHash",
       push_token_ciphertext AS "pushTokenCiphertext",
       alert_settings AS "alertSettings", last_success_at AS "lastSuccessfulPollAt",
       polling_error AS "pollingError", delivery_error AS "deliveryError",
       EXISTS (SELECT FROM marketplace_fault WHERE symptom = 'invalid_key')
         AS "isMarketplaceRejectingKeys"
     FROM registration JOIN marketplace_key ON marketplace_key.id = key_id
     WHERE installation_hash = $1`,
    [installationHash],
  );
  return rows[0];
}

/**
 * Reads a registration's alert state.
 * @param {Database} database
 * @param {string} registrationId
 * @returns {Promise<AlertState | null>}
 */
export async function readAlertState(database, registrationId) {
  const { rows } = await database.query('SELECT alert_state FROM registration WHERE id = $1', [
    registrationId,
  ]);
  return rows[0]?.alert_state ?? null;
}

/**
 * Lists the machines of a registration, including absent ones that its state still tracks.
 * @param {Database} database
 * @param {string} registrationId
 * @returns {Promise<string[]>}
 */
export async function listRegisteredMachineIds(database, registrationId) {
  const { rows } = await database.query(
    'SELECT machine_id FROM registration_machine WHERE registration_id = $1 ORDER BY machine_id',
    [registrationId],
  );
  return rows.map((row) => row.machine_id);
}

/**
 * Finds the machines whose data an installation may read: those of its registration or, without
 * one, those of the registration that ended last, up to `endedAt`. The ids are sorted.
 * @param {Database} database
 * @param {Buffer} installationHash
 * @returns {Promise<{ machineIds: string[], endedAt: Date | null } | undefined>}
 */
export async function findReadableMachines(database, installationHash) {
  const { rows } = await database.query(
    `SELECT id, NULL AS "endedAt", ARRAY(
       SELECT machine_id FROM registration_machine WHERE registration_id = registration.id
       ORDER BY machine_id) AS "machineIds"
     FROM registration WHERE installation_hash = $1
     UNION ALL
     SELECT id, ended_at, ARRAY(SELECT unnest(machine_ids) ORDER BY 1)
     FROM ended_registration WHERE installation_hash = $1
     ORDER BY "endedAt" DESC NULLS FIRST, id DESC LIMIT 1`,
    [installationHash],
  );
  return rows[0];
}
