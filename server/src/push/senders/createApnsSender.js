/** @import { PushSender } from './interfaces.js' */
import { createHash } from 'node:crypto';
import apn from '@parse/node-apn';
import pTimeout from 'p-timeout';
import { buildApnsPayload } from './payloads.js';

const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;
const COLLAPSE_ID_PATTERN = /^[!-~]{1,64}$/;
// Apple specifies this delay after a 5xx response.
const SERVER_ERROR_DELAY_MS = 15 * 60_000;

// DeviceTokenNotForTopic is absent: an incorrect `bundleId` would disable every token.
const INVALID_TOKEN_REASONS = new Set(['Unregistered', 'ExpiredToken', 'BadDeviceToken']);
const MALFORMED_REQUEST_REASONS = new Set([
  'BadCollapseId',
  'BadExpirationDate',
  'BadMessageId',
  'BadPath',
  'BadPriority',
  'DuplicateHeaders',
  'InvalidPushType',
  'MethodNotAllowed',
  'MissingDeviceToken',
  'PayloadEmpty',
  'PayloadTooLarge',
]);

function encodeCollapseId(collapseId) {
  if (COLLAPSE_ID_PATTERN.test(collapseId)) return collapseId;
  return createHash('sha256').update(collapseId).digest('hex');
}

// node-apn omits `response` for ExpiredProviderToken and InternalServerError.
function classifyFailure({ status, response }) {
  const reason = response?.reason ?? `HTTP ${status}`;
  if (INVALID_TOKEN_REASONS.has(reason)) {
    return {
      outcome: 'invalid_token',
      reason,
      ...(response.timestamp && { invalidatedAt: new Date(response.timestamp) }),
    };
  }
  if (MALFORMED_REQUEST_REASONS.has(reason)) return { outcome: 'rejected', reason };
  if (status >= 500 && reason !== 'Shutdown') {
    return { outcome: 'retry', reason, retryAfterMs: SERVER_ERROR_DELAY_MS };
  }
  return { outcome: 'retry', reason };
}

/**
 * Sends notifications through the APNs provider API. Throws if a signing key cannot be loaded.
 * @param {object} options
 * @param {string} options.bundleId
 * @param {string} options.teamId
 * @param {Partial<Record<'production' | 'sandbox', { url: string, keyId: string, privateKey: string }>>} options.environments
 *   `privateKey` is the PEM content of the `.p8` file.
 * @param {string} [options.ca] PEM certificate that replaces the default TLS trust store.
 * @param {number} [options.timeoutMs]
 * @returns {PushSender}
 */
export function createApnsSender({ bundleId, teamId, environments, ca, timeoutMs = 10_000 }) {
  function createProvider(environment) {
    const { url, keyId, privateKey } = environments[environment];
    const { hostname, port } = new URL(url);
    return new apn.Provider({
      token: { key: Buffer.from(privateKey), keyId, teamId },
      address: hostname,
      port: Number(port || 443),
      // node-apn keeps the default trust store only for null, not for undefined.
      ca: ca ?? null,
      requestTimeout: timeoutMs,
      // The delivery queue retries with backoff; node-apn would retry without a delay.
      connectionRetryLimit: 0,
    });
  }

  const providers = new Map(Object.keys(environments).map((name) => [name, createProvider(name)]));

  // node-apn reuses an unresponsive connection until the operating system closes it.
  function replaceProvider(environment, failedProvider) {
    if (providers.get(environment) !== failedProvider) return;
    providers.set(environment, createProvider(environment));
    failedProvider.shutdown();
  }

  async function sendNotification({ pushToken, apnsEnvironment, message, collapseId, expiresAt }) {
    if (!DEVICE_TOKEN_PATTERN.test(pushToken)) {
      return { outcome: 'invalid_token', reason: 'pushToken is not hexadecimal' };
    }
    const provider = providers.get(apnsEnvironment);
    if (!provider) {
      return { outcome: 'retry', reason: `apnsEnvironment ${apnsEnvironment} is not configured` };
    }

    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      priority: 10,
      expiry: Math.floor(expiresAt.getTime() / 1000),
      collapseId: encodeCollapseId(collapseId),
      rawPayload: buildApnsPayload(message),
    });
    const [failure] = (await provider.send(notification, pushToken)).failed;
    if (!failure) return { outcome: 'sent' };
    if (Number.isInteger(failure.status)) return classifyFailure(failure);

    replaceProvider(apnsEnvironment, provider);
    return { outcome: 'retry', reason: 'No valid response from APNs' };
  }

  return {
    send: (request) =>
      sendNotification(request).catch((error) => ({ outcome: 'retry', reason: error.name })),

    async close() {
      const shutdowns = [...providers.values()].map(
        (provider) => new Promise((resolve) => provider.shutdown(resolve)),
      );
      providers.clear();
      await pTimeout(Promise.all(shutdowns), { milliseconds: timeoutMs, message: false });
    },
  };
}
