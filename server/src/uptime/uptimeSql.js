/**
 * SQL fragments that writing and reading `uptime_rollup` share. In each query, `$1` is an array of
 * machine ids, and `$2` and `$3` are the first and the last date.
 */
import { UPTIME_SLOTS_PER_DAY } from '@rackyield/core';

/** The rows of `uptime_rollup` that end in the range. The earliest can start before it. */
export const ROLLUPS_SQL = `
  SELECT * FROM uptime_rollup
  WHERE machine_id = ANY ($1) AND last_date BETWEEN $2::date AND $3::date`;

/**
 * The rows of `uptime_day` in the range that `ROLLUPS_SQL` does not cover. `OFFSET 0` keeps it one
 * index scan per machine; without it the planner can run the inner subquery for every day.
 */
export const REMAINING_DAYS_SQL = `
  SELECT day.* FROM unnest($1::text[]) AS listed_id, LATERAL (
    SELECT * FROM uptime_day
    WHERE machine_id = listed_id AND date <= $3::date AND date >= greatest($2::date, (
      SELECT max(last_date) + 1 FROM uptime_rollup
      WHERE machine_id = listed_id AND last_date <= $3::date))
    OFFSET 0) AS day`;

const SLOTS_JSON_SQL = `CASE WHEN total_samples < ${UPTIME_SLOTS_PER_DAY}
  THEN ',"sampledSlots":' || translate(sampled_slots::text, '{})', '[]]') END`;

/**
 * Returns the expression that formats a row of `uptime_day` as the API's `UptimeDay`. Concatenation
 * takes half the time of `json_agg`. `uptime_rollup` stores the result, so a change to it
 * needs a migration that truncates that table.
 * @param {{ includeSlots?: boolean }} options
 * @returns {string}
 */
export function createDayJsonSql({ includeSlots }) {
  return `concat('{"date":"', date, '","onlineSamples":', online_samples,
    ',"totalSamples":', total_samples, ',"occupancySamples":', occupancy_samples,
    ',"rentedSlotSum":', rented_slot_sum, ',"knownSlotSum":', known_slot_sum,
    ${includeSlots ? SLOTS_JSON_SQL : 'NULL'}, '}')`;
}
