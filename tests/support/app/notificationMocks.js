// Import this module before the gateway, so that the mocks apply to it.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('@notifee/react-native', () => ({ openNotificationSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

export const DATA = { kind: 'offline', machineId: '42' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** Calls every listener that was passed to the mock `addListener`. */
export function emitEvent(addListener, event) {
  for (const [listener] of addListener.mock.calls) listener(event);
}

/** Builds the `NotificationResponse` of a tap. */
export function buildResponse({ date = 1000, data = DATA } = {}) {
  return { notification: { date, request: { identifier: 'alert-1', content: { data } } } };
}

/** Makes `Platform` report Android until the end of the test. */
export function simulateAndroid(apiLevel = 35) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Resets the mocks around each test of the calling file. */
export function setUpNotificationMocks() {
  beforeEach(() => {
    for (const mock of Object.values(Notifications).filter(jest.isMockFunction)) mock.mockReset();
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.dismissNotificationAsync.mockResolvedValue();
    Notifications.scheduleNotificationAsync.mockResolvedValue();
    Notifications.getDevicePushTokenAsync.mockImplementation(async () => {
      emitEvent(Notifications.addPushTokenListener, { data: 'ab12' });
      return { data: 'ab12' };
    });
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}
