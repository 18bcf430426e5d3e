import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';
import { buildTestSnapshot, listNativeNodes, listTexts } from '../../tests/support/app/widgets';
import { createWidgets } from './widgets';
import { publishToAndroid } from './widgetsAndroid';
import { publishToWidgetKit } from './widgetsIos';

const FIRST_MACHINES = ['a', 'b', 'c', 'd'].map((letter) => ({ hostname: `rig-${letter}` }));
const mockDefaults = new Map();

jest.mock('expo-secure-store', () => ({}));
jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(() => ({
      get: (key) => mockDefaults.get(key) ?? null,
      set: (key, value) => mockDefaults.set(key, value),
      remove: (key) => mockDefaults.delete(key),
    })),
    { reloadWidget: jest.fn() },
  ),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockDefaults.clear();
});

test("the widgets use this platform's adapter", () => {
  const adapters = { ios: publishToWidgetKit, android: publishToAndroid };

  expect(createWidgets().publish).toBe(adapters[Platform.OS]);
});

describe('on iOS', () => {
  test('the snapshot is stored as one string in the App Group', async () => {
    await publishToWidgetKit(buildTestSnapshot());

    expect(ExtensionStorage).toHaveBeenCalledWith('group.com.rackyield.app');
    expect(JSON.parse(mockDefaults.get('widgetSnapshot'))).toEqual(buildTestSnapshot());
  });

  test.each([
    ['nothing', {}, []],
    ['the fleet', { machines: [] }, ['fleet', 'machines']],
    ['the fifth machine', { machines: [...FIRST_MACHINES, { timeout: 600 }] }, ['fleet']],
    ['the earnings', { earnings: { today: '1' } }, ['earnings']],
    ['the plan', { entitlement: { premium: false } }, ['fleet', 'machines', 'earnings']],
  ])('a change of %s reloads only the affected widgets', async (_name, state, expectedKinds) => {
    await publishToWidgetKit(buildTestSnapshot());
    ExtensionStorage.reloadWidget.mockClear();

    await publishToWidgetKit(buildTestSnapshot(state));

    expect(ExtensionStorage.reloadWidget.mock.calls.flat()).toEqual(expectedKinds);
  });

  test("sign-out deletes the extension's own responses", async () => {
    mockDefaults.set('widgetReadings', 'readings').set('widgetEarnings', 'earnings');

    await publishToWidgetKit(SIGNED_OUT_SNAPSHOT);

    expect([...mockDefaults.keys()]).toEqual(['widgetSnapshot']);
  });
});

describe('on Android', () => {
  function listDrawnTexts() {
    return requestWidgetUpdate.mock.calls.map(([{ widgetName, renderWidget }]) => {
      const { light } = renderWidget({ widgetName, width: 300, height: 300 });
      return [widgetName, listTexts(listNativeNodes(light))[0]];
    });
  }

  test('every widget is drawn from the snapshot', async () => {
    await publishToAndroid(buildTestSnapshot());

    expect(listDrawnTexts()).toEqual([
      ['Fleet', 'GPUS RENTED'],
      ['MachineSmall', 'rig-a'],
      ['MachineMedium', 'rig-a'],
      ['MachineLarge', 'rig-a'],
      ['Earnings', 'TODAY'],
    ]);
  });

  test('a sign-out is drawn even if it cannot be stored', async () => {
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await expect(publishToAndroid(SIGNED_OUT_SNAPSHOT)).rejects.toThrow('SQLITE_IOERR');

    expect(listDrawnTexts()).toContainEqual(['Earnings', 'Not signed in']);
  });
});
