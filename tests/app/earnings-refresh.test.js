import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRows,
  launchApp,
  openTab,
  press,
  pullToRefresh,
  setAirplaneMode,
  setAppState,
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
} from '../support/app/earnings';

const countRequests = ({ fakeMarketplace }) => fakeMarketplace.getRequests('earnings').length;

async function relaunchOffline(services, currentTime) {
  await setAirplaneMode(services, true);
  jest.setSystemTime(new Date(currentTime));
  await launchApp(services);
  await openDashboard();
}

describe('schedule', () => {
  test('a relaunch shows the cached figures without a request', async () => {
    const services = await openLoadedDashboard();

    await launchApp(services);
    await openTab('Earnings');

    expectSectionText('all-time', '$1,163.75');
    expect(countRequests(services)).toBe(0);
  });

  test('the refresh interval requests the 30 days and the month, but not earlier months', async () => {
    const services = await openLoadedDashboard();

    await advanceTime(4 * MINUTE_MS);
    expect(countRequests(services)).toBe(0);

    await advanceTime(2 * MINUTE_MS);
    expect(countRequests(services)).toBe(2);
  });

  test.each([
    ['on another tab', () => openTab('Settings')],
    ['in the background', () => setAppState('background')],
  ])('the month is not refreshed %s', async (_situation, leaveDashboard) => {
    const { fakeMarketplace } = await openLoadedDashboard();
    await leaveDashboard();

    await advanceTime(11 * MINUTE_MS);

    // The earnings widget requests the 30-day range on its own schedule.
    const dayCounts = fakeMarketplace
      .getRequests('earnings')
      .map(({ query }) => query.eday - query.sday + 1);
    expect(dayCounts.filter((dayCount) => dayCount !== 30)).toEqual([]);
  });

  test('the all-time total grows with the month although earlier months are cached', async () => {
    const { fakeMarketplace } = await openLoadedDashboard();
    fakeMarketplace.addAccount({
      apiKey: API_KEY,
      machines: buildMachineRows('rig-a', 'rig-b'),
      earnings: [...EARNINGS_ROWS, buildEarningsRow(1, '2026-11-18', { gpu_earn: 5000 })],
    });

    await pullToRefresh();
    await advanceRequests(2);

    expectSectionText('all-time', '$6,163.75');
    expect(fakeMarketplace.getRequests('earnings')).toHaveLength(2);
  });
});

describe('failures', () => {
  test('a failed month leaves the 30-day figures and shows a dash', async () => {
    const { fakeMarketplace } = await launchWithEarnings();
    await openTab('Earnings');
    fakeMarketplace.setFailure('earnings', 'serverError');

    await advanceRequests(2);

    expectSectionText('today', '$30.50');
    expect(getSection('month')).toHaveTextContent('Month to date—');
    expect(screen.getByText('Vast.ai is not responding')).toBeOnTheScreen();
  });

  test('an unreadable 30-day response leaves the month', async () => {
    const { fakeMarketplace } = await launchWithEarnings();
    fakeMarketplace.setFailure('earnings', 'htmlPage', { requestCount: 1 });

    await openDashboard();

    expect(getSection('today')).toHaveTextContent('Today—');
    expectSectionText('month', '$143.75');
  });

  test('a rate limit stops requests for 30 s and then recovers', async () => {
    const services = await launchWithEarnings();
    services.fakeMarketplace.setFailure('earnings', 'rateLimited', { requestCount: 1 });

    await openTab('Earnings');
    await advanceTime(29 * SECOND_MS);
    expect(screen.getByText('Too many requests')).toBeOnTheScreen();
    expect(screen.queryByText('$0.00')).toBeNull();
    expect(countRequests(services)).toBe(1);

    await advanceRequests(4);
    expectSectionText('all-time', '$1,163.75');
  });

  test('Retry does not wait for the backoff', async () => {
    const { fakeMarketplace } = await launchWithEarnings();
    fakeMarketplace.setFailure('earnings', 'serverError', { requestCount: 1 });
    await openDashboard();

    await press('Retry');

    expectSectionText('today', '$30.50');
  });

  test('a rejected key in an earnings response does not sign out', async () => {
    const { fakeMarketplace, keychain } = await launchWithEarnings();
    fakeMarketplace.setFailure('earnings', 'deletedKey');

    await openDashboard();

    expect(screen.getByRole('button', { name: 'Replace key' })).toBeOnTheScreen();
    expect(await keychain.readKey()).toBe(API_KEY);
  });

  test('a pending earnings request does not delay the fleet refresh', async () => {
    const { fakeMarketplace } = await launchWithEarnings();
    fakeMarketplace.holdResponses('earnings');
    await openDashboard();
    fakeMarketplace.clearRequests();

    await advanceTime(5 * MINUTE_MS);

    expect(fakeMarketplace.getRequests('machines')).toHaveLength(1);
  });

  test('offline, the cached figures stay under a banner with their time', async () => {
    const services = await openLoadedDashboard();

    await relaunchOffline(services, Date.now() + HOUR_MS);

    expectSectionText('month', '$143.75');
    expect(screen.getByText(/^Last updated /)).toBeOnTheScreen();
  });

  test('reconnecting loads the figures', async () => {
    const services = await launchWithEarnings();
    await setAirplaneMode(services, true);
    await openDashboard();

    await setAirplaneMode(services, false);
    await advanceRequests(3);

    expectSectionText('all-time', '$1,163.75');
  });
});

describe('a cache of an earlier range', () => {
  test('the total of an earlier day is not shown as that of today', async () => {
    const services = await openLoadedDashboard();

    await relaunchOffline(services, '2026-11-19T00:00:01Z');

    expect(getSection('today')).toHaveTextContent('Today—');
    expectSectionText('last-30', '30 days to Nov 18');
  });

  test('the projection keeps the day on which its data was fetched', async () => {
    const services = await openLoadedDashboard();

    await relaunchOffline(services, '2026-11-25T09:00:00Z');

    expectSectionText('projection', '$239.58From 18 of 30 days');
  });

  test('an earlier month is not shown as the month to date', async () => {
    const services = await openLoadedDashboard();

    await relaunchOffline(services, '2026-12-01T00:00:01Z');

    expect(getSection('month')).toHaveTextContent('Month to date—');
    expect(screen.queryByTestId('earnings-row')).toBeNull();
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
