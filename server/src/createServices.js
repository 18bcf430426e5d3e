/**
 * @import { MarketplaceClient } from '@rackyield/core'
 * @import { Config } from './config/createConfig.js'
 * @import { Metrics } from './createMetrics.js'
 * @import { PushSender } from './push/senders/interfaces.js'
 * @import { Cipher } from './secrets/createCipher.js'
 * @import { StoreVerifier } from './subscriptions/stores/interfaces.js'
 */
import { serializeError } from './createLogger.js';
import { createMetrics } from './createMetrics.js';
import { createPool } from './database/pool.js';
import { runMigrations, verifySchemaExists } from './database/runMigrations.js';
import { startJobQueue } from './jobs/jobQueue.js';
import { createCipher } from './secrets/createCipher.js';

/**
 * What an entry point supplies. The entry point also closes the senders.
 * @typedef {object} Dependencies
 * @property {Config} config From `createConfig`.
 * @property {import('pino').Logger} logger From `createLogger`.
 * @property {Pick<MarketplaceClient, 'fetchMachines'>} marketplace
 * @property {{ ios: PushSender, android: PushSender }} pushSenders
 * @property {{ app_store: StoreVerifier, play_store: StoreVerifier }} subscriptionVerifiers
 * @property {{ now: () => Date }} clock
 */

/**
 * @typedef {object} Resources
 * @property {import('pg').Pool} pool
 * @property {import('pg').Pool} apiPool Separate, so that a burst of requests cannot delay alerts.
 * @property {import('pg-boss')} jobQueue
 * @property {Cipher} cipher
 * @property {Metrics} metrics
 * @property {() => Promise<void>} close
 */

/** @typedef {Dependencies & Resources} Services */

/**
 * Migrates if configured, and opens the resources that the API and the workers share.
 * @param {Dependencies} dependencies
 * @returns {Promise<Services>}
 */
export async function createServices(dependencies) {
  const { databaseUrl, databasePoolSize, encryptionSecrets, migrateOnStart } = dependencies.config;
  const logger = dependencies.logger.child({}, { serializers: { err: serializeError } });
  const cipher = createCipher(encryptionSecrets);
  if (migrateOnStart) await runMigrations({ databaseUrl, logger });
  else await verifySchemaExists(databaseUrl);

  const pool = createPool({ databaseUrl, poolSize: databasePoolSize, logger });
  const jobQueue = await startJobQueue({ pool, logger }).catch(async (error) => {
    await pool.end();
    throw error;
  });
  const apiPool = createPool({ databaseUrl, poolSize: databasePoolSize, logger });
  const metrics = createMetrics();
  async function close() {
    await jobQueue.stop({ graceful: false });
    await Promise.all([pool.end(), apiPool.end()]);
  }
  return { ...dependencies, logger, pool, apiPool, jobQueue, cipher, metrics, close };
}
