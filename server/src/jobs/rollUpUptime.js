/** @import { Services } from '../createServices.js' */
import { DAY_MS, getUtcDate } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { createDayJsonSql, REMAINING_DAYS_SQL } from '../uptime/uptimeSql.js';

/** A smaller fleet is read fast enough from `uptime_day`. */
export const MIN_ROLLUP_FLEET_SIZE = 50;
const MACHINE_BATCH_SIZE = 25;
// Yesterday can still get samples: they wait in memory while PostgreSQL is down.
const MIN_DAY_AGE_MS = 2 * DAY_MS;

const createDayArraySql = (column) =>
  `array_fill(0, ARRAY[min(date) - month]) || array_agg(${column} ORDER BY date)`;

// A date minus its row number is constant within a run of consecutive days.
const INSERT_ROLLUPS_SQL = `
  INSERT INTO uptime_rollup (machine_id, month, last_date, gpu_name, rented_slot_sums,
    known_slot_sums, days_json, days_with_slots_json)
  SELECT machine_id, month, max(date), gpu_name,
    ${createDayArraySql('rented_slot_sum')}, ${createDayArraySql('known_slot_sum')},
    string_agg(${createDayJsonSql({ includeSlots: false })}, ',' ORDER BY date),
    string_agg(${createDayJsonSql({ includeSlots: true })}, ',' ORDER BY date)
  FROM (
    SELECT *, date_trunc('month', date::timestamp)::date AS month,
      date - row_number() OVER (PARTITION BY machine_id, gpu_name ORDER BY date)::int AS run_key
    FROM (${REMAINING_DAYS_SQL}) AS remaining) AS day
  GROUP BY machine_id, month, gpu_name, run_key`;

/**
 * Copies the finished days of fleets of `MIN_ROLLUP_FLEET_SIZE` or more into `uptime_rollup`.
 * Reads give the same result whether or not it has run.
 * @param {Pick<Services, 'pool' | 'clock'>} services
 * @param {AbortSignal} [signal] Stops it between batches. The next day's run does the rest.
 * @returns {Promise<void>}
 */
export async function rollUpUptime({ pool, clock }, signal) {
  const lastDate = getUtcDate(new Date(clock.now().getTime() - MIN_DAY_AGE_MS));
  const { rows } = await pool.query(
    'SELECT DISTINCT unnest(machine_ids) AS id FROM marketplace_key WHERE cardinality(machine_ids) >= $1',
    [MIN_ROLLUP_FLEET_SIZE],
  );
  for (let index = 0; index < rows.length && !signal?.aborted; index += MACHINE_BATCH_SIZE) {
    const machineIds = rows.slice(index, index + MACHINE_BATCH_SIZE).map(({ id }) => id);
    await runTransaction(pool, (client) => extendRollups(client, machineIds, lastDate));
  }
}

// Yesterday's run ended at `lastDate` - 1. That date's month is rebuilt, so that it stays one row
// and includes any sample that was saved late.
async function extendRollups(client, machineIds, lastDate) {
  await client.query(
    `DELETE FROM uptime_rollup
     WHERE machine_id = ANY ($1) AND last_date >= date_trunc('month', ($2::date - 1)::timestamp)`,
    [machineIds, lastDate],
  );
  await client.query(INSERT_ROLLUPS_SQL, [machineIds, '-infinity', lastDate]);
}
