import { MINUTE_MS } from '@rackyield/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { createRuntimeLoader } from '@/runtime/app/loadRuntime';
import { signOut } from '@/runtime/auth/authentication';
import { createTestServices } from '../../tests/support/app/createTestServices';
import { runTimers } from '../../tests/support/app/registrationRuntime';
import { createSignedInRuntime } from '../../tests/support/app/widgetRuntime';
import { buildTestSnapshot, listNativeNodes, listTexts } from '../../tests/support/app/widgets';
import { registerBackgroundWork } from './backgroundWork';
import { publishToAndroid } from './widgetsAndroid';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

async function registerSignedIn() {
  const { services, runtime } = await createSignedInRuntime();
  registerBackgroundWork(async () => runtime);
  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
  return { services, runtime };
}

const runTask = () => TaskManager.defineTask.mock.calls[0][1]();

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the defined task is scheduled for a signed-in user', async () => {
  await registerSignedIn();

  const [taskName] = TaskManager.defineTask.mock.calls[0];
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task is not scheduled before a sign-in', async () => {
  registerBackgroundWork(createRuntimeLoader(createTestServices()));
  await runTimers();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('sign-out removes the schedule', async () => {
  const { runtime } = await registerSignedIn();

  await signOut(runtime);
  await runTimers();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
});

test('a locked keychain keeps the schedule', async () => {
  const { services } = await createSignedInRuntime();
  jest.spyOn(services.keychain, 'readKey').mockRejectedValue(new Error('The keychain is locked'));

  registerBackgroundWork(createRuntimeLoader(services));
  await runTimers();

  expect(BackgroundTask.unregisterTaskAsync).not.toHaveBeenCalled();
});

test('the task refreshes the fleet and reports success', async () => {
  const { services } = await registerSignedIn();

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(services.fakeMarketplace.getRequests('machines')).toHaveLength(1);
});

test('the task reports failure when storage is unavailable', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('Storage is locked'));
  registerBackgroundWork(createRuntimeLoader(services));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

describe("Android's widget task", () => {
  let platformProperty;
  beforeEach(() => void (platformProperty = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => platformProperty.restore());

  function startWidgetTask(widgetAction) {
    const drawnTexts = [];
    const completion = registerWidgetTaskHandler.mock.calls[0][0]({
      widgetAction,
      widgetInfo: { widgetName: 'MachineSmall', width: 158, height: 158 },
      renderWidget: ({ light }) => drawnTexts.push(...listTexts(listNativeNodes(light))),
    });
    return { drawnTexts, completion };
  }

  test('draws the stored snapshot before the marketplace answers', async () => {
    const { services } = await registerSignedIn();
    await publishToAndroid(buildTestSnapshot({ machines: [{ hostname: 'stored' }] }));
    services.fakeMarketplace.holdResponses();

    const { drawnTexts } = startWidgetTask('WIDGET_UPDATE');
    await runTimers();

    expect(drawnTexts).toContain('stored');
  });

  test('draws the signed-out state on a fresh installation', async () => {
    registerBackgroundWork(createRuntimeLoader(createTestServices()));

    const { drawnTexts, completion } = startWidgetTask('WIDGET_ADDED');
    await completion;

    expect(drawnTexts).toContain('Not signed in');
  });

  test.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_RESIZED', 0],
    ['WIDGET_DELETED', 0],
  ])('answers %s with %i fleet requests', async (widgetAction, expectedCount) => {
    const { services } = await registerSignedIn();

    await startWidgetTask(widgetAction).completion;

    expect(services.fakeMarketplace.getRequests('machines')).toHaveLength(expectedCount);
  });
});
