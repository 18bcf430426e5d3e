/**
 * @import { Services } from '../createServices.js'
 * @import { PollOutcome } from './evaluatePoll.js'
 */
import { isDatabaseUnavailable } from '../database/pool.js';
import { evaluateFailedPoll } from './evaluateFailedPoll.js';
import { savePollOutcomes } from './savePollOutcomes.js';

const MAX_BATCH_SIZE = 200;

/**
 * Collects poll outcomes and saves them in batches, so that polls share a commit.
 * @param {Services} services
 */
export function createOutcomeBuffer(services) {
  /** @type {PollOutcome[]} */
  const outcomes = [];

  async function saveBatch(batch) {
    try {
      await savePollOutcomes(services, batch);
    } catch (error) {
      if (isDatabaseUnavailable(error)) throw error;
      if (batch.length === 1) return saveAsFailure(batch[0], error);
      // One key's data must not fail the others.
      for (const outcome of batch) await saveBatch([outcome]);
    }
  }

  // A failed poll backs off and later notifies the host; a discarded one would be silent.
  async function saveAsFailure({ key, completedAt }, saveError) {
    services.logger.error({ err: saveError, keyId: key.id }, 'Poll outcome not saved');
    const failure = evaluateFailedPoll(key, { kind: 'provider_error' }, completedAt);
    await savePollOutcomes(services, [failure]).catch((error) => {
      if (isDatabaseUnavailable(error)) throw error;
      services.logger.error({ err: error, keyId: key.id }, 'Poll failure not saved');
    });
  }

  return {
    /** @param {PollOutcome} outcome */
    addOutcome: (outcome) => void outcomes.push(outcome),
    countOutcomes: () => outcomes.length,

    /**
     * Saves the outcomes collected so far. While PostgreSQL is unreachable it rejects and keeps
     * them for the next call. Calls must not overlap.
     */
    async flushOutcomes() {
      let remainingCount = outcomes.length;
      while (remainingCount > 0) {
        const batchSize = Math.min(remainingCount, MAX_BATCH_SIZE);
        await saveBatch(outcomes.slice(0, batchSize));
        outcomes.splice(0, batchSize);
        remainingCount -= batchSize;
      }
    },
  };
}
