/** @import { Services } from '../createServices.js' */
import { DAY_MS, getUtcDate, MINUTE_MS } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { deleteRegistrations } from '../registrations/deleteRegistrations.js';

const EVENT_RETENTION_MS = 90 * DAY_MS;
const HOURLY_HISTORY_RETENTION_MS = 35 * DAY_MS;
const UPTIME_RETENTION_MONTHS = 24;
const UNSAMPLED_MACHINE_RETENTION_MS = 30 * DAY_MS;
const INVALID_TOKEN_RETENTION_MS = 30 * DAY_MS;
// These statements scan whole tables, so they need longer than the pool's default.
const QUERY_TIMEOUT_MS = 15 * MINUTE_MS;

/**
 * Deletes events, history and uninstalled apps' registrations that are past their retention.
 * @param {Pick<Services, 'pool' | 'clock'>} services
 * @returns {Promise<void>}
 */
export async function pruneExpiredData({ pool, clock }) {
  const currentTime = clock.now();
  const getCutoff = (retentionMs) => new Date(currentTime.getTime() - retentionMs);
  const deleteRows = (text, values) =>
    pool.query({ text, values, query_timeout: QUERY_TIMEOUT_MS });

  await deleteRows('DELETE FROM machine_event WHERE occurred_at < $1', [
    getCutoff(EVENT_RETENTION_MS),
  ]);
  await deleteRows('DELETE FROM machine_hours WHERE date < $1', [
    getUtcDate(getCutoff(HOURLY_HISTORY_RETENTION_MS)),
  ]);
  // Whole months only: a partly deleted month would report a wrong percentage.
  await deleteRows(
    `DELETE FROM uptime_day
     WHERE date < date_trunc('month', $1::timestamp) - make_interval(months => $2)`,
    [getUtcDate(currentTime), UPTIME_RETENTION_MONTHS],
  );
  await deleteRows(
    `DELETE FROM uptime_day WHERE machine_id IN (
       SELECT machine_id FROM uptime_day GROUP BY machine_id HAVING max(date) < $1)`,
    [getUtcDate(getCutoff(UNSAMPLED_MACHINE_RETENTION_MS))],
  );

  const { rows } = await pool.query(
    `SELECT id, revision FROM registration
     WHERE delivery_error = 'invalid_token' AND delivery_error_at < $1`,
    [getCutoff(INVALID_TOKEN_RETENTION_MS)],
  );
  await runTransaction(pool, (client) => deleteRegistrations(client, rows));
}
