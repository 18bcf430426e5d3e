/**
 * @import { HistoryRange } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */
import {
  buildFleetHistory,
  buildMachineHistory,
  DAY_MS,
  getHistoryAxis,
  HOUR_MS,
} from '@rackyield/core';
import { queryByMachine } from '../database/queryByMachine.js';

// Both have the columns of uptime_day, and `start_ms`.
const TOTALS_SQL_BY_STEP = {
  [DAY_MS]: `SELECT *, (date - '1970-01-01')::float8 * ${DAY_MS} AS start_ms FROM uptime_day`,
  [HOUR_MS]: `
    SELECT machine_id, date, gpu_name,
      (date - '1970-01-01')::float8 * ${DAY_MS} + hour * ${HOUR_MS} AS start_ms,
      hours.total_samples[hour], hours.online_samples[hour], hours.occupancy_samples[hour],
      hours.rented_slot_sum[hour], hours.known_slot_sum[hour], hours.temp_samples[hour],
      hours.temp_sum[hour], hours.max_temp_c[hour], hours.reliability[hour],
      hours.price_per_hour[hour]
    FROM machine_hours AS hours JOIN uptime_day USING (machine_id, date),
      generate_series(0, 23) AS hour
    WHERE hours.total_samples[hour] IS NOT NULL`,
};

// An object by machine id, which PostgreSQL builds once, and only if a row needs it.
const LATEST_GPU_NAMES_SQL = `
  SELECT jsonb_object_agg(listed_id, (
    SELECT gpu_name FROM uptime_day WHERE machine_id = listed_id AND gpu_name IS NOT NULL
    ORDER BY date DESC LIMIT 1))
  FROM unnest($1::text[]) AS listed_id`;

const getStartDate = (axis) => axis.startsAt.slice(0, 10);

/**
 * Reads one machine's history. A machine that is not in `machineIds` has only gaps.
 * @param {Database} database
 * @param {{ machineIds: string[], machineId: string, range: HistoryRange, currentTime: Date }} query
 * @returns {Promise<ReturnType<typeof buildMachineHistory>>}
 */
export async function readMachineHistory(database, { machineIds, machineId, range, currentTime }) {
  const axis = getHistoryAxis({ range, currentTime });
  const { rows } = await database.query(
    `SELECT start_ms AS "startMs", total_samples AS "totalSamples",
       online_samples AS "onlineSamples", occupancy_samples AS "occupancySamples",
       rented_slot_sum AS "rentedSlotSum", known_slot_sum AS "knownSlotSum",
       temp_samples AS "tempSamples", temp_sum AS "tempSum", max_temp_c AS "maxTempC",
       reliability, price_per_hour AS "pricePerHour"
     FROM (${TOTALS_SQL_BY_STEP[axis.stepMs]}) AS totals
     WHERE machine_id = $2 AND date >= $3 AND $2 = ANY ($1::text[])`,
    [machineIds, machineId, getStartDate(axis)],
  );
  return buildMachineHistory(axis, rows);
}

/**
 * Reads the occupancy of the given machines, by GPU model. A day that was recorded
 * without a model counts towards the machine's latest one.
 * @param {import('pg').Pool} pool
 * @param {{ machineIds: string[], range: HistoryRange, currentTime: Date }} query
 * @returns {Promise<ReturnType<typeof buildFleetHistory>>}
 */
export async function readFleetHistory(pool, { machineIds, range, currentTime }) {
  const axis = getHistoryAxis({ range, isFleet: true, currentTime });
  const rows = await queryByMachine(
    pool,
    `SELECT coalesce(gpu_name, (${LATEST_GPU_NAMES_SQL}) ->> machine_id) AS "gpuName",
       start_ms AS "startMs", sum(rented_slot_sum)::int AS "rentedSlotSum",
       sum(known_slot_sum)::int AS "knownSlotSum"
     FROM (${TOTALS_SQL_BY_STEP[axis.stepMs]}) AS totals
     WHERE machine_id = ANY ($1) AND date >= $2 GROUP BY 1, 2`,
    [machineIds, getStartDate(axis)],
  );
  return buildFleetHistory(axis, rows);
}
