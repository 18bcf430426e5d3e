/**
 * @import { NoticeKind } from '@rackyield/core'
 * @import { PoolClient } from 'pg'
 */
import { createNoticeMessage } from '@rackyield/core';
import { runTransaction, toColumns } from '../database/pool.js';
import { createPush, enqueuePushes } from '../push/enqueuePushes.js';

/**
 * A registration as it was read. A null `revision` matches any.
 * @typedef {{ id: string, revision: number | null }} RegistrationVersion
 */

/**
 * Locks the keys of the given registrations. Every transaction locks a key before its
 * registrations, so two cannot each delete one of a key's last two and leave the key behind.
 * @param {PoolClient} client
 * @param {string[]} registrationIds
 * @returns {Promise<void>}
 */
export async function lockKeys(client, registrationIds) {
  await client.query(
    `SELECT FROM marketplace_key
     WHERE id IN (SELECT key_id FROM registration WHERE id = ANY ($1)) ORDER BY id FOR UPDATE`,
    [registrationIds],
  );
}

/**
 * Deletes those of the locked keys that have no registration.
 * @param {PoolClient} client
 * @param {string[]} keyIds
 * @returns {Promise<void>}
 */
export async function deleteUnusedKeys(client, keyIds) {
  await client.query(
    `DELETE FROM marketplace_key
     WHERE id = ANY ($1) AND NOT EXISTS (SELECT FROM registration WHERE key_id = marketplace_key.id)`,
    [keyIds],
  );
}

/**
 * Deletes registrations with their state and events, and the keys that lose their last one. A
 * registration that was saved again since it was read is kept.
 * @param {PoolClient} client In a transaction.
 * @param {RegistrationVersion[]} registrations
 * @returns {Promise<object[]>} The deleted rows.
 */
export async function deleteRegistrations(client, registrations) {
  if (registrations.length === 0) return [];
  const [ids, revisions] = toColumns(registrations, ['id', 'revision']);
  await lockKeys(client, ids);
  const { rows } = await client.query(
    `DELETE FROM registration USING unnest($1::bigint[], $2::int[]) AS target (id, revision)
     WHERE registration.id = target.id
       AND (target.revision IS NULL OR registration.revision = target.revision)
     RETURNING registration.id, key_id AS "keyId", alert_settings AS "alertSettings", platform,
       apns_environment AS "apnsEnvironment",
       encode(push_token_ciphertext, 'base64') AS "pushTokenCiphertext"`,
    [ids, revisions],
  );
  await deleteUnusedKeys(
    client,
    rows.map(({ keyId }) => keyId),
  );
  return rows;
}

/**
 * Deletes an installation's registration, if it has one.
 * @param {import('pg').Pool} pool
 * @param {Buffer} installationHash
 * @returns {Promise<void>}
 */
export async function deleteInstallation(pool, installationHash) {
  await runTransaction(pool, async (client) => {
    const { rows } = await client.query(
      'SELECT id, NULL AS revision FROM registration WHERE installation_hash = $1',
      [installationHash],
    );
    await deleteRegistrations(client, rows);
  });
}

/**
 * Deletes registrations and enqueues one last push to each that says why.
 * @param {PoolClient} client In a transaction.
 * @param {import('pg-boss')} jobQueue
 * @param {{ registrations: RegistrationVersion[], kind: NoticeKind, currentTime: Date }} input
 * @returns {Promise<void>}
 */
export async function dropRegistrations(client, jobQueue, { registrations, kind, currentTime }) {
  const deletedRows = await deleteRegistrations(client, registrations);
  const pushes = deletedRows.map(
    ({ id, alertSettings, platform, apnsEnvironment, pushTokenCiphertext }) =>
      createPush({
        registrationId: id,
        destination: { platform, apnsEnvironment, pushTokenCiphertext },
        message: createNoticeMessage({ kind, alertSettings, currentTime }),
        currentTime,
      }),
  );
  await enqueuePushes(client, jobQueue, pushes);
}
