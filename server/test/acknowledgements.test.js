import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { createRandomHex, POLL_INTERVAL_MS, setUpTestServer } from './support/setUpTestServer.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();
const OFFLINE_ROW = buildMachineRow({ timeout: 60 });
const OTHER_ROW = buildMachineRow({ id: 102 });
const RENTED_OTHER_ROW = buildMachineRow({ id: 102, gpu_occupancy: 'D D D x ' });

async function registerHostWithOutage() {
  const host = await server.registerHost({
    machines: [buildMachineRow(), OTHER_ROW],
    alertSettings: { reminderMinutes: 5 },
  });
  host.setMachines([OFFLINE_ROW, OTHER_ROW]);
  await server.runPollCycles(2 * POLL_INTERVAL_MS);
  return host;
}

const acknowledgeOutage = (host) =>
  host
    .sendRequest('post', '/acknowledgements')
    .send({ machineIds: ['101'] })
    .expect(204);

test('a poll in flight neither undoes an acknowledgement nor loses its own alert', async () => {
  const host = await registerHostWithOutage();
  const requestCount = server.marketplace.countRequests(host.apiKey);
  let completeResponse;
  host.setResponse(new Promise((resolve) => (completeResponse = resolve)));
  const pollCycle = server.runPollCycle(5 * MINUTE_MS);
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) > requestCount);

  await acknowledgeOutage(host);
  completeResponse(createListResponse([OFFLINE_ROW, RENTED_OTHER_ROW]));
  await pollCycle;
  await server.runPollCycles(10 * MINUTE_MS, MINUTE_MS);

  assert.deepEqual(server.listPushKinds(), ['offline', 'rented']);
});

test('a repeated acknowledgement discards no poll', async () => {
  const host = await registerHostWithOutage();
  await acknowledgeOutage(host);
  const readRevision = () => server.queryRows('SELECT revision FROM registration');
  const revision = await readRevision();

  await acknowledgeOutage(host);

  assert.deepEqual(await readRevision(), revision);
});

test("one phone's acknowledgement leaves the reminders of another", async () => {
  const machines = [buildMachineRow()];
  const alertSettings = { reminderMinutes: 5 };
  const host = await server.registerHost({ machines, alertSettings });
  const otherHost = await server.registerHost({ machines, alertSettings, apiKey: host.apiKey });
  host.setMachines([OFFLINE_ROW]);
  await server.runPollCycles(2 * POLL_INTERVAL_MS);

  await acknowledgeOutage(host);
  await server.runPollCycle(5 * MINUTE_MS);

  assert.deepEqual(
    server.pushes.slice(2).map(({ pushToken }) => pushToken),
    [otherHost.pushToken],
  );
});

test('a replaced key keeps the outage of a machine that is off the list', async () => {
  const host = await registerHostWithOutage();
  const apiKey = createRandomHex();
  server.marketplace.setMachines(apiKey, [OTHER_ROW]);
  await host.putRegistration({ apiKey }).expect(200);

  server.marketplace.setMachines(apiKey, [buildMachineRow(), OTHER_ROW]);
  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['offline', 'online']);
});

test('the largest registration of 5,000 machines is accepted', async () => {
  const machineIds = Array.from({ length: 5000 }, (_, index) => String(10 ** 15 + index));
  const longestLabel = '🖥'.repeat(40);
  const host = server.createHost({
    alertSettings: {
      mutes: machineIds.map((machineId) => ({ machineId, until: '2027-03-10T20:00:00.000Z' })),
      nicknames: Object.fromEntries(machineIds.map((machineId) => [machineId, longestLabel])),
      sites: [{ id: 'site', name: longestLabel, machineIds }],
    },
  });

  assert.equal((await host.putRegistration()).status, 200);
});
