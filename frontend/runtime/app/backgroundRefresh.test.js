import { MACHINE_LIST_INTERVAL_MS, MINUTE_MS } from '@rackyield/core';
import { SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';
import { API_KEY, createTestServices } from '../../../tests/support/app/createTestServices';
import { runTimers } from '../../../tests/support/app/registrationRuntime';
import { createSignedInRuntime } from '../../../tests/support/app/widgetRuntime';
import { MIN_FLEET_AGE_MS, refreshInBackground, REQUEST_DEADLINE_MS } from './backgroundRefresh';
import { startFleetRefresh } from '@/runtime/fleet/fleetQuery';
import { createRuntimeLoader, loadRuntime } from './loadRuntime';
import { signOut } from '@/runtime/auth/authentication';

const CLOSED_DURATION_MS = 30 * MINUTE_MS;

const addLoader = (services) => ({ ...services, loadRuntime: createRuntimeLoader(services) });
const runTask = (services) => services.loadRuntime().then(refreshInBackground);

/** Returns the services of a new process, started `closedDurationMs` after the last machine list. */
async function createClosedApp({ closedDurationMs = CLOSED_DURATION_MS, ...options } = {}) {
  const { services } = await createSignedInRuntime(options);
  await jest.advanceTimersByTimeAsync(closedDurationMs - MACHINE_LIST_INTERVAL_MS);
  return addLoader(services);
}

const getAccount = ({ widgets }) => widgets.getLastSnapshot().account;
const countRequests = ({ fakeMarketplace }, endpointName) =>
  fakeMarketplace.getRequests(endpointName).length;

test('the widgets get the new fleet and the earnings', async () => {
  const services = await createClosedApp({ balance: 12.5 });
  services.fakeMarketplace.setOffline(API_KEY, 1);

  await runTask(services);

  expect(getAccount(services).fleet.machines[0].reading.status).toBe('offline');
  expect(getAccount(services).earnings.balance).toBe('$12.50');
});

test('the cache and the uptime sample are stored before it resolves', async () => {
  const services = await createClosedApp();
  const { multiSet } = services.storage;
  const storedKeys = [];
  services.storage.multiSet = async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await multiSet(entries);
    storedKeys.push(...entries.map(([key]) => key));
  };

  const keysAtCompletion = runTask(services).then(() => [...storedKeys]);
  await jest.advanceTimersByTimeAsync(REQUEST_DEADLINE_MS);

  expect(await keysAtCompletion).toEqual(
    expect.arrayContaining(['rackyield.cache.["machines"]', 'rackyield.uptime.2026-11-18']),
  );
});

test("a reorder made during the task's request is kept", async () => {
  const services = await createClosedApp();
  const releaseResponses = services.fakeMarketplace.holdResponses('machines');
  const refresh = runTask(services);
  await runTimers();

  (await services.loadRuntime()).stores.order.setState({ machineIds: ['2', '1'] });
  releaseResponses();
  await refresh;

  const nextLaunch = await loadRuntime(services);
  expect(nextLaunch.stores.order.getState().machineIds).toEqual(['2', '1']);
});

test("a sign-out during the task's request leaves no data", async () => {
  const services = await createClosedApp();
  const releaseResponses = services.fakeMarketplace.holdResponses();
  const refresh = runTask(services);
  await runTimers();

  await signOut(await services.loadRuntime());
  releaseResponses();
  await refresh;

  expect(services.widgets.getLastSnapshot()).toEqual(SIGNED_OUT_SNAPSHOT);
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('concurrent tasks share one request per endpoint', async () => {
  const services = await createClosedApp();

  await Promise.all([runTask(services), runTask(services)]);

  expect(countRequests(services, 'machines')).toBe(1);
  expect(countRequests(services, 'earnings')).toBe(1);
});

test.each([
  [MIN_FLEET_AGE_MS - 1, 0],
  [MIN_FLEET_AGE_MS, 1],
])('a fleet that is %i ms old causes %i requests', async (closedDurationMs, expectedCount) => {
  const services = await createClosedApp({ closedDurationMs });

  await runTask(services);

  expect(countRequests(services, 'machines')).toBe(expectedCount);
});

test('no request is sent during a backoff', async () => {
  const services = await createClosedApp();
  services.fakeMarketplace.setFailure('all', 'rateLimited');
  await runTask(services);
  services.fakeMarketplace.clearRequests();

  await runTask(services);

  expect(countRequests(services, 'all')).toBe(0);
});

test('failed requests leave the snapshot unchanged', async () => {
  const services = await createClosedApp();
  const previousAccount = getAccount(services);
  services.fakeMarketplace.setFailure('all', 'serverError');

  await runTask(services);

  expect(getAccount(services)).toEqual({ ...previousAccount, earnings: null });
});

test('a lapse locks the earnings without requesting them', async () => {
  const services = await createClosedApp();
  services.billing.lapse();

  await runTask(services);

  expect(getAccount(services).isPremium).toBe(false);
  expect(countRequests(services, 'earnings')).toBe(0);
});

test('an unavailable store keeps Premium', async () => {
  const services = await createClosedApp();
  services.billing.setStoreAvailable(false);

  await runTask(services);

  expect(getAccount(services).isPremium).toBe(true);
});

test('a key without billing permission is asked for earnings only once', async () => {
  const services = await createClosedApp({ permissions: ['machine_read'] });
  await runTask(services);
  await jest.advanceTimersByTimeAsync(CLOSED_DURATION_MS);

  await runTask(services);

  expect(getAccount(services).lacksBillingScope).toBe(true);
  expect(countRequests(services, 'earnings')).toBe(1);
});

test('a rejected key leaves the widgets signed in', async () => {
  const services = await createClosedApp({ isPremium: false });
  services.fakeMarketplace.revokeKey(API_KEY);

  await runTask(services);

  expect(getAccount(services).fleet.machineCount).toBe(2);
});

test('without a session the signed-out snapshot is published and nothing is requested', async () => {
  const services = addLoader(createTestServices());

  await runTask(services);

  expect(countRequests(services, 'all')).toBe(0);
  expect(services.widgets.getSnapshots()).toEqual([{ version: 1, account: null }]);
});

test('a locked keychain publishes nothing', async () => {
  const services = await createClosedApp();
  const previousSnapshots = services.widgets.getSnapshots();
  jest.spyOn(services.keychain, 'readKey').mockRejectedValue(new Error('The keychain is locked'));

  await runTask(services);
  await runTimers();

  expect(services.widgets.getSnapshots()).toEqual(previousSnapshots);
});

test('a keychain that was locked at launch is read again', async () => {
  const services = await createClosedApp();
  jest
    .spyOn(services.keychain, 'readKey')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  await services.loadRuntime();

  await runTask(services);

  expect(countRequests(services, 'machines')).toBe(1);
});

describe('when nothing answers', () => {
  async function refreshUntilDeadline(services) {
    const releaseResponses = services.fakeMarketplace.holdResponses();
    services.billing.holdCalls();
    const onCompletion = jest.fn();
    runTask(services).then(onCompletion);
    await jest.advanceTimersByTimeAsync(REQUEST_DEADLINE_MS);
    return { onCompletion, releaseResponses };
  }

  test('it resolves at the deadline', async () => {
    const { onCompletion } = await refreshUntilDeadline(await createClosedApp());

    expect(onCompletion).toHaveBeenCalled();
  });

  test('a response after the deadline is discarded', async () => {
    const services = await createClosedApp();
    const { fetchedAt } = getAccount(services).fleet;
    const { releaseResponses } = await refreshUntilDeadline(services);

    releaseResponses();
    await runTimers();

    expect(getAccount(services).fleet.fetchedAt).toBe(fetchedAt);
  });

  test("the running app's request continues after the deadline", async () => {
    const services = await createClosedApp();
    const runtime = await services.loadRuntime();
    services.fakeMarketplace.holdResponses();
    const [stopRefresh] = startFleetRefresh(runtime.stores.auth.getState().session);
    await refreshUntilDeadline(services);

    services.fakeMarketplace.releaseResponses();
    await runTimers();
    stopRefresh();

    expect(getAccount(services).fleet.fetchedAt).toBe(services.clock.now().toISOString());
  });
});
