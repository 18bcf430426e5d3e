/** @import { HistoryReadings, Machine, UptimeMeasurement } from '@rackyield/core' */
import {
  getUptimeSlot,
  getUtcDate,
  measureReadings,
  measureUptime,
  UPTIME_SLOTS_PER_DAY,
} from '@rackyield/core';
import { queryByMachine } from '../database/queryByMachine.js';

/** @typedef {UptimeMeasurement & HistoryReadings & { machineId: string, date: string, slotIndex: number }} UptimeSample */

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
    if (!measurement) return [];
    return [
      { machineId: machine.id, date, slotIndex, ...measurement, ...measureReadings(machine) },
    ];
  });
}

// Concatenation builds this in half the time of json_agg.
const DAY_JSON_SQL = `concat('{"date":"', date, '","onlineSamples":', online_samples,
  ',"totalSamples":', total_samples, ',"occupancySamples":', occupancy_samples,
  ',"rentedSlotSum":', rented_slot_sum, ',"knownSlotSum":', known_slot_sum,
  CASE WHEN $3 AND total_samples < ${UPTIME_SLOTS_PER_DAY}
    THEN ',"sampledSlots":' || translate(sampled_slots::text, '{})', '[]]') END, '}')`;

/**
 * Reads one month of the given machines, as the JSON text of the API's `MonthlyUptime`.
 * A large fleet has megabytes of it, so PostgreSQL's text is passed on without being parsed.
 * @param {import('pg').Pool} pool
 * @param {{ machineIds: string[], endedAt: Date | null, month: string, machineId?: string, includeSlots?: boolean }} query
 *   `month` is `YYYY-MM`. Days after `endedAt` are omitted.
 * @returns {Promise<string[]>} The text in parts. Joining them causes full garbage collections.
 */
export async function readMonthlyUptimeJson(pool, query) {
  const { machineIds, endedAt, month, machineId, includeSlots } = query;
  const rows = await queryByMachine(
    pool,
    `SELECT machine_id, string_agg(${DAY_JSON_SQL}, ',' ORDER BY date) AS days FROM uptime_day
     WHERE machine_id = ANY ($1) AND date <= $4::date
       AND date >= $2::date AND date < ($2::date + interval '1 month')::date
     GROUP BY machine_id ORDER BY machine_id`,
    [
      machineId ? machineIds.filter((id) => id === machineId) : machineIds,
      `${month}-01`,
      includeSlots === true,
      endedAt ? getUtcDate(endedAt) : 'infinity',
    ],
  );
  const machines = rows.map(
    (row, index) =>
      `${index > 0 ? ',' : ''}{"machineId":${JSON.stringify(row.machine_id)},"days":[${row.days}]}`,
  );
  return [`{"month":${JSON.stringify(month)},"machines":[`, ...machines, ']}'];
}
