import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { buildMachineRow } from './support/machineRows.js';
import { ALERT_SETTINGS, setUpTestServer, START_TIME } from './support/setUpTestServer.js';

const server = setUpTestServer();

const listTitles = () => server.pushes.map(({ message }) => message.title);

test('2/4 to 3/4 sends one push, to the registered token', async () => {
  const host = await server.registerHost({
    apnsEnvironment: 'sandbox',
    alertSettings: { timeZone: 'Europe/Berlin' },
  });
  host.setMachine({ gpu_occupancy: 'D D D x ' });

  await server.runPollCycles(2 * MINUTE_MS);

  assert.deepEqual(server.pushes, [
    {
      pushToken: host.pushToken,
      apnsEnvironment: 'sandbox',
      fcmMessageType: 'notification',
      collapseId: server.pushes[0].collapseId,
      expiresAt: new Date('2027-03-10T18:00:30.000Z'),
      message: {
        title: 'rig-101 rented',
        body: '1 more GPU on demand, now 3/4 · 13:00',
        data: { kind: 'rented', machineId: '101' },
        silent: false,
        isUrgent: false,
      },
    },
  ]);
});

test('one offline report followed by an online one sends nothing', async () => {
  const host = await server.registerHost();

  for (const timeout of [25, 0]) {
    host.setMachine({ timeout });
    await server.runPollCycle();
  }

  assert.deepEqual(server.pushes, []);
});

test('sixty machines going offline send one push', async () => {
  const buildFleet = (timeout) =>
    Array.from({ length: 60 }, (_, id) => buildMachineRow({ id, timeout }));
  const host = await server.registerHost({ machines: buildFleet(0) });
  host.setMachines(buildFleet(25));

  await server.runPollCycles(2 * MINUTE_MS);

  assert.deepEqual(listTitles(), ['60 machines went offline']);
});

test('82 °C and then 83 °C within 30 minutes send one push', async () => {
  const host = await server.registerHost();

  for (const temperature of [82, 83]) {
    host.setMachine({ gpu_max_cur_temp: temperature });
    await server.runPollCycle();
  }

  assert.deepEqual(listTitles(), ['rig-101 reached 82°C']);
});

test('phones with one key share a poll and get alerts by their own settings', async () => {
  const host = await server.registerHost();
  await server.registerHost({ apiKey: host.apiKey, alertSettings: { rented: false } });
  const requestCount = server.marketplace.countRequests(host.apiKey);
  host.setMachine({ gpu_occupancy: 'D D D x ' });

  await server.runPollCycle();

  assert.equal(server.marketplace.countRequests(host.apiKey), requestCount + 1);
  assert.deepEqual(
    server.pushes.map(({ pushToken }) => pushToken),
    [host.pushToken],
  );
});

test('a mute suppresses pushes until it ends', async () => {
  const mutes = [{ machineId: '101', until: '2027-03-10T12:01:00.000Z' }];
  const host = await server.registerHost({ alertSettings: { mutes } });

  for (const occupancy of ['D D D x ', 'x x x x ']) {
    host.setMachine({ gpu_occupancy: occupancy });
    await server.runPollCycle();
  }

  assert.deepEqual(server.listPushKinds(), ['stopped']);
});

test('a push during quiet hours is silent', async () => {
  const quietHours = { enabled: true, start: '22:00', end: '07:00' };
  const host = await server.registerHost({
    alertSettings: { quietHours, timeZone: 'Pacific/Auckland' },
  });
  host.setMachine({ gpu_occupancy: 'D D D x ' });

  await server.runPollCycle();

  assert.equal(server.pushes[0].message.silent, true);
});

test('an outage during maintenance is pushed when the window ends', async () => {
  const host = await server.registerHost();
  const window = { start_time: START_TIME.getTime() / 1000, duration_hours: 1 };
  host.setMachine({ timeout: 700, machine_maintenance: [window] });
  await server.runPollCycle(HOUR_MS - 30_000);
  assert.deepEqual(server.pushes, []);

  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['offline']);
});

test('enabling a toggle replays no earlier change', async () => {
  const host = await server.registerHost({ alertSettings: { rented: false } });
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  await server.runPollCycle();

  await host.putRegistration({ alertSettings: ALERT_SETTINGS }).expect(200);
  await server.runPollCycle();

  assert.deepEqual(server.pushes, []);
});

describe('GET /problems', () => {
  const FULLY_RENTED = { gpu_occupancy: 'D D D D ' };

  test('a fully rented machine that becomes deverified is listed and sends one push', async () => {
    const host = await server.registerHost({ machines: [buildMachineRow(FULLY_RENTED)] });
    host.setMachine({ ...FULLY_RENTED, verification: 'deverified' });

    await server.runPollCycles(2 * MINUTE_MS);

    assert.deepEqual(server.listPushKinds(), ['deverified']);
    assert.deepEqual(await host.readJson('/problems'), {
      checkedAt: '2027-03-10T12:02:00.000Z',
      checkedSince: '2027-03-10T12:00:00.000Z',
      outages: [],
      problems: [
        {
          machineId: '101',
          kind: 'deverified',
          severity: 'critical',
          since: '2027-03-10T12:00:30.000Z',
          details: {},
        },
      ],
    });
  });

  test('a problem that exists at registration is listed and sends nothing', async () => {
    const host = await server.registerHost({
      machines: [buildMachineRow({ error_description: 'Xid 79' })],
    });

    await server.runPollCycle();

    const { problems } = await host.readJson('/problems');
    assert.deepEqual(
      problems.map(({ kind, since }) => [kind, since]),
      [['error', null]],
    );
    assert.deepEqual(server.pushes, []);
  });

  test('lists the problems that need history: a missing GPU and an idle machine', async () => {
    const unrented = { gpu_occupancy: 'x x x x ' };
    const host = await server.registerHost({ machines: [buildMachineRow(unrented)] });
    host.setMachine({ ...unrented, num_gpus: 3 });

    await server.runPollCycles(6 * HOUR_MS, 9 * MINUTE_MS);

    const { problems } = await host.readJson('/problems');
    assert.deepEqual(
      problems.map(({ kind, details }) => [kind, details]),
      [
        ['gpu_missing', { gpuCount: 3, expectedGpuCount: 4 }],
        ['idle', { freeGpuCount: 3, gpuCount: 3 }],
      ],
    );
  });
});
