import { MINUTE_MS } from '@rackyield/core';
import { createStore } from 'zustand/vanilla';
import { createQueryClient } from '@/runtime/app/queryCache';
import { purchasePremium, refreshEntitlement, restorePurchases, startPlanSync } from './planSync';

const FREE = { premium: false, expiresAt: null, proof: null };
const PREMIUM = { premium: true, expiresAt: '2026-11-18T14:10:00Z', proof: { store: 'app_store' } };

function createSession({ entitlement = null } = {}) {
  jest.useFakeTimers({ now: new Date('2026-11-18T14:00:00Z') });
  const sessionController = new AbortController();
  const billing = {
    getEntitlement: jest.fn(async () => entitlement),
    subscribe: async () => ({ outcome: 'purchased', entitlement: PREMIUM }),
    restore: jest.fn(async () => PREMIUM),
    onChange: () => () => {},
  };
  const stores = {
    plan: createStore(() => ({ entitlement })),
  };
  const services = { billing, clock: { now: () => new Date() } };
  return {
    session: {
      services,
      stores,
      signal: sessionController.signal,
      queryClient: createQueryClient(),
    },
    billing,
    stores,
    sessionController,
  };
}

// Starts `operation` with its store call suspended, and returns the function that completes it.
function startSuspended(session, operation, storeMethod) {
  let resolveCall;
  storeMethod.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  const result = operation(session);
  return (entitlement) => {
    resolveCall(entitlement);
    return result;
  };
}

test.each([
  ['purchase', purchasePremium],
  ['restore', restorePurchases],
])('an older read does not overwrite a %s', async (_, operation) => {
  const { session, billing, stores } = createSession();
  const completeRead = startSuspended(session, refreshEntitlement, billing.getEntitlement);

  await operation(session);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('a read that starts during a restore does not overwrite it', async () => {
  const { session, billing, stores } = createSession();
  const completeRestore = startSuspended(session, restorePurchases, billing.restore);
  const completeRead = startSuspended(session, refreshEntitlement, billing.getEntitlement);

  await completeRestore(PREMIUM);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('an older, empty restore does not overwrite a purchase', async () => {
  const { session, billing, stores } = createSession();
  const completeRestore = startSuspended(session, restorePurchases, billing.restore);

  await purchasePremium(session);
  billing.getEntitlement.mockResolvedValue(PREMIUM);
  await completeRestore(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('an older read does not overwrite a newer read', async () => {
  const { session, billing, stores } = createSession({ entitlement: PREMIUM });
  const completeRead = startSuspended(session, refreshEntitlement, billing.getEntitlement);

  await refreshEntitlement(session);
  await completeRead(FREE);

  expect(stores.plan.getState().entitlement).toEqual(PREMIUM);
});

test('a read that starts after a purchase can end Premium', async () => {
  const { session, stores } = createSession({ entitlement: FREE });

  await purchasePremium(session);
  await refreshEntitlement(session);

  expect(stores.plan.getState().entitlement).toEqual(FREE);
});

test('an unchanged entitlement causes no state change', async () => {
  const { session, billing, stores } = createSession({ entitlement: PREMIUM });
  billing.getEntitlement.mockResolvedValue({ ...PREMIUM, proof: { ...PREMIUM.proof } });
  const previousState = stores.plan.getState();

  await refreshEntitlement(session);

  expect(stores.plan.getState()).toBe(previousState);
});

test('a read that completes after the session ends changes nothing', async () => {
  const { session, billing, stores, sessionController } = createSession();
  const completeRead = startSuspended(session, refreshEntitlement, billing.getEntitlement);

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
    const { session, billing } = createSession({ entitlement: PREMIUM });
    const stopFunctions = startPlanSync(session);
    billing.getEntitlement.mockClear();

    await jest.advanceTimersByTimeAsync(elapsedMs);
    stopFunctions.forEach((stop) => stop());

    expect(billing.getEntitlement).toHaveBeenCalledTimes(readCount);
  },
);

test('stopping the sync clears its timer', async () => {
  const { session } = createSession({ entitlement: PREMIUM });

  startPlanSync(session).forEach((stop) => stop());
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
