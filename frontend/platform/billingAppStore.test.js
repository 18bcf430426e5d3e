import { createBilling } from './billing';
import { NO_ENTITLEMENT } from './billingProduct';

const TRANSACTION = {
  productId: 'rackyield_premium_monthly',
  environment: 'Production',
  jwsRepresentation: 'header.payload.signature',
  isVerified: true,
  expirationDate: '2027-02-10T12:00:00Z',
};
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, isVerified: false };
const STATUS = { isSubscribed: true, isInGracePeriod: false, willAutoRenew: true };
const PREMIUM = {
  premium: true,
  expiresAt: '2027-02-10T12:00:00.000Z',
  willRenew: true,
  inGracePeriod: false,
  source: 'store',
  proof: {
    store: 'app_store',
    signedTransaction: 'header.payload.signature',
    environment: 'Production',
  },
};

function createAppStore({ transactions = [TRANSACTION], statuses = [STATUS], ...methods } = {}) {
  const nativeModule = {
    getCurrentEntitlements: async () => transactions,
    getSubscriptionStatuses: async () => statuses,
    ...methods,
  };
  return createBilling({ nativeModule, platform: 'ios' });
}

function rejectAsOffline() {
  return Promise.reject(new Error('networkError'));
}

test('getPrice returns the formatted price of the product', async () => {
  const getDisplayPrice = jest.fn().mockResolvedValue('5,99 €');

  expect(await createAppStore({ getDisplayPrice }).getPrice()).toBe('5,99 €');
  expect(getDisplayPrice).toHaveBeenCalledWith('rackyield_premium_monthly');
});

test('manageSubscription opens the store sheet', async () => {
  const showManageSubscriptions = jest.fn();

  await createAppStore({ showManageSubscriptions }).manageSubscription();

  expect(showManageSubscriptions).toHaveBeenCalled();
});

describe('getEntitlement', () => {
  test('is Premium with a proof for a verified transaction', async () => {
    expect(await createAppStore().getEntitlement()).toEqual(PREMIUM);
  });

  test('is Premium without renewal after a cancellation', async () => {
    const billing = createAppStore({ statuses: [{ ...STATUS, willAutoRenew: false }] });

    expect(await billing.getEntitlement()).toEqual({ ...PREMIUM, willRenew: false });
  });

  test('expires at the end of a grace period', async () => {
    const gracePeriodExpirationDate = '2027-02-26T12:00:00.000Z';
    const status = {
      ...STATUS,
      isSubscribed: false,
      isInGracePeriod: true,
      gracePeriodExpirationDate,
    };

    expect(await createAppStore({ statuses: [status] }).getEntitlement()).toEqual({
      ...PREMIUM,
      inGracePeriod: true,
      expiresAt: gracePeriodExpirationDate,
    });
  });

  test('is Premium from the cached transaction while offline', async () => {
    const billing = createAppStore({ getSubscriptionStatuses: rejectAsOffline });

    expect(await billing.getEntitlement()).toEqual({ ...PREMIUM, willRenew: null });
  });

  test('has no proof for a transaction from the Xcode environment', async () => {
    const billing = createAppStore({ transactions: [{ ...TRANSACTION, environment: 'Xcode' }] });

    expect(await billing.getEntitlement()).toEqual({ ...PREMIUM, proof: null });
  });

  test('prefers a verified transaction to an unverified one', async () => {
    const billing = createAppStore({ transactions: [UNVERIFIED_TRANSACTION, TRANSACTION] });

    expect(await billing.getEntitlement()).toEqual(PREMIUM);
  });

  test.each([
    ['without a purchase', [], []],
    ['after a lapse or refund', [], [{ isSubscribed: false, isInGracePeriod: false }]],
    ['with only another product', [{ ...TRANSACTION, productId: 'other' }], []],
  ])('is free %s', async (_description, transactions, statuses) => {
    const billing = createAppStore({ transactions, statuses });

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test.each([
    ['the transaction is unverified', { transactions: [UNVERIFIED_TRANSACTION] }, 'not verify'],
    ['the cache lacks an active subscription', { transactions: [] }, 'absent'],
    [
      'the cache is empty while offline',
      { transactions: [], getSubscriptionStatuses: rejectAsOffline },
      'networkError',
    ],
  ])('rejects when %s', async (_description, store, expectedMessage) => {
    await expect(createAppStore(store).getEntitlement()).rejects.toThrow(expectedMessage);
  });
});

describe('subscribe', () => {
  const subscribeWithResult = (result) =>
    createAppStore({ transactions: [], purchase: async () => result }).subscribe();

  test('is Premium before the cache contains the new transaction', async () => {
    const result = await subscribeWithResult({ status: 'success', transaction: TRANSACTION });

    expect(result).toEqual({ outcome: 'purchased', entitlement: PREMIUM });
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('maps %s to %s', async (status, outcome) => {
    expect(await subscribeWithResult({ status })).toEqual({ outcome, entitlement: null });
  });

  test('rejects an unverified transaction', async () => {
    const result = { status: 'success', transaction: UNVERIFIED_TRANSACTION };

    await expect(subscribeWithResult(result)).rejects.toThrow('could not verify');
  });

  test('rejects an unknown status', async () => {
    await expect(subscribeWithResult({ status: 'unknown' })).rejects.toThrow('status unknown');
  });
});

describe('restore', () => {
  test('reads the entitlement after synchronizing', async () => {
    const transactions = [];
    const syncTransactions = async () => transactions.push(TRANSACTION);

    expect(await createAppStore({ transactions, syncTransactions }).restore()).toEqual(PREMIUM);
  });

  test('rejects when synchronization fails', async () => {
    const billing = createAppStore({ syncTransactions: rejectAsOffline });

    await expect(billing.restore()).rejects.toThrow('networkError');
  });
});
