import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { BAD_GATEWAY_RESPONSE } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

async function reportOutage(timeout) {
  const host = await server.registerHost();
  host.setMachine({ timeout });
  await server.runPollCycle();
  return host;
}

for (const [timeout, delaySeconds] of [
  [12, 18],
  [29, 3],
  [660, 3],
]) {
  test(`a report of ${timeout} s without contact is confirmed after ${delaySeconds} s`, async () => {
    await reportOutage(timeout);
    await server.runPollCycle(delaySeconds * SECOND_MS - 1);
    assert.deepEqual(server.pushes, []);

    await server.runPollCycle(1);

    assert.deepEqual(server.listPushKinds(), ['offline']);
  });
}

test('a machine that is back at the confirming poll sends nothing', async () => {
  const host = await reportOutage(29);
  host.setMachine({});

  await server.runPollCycles(MINUTE_MS, 3 * SECOND_MS);

  assert.deepEqual(server.pushes, []);
});

test('an outage costs one extra poll, and the schedule stays', async () => {
  await reportOutage(29);

  await server.runPollCycles(MINUTE_MS, 3 * SECOND_MS);

  const [key] = await server.queryRows('SELECT next_poll_at FROM marketplace_key');
  assert.equal(key.next_poll_at.toISOString(), '2027-03-10T12:02:00.000Z');
  assert.equal(server.marketplace.requests.length, 5);
});

test('under a rate cap, a confirming poll comes before a key that has waited longer', async () => {
  await server.registerHost();
  await server.runPollCycle(10 * SECOND_MS);
  const host = await server.registerHost();
  host.setMachine({ timeout: 29 });
  await server.runPollCycles(30 * SECOND_MS, 10 * SECOND_MS);
  const cappedProcess = await server.createProcess({ maxPollsPerSecond: 1 });
  server.advanceClock(20 * SECOND_MS);

  await cappedProcess.poller.pollAllowedKeys();

  assert.equal(server.marketplace.countRequests(host.apiKey), 3);
});

test('a stale list after 11 minutes of 502 is no outage and no downtime', async () => {
  const host = await server.registerHost();
  host.setResponse(BAD_GATEWAY_RESPONSE);
  await server.runPollCycle(9 * MINUTE_MS);
  host.setMachine({ timeout: 660 });
  await server.runPollCycle(2 * MINUTE_MS);
  await server.runPollCycle(10 * SECOND_MS);

  host.setMachine({});
  await server.runPollCycles(MINUTE_MS);

  assert.deepEqual(server.pushes, []);
  assert.deepEqual(await server.queryRows('SELECT total_samples, online_samples FROM uptime_day'), [
    { total_samples: 1, online_samples: 1 },
  ]);
});
