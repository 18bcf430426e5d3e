import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { HOUR_MS, MarketplaceError, MAX_MACHINE_COUNT, MINUTE_MS } from '@rackyield/core';
import { BAD_GATEWAY_RESPONSE, INVALID_KEY_RESPONSE } from './support/machineRows.js';
import { ALERT_SETTINGS, setUpTestServer } from './support/setUpTestServer.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { createDeferred } from './support/waitUntil.js';

const server = setUpTestServer();

async function registerFailingHost(response, options) {
  const host = await server.registerHost(options);
  host.setResponse(response);
  return host;
}

// Returns the seconds after registration at which the key was polled.
async function listPollSeconds(host, durationSeconds) {
  const pollSeconds = [];
  for (let second = 10; second <= durationSeconds; second += 10) {
    const requestCount = server.marketplace.countRequests(host.apiKey);
    await server.runPollCycle(10_000);
    if (server.marketplace.countRequests(host.apiKey) > requestCount) pollSeconds.push(second);
  }
  return pollSeconds;
}

const createIdRows = (length) => Array.from({ length }, (_, id) => ({ id }));

for (const [name, response] of [
  ['502', BAD_GATEWAY_RESPONSE],
  ['an HTML 200', { status: 200, body: '<html>Maintenance</html>' }],
]) {
  test(`thirty minutes of ${name} send no machine alert and record no sample`, async () => {
    await registerFailingHost(response);

    await server.runPollCycles(30 * MINUTE_MS);

    assert.deepEqual(server.listPushKinds(), ['status_unknown']);
    assert.equal(await server.countRows('uptime_day'), 0);
    assert.equal(await server.countRows('machine_event'), 0);
  });
}

test('failures back off by 30, 60 and then 120 seconds, less the jitter', async (context) => {
  context.mock.method(Math, 'random', () => 0);
  const host = await registerFailingHost(BAD_GATEWAY_RESPONSE);

  assert.deepEqual(await listPollSeconds(host, 360), [30, 60, 120, 240, 360]);
});

test('a longer Retry-After replaces the backoff', async (context) => {
  context.mock.method(Math, 'random', () => 0);
  const host = await registerFailingHost({ status: 429, headers: { 'Retry-After': '200' } });

  assert.deepEqual(await listPollSeconds(host, 240), [30, 230]);
});

test('a poll is aborted after 30 seconds and not earlier', async (context) => {
  await server.registerHost();
  const requestSignal = createDeferred();
  server.dependencies.marketplace.fetchMachines = async ({ signal }) => {
    requestSignal.resolve(signal);
    await once(signal, 'abort');
    throw new MarketplaceError({ kind: 'transient' });
  };
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const cyclePromise = server.runPollCycle();
  const signal = await requestSignal.promise;

  context.mock.timers.tick(29_999);
  assert.equal(signal.aborted, false);
  context.mock.timers.tick(1);
  assert.equal(signal.aborted, true);
  await cyclePromise;
});

test('a redirect is a failure and is not followed', async () => {
  const location = `${server.marketplace.url}/elsewhere`;
  const host = await registerFailingHost({ status: 302, headers: { Location: location } });

  await server.runPollCycle();

  assert.ok(server.marketplace.requests.every(({ path }) => path !== '/elsewhere'));
  assert.equal((await host.readJson('/registration')).pollingError, 'provider_error');
});

for (const [machineCount, expectedError] of [
  [MAX_MACHINE_COUNT, null],
  [MAX_MACHINE_COUNT + 1, 'provider_error'],
]) {
  test(`a list of ${machineCount} machines has the polling error ${expectedError}`, async () => {
    const host = await registerFailingHost(createListResponse(createIdRows(machineCount)));

    await server.runPollCycle();

    assert.equal((await host.readJson('/registration')).pollingError, expectedError);
  });
}

test('a response over 32 MiB is a failed poll', async () => {
  const body = '{"machines":[]}'.padEnd(32 * 1024 * 1024 + 1);
  const host = await registerFailingHost({ status: 200, body });

  await server.runPollCycle();

  assert.notEqual((await host.readJson('/registration')).pollingError, null);
});

describe('unknown status', () => {
  test('just under 10 minutes without a successful poll sends nothing', async () => {
    await registerFailingHost(BAD_GATEWAY_RESPONSE);

    await server.runPollCycle(10 * MINUTE_MS - 1);

    assert.deepEqual(server.pushes, []);
  });

  test('10 minutes without a successful poll sends the time of the last one', async () => {
    await registerFailingHost(BAD_GATEWAY_RESPONSE);

    await server.runPollCycle(10 * MINUTE_MS);

    assert.match(server.pushes[0].message.body, /Last checked · 12:00 UTC$/);
  });

  test('a Retry-After of 10 minutes or more sends the notice at once', async () => {
    await registerFailingHost({ status: 429, headers: { 'Retry-After': '3600' } });

    await server.runPollCycle();

    assert.deepEqual(server.listPushKinds(), ['status_unknown']);
  });

  test('recovery sends one notice and the change that happened meanwhile', async () => {
    const host = await registerFailingHost(BAD_GATEWAY_RESPONSE);
    await server.runPollCycle(10 * MINUTE_MS);
    host.setMachine({ gpu_occupancy: 'x x x x ' });

    await server.runPollCycles(2 * MINUTE_MS);

    assert.deepEqual(server.listPushKinds().sort(), [
      'status_recovered',
      'status_unknown',
      'stopped',
    ]);
  });

  test('recovery from a short failure sends nothing', async () => {
    const host = await registerFailingHost(BAD_GATEWAY_RESPONSE);
    await server.runPollCycle();
    host.setMachine({});

    await server.runPollCycle();

    assert.deepEqual(server.pushes, []);
  });

  test('a Retry-After that ends 10 minutes or more after the last success sends the notice', async () => {
    await registerFailingHost({ status: 429, headers: { 'Retry-After': '540' } });
    await server.runPollCycle();
    assert.deepEqual(server.pushes, []);

    await server.runPollCycle(9.5 * MINUTE_MS);

    assert.deepEqual(server.listPushKinds(), ['status_unknown']);
  });

  async function startOutageWithTogglesOff() {
    const toggles = ['rented', 'stopped', 'offline', 'tempEnabled', 'health', 'idle'];
    const alertSettings = Object.fromEntries(toggles.map((name) => [name, false]));
    const host = await registerFailingHost(BAD_GATEWAY_RESPONSE, { alertSettings });
    await server.runPollCycle(10 * MINUTE_MS);
    return host;
  }

  test('a registration with every toggle off gets no notice', async () => {
    await startOutageWithTogglesOff();

    assert.deepEqual(server.pushes, []);
  });

  test('a host who enables alerts during the outage gets the notice once', async () => {
    const host = await startOutageWithTogglesOff();
    await host.putRegistration({ alertSettings: ALERT_SETTINGS }).expect(200);

    await server.runPollCycles(5 * MINUTE_MS);

    assert.deepEqual(server.listPushKinds(), ['status_unknown']);
  });

  test('a host who got no notice of the outage gets none of the recovery', async () => {
    const host = await startOutageWithTogglesOff();
    await host.putRegistration({ alertSettings: ALERT_SETTINGS }).expect(200);
    host.setMachine({});

    await server.runPollCycles(2 * MINUTE_MS);

    assert.deepEqual(server.pushes, []);
  });
});

describe('rejected keys', () => {
  test('just under 10 minutes of invalid_key keeps the key and sends nothing', async () => {
    const host = await registerFailingHost(INVALID_KEY_RESPONSE);
    await server.runPollCycle();

    await server.runPollCycle(10 * MINUTE_MS - 1);

    assert.equal((await host.readJson('/registration')).pollingError, 'invalid_key');
    assert.deepEqual(server.pushes, []);
  });

  test('10 minutes of invalid_key drops the key, with a last push to each phone', async () => {
    const firstHost = await server.registerHost();
    const secondHost = await registerFailingHost(INVALID_KEY_RESPONSE, {
      apiKey: firstHost.apiKey,
    });
    await server.runPollCycle();

    await server.runPollCycle(10 * MINUTE_MS);

    assert.equal(await server.countRows('marketplace_key'), 0);
    assert.deepEqual(
      server.pushes.map(({ pushToken, message }) => [pushToken, message.data.kind]).sort(),
      [firstHost, secondHost].map(({ pushToken }) => [pushToken, 'key_rejected']).sort(),
    );
  });

  test('any other answer but a 429 restarts the 10 minutes', async () => {
    const host = await server.registerHost();

    for (const response of [INVALID_KEY_RESPONSE, BAD_GATEWAY_RESPONSE, INVALID_KEY_RESPONSE]) {
      host.setResponse(response);
      await server.runPollCycle(6 * MINUTE_MS);
    }

    assert.equal(await server.countRows('marketplace_key'), 1);
  });

  test('an hour of 403 from a proxy drops no key', async () => {
    const host = await registerFailingHost({ status: 403, body: '<html>Blocked</html>' });

    await server.runPollCycles(HOUR_MS);

    assert.equal((await host.readJson('/registration')).pollingError, 'unauthorized');
  });
});
