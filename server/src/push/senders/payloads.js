/** @import { PushMessage, PushRequest } from './interfaces.js' */

// Both services limit a payload to 4096 bytes. The remainder is for `data` and the envelope.
const MAX_TITLE_BYTES = 512;
const MAX_BODY_BYTES = 2560;
const MAX_FCM_TTL_SECONDS = 2_419_200;
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

function countJsonBytes(text) {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

function truncateText(text, maxBytes) {
  if (countJsonBytes(text) <= maxBytes) return text;
  let byteCount = countJsonBytes(ELLIPSIS);
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxBytes) return text.slice(0, index) + ELLIPSIS;
  }
  return text;
}

function buildAlertText({ title, body }) {
  return { title: truncateText(title, MAX_TITLE_BYTES), body: truncateText(body, MAX_BODY_BYTES) };
}

/**
 * expo-notifications exposes only the object under the top-level `body` key as `content.data`.
 * @param {PushMessage} message
 */
export function buildApnsPayload(message) {
  return {
    aps: {
      alert: buildAlertText(message),
      'thread-id': message.data.machineId ? `machine-${message.data.machineId}` : 'fleet',
      ...(message.silent
        ? { 'interruption-level': 'passive' }
        : { 'interruption-level': 'active', sound: 'default' }),
    },
    body: message.data,
  };
}

/**
 * expo-notifications parses the JSON string in `data.body` into `content.data`, and uses
 * `data.tag` as the notification's identifier in the foreground.
 * @param {PushRequest} request
 * @param {Date} currentTime
 */
export function buildFcmMessage({ pushToken, message, collapseId, expiresAt }, currentTime) {
  const remainingSeconds = Math.floor((expiresAt - currentTime) / 1000);
  const ttlSeconds = Math.min(Math.max(remainingSeconds, 0), MAX_FCM_TTL_SECONDS);
  return {
    token: pushToken,
    notification: buildAlertText(message),
    data: { body: JSON.stringify(message.data), tag: collapseId },
    android: {
      priority: 'HIGH',
      ttl: `${ttlSeconds}s`,
      notification: {
        channel_id: message.silent ? 'alerts-quiet' : 'alerts',
        // Android 7 has no channels and takes the sound from the message.
        default_sound: !message.silent,
        tag: collapseId,
      },
    },
  };
}
