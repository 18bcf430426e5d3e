/** @import { PushGateway } from '@/services/interfaces' */
import notifee from '@notifee/react-native';
import { OUTAGE_CATEGORY_ID, PUSH_CHANNEL_IDS } from '@rackyield/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const ANDROID_8_API_LEVEL = 26;

export const ACKNOWLEDGE_ACTION = { id: 'acknowledge', title: 'I’m on it' };

/** Returns whether the system has notification channels. */
export function hasNotificationChannels() {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_8_API_LEVEL;
}

/**
 * Registers the action of outage notifications and the Android channels. Repeated calls keep the
 * user's channel settings.
 */
export async function configureNotifications() {
  await Notifications.setNotificationCategoryAsync(OUTAGE_CATEGORY_ID, [
    {
      identifier: ACKNOWLEDGE_ACTION.id,
      buttonTitle: ACKNOWLEDGE_ACTION.title,
      // Otherwise expo-notifications reports no response while the app is killed.
      options: { opensAppToForeground: true },
    },
  ]);
  if (!hasNotificationChannels()) return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.urgent, {
    name: 'Outages and overheating',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.normal, {
    name: 'Machine alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.quiet, {
    name: 'Alerts during quiet hours',
    importance: Notifications.AndroidImportance.LOW,
  });
}

/** Returns whether the user turned off an audible Android channel in system settings. */
export async function isAlertChannelBlocked() {
  if (!hasNotificationChannels()) return false;
  const channels = await Promise.all([
    Notifications.getNotificationChannelAsync(PUSH_CHANNEL_IDS.urgent),
    Notifications.getNotificationChannelAsync(PUSH_CHANNEL_IDS.normal),
  ]);
  return channels.some((channel) => channel?.importance === Notifications.AndroidImportance.NONE);
}

/** @type {PushGateway['getUrgentAlertAccess']} */
export async function getUrgentAlertAccess() {
  if (!hasNotificationChannels()) return 'unsupported';
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNEL_IDS.urgent);
  return channel?.bypassDnd ? 'allowed' : 'blocked';
}

/** @type {PushGateway['openUrgentAlertSettings']} */
export async function openUrgentAlertSettings() {
  if (!hasNotificationChannels()) return Linking.openSettings();
  // The settings page of a channel that does not exist closes at once.
  await configureNotifications();
  return notifee.openNotificationSettings(PUSH_CHANNEL_IDS.urgent);
}
