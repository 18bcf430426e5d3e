import {
  buildResponse,
  DATA,
  emitEvent,
  setUpNotificationMocks,
  simulateAndroid,
} from '../../tests/support/app/notificationMocks';
import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';

jest.mock('expo-application', () => ({
  ApplicationReleaseType: { SIMULATOR: 1, DEVELOPMENT: 3, AD_HOC: 4, APP_STORE: 5 },
  getIosApplicationReleaseTypeAsync: jest.fn(),
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(),
}));

setUpNotificationMocks();

describe('permission', () => {
  test.each([
    ['granted', 'granted', true, true],
    ['undetermined', 'undetermined', false, true],
    ['undetermined', 'denied', false, true],
    ['denied', 'denied', false, false],
    ['denied', 'denied', true, true],
  ])(
    'is %s for status=%s granted=%s canAskAgain=%s',
    async (expected, status, granted, canAskAgain) => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await createPushGateway().getPermission()).toBe(expected);
    },
  );

  test('is denied when the Android alert channel is blocked', async () => {
    simulateAndroid();
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await createPushGateway().getPermission()).toBe('denied');
  });

  test('is requested after the Android channels exist', async () => {
    simulateAndroid();
    let channelIdsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    });

    expect(await createPushGateway().requestPermission()).toBe('granted');
    expect(channelIdsAtPrompt).toEqual(['alerts-urgent', 'alerts', 'alerts-quiet']);
  });

  test('is denied when the prompt is declined but can be shown again', async () => {
    const declined = { status: 'denied', granted: false, canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(declined);

    expect(await createPushGateway().requestPermission()).toBe('denied');
  });
});

describe('token', () => {
  test('is not fetched by creation, subscription or a permission request', async () => {
    const gateway = createPushGateway();

    gateway.onTokenChange(jest.fn());
    await gateway.requestPermission();

    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test.each([
    [25, 'notification'],
    [26, 'data'],
  ])('on Android API level %i requests %s messages', async (apiLevel, fcmMessageType) => {
    simulateAndroid(apiLevel);

    expect(await createPushGateway().getToken()).toEqual({
      pushToken: 'ab12',
      platform: 'android',
      fcmMessageType,
    });
  });

  test.each([
    ['DEVELOPMENT', 'development', 'sandbox'],
    ['SIMULATOR', null, 'sandbox'],
    ['AD_HOC', 'production', 'production'],
    ['APP_STORE', null, 'production'],
  ])('of a %s build with entitlement %s is for %s', async (type, entitlement, apnsEnvironment) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const releaseType = Application.ApplicationReleaseType[type];
    Application.getIosApplicationReleaseTypeAsync.mockResolvedValue(releaseType);
    Application.getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);

    const token = await createPushGateway().getToken();

    expect(token).toEqual({ pushToken: 'ab12', platform: 'ios', apnsEnvironment });
  });

  test('request rejects after 15 seconds without an answer', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const onRejected = jest.fn();
    createPushGateway().getToken().catch(onRejected);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected.mock.lastCall[0].message).toMatch('timed out after 15000 ms');
  });

  test.each([
    ['ab12', 0],
    ['cd34', 1],
  ])('event with %s after fetching ab12 reports %i changes', async (data, changeCount) => {
    const gateway = createPushGateway();
    const listener = jest.fn();
    gateway.onTokenChange(listener);
    await gateway.getToken();

    emitEvent(Notifications.addPushTokenListener, { data });

    expect(listener).toHaveBeenCalledTimes(changeCount);
  });
});

describe('foreground push', () => {
  test('is shown as a banner', async () => {
    createPushGateway();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  test.each([
    [false, 'active', undefined],
    [true, 'passive', undefined],
    [false, undefined, 'alerts'],
    [true, undefined, 'alerts-quiet'],
  ])('has silent=%s for level %s and channel %s', (silent, interruptionLevel, channelId) => {
    const message = { title: 'rig-1 is offline', body: 'Last seen 11:58', data: DATA };
    const trigger = { type: 'push', remoteMessage: { data: { channelId } } };
    const listener = jest.fn();
    createPushGateway().onMessage(listener);

    emitEvent(Notifications.addNotificationReceivedListener, {
      request: { content: { ...message, interruptionLevel }, trigger },
    });

    expect(listener.mock.calls).toEqual([[{ ...message, silent }]]);
  });
});

describe('tap', () => {
  const listener = jest.fn();
  const emitTap = (options) =>
    emitEvent(Notifications.addNotificationResponseReceivedListener, buildResponse(options));

  beforeEach(() => listener.mockClear());

  test('that launched the app is reported once although it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    createPushGateway().onOpen(listener);
    expect(listener).toHaveBeenCalledTimes(1);

    emitTap();

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('is cleared from the native module, so a reload does not repeat it', () => {
    createPushGateway();

    emitTap();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('without a listener is reported to the next listener only', () => {
    const gateway = createPushGateway();
    const removedListener = jest.fn();
    gateway.onOpen(removedListener)();
    emitTap();

    gateway.onOpen(listener);
    gateway.onOpen(removedListener);

    expect(listener.mock.calls).toEqual([[DATA]]);
    expect(removedListener).not.toHaveBeenCalled();
  });

  test('on a later notification with the same identifier is reported', () => {
    createPushGateway().onOpen(listener);

    emitTap({ date: 1000 });
    emitTap({ date: 2000 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('without alert data is ignored', () => {
    createPushGateway().onOpen(listener);

    emitTap({ data: null });

    expect(listener).not.toHaveBeenCalled();
  });
});
