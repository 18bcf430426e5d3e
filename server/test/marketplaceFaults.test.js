import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { buildMachineRow, INVALID_KEY_RESPONSE } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

function registerHosts(length = 20) {
  const registerHost = async (_, index) => {
    const row = buildMachineRow({ id: index + 1 });
    const host = await server.registerHost({ machines: [row] });
    return { ...host, changeRow: (fields) => host.setMachines([{ ...row, ...fields }]) };
  };
  return Promise.all(Array.from({ length }, registerHost));
}

const rejectKey = (host) => host.setResponse(INVALID_KEY_RESPONSE);
const takeOffline = (host) => host.changeRow({ timeout: 660 });
const emptyList = (host) => host.setMachines([]);
const restoreList = (host) => host.changeRow({});
const countPushes = (kind) => server.listPushKinds().filter((other) => other === kind).length;
const runMinutes = (minuteCount) => server.runPollCycles(minuteCount * MINUTE_MS, MINUTE_MS);

describe('invalid keys', () => {
  for (const [hostCount, rejectedCount, expectedCount] of [
    [20, 20, 20],
    [20, 10, 20],
    [20, 9, 11],
    [19, 19, 0],
  ]) {
    test(`13 minutes of ${rejectedCount} in ${hostCount} keep ${expectedCount} registrations`, async () => {
      (await registerHosts(hostCount)).slice(0, rejectedCount).forEach(rejectKey);

      await runMinutes(13);

      assert.equal(await server.countRows('registration'), expectedCount);
    });
  }

  test('hosts are told that checks have stopped, and not that their key is at fault', async () => {
    const hosts = await registerHosts();
    hosts.forEach(rejectKey);

    await runMinutes(13);

    assert.deepEqual(server.listPushKinds(), new Array(20).fill('status_unknown'));
    assert.equal((await hosts[0].readJson('/registration')).pollingError, 'provider_error');
  });

  test('the registration tells the app not to trust a rejection', async () => {
    const hosts = await registerHosts();
    hosts.forEach(rejectKey);
    await server.runPollCycle();

    const registration = await hosts[0].readJson('/registration');

    assert.equal(registration.isMarketplaceRejectingKeys, true);
  });

  test('settings can be saved meanwhile', async () => {
    const hosts = await registerHosts();
    hosts.forEach(rejectKey);
    await server.runPollCycle();

    const response = await hosts[0].putRegistration();

    assert.equal(response.status, 200);
  });

  test('a long pause in polling does not end the fault', async () => {
    (await registerHosts()).forEach(rejectKey);
    await server.runPollCycle();

    await server.runPollCycle(30 * MINUTE_MS);

    assert.equal(await server.countRows('registration'), 20);
  });

  test('a key that stays invalid after the fault is dropped', async () => {
    const hosts = await registerHosts();
    hosts.forEach(rejectKey);
    await runMinutes(2);
    hosts.slice(1).forEach(restoreList);

    await runMinutes(18);

    assert.equal(await server.countRows('registration'), 19);
  });
});

describe('offline machines', () => {
  test('a fault that ends within 10 minutes leaves no push, event or downtime', async () => {
    const hosts = await registerHosts();
    await server.runPollCycle();
    hosts.forEach(takeOffline);
    await runMinutes(10);

    hosts.forEach(restoreList);
    await runMinutes(1);

    assert.deepEqual(server.pushes, []);
    assert.equal(await server.countRows('machine_event'), 0);
    assert.equal(await server.countRows('uptime_day WHERE online_samples < total_samples'), 0);
  });

  test('what is still true 10 minutes after the first report is pushed', async () => {
    (await registerHosts()).forEach(takeOffline);

    await runMinutes(11);

    assert.equal(countPushes('offline'), 20);
  });

  test('a real outage during the fault is pushed 2 minutes after the fault', async () => {
    const hosts = await registerHosts();
    hosts.forEach(takeOffline);
    await runMinutes(2);
    hosts.slice(1).forEach(restoreList);

    await runMinutes(3);

    assert.deepEqual(
      server.pushes.map(({ pushToken }) => pushToken),
      [hosts[0].pushToken],
    );
  });

  test('a few hosts that lose power are not delayed', async () => {
    (await registerHosts()).slice(0, 9).forEach(takeOffline);
    await server.runPollCycle();

    await server.runPollCycle(3000);

    assert.equal(countPushes('offline'), 9);
  });

  test('another process holds the pushes too', async () => {
    (await registerHosts()).forEach(takeOffline);
    await server.runPollCycle();

    await (await server.createProcess()).runPollCycle();

    assert.deepEqual(server.pushes, []);
  });

  test('other kinds still alert', async () => {
    const [rentedHost, ...otherHosts] = await registerHosts();
    otherHosts.forEach(takeOffline);
    await server.runPollCycle();
    rentedHost.changeRow({ gpu_occupancy: 'D D D D ' });

    await server.runPollCycle();

    assert.deepEqual(server.listPushKinds(), ['rented']);
  });
});

describe('empty lists', () => {
  for (const [minuteCount, expectedCount] of [
    [20, 0],
    [21, 20],
  ]) {
    test(`${minuteCount} minutes send ${expectedCount} pushes`, async () => {
      (await registerHosts()).forEach(emptyList);

      await runMinutes(minuteCount);

      assert.equal(countPushes('missing'), expectedCount);
    });
  }
});
