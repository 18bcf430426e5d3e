import { randomBytes } from 'node:crypto';
import { SECOND_MS } from '@rackyield/core';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/rackyield_dev';

const UNKNOWN_DATABASE_CODE = '3D000';
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/**
 * Runs `callback` with a connection of its own, and closes it.
 * @template Result
 * @param {string} databaseUrl
 * @param {(client: pg.Client) => Promise<Result>} callback
 * @returns {Promise<Result>}
 */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5 * SECOND_MS,
  });
  // A lost connection also rejects the query in progress, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/**
 * Creates the database that `databaseUrl` names unless it exists. Rejects if PostgreSQL is
 * unreachable.
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, async () => {});
  } catch (connectionError) {
    if (connectionError.code !== UNKNOWN_DATABASE_CODE) throw connectionError;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${name}`).catch((error) => {
      if (!DUPLICATE_DATABASE_CODES.includes(error.code)) throw error;
    });
  }
}

/**
 * Creates an empty database with a unique name on the PostgreSQL server of `databaseUrl`.
 * @param {string} [databaseUrl] `DATABASE_URL`, or the development default without it.
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createTemporaryDatabase(
  databaseUrl = process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL,
) {
  const name = `rackyield_tmp_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${name}`);
  return {
    databaseUrl: replaceDatabaseName(databaseUrl, name),
    drop: () => runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

async function runMaintenanceQuery(databaseUrl, sql) {
  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) => client.query(sql));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
