import { getUtcDate } from '@rackyield/core';
import { queryByMachine } from '../database/queryByMachine.js';
import { createDayJsonSql } from './uptimeSql.js';

// With more, the rows arrive faster than one process reads them.
const MAX_PARTITION_COUNT = 2;

// Each machine's rollups from date `$2` to date `$3`, followed by its later days. Without a sort
// over all machines, PostgreSQL sends each row while it builds the next.
const createMonthSql = (includeSlots) => `
  SELECT listed_id AS machine_id, concat_ws(',', rollups.json, days.json) AS days
  FROM unnest($1::text[]) AS listed_id, LATERAL (
    SELECT max(last_date) AS last_date,
      string_agg(${includeSlots ? 'days_with_slots_json' : 'days_json'}, ',' ORDER BY last_date) AS json
    FROM uptime_rollup WHERE machine_id = listed_id AND last_date BETWEEN $2 AND $3
  ) AS rollups, LATERAL (
    SELECT string_agg(${createDayJsonSql({ includeSlots })}, ',' ORDER BY date) AS json
    FROM uptime_day
    WHERE machine_id = listed_id AND date BETWEEN coalesce(rollups.last_date + 1, $2) AND $3
  ) AS days
  WHERE rollups.json IS NOT NULL OR days.json IS NOT NULL`;

/**
 * Reads one month of the given machines, as the JSON text of the API's `MonthlyUptime`.
 * A large fleet has megabytes of it, so PostgreSQL's text is passed on without being parsed.
 * @param {import('pg').Pool} pool
 * @param {{ machineIds: string[], endedAt: Date | null, month: string, machineId?: string, includeSlots?: boolean }} query
 *   `month` is `YYYY-MM`. Days after `endedAt` are omitted.
 * @returns {Promise<string[]>} The text in parts. Joining them would copy it once more.
 */
export async function readMonthlyUptimeJson(pool, query) {
  const { machineIds, endedAt, month, machineId, includeSlots } = query;
  const rows = await queryByMachine(pool, {
    text: createMonthSql(includeSlots),
    values: [
      machineId ? machineIds.filter((id) => id === machineId) : machineIds,
      `${month}-01`,
      getLastDate(month, endedAt),
    ],
    maxPartitionCount: MAX_PARTITION_COUNT,
  });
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
