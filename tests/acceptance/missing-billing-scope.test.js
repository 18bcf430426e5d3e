import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  getMachineNames,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  submitKey,
  TEST_KEYS,
} from '../support/app/driver';
import {
  advanceRequests,
  expectSectionText,
  launchWithEarnings,
  openDashboard,
} from '../support/app/earnings';

const EXPLAINER_TITLE = 'This key cannot read earnings';
const launchWithoutScope = () => launchWithEarnings({ permissions: ['machine_read'] });

test('a key without billing permission shows the explainer instead of figures', async () => {
  await launchWithoutScope();

  await openDashboard();

  expect(screen.getByText(EXPLAINER_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Month to date')).toBeNull();
});

test('the user stays signed in and keeps the fleet', async () => {
  const { keychain } = await launchWithoutScope();
  await openDashboard();

  await openTab('Fleet');

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
  expect(await keychain.readKey()).toBe(API_KEY);
});

test('the refused request is not repeated on the refresh interval', async () => {
  const { fakeMarketplace } = await launchWithoutScope();
  await openDashboard();
  fakeMarketplace.clearRequests();

  await advanceTime(11 * MINUTE_MS);

  expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
});

test('replacing the key from the explainer loads the dashboard', async () => {
  await launchWithoutScope();
  await openDashboard();

  await press('Replace key');
  await submitKey(TEST_KEYS.fleet, 'Use this key');
  await advanceRequests(3);

  expectSectionText('all-time', '$');
});

test('pulling to refresh detects that the key has gained the permission', async () => {
  const { fakeMarketplace } = await launchWithoutScope();
  await openDashboard();
  fakeMarketplace.setPermissions(API_KEY, ['machine_read', 'billing_read']);

  await pullToRefresh();

  expectSectionText('balance', '$55.50');
});

test('Machine Detail names the missing permission', async () => {
  await launchWithoutScope();

  await openMachine('rig-a', 'Money');

  expect(screen.getByText('Needs a key with billing read permission')).toBeOnTheScreen();
});
