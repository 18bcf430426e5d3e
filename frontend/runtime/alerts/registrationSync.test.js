import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { focusManager } from '@tanstack/react-query';
import { addMutes } from '@/domain/alerts/mutes';
import { API_KEY } from '../../../tests/support/app/createTestServices';
import {
  getSession,
  launchPremiumRuntime,
  launchRegisteredRuntime,
  launchRuntime,
  resumeRuntime,
  runTimers,
  saveOfflineAlert,
  stopRuntime,
} from '../../../tests/support/app/registrationRuntime';
import { connectKey, signOut } from '@/runtime/auth/authentication';

const SYNC_INTERVAL_MS = 20 * SECOND_MS;
const getRequest = ({ services }) => services.notificationServer.getStoredRegistration();
const countPuts = ({ services }) => services.notificationServer.getCalls('putRegistration').length;
const getStatus = (runtime) => getSession(runtime).registration.statusStore.getState();

function muteMachine(runtime, machineId, durationMs) {
  return getSession(runtime).registration.save((saved) =>
    addMutes(saved, { machineIds: [machineId], durationMs }, new Date()),
  );
}

afterEach(() => {
  stopRuntime();
  jest.restoreAllMocks();
});

test('a user who never saved alerts sends nothing to the server', async () => {
  const runtime = await launchPremiumRuntime();

  await runTimers(5 * MINUTE_MS);
  await resumeRuntime();
  await signOut(runtime);
  await runTimers();

  expect(runtime.services.notificationServer.getCalls()).toEqual([]);
});

test('the API key is not written to storage', async () => {
  const { storage } = (await launchRegisteredRuntime()).services;

  const contents = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));

  expect(contents).toContain('registeredInputs');
  expect(contents).not.toContain(API_KEY);
});

test('unchanged inputs are not registered again, also after a restart', async () => {
  const runtime = await launchRuntime((await launchRegisteredRuntime()).services);

  await runTimers(5 * MINUTE_MS);

  expect(countPuts(runtime)).toBe(1);
  expect(getStatus(runtime).failure).toBeNull();
});

describe('registering again', () => {
  test('follows a new push token', async () => {
    const runtime = await launchRegisteredRuntime();

    const pushToken = runtime.services.pushGateway.rotateToken();
    await runTimers();

    expect(getRequest(runtime).pushToken).toBe(pushToken);
  });

  test('follows a push token that changed while the app was closed', async () => {
    const { services } = await launchRegisteredRuntime();
    stopRuntime();
    const pushToken = services.pushGateway.rotateToken();

    const runtime = await launchRuntime(services);

    expect(getRequest(runtime).pushToken).toBe(pushToken);
  });

  test('follows a replaced key', async () => {
    const runtime = await launchRegisteredRuntime();
    runtime.services.fakeMarketplace.addKey(API_KEY, 'second-key');
    await runTimers(SECOND_MS);

    await connectKey(runtime, 'second-key');
    await runTimers();

    expect(getRequest(runtime).apiKey).toBe('second-key');
    expect(runtime.services.notificationServer.getCalls('deleteRegistration')).toEqual([]);
  });

  test('follows a new proof of purchase', async () => {
    const runtime = await launchRegisteredRuntime();
    const proof = { store: 'play_store', purchaseToken: 'renewed' };

    runtime.stores.plan.setState(({ entitlement }) => ({ entitlement: { ...entitlement, proof } }));
    await runTimers();

    expect(getRequest(runtime).proofOfPurchase).toEqual(proof);
  });

  test('follows a new time zone', async () => {
    const runtime = await launchRegisteredRuntime();
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ timeZone: 'Pacific/Chatham' });

    await resumeRuntime();

    expect(getRequest(runtime).alertSettings.timeZone).toBe('Pacific/Chatham');
  });

  test('restores a registration that the server no longer has', async () => {
    const runtime = await launchRegisteredRuntime();
    runtime.services.notificationServer.dropRegistrations();

    await runTimers(SYNC_INTERVAL_MS);

    expect(getRequest(runtime).alertSettings.offline).toBe(true);
  });

  test('restores the saved settings when the server holds others', async () => {
    const runtime = await launchRegisteredRuntime();
    const request = getRequest(runtime);
    request.alertSettings = { ...request.alertSettings, offline: false };

    await runTimers(SYNC_INTERVAL_MS);

    expect(getRequest(runtime).alertSettings.offline).toBe(true);
  });

  test('re-enables a push token that the server disabled', async () => {
    const runtime = await launchRegisteredRuntime();
    runtime.services.notificationServer.setPollStatus({ deliveryError: 'invalid_token' });

    await runTimers(SYNC_INTERVAL_MS);

    expect(countPuts(runtime)).toBe(2);
    expect(getStatus(runtime).deliveryError).toBeNull();
  });

  test('does not hide a push token that is disabled a second time', async () => {
    const runtime = await launchRegisteredRuntime();
    const { notificationServer } = runtime.services;
    notificationServer.setPollStatus({ deliveryError: 'invalid_token' });
    await runTimers(SYNC_INTERVAL_MS);

    notificationServer.setPollStatus({ deliveryError: 'invalid_token' });
    await runTimers(SYNC_INTERVAL_MS);

    expect(getStatus(runtime).deliveryError).toBe('invalid_token');
  });
});

describe('retrying', () => {
  async function failTokenChange(failure) {
    const runtime = await launchRegisteredRuntime();
    runtime.services.notificationServer.setFailure('all', failure);
    runtime.services.pushGateway.rotateToken();
    await runTimers();
    return runtime;
  }

  test.each([
    [30 * SECOND_MS - 1, 2],
    [30 * SECOND_MS, 3],
    [90 * SECOND_MS - 1, 3],
    [90 * SECOND_MS, 4],
  ])('%i ms after a server error, %i PUTs have been sent', async (elapsedMs, expectedCount) => {
    const runtime = await failTokenChange({ code: 'internal_error', status: 500 });

    await runTimers(elapsedMs);

    expect(countPuts(runtime)).toBe(expectedCount);
  });

  test('a resume does not cut short the backoff after a server error', async () => {
    const runtime = await failTokenChange({ code: 'internal_error', status: 500 });

    await resumeRuntime();

    expect(countPuts(runtime)).toBe(2);
  });

  test('a reconnect repeats a request that got no response', async () => {
    const runtime = await failTokenChange({ code: 'unreachable' });
    const { network, notificationServer, pushGateway } = runtime.services;
    network.setConnected(false);
    notificationServer.clearFailures();

    network.setConnected(true);
    await runTimers();

    expect(getRequest(runtime).pushToken).toBe(pushGateway.getState().pushToken);
  });

  test('no request is sent in the background', async () => {
    const runtime = await launchRegisteredRuntime();

    focusManager.setFocused(false);
    await runTimers(5 * MINUTE_MS);

    expect(runtime.services.notificationServer.getCalls('getRegistration')).toEqual([]);
  });

  test('the registered push token is used while the push service is unavailable', async () => {
    const { services } = await launchRegisteredRuntime();
    services.pushGateway.setTokenAvailable(false);

    const runtime = await launchRuntime(services);

    expect(getStatus(runtime).failure).toBeNull();
  });
});

describe('saving', () => {
  test('concurrent changes both reach the server', async () => {
    const runtime = await launchRegisteredRuntime();

    await Promise.all([
      muteMachine(runtime, '1', null),
      getSession(runtime).registration.save((saved) => ({ ...saved, rented: true })),
    ]);

    expect(getRequest(runtime).alertSettings).toMatchObject({
      rented: true,
      mutes: [{ machineId: '1', until: null }],
    });
  });

  test('drops an expired mute', async () => {
    const runtime = await launchRegisteredRuntime();
    await muteMachine(runtime, '1', HOUR_MS);
    jest.setSystemTime(Date.now() + HOUR_MS);

    await saveOfflineAlert(runtime);

    expect(getRequest(runtime).alertSettings.mutes).toEqual([]);
  });
});

test.each(['events', 'problems'])('a foreground push invalidates the %s queries', async (name) => {
  const { queryClient, services } = getSession(await launchRegisteredRuntime());
  queryClient.setQueryData([name, '1'], {});

  services.pushGateway.emitMessage({ title: '', body: '', data: { kind: 'rented' } });

  expect(queryClient.getQueryState([name, '1']).isInvalidated).toBe(true);
});
