/** @import { HistoryRange } from '@rackyield/core' */
import { buildFleetHistory, DAY_MS, getHistoryAxis, getUtcDate, HOUR_MS } from '@rackyield/core';
import { queryByMachine } from '../database/queryByMachine.js';
import { REMAINING_DAYS_SQL, ROLLUPS_SQL } from '../uptime/uptimeSql.js';
import { createStartMsSql, HOURLY_TOTALS_SQL } from './historySql.js';

const MAX_DAYS_PER_MONTH = 31;
// Leaves most of the pool's connections to other requests.
const MAX_PARTITION_COUNT = 4;

// PostgreSQL builds the object of latest models once, and only if a row needs it.
const GPU_NAME_SQL = `coalesce(gpu_name, (
  SELECT jsonb_object_agg(listed_id, (
    SELECT gpu_name FROM uptime_day WHERE machine_id = listed_id AND gpu_name IS NOT NULL
    ORDER BY date DESC LIMIT 1))
  FROM unnest($1::text[]) AS listed_id) ->> machine_id)`;

// One sum per subscript takes less than half the time of a row per element.
const createDaySumsSql = (column) =>
  Array.from({ length: MAX_DAYS_PER_MONTH }, (_, index) => `sum(${column}[${index + 1}])`).join();

// Each row has the sums of one GPU model in consecutive intervals, the first of which starts at
// `startMs`.
const createSumsSql = ({ source, startMs, rented, known }) => `
  SELECT ${GPU_NAME_SQL} AS "gpuName", ${startMs} AS "startMs",
    json_build_array(${rented}) AS "rentedSlotSums", json_build_array(${known}) AS "knownSlotSums"
  FROM (${source}) AS source GROUP BY 1, 2`;

const ONE_INTERVAL_SUMS = { rented: 'sum(rented_slot_sum)', known: 'sum(known_slot_sum)' };
const HOUR_SUMS_SQL = createSumsSql({
  source: `SELECT * FROM (${HOURLY_TOTALS_SQL}) AS totals
    WHERE machine_id = ANY ($1) AND date BETWEEN $2 AND $3`,
  startMs: 'start_ms',
  ...ONE_INTERVAL_SUMS,
});
const DAY_SUMS_SQL = createSumsSql({
  source: REMAINING_DAYS_SQL,
  startMs: createStartMsSql('date'),
  ...ONE_INTERVAL_SUMS,
});
const ROLLUP_SUMS_SQL = createSumsSql({
  source: ROLLUPS_SQL,
  startMs: createStartMsSql('month'),
  rented: createDaySumsSql('rented_slot_sums'),
  known: createDaySumsSql('known_slot_sums'),
});

const SUMS_SQL_BY_STEP = {
  [HOUR_MS]: HOUR_SUMS_SQL,
  [DAY_MS]: `${ROLLUP_SUMS_SQL} UNION ALL ${DAY_SUMS_SQL}`,
};

/**
 * Reads the occupancy of the given machines, by GPU model. A day that was recorded
 * without a model counts towards the machine's latest one.
 * @param {import('pg').Pool} pool
 * @param {{ machineIds: string[], range: HistoryRange, currentTime: Date }} query
 * @returns {Promise<ReturnType<typeof buildFleetHistory>>}
 */
export async function readFleetHistory(pool, { machineIds, range, currentTime }) {
  const axis = getHistoryAxis({ range, isFleet: true, currentTime });
  const rows = await queryByMachine(pool, {
    text: SUMS_SQL_BY_STEP[axis.stepMs],
    values: [machineIds, getUtcDate(new Date(axis.startsAt)), getUtcDate(currentTime)],
    maxPartitionCount: MAX_PARTITION_COUNT,
  });
  return buildFleetHistory(axis, rows);
}
