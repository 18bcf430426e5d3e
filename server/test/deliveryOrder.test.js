import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import fc from 'fast-check';
import { buildMachineRow } from './support/machineRows.js';
import { POLL_INTERVAL_MS, setUpTestServer } from './support/setUpTestServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();
const OFFLINE = { timeout: 60 };
const RENTED = { gpu_occupancy: 'D D D x ' };

const listTitles = () => server.pushes.map(({ message }) => message.title);
const buildTwoRows = (first, second) => [
  buildMachineRow({ id: 1, hostname: 'rig-1', ...first }),
  buildMachineRow({ id: 2, hostname: 'rig-2', ...second }),
];

/** Makes every attempt fail until the returned function is called. */
function startProviderOutage(retryAfterMs = 10 * SECOND_MS) {
  const { pushSenders } = server.dependencies;
  const workingSender = pushSenders.ios;
  pushSenders.ios = { send: async () => ({ outcome: 'retry', retryAfterMs }) };
  return () => void (pushSenders.ios = workingSender);
}

async function reportTwice(host, rows) {
  host.setMachines(rows);
  await server.runPollCycles(2 * POLL_INTERVAL_MS);
}

async function drainQueue() {
  await server.runPollCycles(10 * MINUTE_MS, MINUTE_MS);
  assert.equal(await server.countRows('pending_push'), 0);
}

test('after a provider outage, a machine that recovered gets only its recovery', async () => {
  const host = await server.registerHost({ machines: buildTwoRows() });
  const endOutage = startProviderOutage();
  await reportTwice(host, buildTwoRows(OFFLINE));
  await reportTwice(host, buildTwoRows());

  endOutage();
  await drainQueue();

  assert.deepEqual(server.listPushKinds(), ['online']);
});

test('a push about two machines survives the recovery of one, and precedes it', async () => {
  const host = await server.registerHost({ machines: buildTwoRows() });
  const endOutage = startProviderOutage();
  await reportTwice(host, buildTwoRows(OFFLINE, OFFLINE));
  await reportTwice(host, buildTwoRows({}, OFFLINE));

  endOutage();
  await drainQueue();

  assert.deepEqual(server.listPushKinds(), ['offline', 'online']);
});

test('a push about two machines is superseded by their separate recoveries', async () => {
  const host = await server.registerHost({ machines: buildTwoRows() });
  const endOutage = startProviderOutage();
  await reportTwice(host, buildTwoRows(OFFLINE, OFFLINE));
  await reportTwice(host, buildTwoRows({}, OFFLINE));
  await reportTwice(host, buildTwoRows());

  endOutage();
  await drainQueue();

  assert.deepEqual(server.listPushKinds(), ['online', 'online']);
});

test('a rental that shares a push with a superseded outage is not lost', async () => {
  const host = await server.registerHost({ machines: buildTwoRows() });
  const endOutage = startProviderOutage();
  host.setMachines(buildTwoRows(OFFLINE));
  await server.runPollCycle();
  await reportTwice(host, buildTwoRows(OFFLINE, RENTED));
  await reportTwice(host, buildTwoRows({}, RENTED));

  endOutage();
  await drainQueue();

  assert.match(server.pushes[0].message.body, /rig-2 rented/);
  assert.equal(server.listPushKinds().at(-1), 'online');
});

test('"status is unknown" is not delivered once polling has resumed', async () => {
  const host = await server.registerHost();
  const endOutage = startProviderOutage();
  host.setResponse({ status: 502, body: '' });
  await server.runPollCycles(15 * MINUTE_MS, MINUTE_MS);
  host.setMachine({});
  await server.runPollCycles(10 * MINUTE_MS, MINUTE_MS);

  endOutage();
  await drainQueue();

  assert.deepEqual(server.listPushKinds(), ['status_recovered']);
});

test('an outage does not wait for the backoff of an earlier push', async () => {
  const host = await server.registerHost({ machines: buildTwoRows() });
  const endOutage = startProviderOutage(15 * MINUTE_MS);
  await reportTwice(host, buildTwoRows({}, RENTED));
  endOutage();

  await reportTwice(host, buildTwoRows(OFFLINE, RENTED));

  assert.deepEqual(listTitles(), ['rig-2 rented', 'rig-1 went offline']);
});

test('an outage that is still open is delivered after a provider outage of 12 hours', async () => {
  const host = await server.registerHost();
  const endOutage = startProviderOutage();
  await reportTwice(host, [buildMachineRow(OFFLINE)]);
  server.advanceClock(12 * HOUR_MS);

  endOutage();
  await server.pushWorker.deliverDuePushes();

  assert.deepEqual(server.listPushKinds(), ['offline']);
});

test('another process holds a recovery back while the outage is in flight', async () => {
  const otherProcess = await server.createProcess();
  const host = await server.registerHost();
  const { pushSenders } = server.dependencies;
  const workingSender = pushSenders.ios;
  let completeSend;
  pushSenders.ios = {
    send: (request) =>
      new Promise((resolve) => (completeSend = () => resolve(workingSender.send(request)))),
  };
  host.setMachine(OFFLINE);
  await server.runPollCycle();
  const slowCycle = server.runPollCycle();
  await waitUntil(() => completeSend);
  pushSenders.ios = workingSender;

  host.setMachine({});
  await otherProcess.runPollCycle();
  completeSend();
  await slowCycle;

  assert.deepEqual(server.listPushKinds(), ['offline', 'online']);
});

test('an undelivered "Alerts have stopped" is cancelled by a new registration', async () => {
  const host = await server.registerHost();
  server.dependencies.subscriptionVerifiers.play_store.checkSubscription = async () => ({
    status: 'not_entitled',
  });
  await host.sendRequest('post', '/subscription-check').expect(200);

  await host.putRegistration().expect(200);
  await server.pushWorker.deliverDuePushes();

  assert.deepEqual(server.pushes, []);
});

test('the last push gives the true state after any sequence of outages and failed attempts', async () => {
  const step = fc.record({ isOffline: fc.boolean(), isProviderDown: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 6 }), async (steps) => {
      const host = await server.registerHost();
      for (const { isOffline, isProviderDown } of steps) {
        const endOutage = isProviderDown ? startProviderOutage() : null;
        await reportTwice(host, [buildMachineRow(isOffline ? OFFLINE : {})]);
        endOutage?.();
      }
      await drainQueue();
      await host.sendRequest('delete', '/registration').expect(204);

      const lastPush = server.pushes.findLast(({ pushToken }) => pushToken === host.pushToken);
      assert.equal(lastPush?.message.data.kind === 'offline', steps.at(-1).isOffline);
    }),
    { seed: 1, numRuns: 8 },
  );
});
