import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { installJobQueue } from '../jobs/jobQueue.js';
import { runWithClient } from './databases.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies the SQL migrations and installs the job queue's schema. Processes that start together
 * take turns.
 * @param {{ databaseUrl: string, logger: import('pino').Logger }} options
 * @returns {Promise<void>}
 */
export function runMigrations({ databaseUrl, logger }) {
  return runWithClient(databaseUrl, async (client) => {
    // One lock covers both steps; closing the connection releases it.
    await client.query("SELECT pg_advisory_lock(hashtext('rackyield migrations'))");
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'schema_migration',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await installJobQueue(client);
    for (const { name } of migrations) logger.info({ name }, 'Migration applied');
  });
}
