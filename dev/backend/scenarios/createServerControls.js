import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@rackyield/core';
import { runWithClient } from '../../../server/src/database/databases.js';

const POLL_TIMEOUT_MS = 30 * SECOND_MS;
const CHECK_INTERVAL_MS = 200;
const JSON_TIMESTAMP = /"(\d{4}-\d\d-\d\dT[\d:.]+Z)"/g;

/**
 * Creates the controls that read and change the real server's database.
 * @param {{ databaseUrl: string, clock: { now: () => Date } }} dependencies
 */
export function createServerControls({ databaseUrl, clock }) {
  /** Resolves once a machine list that was received after the call has been evaluated. */
  async function waitForPoll(client) {
    // A list that is already on its way shows the machines before the call.
    const startTime = new Date(clock.now().getTime() + CHECK_INTERVAL_MS);
    while (clock.now() - startTime < POLL_TIMEOUT_MS) {
      await sleep(CHECK_INTERVAL_MS);
      const sql = 'SELECT FROM marketplace_key WHERE last_success_at > $1';
      if ((await client.query(sql, [startTime])).rowCount > 0) return;
    }
    throw new Error(`No poll succeeded in ${POLL_TIMEOUT_MS} ms. Save an alert in the app first.`);
  }

  /** Makes every time in the alert states and the events earlier by `durationMs`. */
  async function backdateRecords(client, durationMs) {
    const backdateTime = (match, time) => JSON.stringify(new Date(Date.parse(time) - durationMs));
    await client.query('BEGIN');
    const { rows } = await client.query(
      'SELECT id, alert_state::text FROM registration FOR UPDATE',
    );
    for (const { id, alert_state: stateJson } of rows) {
      // The new revision makes the server discard a poll that read the previous state.
      await client.query(
        'UPDATE registration SET revision = revision + 1, alert_state = $2 WHERE id = $1',
        [id, stateJson.replace(JSON_TIMESTAMP, backdateTime)],
      );
    }
    await client.query(
      `UPDATE machine_event SET occurred_at = occurred_at - $1 * interval '1 millisecond'`,
      [durationMs],
    );
    await client.query('COMMIT');
  }

  const runQuery = async (sql, values) =>
    void (await runWithClient(databaseUrl, (client) => client.query(sql, values)));

  return {
    pollAllKeys: () => runQuery('UPDATE marketplace_key SET next_poll_at = $1', [clock.now()]),
    deleteMarketplaceFaults: () => runQuery('DELETE FROM marketplace_fault'),
    /** Makes each key's symptom and run of failed polls longer by `durationMs`. */
    backdatePollFailures: (durationMs) =>
      runQuery(
        `UPDATE marketplace_key SET
           symptom_since = symptom_since - $1::interval,
           invalid_key_since = invalid_key_since - $1::interval,
           last_success_at = last_success_at - $1::interval * sign(failure_count)`,
        [`${durationMs} milliseconds`],
      ),
    waitForPoll: () => runWithClient(databaseUrl, waitForPoll),
    backdateRecords: (durationMs) =>
      runWithClient(databaseUrl, (client) => backdateRecords(client, durationMs)),
  };
}
