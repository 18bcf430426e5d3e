import { ConfigError, readEnvironment } from '../config/readEnvironment.js';
import { createLogger } from '../createLogger.js';
import { isDatabaseUnavailable } from '../database/pool.js';

/**
 * Validates the environment and runs a command. A failure ends the process with status 1.
 * @param {object} specifications The variables that the command needs.
 * @param {(variables: Record<string, unknown>, logger: import('pino').Logger) => Promise<void>} command
 * @returns {Promise<void>}
 */
export async function runCommand(specifications, command) {
  const logger = createLogger();

  function exitWithError(error) {
    if (error instanceof ConfigError) console.error(error.message);
    else logger.fatal({ err: error }, describeFailure(error));
    process.exit(1);
  }

  // Node's own report prints an error's properties, which can include a request and its key.
  process.on('uncaughtException', exitWithError);
  try {
    await command(readEnvironment(process.env, specifications), logger);
  } catch (error) {
    exitWithError(error);
  }
}

function describeFailure(error) {
  const isUnreachable = error?.syscall !== 'listen' && isDatabaseUnavailable(error);
  return isUnreachable ? 'PostgreSQL is unreachable at DATABASE_URL' : 'Command failed';
}
