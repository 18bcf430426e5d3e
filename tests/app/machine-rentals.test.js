import { DAY_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openMachine,
  press,
  pullToRefresh,
} from '../support/app/driver';

const getSeconds = (month, day) => new Date(2026, month - 1, day, 12).getTime() / SECOND_MS;
const buildRow = (fields) =>
  buildMachineRow({
    id: 7,
    hostname: 'rig-a',
    slots: 'DRxx',
    listed_gpu_cost: 0.38,
    client_end_date: getSeconds(12, 13),
    ...fields,
  });

async function launchOnMachine(fields, failureName) {
  const services = await launchSignedIn({ machines: [buildRow(fields)] });
  if (failureName) services.fakeMarketplace.setFailure('contracts', failureName);
  await openMachine('rig-a');
  return services;
}

test('Rentals says when the last contract ends', async () => {
  await launchOnMachine();

  expect(screen.getByText('Free from Dec 13, 12:00')).toBeOnTheScreen();
  expect(screen.getByText(/^The last contract ends in 25 days\./)).toBeOnTheScreen();
});

test.each([
  [{ end_date: getSeconds(12, 20) }, 'New rentals can run to Dec 20, when the listing ends.'],
  [{ end_date: getSeconds(12, 1) }, 'The listing ends on Dec 1, so no new rental runs longer.'],
  [
    { end_date: getSeconds(11, 24), duration: 604800 },
    'renews itself, so new rentals can run longer.',
  ],
  [{ end_date: null }, 'The listing has no end date, so new rentals can run longer.'],
  [{ listed: false }, 'It is not listed, so no new rental can start.'],
])('with %j it says "%s"', async (fields, expectedText) => {
  await launchOnMachine(fields);

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('an omitted end_date is not stated as a listing without an end', async () => {
  await launchOnMachine({ end_date: undefined });

  expect(screen.getByText('The last contract ends in 25 days.')).toBeOnTheScreen();
});

test('each contract is listed, also a stopped one that holds storage', async () => {
  await launchOnMachine({ current_rentals_resident: 3 });

  expect(screen.getByText('1 GPU on demand at $0.41')).toBeOnTheScreen();
  expect(screen.getByText('1 GPU reserved at $0.34')).toBeOnTheScreen();
  expect(screen.getByText('Stopped, storage only')).toBeOnTheScreen();
  expect(screen.getByText(/^Until \w+ \d+ · 400 GB$/)).toBeOnTheScreen();
});

test('a rented GPU’s tile has its locked price and type', async () => {
  await launchOnMachine();

  expect(screen.getByText('$0.34')).toBeOnTheScreen();
  expect(screen.getByText('Reserved')).toBeOnTheScreen();
});

test('a tile shows nothing for an unknown temperature', async () => {
  await launchOnMachine();

  expect(screen.queryByText('—')).toBeNull();
});

test.each(['rateLimited', 'htmlPage', 'deletedKey'])(
  'after %s the card has what the machine list says',
  async (failureName) => {
    await launchOnMachine({}, failureName);

    expect(screen.getByText('Free from Dec 13, 12:00')).toBeOnTheScreen();
    expect(screen.getByText('1 GPU reserved')).toBeOnTheScreen();
    expect(screen.getByText(/prices and end dates did not load/)).toBeOnTheScreen();
  },
);

test('Retry requests the contracts again during a backoff', async () => {
  const { fakeMarketplace } = await launchOnMachine({}, 'badGateway');
  fakeMarketplace.clearFailure('contracts');

  await press('Retry');
  await advanceTime(3 * SECOND_MS);

  expect(screen.getByText('1 GPU reserved at $0.34')).toBeOnTheScreen();
});

test('pull to refresh requests the contracts again', async () => {
  const { fakeMarketplace } = await launchOnMachine({}, 'badGateway');
  fakeMarketplace.clearFailure('contracts');

  await pullToRefresh();

  expect(screen.getByText('1 GPU reserved at $0.34')).toBeOnTheScreen();
});

test('an ended rental’s contract goes with the refresh that shows its GPU free', async () => {
  const { fakeMarketplace } = await launchOnMachine();
  fakeMarketplace.setFailure('contracts', 'badGateway');
  fakeMarketplace.freeGpu(API_KEY, 7, 0);

  await pullToRefresh();

  expect(screen.queryByText('1 GPU on demand at $0.41')).toBeNull();
});

test('a machine without rentals is free now, and costs no request', async () => {
  const { fakeMarketplace } = await launchOnMachine({ slots: 'xx', client_end_date: null });

  expect(screen.getByText('Free now')).toBeOnTheScreen();
  expect(fakeMarketplace.getRequests('contracts')).toEqual([]);
});

test('two machines opened in quick succession stay within the rate limit', async () => {
  const machines = [buildRow(), buildRow({ id: 8, hostname: 'rig-b' })];
  const { fakeMarketplace } = await launchSignedIn({ isPremium: true, machines });
  await openMachine('rig-a');
  await press('Back');

  await openMachine('rig-b');
  await advanceTime(3 * SECOND_MS);

  expect(fakeMarketplace.getRequests('contracts').map(({ status }) => status)).toEqual([200, 200]);
});

test('a cached machine shows its age while the refresh hangs', async () => {
  const services = await launchSignedIn({ machines: [buildRow()] });
  services.fakeMarketplace.holdResponses();
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await launchApp(services);
  await openMachine('rig-a');

  expect(screen.getByText(/#7\s+Updated 3 d ago$/)).toBeOnTheScreen();
});

test('a long hostname is shown without a line limit', async () => {
  const hostname = `frankfurt-${'rack-'.repeat(20)}07`;
  await launchSignedIn({ machines: [buildRow({ hostname })] });

  await openMachine(hostname);

  expect(screen.getAllByText(hostname).map(({ props }) => props.numberOfLines)).toContain(
    undefined,
  );
});
