import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server's FCM messages use the same ids.
export const ALERT_CHANNEL_ID = 'alerts';
export const QUIET_CHANNEL_ID = 'alerts-quiet';

/** Creates the Android notification channels. Repeated calls keep the user's channel settings. */
export async function createNotificationChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Machine alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(QUIET_CHANNEL_ID, {
    name: 'Alerts during quiet hours',
    importance: Notifications.AndroidImportance.LOW,
  });
}

/** Returns whether the user turned off the Android alert channel in system settings. */
export async function isAlertChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
