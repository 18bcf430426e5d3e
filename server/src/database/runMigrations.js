import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { ConfigError } from '../config/readEnvironment.js';
import { installJobQueue } from '../jobs/jobQueue.js';
import { runWithClient } from './databases.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migration';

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
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await installJobQueue(client);
    for (const { name } of migrations) logger.info({ name }, 'Migration applied');
  });
}

/**
 * Rejects if `runMigrations` has never run on the database.
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 * @throws {ConfigError}
 */
export async function verifySchemaExists(databaseUrl) {
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query('SELECT to_regclass($1) AS "tableName"', [MIGRATIONS_TABLE]),
  );
  if (rows[0].tableName === null) {
    throw new ConfigError(
      'MIGRATE_ON_START is false, but the database at DATABASE_URL has no schema: run `npm run migrate`',
    );
  }
}
