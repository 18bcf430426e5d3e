import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { createRandomHex, setUpTestServer } from './support/setUpTestServer.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { createDeferred, waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();

const GAP_MS = 10 * MINUTE_MS;
const SHORT_OUTAGE = { timeout: 12 };
const registerVacantHost = () =>
  server.registerHost({ machines: [buildMachineRow({ gpu_occupancy: 'x x x x ' })] });

async function registerBrieflyOfflineHost() {
  const host = await server.registerHost();
  host.setMachine(SHORT_OUTAGE);
  await server.runPollCycle();
  return host;
}

for (const [elapsedMs, expectedKinds] of [
  [GAP_MS - 1, ['offline']],
  [GAP_MS, []],
]) {
  test(`two short outages ${elapsedMs} ms apart send ${expectedKinds.length} pushes`, async () => {
    await registerBrieflyOfflineHost();

    await server.runPollCycle(elapsedMs);

    assert.deepEqual(server.listPushKinds(), expectedKinds);
  });
}

test('saving settings during the first poll after a gap confirms no outage', async () => {
  const host = await registerBrieflyOfflineHost();
  const response = createDeferred();
  host.setResponse(response.promise);
  const cyclePromise = server.runPollCycle(GAP_MS);
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) === 3);
  host.setMachine(SHORT_OUTAGE);

  await host.putRegistration().expect(200);
  response.resolve(createListResponse([buildMachineRow()]));
  await cyclePromise;
  await server.runPollCycle();

  assert.deepEqual(server.pushes, []);
});

test('replacing the key after a gap confirms no outage', async () => {
  const host = await registerBrieflyOfflineHost();
  const apiKey = createRandomHex();
  server.marketplace.setMachines(apiKey, [buildMachineRow(SHORT_OUTAGE)]);
  server.advanceClock(GAP_MS);

  await host.putRegistration({ apiKey }).expect(200);
  await server.pushWorker.deliverDuePushes();

  assert.deepEqual(server.pushes, []);
});

test('saving settings without a gap does not delay an offline alert', async () => {
  const host = await registerBrieflyOfflineHost();

  await host.putRegistration().expect(200);
  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['offline']);
});

test('two absences around a gap send nothing', async () => {
  const host = await server.registerHost();
  host.setMachines([]);
  await server.runPollCycle();

  await server.runPollCycle(GAP_MS);

  assert.deepEqual(server.pushes, []);
});

test('a gap repeats no missing alert', async () => {
  const host = await server.registerHost();
  host.setMachines([]);
  await server.runPollCycles(15 * MINUTE_MS, 5 * MINUTE_MS);

  await server.runPollCycle(GAP_MS);
  await server.runPollCycles(15 * MINUTE_MS, 5 * MINUTE_MS);

  assert.deepEqual(server.listPushKinds(), ['missing']);
});

test('two unrented reports 6 hours apart send nothing', async () => {
  await registerVacantHost();

  await server.runPollCycle(6 * HOUR_MS);

  assert.deepEqual(server.pushes, []);
});

test('an idle problem continues across a gap', async () => {
  const host = await registerVacantHost();
  await server.runPollCycles(6 * HOUR_MS, 9 * MINUTE_MS);

  await server.runPollCycle(GAP_MS);

  const { problems } = await host.readJson('/problems');
  assert.deepEqual(
    [problems.map(({ kind }) => kind), server.listPushKinds()],
    [['idle'], ['idle']],
  );
});

test('an outage that starts and one that ends during a gap are both reported', async () => {
  const host = await server.registerHost();

  for (const timeout of [1800, 0]) {
    host.setMachine({ timeout });
    await server.runPollCycle(HOUR_MS);
    await server.runPollCycle();
  }

  assert.deepEqual(server.listPushKinds(), ['offline', 'online']);
});
