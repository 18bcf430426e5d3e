import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchApp,
  openMachine,
  press,
  setAirplaneMode,
} from '../support/app/driver';
import {
  advanceRequests,
  buildEarningsRow,
  EARNINGS_ROWS,
  expectSectionText,
  getSection,
  launchWithEarnings,
  openDashboard,
  openLoadedDashboard,
  reopenEarnings,
} from '../support/app/earnings';

const getMachineCard = () => screen.getByTestId('machine-earnings');

async function reopenOffline(services, currentTime) {
  await setAirplaneMode(services, true);
  await reopenEarnings(services, currentTime);
  await advanceRequests(3);
}

describe('opened on December 20 and again on January 11', () => {
  async function reopenWithSecondRequestRefused() {
    const services = await openLoadedDashboard({
      currentTime: '2026-12-20T12:00:00Z',
      earnings: [
        buildEarningsRow(1, '2026-11-10', { gpu_earn: 120000 }),
        buildEarningsRow(1, '2026-12-10', { gpu_earn: 4620.59 }),
        buildEarningsRow(1, '2026-12-28', { gpu_earn: 3000 }),
        buildEarningsRow(1, '2027-01-05', { gpu_earn: 3862.04 }),
      ],
    });
    await reopenEarnings(services, '2027-01-11T12:00:00Z');
    services.fakeMarketplace.setFailure('earnings', 'rateLimited', { requestCount: 1 });
    await advanceRequests(3);
  }

  test('a 429 on the second request leaves all time as a dash', async () => {
    await reopenWithSecondRequestRefused();

    expect(getSection('all-time')).toHaveTextContent('All time—');
  });

  test('all time is complete after the backoff', async () => {
    await reopenWithSecondRequestRefused();

    await advanceRequests(20);

    expect(getSection('all-time')).toHaveTextContent('All time$131,482.63');
  });
});

test('a month that background refresh did not renew shows its own age', async () => {
  const services = await openLoadedDashboard();
  screen.unmount();
  jest.setSystemTime(new Date('2026-11-26T15:00:00Z'));
  await refreshInBackground(await loadRuntime(services));
  services.fakeMarketplace.setFailure('earnings', 'serverError');

  await reopenEarnings(services, '2026-11-26T15:15:30Z');

  expect(screen.getByText('Updated 15 min ago · days are UTC')).toBeOnTheScreen();
  expect(getSection('month')).toHaveTextContent('Month to date$143.758 d ago');
  expect(getSection('all-time')).toHaveTextContent('All time$1,163.758 d ago');
  expectSectionText('projection', 'Updated 8 d ago');
});

describe('Machine Detail with a month cached two days ago', () => {
  async function relaunchWithNewMachine(breakMarketplace) {
    const services = await openLoadedDashboard();
    services.fakeMarketplace.addMachine(API_KEY, buildMachineRow({ id: 3, hostname: 'rig-c' }));
    breakMarketplace(services.fakeMarketplace);
    screen.unmount();
    jest.setSystemTime(new Date('2026-11-20T15:00:00Z'));
    await launchApp(services);
  }

  test('a machine added since shows a dash during a 429', async () => {
    await relaunchWithNewMachine((fake) => fake.setFailure('earnings', 'rateLimited'));

    await openMachine('rig-c', 'Money');

    expect(getMachineCard()).toHaveTextContent(/^Earned this month—Too many requests/);
  });

  test('a machine added since shows no amount while the request hangs', async () => {
    await relaunchWithNewMachine((fake) => fake.holdResponses('earnings'));

    await openMachine('rig-c', 'Money');

    expect(getMachineCard()).not.toHaveTextContent(/\$/);
  });

  test('an old figure shows its age while the request hangs', async () => {
    await relaunchWithNewMachine((fake) => fake.holdResponses('earnings'));

    await openMachine('rig-b', 'Money');

    expect(getMachineCard()).toHaveTextContent(/^Earned this month\$30\.50.*Updated 2 d ago$/);
  });
});

describe('a cache of an earlier range', () => {
  test('the total of an earlier day is not shown as that of today', async () => {
    await reopenOffline(await openLoadedDashboard(), '2026-11-19T00:00:01Z');

    expect(getSection('today')).toHaveTextContent('Today—');
    expectSectionText('period', '$163.75to Nov 18, 2026');
  });

  test('the projection keeps the day on which its data was fetched', async () => {
    await reopenOffline(await openLoadedDashboard(), '2026-11-25T09:00:00Z');

    expectSectionText('projection', '$239.58From 18 of 30 days');
  });

  test('an earlier month is not shown as the month to date', async () => {
    await reopenOffline(await openLoadedDashboard(), '2026-12-01T00:00:01Z');

    expect(getSection('month')).toHaveTextContent('Month to date—');
  });

  test('an open dashboard drops today at midnight although the request hangs', async () => {
    const { fakeMarketplace } = await openLoadedDashboard({ currentTime: '2026-11-18T23:59:30Z' });
    fakeMarketplace.holdResponses('earnings');

    await advanceTime(Date.parse('2026-11-19T00:00:01Z') - Date.now());

    expect(getSection('today')).not.toHaveTextContent(/\$/);
  });

  test('an open dashboard moves to the new month at UTC midnight', async () => {
    await openLoadedDashboard({
      currentTime: '2026-11-30T23:59:30Z',
      earnings: [...EARNINGS_ROWS, buildEarningsRow(1, '2026-12-01', { gpu_earn: 2 })],
    });

    await advanceTime(MINUTE_MS);
    await advanceRequests(4);

    expectSectionText('today', '$2.00');
    expectSectionText('month', '$2.00');
    expectSectionText('all-time', '$1,165.75');
  });
});

describe('a 401 page without a message', () => {
  async function openWithBare401() {
    const { fakeMarketplace } = await launchWithEarnings();
    fakeMarketplace.setFailure('earnings', 'unauthorized', { requestCount: 1 });
    await openDashboard();
  }

  test('does not blame the key', async () => {
    await openWithBare401();

    expect(screen.getByText('Vast.ai refused the request')).toBeOnTheScreen();
    expect(screen.queryByText(/key/i)).toBeNull();
  });

  test('can be retried', async () => {
    await openWithBare401();

    await press('Retry');

    expectSectionText('balance', '$55.50');
  });
});
