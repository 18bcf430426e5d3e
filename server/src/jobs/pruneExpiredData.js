/** @import { Services } from '../createServices.js' */
import { DAY_MS, getUtcDate, MINUTE_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { endRegistrations } from '../registrations/deleteRegistrations.js';
import { eraseHistories, eraseUnlistedMachines } from '../registrations/eraseHistory.js';

const EVENT_RETENTION_MS = 90 * DAY_MS;
const HOURLY_HISTORY_RETENTION_MS = 35 * DAY_MS;
const ENDED_REGISTRATION_RETENTION_MS = 90 * DAY_MS;
const UPTIME_RETENTION_MONTHS = 24;
const UNSAMPLED_MACHINE_RETENTION_MS = 30 * DAY_MS;
const INVALID_TOKEN_RETENTION_MS = 30 * DAY_MS;
// These statements scan whole tables, so they need longer than the pool's default.
const QUERY_TIMEOUT_MS = 15 * MINUTE_MS;

/**
 * Deletes the data that is past its retention, and completes erasures that were interrupted.
 * @param {Pick<Services, 'pool' | 'clock'>} services
 * @returns {Promise<void>}
 */
export async function pruneExpiredData({ pool, clock }) {
  const currentTime = clock.now();
  const getCutoff = (retentionMs) => new Date(currentTime.getTime() - retentionMs);
  const runQuery = (text, values) => pool.query({ text, values, query_timeout: QUERY_TIMEOUT_MS });

  await runQuery('DELETE FROM machine_event WHERE occurred_at < $1', [
    getCutoff(EVENT_RETENTION_MS),
  ]);
  await runQuery('DELETE FROM machine_hours WHERE date < $1', [
    getUtcDate(getCutoff(HOURLY_HISTORY_RETENTION_MS)),
  ]);
  // Whole months only: a partly deleted month would report a wrong percentage.
  await runQuery(
    `DELETE FROM uptime_day
     WHERE date < date_trunc('month', $1::timestamp) - make_interval(months => $2)`,
    [getUtcDate(currentTime), UPTIME_RETENTION_MONTHS],
  );

  const { rows: endedRegistrations } = await runQuery(
    `UPDATE ended_registration SET installation_hash = NULL, push_token_hash = NULL
     WHERE installation_hash IS NULL OR ended_at < $1 RETURNING id, machine_ids AS "machineIds"`,
    [getCutoff(ENDED_REGISTRATION_RETENTION_MS)],
  );
  await eraseHistories(pool, endedRegistrations);
  const { rows: unsampledMachines } = await runQuery(
    'SELECT machine_id AS id FROM uptime_day GROUP BY machine_id HAVING max(date) < $1',
    [getUtcDate(getCutoff(UNSAMPLED_MACHINE_RETENTION_MS))],
  );
  await eraseUnlistedMachines(
    pool,
    unsampledMachines.map(({ id }) => id),
  );

  const { rows: registrations } = await runQuery(
    `SELECT id, revision FROM registration
     WHERE delivery_error = 'invalid_token' AND delivery_error_at < $1`,
    [getCutoff(INVALID_TOKEN_RETENTION_MS)],
  );
  await runTransaction(pool, (client) => endRegistrations(client, { registrations, currentTime }));
}
