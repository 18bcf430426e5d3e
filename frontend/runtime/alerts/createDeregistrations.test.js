import { MACHINE_LIST_INTERVAL_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { NotificationServerError } from '@/services/NotificationServerError';
import { selectPendingDeletionCount } from '@/stores/storeDefinitions';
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
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { connectKey, signOut } from '@/runtime/auth/authentication';
import { stopChecking } from './stopChecking';

const countRegistrations = ({ services }) =>
  services.notificationServer.getRegisteredTokens().length;
const getServerSettings = ({ services }) =>
  services.notificationServer.getStoredRegistration()?.alertSettings;

async function rejectKey(runtime) {
  runtime.services.fakeMarketplace.revokeKey(API_KEY);
  refreshFleet(getSession(runtime));
  await runTimers(MACHINE_LIST_INTERVAL_MS);
}

async function endPremium({ services }) {
  services.billing.lapse();
  await runTimers();
}

async function restartPremium({ services }) {
  services.billing.grantPremium();
  await runTimers();
}

afterEach(stopRuntime);

describe.each([
  ['sign-out', signOut],
  ['a rejected key', rejectKey],
  ['a downgrade', endPremium],
])('%s', (_name, endRegistration) => {
  test('deletes the registration', async () => {
    const runtime = await launchRegisteredRuntime();

    await endRegistration(runtime);
    await runTimers();

    expect(countRegistrations(runtime)).toBe(0);
    expect(runtime.stores.alerts.getState().isRegistered).toBe(false);
  });

  test('deletes it at a later launch if the server was unreachable', async () => {
    const runtime = await launchRegisteredRuntime();
    runtime.services.notificationServer.setUnreachable();
    await endRegistration(runtime);
    await runTimers();
    expect(countRegistrations(runtime)).toBe(1);
    runtime.services.notificationServer.clearFailures();

    const nextRuntime = await launchRuntime(runtime.services);

    expect(countRegistrations(nextRuntime)).toBe(0);
    expect(selectPendingDeletionCount(nextRuntime.stores.deregistrations.getState())).toBe(0);
  });

  test('deletes the registration of a PUT that was in flight', async () => {
    const runtime = await launchPremiumRuntime();
    const releasePut = runtime.services.notificationServer.holdCalls('putRegistration');
    const save = Promise.allSettled([saveOfflineAlert(runtime)]);
    await runTimers();

    await endRegistration(runtime);
    await runTimers();
    releasePut();
    await save;
    await runTimers();

    expect(runtime.services.notificationServer.getCalls('putRegistration')).toHaveLength(1);
    expect(countRegistrations(runtime)).toBe(0);
    expect(runtime.stores.alerts.getState().isRegistered).toBe(false);
  });
});

test('a failed deletion is retried after the backoff while signed out', async () => {
  const runtime = await launchRegisteredRuntime();
  runtime.services.notificationServer.setUnreachable();
  await signOut(runtime);
  await runTimers();
  runtime.services.notificationServer.clearFailures();

  await runTimers(30 * SECOND_MS);

  expect(countRegistrations(runtime)).toBe(0);
});

test('a save that was queued before Stop checking does not register again', async () => {
  const runtime = await launchRegisteredRuntime();
  const releasePut = runtime.services.notificationServer.holdCalls('putRegistration');
  saveOfflineAlert(runtime);
  saveOfflineAlert(runtime);
  await runTimers();

  stopChecking(getSession(runtime));
  releasePut();
  await runTimers(MINUTE_MS);

  expect(countRegistrations(runtime)).toBe(0);
});

test('an unknown entitlement keeps the registration', async () => {
  const { services } = await launchRegisteredRuntime();
  services.billing.setStoreAvailable(false);
  await services.storage.multiRemove(
    (await services.storage.getAllKeys()).filter((key) => key.endsWith('plan')),
  );

  const runtime = await launchRuntime(services);

  expect(runtime.stores.plan.getState().entitlement).toBeNull();
  expect(countRegistrations(runtime)).toBe(1);
});

test('a locked keychain keeps the registration', async () => {
  const { services } = await launchRegisteredRuntime();
  const keychain = { ...services.keychain, readKey: () => Promise.reject(new Error('Locked')) };

  const runtime = await launchRuntime({ ...services, keychain });

  expect(countRegistrations(runtime)).toBe(1);
});

test('a first save whose response was lost leaves no registration', async () => {
  const runtime = await launchPremiumRuntime();
  const { notificationServer } = runtime.services;
  jest.spyOn(notificationServer, 'putRegistration').mockImplementation(async (token, request) => {
    notificationServer.addRegistration(token, request);
    throw new NotificationServerError({ code: 'unreachable' });
  });
  await expect(saveOfflineAlert(runtime)).rejects.toMatchObject({ code: 'unreachable' });

  await runTimers(30 * SECOND_MS);

  expect(countRegistrations(runtime)).toBe(0);
});

test('a slow first save is not mistaken for a failed one', async () => {
  const runtime = await launchPremiumRuntime();
  const releasePut = runtime.services.notificationServer.holdCalls('putRegistration');
  saveOfflineAlert(runtime);
  await runTimers(40 * SECOND_MS);

  releasePut();
  await runTimers(MINUTE_MS);

  expect(runtime.services.notificationServer.getCalls('deleteRegistration')).toEqual([]);
  expect(countRegistrations(runtime)).toBe(1);
});

test('a new sign-in after a rejected key resumes the saved alerts', async () => {
  const runtime = await launchRegisteredRuntime();
  await rejectKey(runtime);
  runtime.services.fakeMarketplace.addKey(API_KEY, 'second-key');
  await runTimers(MACHINE_LIST_INTERVAL_MS);

  await connectKey(runtime, 'second-key');
  await runTimers();

  expect(countRegistrations(runtime)).toBe(1);
  expect(runtime.services.notificationServer.getStoredRegistration()).toMatchObject({
    apiKey: 'second-key',
    alertSettings: { offline: true },
  });
});

test('a new sign-in after sign-out registers nothing', async () => {
  const runtime = await launchRegisteredRuntime();
  await signOut(runtime);

  await connectKey(runtime, API_KEY);
  await runTimers(MINUTE_MS);

  expect(countRegistrations(runtime)).toBe(0);
});

describe('resubscribing', () => {
  test('restores the saved settings', async () => {
    const runtime = await launchRegisteredRuntime();
    await endPremium(runtime);

    await restartPremium(runtime);

    expect(getServerSettings(runtime).offline).toBe(true);
  });

  test('cancels a subscription check that is waiting for a retry', async () => {
    const runtime = await launchRegisteredRuntime();
    const { notificationServer } = runtime.services;
    notificationServer.setUnreachable('checkSubscription');
    await endPremium(runtime);

    await restartPremium(runtime);
    notificationServer.clearFailures();
    await resumeRuntime();
    await runTimers(5 * MINUTE_MS);

    expect(notificationServer.getCalls('checkSubscription')).toHaveLength(1);
  });

  test('registers after a subscription check that ended the registration', async () => {
    const runtime = await launchRegisteredRuntime();
    const releaseImport = runtime.services.notificationServer.holdCalls('getUptime');
    await endPremium(runtime);

    await restartPremium(runtime);
    releaseImport();
    await runTimers();

    expect(getServerSettings(runtime).offline).toBe(true);
  });
});
