import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '../src/index.js';
import { createProductionEnvironment } from './support/createProductionEnvironment.js';
import { createEncryptionSecret, setUpTestServer } from './support/setUpTestServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();
const environment = await createProductionEnvironment();

function startCommand(name, env) {
  const path = fileURLToPath(new URL(`../src/commands/${name}.js`, import.meta.url));
  const child = spawn(process.execPath, [path], { env });
  const command = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (command.output += text));
  server.addCleanup(() => child.kill('SIGKILL'));
  return command;
}

async function createEmptyDatabase() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  server.addCleanup(drop);
  return databaseUrl;
}

// The database has no registration, so the production clients make no request.
async function startProductionServer(overrides) {
  const command = startCommand('start', {
    ...environment,
    PORT: '0',
    METRICS_PORT: '0',
    ...overrides,
  });
  const [, url] = await waitUntil(() => /"url":"([^"]+)"/.exec(command.output));
  return { command, url };
}

test('start refuses to run without its secrets, and names them', async () => {
  const command = startCommand('start', { ENCRYPTION_SECRETS: 'changeme' });

  assert.equal(await command.exitCode, 1);
  assert.match(command.output, /ENCRYPTION_SECRETS is invalid[^]*APNS_KEY_FILE is missing/);
});

test('start migrates, serves, and exits with 0 on SIGTERM', async () => {
  const { command, url } = await startProductionServer({
    DATABASE_URL: await createEmptyDatabase(),
  });
  const { status } = await fetch(`${url}/health/ready`);

  command.child.kill('SIGTERM');

  assert.deepEqual([status, await command.exitCode], [200, 0]);
});

test('migrate prepares a database for a server that does not migrate', async () => {
  const DATABASE_URL = await createEmptyDatabase();
  assert.equal(await startCommand('migrate', { DATABASE_URL }).exitCode, 0);

  const { url } = await startProductionServer({ DATABASE_URL, MIGRATE_ON_START: 'false' });

  assert.equal((await fetch(`${url}/health/ready`)).status, 200);
});

test('after reencrypt, a server without the old secret polls and delivers', async () => {
  const host = await server.registerHost();
  const { databaseUrl, encryptionSecrets } = server.dependencies.config;
  const newSecret = createEncryptionSecret();
  const ENCRYPTION_SECRETS = [newSecret, ...encryptionSecrets].join();

  const command = startCommand('reencrypt', { DATABASE_URL: databaseUrl, ENCRYPTION_SECRETS });
  await command.exitCode;

  host.setMachine({ gpu_occupancy: 'D D D x ' });
  await (await server.createProcess({ encryptionSecrets: [newSecret] })).runPollCycle();
  assert.match(command.output, /"rewrittenCount":3/);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});
