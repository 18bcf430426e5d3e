/**
 * @import { AlertSettings, AlertState } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */

/**
 * @typedef {object} StoredRegistration
 * @property {string} id
 * @property {string} keyId
 * @property {Buffer} keyHash
 * @property {AlertSettings} alertSettings
 * @property {Date} lastSuccessfulPollAt
 * @property {string | null} pollingError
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
       alert_settings AS "alertSettings", last_success_at AS "lastSuccessfulPollAt",
       polling_error AS "pollingError", delivery_error AS "deliveryError"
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
