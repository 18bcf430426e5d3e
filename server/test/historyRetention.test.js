import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { pruneExpiredData } from '../src/jobs/pruneExpiredData.js';
import { buildMachineRow } from './support/machineRows.js';
import { createRandomHex, setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
const UPTIME_PATH = '/uptime?month=2027-03';
const RENTED = { gpu_occupancy: 'D D D x ' };
const KEPT_HISTORY = { eventKinds: ['rented'], uptimeMachineIds: ['101'] };
const NO_HISTORY = { eventKinds: [], uptimeMachineIds: [] };

async function registerHostWithHistory() {
  const host = await server.registerHost();
  host.setMachine(RENTED);
  await server.runPollCycle();
  return host;
}

async function readHistory(host) {
  const [{ events }, { machines }] = [
    await host.readJson('/events'),
    await host.readJson(UPTIME_PATH),
  ];
  return {
    eventKinds: events.map(({ kind }) => kind),
    uptimeMachineIds: machines.map(({ machineId }) => machineId),
  };
}

async function registerNewKey(host, rows = [buildMachineRow(RENTED)]) {
  const apiKey = createRandomHex();
  server.marketplace.setMachines(apiKey, rows);
  await host.putRegistration({ apiKey }).expect(200);
  return apiKey;
}

function setStoreAnswer(status) {
  server.dependencies.subscriptionVerifiers.play_store.checkSubscription = async () => ({ status });
}

async function pruneAfter(elapsedMs) {
  server.advanceClock(elapsedMs);
  await pruneExpiredData(server.services);
}

async function countHistoryRows() {
  const tables = ['machine_event', 'uptime_day', 'machine_hours', 'ended_registration'];
  const counts = await Promise.all(tables.map(server.countRows));
  return counts.reduce((sum, count) => sum + count);
}

const endKeepingHistory = (host) =>
  host.sendRequest('delete', '/registration?keepHistory=true').expect(204);

const ENDINGS = {
  async 'a key that the marketplace rejects'(host) {
    host.setResponse({
      status: 404,
      body: { success: false, error: 'auth_error', msg: 'Invalid user key' },
    });
    await server.runPollCycles(30 * MINUTE_MS, 5 * MINUTE_MS);
  },
  async 'a lapse'(host) {
    setStoreAnswer('not_entitled');
    await host.sendRequest('post', '/subscription-check').expect(200, { isEntitled: false });
  },
  'a deletion with keepHistory': endKeepingHistory,
};

for (const [description, endRegistration] of Object.entries(ENDINGS)) {
  test(`${description} deletes the key at once`, async () => {
    await endRegistration(await registerHostWithHistory());

    assert.equal(await server.countRows('marketplace_key'), 0);
  });

  test(`the history is back 89 days after ${description}`, async () => {
    const host = await registerHostWithHistory();
    await endRegistration(host);
    await pruneAfter(89 * DAY_MS);

    await registerNewKey(host);

    assert.deepEqual(await readHistory(host), KEPT_HISTORY);
  });
}

test('a kept history is erased after 90 days', async () => {
  await endKeepingHistory(await registerHostWithHistory());

  await pruneAfter(90 * DAY_MS + 1);

  assert.equal(await countHistoryRows(), 0);
});

test('a replaced key keeps the history', async () => {
  const host = await registerHostWithHistory();

  await registerNewKey(host);

  assert.deepEqual(await readHistory(host), KEPT_HISTORY);
});

test("another account's key shows none of the history, and the first account's shows it again", async () => {
  const host = await registerHostWithHistory();

  await registerNewKey(host, [buildMachineRow({ id: 202 })]);
  assert.deepEqual(await readHistory(host), NO_HISTORY);

  await registerNewKey(host);
  assert.deepEqual(await readHistory(host), KEPT_HISTORY);
});

test('the history is back when a new key starts to list its machine', async () => {
  const host = await registerHostWithHistory();
  const apiKey = await registerNewKey(host, []);

  server.marketplace.setMachines(apiKey, [buildMachineRow(RENTED)]);
  await server.runPollCycle();

  assert.deepEqual(await readHistory(host), KEPT_HISTORY);
});

test('a new installation on the same phone gets the history', async () => {
  const { pushToken } = await registerHostWithHistory();

  const host = await server.registerHost({ pushToken });

  assert.deepEqual(await readHistory(host), KEPT_HISTORY);
});

test('another phone gets none of the events', async () => {
  await endKeepingHistory(await registerHostWithHistory());

  const { eventKinds } = await readHistory(await server.registerHost());

  assert.deepEqual(eventKinds, []);
});

test('pages run from the new registration into the ended one', async () => {
  const host = await registerHostWithHistory();
  await endKeepingHistory(host);
  server.advanceClock(MINUTE_MS);
  await registerNewKey(host, [buildMachineRow({ gpu_max_cur_temp: 90 })]);

  const first = await host.readJson('/events?limit=1');
  const second = await host.readJson(`/events?limit=1&cursor=${first.nextCursor}`);

  assert.deepEqual(
    [first.events[0].kind, second.events[0].kind, second.nextCursor],
    ['temperature', 'rented', null],
  );
});

test('after a lapse, uptime is readable up to the day on which it happened', async () => {
  const host = await registerHostWithHistory();
  await server.registerHost();
  await ENDINGS['a lapse'](host);
  await server.runPollCycle(DAY_MS);

  const { machines } = await host.readJson(UPTIME_PATH);

  assert.deepEqual(
    machines[0].days.map(({ date }) => date),
    ['2027-03-10'],
  );
});

test('a downgrade that the store contradicts keeps the registration', async () => {
  const host = await server.registerHost();

  await host.sendRequest('post', '/subscription-check').expect(200, { isEntitled: true });

  assert.equal(await server.countRows('registration'), 1);
});

test('a downgrade that the store cannot confirm keeps the registration', async () => {
  const host = await server.registerHost();
  setStoreAnswer('unavailable');

  const { body } = await host.sendRequest('post', '/subscription-check').expect(503);

  assert.deepEqual([body.code, await server.countRows('registration')], ['store_unavailable', 1]);
});

test('sign-out erases the history of the current and of earlier keys', async () => {
  const host = await registerHostWithHistory();
  await registerNewKey(host, [buildMachineRow({ id: 202, gpu_max_cur_temp: 90 })]);
  await server.runPollCycle();

  await host.sendRequest('delete', '/registration').expect(204);

  assert.equal(await countHistoryRows(), 0);
});

test('sign-out erases a kept history without a registration', async () => {
  const host = await registerHostWithHistory();
  await endKeepingHistory(host);

  await host.sendRequest('delete', '/registration').expect(204);

  assert.equal(await countHistoryRows(), 0);
});

for (const [description, prepareOtherHost] of Object.entries({
  'lists the machine': async () => {},
  'has a kept history of the machine': endKeepingHistory,
  async 'tracks the machine as absent'(otherHost) {
    otherHost.setMachines([]);
    await server.runPollCycle();
  },
})) {
  test(`sign-out keeps the uptime while another installation ${description}`, async () => {
    const host = await registerHostWithHistory();
    const otherHost = await server.registerHost();
    await prepareOtherHost(otherHost);

    await host.sendRequest('delete', '/registration').expect(204);

    assert.equal((await otherHost.readJson(UPTIME_PATH)).machines.length, 1);
  });
}

test('an interrupted erasure is completed by the next prune', async () => {
  await endKeepingHistory(await registerHostWithHistory());
  await server.queryRows('UPDATE ended_registration SET installation_hash = NULL');

  await pruneAfter(0);

  assert.equal(await countHistoryRows(), 0);
});
