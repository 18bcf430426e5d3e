/**
 * @import { MachineEvent } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */

/**
 * Appends events to the activity history.
 * @param {Database} database
 * @param {(MachineEvent & { registrationId: string })[]} events
 * @returns {Promise<void>}
 */
export async function insertEvents(database, events) {
  if (events.length === 0) return;
  await database.query(
    `INSERT INTO machine_event (registration_id, occurred_at, kind, machine_id, machine_name, details)
     SELECT * FROM json_to_recordset($1) AS event (
       "registrationId" bigint, "occurredAt" timestamptz, kind text, "machineId" text,
       "machineName" text, details json)`,
    [JSON.stringify(events)],
  );
}

/**
 * Reads one page of events, newest first, as the API's `EventPage`. It includes the events of the
 * installation's ended registrations that have a machine in common with this one.
 * @param {Database} database
 * @param {object} query
 * @param {string} query.registrationId
 * @param {string} [query.machineId]
 * @param {string} [query.cursor] `<epoch milliseconds>-<id>` of the previous page's last event.
 * @param {number} query.limit
 */
export async function readEventPage(database, { registrationId, machineId, cursor, limit }) {
  const [cursorMs, cursorId] = cursor?.split('-') ?? [];
  const { rows } = await database.query(
    `WITH source AS (
       SELECT $1::bigint AS id
       UNION ALL
       SELECT id FROM ended_registration
       WHERE installation_hash = (SELECT installation_hash FROM registration WHERE id = $1)
         AND EXISTS (
           SELECT unnest(machine_ids)
           INTERSECT SELECT machine_id FROM registration_machine WHERE registration_id = $1)
     )
     SELECT event.id, kind, machine_id AS "machineId", machine_name AS "machineName",
       occurred_at AS "occurredAt", details
     FROM source, LATERAL (
       SELECT * FROM machine_event
       WHERE registration_id = source.id AND ($2::text IS NULL OR machine_id = $2)
         AND (occurred_at, id) < ($3, $4)
       ORDER BY occurred_at DESC, id DESC LIMIT $5) AS event
     ORDER BY occurred_at DESC, event.id DESC LIMIT $5`,
    [
      registrationId,
      machineId,
      cursor ? new Date(Number(cursorMs)) : 'infinity',
      cursorId ?? 0,
      limit + 1,
    ],
  );
  const events = rows.slice(0, limit);
  const lastEvent = events.at(-1);
  const hasNextPage = rows.length > limit;
  return {
    events,
    nextCursor: hasNextPage ? `${lastEvent.occurredAt.getTime()}-${lastEvent.id}` : null,
  };
}
