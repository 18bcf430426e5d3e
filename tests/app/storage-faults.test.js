import { DAY_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import * as summaryCard from '@/components/fleet/FleetSummaryCard';
import { toggleSwitch } from '../support/app/alerts';
import {
  buildMachineRows,
  dragMachine,
  getMachineNames,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
  readStorage,
  signOut,
  waitForListRateLimit,
} from '../support/app/driver';

const CACHE_KEY = 'rackyield.cache.["machines"]';

let services;
beforeEach(async () => {
  services = await launchSignedIn({
    isPremium: true,
    machines: buildMachineRows('rig-a', 'rig-b'),
  });
  await dragMachine('rig-b', 0);
});

test('every stored record carries the format version', async () => {
  const versions = Object.values(await readStorage(services)).map(
    (text) => JSON.parse(text).version,
  );

  expect(new Set(versions)).toEqual(new Set([1]));
});

test.each([
  ['truncated JSON', '{"version":1,"data":{"queryKey":["mach'],
  ['an unknown version', '{"version":99,"data":{}}'],
  ['a wrong shape', '{"version":1,"data":{"queryKey":["machines"],"data":{"machines":[null]}}}'],
])('a cache with %s is discarded, and the key and order stay', async (_description, text) => {
  await services.storage.setItem(CACHE_KEY, text);

  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
});

test('a corrupt cache shows the loading skeleton until the response arrives', async () => {
  await services.storage.setItem(CACHE_KEY, '{');
  services.fakeMarketplace.holdResponses();

  await launchApp(services);

  expect(screen.getByLabelText('Loading your machines')).toBeOnTheScreen();
});

test('a corrupt credential record keeps the user signed in', async () => {
  await services.storage.setItem('rackyield.credential', '{');

  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
});

test('an order of the wrong type falls back to the marketplace’s order', async () => {
  await services.storage.setItem('rackyield.order', '{"version":1,"data":{"machineIds":7}}');

  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
});

test('unreadable storage is not overwritten, and a retry opens it whole', async () => {
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await launchApp(services);

  await press('Try again');

  expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
});

test('a write to a full disk is reported', async () => {
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await dragMachine('rig-a', 0);

  expect(screen.getByText('A change could not be saved')).toBeOnTheScreen();
});

test('Retry stores a change that a full disk refused', async () => {
  const multiSet = jest
    .spyOn(services.storage, 'multiSet')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await dragMachine('rig-a', 0);
  multiSet.mockRestore();

  await press('Retry');
  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
});

describe('the alert registration', () => {
  async function saveOfflineAlert() {
    await openTab('Alerts');
    await toggleSwitch('Goes offline');
    await press('Save');
  }

  test('is not sent when a full disk could not record it for deletion', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await saveOfflineAlert();

    expect(services.notificationServer.getRegisteredTokens()).toEqual([]);
    expect(screen.getByText(/Free up storage and try again/)).toBeOnTheScreen();
  });

  test('is deleted at sign-out even after its record was corrupt', async () => {
    await saveOfflineAlert();
    await services.storage.setItem('rackyield.alerts', '{');
    await launchApp(services);

    await signOut();

    expect(services.notificationServer.getRegisteredTokens()).toEqual([]);
  });
});

test('a full disk keeps the key and the order that was saved before', async () => {
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await dragMachine('rig-a', 0);

  await launchApp(services);

  expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
});

test('a clock set years ahead and back again deletes no uptime', async () => {
  const correctTime = Date.now();
  jest.setSystemTime(correctTime + 3000 * DAY_MS);
  await launchApp(services);
  jest.setSystemTime(correctTime + DAY_MS);
  await launchApp(services);

  await openMachine('rig-a');

  expect(screen.getByText('No downtime · 2 checks')).toBeOnTheScreen();
});

test('a screen that throws offers a way back to the fleet', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderSummary = jest.spyOn(summaryCard, 'default').mockImplementation(() => {
    throw new Error('FleetSummaryCard failed to render');
  });
  await launchApp(services);
  [renderSummary, consoleError].forEach((spy) => spy.mockRestore());
  await waitForListRateLimit();

  await press('Reload the app');

  expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
});
