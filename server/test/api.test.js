import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MACHINE_COUNT } from '@rackyield/core';
import { MAX_BODY_BYTES } from '../src/api/createApp.js';
import { createRandomHex, setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const REGISTERED_OPERATIONS = [
  ['get', '/registration'],
  ['get', '/uptime?month=2027-03'],
  ['get', '/problems'],
  ['get', '/events'],
  ['post', '/test-alert'],
];
const getOutcome = ({ status, body }) => [status, body.code];

describe('authentication', () => {
  for (const [method, path] of [
    ...REGISTERED_OPERATIONS,
    ['put', '/registration'],
    ['delete', '/registration'],
  ]) {
    test(`${method} ${path} refuses a request without a token`, async () => {
      assert.deepEqual(getOutcome(await server.sendRequest(method, path)), [
        401,
        'unauthenticated',
      ]);
    });
  }

  for (const [method, path] of REGISTERED_OPERATIONS) {
    test(`${method} ${path} does not reach another installation's data`, async () => {
      await server.registerHost();

      const response = await server.sendRequest(method, path, createRandomHex());

      assert.deepEqual(getOutcome(response), [404, 'not_registered']);
    });
  }

  test('a token of fewer than 256 bits is refused', async () => {
    const response = await server.sendRequest('get', '/registration', 'a'.repeat(63));

    assert.deepEqual(getOutcome(response), [401, 'unauthenticated']);
  });
});

describe('errors', () => {
  const putText = (text) =>
    server.createHost().sendRequest('put', '/registration').type('json').send(text);

  test('malformed JSON gets a fixed message', async () => {
    const { status, body } = await putText('{"apiKey": secret-value}');

    assert.equal(status, 400);
    assert.deepEqual(body, {
      code: 'invalid_request',
      message: 'The request body is not a JSON object',
    });
  });

  test('an invalid property is named', async () => {
    const { body } = await server.createHost({ platform: 'web' }).putRegistration();

    assert.match(body.message, /platform must be equal to one of the allowed values: ios, android/);
  });

  test('a body at the size limit is accepted', async () => {
    const text = JSON.stringify(server.createHost().body).padEnd(MAX_BODY_BYTES);

    assert.equal((await putText(text)).status, 200);
  });

  test('a body one byte over the size limit is refused', async () => {
    const text = JSON.stringify(server.createHost().body).padEnd(MAX_BODY_BYTES + 1);

    assert.deepEqual(getOutcome(await putText(text)), [413, 'payload_too_large']);
  });

  test('a mute for every machine of the largest fleet fits the size limit', async () => {
    const mutes = Array.from({ length: MAX_MACHINE_COUNT }, (_, index) => ({
      machineId: `${10 ** 15 + index}`,
      until: '2027-03-10T20:00:00.000Z',
    }));

    const response = await server.createHost({ alertSettings: { mutes } }).putRegistration();

    assert.equal(response.status, 200);
  });

  for (const [method, path] of [
    ['get', '/unknown'],
    ['post', '/registration'],
  ]) {
    test(`${method} ${path} is not_found`, async () => {
      const response = await server.sendRequest(method, path, createRandomHex());

      assert.deepEqual(getOutcome(response), [404, 'not_found']);
    });
  }
});

describe('rate limits', () => {
  async function listStatuses(configOverrides, forwardedAddresses) {
    const { sendRequest } = await server.createProcess({
      requestsPerMinute: 2,
      ...configOverrides,
    });
    const statuses = [];
    for (const addresses of forwardedAddresses) {
      const request = sendRequest('delete', '/registration', createRandomHex());
      statuses.push((await request.set('X-Forwarded-For', addresses)).status);
    }
    return statuses;
  }

  test('clients behind the proxy are limited separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];

    assert.deepEqual(await listStatuses({}, addresses), [204, 204, 429, 204]);
  });

  test('an address that the client adds before the proxy does not evade the limit', async () => {
    const addresses = [1, 2, 3].map((suffix) => `198.51.100.${suffix}, 192.0.2.1`);

    assert.deepEqual(await listStatuses({}, addresses), [204, 204, 429]);
  });

  test('without a trusted proxy the forwarding header is ignored', async () => {
    const addresses = [1, 2, 3].map((suffix) => `192.0.2.${suffix}`);

    assert.deepEqual(await listStatuses({ trustedProxyCount: 0 }, addresses), [204, 204, 429]);
  });

  test('registrations have a lower limit, with the Error body and Retry-After', async () => {
    const { sendRequest } = await server.createProcess({ registrationsPerMinute: 1 });
    const { token, body } = server.createHost();
    await sendRequest('put', '/registration', token).send(body).expect(200);

    const response = await sendRequest('put', '/registration', token).send(body);

    assert.deepEqual(getOutcome(response), [429, 'rate_limited']);
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  test('an installation can send six test alerts a minute', async () => {
    const host = await server.registerHost();
    for (let index = 0; index < 6; index += 1)
      await host.sendRequest('post', '/test-alert').expect(202);

    const response = await host.sendRequest('post', '/test-alert');

    assert.deepEqual(getOutcome(response), [429, 'rate_limited']);
  });
});

for (const path of ['/health/live', '/health/ready']) {
  test(`${path} needs no token`, async () => {
    const { status, body } = await server.sendRequest('get', path);

    assert.deepEqual([status, body], [200, { status: 'ok' }]);
  });
}

test('polling and delivery continue while requests hold every API connection', async () => {
  const host = await server.registerHost();
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  const { apiPool, config } = server.services;
  for (let index = 0; index < config.databasePoolSize; index += 1) {
    server.addCleanup((await apiPool.connect()).release);
  }

  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['rented']);
});
