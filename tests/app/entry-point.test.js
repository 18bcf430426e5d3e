// Evaluates the production index.js, with the real adapters and libraries, for a signed-in user.
import { MINUTE_MS } from '@rackyield/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { API_KEY, buildMachineRow, flushUpdates } from '../support/app/driver';
import { installNativeModules } from '../support/app/nativeModules';
import { runTimers } from '../support/app/registrationRuntime';
import { createSignedInRuntime } from '../support/app/widgetRuntime';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const BACKGROUND_TASK_SUCCESS = 1;
let hostname = 'rig-at-launch';
let nativeModules;

beforeAll(async () => {
  const { storage } = (await createSignedInRuntime()).services;
  await AsyncStorage.multiSet(await storage.multiGet(await storage.getAllKeys()));
  nativeModules = installNativeModules({
    apiKey: API_KEY,
    getResponseBody: () => ({ machines: [buildMachineRow({ id: 1, hostname })] }),
  });
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://alerts.example';
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../../index');
  await runTimers();
});

async function runBackgroundTask() {
  const [taskName] = nativeModules.ExpoBackgroundTask.registerTaskAsync.mock.lastCall;
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  DeviceEventEmitter.emit(nativeModules.ExpoTaskManager.EVENT_NAME, {
    executionInfo: { eventId: 'event-1', taskName },
  });
  await runTimers();
}

async function readWidgetSnapshot() {
  return Platform.OS === 'ios'
    ? nativeModules.ExtensionStorage.setString.mock.lastCall[1]
    : AsyncStorage.getItem('widgetSnapshot');
}

test('the background task reports success without a mounted component', async () => {
  await runBackgroundTask();

  expect(nativeModules.ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    { eventId: 'event-1', result: BACKGROUND_TASK_SUCCESS },
  );
});

test("the background task publishes the marketplace's response to the widgets", async () => {
  hostname = 'rig-in-background';

  await runBackgroundTask();

  expect(await readWidgetSnapshot()).toContain('rig-in-background');
});

if (Platform.OS === 'android') {
  test('the headless widget task draws the widget', async () => {
    const [, getTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
      ([taskKey]) => taskKey === 'RNWidgetBackgroundTask',
    );

    await getTask()({ widgetAction: 'WIDGET_RESIZED', widgetName: 'MachineSmall', widgetId: 7 });

    expect(nativeModules.AndroidWidget.drawWidgetById).toHaveBeenCalledWith(
      expect.anything(),
      'MachineSmall',
      7,
    );
  });
}

test('the root component shows the fleet', async () => {
  hostname = 'rig-in-foreground';
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  const [, getRootComponent] = AppRegistry.registerComponent.mock.calls.find(
    ([appKey]) => appKey === 'main',
  );
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  await flushUpdates();

  expect(screen.getByText('rig-in-foreground')).toBeOnTheScreen();
});
