/** @import { PushGateway } from '@/services/interfaces' */
import { PUSH_CHANNEL_IDS } from '@rackyield/core';
import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  configureNotifications,
  getUrgentAlertAccess,
  hasNotificationChannels,
  isAlertChannelBlocked,
  openUrgentAlertSettings,
} from './pushGatewayChannels';
import { createTapDispatcher } from './pushGatewayTaps';

const TOKEN_TIMEOUT_MS = 15_000;

// A silent push stays silent: its APNs payload has no sound and its Android channel is quiet.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isAlertChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission() {
  // Android 13 and later show the prompt only when a channel exists.
  await configureNotifications();
  await Notifications.requestPermissionsAsync();
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

// Without a connection iOS never settles the token request.
function fetchDeviceToken() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getDevicePushTokenAsync timed out after ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data), reject)
      .finally(() => clearTimeout(timer));
  });
}

// App Store, TestFlight and simulator builds have no provisioning profile, so the value is null.
async function getApnsEnvironment() {
  const environment = await Application.getIosPushNotificationServiceEnvironmentAsync();
  const releaseType = await Application.getIosApplicationReleaseTypeAsync();
  const isSimulator = releaseType === Application.ApplicationReleaseType.SIMULATOR;
  return environment === 'development' || isSimulator ? 'sandbox' : 'production';
}

function parseMessage({ request: { content, trigger } }) {
  const { notification, data } = trigger.remoteMessage ?? {};
  const channelId = notification?.channelId ?? data?.channelId;
  const silent = content.interruptionLevel === 'passive' || channelId === PUSH_CHANNEL_IDS.quiet;
  return { title: content.title, body: content.body, data: content.data, silent };
}

// In the foreground expo-notifications reports a data-only FCM message but does not display it.
function displayDataMessage({ request: { identifier, content, trigger } }) {
  const remoteMessage = trigger?.remoteMessage;
  if (!remoteMessage || remoteMessage.notification) return;
  const { channelId, categoryId } = remoteMessage.data;
  const { title, body, data } = content;
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data, ...(categoryId && { categoryIdentifier: categoryId }) },
    trigger: { channelId },
    // The open app refreshes its screens for the message either way.
  }).catch(() => {});
}

async function describeDestination(pushToken) {
  if (Platform.OS === 'ios') {
    return { pushToken, platform: 'ios', apnsEnvironment: await getApnsEnvironment() };
  }
  // Without channels, expo-notifications plays a sound for every data-only message.
  const fcmMessageType = hasNotificationChannels() ? 'data' : 'notification';
  return { pushToken, platform: 'android', fcmMessageType };
}

/**
 * Creates the `PushGateway` on expo-notifications. Call it once, before the first render. It makes
 * no network request until `getToken` is called.
 * @returns {PushGateway}
 */
export function createPushGateway() {
  const tapDispatcher = createTapDispatcher();
  let fetchedToken = null;
  let pendingRequestCount = 0;

  function handleResponse({ notification: { request, date } }) {
    // Otherwise a JavaScript reload would report the tap again.
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after a tap on its action.
    Notifications.dismissNotificationAsync(request.identifier).catch(() => {});
    tapDispatcher.dispatchTap(`${request.identifier}:${date}`, request.content.data);
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  Notifications.addNotificationReceivedListener(displayDataMessage);
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    getPermission,
    requestPermission,
    getUrgentAlertAccess,
    openUrgentAlertSettings,
    onOpen: tapDispatcher.addListener,
    clearNotifications: () => Notifications.dismissAllNotificationsAsync(),
    stopPushes: () => Notifications.unregisterForNotificationsAsync(),

    async getToken() {
      // Android 12 and earlier grant permission without a call to requestPermission.
      await configureNotifications();
      pendingRequestCount += 1;
      fetchedToken = await fetchDeviceToken().finally(() => (pendingRequestCount -= 1));
      return describeDestination(fetchedToken);
    },

    onTokenChange(listener) {
      // The library also emits for each token request, so a listener calling getToken would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (pendingRequestCount === 0 && data !== fetchedToken) listener();
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        // The local copy that `displayDataMessage` shows is reported too, with another trigger.
        if (notification.request.trigger?.type === 'push') listener(parseMessage(notification));
      });
      return () => subscription.remove();
    },
  };
}
