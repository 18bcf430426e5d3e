import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  buildMachineRows,
  createTestServices,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
  setAirplaneMode,
  setAppState,
} from '../support/app/driver';

const machines = buildMachineRows('rig-a', 'rig-b');
const countLiveMachines = () => screen.getAllByTestId('machine-card').length;
const launchPremium = () => launchSignedIn({ isPremium: true, machines });

async function openSettings({ isPremium }) {
  const currentTime = new Date(2026, 10, 4, 12).toISOString();
  const { billing } = await launchSignedIn({ isPremium, currentTime });
  await openTab('Settings');
  return billing;
}

describe('a paying user stays Premium', () => {
  test('after a launch without a connection', async () => {
    const services = await launchPremium();
    services.billing.setStoreAvailable(false);
    await setAirplaneMode(services, true);

    await launchApp(services);

    expect(countLiveMachines()).toBe(2);
  });

  test('while the store never answers', async () => {
    const services = await launchPremium();
    services.billing.holdCalls();

    await launchApp(services);

    expect(countLiveMachines()).toBe(2);
  });

  test('past the expiry while the store is unavailable', async () => {
    const { billing } = await launchPremium();
    billing.setStoreAvailable(false);

    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(countLiveMachines()).toBe(2);
  });
});

describe('a lapse', () => {
  test('is found while the app stays open', async () => {
    await launchPremium();

    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(countLiveMachines()).toBe(1);
  });

  test('is found on return to the foreground', async () => {
    await launchPremium();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    await setAppState('active');

    expect(countLiveMachines()).toBe(1);
  });

  test('keeps the cached machines, which resubscribing shows without a request', async () => {
    const services = await launchPremium();
    services.fakeMarketplace.setFailure('all', 'connectionDropped');
    await applyChange(services.billing.lapse);
    await launchApp(services);
    await openMachine('rig-b');

    await press('Subscribe');

    expect(screen.getByText('AMD EPYC 7532')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['renew', 'Renews on Jan 3'],
    ['cancelRenewal', 'Ends on Dec 4'],
    ['startGracePeriod', 'Update payment by Nov 20'],
    ['lapse', 'Free plan'],
  ])('after %s shows "%s"', async (controlName, expectedText) => {
    const billing = await openSettings({ isPremium: true });

    await applyChange(billing[controlName]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reads the entitlement after the store’s subscription page closes', async () => {
    const billing = await openSettings({ isPremium: true });

    await press(/Manage subscription/);

    expect(billing.getCalls().slice(-2)).toEqual(['manageSubscription', 'getEntitlement']);
  });

  test('says when the store’s subscription page does not open', async () => {
    const billing = await openSettings({ isPremium: true });
    billing.setStoreAvailable(false);

    await press(/Manage subscription/);

    expect(screen.getByText('The store did not open')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const billing = await openSettings({ isPremium: false });
    billing.addRestorablePurchase();

    await press(/Restore purchases/);

    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
    expect(screen.getByText('Renews on Dec 4')).toBeOnTheScreen();
  });

  test('keeps Premium when a restore rejects', async () => {
    const billing = await openSettings({ isPremium: true });
    billing.setStoreAvailable(false);

    await press(/Restore purchases/);

    expect(screen.getByText('Restore did not finish')).toBeOnTheScreen();
    expect(screen.getByText('Renews on Dec 4')).toBeOnTheScreen();
  });

  test('removes "Nothing to restore" after a later purchase', async () => {
    const billing = await openSettings({ isPremium: false });
    await press(/Restore purchases/);
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();

    await applyChange(billing.grantPremium);

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  test('clears a notice when the user leaves the tab', async () => {
    await openSettings({ isPremium: false });
    await press(/Restore purchases/);

    await openTab('Fleet');
    await openTab('Settings');

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  test('offers no store action in Demo Mode', async () => {
    await launchApp(createTestServices());
    await press('Try Demo Mode');

    await openTab('Settings');

    expect(screen.getByText('Included in Demo Mode')).toBeOnTheScreen();
    expect(screen.queryByText(/Manage subscription|Restore purchases/)).toBeNull();
  });
});
