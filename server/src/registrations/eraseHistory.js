/** @import { Pool } from 'pg' */
import { MINUTE_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';

// Each statement is its own short transaction, so no poll or push waits long for a row lock.
const EVENT_BATCH_SIZE = 5000;
const MACHINE_BATCH_SIZE = 10;
// The search for unlisted machines reads every registration.
const SCAN_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Deletes ended registrations with their events and their machines' data. If it is interrupted,
 * `pruneExpiredData` runs it again.
 * @param {Pool} pool
 * @param {{ id: string, machineIds: string[] }[]} endedRegistrations Their hashes must be null.
 * @returns {Promise<void>}
 */
export async function eraseHistories(pool, endedRegistrations) {
  for (const { id } of endedRegistrations) await eraseEvents(pool, id);
  await eraseUnlistedMachines(
    pool,
    endedRegistrations.flatMap(({ machineIds }) => machineIds),
  );
  await pool.query('DELETE FROM ended_registration WHERE id = ANY ($1)', [
    endedRegistrations.map(({ id }) => id),
  ]);
}

/**
 * Deletes all data of those machines that no registration lists, whether active or ended.
 * @param {Pool} pool
 * @param {string[]} machineIds
 * @returns {Promise<void>}
 */
export async function eraseUnlistedMachines(pool, machineIds) {
  if (machineIds.length === 0) return;
  const { rows } = await pool.query({
    text: `SELECT unnest($1::text[]) AS id
      EXCEPT SELECT machine_id FROM registration_machine
      EXCEPT SELECT unnest(machine_ids) FROM ended_registration WHERE installation_hash IS NOT NULL`,
    values: [machineIds],
    query_timeout: SCAN_TIMEOUT_MS,
  });
  for (let index = 0; index < rows.length; index += MACHINE_BATCH_SIZE) {
    const batch = rows.slice(index, index + MACHINE_BATCH_SIZE).map(({ id }) => id);
    // The machine's other history tables cascade from this one. `rollUpUptime` locks them in the
    // opposite order, so this needs the transaction's retry after a deadlock.
    await runTransaction(pool, (client) =>
      client.query('DELETE FROM uptime_day WHERE machine_id = ANY ($1)', [batch]),
    );
  }
}

async function eraseEvents(pool, registrationId) {
  let result;
  do {
    result = await pool.query(
      `DELETE FROM machine_event WHERE ctid = ANY (ARRAY(
         SELECT ctid FROM machine_event WHERE registration_id = $1 LIMIT $2))`,
      [registrationId, EVENT_BATCH_SIZE],
    );
  } while (result.rowCount > 0);
}
