/**
 * @import { HistoryRange } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */
import { buildMachineHistory, DAY_MS, getHistoryAxis, getUtcDate, HOUR_MS } from '@rackyield/core';
import { createStartMsSql, HOURLY_TOTALS_SQL } from './historySql.js';

const TOTALS_SQL_BY_STEP = {
  [DAY_MS]: `SELECT *, ${createStartMsSql('date')} AS start_ms FROM uptime_day`,
  [HOUR_MS]: HOURLY_TOTALS_SQL,
};

/**
 * Reads one machine's history. A machine that is not in `machineIds` has only gaps.
 * @param {Database} database
 * @param {{ machineIds: string[], machineId: string, range: HistoryRange, currentTime: Date }} query
 * @returns {Promise<ReturnType<typeof buildMachineHistory>>}
 */
export async function readMachineHistory(database, { machineIds, machineId, range, currentTime }) {
  const axis = getHistoryAxis({ range, currentTime });
  if (!machineIds.includes(machineId)) return buildMachineHistory(axis, []);
  const { rows } = await database.query(
    `SELECT start_ms AS "startMs", total_samples AS "totalSamples",
       online_samples AS "onlineSamples", occupancy_samples AS "occupancySamples",
       rented_slot_sum AS "rentedSlotSum", known_slot_sum AS "knownSlotSum",
       temp_samples AS "tempSamples", temp_sum AS "tempSum", max_temp_c AS "maxTempC",
       reliability, price_per_hour AS "pricePerHour"
     FROM (${TOTALS_SQL_BY_STEP[axis.stepMs]}) AS totals
     WHERE machine_id = $1 AND date >= $2`,
    [machineId, getUtcDate(new Date(axis.startsAt))],
  );
  return buildMachineHistory(axis, rows);
}
