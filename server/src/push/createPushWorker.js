/** @import { Services } from '../createServices.js' */
import { SECOND_MS } from '@rackyield/core';
import { createTaskSet } from '../jobs/createTaskSet.js';
import { startLoop } from '../jobs/startLoop.js';
import { deliverPush } from './deliverPush.js';
import { claimDuePushes, PUSH_LEASE_DURATION_MS } from './pushQueries.js';

const FETCH_INTERVAL_MS = 500;
const BATCH_SIZE = 50;
const MAX_CONCURRENT_DELIVERIES = 500;
// Leaves the sender's timeouts room to end an attempt before another process may take the push.
const MAX_CLAIM_DURATION_MS = PUSH_LEASE_DURATION_MS - 25 * SECOND_MS;

/**
 * Creates the consumer of the push queue. Registrations are served concurrently, so a slow one
 * delays no other.
 * @param {Services} services
 */
export function createPushWorker(services) {
  const { pool, clock, logger } = services;
  const deliveries = createTaskSet((error) => logger.error({ err: error }, 'Push attempt failed'));

  async function startDeliveries() {
    const limit = Math.min(BATCH_SIZE, MAX_CONCURRENT_DELIVERIES - deliveries.countTasks());
    if (limit === 0) return 0;
    const claimStartMs = performance.now();
    const pushes = await claimDuePushes(pool, { currentTime: clock.now(), limit });
    if (performance.now() - claimStartMs > MAX_CLAIM_DURATION_MS) return 0;
    for (const push of pushes) deliveries.addTask(deliverPush(services, push));
    return pushes.length;
  }

  return {
    /** Attempts every push that is due, once. */
    async deliverDuePushes() {
      while ((await startDeliveries()) > 0) await deliveries.waitForTasks();
    },

    /**
     * Delivers continuously.
     * @returns {() => Promise<void>} Stops after the deliveries in progress.
     */
    start() {
      const stopLoop = startLoop({
        name: 'push',
        logger,
        runIteration: async () => ((await startDeliveries()) < BATCH_SIZE ? FETCH_INTERVAL_MS : 0),
      });
      return async () => {
        await stopLoop();
        await deliveries.waitForTasks();
      };
    },
  };
}
