import { DAY_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { launchWithSavedAlerts } from '../support/app/alerts';
import {
  advanceTime,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  pullToRefresh,
} from '../support/app/driver';
import {
  OTHER_ACCOUNT_KEY,
  replaceKey,
  saveOfflineAlert,
  stopChecking,
} from '../support/app/history';

const MACHINES = [
  buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDDx', listed_gpu_cost: 0.38 }),
  buildMachineRow({ id: 2, hostname: 'rig-b', slots: 'Dxxx', listed_gpu_cost: 0.42 }),
  buildMachineRow({ id: 3, hostname: 'rig-c', slots: 'DD', gpu_name: 'L40S' }),
];
const OPTIONS = { isPremium: true, machines: MACHINES };

async function openPricing() {
  await openTab('Earnings');
  await press('Pricing', 'radio');
}

const getModelCard = (gpuName) => screen.getByRole('button', { name: new RegExp(`^${gpuName}`) });

test('a model’s card has the host’s prices and present occupancy beside the market’s', async () => {
  await launchSignedIn(OPTIONS);

  await openPricing();

  expect(getModelCard('RTX 4090')).toHaveTextContent(
    /You ask\$0\.38–0\.42Market median\$0\.37You rented now50%Market rented83%/,
  );
});

test('occupancy comes from the server’s history when it has some', async () => {
  const { notificationServer } = await launchWithSavedAlerts(OPTIONS);
  notificationServer.addHistory([MACHINES[0]], Date.now() - 2 * DAY_MS, Date.now());

  await openPricing();

  expect(getModelCard('RTX 4090')).toHaveTextContent(/You rented over 3 days75%/);
});

test('one request serves every model', async () => {
  const { fakeMarketplace } = await launchSignedIn(OPTIONS);

  await openPricing();

  const requests = fakeMarketplace.getRequests('marketHistory');
  expect(requests.map(({ query }) => query.gpu_name)).toEqual(['L40S,RTX 4090']);
});

test('a card opens that model’s machines', async () => {
  await launchSignedIn(OPTIONS);
  await openPricing();

  await press(/^L40S/);

  expect(screen.getAllByText(/^rig-/).map(({ props }) => props.children)).toEqual(['rig-c']);
});

test('a failed request leaves the host’s own figures', async () => {
  const { fakeMarketplace } = await launchSignedIn(OPTIONS);
  fakeMarketplace.setFailure('marketHistory', 'rateLimited');

  await openPricing();

  expect(screen.getByText('Market figures did not load')).toBeOnTheScreen();
  expect(getModelCard('RTX 4090')).toHaveTextContent(/\$0\.38–0\.42Market median—/);
});

test('stored market figures are shown with their age', async () => {
  const services = await launchSignedIn(OPTIONS);
  await openPricing();
  services.fakeMarketplace.setFailure('marketHistory', 'connectionDropped');
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await launchApp(services);
  await openPricing();

  expect(screen.getByText(/Market updated 3 d ago/)).toBeOnTheScreen();
});

test('a key without billing permission can compare prices', async () => {
  await launchSignedIn({ ...OPTIONS, permissions: ['machine_read'] });

  await openPricing();

  expect(getModelCard('L40S')).toHaveTextContent(/Market median\$0\.74/);
});

test('pull to refresh ends the backoff of a failed request', async () => {
  const { fakeMarketplace } = await launchSignedIn(OPTIONS);
  fakeMarketplace.setFailure('marketHistory', 'badGateway', { requestCount: 1 });
  await openPricing();

  await pullToRefresh();
  await advanceTime(5 * SECOND_MS);

  expect(getModelCard('L40S')).toHaveTextContent(/Market median\$0\.74/);
});

describe('the stored occupancy', () => {
  async function launchWithStoredOccupancy() {
    const services = await launchWithSavedAlerts(OPTIONS);
    services.notificationServer.addHistory([MACHINES[0]], Date.now() - 2 * DAY_MS, Date.now());
    await openPricing();
    return services;
  }

  test('is not shown for another account’s key', async () => {
    const { fakeMarketplace, notificationServer } = await launchWithStoredOccupancy();
    const machines = [buildMachineRow({ id: 9, slots: 'Dxxx' })];
    fakeMarketplace.addAccount({ apiKey: OTHER_ACCOUNT_KEY, machines });
    notificationServer.setUnreachable('getHistory');

    await replaceKey(OTHER_ACCOUNT_KEY);
    await openPricing();

    expect(getModelCard('RTX 4090')).toHaveTextContent(/You rented now25%/);
  });

  test('is erased by Stop checking', async () => {
    await launchWithStoredOccupancy();

    await stopChecking();
    await saveOfflineAlert();
    await openPricing();

    expect(getModelCard('RTX 4090')).toHaveTextContent(/You rented now50%/);
  });
});
