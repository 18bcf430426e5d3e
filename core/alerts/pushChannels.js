/** @import { PushMessage } from './pushMessages.js' */

/** The Android channels that the app creates and the server's messages name. */
export const PUSH_CHANNEL_IDS = Object.freeze({
  urgent: 'alerts-urgent',
  normal: 'alerts',
  quiet: 'alerts-quiet',
});

/** The notification category that has the "I'm on it" action. */
export const OUTAGE_CATEGORY_ID = 'outage';

/**
 * Returns the Android channel of a message.
 * @param {Pick<PushMessage, 'silent' | 'isUrgent'>} message
 * @returns {string}
 */
export function getPushChannelId({ silent, isUrgent }) {
  if (isUrgent) return PUSH_CHANNEL_IDS.urgent;
  return silent ? PUSH_CHANNEL_IDS.quiet : PUSH_CHANNEL_IDS.normal;
}

/**
 * Returns the notification category of a message, or undefined if it has no action.
 * @param {Pick<PushMessage, 'data'>} message
 * @returns {string | undefined}
 */
export function getPushCategoryId({ data }) {
  return data.machineIds?.length > 0 ? OUTAGE_CATEGORY_ID : undefined;
}
