import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { INVALID_KEY_RESPONSE } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

test('one 429 does not fail a registration', async () => {
  const host = server.createHost();
  server.marketplace.enqueueResponse({ status: 429, headers: { 'Retry-After': '0.01' } });

  const response = await host.putRegistration();

  assert.equal(response.status, 200);
});

const RATE_LIMITED = { status: 429 };

test('a 429 is repeated within seconds, and moves the schedule off the collision', async () => {
  const host = await server.registerHost();
  server.marketplace.enqueueResponse(RATE_LIMITED);
  await server.runPollCycle();

  await server.runPollCycle(7500);
  await server.runPollCycle(22_500);

  assert.equal(server.marketplace.countRequests(host.apiKey), 3);
  assert.equal((await host.readJson('/registration')).pollingError, null);
});

test('a 429 does not restart the 10 minutes after which an invalid key is dropped', async () => {
  const host = await server.registerHost();

  for (const response of [INVALID_KEY_RESPONSE, RATE_LIMITED, INVALID_KEY_RESPONSE]) {
    host.setResponse(response);
    await server.runPollCycle(5 * MINUTE_MS);
  }

  assert.equal(await server.countRows('marketplace_key'), 0);
});

test('a 429 alone never drops a key', async () => {
  const host = await server.registerHost();

  for (const response of [INVALID_KEY_RESPONSE, RATE_LIMITED]) {
    host.setResponse(response);
    await server.runPollCycle(10 * MINUTE_MS);
  }

  assert.equal(await server.countRows('marketplace_key'), 1);
});

test('under a rate cap, the key that has waited longest for a success comes first', async () => {
  const [waitingHost, otherHost] = [await server.registerHost(), await server.registerHost()];
  waitingHost.setResponse({ status: 429, headers: { 'Retry-After': '40' } });
  await server.runPollCycle();
  const { poller } = await server.createProcess({ maxPollsPerSecond: 1 });
  server.advanceClock(2 * MINUTE_MS);

  await poller.pollAllowedKeys();

  assert.deepEqual(
    [waitingHost, otherHost].map(({ apiKey }) => server.marketplace.countRequests(apiKey)),
    [3, 2],
  );
});
