/** @import { Services } from '../createServices.js' */
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { checkDueSubscriptions } from '../subscriptions/checkDueSubscriptions.js';
import { fetchJobs, PRUNE_QUEUE, ROLLUP_QUEUE, SUBSCRIPTION_CHECK_QUEUE } from './jobQueue.js';
import { pruneExpiredData } from './pruneExpiredData.js';
import { rollUpUptime } from './rollUpUptime.js';
import { startLoop } from './startLoop.js';

const CHECK_INTERVAL_MS = 20 * SECOND_MS;
const SCHEDULED_JOBS = [
  { queueName: SUBSCRIPTION_CHECK_QUEUE, periodMs: MINUTE_MS, runJob: checkDueSubscriptions },
  { queueName: PRUNE_QUEUE, periodMs: DAY_MS, runJob: pruneExpiredData },
  { queueName: ROLLUP_QUEUE, periodMs: DAY_MS, runJob: rollUpUptime },
];

/**
 * Runs each scheduled job once per period, in whichever process claims it.
 * @param {Services} services
 * @returns {() => Promise<unknown>} Stops the jobs.
 */
export function startScheduledJobs(services) {
  const { jobQueue, logger } = services;
  const stopFunctions = SCHEDULED_JOBS.map(({ queueName, periodMs, runJob }) =>
    startLoop({
      name: queueName,
      logger,
      async runIteration(signal) {
        // pg-boss accepts one job per `singletonSeconds` window across all processes.
        await jobQueue.send(queueName, {}, { singletonSeconds: periodMs / SECOND_MS });
        const [job] = await fetchJobs(services, queueName);
        if (job) {
          await runJob(services, signal);
          await jobQueue.complete(queueName, job.id);
        }
        return CHECK_INTERVAL_MS;
      },
    }),
  );
  return () => Promise.all(stopFunctions.map((stopLoop) => stopLoop()));
}
