import { NativeModules, Platform } from 'react-native';

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });
const mockResolved = (value) => jest.fn(async () => value);

// Expo's fetch has already subclassed jest-expo's empty classes, so they are completed in place.
function mockFetchModule(getResponseBody) {
  const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
  NativeRequest.prototype.start = mockResolved();
  Object.defineProperties(NativeResponse.prototype, {
    status: { value: 200 },
    _rawHeaders: { value: [['content-type', 'application/json']] },
    text: { value: async () => JSON.stringify(getResponseBody()) },
  });
}

function createSharedModules(apiKey) {
  return {
    reactNative: {
      NotifeeApiModule: { ...createEmitterMethods(), getInitialNotification: mockResolved(null) },
      RNCNetInfo: {
        ...createEmitterMethods(),
        configure: jest.fn(),
        getCurrentState: mockResolved({ type: 'wifi', isConnected: true }),
      },
    },
    expo: {
      ExpoSecureStore: { getValueWithKeyAsync: mockResolved(apiKey) },
      ExpoNotificationsEmitter: {
        ...createEmitterMethods(),
        getLastNotificationResponse: jest.fn(() => null),
      },
      ExpoPushTokenManager: {},
      ExpoBackgroundTask: { getStatusAsync: mockResolved(2), registerTaskAsync: mockResolved() },
      ExpoTaskManager: {
        ...createEmitterMethods(),
        EVENT_NAME: 'TaskManager.executeTask',
        isTaskRegisteredAsync: mockResolved(false),
        notifyTaskFinishedAsync: mockResolved(),
      },
    },
  };
}

const createIosModules = () => ({
  reactNative: {},
  expo: {
    ExtensionStorage: { get: jest.fn(), setString: jest.fn(), reloadWidget: jest.fn() },
    StoreBilling: {
      getCurrentEntitlements: mockResolved([]),
      getSubscriptionStatuses: mockResolved([]),
    },
  },
});

const createAndroidModules = () => ({
  reactNative: {
    AndroidWidget: { getWidgetInfo: mockResolved([]), drawWidgetById: jest.fn() },
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  },
  expo: {
    ExpoNotificationChannelManager: { getNotificationChannelAsync: mockResolved(null) },
    ExpoNotificationChannelGroupManager: {},
    StoreBilling: { getPurchases: mockResolved([]) },
  },
});

/**
 * Installs mocks below the libraries' JavaScript, and returns them by name. A module that exists on
 * only one platform is absent on the other, so importing it there throws as it would on a device.
 * @param {{ apiKey: string, getResponseBody: () => unknown }} options
 * @returns {Record<string, object>}
 */
export function installNativeModules({ apiKey, getResponseBody }) {
  mockFetchModule(getResponseBody);
  const groups = [
    createSharedModules(apiKey),
    Platform.OS === 'ios' ? createIosModules() : createAndroidModules(),
  ];
  for (const { reactNative, expo } of groups) {
    // jest-expo defines its own mocks as getters, which an assignment cannot replace.
    Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(reactNative));
    Object.assign(globalThis.expo.modules, expo);
  }
  return Object.assign({}, ...groups.flatMap(Object.values));
}
