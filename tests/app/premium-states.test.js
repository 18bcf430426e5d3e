import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRows,
  createTestServices,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  submitKey,
} from '../support/app/driver';

const SCOPE_WARNING = 'Your key cannot read earnings';
const getSubscribeButton = () => screen.getByRole('button', { name: 'Subscribe' });

async function openPaywall(planTitle = /Free plan/) {
  await openTab('Settings');
  await press(planTitle);
}

describe('a pending purchase', () => {
  async function restartWithPendingPurchase() {
    const services = await launchSignedIn();
    services.billing.setPurchaseOutcome('pending');
    await openPaywall();
    await press('Subscribe');
    await launchApp(services);
    return services;
  }

  test('is shown after a restart, and no second purchase can start', async () => {
    await restartWithPendingPurchase();

    await openPaywall(/Purchase pending/);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('that is never answered expires after a day', async () => {
    const services = await restartWithPendingPurchase();
    jest.setSystemTime(Date.now() + DAY_MS);
    await launchApp(services);

    await openPaywall();

    expect(getSubscribeButton()).toBeEnabled();
  });

  test('is not shown again when its subscription lapses', async () => {
    const { billing } = await restartWithPendingPurchase();
    await applyChange(billing.approvePendingPurchase);

    await applyChange(billing.lapse);
    await openTab('Settings');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});

describe('while the store is down', () => {
  test.each(['Fleet', 'Settings', 'Earnings', 'Alerts'])(
    '%s does not call a subscriber free',
    async (tab) => {
      const services = createTestServices({
        isPremium: true,
        machines: buildMachineRows('a', 'b'),
      });
      services.billing.setStoreAvailable(false);
      await launchApp(services);
      await submitKey(API_KEY);

      await openTab(tab);

      expect(screen.getByText('Plan not confirmed')).toBeOnTheScreen();
      expect(screen.queryByText(/Free plan|Unlock with Premium/)).toBeNull();
    },
  );

  test('a cancelled subscription ends in Settings when it ends on the widgets', async () => {
    const { billing, widgets } = await launchSignedIn({ isPremium: true });
    await applyChange(billing.cancelRenewal);
    billing.setStoreAvailable(false);
    await openTab('Settings');

    jest.setSystemTime(new Date(widgets.getLastSnapshot().account.premiumEndsAt));
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(widgets.getLastSnapshot().account.isPremium).toBe(false);
  });
});

test.each([
  [['machine_read'], true],
  [['machine_read', 'billing_read'], false],
])('the paywall’s warning for a key with %j is %s', async (permissions, isShown) => {
  await launchSignedIn({ permissions });

  await openPaywall();

  expect(screen.queryByText(SCOPE_WARNING) !== null).toBe(isShown);
});
