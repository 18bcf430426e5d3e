/** `npm run reencrypt`: rewrites stored secrets with the first of `ENCRYPTION_SECRETS`. */
import { STORAGE_VARIABLES } from '../config/readEnvironment.js';
import { createPool } from '../database/pool.js';
import { createCipher } from '../secrets/createCipher.js';
import { reencryptSecrets } from '../secrets/reencryptSecrets.js';
import { runCommand } from './runCommand.js';

await runCommand(STORAGE_VARIABLES, async ({ DATABASE_URL, ENCRYPTION_SECRETS }, logger) => {
  const pool = createPool({ databaseUrl: DATABASE_URL, logger });
  const rewrittenCount = await reencryptSecrets({ pool, cipher: createCipher(ENCRYPTION_SECRETS) });
  await pool.end();
  logger.info({ rewrittenCount }, 'Secrets encrypted with the current secret');
});
