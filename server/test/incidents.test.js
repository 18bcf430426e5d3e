import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const listTitles = () => server.pushes.map(({ message }) => message.title);
const buildFleet = (timeout) => [1, 2].map((id) => buildMachineRow({ id, timeout }));

async function startOutage(host) {
  host.setMachine({ timeout: 40 });
  await server.runPollCycles(MINUTE_MS);
}

test('an outage that starts during a mute is pushed when the mute ends', async () => {
  const until = new Date(server.clock.now().getTime() + 3 * MINUTE_MS).toISOString();
  const host = await server.registerHost({
    alertSettings: { mutes: [{ machineId: '101', until }] },
  });
  await startOutage(host);
  assert.deepEqual(listTitles(), []);

  await server.runPollCycles(3 * MINUTE_MS);

  assert.deepEqual(listTitles(), ['rig-101 went offline']);
});

test('an offline machine that leaves the list sends its recovery days later', async () => {
  const host = await server.registerHost({ alertSettings: { nicknames: { 101: 'Attic' } } });
  await startOutage(host);
  host.setMachines([]);
  await server.runPollCycles(15 * MINUTE_MS, 5 * MINUTE_MS);
  await server.runPollCycle(2 * DAY_MS);

  host.setMachine({ timeout: 0 });
  await server.runPollCycle();

  assert.deepEqual(listTitles(), ['Attic went offline', 'Attic is back online']);
});

test('time off the list after an outage counts as downtime', async () => {
  const host = await server.registerHost();
  await startOutage(host);
  host.setMachines([]);

  await server.runPollCycles(30 * MINUTE_MS, 5 * MINUTE_MS);

  const [{ days }] = (await host.readJson('/uptime?month=2027-03')).machines;
  assert.deepEqual([days[0].onlineSamples, days[0].totalSamples], [0, 7]);
});

test("a site's power cut and recovery are two pushes, and their events carry the site", async () => {
  const sites = [{ id: 'ber', name: 'Berlin', machineIds: ['1', '2'] }];
  const host = await server.registerHost({ machines: buildFleet(0), alertSettings: { sites } });

  for (const timeout of [40, 0]) {
    host.setMachines(buildFleet(timeout));
    await server.runPollCycles(MINUTE_MS);
  }

  const { events } = await host.readJson('/events');
  assert.deepEqual(listTitles(), ['Berlin is offline', 'Berlin is back online']);
  assert.deepEqual(
    events.map(({ details }) => details.siteName),
    Array(4).fill('Berlin'),
  );
});
