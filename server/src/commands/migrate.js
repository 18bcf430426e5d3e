/** `npm run migrate` */
import { DATABASE_VARIABLES } from '../config/readEnvironment.js';
import { runMigrations } from '../database/runMigrations.js';
import { runCommand } from './runCommand.js';

await runCommand(DATABASE_VARIABLES, async ({ DATABASE_URL }, logger) => {
  await runMigrations({ databaseUrl: DATABASE_URL, logger });
  logger.info('Schema is current');
});
