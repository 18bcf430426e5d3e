/**
 * @import { PushMessage } from '@rackyield/core'
 * @import { PushRequest } from './interfaces.js'
 */
import { getPushCategoryId, getPushChannelId } from '@rackyield/core';

// Both services limit a payload to 4096 bytes. The remainder is for the envelope.
const MAX_TITLE_BYTES = 512;
const MAX_BODY_AND_DATA_BYTES = 3072;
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

function buildAlertText({ title, body, data }) {
  const maxBodyBytes = MAX_BODY_AND_DATA_BYTES - countJsonBytes(JSON.stringify(data));
  return { title: truncateText(title, MAX_TITLE_BYTES), body: truncateText(body, maxBodyBytes) };
}

function getInterruptionLevel({ isUrgent, silent }) {
  if (isUrgent) return 'time-sensitive';
  return silent ? 'passive' : 'active';
}

/**
 * expo-notifications exposes only the object under the top-level `body` key as `content.data`.
 * @param {PushMessage} message
 */
export function buildApnsPayload(message) {
  const category = getPushCategoryId(message);
  return {
    aps: {
      alert: buildAlertText(message),
      'thread-id': message.data.machineId ? `machine-${message.data.machineId}` : 'fleet',
      'interruption-level': getInterruptionLevel(message),
      ...(!message.silent && { sound: 'default' }),
      ...(category && { category }),
    },
    body: message.data,
  };
}

/**
 * Builds a data-only message, which FCM neither collapses nor throttles, unless the phone can
 * display only notification messages. expo-notifications parses the JSON string in `data.body` into
 * `content.data`, and uses `data.tag` as the notification's identifier.
 * @param {PushRequest} request
 * @param {Date} currentTime
 */
export function buildFcmMessage(request, currentTime) {
  const { pushToken, fcmMessageType, message, collapseId, expiresAt } = request;
  const remainingSeconds = Math.floor((expiresAt - currentTime) / 1000);
  const ttlSeconds = Math.min(Math.max(remainingSeconds, 0), MAX_FCM_TTL_SECONDS);
  const android = { priority: 'HIGH', ttl: `${ttlSeconds}s` };
  const data = { body: JSON.stringify(message.data), tag: collapseId };
  const { title, body } = buildAlertText(message);

  if (fcmMessageType === 'notification') {
    const notification = {
      // Such a phone has no urgent channel.
      channel_id: getPushChannelId({ silent: message.silent }),
      // Android 7 has no channels and takes the sound from the message.
      default_sound: !message.silent,
      tag: collapseId,
    };
    return {
      token: pushToken,
      notification: { title, body },
      data,
      android: { ...android, notification },
    };
  }

  // expo-notifications displays these keys while the app is in the background or killed.
  const categoryId = getPushCategoryId(message);
  const content = {
    title,
    message: body,
    channelId: getPushChannelId(message),
    ...(categoryId && { categoryId }),
  };
  return { token: pushToken, data: { ...data, ...content }, android };
}
