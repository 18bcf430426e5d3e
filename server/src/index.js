// What another entry point needs to run the server with its own dependencies.
export { createConfig } from './config/createConfig.js';
export { createLogger } from './createLogger.js';
export {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  DEVELOPMENT_DATABASE_URL,
} from './database/databases.js';
export { isDatabaseUnavailable } from './database/pool.js';
export { startServer } from './startServer.js';
