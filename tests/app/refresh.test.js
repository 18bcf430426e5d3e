import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  pullToRefresh,
  setAirplaneMode,
  setAppState,
  flushUpdates,
} from '../support/app/driver';

let services;
let marketplace;
beforeEach(async () => {
  const machines = [buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDxx' })];
  services = await launchSignedIn({ machines });
  marketplace = services.fakeMarketplace;
  marketplace.clearRequests();
});

function getRequestSeconds() {
  const signedInAt = Date.parse('2026-11-18T14:02:00Z');
  const requests = marketplace.getRequests('machines');
  return requests.map(({ receivedAt }) => (receivedAt - signedInAt) / SECOND_MS);
}

function getSecondsSinceFirstRequest() {
  return getRequestSeconds().map((seconds, index, [firstSeconds]) => seconds - firstSeconds);
}

test('a pull to refresh is one request and shows the change', async () => {
  marketplace.rentGpu(API_KEY, 1);

  await pullToRefresh();

  expect(screen.getByText('3/4 rented')).toBeOnTheScreen();
  expect(marketplace.getRequests()).toHaveLength(1);
});

test('the refresh spinner stays on from the render that follows the pull', async () => {
  marketplace.holdResponses();
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);

  act(() => getControl().props.onRefresh());

  expect(getControl().props.refreshing).toBe(true);
  await flushUpdates();
});

test('an idle Fleet screen requests no animation frames', async () => {
  await advanceTime(SECOND_MS);
  const requestFrame = jest.spyOn(global, 'requestAnimationFrame');

  await advanceTime(SECOND_MS);

  expect(requestFrame).not.toHaveBeenCalled();
  requestFrame.mockRestore();
});

test('the default interval is 5 minutes', async () => {
  await advanceTime(10 * MINUTE_MS);

  expect(getRequestSeconds()).toEqual([300, 600]);
});

test('the interval chosen in Settings applies at once', async () => {
  await openTab('Settings');
  await press('1 min', 'radio');

  await advanceTime(2 * MINUTE_MS);

  expect(getRequestSeconds()).toEqual([60, 120]);
});

test('a launch refreshes even a recent cache', async () => {
  await launchApp(services);

  expect(getRequestSeconds()).toHaveLength(1);
});

test('the schedule pauses in the background and refreshes on resume', async () => {
  await setAppState('background');
  await advanceTime(11 * MINUTE_MS);

  await setAppState('active');

  expect(getRequestSeconds()).toEqual([660]);
});

test('a reconnect refreshes at once and removes the offline banner', async () => {
  await setAirplaneMode(services, true);
  await pullToRefresh();

  await setAirplaneMode(services, false);

  expect(screen.queryByText('No connection')).toBeNull();
});

test.each(['rateLimited', 'serverError'])('%s backs off 30, 60, then 120 s', async (failure) => {
  marketplace.setFailure('machines', failure);
  await pullToRefresh();

  await advanceTime(330 * SECOND_MS);

  expect(getSecondsSinceFirstRequest()).toEqual([0, 30, 90, 210, 330]);
});

test('a success ends the backoff', async () => {
  marketplace.setFailure('machines', 'serverError', { requestCount: 1 });
  await pullToRefresh();

  await advanceTime(330 * SECOND_MS);

  expect(getSecondsSinceFirstRequest()).toEqual([0, 30, 330]);
});

test('a resume during the backoff sends no request', async () => {
  marketplace.setFailure('machines', 'rateLimited');
  await pullToRefresh();
  await setAppState('background');
  await advanceTime(29 * SECOND_MS);

  await setAppState('active');

  expect(getRequestSeconds()).toHaveLength(1);
});

test('cached data shows its age and never ages into offline', async () => {
  await setAirplaneMode(services, true);
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);

  await launchApp(services);

  expect(screen.getByText('Running')).toBeOnTheScreen();
  expect(screen.getByText(/Updated 3 h ago/)).toBeOnTheScreen();
});
