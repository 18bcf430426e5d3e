/** @import { Services } from '../createServices.js' */
import { acknowledgeIncidents } from '@rackyield/core';
import { runTransaction } from '../database/pool.js';
import { resumeAlertState } from '../polling/evaluatePoll.js';

/**
 * Acknowledges the open outages of the given machines.
 *
 * The new revision discards the state update of a poll in flight, which read the state without the
 * acknowledgement. The next poll finds the same changes again.
 * @param {Pick<Services, 'pool' | 'clock'>} services
 * @param {{ registrationId: string, machineIds: string[] }} input
 * @returns {Promise<void>}
 */
export function acknowledgeOutages({ pool, clock }, { registrationId, machineIds }) {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query(
      `SELECT alert_state, (SELECT last_success_at FROM marketplace_key WHERE id = key_id)
       FROM registration WHERE id = $1 FOR NO KEY UPDATE`,
      [registrationId],
    );
    if (rows.length === 0) return;
    const [{ alert_state: storedState, last_success_at: lastSuccessAt }] = rows;
    const currentTime = clock.now();
    const state = acknowledgeIncidents(storedState, { machineIds, currentTime });
    if (JSON.stringify(state) === JSON.stringify(storedState)) return;

    // The discarded poll may be the first after a gap.
    const times = { lastSuccessAtMs: lastSuccessAt.getTime(), currentTime };
    await client.query(
      'UPDATE registration SET alert_state = $2, revision = revision + 1 WHERE id = $1',
      [registrationId, JSON.stringify(resumeAlertState(state, times))],
    );
  });
}
