import { SECOND_MS } from '@rackyield/core';
import {
  advanceTime,
  applyChange,
  launchSignedIn,
  openTab,
  pullToRefresh,
} from '../support/app/driver';

// The fake's header is `Retry-After: 90`.
async function receiveRetryAfter(endpointName, tabName) {
  const services = await launchSignedIn({ isPremium: true });
  await openTab(tabName);
  await advanceTime(30 * SECOND_MS);
  services.fakeMarketplace.setFailure(endpointName, 'rateLimitedWithRetryAfter');
  await pullToRefresh();
  await advanceTime(60 * SECOND_MS);
  services.fakeMarketplace.clearRequests();
  return services;
}

test.each([
  ['machines', 'Fleet'],
  ['earnings', 'Earnings'],
])('a pull to refresh sends no %s request before Retry-After', async (endpointName, tabName) => {
  const { fakeMarketplace } = await receiveRetryAfter(endpointName, tabName);

  await pullToRefresh();

  expect(fakeMarketplace.getRequests(endpointName)).toEqual([]);
});

test('a foreground push sends no request before Retry-After', async () => {
  const { fakeMarketplace, pushGateway } = await receiveRetryAfter('machines', 'Fleet');

  await applyChange(() => pushGateway.emitMessage({ data: { kind: 'rented' } }));

  expect(fakeMarketplace.getRequests('machines')).toEqual([]);
});

test('the fleet is requested as soon as Retry-After has passed', async () => {
  const { fakeMarketplace } = await receiveRetryAfter('machines', 'Fleet');

  await advanceTime(30 * SECOND_MS);

  expect(fakeMarketplace.getRequests('machines')).toHaveLength(1);
});
