/**
 * @import { NoticeKind } from '@rackyield/core'
 * @import { PoolClient } from 'pg'
 * @import { Services } from '../createServices.js'
 */
import { createNoticeMessage } from '@rackyield/core';
import { runTransaction, toColumns } from '../database/pool.js';
import { createPush, enqueuePushes } from '../push/enqueuePushes.js';
import { cancelFinalPushes, DESTINATION_SQL } from '../push/pushQueries.js';
import { eraseHistories } from './eraseHistory.js';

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
 * Deletes registrations and the keys that lose their last one, and keeps their history. A
 * registration that was saved again since it was read stays.
 * @param {PoolClient} client In a transaction.
 * @param {{ registrations: RegistrationVersion[], currentTime: Date }} input
 * @returns {Promise<object[]>} The deleted rows.
 */
export async function endRegistrations(client, { registrations, currentTime }) {
  if (registrations.length === 0) return [];
  const [ids, revisions] = toColumns(registrations, ['id', 'revision']);
  await lockKeys(client, ids);
  // All parts of a statement read one snapshot, so the view still has the deleted registrations.
  const { rows } = await client.query(
    `WITH deleted AS (
       DELETE FROM registration USING unnest($1::bigint[], $2::int[]) AS target (id, revision)
       WHERE registration.id = target.id
         AND (target.revision IS NULL OR registration.revision = target.revision)
       RETURNING registration.*
     ), kept AS (
       INSERT INTO ended_registration (id, installation_hash, push_token_hash, machine_ids, ended_at)
       SELECT id, installation_hash, push_token_hash,
         ARRAY(SELECT machine_id FROM registration_machine WHERE registration_id = deleted.id), $3
       FROM deleted
     )
     SELECT id, key_id AS "keyId", alert_settings AS "alertSettings",
       alert_state AS "alertState", ${DESTINATION_SQL} AS destination
     FROM deleted`,
    [ids, revisions, currentTime],
  );
  await deleteUnusedKeys(
    client,
    rows.map(({ keyId }) => keyId),
  );
  return rows;
}

/**
 * Ends registrations and enqueues one last push to each that says why.
 * @param {PoolClient} client In a transaction.
 * @param {{ registrations: RegistrationVersion[], kind: NoticeKind, currentTime: Date }} input
 * @returns {Promise<number>} How many registrations ended.
 */
export async function dropRegistrations(client, { registrations, kind, currentTime }) {
  const deletedRows = await endRegistrations(client, { registrations, currentTime });
  const pushes = deletedRows.map(({ id, alertSettings, alertState, destination }) =>
    createPush({
      registrationId: id,
      destination,
      message: createNoticeMessage({ kind, alertSettings, alertState, currentTime }),
      currentTime,
    }),
  );
  await enqueuePushes(client, pushes);
  return deletedRows.length;
}

/**
 * Ends an installation's registration, if it has one, and erases the history of all that it had.
 * The history is deleted after the commit, because polls wait for the key's lock.
 * @param {Pick<Services, 'pool' | 'clock'>} services
 * @param {Buffer} installationHash
 * @param {{ keepHistory: boolean }} options
 * @returns {Promise<void>}
 */
export async function deleteInstallation({ pool, clock }, installationHash, { keepHistory }) {
  const erasedRegistrations = await runTransaction(pool, async (client) => {
    const { rows: registrations } = await client.query(
      'SELECT id, NULL AS revision FROM registration WHERE installation_hash = $1',
      [installationHash],
    );
    await endRegistrations(client, { registrations, currentTime: clock.now() });
    await cancelFinalPushes(client, installationHash);
    if (keepHistory) return [];
    const { rows } = await client.query(
      `UPDATE ended_registration SET installation_hash = NULL, push_token_hash = NULL
       WHERE installation_hash = $1 RETURNING id, machine_ids AS "machineIds"`,
      [installationHash],
    );
    return rows;
  });
  await eraseHistories(pool, erasedRegistrations);
}
