import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { advanceTime, API_KEY, openTab, pullToRefresh } from '../support/app/driver';
import { launchRegistered } from '../support/app/monitoring';

async function rejectKey(pollStatus) {
  const services = await launchRegistered();
  services.notificationServer.setPollStatus(pollStatus);
  services.fakeMarketplace.setFailure('machines', 'unknownKey');
  await openTab('Fleet');
  await pullToRefresh();
  await advanceTime(12 * MINUTE_MS);
  return services;
}

test('the key and its alerts stay while the marketplace rejects every key', async () => {
  const { keychain, notificationServer } = await rejectKey({ isMarketplaceRejectingKeys: true });

  expect(await keychain.readKey()).toBe(API_KEY);
  expect(notificationServer.getRegisteredTokens()).toHaveLength(1);
  expect(screen.getByText('Vast.ai is not responding')).toBeOnTheScreen();
});

test('a key that the marketplace rejects alone is deleted', async () => {
  const { keychain } = await rejectKey({});

  expect(await keychain.readKey()).toBeNull();
});
