import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { buildProfitRow, launchOnMachine } from '../support/app/costs';
import {
  advanceTime,
  API_KEY,
  createTestServices,
  launchApp,
  openMachine,
  press,
  submitKey,
} from '../support/app/driver';

const MACHINES = [buildProfitRow(1, 'rig-a'), buildProfitRow(2, 'rig-b', { gpu_name: 'L40S' })];

async function openMachineWithFailure(failureName) {
  const services = createTestServices({ isPremium: true, machines: MACHINES });
  services.fakeMarketplace.setFailure('metrics', failureName);
  await launchApp(services);
  await submitKey(API_KEY);
  await openMachine('rig-a', 'Money');
  return services;
}

test('shows the published figures beside the price of the machine', async () => {
  await launchOnMachine();

  for (const text of ['$0.28', '$0.37', '$0.55', '83% in use', 'Your price $0.38', /its fee/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('one request serves every machine', async () => {
  const { fakeMarketplace } = await launchOnMachine({ machines: MACHINES });
  await press('Back');
  await advanceTime(14 * MINUTE_MS);
  await openMachine('rig-b', 'Money');

  expect(screen.getByText('L40S market')).toBeOnTheScreen();
  expect(fakeMarketplace.getRequests('metrics')).toHaveLength(1);
});

test('is omitted for an unknown model', async () => {
  await launchOnMachine({ machines: [buildProfitRow(1, 'rig-a', { gpu_name: 'GTX 1070' })] });

  expect(screen.queryByText('Median')).toBeNull();
});

test('is not requested on the free plan', async () => {
  const { fakeMarketplace } = await launchOnMachine({ isPremium: false });

  expect(fakeMarketplace.getRequests('metrics')).toHaveLength(0);
});

test.each(['deletedKey', 'unauthorized', 'htmlPage', 'connectionDropped'])(
  'is omitted after %s, and the user stays signed in',
  async (failureName) => {
    const { keychain } = await openMachineWithFailure(failureName);

    expect(screen.queryByText('Median')).toBeNull();
    expect(screen.getByText('Change price on Vast.ai')).toBeOnTheScreen();
    expect(await keychain.readKey()).toBe(API_KEY);
  },
);

test.each([
  [29, 1],
  [30, 2],
])('a visit %d s after a rate limit makes %d requests in all', async (seconds, expectedCount) => {
  const { fakeMarketplace } = await openMachineWithFailure('rateLimited');
  await press('Back');
  await advanceTime(seconds * SECOND_MS);
  await openMachine('rig-b', 'Money');

  expect(fakeMarketplace.getRequests('metrics')).toHaveLength(expectedCount);
});

test('outdated figures are omitted when their refresh fails', async () => {
  const { fakeMarketplace } = await launchOnMachine();
  fakeMarketplace.setFailure('metrics', 'serverError');
  await advanceTime(15 * MINUTE_MS + SECOND_MS);

  expect(screen.queryByText('Median')).toBeNull();
});
