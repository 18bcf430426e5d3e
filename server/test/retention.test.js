import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@rackyield/core';
import { pruneExpiredData } from '../src/jobs/pruneExpiredData.js';
import { addSamples } from '../src/history/addSamples.js';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

async function pruneAfter(elapsedMs) {
  server.advanceClock(elapsedMs);
  await pruneExpiredData(server.services);
}

// The clock is at 2027-03-10.
async function listDatesAfterPruning(dates) {
  const sample = {
    machineId: '101',
    slotIndex: 0,
    isOnline: true,
    rentedSlotCount: 0,
    knownSlotCount: 0,
  };
  await addSamples(
    server.services.pool,
    dates.map((date) => ({ ...sample, date })),
  );
  await pruneAfter(0);
  const rows = await server.queryRows('SELECT date::text FROM uptime_day ORDER BY date');
  return rows.map(({ date }) => date);
}

for (const [ageMs, expectedCount] of [
  [90 * DAY_MS, 1],
  [90 * DAY_MS + 1, 0],
]) {
  test(`an event is ${expectedCount ? 'kept at' : 'deleted after'} 90 days`, async () => {
    await server.registerHost({ machines: [buildMachineRow({ gpu_max_cur_temp: 90 })] });

    await pruneAfter(ageMs);

    assert.equal(await server.countRows('machine_event'), expectedCount);
  });
}

test('uptime keeps 24 whole months before the current one', async () => {
  const dates = await listDatesAfterPruning(['2025-02-28', '2025-03-01', '2027-03-10']);

  assert.deepEqual(dates, ['2025-03-01', '2027-03-10']);
});

test('a machine last sampled 30 days ago keeps its uptime', async () => {
  assert.deepEqual(await listDatesAfterPruning(['2026-12-01', '2027-02-08']), [
    '2026-12-01',
    '2027-02-08',
  ]);
});

test('a machine last sampled 31 days ago loses its uptime', async () => {
  assert.deepEqual(await listDatesAfterPruning(['2026-12-01', '2027-02-07']), []);
});

for (const [ageMs, expectedCount] of [
  [30 * DAY_MS, 1],
  [30 * DAY_MS + 1, 0],
]) {
  test(`the key of an uninstalled app is ${expectedCount ? 'kept at' : 'deleted after'} 30 days`, async () => {
    const host = await server.registerHost();
    server.dependencies.pushSenders.ios = { send: async () => ({ outcome: 'invalid_token' }) };
    await host.sendRequest('post', '/test-alert').expect(202);
    await server.pushWorker.deliverDuePushes();

    await pruneAfter(ageMs);

    assert.equal(await server.countRows('marketplace_key'), expectedCount);
  });
}
