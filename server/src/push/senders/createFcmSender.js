/** @import { PushSender } from './interfaces.js' */
import { parseRetryAfter } from '@rackyield/core';
import axios from 'axios';
import pTimeout from 'p-timeout';
import { buildFcmMessage } from './payloads.js';

// Minimum delays from Firebase's retry guidance.
const QUOTA_DELAY_MS = 60_000;
const SERVER_ERROR_DELAY_MS = 10_000;

const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

function readErrorCode(error) {
  const fcmError = error?.details?.find((detail) => detail['@type'] === FCM_ERROR_TYPE);
  return fcmError?.errorCode ?? error?.status;
}

function classifyResponse({ status, headers, data }, currentTime) {
  if (status === 200 && typeof data?.name === 'string') return { outcome: 'sent' };

  const reason = readErrorCode(data?.error) ?? `HTTP ${status}`;
  if (reason === 'UNREGISTERED') return { outcome: 'invalid_token', reason };
  if (reason === 'INVALID_ARGUMENT') {
    // A malformed token and a malformed message share this code; only the text differs.
    const isTokenMalformed = /not a valid FCM registration token/.test(data.error.message);
    return { outcome: isTokenMalformed ? 'invalid_token' : 'rejected', reason };
  }
  if (status === 429 || status >= 500) {
    const retryAfterMs = Math.max(
      status === 429 ? QUOTA_DELAY_MS : SERVER_ERROR_DELAY_MS,
      parseRetryAfter(headers, currentTime) ?? 0,
    );
    return { outcome: 'retry', reason, retryAfterMs };
  }
  // Includes SENDER_ID_MISMATCH, which an incorrect `projectId` causes for every token.
  return { outcome: 'retry', reason };
}

/**
 * Sends notifications through the FCM HTTP v1 API.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {string} options.projectId
 * @param {() => Promise<string>} options.getAccessToken For the `firebase.messaging` scope.
 * @param {{ now: () => Date }} options.clock
 * @param {number} [options.timeoutMs] Applies to the access token and to the request.
 * @returns {PushSender}
 */
export function createFcmSender({ baseUrl, projectId, getAccessToken, clock, timeoutMs = 10_000 }) {
  const httpClient = axios.create({ baseURL: baseUrl, maxRedirects: 0, validateStatus: null });

  return {
    async send(request) {
      try {
        const accessToken = await pTimeout(getAccessToken(), { milliseconds: timeoutMs });
        const response = await httpClient.post(
          `/v1/projects/${projectId}/messages:send`,
          { message: buildFcmMessage(request, clock.now()) },
          {
            headers: { Authorization: `Bearer ${accessToken}` },
            signal: AbortSignal.timeout(timeoutMs),
          },
        );
        return classifyResponse(response, clock.now());
      } catch (error) {
        // `error.message` is omitted because an OAuth error can quote the credential.
        return { outcome: 'retry', reason: `No response from FCM: ${error.code ?? error.name}` };
      }
    },

    // Node's global HTTP agent does not keep the process running.
    async close() {},
  };
}
