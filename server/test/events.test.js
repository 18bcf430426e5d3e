import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const listMachineIds = ({ events }) => events.map(({ machineId }) => machineId);

// Registers hot machines, which gives one temperature event each at the same instant.
function registerHotFleet(machineCount) {
  const machines = Array.from({ length: machineCount }, (_, index) =>
    buildMachineRow({ id: index + 1, gpu_max_cur_temp: 90 }),
  );
  return server.registerHost({ machines });
}

test('an outage is listed newest first with its duration, although it was not pushed', async () => {
  const host = await server.registerHost({ alertSettings: { offline: false } });
  host.setMachine({ timeout: 30 });
  await server.runPollCycles(MINUTE_MS);
  host.setMachine({ timeout: 0 });
  await server.runPollCycle(5 * MINUTE_MS);

  const { events } = await host.readJson('/events');

  assert.deepEqual(
    events.map(({ kind, machineName, occurredAt, details }) => [
      kind,
      machineName,
      occurredAt,
      details,
    ]),
    [
      ['online', 'rig-101', '2027-03-10T12:06:00.000Z', { outageDurationMs: 6 * MINUTE_MS }],
      ['offline', 'rig-101', '2027-03-10T12:00:00.000Z', { rentedGpuCount: 2 }],
    ],
  );
});

test('pages cover events of the same instant once each, and the last has no cursor', async () => {
  const host = await registerHotFleet(4);

  const firstPage = await host.readJson('/events?limit=2');
  const lastPage = await host.readJson(`/events?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage, lastPage].flatMap(listMachineIds), ['4', '3', '2', '1']);
  assert.equal(lastPage.nextCursor, null);
});

test('a new event does not shift the next page', async () => {
  const host = await registerHotFleet(3);
  const { nextCursor } = await host.readJson('/events?limit=2');
  await server.runPollCycle(30 * MINUTE_MS);

  const nextPage = await host.readJson(`/events?cursor=${nextCursor}`);

  assert.deepEqual(listMachineIds(nextPage), ['1']);
});

test('a page has 50 events by default', async () => {
  const host = await registerHotFleet(51);

  assert.equal((await host.readJson('/events')).events.length, 50);
});

test('machineId restricts the events to that machine', async () => {
  const host = await registerHotFleet(3);

  assert.deepEqual(listMachineIds(await host.readJson('/events?machineId=2')), ['2']);
});

test("an installation cannot read another's events, even with its cursor", async () => {
  const { nextCursor } = await (await registerHotFleet(3)).readJson('/events?limit=1');
  const otherHost = await server.registerHost();

  const page = await otherHost.readJson(`/events?machineId=1&cursor=${nextCursor}`);

  assert.deepEqual(page.events, []);
});

for (const [query, expectedStatus] of [
  ['limit=0', 400],
  ['limit=1', 200],
  ['limit=200', 200],
  ['limit=201', 400],
  ['cursor=next', 400],
]) {
  test(`${query} answers ${expectedStatus}`, async () => {
    const host = await server.registerHost();

    assert.equal((await host.sendRequest('get', `/events?${query}`)).status, expectedStatus);
  });
}
