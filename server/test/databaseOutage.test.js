import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { isDatabaseUnavailable, startServer } from '../src/index.js';
import { buildMachineRow } from './support/machineRows.js';
import { POLL_INTERVAL_MS, setUpTestServer } from './support/setUpTestServer.js';
import { startDatabaseProxy } from './support/startDatabaseProxy.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { createDeferred, waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();

const RENTED = { gpu_occupancy: 'D D D x ' };
const waitForLog = (text) => waitUntil(() => server.readLog().includes(text));

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(server.dependencies.config.databaseUrl);
  server.addCleanup(proxy.close);
  const config = { ...server.dependencies.config, databaseUrl: proxy.databaseUrl };
  const runningServer = await startServer({ ...server.dependencies, config });
  server.addCleanup(runningServer.stop);
  return { proxy, client: supertest(runningServer.url) };
}

test('during an outage the process is live, is not ready, and answers service_unavailable', async () => {
  const host = await server.registerHost();
  const { proxy, client } = await startServerBehindProxy();

  proxy.setDown(true);

  await client.get('/health/live').expect(200);
  await client.get('/health/ready').expect(503);
  const { status, body } = await client.get('/registration').auth(host.token, { type: 'bearer' });
  assert.deepEqual([status, body.code], [503, 'service_unavailable']);
});

test('polling and delivery resume after an outage', async () => {
  const host = await server.registerHost();
  const { proxy } = await startServerBehindProxy();
  proxy.setDown(true);
  host.setMachine(RENTED);
  server.advanceClock(POLL_INTERVAL_MS);
  await waitForLog('"loop":"claim"');

  proxy.setDown(false);

  await waitUntil(() => server.pushes.length > 0);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a report that arrives during an outage is saved afterwards', async () => {
  const host = await server.registerHost();
  const response = createDeferred();
  host.setResponse(response.promise);
  const { proxy } = await startServerBehindProxy();
  server.advanceClock(POLL_INTERVAL_MS);
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) === 2);
  proxy.setDown(true);
  response.resolve(createListResponse([buildMachineRow(RENTED)]));
  await waitForLog('"loop":"flush"');

  proxy.setDown(false);

  await waitUntil(() => server.pushes.length > 0);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a transaction whose connection PostgreSQL terminates is saved by the next attempt', async () => {
  const host = await server.registerHost();
  host.setMachine(RENTED);
  const blocker = await server.services.pool.connect();
  await blocker.query('BEGIN; LOCK TABLE machine_event IN SHARE MODE');
  await startServerBehindProxy();
  server.advanceClock(POLL_INTERVAL_MS);

  await waitUntil(async () => {
    const terminated = await server.queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()
       AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO machine_event%'`,
    );
    return terminated.length > 0;
  });
  await blocker.query('ROLLBACK');
  blocker.release();

  await waitUntil(() => server.pushes.length > 0);
  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('startServer rejects while PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(server.dependencies.config.databaseUrl);
  server.addCleanup(proxy.close);
  proxy.setDown(true);
  const config = { ...server.dependencies.config, databaseUrl: proxy.databaseUrl };

  await assert.rejects(startServer({ ...server.dependencies, config }), isDatabaseUnavailable);
});
