import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { createRandomHex, setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const SLOT_MS = 5 * MINUTE_MS;
const buildFleet = (...ids) => ids.map((id) => buildMachineRow({ id }));
const pollAt = (timestamp) => server.runPollCycle(new Date(timestamp) - server.clock.now());

async function readDays(host, month = '2027-03') {
  const { machines } = await host.readJson(`/uptime?month=${month}`);
  return machines.flatMap(({ days }) => days);
}

async function listMachineIds(host, query = '') {
  const { machines } = await host.readJson(`/uptime?month=2027-03${query}`);
  return machines.map(({ machineId }) => machineId);
}

test('totals count online samples, and GPU slots only while online and known', async () => {
  const host = await server.registerHost();
  const reports = [
    { gpu_occupancy: 'D D D x ' },
    { gpu_occupancy: 'D x ' },
    { gpu_occupancy: '' },
    { timeout: 60 },
  ];

  for (const fields of reports) {
    host.setMachine(fields);
    await server.runPollCycle(SLOT_MS);
  }

  assert.deepEqual(await readDays(host), [
    {
      date: '2027-03-10',
      onlineSamples: 3,
      totalSamples: 4,
      occupancySamples: 2,
      rentedSlotSum: 4,
      knownSlotSum: 6,
    },
  ]);
});

test('only the first sample of a slot counts', async () => {
  const host = await server.registerHost();
  await pollAt('2027-03-10T12:05:00.000Z');
  host.setMachine({ timeout: 60 });

  await pollAt('2027-03-10T12:09:59.999Z');

  const [{ onlineSamples, totalSamples }] = await readDays(host);
  assert.deepEqual([onlineSamples, totalSamples], [1, 1]);
});

test('a sample at the start of the next slot counts', async () => {
  const host = await server.registerHost();
  await pollAt('2027-03-10T12:04:30.000Z');

  await pollAt('2027-03-10T12:05:00.000Z');

  assert.equal((await readDays(host))[0].totalSamples, 2);
});

test('a machine that several keys list is sampled once per slot', async () => {
  const [host] = [await server.registerHost(), await server.registerHost()];
  await server.runPollCycle();
  await server.registerHost();

  await server.runPollCycle();

  assert.equal((await readDays(host))[0].totalSamples, 1);
});

test('a row with only an id gives no sample', async () => {
  const host = await server.registerHost({ machines: [{ id: 101 }] });

  await server.runPollCycle();

  assert.deepEqual(await readDays(host), []);
});

test('samples on each side of midnight UTC belong to different months', async () => {
  const host = await server.registerHost();
  await pollAt('2027-03-31T23:59:30.000Z');
  await pollAt('2027-04-01T00:00:00.000Z');

  const months = await Promise.all(['2027-03', '2027-04'].map((month) => readDays(host, month)));

  assert.deepEqual(
    months.map((days) => days.map(({ date }) => date)),
    [['2027-03-31'], ['2027-04-01']],
  );
});

test('machineId restricts the result to that machine', async () => {
  const host = await server.registerHost({ machines: buildFleet(101, 102) });
  await server.runPollCycle();

  assert.deepEqual(await listMachineIds(host, '&machineId=102'), ['102']);
});

test('a registration reads only the machines that its key lists', async () => {
  const host = await server.registerHost({ machines: buildFleet(101) });
  await server.registerHost({ machines: buildFleet(202) });
  await server.runPollCycle();

  assert.deepEqual(await listMachineIds(host), ['101']);
  assert.deepEqual(await listMachineIds(host, '&machineId=202'), []);
});

test('a machine that is added after registration becomes readable', async () => {
  const host = await server.registerHost({ machines: buildFleet(101) });
  host.setMachines(buildFleet(101, 102));

  await server.runPollCycle();

  assert.deepEqual(await listMachineIds(host), ['101', '102']);
});

test('an ended registration reads its machines in the order of their ids', async () => {
  const host = await server.registerHost({ machines: buildFleet(105, 101, 104, 102, 103) });
  await server.runPollCycle();

  await host.sendRequest('delete', '/registration?keepHistory=true').expect(204);

  assert.deepEqual(await listMachineIds(host), ['101', '102', '103', '104', '105']);
});

test('uptime survives a replaced key', async () => {
  const host = await server.registerHost();
  await server.runPollCycle();
  const apiKey = createRandomHex();
  server.marketplace.setMachines(apiKey, buildFleet(101));

  await host.putRegistration({ apiKey }).expect(200);

  assert.equal((await readDays(host))[0].totalSamples, 1);
});

for (const query of ['', '?month=2027-13', '?month=2027-3', '?month=2027-03&machineId=rig']) {
  test(`the query "${query}" is invalid`, async () => {
    const host = await server.registerHost();

    const { status, body } = await host.sendRequest('get', `/uptime${query}`);

    assert.deepEqual([status, body.code], [400, 'invalid_request']);
  });
}
