/** @import { LocalNotifier } from '@/services/interfaces' */
import notifee, { EventType } from '@notifee/react-native';
import { getPushCategoryId, getPushChannelId } from '@rackyield/core';
import { ACKNOWLEDGE_ACTION, configureNotifications } from './pushGatewayChannels';
import { createTapDispatcher } from './pushGatewayTaps';

/**
 * Creates the `LocalNotifier` on Notifee. Call it once from the entry file's module scope, because
 * Android delivers a background tap without rendering the app. Permission belongs to `PushGateway`.
 * @returns {LocalNotifier}
 */
export function createLocalNotifier() {
  const tapDispatcher = createTapDispatcher();

  function dispatchTap({ notification }) {
    tapDispatcher.dispatchTap(notification.id, JSON.parse(notification.data?.json ?? 'null'));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) dispatchTap(detail);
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

    async show(message) {
      const { title, body, data } = message;
      await configureNotifications();
      await notifee.displayNotification({
        title,
        body,
        // Notifee throws for a value that is undefined or an array.
        data: { json: JSON.stringify(data) },
        android: buildAndroidOptions(message),
        ios: buildIosOptions(message),
      });
    },
  };
}

function buildAndroidOptions(message) {
  const { id, title } = ACKNOWLEDGE_ACTION;
  const acknowledgeAction = { title, pressAction: { id, launchActivity: 'default' } };
  return {
    channelId: getPushChannelId(message),
    // The drawable that the expo-notifications config plugin generates.
    smallIcon: 'notification_icon',
    // Without a press action a tap does not open the app.
    pressAction: { id: 'default' },
    actions: getPushCategoryId(message) ? [acknowledgeAction] : [],
  };
}

function buildIosOptions(message) {
  if (message.silent) return { interruptionLevel: 'passive' };
  const categoryId = getPushCategoryId(message);
  return {
    sound: 'default',
    interruptionLevel: message.isUrgent ? 'timeSensitive' : 'active',
    ...(categoryId && { categoryId }),
  };
}
