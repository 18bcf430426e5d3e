import { MINUTE_MS } from '@rackyield/core';
import { createStore } from 'zustand/vanilla';
import { purchasePremium, refreshEntitlement, restorePurchases, startPlanSync } from './planSync';

const FREE = { premium: false, expiresAt: null, proof: null };
const PREMIUM = { premium: true, expiresAt: '2026-11-18T14:10:00Z', proof: { store: 'app_store' } };

function createRuntime({ entitlement = null } = {}) {
  jest.useFakeTimers({ now: new Date('2026-11-18T14:00:00Z') });
  const sessionController = new AbortController();
  const billing = {
    getEntitlement: jest.fn(async () => entitlement),
    subscribe: async () => ({ outcome: 'purchased', entitlement: PREMIUM }),
    restore: jest.fn(async () => PREMIUM),
    onChange: () => () => {},
  };
  const stores = {
    auth: createStore(() => ({ session: { signal: sessionController.signal } })),
    plan: createStore(() => ({ entitlement })),
  };
  const services = { billing, clock: { now: () => new Date() } };
  return { runtime: { services, stores }, billing, stores, sessionController };
}

// Starts `operation` with its store call suspended, and returns the function that completes it.
function startSuspended(runtime, operation, storeMethod) {
  let resolveCall;
  storeMethod.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  const result = operation(runtime);
  return (entitlement) => {
    resolveCall(entitlement);
    return result;
  };
}

test.each([
  ['purchase', purchasePremium],
  ['restore', restorePurchases],
])('an older read does not overwrite a %s', async (_, operation) => {
  const { runtime, billing, stores } = createRuntime();
  const completeRead = startSuspended(runtime, refreshEntitlement, billing.getEntitlement);

  await operation(runtime);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('a read that starts during a restore does not overwrite it', async () => {
  const { runtime, billing, stores } = createRuntime();
  const completeRestore = startSuspended(runtime, restorePurchases, billing.restore);
  const completeRead = startSuspended(runtime, refreshEntitlement, billing.getEntitlement);

  await completeRestore(PREMIUM);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('an older, empty restore does not overwrite a purchase', async () => {
  const { runtime, billing, stores } = createRuntime();
  const completeRestore = startSuspended(runtime, restorePurchases, billing.restore);

  await purchasePremium(runtime);
  await completeRestore(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('an older read does not overwrite a newer read', async () => {
  const { runtime, billing, stores } = createRuntime({ entitlement: PREMIUM });
  const completeRead = startSuspended(runtime, refreshEntitlement, billing.getEntitlement);

  await refreshEntitlement(runtime);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('an older read is saved when the newer read fails', async () => {
  const { runtime, billing, stores } = createRuntime();
  const completeRead = startSuspended(runtime, refreshEntitlement, billing.getEntitlement);
  billing.getEntitlement.mockRejectedValueOnce(new Error('timeout'));

  await refreshEntitlement(runtime);
  await completeRead(PREMIUM);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('a read that starts after a purchase can end Premium', async () => {
  const { runtime, stores } = createRuntime({ entitlement: FREE });

  await purchasePremium(runtime);
  await refreshEntitlement(runtime);

  expect(stores.plan.getState().entitlement).toEqual(FREE);
});

test('an unchanged entitlement causes no state change', async () => {
  const { runtime, billing, stores } = createRuntime({ entitlement: PREMIUM });
  billing.getEntitlement.mockResolvedValue({ ...PREMIUM, proof: { ...PREMIUM.proof } });
  const previousState = stores.plan.getState();

  await refreshEntitlement(runtime);

  expect(stores.plan.getState()).toBe(previousState);
});

test('a refresh without a session does not call the store', async () => {
  const { runtime, billing, stores } = createRuntime();
  stores.auth.setState({ session: null });

  await refreshEntitlement(runtime);

  expect(billing.getEntitlement).not.toHaveBeenCalled();
});

test('a read that completes after the session ends changes nothing', async () => {
  const { runtime, billing, stores, sessionController } = createRuntime();
  const completeRead = startSuspended(runtime, refreshEntitlement, billing.getEntitlement);

  sessionController.abort();
  await completeRead(PREMIUM);

  expect(stores.plan.getState().entitlement).toBeNull();
});

test.each([
  { elapsedMs: 10 * MINUTE_MS - 1, readCount: 0 },
  { elapsedMs: 10 * MINUTE_MS, readCount: 1 },
  { elapsedMs: 11 * MINUTE_MS, readCount: 2 },
])(
  'an expiry in 10 minutes causes $readCount reads within $elapsedMs ms',
  async ({ elapsedMs, readCount }) => {
    const { runtime, billing } = createRuntime({ entitlement: PREMIUM });
    const stopSync = startPlanSync(runtime);
    billing.getEntitlement.mockClear();

    await jest.advanceTimersByTimeAsync(elapsedMs);
    stopSync();

    expect(billing.getEntitlement).toHaveBeenCalledTimes(readCount);
  },
);

test('stopping the sync clears its timer', () => {
  const { runtime } = createRuntime({ entitlement: PREMIUM });

  startPlanSync(runtime)();

  expect(jest.getTimerCount()).toBe(0);
});
