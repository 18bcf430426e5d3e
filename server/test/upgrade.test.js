import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { createTemporaryDatabase, runWithClient } from '../src/database/databases.js';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();
const DUMP = readFileSync(new URL('fixtures/database-1.0.0.sql', import.meta.url), 'utf8');
const DUMP_SECRET = Buffer.from('rackyield-upgrade-fixture-secret').toString('base64');
const DUMP_AGE_MS = 2 * MINUTE_MS;

// Each host has one machine of the same name. The dump was taken when:
// - `delivered` was offline, and its phone had been told;
// - `queued` was offline, and its "rented" and "went offline" pushes were waiting for a retry;
// - `recovered` had been told of its recovery, while "went offline" was still waiting for a retry;
// - `unconfirmed` had one offline report;
// - `lapsed` had lost its registration, and "Alerts have stopped" was queued.
const HOST_NAMES = ['delivered', 'queued', 'recovered', 'unconfirmed', 'lapsed'];
const OFFLINE_HOST_NAMES = ['delivered', 'queued', 'unconfirmed'];

const getMachineId = (name) => HOST_NAMES.indexOf(name) + 1;
const listPushes = (name) => server.pushes.filter(({ pushToken }) => pushToken === `push-${name}`);
const listKindsByHost = () =>
  Object.fromEntries(
    HOST_NAMES.map((name) => [name, listPushes(name).map(({ message }) => message.data.kind)]),
  );

function setMachines(offlineHostNames) {
  for (const name of HOST_NAMES) {
    const row = buildMachineRow({
      id: getMachineId(name),
      hostname: name,
      gpu_name: 'RTX 4090',
      timeout: offlineHostNames.includes(name) ? 110 : 0,
      ...(name === 'queued' && { gpu_occupancy: 'D D D x ' }),
    });
    server.marketplace.setMachines(`key-${name}`, [row]);
  }
}

async function startUpgradedProcess() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  server.addCleanup(drop);
  await runWithClient(databaseUrl, (client) => client.query(DUMP));
  server.advanceClock(DUMP_AGE_MS);
  setMachines(OFFLINE_HOST_NAMES);
  return server.createProcess({
    databaseUrl,
    encryptionSecrets: [DUMP_SECRET],
    migrateOnStart: true,
  });
}

test('the upgrade sends each undelivered push that is still true, once and in order', async () => {
  const upgraded = await startUpgradedProcess();

  for (let pollCount = 0; pollCount < 3; pollCount += 1) await upgraded.runPollCycle();

  assert.deepEqual(listKindsByHost(), {
    delivered: [],
    queued: ['rented', 'offline'],
    recovered: [],
    unconfirmed: ['offline'],
    lapsed: ['subscription_lapsed'],
  });
});

test('a queued push keeps its collapse id and its message type', async () => {
  const upgraded = await startUpgradedProcess();

  await upgraded.pushWorker.deliverDuePushes();

  const { collapseId, fcmMessageType } = listPushes('queued').at(-1);
  assert.deepEqual(
    [collapseId, fcmMessageType],
    ['69141ba0-c7a6-46f2-a092-27f226d29127', 'notification'],
  );
});

test('the outages that were open at the upgrade get their recovery', async () => {
  const upgraded = await startUpgradedProcess();
  await upgraded.runPollCycle();
  server.pushes.length = 0;

  setMachines([]);
  await upgraded.runPollCycle();

  assert.deepEqual(listKindsByHost(), {
    delivered: ['online'],
    queued: ['online'],
    recovered: [],
    unconfirmed: ['online'],
    lapsed: [],
  });
});

test('the upgrade keeps the settings, the activity and the uptime', async () => {
  const upgraded = await startUpgradedProcess();
  const token = String(getMachineId('recovered')).repeat(64);
  const readJson = async (path) =>
    (await upgraded.sendRequest('get', path, token).expect(200)).body;

  const { alertSettings } = await readJson('/registration');
  const { events } = await readJson('/events');
  const { machines } = await readJson('/uptime?month=2027-03');

  assert.equal(alertSettings.tempThresholdC, 80);
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['online', 'offline'],
  );
  assert.equal(machines[0].days[0].totalSamples, 1);
});

async function readUpgradedHistory(query) {
  const upgraded = await startUpgradedProcess();
  const token = String(getMachineId('recovered')).repeat(64);
  server.advanceClock(DAY_MS);
  await upgraded.runPollCycle();
  return (await upgraded.sendRequest('get', `/history?${query}`, token).expect(200)).body;
}

test('the occupancy of the stored uptime appears in the machine’s daily history', async () => {
  const { series } = await readUpgradedHistory(`range=1y&machineId=${getMachineId('recovered')}`);

  assert.deepEqual([series.rentedGpuCount.at(-2), series.gpuCount.at(-2)], [2, 4]);
});

test('the occupancy of the stored uptime counts towards the machine’s GPU model', async () => {
  const { models } = await readUpgradedHistory('range=30d');

  assert.deepEqual(
    models.map(({ gpuName, rentedSlotSum }) => [gpuName, rentedSlotSum.at(-2)]),
    [['RTX 4090', 2]],
  );
});
