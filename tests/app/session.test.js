import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRow,
  buildMachineRows,
  createTestServices,
  dragMachine,
  getMachineNames,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  pullToRefresh,
  readStorage,
  setAppState,
  signOut,
  submitKey,
} from '../support/app/driver';
import { refreshWithConfirmation } from '../support/app/history';

const OTHER_KEY = 'test-other-account';
const launchFleet = () =>
  launchSignedIn({ isPremium: true, machines: buildMachineRows('rig-a', 'rig-b') });
const queryLoginButton = () => screen.queryByRole('button', { name: 'Connect' });
const listStoredKeys = async (services) => Object.keys(await readStorage(services));

async function replaceKey({ fakeMarketplace }, apiKey) {
  const machines = [buildMachineRow({ id: 9, hostname: 'other-rig' })];
  fakeMarketplace.addAccount({ apiKey: OTHER_KEY, machines });
  await openTab('Settings');
  await press(/Replace key/);
  await submitKey(apiKey, 'Use this key');
}

describe('launch', () => {
  test('the cached fleet is drawn before any response arrives', async () => {
    const services = await launchFleet();
    services.fakeMarketplace.holdResponses();
    services.billing.holdCalls();

    await launchApp(services);

    expect(screen.getAllByTestId('machine-card')).toHaveLength(2);
  });

  test('a key left by an earlier installation is discarded', async () => {
    const services = createTestServices();
    await services.keychain.saveKey(API_KEY);

    await launchApp(services);

    expect(queryLoginButton()).toBeOnTheScreen();
    expect(await services.keychain.readKey()).toBeNull();
  });

  test('a locked keychain is explained instead of signing out', async () => {
    const services = await launchFleet();
    jest.spyOn(services.keychain, 'readKey').mockRejectedValue(new Error('Keychain is locked'));

    await launchApp(services);

    expect(screen.getByText('Your key is locked')).toBeOnTheScreen();
  });

  test('a key that stays unreadable can be entered again, and the order is kept', async () => {
    const services = await launchFleet();
    await dragMachine('rig-b', 0);
    jest.spyOn(services.keychain, 'readKey').mockRejectedValue(new Error('Decryption failed'));
    await launchApp(services);

    await press('Enter the key again');
    await submitKey(API_KEY);

    expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
  });

  test('a store that fails at sign-in is asked again within a minute', async () => {
    const services = createTestServices({ isPremium: true, machines: buildMachineRows('a', 'b') });
    services.billing.setStoreAvailable(false);
    await launchApp(services);
    await submitKey(API_KEY);
    services.billing.setStoreAvailable(true);

    await advanceTime(MINUTE_MS);

    expect(screen.getAllByTestId('machine-card')).toHaveLength(2);
  });

  test('the session opens at the first resume after the keychain unlocks', async () => {
    const services = await launchFleet();
    const readKey = jest.spyOn(services.keychain, 'readKey').mockRejectedValue(new Error('Locked'));
    await launchApp(services);
    readKey.mockRestore();

    await setAppState('active');

    expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
  });
});

describe('a rejected key', () => {
  test.each(['deletedKey', 'unknownKey', 'unauthorized'])(
    '%s returns to Login with the reason',
    async (failureName) => {
      const { fakeMarketplace } = await launchFleet();
      fakeMarketplace.setFailure('machines', failureName);

      await refreshWithConfirmation();

      expect(queryLoginButton()).toBeOnTheScreen();
      expect(screen.getByText('Key rejected')).toBeOnTheScreen();
    },
  );

  test.each(['forbidden', 'gone', 'missingRouteAccess', 'twoFactorRequired', 'htmlPage'])(
    '%s is no rejection and keeps the fleet',
    async (failureName) => {
      const { fakeMarketplace } = await launchFleet();
      fakeMarketplace.setFailure('machines', failureName);

      await refreshWithConfirmation();

      expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
      expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    },
  );

  test('deletes the key and the cached responses', async () => {
    const services = await launchFleet();
    services.fakeMarketplace.revokeKey(API_KEY);

    await refreshWithConfirmation();

    expect(await services.keychain.readKey()).toBeNull();
    expect(await listStoredKeys(services)).not.toContainEqual(expect.stringContaining('.cache.'));
  });

  test('keeps the uptime history', async () => {
    const services = await launchFleet();
    services.fakeMarketplace.revokeKey(API_KEY);

    await refreshWithConfirmation();

    expect(await listStoredKeys(services)).toContain('rackyield.uptime.2026-11-18');
  });

  test('keeps the order for the next sign-in', async () => {
    const { fakeMarketplace } = await launchFleet();
    await dragMachine('rig-b', 0);
    fakeMarketplace.setFailure('machines', 'deletedKey', { requestCount: 2 });
    await refreshWithConfirmation();

    await submitKey(API_KEY);

    expect(getMachineNames()).toEqual(['rig-b', 'rig-a']);
  });
});

describe('Replace key', () => {
  test('an accepted key shows its own machines', async () => {
    await replaceKey(await launchFleet(), OTHER_KEY);

    await openTab('Fleet');

    expect(getMachineNames()).toEqual(['other-rig']);
  });

  test('a rejected key leaves the current one in use', async () => {
    const services = await launchFleet();

    await replaceKey(services, 'not-a-key');

    expect(screen.getByText('Key rejected')).toBeOnTheScreen();
    expect(await services.keychain.readKey()).toBe(API_KEY);
  });

  test('a late rejection of the old key does not sign the user out', async () => {
    const services = await launchFleet();
    let rejectOldRequest;
    jest
      .spyOn(services.marketplace, 'fetchMachines')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectOldRequest = reject)));
    await pullToRefresh();
    await replaceKey(services, OTHER_KEY);

    await applyChange(() => rejectOldRequest({ kind: 'invalid_key', status: 401 }));

    expect(await services.keychain.readKey()).toBe(OTHER_KEY);
  });
});

describe('Sign out', () => {
  test('deletes the key and every record', async () => {
    const services = await launchFleet();

    await signOut();

    expect(queryLoginButton()).toBeOnTheScreen();
    expect(await services.keychain.readKey()).toBeNull();
    expect(await readStorage(services)).toEqual({});
  });

  test('Cancel deletes nothing', async () => {
    const services = await launchFleet();
    await openTab('Settings');
    await press('Sign out');

    await press('Cancel');

    expect(await services.keychain.readKey()).toBe(API_KEY);
  });

  test('a response that arrives afterwards stores nothing', async () => {
    const services = await launchFleet();
    services.fakeMarketplace.holdResponses();
    await pullToRefresh();
    await signOut();

    await applyChange(services.fakeMarketplace.releaseResponses);

    expect(await readStorage(services)).toEqual({});
  });

  test('a keychain that refuses the deletion is reported', async () => {
    const services = await launchFleet();
    jest.spyOn(services.keychain, 'deleteKey').mockRejectedValue(new Error('Keychain is locked'));

    await signOut();

    expect(screen.getByText(/key could not be removed/)).toBeOnTheScreen();
  });
});
