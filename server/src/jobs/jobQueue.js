/** @import { Database } from '../database/pool.js' */
import PgBoss from 'pg-boss';

export const SUBSCRIPTION_CHECK_QUEUE = 'check-subscriptions';
export const PRUNE_QUEUE = 'prune';
export const ROLLUP_QUEUE = 'roll-up-uptime';

// pg-boss retries a job that is still active after `expireInSeconds`, which covers a killed process.
const QUEUE_OPTIONS = {
  [SUBSCRIPTION_CHECK_QUEUE]: { expireInSeconds: 300, retryLimit: 0 },
  [PRUNE_QUEUE]: { expireInSeconds: 3600, retryLimit: 2 },
  [ROLLUP_QUEUE]: { expireInSeconds: 3600, retryLimit: 2 },
};

// Adapts a pool or a client to pg-boss's `db` option.
function toJobDatabase(database) {
  return { executeSql: (text, values) => database.query(text, values) };
}

/**
 * Takes at most one due job from a queue. pg-boss's `fetch` reports a failed query as an empty queue, so this
 * captures the error through the `db` option and rejects with it.
 * @param {{ pool: import('pg').Pool, jobQueue: PgBoss }} services
 * @param {string} queueName
 * @returns {Promise<PgBoss.Job[]>}
 */
export async function fetchJobs({ pool, jobQueue }, queueName) {
  let queryError;
  const executeSql = (text, values) =>
    pool.query(text, values).catch((error) => {
      queryError = error;
      throw error;
    });
  const jobs = await jobQueue.fetch(queueName, { db: { executeSql } });
  if (queryError) throw queryError;
  return jobs;
}

/**
 * Creates or upgrades pg-boss's schema and the queues.
 * @param {Database} database
 * @returns {Promise<void>}
 */
export async function installJobQueue(database) {
  const jobQueue = new PgBoss({ db: toJobDatabase(database), supervise: false, schedule: false });
  await jobQueue.start();
  for (const [name, options] of Object.entries(QUEUE_OPTIONS)) {
    await jobQueue.createQueue(name, { ...options });
    await jobQueue.updateQueue(name, { ...options });
  }
  await jobQueue.stop({ graceful: false });
}

/**
 * Starts pg-boss on the shared pool.
 *
 * Consume jobs with `fetchJobs`, not with `work` or `schedule`. In pg-boss 10 those do not await the
 * query that completes a job, so a database outage at that moment is an unhandled rejection.
 * @param {{ pool: import('pg').Pool, logger: import('pino').Logger }} services
 * @returns {Promise<PgBoss>}
 */
export function startJobQueue({ pool, logger }) {
  const jobQueue = new PgBoss({
    db: toJobDatabase(pool),
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 60,
    // A completed job is what keeps other processes from repeating a daily one.
    archiveCompletedAfterSeconds: 25 * 3600,
    deleteAfterHours: 1,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue maintenance failed'));
  return jobQueue.start();
}
