import { screen } from '@testing-library/react-native';
import {
  applyChange,
  buildMachineRows,
  createTestServices,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
} from '../support/app/driver';

const getSubscribeButton = () => screen.getByRole('button', { name: 'Subscribe' });
const queryPaywall = () => screen.queryByText('Rackyield Premium');

// Opens the paywall from the locked machine rig-b.
async function openPaywall(configureBilling = () => {}) {
  const { billing } = await launchSignedIn({ machines: buildMachineRows('rig-a', 'rig-b') });
  configureBilling(billing);
  await openMachine('rig-b');
  return billing;
}

function expectUnlockedMachineDetail() {
  expect(queryPaywall()).toBeNull();
  expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
  expect(screen.getByText('Hardware')).toBeOnTheScreen();
}

describe('the price', () => {
  test('is the store’s, with the renewal terms', async () => {
    await openPaywall();

    expect(screen.getByText('$4.99 a month')).toBeOnTheScreen();
    expect(screen.getByText(/Renews automatically each month/)).toBeOnTheScreen();
  });

  test('disables Subscribe while it loads', async () => {
    await openPaywall((billing) => billing.holdCalls('getPrice'));

    expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('disables Subscribe while the store is unavailable', async () => {
    await openPaywall((billing) => billing.setStoreAvailable(false));

    expect(screen.getByText('The store is not answering')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('loads on Retry once the store is available', async () => {
    const billing = await openPaywall((fake) => fake.setStoreAvailable(false));
    billing.setStoreAvailable(true);

    await press('Retry');

    expect(screen.getByText('$4.99 a month')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('unlocks Premium and continues to the next route', async () => {
    await openPaywall();

    await press('Subscribe');

    expectUnlockedMachineDetail();
  });

  test('removes the paywall from the stack', async () => {
    await openPaywall();
    await press('Subscribe');

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
  });

  test('returns to the previous screen without a next route', async () => {
    await launchSignedIn();
    await openTab('Settings');
    await press(/Free plan/);

    await press('Subscribe');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText(/^Renews on Dec/)).toBeOnTheScreen();
  });

  test('disables Subscribe and Restore while in progress', async () => {
    await openPaywall((billing) => billing.holdCalls('subscribe'));

    await press('Subscribe');

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('unlocks Premium when it completes after the paywall was closed', async () => {
    const billing = await openPaywall();
    const releasePurchase = billing.holdCalls('subscribe');
    await press('Subscribe');
    await press('Close');

    await applyChange(releasePurchase);

    expect(screen.getAllByTestId('machine-card')).toHaveLength(2);
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase did not go through'],
  ])('that is %s shows "%s" and can be repeated', async (outcome, expectedNotice) => {
    await openPaywall((billing) => billing.setPurchaseOutcome(outcome));

    await press('Subscribe');

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeEnabled();
  });

  test('that is approved later continues to the next route', async () => {
    const billing = await openPaywall((fake) => fake.setPurchaseOutcome('pending'));
    await press('Subscribe');

    await applyChange(billing.approvePendingPurchase);

    expectUnlockedMachineDetail();
  });

  test('that is approved while Terms is open continues only after Back', async () => {
    const billing = await openPaywall((fake) => fake.setPurchaseOutcome('pending'));
    await press('Subscribe');
    await press('Terms');

    await applyChange(billing.approvePendingPurchase);
    expect(screen.getByText('The subscription')).toBeOnTheScreen();
    await press('Back');

    expectUnlockedMachineDetail();
  });
});

describe('a restore', () => {
  test('unlocks Premium and continues to the next route', async () => {
    await openPaywall((billing) => billing.addRestorablePurchase());

    await press('Restore purchases');

    expectUnlockedMachineDetail();
  });

  test('without a subscription replaces the purchase notice with "Nothing to restore"', async () => {
    await openPaywall((billing) => billing.setPurchaseOutcome('cancelled'));
    await press('Subscribe');

    await press('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
    expect(screen.queryByText('Purchase cancelled')).toBeNull();
  });

  test('that rejects does not claim that there is nothing to restore', async () => {
    const billing = await openPaywall();
    billing.setStoreAvailable(false);

    await press('Restore purchases');

    expect(screen.getByText('Restore did not finish')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});

describe('the legal screens', () => {
  test.each(['Terms', 'Privacy'])('%s opens from the paywall', async (name) => {
    await openPaywall();

    await press(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('are both reachable while signed out', async () => {
    await launchApp(createTestServices());

    await press('Privacy');
    await press('Read the terms of use');

    expect(screen.getByRole('heading', { name: 'Terms' })).toBeOnTheScreen();
  });
});
