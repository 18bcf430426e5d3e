import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { createDatabaseIfMissing, createTemporaryDatabase, startServer } from '../src/index.js';
import { buildMachineRow } from './support/machineRows.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { createEncryptionSecret, setUpTestServer } from './support/setUpTestServer.js';
import { createDeferred, waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();

async function startRunningServer(configOverrides) {
  const config = { ...server.dependencies.config, ...configOverrides };
  const runningServer = await startServer({ ...server.dependencies, config });
  server.addCleanup(runningServer.stop);
  return runningServer;
}

test('a rental reaches the push sender through the running loops', async () => {
  const host = await server.registerHost();
  await startRunningServer();

  host.setMachine({ gpu_occupancy: 'D D D x ' });
  server.advanceClock(30_000);

  await waitUntil(() => server.pushes.length > 0);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a key whose request hangs delays no other key', async () => {
  const slowHost = await server.registerHost();
  const host = await server.registerHost();
  const slowResponse = createDeferred();
  slowHost.setResponse(slowResponse.promise);
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  await startRunningServer();
  server.addCleanup(() => slowResponse.resolve(createListResponse([])));

  server.advanceClock(30_000);

  await waitUntil(() => server.pushes.length > 0);
  assert.equal(server.pushes[0].pushToken, host.pushToken);
});

test('stop saves a poll that is in progress', async () => {
  const host = await server.registerHost();
  const response = createDeferred();
  host.setResponse(response.promise);
  const runningServer = await startRunningServer();
  server.advanceClock(30_000);
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) === 2);

  const stopPromise = runningServer.stop();
  response.resolve(createListResponse([buildMachineRow({ gpu_occupancy: 'D D D x ' })]));
  await stopPromise;

  await server.pushWorker.deliverDuePushes();
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('stop answers a request that is in progress', async () => {
  const host = server.createHost();
  const response = createDeferred();
  host.setResponse(response.promise);
  const { url, stop } = await startRunningServer();
  const request = supertest(url).put('/registration').auth(host.token, { type: 'bearer' });
  const statusPromise = request.send(host.body).then(({ status }) => status);
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) === 1);

  const stopPromise = stop();
  response.resolve(createListResponse([]));
  await stopPromise;

  assert.equal(await statusPromise, 200);
});

test('two processes that start together on an empty database both migrate and serve', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  server.addCleanup(drop);

  const runningServers = await Promise.all(
    [1, 2].map(() => startRunningServer({ databaseUrl, migrateOnStart: true })),
  );

  for (const { url } of runningServers) await supertest(url).get('/health/ready').expect(200);
});

test('createDatabaseIfMissing creates a database once', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  await drop();
  server.addCleanup(drop);

  await createDatabaseIfMissing(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const { url } = await startRunningServer({ databaseUrl, migrateOnStart: true });
  await supertest(url).get('/health/ready').expect(200, { status: 'ok' });
});

test('startServer rejects when its port is in use', async () => {
  const { url } = await startRunningServer();

  const secondStart = startRunningServer({ port: Number(new URL(url).port) });

  await assert.rejects(secondStart, { code: 'EADDRINUSE' });
});

test('the metrics listener reports poll lag, poll results and push results', async () => {
  const host = await server.registerHost();
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  const { metricsUrl } = await startRunningServer({ metricsPort: 0 });
  server.advanceClock(32_000);

  const metrics = await waitUntil(async () => {
    const text = await (await fetch(metricsUrl)).text();
    return text.includes('rackyield_pushes_total{outcome="sent"} 1') && text;
  });

  assert.match(metrics, /^rackyield_polls_total{result="success"} 1$/m);
  assert.match(metrics, /^rackyield_poll_lag_seconds_sum 2$/m);
});

test('the public port serves no metrics', async () => {
  const host = server.createHost();
  const { url } = await startRunningServer({ metricsPort: 0 });

  const response = await supertest(url).get('/metrics').auth(host.token, { type: 'bearer' });

  assert.equal(response.status, 404);
});

test('the scheduled jobs run once although two processes are running', async () => {
  await Promise.all([startRunningServer(), startRunningServer()]);

  await waitUntil(() =>
    server.countRows("pgboss.job WHERE name = 'prune' AND state = 'completed'"),
  );

  assert.equal(await server.countRows("pgboss.job WHERE name = 'prune'"), 1);
});

test('a running server completes the rollup job', async () => {
  await startRunningServer();

  const jobCount = await waitUntil(() =>
    server.countRows("pgboss.job WHERE name = 'roll-up-uptime' AND state = 'completed'"),
  );

  assert.equal(jobCount, 1);
});

test('startServer names ENCRYPTION_SECRETS when it decrypts no stored key', async () => {
  await server.registerHost();

  const startPromise = startRunningServer({ encryptionSecrets: [createEncryptionSecret()] });

  await assert.rejects(startPromise, { name: 'ConfigError', message: /^ENCRYPTION_SECRETS/ });
});

test('startServer accepts stored keys that only the second secret decrypts', async () => {
  await server.registerHost();
  const encryptionSecrets = [
    createEncryptionSecret(),
    ...server.dependencies.config.encryptionSecrets,
  ];

  const { url } = await startRunningServer({ encryptionSecrets });

  await supertest(url).get('/health/ready').expect(200);
});

test('after a lost secret, allowUndecryptableKeys lets a host register again', async () => {
  const host = await server.registerHost();
  const encryptionSecrets = [createEncryptionSecret()];
  const { url } = await startRunningServer({ encryptionSecrets, allowUndecryptableKeys: true });
  await supertest(url)
    .put('/registration')
    .auth(host.token, { type: 'bearer' })
    .send(host.body)
    .expect(200);

  host.setMachine({ gpu_occupancy: 'D D D x ' });
  server.advanceClock(30_000);

  await waitUntil(() => server.pushes.length > 0);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('after a lost secret, GET /registration answers 404 until the app registers again', async () => {
  const host = await server.registerHost();
  const encryptionSecrets = [createEncryptionSecret()];
  const { url } = await startRunningServer({ encryptionSecrets, allowUndecryptableKeys: true });
  const client = supertest.agent(url).auth(host.token, { type: 'bearer' });

  await client.get('/registration').expect(404);
  await client.put('/registration').send(host.body).expect(200);
  await client.get('/registration').expect(200);
});

test('startServer names MIGRATE_ON_START when the database has no schema', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  server.addCleanup(drop);

  const startPromise = startRunningServer({ databaseUrl, migrateOnStart: false });

  await assert.rejects(startPromise, { name: 'ConfigError', message: /^MIGRATE_ON_START/ });
});

for (const [loopName, table, column] of [
  ['push', 'pending_push', 'subjects'],
  ['prune', 'pgboss.job', 'started_on'],
]) {
  test(`a failing queue query is logged by the ${loopName} loop`, async () => {
    await server.queryRows(`ALTER TABLE ${table} RENAME ${column} TO renamed`);
    server.addCleanup(() => server.queryRows(`ALTER TABLE ${table} RENAME renamed TO ${column}`));

    await startRunningServer();

    const logLine = await waitUntil(() =>
      server
        .readLog()
        .split('\n')
        .find((line) => line.includes(`"loop":"${loopName}"`)),
    );
    assert.match(logLine, /"code":"42703"/);
  });
}
