import { DAY_MS } from '@rackyield/core';
import { createCallGate } from './createCallGate.js';
import { createListenerSet } from './createListenerSet.js';

export const FAKE_PRICE = '$4.99';
export const FAKE_PROOF = {
  store: 'app_store',
  signedTransaction: 'fake-header.fake-transaction.fake-signature',
  environment: 'Sandbox',
};
export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'];
const PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;
const FREE_ENTITLEMENT = {
  premium: false,
  expiresAt: null,
  willRenew: null,
  inGracePeriod: false,
  source: 'store',
  proof: null,
};

/**
 * Creates a `Billing` that starts on the free plan, with controls for what the store does. A
 * subscription ends at its `expiresAt` unless `renew` is called.
 * @param {{ clock: { now: () => Date } }} dependencies
 */
export function createFakeBilling({ clock }) {
  const changeListeners = createListenerSet();
  const gate = createCallGate();
  const callLog = [];
  const state = {
    subscription: null,
    purchaseOutcome: 'purchased',
    isPurchasePending: false,
    hasRestorablePurchase: false,
    isStoreAvailable: true,
  };

  function getCurrentEntitlement() {
    const { subscription } = state;
    if (!subscription || new Date(subscription.expiresAt) <= clock.now()) return FREE_ENTITLEMENT;
    return { ...FREE_ENTITLEMENT, ...subscription, premium: true, proof: FAKE_PROOF };
  }

  function startPeriod({ startsAt = clock.now(), inGracePeriod = false } = {}) {
    const durationMs = inGracePeriod ? GRACE_PERIOD_MS : PERIOD_MS;
    const expiresAt = new Date(startsAt.getTime() + durationMs).toISOString();
    state.subscription = { expiresAt, willRenew: true, inGracePeriod };
    state.isPurchasePending = false;
    state.hasRestorablePurchase = false;
  }

  const createStoreCall = (methodName, getResult) => async () => {
    callLog.push(methodName);
    await gate.waitForRelease(methodName);
    if (!state.isStoreAvailable) throw new Error(`${methodName} failed: isStoreAvailable=false`);
    return getResult();
  };

  // A change made outside the app, which the store reports through `onChange`.
  const createExternalChange = (applyChange) => () => {
    applyChange();
    changeListeners.emit();
  };

  return {
    getPrice: createStoreCall('getPrice', () => FAKE_PRICE),
    getEntitlement: createStoreCall('getEntitlement', getCurrentEntitlement),
    manageSubscription: createStoreCall('manageSubscription', () => {}),
    subscribe: createStoreCall('subscribe', () => {
      const outcome = state.purchaseOutcome;
      if (outcome === 'failed') throw new Error('subscribe failed: purchaseOutcome=failed');
      state.isPurchasePending = outcome === 'pending';
      if (outcome !== 'purchased') return { outcome, entitlement: null };
      startPeriod();
      return { outcome, entitlement: getCurrentEntitlement() };
    }),
    restore: createStoreCall('restore', () => {
      if (state.hasRestorablePurchase) startPeriod();
      return getCurrentEntitlement();
    }),
    onChange: changeListeners.add,

    setPurchaseOutcome(outcome) {
      if (!PURCHASE_OUTCOMES.includes(outcome)) {
        throw new RangeError(`outcome must be one of ${PURCHASE_OUTCOMES}, received ${outcome}`);
      }
      state.purchaseOutcome = outcome;
    },
    setStoreAvailable(isAvailable) {
      state.isStoreAvailable = isAvailable;
    },
    addRestorablePurchase() {
      state.hasRestorablePurchase = true;
    },
    grantPremium: createExternalChange(startPeriod),
    approvePendingPurchase: createExternalChange(() => {
      if (!state.isPurchasePending) throw new Error('Cannot approve: isPurchasePending=false');
      startPeriod();
    }),
    renew: createExternalChange(() =>
      startPeriod({ startsAt: new Date(getCurrentEntitlement().expiresAt ?? clock.now()) }),
    ),
    cancelRenewal: createExternalChange(() => {
      state.subscription &&= { ...state.subscription, willRenew: false };
    }),
    startGracePeriod: createExternalChange(() => startPeriod({ inGracePeriod: true })),
    lapse: createExternalChange(() => {
      state.subscription = null;
    }),
    holdCalls: (methodName = 'all') => gate.hold(methodName),
    getCalls: () => [...callLog],
    getState: () => ({ ...state, entitlement: getCurrentEntitlement() }),
  };
}
