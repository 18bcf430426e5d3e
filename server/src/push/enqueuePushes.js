/**
 * @import { MachineEvent, PushMessage } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */
import { randomUUID } from 'node:crypto';
import { DAY_MS, getIncidentKind, HOUR_MS } from '@rackyield/core';

const PUSH_LIFETIME_MS = 6 * HOUR_MS;
// An outage or a recovery stays true until a later push supersedes it, so it waits out a weekend.
const OUTAGE_PUSH_LIFETIME_MS = 3 * DAY_MS;
const POLLING_NOTICE_KINDS = ['status_unknown', 'status_recovered'];

/**
 * @typedef {object} Destination
 * @property {'ios' | 'android'} platform
 * @property {'production' | 'sandbox'} apnsEnvironment
 * @property {'data' | 'notification'} [fcmMessageType]
 * @property {string} pushTokenCiphertext Base64.
 */

/**
 * A row of `pending_push`. It contains no API key and no plaintext token.
 * @typedef {object} Push
 * @property {string} registrationId Resolved at delivery, so an ended registration gets nothing.
 * @property {Destination} [destination] Only on the last push of a dropped registration.
 * @property {PushMessage} message
 * @property {string[]} subjects The states that it reports: a machine's availability, or polling.
 * @property {boolean} canBeSuperseded False if it reports anything else, which no later push repeats.
 * @property {string} collapseId The same in every attempt, so a repeat replaces the original.
 * @property {Date} expiresAt
 */

/**
 * Creates a push for `enqueuePushes`.
 * @param {Pick<Push, 'registrationId' | 'destination' | 'message'> & { alerts?: MachineEvent[], currentTime: Date }} input
 *   `alerts` are those that `message` combines; a notice has none.
 * @returns {Push}
 */
export function createPush({ registrationId, destination, message, alerts = [], currentTime }) {
  const outageSubjects = alerts
    .filter((alert) => getIncidentKind(alert) === 'offline')
    .map(({ machineId }) => `${machineId}:offline`);
  const subjects = POLLING_NOTICE_KINDS.includes(message.data.kind) ? ['polling'] : outageSubjects;
  const lifetimeMs = outageSubjects.length > 0 ? OUTAGE_PUSH_LIFETIME_MS : PUSH_LIFETIME_MS;
  return {
    registrationId,
    destination,
    message,
    subjects,
    canBeSuperseded: subjects.length > 0 && outageSubjects.length === alerts.length,
    collapseId: randomUUID(),
    expiresAt: new Date(currentTime.getTime() + lifetimeMs),
  };
}

/**
 * Appends pushes to their registrations' queues, in order, within the transaction of `database`.
 * @param {Database} database
 * @param {Push[]} pushes
 * @returns {Promise<void>}
 */
export async function enqueuePushes(database, pushes) {
  if (pushes.length === 0) return;
  await database.query(
    `INSERT INTO pending_push (registration_id, destination, message, subjects, can_be_superseded,
       collapse_id, expires_at)
     SELECT * FROM json_to_recordset($1) AS push (
       "registrationId" bigint, destination json, message json, subjects text[],
       "canBeSuperseded" boolean, "collapseId" text, "expiresAt" timestamptz)`,
    [JSON.stringify(pushes)],
  );
}
