import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRows,
  createTestServices,
  launchApp,
  openTab,
  press,
  pullToRefresh,
  setAirplaneMode,
  setAppState,
  submitKey,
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

const countRequests = ({ fakeMarketplace }) => fakeMarketplace.getRequests('earnings').length;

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

    await advanceTime(3 * MINUTE_MS);
    expect(countRequests(services)).toBe(0);

    await advanceTime(3 * MINUTE_MS);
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
    fakeMarketplace.setFailure('earnings', 'serverError');

    await openDashboard();

    expectSectionText('today', '$30.50');
    expect(getSection('month')).toHaveTextContent('Month to date—');
    expect(screen.getByText('Vast.ai is not responding')).toBeOnTheScreen();
  });

  test('an unreadable 30-day response leaves the month', async () => {
    const machines = buildMachineRows('rig-a', 'rig-b');
    const services = createTestServices({ isPremium: true, machines, earnings: EARNINGS_ROWS });
    // Fleet makes the first request for the 30 days, and the dashboard the second.
    services.fakeMarketplace.setFailure('earnings', 'htmlPage', { requestCount: 2 });
    await launchApp(services);
    await submitKey(API_KEY);

    await openDashboard();

    expect(getSection('balance')).toHaveTextContent('Balance—');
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

    await setAirplaneMode(services, true);
    await reopenEarnings(services, Date.now() + HOUR_MS);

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
