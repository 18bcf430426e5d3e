import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createFcmSender } from '../../src/push/senders/createFcmSender.js';
import { FIXED_CLOCK, PREVIOUS_DAY, buildPushRequest } from './fixtures.js';
import { buildFcmError, startFcmServer } from './startFcmServer.js';

let server;

function sendPush(requestOverrides, optionOverrides) {
  const sender = createFcmSender({ ...server.senderOptions, ...optionOverrides });
  return sender.send(buildPushRequest(requestOverrides));
}

beforeEach(async () => {
  server = await startFcmServer({ clock: FIXED_CLOCK });
});

afterEach(() => server.close());

test('sends a high-priority data-only message with the keys that expo-notifications displays', async () => {
  assert.deepEqual(await sendPush({ pushToken: 'device:token' }), { outcome: 'sent' });
  assert.deepEqual(server.messages, [
    {
      token: 'device:token',
      data: {
        title: 'rig-1 is offline',
        message: 'Last seen 11:58 UTC',
        body: '{"kind":"offline","machineId":"42"}',
        channelId: 'alerts',
        tag: 'alert-1',
      },
      android: { priority: 'HIGH', ttl: '21600s' },
    },
  ]);
});

test('sends an outage on the urgent channel, with the acknowledge action', async () => {
  await sendPush({ message: { isUrgent: true, data: { kind: 'offline', machineIds: ['42'] } } });

  const { channelId, categoryId } = server.messages[0].data;
  assert.deepEqual([channelId, categoryId], ['alerts-urgent', 'outage']);
});

test('sends a silent data-only message on the quiet channel', async () => {
  await sendPush({ message: { silent: true } });

  assert.equal(server.messages[0].data.channelId, 'alerts-quiet');
});

test('sends a notification message only on a channel that version 1.0.0 has', async () => {
  await sendPush({
    pushToken: 'device:token',
    fcmMessageType: 'notification',
    message: { isUrgent: true },
  });

  assert.deepEqual(server.messages, [
    {
      token: 'device:token',
      notification: { title: 'rig-1 is offline', body: 'Last seen 11:58 UTC' },
      data: { body: '{"kind":"offline","machineId":"42"}', tag: 'alert-1' },
      android: {
        priority: 'HIGH',
        ttl: '21600s',
        notification: { channel_id: 'alerts', default_sound: true, tag: 'alert-1' },
      },
    },
  ]);
});

test('sends a silent notification message on the quiet channel', async () => {
  await sendPush({ fcmMessageType: 'notification', message: { silent: true } });

  assert.deepEqual(server.messages[0].android.notification, {
    channel_id: 'alerts-quiet',
    default_sound: false,
    tag: 'alert-1',
  });
});

test('sends a ttl of zero when expiresAt is in the past', async () => {
  await sendPush({ expiresAt: PREVIOUS_DAY });

  assert.equal(server.messages[0].android.ttl, '0s');
});

test('reports an unregistered token as invalid', async () => {
  server.unregisterToken('uninstalled');

  assert.deepEqual(await sendPush({ pushToken: 'uninstalled' }), {
    outcome: 'invalid_token',
    reason: 'UNREGISTERED',
  });
});

const MALFORMED_TOKEN_TEXT = 'The registration token is not a valid FCM registration token';
for (const [description, response, outcome] of [
  [
    'a malformed token',
    buildFcmError(400, 'INVALID_ARGUMENT', MALFORMED_TOKEN_TEXT),
    'invalid_token',
  ],
  ['a malformed message', buildFcmError(400, 'INVALID_ARGUMENT'), 'rejected'],
  ['SENDER_ID_MISMATCH', buildFcmError(403, 'SENDER_ID_MISMATCH'), 'retry'],
  ['an HTML 200', { status: 200, body: '<html></html>' }, 'retry'],
  ['a connection reset', 'disconnect', 'retry'],
]) {
  test(`maps ${description} to ${outcome}`, async () => {
    server.enqueueResponse(response);

    assert.equal((await sendPush()).outcome, outcome);
  });
}

for (const [status, reason, retryAfter, retryAfterMs] of [
  [429, 'QUOTA_EXCEEDED', '59', 60_000],
  [429, 'QUOTA_EXCEEDED', '61', 61_000],
  [500, 'INTERNAL', '', 10_000],
  [503, 'UNAVAILABLE', 'Sun, 10 Jan 2027 12:02:00 GMT', 120_000],
]) {
  test(`retries ${reason} with Retry-After "${retryAfter}" in ${retryAfterMs} ms`, async () => {
    const headers = { 'Retry-After': retryAfter, Date: 'Sun, 10 Jan 2027 12:00:00 GMT' };
    server.enqueueResponse({ ...buildFcmError(status, reason), headers });

    assert.deepEqual(await sendPush(), { outcome: 'retry', reason, retryAfterMs });
  });
}

test('keeps the token when an incorrect projectId causes a 404', async () => {
  const result = await sendPush({}, { projectId: 'other' });

  assert.deepEqual(result, { outcome: 'retry', reason: 'NOT_FOUND' });
});

test('retries when the access token is refused', async () => {
  const result = await sendPush({}, { getAccessToken: async () => 'expired' });

  assert.deepEqual(result, { outcome: 'retry', reason: 'UNAUTHENTICATED' });
});

test('omits the message of an OAuth error from the reason', async () => {
  const getAccessToken = () => Promise.reject(new Error('assertion=secret'));

  assert.deepEqual(await sendPush({}, { getAccessToken }), {
    outcome: 'retry',
    reason: 'No response from FCM: Error',
  });
});

test('retries when getAccessToken times out', async () => {
  const getAccessToken = () => new Promise(() => {});

  assert.equal((await sendPush({}, { getAccessToken, timeoutMs: 20 })).outcome, 'retry');
});

test('retries when the request times out', async () => {
  server.enqueueResponse('no_response');

  assert.equal((await sendPush({}, { timeoutMs: 100 })).outcome, 'retry');
});

test('does not follow a redirect', async () => {
  server.enqueueResponse({ status: 307, headers: { Location: `${server.url}/moved` } });

  assert.deepEqual(await sendPush(), { outcome: 'retry', reason: 'HTTP 307' });
  assert.equal(server.requests.length, 1);
});
