/** @import { Database } from '../database/pool.js' */
import { getUtcDate } from '@rackyield/core';
import { createDayJsonSql, REMAINING_DAYS_SQL, ROLLUPS_SQL } from './uptimeSql.js';

/**
 * Reads one month of the given machines, as the JSON text of the API's `MonthlyUptime`.
 * A large fleet has megabytes of it, so PostgreSQL's text is passed on without being parsed.
 * @param {Database} database
 * @param {{ machineIds: string[], endedAt: Date | null, month: string, machineId?: string, includeSlots?: boolean }} query
 *   `month` is `YYYY-MM`. Days after `endedAt` are omitted.
 * @returns {Promise<string[]>} The text in parts. Joining them causes full garbage collections.
 */
export async function readMonthlyUptimeJson(database, query) {
  const { machineIds, endedAt, month, machineId, includeSlots } = query;
  const { rows } = await database.query(
    `SELECT machine_id, string_agg(json, ',' ORDER BY date) AS days FROM (
       SELECT machine_id, last_date, ${includeSlots ? 'days_with_slots_json' : 'days_json'}
       FROM (${ROLLUPS_SQL}) AS rollup
       UNION ALL
       SELECT machine_id, date, ${createDayJsonSql({ includeSlots })}
       FROM (${REMAINING_DAYS_SQL}) AS day
     ) AS part (machine_id, date, json)
     GROUP BY machine_id ORDER BY machine_id`,
    [
      machineId ? machineIds.filter((id) => id === machineId) : machineIds,
      `${month}-01`,
      getLastDate(month, endedAt),
    ],
  );
  const machines = rows.map(
    (row, index) =>
      `${index > 0 ? ',' : ''}{"machineId":${JSON.stringify(row.machine_id)},"days":[${row.days}]}`,
  );
  return [`{"month":${JSON.stringify(month)},"machines":[`, ...machines, ']}'];
}

function getLastDate(month, endedAt) {
  const [year, monthNumber] = month.split('-').map(Number);
  // Day 0 of the next month is the last day of this one.
  const monthEnd = new Date(Date.UTC(year, monthNumber, 0));
  return getUtcDate(endedAt && endedAt < monthEnd ? endedAt : monthEnd);
}
