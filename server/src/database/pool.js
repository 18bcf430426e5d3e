import { SECOND_MS } from '@rackyield/core';
import pg from 'pg';

const MAX_TRANSACTION_ATTEMPTS = 3;
// Deadlock, and a unique violation from two requests that insert the same token at once.
const CONFLICT_CODES = ['40P01', '23505'];
// Connection exception, insufficient resources and operator intervention such as a restart.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

/** @typedef {pg.Pool | pg.PoolClient} Database */

/**
 * Creates a connection pool that survives a PostgreSQL restart.
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {number} [options.poolSize]
 * @param {import('pino').Logger} options.logger
 * @returns {pg.Pool}
 */
export function createPool({ databaseUrl, poolSize, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'rackyield',
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: 5 * SECOND_MS,
    query_timeout: 20 * SECOND_MS,
    // Releases the row locks of a process that stalls inside a transaction.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
  });
  // An 'error' event without a listener ends the process. A client in use emits it on itself, and
  // an idle one on the pool as well.
  const logLostConnection = (error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('connect', (client) => client.on('error', logLostConnection));
  pool.on('error', () => {});
  return pool;
}

/**
 * Runs `callback` in a transaction, and runs it again after a conflict with another transaction.
 * @template Result
 * @param {pg.Pool} pool
 * @param {(client: pg.PoolClient) => Promise<Result>} callback Must have no effect outside `client`.
 * @returns {Promise<Result>}
 */
export async function runTransaction(pool, callback) {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await callback(client);
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back, also when it no longer answers.
      client.release(true);
      const isConflict = CONFLICT_CODES.includes(error.code);
      if (!isConflict || attemptNumber === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

/**
 * Reports whether a query failed because PostgreSQL is unreachable, and not because of the query.
 * @param {Error & { code?: string, syscall?: string }} error
 * @returns {boolean}
 */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_CODE_PATTERN.test(error.code);
  // pg reports a closed connection and its own timeouts as plain errors without a code.
  const isConnectionMessage = error?.name === 'Error' && /connection|timeout/i.test(error.message);
  return Boolean(error?.syscall) || error instanceof AggregateError || isConnectionMessage;
}

/**
 * Transposes rows into one array per property, as the parameters of `unnest`.
 * @param {object[]} rows
 * @param {string[]} propertyNames
 * @returns {unknown[][]}
 */
export function toColumns(rows, propertyNames) {
  return propertyNames.map((name) => rows.map((row) => row[name]));
}
