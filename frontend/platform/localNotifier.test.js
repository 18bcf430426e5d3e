import notifee, { EventType } from '@notifee/react-native';
import { createLocalNotifier } from './localNotifier';
import { configureNotifications } from './pushGatewayChannels';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2 },
  default: {
    cancelDisplayedNotifications: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('./pushGatewayChannels', () => ({
  ...jest.requireActual('./pushGatewayChannels'),
  configureNotifications: jest.fn(),
}));

const DATA = { kind: 'offline', machineId: '42' };
const MESSAGE = { title: 'rig-1 is offline', body: 'Last seen 11:58', data: DATA };
const TAP = { notification: { id: 'local-1', data: { json: JSON.stringify(DATA) } } };

async function showMessage(overrides) {
  await createLocalNotifier().show({ ...MESSAGE, ...overrides });
  return notifee.displayNotification.mock.lastCall[0];
}

async function subscribeToTaps() {
  const listener = jest.fn();
  createLocalNotifier().onOpen(listener);
  await notifee.getInitialNotification.mock.results[0].value;
  return listener;
}

function emitEvent(methodName, type) {
  return notifee[methodName].mock.lastCall[0]({ type, detail: TAP });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('shows an audible notification that opens the app', async () => {
  expect(await showMessage()).toMatchObject({
    title: MESSAGE.title,
    body: MESSAGE.body,
    android: { channelId: 'alerts', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
});

test('shows a silent message without sound', async () => {
  const { android, ios } = await showMessage({ silent: true });

  expect(android.channelId).toBe('alerts-quiet');
  expect(ios).toEqual({ interruptionLevel: 'passive' });
});

test('creates the channels before it shows a notification', async () => {
  await showMessage();

  expect(configureNotifications.mock.invocationCallOrder[0]).toBeLessThan(
    notifee.displayNotification.mock.invocationCallOrder[0],
  );
});

test('shows an outage as time-sensitive, with the acknowledge action', async () => {
  const data = { ...DATA, machineIds: ['42'] };

  expect(await showMessage({ data, isUrgent: true })).toMatchObject({
    data: { json: JSON.stringify(data) },
    android: { channelId: 'alerts-urgent', actions: [{ title: 'I’m on it' }] },
    ios: { interruptionLevel: 'timeSensitive', categoryId: 'outage' },
  });
});

test('reports the acknowledge action as a tap', async () => {
  const listener = await subscribeToTaps();

  await emitEvent('onBackgroundEvent', EventType.ACTION_PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (method) => {
  const listener = await subscribeToTaps();

  await emitEvent(method, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('does not report a dismissal as a tap', async () => {
  const listener = await subscribeToTaps();

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the launch tap once although it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue(TAP);
  const listener = await subscribeToTaps();
  expect(listener).toHaveBeenCalledTimes(1);

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('dismissAll cancels the displayed notifications', async () => {
  await createLocalNotifier().dismissAll();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});
