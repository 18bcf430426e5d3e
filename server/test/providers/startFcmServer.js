import { randomUUID } from 'node:crypto';
import { SYSTEM_CLOCK, readBearerToken, startLoopbackServer } from './startLoopbackServer.js';

const PROJECT_ID = 'rackyield-test';

/**
 * Builds an FCM error response.
 * @param {number} status
 * @param {string} errorCode
 * @param {string} [message]
 */
export function buildFcmError(status, errorCode, message = errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message, details } } };
}

function isValidMessage({ token, notification, data = {}, android }) {
  const ttlSeconds = Number(/^(\d+)s$/.exec(android?.ttl ?? '0s')?.[1]);
  return (
    typeof token === 'string' &&
    ttlSeconds <= 2_419_200 &&
    Object.values(data).every((value) => typeof value === 'string') &&
    Buffer.byteLength(JSON.stringify({ notification, data, android })) <= 4096
  );
}

/**
 * Starts an FCM HTTP v1 server. Pass `senderOptions` to `createFcmSender`; accepted messages are
 * appended to `messages`.
 * @param {{ clock?: { now: () => Date } }} [options]
 */
export async function startFcmServer({ clock = SYSTEM_CLOCK } = {}) {
  const accessToken = randomUUID();
  const messages = [];
  const unregisteredTokens = new Set();

  const server = await startLoopbackServer((request) => {
    if (readBearerToken(request) !== accessToken) {
      return { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    }
    if (request.method !== 'POST' || request.path !== `/v1/projects/${PROJECT_ID}/messages:send`) {
      return { status: 404, body: { error: { code: 404, status: 'NOT_FOUND' } } };
    }
    const { message } = JSON.parse(request.body);
    if (!isValidMessage(message)) return buildFcmError(400, 'INVALID_ARGUMENT');
    if (unregisteredTokens.has(message.token)) return buildFcmError(404, 'UNREGISTERED');
    messages.push(message);
    return { status: 200, body: { name: `projects/${PROJECT_ID}/messages/${messages.length}` } };
  });

  return {
    ...server,
    messages,
    senderOptions: {
      baseUrl: server.url,
      projectId: PROJECT_ID,
      getAccessToken: async () => accessToken,
      clock,
    },
    unregisterToken: (pushToken) => void unregisteredTokens.add(pushToken),
  };
}
