import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createApnsSender } from '../../src/push/senders/createApnsSender.js';
import { CURRENT_TIME, buildPushRequest } from './fixtures.js';
import { buildApnsError, startApnsServer } from './startApnsServer.js';

let server;
let sender;

async function reconfigureSender(overrides) {
  await sender.close();
  sender = createApnsSender({ ...server.senderOptions, ...overrides });
}

beforeEach(async () => {
  server = await startApnsServer();
  sender = createApnsSender(server.senderOptions);
});

afterEach(async () => {
  await sender.close();
  await server.close();
});

test('sends an audible alert with its data under the body key', async () => {
  assert.deepEqual(await sender.send(buildPushRequest()), { outcome: 'sent' });
  assert.deepEqual(server.notifications[0].payload, {
    aps: {
      alert: { title: 'rig-1 is offline', body: 'Last seen 11:58 UTC' },
      'thread-id': 'machine-42',
      'interruption-level': 'active',
      sound: 'default',
    },
    body: { kind: 'offline', machineId: '42' },
  });
});

test('sends the priority, expiration and collapse id as headers', async () => {
  await sender.send(buildPushRequest({ expiresAt: new Date(1_800_000_000_999) }));

  const { headers } = server.notifications[0];
  assert.equal(headers['apns-priority'], '10');
  assert.equal(headers['apns-expiration'], '1800000000');
  assert.equal(headers['apns-collapse-id'], 'alert-1');
});

test('sends an outage as time-sensitive, with the acknowledge action', async () => {
  const message = { isUrgent: true, data: { kind: 'offline', machineIds: ['42'] } };

  await sender.send(buildPushRequest({ message }));

  const { aps } = server.notifications[0].payload;
  assert.deepEqual(
    [aps['interruption-level'], aps.sound, aps.category],
    ['time-sensitive', 'default', 'outage'],
  );
});

test('sends a silent message without sound', async () => {
  await sender.send(buildPushRequest({ message: { silent: true } }));

  const { aps } = server.notifications[0].payload;
  assert.equal(aps.sound, undefined);
  assert.equal(aps['interruption-level'], 'passive');
});

test('keeps a collapse id of 64 bytes and hashes one of 65', async () => {
  await sender.send(buildPushRequest({ collapseId: 'x'.repeat(64) }));
  await sender.send(buildPushRequest({ collapseId: 'x'.repeat(65) }));

  const collapseIds = server.notifications.map(({ headers }) => headers['apns-collapse-id']);
  assert.equal(collapseIds[0], 'x'.repeat(64));
  assert.match(collapseIds[1], /^[0-9a-f]{64}$/);
});

test('reuses one connection and one provider token', async () => {
  await sender.send(buildPushRequest());
  await sender.send(buildPushRequest());

  assert.equal(server.getConnectionCount(), 1);
  assert.equal(new Set(server.requests.map(({ headers }) => headers.authorization)).size, 1);
});

test('reports an unregistered token with the time of its invalidation', async () => {
  server.unregisterToken('cd34', CURRENT_TIME);

  assert.deepEqual(await sender.send(buildPushRequest({ pushToken: 'cd34' })), {
    outcome: 'invalid_token',
    reason: 'Unregistered',
    invalidatedAt: CURRENT_TIME,
  });
});

test('sends no request for a token that would alter the request path', async () => {
  const { outcome } = await sender.send(buildPushRequest({ pushToken: '../../1/apps/x' }));

  assert.equal(outcome, 'invalid_token');
  assert.deepEqual(server.requests, []);
});

for (const [status, reason, outcome] of [
  [400, 'BadDeviceToken', 'invalid_token'],
  [410, 'ExpiredToken', 'invalid_token'],
  [400, 'BadCollapseId', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [400, 'BadTopic', 'retry'],
  [400, 'IdleTimeout', 'retry'],
  [403, 'BadEnvironmentKeyIdInToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [503, 'Shutdown', 'retry'],
]) {
  test(`maps ${status} ${reason} to ${outcome} after one request`, async () => {
    server.enqueueResponse(buildApnsError(status, reason));

    assert.deepEqual(await sender.send(buildPushRequest()), { outcome, reason });
    assert.equal(server.requests.length, 1);
  });
}

for (const [status, reason] of [
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
]) {
  test(`retries ${status} ${reason} after 15 minutes`, async () => {
    server.enqueueResponse(buildApnsError(status, reason));

    const { outcome, retryAfterMs } = await sender.send(buildPushRequest());

    assert.deepEqual({ outcome, retryAfterMs }, { outcome: 'retry', retryAfterMs: 900_000 });
  });
}

test('signs a new provider token after ExpiredProviderToken', async () => {
  server.enqueueResponse(buildApnsError(403, 'ExpiredProviderToken'));

  assert.equal((await sender.send(buildPushRequest())).outcome, 'retry');
  assert.equal((await sender.send(buildPushRequest())).outcome, 'sent');
  assert.equal(new Set(server.requests.map(({ headers }) => headers.authorization)).size, 2);
});

for (const [description, overrides, reason] of [
  ['an incorrect teamId', { teamId: 'OTHER12345' }, 'InvalidProviderToken'],
  ['an incorrect bundleId', { bundleId: 'com.example.app' }, 'DeviceTokenNotForTopic'],
  ['a missing environment', { environments: {} }, 'apnsEnvironment production is not configured'],
  ['an untrusted TLS certificate', { ca: undefined }, 'No valid response from APNs'],
]) {
  test(`keeps the token and retries with ${description}`, async () => {
    await reconfigureSender(overrides);

    assert.deepEqual(await sender.send(buildPushRequest()), { outcome: 'retry', reason });
  });
}

test('opens a new connection after a timeout', async () => {
  await reconfigureSender({ timeoutMs: 1000 });
  server.enqueueResponse('no_response');

  assert.equal((await sender.send(buildPushRequest())).outcome, 'retry');
  assert.equal((await sender.send(buildPushRequest())).outcome, 'sent');
  assert.equal(server.getConnectionCount(), 2);
});

test('recovers after the connection is reset', async () => {
  server.enqueueResponse('disconnect');

  assert.equal((await sender.send(buildPushRequest())).outcome, 'retry');
  assert.equal((await sender.send(buildPushRequest())).outcome, 'sent');
});

test('throws at creation when the signing key is malformed', () => {
  const production = { url: server.url, keyId: 'APNS123456', privateKey: 'not a key' };

  assert.throws(
    () => createApnsSender({ ...server.senderOptions, environments: { production } }),
    /Failed to generate token/,
  );
});
