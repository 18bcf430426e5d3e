import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@rackyield/core';
import { MIN_LARGE_FLEET_SIZE } from '../src/polling/createFleetSpacer.js';
import { createPoller } from '../src/polling/createPoller.js';
import { buildMachineRow } from './support/machineRows.js';
import { POLL_INTERVAL_MS, setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

function registerLargeFleet(firstId) {
  const machines = Array.from({ length: MIN_LARGE_FLEET_SIZE }, (_, index) =>
    buildMachineRow({ id: firstId + index }),
  );
  return server.registerHost({ machines });
}

// The first large fleet has waited longest, and the ordinary host least.
async function setUpDueHosts(services = server.services) {
  const hosts = [await registerLargeFleet(10_000)];
  server.advanceClock(SECOND_MS);
  hosts.push(await registerLargeFleet(20_000));
  server.advanceClock(SECOND_MS);
  hosts.push(await server.registerHost());
  server.advanceClock(POLL_INTERVAL_MS);
  return {
    poller: createPoller(services, () => server.clock.now().getTime()),
    // Each registration made one request to check its key.
    countPolls: () => hosts.map(({ apiKey }) => server.marketplace.countRequests(apiKey) - 1),
  };
}

test('a claim takes the ordinary keys and the large fleet that has waited longest', async () => {
  const { poller, countPolls } = await setUpDueHosts();

  await poller.pollDueKeys();

  assert.deepEqual(countPolls(), [1, 0, 1]);
});

for (const [elapsedMs, expectedCount] of [
  [99, 0],
  [100, 1],
]) {
  test(`the next large fleet has ${expectedCount} poll after ${elapsedMs} ms`, async () => {
    const { poller, countPolls } = await setUpDueHosts();
    await poller.pollDueKeys();
    server.advanceClock(elapsedMs);

    await poller.pollDueKeys();

    assert.deepEqual(countPolls(), [1, expectedCount, 1]);
  });
}

test('a spacing that ends during a claim is followed by another claim at once', async () => {
  const { pool } = server.services;
  const slowPool = {
    connect: () => pool.connect(),
    query: (...query) => pool.query(...query).finally(() => server.advanceClock(1)),
  };
  const { poller, countPolls } = await setUpDueHosts({ ...server.services, pool: slowPool });
  await poller.pollDueKeys();
  server.advanceClock(99);

  await poller.pollAllowedKeys();

  assert.deepEqual(countPolls(), [1, 1, 1]);
});
