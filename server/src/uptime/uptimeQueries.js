/**
 * @import { Machine, UptimeMeasurement } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */
import { getUptimeSlot, measureUptime } from '@rackyield/core';
import { toColumns } from '../database/pool.js';

/** @typedef {UptimeMeasurement & { machineId: string, date: string, slotIndex: number }} UptimeSample */

/**
 * Returns a sample for each machine that the list shows to be online or offline.
 * @param {Machine[]} machines
 * @param {Date} sampleTime
 * @returns {UptimeSample[]}
 */
export function createUptimeSamples(machines, sampleTime) {
  const { date, slotIndex } = getUptimeSlot(sampleTime);
  return machines.flatMap((machine) => {
    const measurement = measureUptime(machine);
    return measurement ? [{ machineId: machine.id, date, slotIndex, ...measurement }] : [];
  });
}

/**
 * Adds samples to the daily totals. A sample in a slot that already has one is ignored.
 * @param {Database} database
 * @param {UptimeSample[]} samples
 * @returns {Promise<void>}
 */
export async function addUptimeSamples(database, samples) {
  if (samples.length === 0) return;
  // Two keys can list one machine. DISTINCT ON keeps one sample per row, as ON CONFLICT requires,
  // and the fixed order keeps concurrent writers from deadlocking.
  await database.query(
    `INSERT INTO uptime_day AS day (machine_id, date, last_slot_index, total_samples,
       online_samples, occupancy_samples, rented_slot_sum, known_slot_sum)
     SELECT DISTINCT ON (machine_id COLLATE "C", date)
       machine_id, date, slot_index, 1, is_online::int, (known_count > 0)::int, rented_count, known_count
     FROM unnest($1::text[], $2::date[], $3::int[], $4::boolean[], $5::int[], $6::int[])
       AS sample (machine_id, date, slot_index, is_online, rented_count, known_count)
     ORDER BY machine_id COLLATE "C", date, slot_index DESC
     ON CONFLICT (machine_id, date) DO UPDATE SET
       last_slot_index = excluded.last_slot_index,
       total_samples = day.total_samples + 1,
       online_samples = day.online_samples + excluded.online_samples,
       occupancy_samples = day.occupancy_samples + excluded.occupancy_samples,
       rented_slot_sum = day.rented_slot_sum + excluded.rented_slot_sum,
       known_slot_sum = day.known_slot_sum + excluded.known_slot_sum
     WHERE excluded.last_slot_index > day.last_slot_index`,
    toColumns(samples, [
      'machineId',
      'date',
      'slotIndex',
      'isOnline',
      'rentedSlotCount',
      'knownSlotCount',
    ]),
  );
}

/**
 * Reads one month of the machines that a key lists, as the JSON text of the API's `MonthlyUptime`.
 * A large fleet has megabytes of it, so PostgreSQL's text is passed on without being parsed.
 * @param {Database} database
 * @param {{ keyId: string, month: string, machineId?: string }} query `month` is `YYYY-MM`.
 * @returns {Promise<string>}
 */
export async function readMonthlyUptimeJson(database, { keyId, month, machineId }) {
  const { rows } = await database.query(
    `SELECT json_build_object('machineId', listed.machine_id, 'days', month.days)::text AS json
     FROM marketplace_key, unnest(machine_ids) AS listed (machine_id), LATERAL (
       SELECT json_agg(day) AS days FROM (
         SELECT date, online_samples AS "onlineSamples", total_samples AS "totalSamples",
           occupancy_samples AS "occupancySamples", rented_slot_sum AS "rentedSlotSum",
           known_slot_sum AS "knownSlotSum"
         FROM uptime_day
         WHERE machine_id = listed.machine_id
           AND date >= $2::date AND date < ($2::date + interval '1 month')::date
         ORDER BY date) AS day) AS month
     WHERE id = $1 AND ($3::text IS NULL OR listed.machine_id = $3) AND month.days IS NOT NULL`,
    [keyId, `${month}-01`, machineId],
  );
  return `{"month":${JSON.stringify(month)},"machines":[${rows.map(({ json }) => json).join()}]}`;
}
