import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, UPTIME_SLOT_MS } from '@rackyield/core';
import { pruneExpiredData } from '../src/jobs/pruneExpiredData.js';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

async function readSeries(host, range = '24h', machineId = 101) {
  return (await host.readJson(`/history?machineId=${machineId}&range=${range}`)).series;
}

async function readLatestPoint(host, range) {
  const series = await readSeries(host, range);
  return Object.fromEntries(Object.entries(series).map(([name, values]) => [name, values.at(-1)]));
}

async function registerWithReports(reports, intervalMs = UPTIME_SLOT_MS) {
  const host = await server.registerHost();
  for (const fields of reports) {
    host.setMachine(fields);
    await server.runPollCycle(intervalMs);
  }
  return host;
}

for (const range of ['24h', '7d', '30d', '1y']) {
  test(`the last interval of ${range} combines the samples so far`, async () => {
    const host = await registerWithReports([
      { gpu_occupancy: 'D D D x ', gpu_max_cur_temp: 70, reliability2: 0.99, listed_gpu_cost: 0.4 },
      {
        gpu_occupancy: 'D D x x ',
        gpu_max_cur_temp: 61,
        reliability2: 0.97,
        listed_gpu_cost: 0.38,
      },
    ]);

    assert.deepEqual(await readLatestPoint(host, range), {
      totalSamples: 2,
      onlineSamples: 2,
      rentedGpuCount: 2.5,
      gpuCount: 4,
      meanTempC: 65.5,
      maxTempC: 70,
      reliability: 0.97,
      pricePerHour: 0.38,
    });
  });
}

test('an offline machine has no occupancy or temperature', async () => {
  const host = await registerWithReports([{ timeout: 900, gpu_max_cur_temp: 70 }]);

  const { onlineSamples, rentedGpuCount, maxTempC } = await readLatestPoint(host);

  assert.deepEqual([onlineSamples, rentedGpuCount, maxTempC], [0, null, null]);
});

test('a report without a price keeps the hour’s last known price', async () => {
  const host = await registerWithReports([{ listed_gpu_cost: 0.4 }, { listed_gpu_cost: null }]);

  assert.equal((await readLatestPoint(host)).pricePerHour, 0.4);
});

test('a price too large to store is no reading', async () => {
  const host = await registerWithReports([{ listed_gpu_cost: 1e11 }]);

  assert.equal((await readLatestPoint(host)).pricePerHour, null);
});

test('hours without polls are gaps', async () => {
  const host = await registerWithReports([{}, {}], 3 * HOUR_MS);

  assert.deepEqual((await readSeries(host)).totalSamples.slice(-5), [null, 1, null, null, 1]);
});

test('the hours of two UTC days are consecutive', async () => {
  const host = await server.registerHost();
  await server.runPollCycle(11.5 * HOUR_MS);
  await server.runPollCycle(HOUR_MS);

  assert.deepEqual((await readSeries(host)).totalSamples.slice(-3), [null, 1, 1]);
});

test('a machine that two keys list is counted once', async () => {
  const host = await server.registerHost();
  await server.runPollCycle();
  await server.registerHost();
  await server.runPollCycle();

  assert.equal((await readLatestPoint(host)).totalSamples, 1);
});

test('another key’s machine has only gaps', async () => {
  const host = await server.registerHost();
  await server.registerHost({ machines: [buildMachineRow({ id: 202 })] });
  await server.runPollCycle();

  const series = await readSeries(host, '24h', 202);

  assert.deepEqual(new Set(Object.values(series).flat()), new Set([null]));
});

test('an ended registration gets no history', async () => {
  const host = await registerWithReports([{}]);
  await host.sendRequest('delete', '/registration?keepHistory=true').expect(204);

  const { status, body } = await host.sendRequest('get', '/history?range=24h');

  assert.deepEqual([status, body.code], [404, 'not_registered']);
});

for (const range of ['24h', '30d']) {
  test(`the fleet’s ${range} sums the key’s machines by GPU model`, async () => {
    const host = await server.registerHost({
      machines: [
        buildMachineRow({ id: 1, gpu_name: 'RTX 4090', gpu_occupancy: 'D x x x ' }),
        buildMachineRow({ id: 2, gpu_name: 'RTX 4090', gpu_occupancy: 'D D x x ' }),
        buildMachineRow({ id: 3, gpu_name: 'H100', gpu_occupancy: 'D D D D ' }),
      ],
    });
    await server.registerHost({ machines: [buildMachineRow({ id: 4, gpu_name: 'H100' })] });
    await server.runPollCycle();

    const { models } = await host.readJson(`/history?range=${range}`);

    assert.deepEqual(
      models.map((model) => [model.gpuName, model.rentedSlotSum.at(-1), model.knownSlotSum.at(-1)]),
      [
        ['H100', 4, 4],
        ['RTX 4090', 3, 8],
      ],
    );
  });
}

for (const [dayCount, expectedCount] of [
  [35, 1],
  [36, 0],
]) {
  test(`pruning after ${dayCount} days leaves ${expectedCount} earlier day of hours`, async () => {
    await registerWithReports([{}]);
    await server.runPollCycle(dayCount * DAY_MS);

    await pruneExpiredData(server.services);

    assert.equal(await server.countRows('machine_hours'), expectedCount + 1);
    assert.equal(await server.countRows('uptime_day'), 2);
  });
}

test('uptime lists the sampled slots on request', async () => {
  const host = await registerWithReports([{}, {}]);
  await server.runPollCycle(HOUR_MS);

  const { machines } = await host.readJson('/uptime?month=2027-03&includeSlots=true');

  assert.deepEqual(machines[0].days[0].sampledSlots, [
    [145, 147],
    [158, 159],
  ]);
});

for (const query of ['', '?range=2d', '?range=24h&machineId=rig']) {
  test(`the query "${query}" is invalid`, async () => {
    const host = await server.registerHost();

    const { status, body } = await host.sendRequest('get', `/history${query}`);

    assert.deepEqual([status, body.code], [400, 'invalid_request']);
  });
}

async function registerPartitionedFleet() {
  const machines = Array.from({ length: 320 }, (_, index) =>
    buildMachineRow({ id: 1000 + index, gpu_name: 'L40S', gpu_occupancy: 'D x x x ' }),
  );
  const host = await server.registerHost({ machines });
  await server.runPollCycle();
  return { host, machines };
}

test('history that is read in partitions counts each machine once', async () => {
  const { host } = await registerPartitionedFleet();

  const { models } = await host.readJson('/history?range=30d');

  assert.equal(models[0].rentedSlotSum.at(-1), 320);
});

test('uptime that is read in partitions lists each machine once', async () => {
  const { host, machines } = await registerPartitionedFleet();

  const uptime = await host.readJson('/uptime?month=2027-03');

  assert.deepEqual(
    uptime.machines.map(({ machineId }) => machineId),
    machines.map(({ id }) => String(id)),
  );
});
