/**
 * Tells a fault of the marketplace from a fault of one host: unrelated accounts do not all lose
 * their key or their machines at once. The state is in PostgreSQL, so all processes share it.
 */
/**
 * @import { Database } from '../database/pool.js'
 * @import { ClaimedKey } from './claimDueKeys.js'
 * @import { PollOutcome } from './evaluatePoll.js'
 */
import { MINUTE_MS } from '@rackyield/core';

/**
 * A rejected key, or an outage or absence that is not yet confirmed.
 * @typedef {'invalid_key' | 'offline' | 'missing'} Symptom
 */

// The sample is small so that it fills before the first outage is confirmed, 3 s after its report.
const SAMPLE_KEY_COUNT = 20;
const FAULT_SHARE = 0.5;
// Machines reconnect gradually, so a fault continues for a while after its share has fallen.
const FAULT_END_DELAY_MS = 2 * MINUTE_MS;
// Counted from the first report. An absence is pushed after 10 minutes, so both are held for 10.
const MAX_HOLD_MS = { offline: 10 * MINUTE_MS, missing: 20 * MINUTE_MS };

const UPDATE_FAULTS_SQL = `
  WITH sample AS (
    SELECT symptom FROM marketplace_key WHERE observed_at IS NOT NULL
    ORDER BY observed_at DESC FETCH FIRST ${SAMPLE_KEY_COUNT} ROWS WITH TIES
  ), detected AS (
    INSERT INTO marketplace_fault (symptom, last_detected_at)
    SELECT symptom, $1 FROM sample, (SELECT count(*) AS key_count FROM sample) AS total
    WHERE symptom IS NOT NULL AND key_count >= ${SAMPLE_KEY_COUNT}
    GROUP BY symptom, key_count HAVING count(*) >= key_count * ${FAULT_SHARE}
    ON CONFLICT (symptom) DO UPDATE SET last_detected_at = excluded.last_detected_at
    RETURNING symptom
  )
  DELETE FROM marketplace_fault
  WHERE last_detected_at <= $2 AND symptom NOT IN (SELECT symptom FROM detected)`;

/**
 * Starts or continues a fault for each symptom that half of the most recently polled keys show, and
 * ends the faults that they have not shown for 2 minutes.
 * @param {Database} database
 * @param {PollOutcome[]} outcomes The outcomes that were just saved.
 * @returns {Promise<void>}
 */
export async function updateMarketplaceFaults(database, outcomes) {
  const observed = outcomes.filter(({ keyUpdate }) => keyUpdate.observedAt);
  const symptomCount = observed.filter(({ keyUpdate }) => keyUpdate.symptom).length;
  // The query reads every key, so it runs only when the outcomes suggest that it finds a change.
  const isFaultPossible = symptomCount > 0 && symptomCount >= (observed.length * FAULT_SHARE) / 2;
  if (!isFaultPossible && !observed.some(({ key }) => key.marketplaceFaults.length > 0)) return;

  const currentTime = observed.at(-1).completedAt;
  await database.query(UPDATE_FAULTS_SQL, [
    currentTime,
    new Date(currentTime.getTime() - FAULT_END_DELAY_MS),
  ]);
}

/**
 * Returns the symptoms that are currently attributed to the marketplace.
 * @param {Database} database
 * @returns {Promise<Symptom[]>}
 */
export async function listMarketplaceFaults(database) {
  const { rows } = await database.query('SELECT symptom FROM marketplace_fault');
  return rows.map(({ symptom }) => symptom);
}

/**
 * Reports whether the key's unconfirmed outages wait for a fault of the marketplace to end.
 * @param {ClaimedKey} key
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isOutageHeld({ symptom, symptomSinceMs, marketplaceFaults }, currentTime) {
  if (!marketplaceFaults.includes(symptom) || !(symptom in MAX_HOLD_MS)) return false;
  return currentTime.getTime() - symptomSinceMs < MAX_HOLD_MS[symptom];
}

/**
 * Returns the part of a `KeyUpdate` that adds a poll to the sample. A confirming poll adds nothing,
 * because the sample would then favour the keys that have an outage.
 * @param {ClaimedKey} key
 * @param {Symptom | null} symptom
 * @param {Date} currentTime
 * @returns {{ observedAt?: Date, symptom?: Symptom, symptomSince?: Date }}
 */
export function createObservation(key, symptom, currentTime) {
  if (key.isConfirmingPoll) return {};
  if (!symptom) return { observedAt: currentTime };
  const symptomSince = symptom === key.symptom ? new Date(key.symptomSinceMs) : currentTime;
  return { observedAt: currentTime, symptom, symptomSince };
}
