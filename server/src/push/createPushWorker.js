/** @import { Services } from '../createServices.js' */
import { createTaskSet } from '../jobs/createTaskSet.js';
import { fetchJobs, PUSH_QUEUE } from '../jobs/jobQueue.js';
import { startLoop } from '../jobs/startLoop.js';
import { deliverPush } from './deliverPush.js';

const FETCH_INTERVAL_MS = 250;
const BATCH_SIZE = 50;
const MAX_CONCURRENT_DELIVERIES = 500;

/**
 * Creates the consumer of the push queue. Deliveries run concurrently, so a slow one delays no other.
 * @param {Services} services
 */
export function createPushWorker(services) {
  const { logger } = services;
  const deliveries = createTaskSet((error) => logger.error({ err: error }, 'Push job failed'));

  async function startDeliveries() {
    const batchSize = Math.min(BATCH_SIZE, MAX_CONCURRENT_DELIVERIES - deliveries.countTasks());
    const jobs = batchSize > 0 ? await fetchJobs(services, PUSH_QUEUE, batchSize) : [];
    for (const job of jobs) deliveries.addTask(deliverPush(services, job));
    return jobs.length;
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
