import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { claimDuePushes, PUSH_LEASE_DURATION_MS } from '../src/push/pushQueries.js';
import { createApnsSender } from '../src/push/senders/createApnsSender.js';
import { createFcmSender } from '../src/push/senders/createFcmSender.js';
import { buildApnsError, startApnsServer } from './providers/startApnsServer.js';
import { buildFcmError, startFcmServer } from './providers/startFcmServer.js';
import { createRandomHex, setUpTestServer, START_TIME } from './support/setUpTestServer.js';

const server = setUpTestServer();

function installSender(platform, provider, createSender) {
  const sender = createSender(provider.senderOptions);
  server.dependencies.pushSenders[platform] = sender;
  server.addCleanup(provider.close);
  server.addCleanup(sender.close);
  return provider;
}

const startApns = async () => installSender('ios', await startApnsServer(), createApnsSender);
const startFcm = async () =>
  installSender('android', await startFcmServer(server), createFcmSender);
const readDeliveryError = async (host) => (await host.readJson('/registration')).deliveryError;

async function sendTestAlert(host) {
  await host.sendRequest('post', '/test-alert').expect(202);
  await server.pushWorker.deliverDuePushes();
}

async function deliverAfter(elapsedMs) {
  server.advanceClock(elapsedMs);
  await server.pushWorker.deliverDuePushes();
}

async function readRetryDelaySeconds() {
  const [push] = await server.queryRows('SELECT next_attempt_at FROM pending_push');
  return (push.next_attempt_at - server.clock.now()) / 1000;
}

test('a rental reaches APNs and leaves no pending push', async () => {
  const apns = await startApns();
  const host = await server.registerHost();
  host.setMachine({ gpu_occupancy: 'D D D x ' });

  await server.runPollCycle();

  assert.deepEqual(
    apns.notifications.map(({ pushToken, payload }) => [pushToken, payload.aps.alert.title]),
    [[host.pushToken, 'rig-101 rented']],
  );
  assert.equal(await server.countRows('pending_push'), 0);
});

for (const [fcmMessageType, readTitle] of [
  ['data', ({ data }) => data.title],
  [undefined, ({ notification }) => notification.title],
]) {
  test(`a test alert reaches FCM in the form that fcmMessageType=${fcmMessageType} displays`, async () => {
    const fcm = await startFcm();
    const host = await server.registerHost({ platform: 'android', fcmMessageType });

    await sendTestAlert(host);

    assert.deepEqual(
      fcm.messages.map((message) => [message.token, readTitle(message)]),
      [[host.pushToken, 'Test alert']],
    );
  });
}

test('a push that fails is delivered later with the same collapse id', async () => {
  const apns = await startApns();
  apns.enqueueResponse(buildApnsError(503, 'ServiceUnavailable'));
  await sendTestAlert(await server.registerHost());

  await deliverAfter(20 * MINUTE_MS);

  const [firstId, secondId] = apns.requests.map(({ headers }) => headers['apns-collapse-id']);
  assert.equal(apns.notifications.length, 1);
  assert.equal(secondId, firstId);
});

test('different pushes have different collapse ids', async () => {
  const host = await server.registerHost();

  await sendTestAlert(host);
  await sendTestAlert(host);

  assert.notEqual(server.pushes[0].collapseId, server.pushes[1].collapseId);
});

test('a retry waits for Retry-After', async () => {
  const fcm = await startFcm();
  fcm.enqueueResponse({
    ...buildFcmError(429, 'QUOTA_EXCEEDED'),
    headers: { 'Retry-After': '900' },
  });

  await sendTestAlert(await server.registerHost({ platform: 'android' }));

  assert.equal(await readRetryDelaySeconds(), 900);
});

test('the retry delay doubles from 5 seconds to 5 minutes, plus up to a quarter', async () => {
  server.dependencies.pushSenders.ios = { send: async () => ({ outcome: 'retry' }) };
  await sendTestAlert(await server.registerHost());

  for (const expectedSeconds of [5, 10, 20, 40, 80, 160, 300, 300]) {
    const delaySeconds = await readRetryDelaySeconds();
    assert.ok(delaySeconds >= expectedSeconds && delaySeconds <= Math.ceil(expectedSeconds * 1.25));
    await deliverAfter(10 * MINUTE_MS);
  }
});

for (const [ageMs, expectedCount] of [
  [6 * HOUR_MS - 1, 1],
  [6 * HOUR_MS, 0],
]) {
  test(`a push is ${expectedCount ? 'delivered just before' : 'discarded at'} 6 hours`, async () => {
    const apns = await startApns();
    apns.enqueueResponse(buildApnsError(503, 'ServiceUnavailable'));
    await sendTestAlert(await server.registerHost());

    await deliverAfter(ageMs);

    assert.equal(apns.notifications.length, expectedCount);
    assert.equal(await server.countRows('pending_push'), 0);
  });
}

test('a push that a killed process had claimed is delivered after its lease expires', async () => {
  await (await server.registerHost()).sendRequest('post', '/test-alert').expect(202);
  await claimDuePushes(server.services.pool, { currentTime: server.clock.now(), limit: 1 });
  await deliverAfter(PUSH_LEASE_DURATION_MS - 1);
  assert.deepEqual(server.pushes, []);

  await deliverAfter(1);

  assert.deepEqual(server.listPushKinds(), ['test']);
});

test('an invalid token is disabled, reported and not used again', async () => {
  const apns = await startApns();
  const host = await server.registerHost();
  apns.unregisterToken(host.pushToken, START_TIME);
  await sendTestAlert(host);

  host.setMachine({ gpu_occupancy: 'D D D x ' });
  await server.runPollCycle();

  assert.equal(await readDeliveryError(host), 'invalid_token');
  assert.equal(apns.requests.length, 1);
});

test('a test alert for a disabled token is refused', async () => {
  const fcm = await startFcm();
  const host = await server.registerHost({ platform: 'android' });
  fcm.unregisterToken(host.pushToken);
  await sendTestAlert(host);

  const { status, body } = await host.sendRequest('post', '/test-alert');

  assert.deepEqual([status, body.code], [409, 'push_token_disabled']);
});

test('registering again enables delivery', async () => {
  const fcm = await startFcm();
  const host = await server.registerHost({ platform: 'android' });
  fcm.unregisterToken(host.pushToken);
  await sendTestAlert(host);

  await host.putRegistration({ pushToken: createRandomHex() }).expect(200);
  await sendTestAlert(host);

  assert.equal(fcm.messages.length, 1);
});

test('a token that was registered after APNs invalidated it stays enabled', async () => {
  const apns = await startApns();
  const host = await server.registerHost();
  apns.unregisterToken(host.pushToken, new Date(START_TIME.getTime() - 1));

  await sendTestAlert(host);

  assert.equal(await readDeliveryError(host), null);
});

test('a rejected push is reported until the next one is delivered', async () => {
  const apns = await startApns();
  const host = await server.registerHost();
  apns.enqueueResponse(buildApnsError(413, 'PayloadTooLarge'));
  await sendTestAlert(host);
  assert.equal(await readDeliveryError(host), 'rejected');

  await sendTestAlert(host);

  assert.equal(await readDeliveryError(host), null);
});

test("a queued push goes to the registration's current token", async () => {
  const host = await server.registerHost();
  const pushToken = createRandomHex();
  await host.sendRequest('post', '/test-alert').expect(202);
  await host.putRegistration({ pushToken }).expect(200);

  await server.pushWorker.deliverDuePushes();

  assert.equal(server.pushes[0].pushToken, pushToken);
});

test('a queued push is not sent after sign-out', async () => {
  const host = await server.registerHost();
  await host.sendRequest('post', '/test-alert').expect(202);
  await host.sendRequest('delete', '/registration').expect(204);

  await server.pushWorker.deliverDuePushes();

  assert.deepEqual(server.pushes, []);
});

test('wrong provider credentials are reported at the fifth failed attempt', async () => {
  const apns = await startApnsServer();
  installSender('ios', apns, (options) => createApnsSender({ ...options, teamId: 'WRONG12345' }));
  const host = await server.registerHost();
  await sendTestAlert(host);
  for (let retryCount = 0; retryCount < 3; retryCount += 1) await deliverAfter(HOUR_MS);
  assert.equal(await readDeliveryError(host), null);

  await deliverAfter(HOUR_MS);

  assert.equal(await readDeliveryError(host), 'rejected');
});

test('an expired push is reported', async () => {
  const host = await server.registerHost();
  await host.sendRequest('post', '/test-alert').expect(202);

  await deliverAfter(6 * HOUR_MS);

  assert.equal(await readDeliveryError(host), 'rejected');
});

test('an expired push does not enable an invalid token', async () => {
  const apns = await startApns();
  const host = await server.registerHost();
  apns.unregisterToken(host.pushToken, START_TIME);
  await sendTestAlert(host);
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  server.advanceClock(MINUTE_MS);
  await server.poller.pollDueKeys();

  await deliverAfter(6 * HOUR_MS);

  assert.equal(await readDeliveryError(host), 'invalid_token');
});
