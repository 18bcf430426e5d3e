/**
 * @import { Services } from '../createServices.js'
 * @import { PollOutcome } from './evaluatePoll.js'
 */
import { runTransaction, toColumns } from '../database/pool.js';
import { insertEvents } from '../events/eventQueries.js';
import { addSamples } from '../history/addSamples.js';
import { enqueuePushes } from '../push/enqueuePushes.js';
import { dropRegistrations } from '../registrations/deleteRegistrations.js';
import { updateMarketplaceFaults } from './marketplaceFaults.js';

/**
 * Saves a batch of outcomes in one transaction, so a crash cannot separate a state change from its
 * push. An outcome whose lease another process has taken is discarded. Saving twice is harmless,
 * because the first commit releases the leases.
 * @param {Pick<Services, 'pool'>} services
 * @param {PollOutcome[]} outcomes
 * @returns {Promise<void>}
 */
export function savePollOutcomes({ pool }, outcomes) {
  return runTransaction(pool, async (client) => {
    const leased = await releaseLeases(client, outcomes);
    const updates = await updateAlertStates(
      client,
      leased.flatMap(({ registrationUpdates }) => registrationUpdates),
    );
    const events = updates.flatMap((update) => update.events);
    const samples = leased.flatMap(({ uptimeSamples }) => uptimeSamples);
    const notices = leased.flatMap((outcome) => outcome.notices);
    const alertPushes = updates.flatMap(({ pushes }) => pushes);

    await updateStatusFlags(
      client,
      leased.flatMap(({ statusUpdates }) => statusUpdates),
    );
    await insertEvents(client, events);
    await addSamples(client, samples);
    await enqueuePushes(client, [...notices, ...alertPushes]);
    for (const { key, completedAt } of leased.filter(({ isKeyDropped }) => isKeyDropped)) {
      await dropRegistrations(client, {
        registrations: key.registrations,
        kind: 'key_rejected',
        currentTime: completedAt,
      });
    }
    await updateMarketplaceFaults(client, leased);
  });
}

// Returns the outcomes whose lease was still held.
async function releaseLeases(client, outcomes) {
  const keyUpdates = outcomes.map(({ key: { id, leaseToken }, keyUpdate }) => ({
    id,
    leaseToken,
    ...keyUpdate,
  }));
  const { rows } = await client.query(
    `UPDATE marketplace_key AS key SET
       lease_token = NULL,
       lease_expires_at = NULL,
       failure_count = input."failureCount",
       polling_error = input."pollingError",
       invalid_key_since = input."invalidKeySince",
       next_poll_at = coalesce(input."nextPollAt", next_poll_at),
       scheduled_poll_at = input."scheduledPollAt",
       observed_at = coalesce(input."observedAt", observed_at),
       symptom = CASE WHEN input."observedAt" IS NULL THEN key.symptom ELSE input.symptom END,
       symptom_since =
         CASE WHEN input."observedAt" IS NULL THEN symptom_since ELSE input."symptomSince" END,
       last_success_at = coalesce(input."lastSuccessAt", last_success_at),
       last_sampled_at = coalesce(input."lastSampledAt", last_sampled_at),
       machine_ids = coalesce(input."machineIds", machine_ids)
     FROM json_to_recordset($1) AS input (
       id bigint, "leaseToken" uuid, "failureCount" int, "pollingError" text,
       "invalidKeySince" timestamptz, "nextPollAt" timestamptz, "scheduledPollAt" timestamptz,
       "observedAt" timestamptz, symptom text, "symptomSince" timestamptz,
       "lastSuccessAt" timestamptz, "lastSampledAt" timestamptz, "machineIds" text[])
     WHERE key.id = ANY ($2) AND key.id = input.id AND key.lease_token = input."leaseToken"
     RETURNING key.id || '/' || input."leaseToken" AS lease`,
    [JSON.stringify(keyUpdates), keyUpdates.map(({ id }) => id)],
  );
  const heldLeases = new Set(rows.map(({ lease }) => lease));
  return outcomes.filter(({ key }) => heldLeases.has(`${key.id}/${key.leaseToken}`));
}

// Returns the updates that applied. One that was computed from replaced settings does not; its
// state stays as it was, so the next poll finds the same changes.
async function updateAlertStates(client, updates) {
  if (updates.length === 0) return [];
  const { rows } = await client.query(
    `UPDATE registration SET alert_state = input.alert_state
     FROM unnest($1::bigint[], $2::int[], $3::json[]) AS input (id, revision, alert_state)
     WHERE registration.id = input.id AND registration.revision = input.revision
     RETURNING registration.id`,
    toColumns(updates, ['id', 'revision', 'alertStateJson']),
  );
  const updatedIds = new Set(rows.map(({ id }) => id));
  return updates.filter(({ id }) => updatedIds.has(id));
}

async function updateStatusFlags(client, statusUpdates) {
  if (statusUpdates.length === 0) return;
  await client.query(
    `UPDATE registration SET is_status_unknown = input.is_status_unknown
     FROM unnest($1::bigint[], $2::boolean[]) AS input (id, is_status_unknown)
     WHERE registration.id = input.id`,
    toColumns(statusUpdates, ['id', 'isStatusUnknown']),
  );
}
