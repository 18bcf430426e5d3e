/** @import { LocalNotifier } from '@/services/interfaces' */
import notifee, { EventType } from '@notifee/react-native';
import {
  ALERT_CHANNEL_ID,
  QUIET_CHANNEL_ID,
  createNotificationChannels,
} from './pushGatewayChannels';
import { createTapDispatcher } from './pushGatewayTaps';

/**
 * Creates the `LocalNotifier` on Notifee. Call it once from the entry file's module scope, because
 * Android delivers a background tap without rendering the app. Permission belongs to `PushGateway`.
 * @returns {LocalNotifier}
 */
export function createLocalNotifier() {
  const tapDispatcher = createTapDispatcher();

  function dispatchTap({ notification }) {
    tapDispatcher.dispatchTap(notification.id, notification.data);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) dispatchTap(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(
    (launchTap) => launchTap && dispatchTap(launchTap),
    // Without the launch notification the app opens on its first screen.
    () => {},
  );

  return {
    onOpen: tapDispatcher.addListener,
    dismissAll: () => notifee.cancelDisplayedNotifications(),

    async show({ title, body, data: { kind, machineId }, silent }) {
      await createNotificationChannels();
      await notifee.displayNotification({
        title,
        body,
        // Notifee throws for an undefined value.
        data: machineId ? { kind, machineId } : { kind },
        android: {
          channelId: silent ? QUIET_CHANNEL_ID : ALERT_CHANNEL_ID,
          // The drawable that the expo-notifications config plugin generates.
          smallIcon: 'notification_icon',
          // Without a press action a tap does not open the app.
          pressAction: { id: 'default' },
        },
        ios: silent ? { interruptionLevel: 'passive' } : { sound: 'default' },
      });
    },
  };
}
