import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import {
  BAD_GATEWAY_RESPONSE,
  buildMachineRow,
  INVALID_KEY_RESPONSE,
} from './support/machineRows.js';
import {
  ALERT_SETTINGS,
  createRandomHex,
  setUpTestServer,
  START_TIME,
} from './support/setUpTestServer.js';

const server = setUpTestServer();

const getOutcome = ({ status, body }) => [status, body.code];
const countStoredRows = () =>
  Promise.all(['registration', 'marketplace_key', 'machine_event'].map(server.countRows));

function createAccount(machines) {
  const apiKey = createRandomHex();
  server.marketplace.setMachines(apiKey, machines);
  return apiKey;
}

describe('PUT /registration', () => {
  test('accepts settings without the optional fields and returns the registration', async () => {
    const alertSettings = {
      rented: true,
      stopped: false,
      offline: true,
      tempEnabled: true,
      tempThresholdC: 72,
    };

    const response = await server.createHost().putRegistration({ alertSettings });

    assert.deepEqual(response.body, {
      alertSettings,
      serverTime: START_TIME.toISOString(),
      lastSuccessfulPollAt: START_TIME.toISOString(),
      pollingError: null,
      deliveryError: null,
    });
  });

  test('saves quiet hours, the time zone and mutes', async () => {
    const host = await server.registerHost({
      alertSettings: {
        quietHours: { enabled: true, start: '22:00', end: '07:00' },
        timeZone: 'Europe/Berlin',
        mutes: [
          { machineId: '101', until: null },
          { machineId: '102', until: '2027-03-10T20:00:00.000Z' },
        ],
      },
    });

    assert.deepEqual((await host.readJson('/registration')).alertSettings, host.alertSettings);
  });

  for (const [tempThresholdC, expectedStatus] of [
    [59, 400],
    [60, 200],
    [95, 200],
    [96, 400],
    [80.5, 400],
    ['80', 400],
  ]) {
    test(`answers ${expectedStatus} to the threshold ${JSON.stringify(tempThresholdC)}`, async () => {
      const host = server.createHost({ alertSettings: { tempThresholdC } });

      assert.equal((await host.putRegistration()).status, expectedStatus);
    });
  }

  test('names an unknown time zone as the cause', async () => {
    const host = server.createHost({ alertSettings: { timeZone: 'Mars/Olympus' } });

    const { status, body } = await host.putRegistration();

    assert.deepEqual(
      [status, body.message],
      [400, 'alertSettings.timeZone must be an IANA time zone or an offset such as GMT+05:30'],
    );
  });

  test('applies quiet hours in a zone that is a fixed offset', async () => {
    // The clock is at 12:00 UTC.
    const quietHours = { enabled: true, start: '17:30', end: '17:45' };
    const host = await server.registerHost({
      alertSettings: { quietHours, timeZone: 'GMT+05:30' },
    });
    host.setMachine({ gpu_occupancy: 'D D D x ' });

    await server.runPollCycle();

    const [{ message }] = server.pushes;
    assert.deepEqual([message.silent, message.body.slice(-5)], [true, '17:30']);
  });

  const KEY_FAILURES = [
    [INVALID_KEY_RESPONSE, 422, 'key_rejected'],
    [
      { status: 401, body: { msg: 'Authorization Error. No machine_read' } },
      422,
      'key_missing_permission',
    ],
    [
      { status: 401, body: { msg: 'Use Two Factor Authentication' } },
      422,
      'key_two_factor_required',
    ],
    [{ status: 403, body: 'Forbidden' }, 503, 'marketplace_unavailable'],
    [BAD_GATEWAY_RESPONSE, 503, 'marketplace_unavailable'],
  ];
  for (const [marketplaceResponse, status, code] of KEY_FAILURES) {
    test(`answers ${code} and stores nothing after a marketplace ${marketplaceResponse.status}`, async () => {
      const host = server.createHost();
      host.setResponse(marketplaceResponse);

      const response = await host.putRegistration();

      assert.deepEqual(getOutcome(response), [status, code]);
      assert.deepEqual(await countStoredRows(), [0, 0, 0]);
    });
  }

  test('saves settings for the registered key during a marketplace outage', async () => {
    const host = await server.registerHost();
    host.setResponse(BAD_GATEWAY_RESPONSE);

    const response = await host.putRegistration({
      alertSettings: { ...ALERT_SETTINGS, rented: false },
    });

    assert.equal(response.body.alertSettings.rented, false);
  });

  test("refuses another installation's key during a marketplace outage", async () => {
    const [owner, other] = [await server.registerHost(), await server.registerHost()];
    owner.setResponse(BAD_GATEWAY_RESPONSE);

    const response = await other.putRegistration({ apiKey: owner.apiKey });

    assert.deepEqual(getOutcome(response), [503, 'marketplace_unavailable']);
  });

  test('concurrent identical requests create one registration and one alert', async () => {
    const host = server.createHost({ machines: [buildMachineRow({ gpu_max_cur_temp: 90 })] });

    const responses = await Promise.all(Array.from({ length: 5 }, () => host.putRegistration()));

    assert.ok(responses.every(({ status }) => status === 200));
    assert.deepEqual(await countStoredRows(), [1, 1, 1]);
  });

  test('keeps the alert state, so an outage that began earlier still ends with online', async () => {
    const host = await server.registerHost();
    host.setMachine({ timeout: 700 });
    await server.runPollCycle();
    await server.runPollCycle();

    await host.putRegistration().expect(200);
    host.setMachine({ timeout: 0 });
    await server.runPollCycle();

    assert.deepEqual(server.listPushKinds(), ['offline', 'online']);
  });

  test('a replaced key is deleted', async () => {
    const host = await server.registerHost();

    await host.putRegistration({ apiKey: createAccount([]) }).expect(200);

    assert.deepEqual(await countStoredRows(), [1, 1, 0]);
  });

  test("a replaced key does not report the old key's machines as missing", async () => {
    const host = await server.registerHost();

    await host.putRegistration({ apiKey: createAccount([buildMachineRow({ id: 202 })]) });
    await server.runPollCycles(11 * MINUTE_MS);

    assert.deepEqual(server.pushes, []);
  });

  test('a replaced key keeps the state of the machines that it also lists', async () => {
    const host = await server.registerHost();
    const apiKey = createAccount([buildMachineRow({ gpu_occupancy: 'D D D x ' })]);

    await host.putRegistration({ apiKey });
    await server.runPollCycle();

    assert.deepEqual(server.listPushKinds(), ['rented']);
  });

  test('a reinstall with the same push token and key replaces the old registration', async () => {
    const oldHost = await server.registerHost();

    const newHost = await server.registerHost({
      pushToken: oldHost.pushToken,
      apiKey: oldHost.apiKey,
    });
    newHost.setMachine({ gpu_occupancy: 'D D D x ' });
    await server.runPollCycle();

    await oldHost.sendRequest('get', '/registration').expect(404);
    assert.deepEqual(server.listPushKinds(), ['rented']);
  });

  test("a reinstall with another key deletes the old installation's key", async () => {
    const { pushToken } = await server.registerHost();

    await server.registerHost({ pushToken });

    assert.deepEqual(await countStoredRows(), [1, 1, 0]);
  });
});

describe('GET /registration', () => {
  test('reports the time of the last successful poll', async () => {
    const host = await server.registerHost();
    await server.runPollCycle(HOUR_MS);

    const { lastSuccessfulPollAt } = await host.readJson('/registration');

    assert.equal(lastSuccessfulPollAt, '2027-03-10T13:00:00.000Z');
  });

  test('reports why the latest poll failed, and keeps the last successful time', async () => {
    const host = await server.registerHost();
    host.setResponse({ status: 403, body: 'Forbidden' });
    await server.runPollCycle();

    const { pollingError, lastSuccessfulPollAt } = await host.readJson('/registration');

    assert.deepEqual(
      [pollingError, lastSuccessfulPollAt],
      ['unauthorized', START_TIME.toISOString()],
    );
  });
});

describe('DELETE /registration', () => {
  test("deleting a key's last registration deletes the key, the state and the history", async () => {
    const host = await server.registerHost({
      machines: [buildMachineRow({ gpu_max_cur_temp: 90 })],
    });

    await host.sendRequest('delete', '/registration').expect(204);

    assert.deepEqual(await countStoredRows(), [0, 0, 0]);
  });

  test('a key stays while another registration uses it', async () => {
    const host = await server.registerHost();
    await server.registerHost({ apiKey: host.apiKey });

    await host.sendRequest('delete', '/registration').expect(204);

    assert.deepEqual(await countStoredRows(), [1, 1, 0]);
  });

  test("concurrent deletions of a key's registrations delete the key", async () => {
    const apiKey = createRandomHex();
    const hosts = await Promise.all([1, 2, 3, 4].map(() => server.registerHost({ apiKey })));

    await Promise.all(hosts.map((host) => host.sendRequest('delete', '/registration').expect(204)));

    assert.deepEqual(await countStoredRows(), [0, 0, 0]);
  });

  test("an installation without a registration gets 204 and deletes nobody else's", async () => {
    const host = await server.registerHost();

    await server
      .createHost({ apiKey: host.apiKey })
      .sendRequest('delete', '/registration')
      .expect(204);

    assert.deepEqual(await countStoredRows(), [1, 1, 0]);
  });
});
