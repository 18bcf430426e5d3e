import { SECOND_MS } from '@rackyield/core';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRows,
  createTestServices,
  getMachineNames,
  launchApp,
  press,
  readStorage,
  flushUpdates,
  submitKey,
  TEST_KEYS,
  typeText,
} from '../support/app/driver';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let services;
beforeEach(async () => {
  services = createTestServices({ machines: buildMachineRows('rig-a') });
  await launchApp(services);
});

const getKeyField = () => screen.getByLabelText('Vast.ai API key');

test('the key is masked until Show is pressed', async () => {
  expect(getKeyField()).toHaveProp('secureTextEntry', true);

  await press('Show key');

  expect(getKeyField()).toHaveProp('secureTextEntry', false);
});

test('Paste fills the field from the clipboard', async () => {
  Clipboard.getStringAsync.mockResolvedValue(`${API_KEY}\n`);

  await press('Paste key');

  expect(getKeyField()).toHaveDisplayValue(API_KEY);
});

test('Paste with an empty clipboard says so', async () => {
  Clipboard.getStringAsync.mockResolvedValue('');

  await press('Paste key');

  expect(screen.getByText(/nothing to paste/)).toBeOnTheScreen();
});

test('a key pasted with a header prefix, quotes and a newline is stored without them', async () => {
  await submitKey(` "Bearer ${API_KEY}"\n`);

  expect(await services.keychain.readKey()).toBe(API_KEY);
});

test('the key is written nowhere but the keychain', async () => {
  await submitKey(API_KEY);

  expect(JSON.stringify(await readStorage(services))).not.toContain(API_KEY);
});

test('signing in and drawing the fleet takes one request', async () => {
  await submitKey(API_KEY);

  expect(getMachineNames()).toEqual(['rig-a']);
  expect(services.fakeMarketplace.getRequests()).toHaveLength(1);
});

test('a double tap on Connect sends one request', async () => {
  await typeText('Vast.ai API key', API_KEY);
  const button = screen.getByRole('button', { name: 'Connect' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(services.fakeMarketplace.getRequests()).toHaveLength(1);
});

test('an empty field gets a message and no request', async () => {
  await submitKey('  ');

  expect(screen.getByText('Paste your API key first.')).toBeOnTheScreen();
  expect(services.fakeMarketplace.getRequests()).toEqual([]);
});

test.each([
  ['deletedKey', 'Key rejected'],
  ['unauthorized', 'Key rejected'],
  ['forbidden', 'Key rejected'],
  ['connectionDropped', 'No connection'],
  ['rateLimited', 'Too many requests'],
  ['serverError', 'Vast.ai is not responding'],
  ['htmlPage', 'Unexpected answer from Vast.ai'],
  ['twoFactorRequired', 'This key needs two-factor login'],
])('the failure %s shows "%s"', async (failureName, title) => {
  services.fakeMarketplace.setFailure('machines', failureName);

  await submitKey(API_KEY);
  // A rate-limited request is repeated twice first.
  await advanceTime(10 * SECOND_MS);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a key without machine permission says which permission is missing', async () => {
  await submitKey(TEST_KEYS.noMachineRead);

  expect(screen.getByText('This key cannot read machines')).toBeOnTheScreen();
});

test('Retry after "No connection" signs in with the typed key', async () => {
  services.fakeMarketplace.setFailure('machines', 'connectionDropped', { requestCount: 1 });
  await submitKey(API_KEY);

  await press('Retry');

  expect(getMachineNames()).toEqual(['rig-a']);
});

test('a full disk is reported and leaves no key behind', async () => {
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await submitKey(API_KEY);

  expect(screen.getByText('The key could not be saved')).toBeOnTheScreen();
  expect(await services.keychain.readKey()).toBeNull();
});

test('a sign-in that was abandoned for Demo Mode stores no key', async () => {
  services.fakeMarketplace.holdResponses();
  await submitKey(API_KEY);
  await press('Try Demo Mode');

  await applyChange(services.fakeMarketplace.releaseResponses);

  expect(await services.keychain.readKey()).toBeNull();
});

test('the read-only note opens the steps to create a key', async () => {
  await press(/Use a read-only key/);

  expect(screen.getByText('Create a read-only key')).toBeOnTheScreen();
});
