import { jwtVerify } from 'jose';
import { createSigningKeyPair, createTlsCredentials } from './certificates.js';
import { APP_ID, readBearerToken, startLoopbackServer } from './startLoopbackServer.js';

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'APNS123456';

/**
 * Builds an APNs error response.
 * @param {number} status
 * @param {string} reason
 * @param {number} [timestamp]
 */
export function buildApnsError(status, reason, timestamp) {
  return { status, body: { reason, timestamp } };
}

function findRequestError({ headers, body }, pushToken) {
  if (!/^[0-9a-f]+$/i.test(pushToken)) return 'BadDeviceToken';
  if (!headers['apns-topic']) return 'MissingTopic';
  if (headers['apns-topic'] !== APP_ID) return 'DeviceTokenNotForTopic';
  if (headers['apns-push-type'] !== 'alert') return 'InvalidPushType';
  if (!['1', '5', '10'].includes(headers['apns-priority'] ?? '10')) return 'BadPriority';
  if (!/^\d+$/.test(headers['apns-expiration'] ?? '0')) return 'BadExpirationDate';
  if (Buffer.byteLength(headers['apns-collapse-id'] ?? '') > 64) return 'BadCollapseId';
  return body === '' ? 'PayloadEmpty' : null;
}

/**
 * Starts an APNs provider API server. Pass `senderOptions` to `createApnsSender`; accepted
 * notifications are appended to `notifications`. Device tokens must be hexadecimal.
 */
export async function startApnsServer() {
  const tlsCredentials = await createTlsCredentials();
  const { privateKey, publicKey } = createSigningKeyPair();
  const notifications = [];
  const unregisteredTimes = new Map();

  async function findAuthorizationError(request) {
    try {
      const { protectedHeader } = await jwtVerify(readBearerToken(request), publicKey, {
        algorithms: ['ES256'],
        issuer: TEAM_ID,
        maxTokenAge: '1h',
      });
      return protectedHeader.kid === KEY_ID ? null : 'InvalidProviderToken';
    } catch (error) {
      return error.code === 'ERR_JWT_EXPIRED' ? 'ExpiredProviderToken' : 'InvalidProviderToken';
    }
  }

  async function handleRequest(request) {
    const pushToken = /^\/3\/device\/([^/]+)$/.exec(request.path)?.[1];
    if (request.method !== 'POST') return buildApnsError(405, 'MethodNotAllowed');
    if (!pushToken) return buildApnsError(404, 'BadPath');
    const authorizationError = await findAuthorizationError(request);
    if (authorizationError) return buildApnsError(403, authorizationError);
    const requestError = findRequestError(request, pushToken);
    if (requestError) return buildApnsError(400, requestError);
    if (Buffer.byteLength(request.body) > 4096) return buildApnsError(413, 'PayloadTooLarge');
    if (unregisteredTimes.has(pushToken)) {
      return buildApnsError(410, 'Unregistered', unregisteredTimes.get(pushToken).getTime());
    }
    notifications.push({ pushToken, headers: request.headers, payload: JSON.parse(request.body) });
    return { status: 200 };
  }

  const server = await startLoopbackServer(handleRequest, tlsCredentials);
  const environment = { url: server.url, keyId: KEY_ID, privateKey };
  return {
    ...server,
    notifications,
    senderOptions: {
      bundleId: APP_ID,
      teamId: TEAM_ID,
      environments: { production: environment, sandbox: environment },
      ca: tlsCredentials.cert,
    },
    unregisterToken(pushToken, unregisteredAt = new Date()) {
      unregisteredTimes.set(pushToken, unregisteredAt);
    },
  };
}
