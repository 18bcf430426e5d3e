/** SQL fragments that a machine's history and the fleet's share. */
import { DAY_MS, HOUR_MS } from '@rackyield/core';

/**
 * Returns the expression for the start of a UTC day, in epoch milliseconds.
 * @param {string} dateSql
 * @returns {string}
 */
export function createStartMsSql(dateSql) {
  return `(${dateSql} - '1970-01-01')::float8 * ${DAY_MS}`;
}

/** One row per machine and sampled hour, with the columns of `uptime_day` and `start_ms`. */
export const HOURLY_TOTALS_SQL = `
  SELECT machine_id, date, gpu_name, ${createStartMsSql('date')} + hour * ${HOUR_MS} AS start_ms,
    hours.total_samples[hour], hours.online_samples[hour], hours.occupancy_samples[hour],
    hours.rented_slot_sum[hour], hours.known_slot_sum[hour], hours.temp_samples[hour],
    hours.temp_sum[hour], hours.max_temp_c[hour], hours.reliability[hour],
    hours.price_per_hour[hour]
  FROM machine_hours AS hours JOIN uptime_day USING (machine_id, date),
    generate_series(0, 23) AS hour
  WHERE hours.total_samples[hour] IS NOT NULL`;
