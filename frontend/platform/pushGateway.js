/** @import { PushGateway } from '@/services/interfaces' */
import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  QUIET_CHANNEL_ID,
  createNotificationChannels,
  isAlertChannelBlocked,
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
  await createNotificationChannels();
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
  const silent =
    content.interruptionLevel === 'passive' ||
    trigger?.remoteMessage?.notification?.channelId === QUIET_CHANNEL_ID;
  return { title: content.title, body: content.body, data: content.data, silent };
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
    tapDispatcher.dispatchTap(`${request.identifier}:${date}`, request.content.data);
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    getPermission,
    requestPermission,
    onOpen: tapDispatcher.addListener,

    async getToken() {
      // Android 12 and earlier grant permission without a call to requestPermission.
      await createNotificationChannels();
      pendingRequestCount += 1;
      fetchedToken = await fetchDeviceToken().finally(() => (pendingRequestCount -= 1));
      return Platform.OS === 'ios'
        ? { pushToken: fetchedToken, platform: 'ios', apnsEnvironment: await getApnsEnvironment() }
        : { pushToken: fetchedToken, platform: 'android' };
    },

    onTokenChange(listener) {
      // The library also emits for each token request, so a listener calling getToken would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (pendingRequestCount === 0 && data !== fetchedToken) listener();
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(parseMessage(notification)),
      );
      return () => subscription.remove();
    },
  };
}
