import {
  buildResponse,
  DATA,
  emitEvent,
  setUpNotificationMocks,
  simulateAndroid,
} from '../../tests/support/app/notificationMocks';
import notifee from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';

const CONTENT = { title: 'rig-1 went offline', body: 'Last seen 11:58', data: DATA };
const DATA_MESSAGE = {
  notification: null,
  data: { channelId: 'alerts-urgent', categoryId: 'outage' },
};

setUpNotificationMocks();

function receiveInForeground(trigger) {
  const request = { identifier: 'alert-1', content: CONTENT, trigger };
  emitEvent(Notifications.addNotificationReceivedListener, { request });
}

test('a data-only message in the foreground is displayed on its channel', () => {
  createPushGateway();

  receiveInForeground({ type: 'push', remoteMessage: DATA_MESSAGE });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: { ...CONTENT, categoryIdentifier: 'outage' },
    trigger: { channelId: 'alerts-urgent' },
  });
});

test.each([
  ['an APNs push', { type: 'push', payload: {} }],
  ['an FCM notification message', { type: 'push', remoteMessage: { notification: {}, data: {} } }],
  ['the local copy of a data-only message', { type: 'channel', channelId: 'alerts' }],
])('%s is not displayed a second time', (name, trigger) => {
  createPushGateway();

  receiveInForeground(trigger);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a data-only message and its local copy are reported once', () => {
  const listener = jest.fn();
  createPushGateway().onMessage(listener);

  receiveInForeground({ type: 'push', remoteMessage: DATA_MESSAGE });
  receiveInForeground({ type: 'channel', channelId: 'alerts-urgent' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the outage category exists before a token is returned', async () => {
  simulateAndroid();

  await createPushGateway().getToken();

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('outage', [
    {
      identifier: 'acknowledge',
      buttonTitle: 'I’m on it',
      options: { opensAppToForeground: true },
    },
  ]);
});

test('the acknowledge action is reported as a tap and removes its notification', () => {
  const listener = jest.fn();
  createPushGateway().onOpen(listener);

  emitEvent(Notifications.addNotificationResponseReceivedListener, {
    ...buildResponse(),
    actionIdentifier: 'acknowledge',
  });

  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('alert-1');
});

test.each([
  [true, 'allowed'],
  [false, 'blocked'],
])('bypassDnd=%s on the urgent channel gives access %s', async (bypassDnd, access) => {
  simulateAndroid();
  Notifications.getNotificationChannelAsync.mockResolvedValue({ bypassDnd });

  expect(await createPushGateway().getUrgentAlertAccess()).toBe(access);
});

test('urgent alert access is unsupported on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await createPushGateway().getUrgentAlertAccess()).toBe('unsupported');
});

test('the urgent alert settings are the page of the urgent channel', async () => {
  simulateAndroid();

  await createPushGateway().openUrgentAlertSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alerts-urgent');
});

test.each([
  ['stopPushes', Notifications.unregisterForNotificationsAsync],
  ['clearNotifications', Notifications.dismissAllNotificationsAsync],
])('%s calls the library', async (methodName, libraryFunction) => {
  await createPushGateway()[methodName]();

  expect(libraryFunction).toHaveBeenCalledTimes(1);
});
