import { openURL } from 'expo-linking';
import { createBilling } from './billing';
import { NO_ENTITLEMENT } from './billingProduct';

jest.mock('expo-application', () => ({ applicationId: 'com.rackyield.app' }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const OFFERS = [
  { basePlanId: 'yearly', offerId: null, offerToken: 'yearly-token', formattedPrice: '59,99 €' },
  { basePlanId: 'monthly', offerId: 'promo', offerToken: 'promo-token', formattedPrice: '0,99 €' },
  { basePlanId: 'monthly', offerId: null, offerToken: 'base-token', formattedPrice: '5,99 €' },
];
const PURCHASE = {
  productIds: ['rackyield_premium_monthly'],
  purchaseToken: 'purchase-token',
  isPurchased: true,
  isPending: false,
  isAcknowledged: true,
  isAutoRenewing: true,
};
const NEW_PURCHASE = { ...PURCHASE, isAcknowledged: false };
const PENDING_PURCHASE = { ...NEW_PURCHASE, isPurchased: false, isPending: true };
const PREMIUM = {
  premium: true,
  expiresAt: null,
  willRenew: true,
  inGracePeriod: false,
  source: 'store',
  proof: { store: 'play_store', purchaseToken: 'purchase-token' },
};

let nativeModule;
let billing;

function readEntitlement(...purchases) {
  nativeModule.getPurchases.mockResolvedValue(purchases);
  return billing.getEntitlement();
}

function subscribeWithResult(responseCode, ...purchases) {
  nativeModule.purchase.mockResolvedValue({ responseCode, purchases });
  return billing.subscribe();
}

beforeEach(() => {
  nativeModule = {
    getOffers: jest.fn().mockResolvedValue(OFFERS),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn(),
    acknowledgePurchase: jest.fn(),
  };
  billing = createBilling({ nativeModule, platform: 'android' });
});

test('getPrice returns the price of the monthly base plan', async () => {
  expect(await billing.getPrice()).toBe('5,99 €');
});

test('getPrice rejects without the monthly base plan', async () => {
  nativeModule.getOffers.mockResolvedValue([]);

  await expect(billing.getPrice()).rejects.toThrow('no basePlanId monthly');
});

test('restore returns the subscription of the Google account', async () => {
  nativeModule.getPurchases.mockResolvedValue([PURCHASE]);

  expect(await billing.restore()).toEqual(PREMIUM);
});

test('manageSubscription opens the subscription in Google Play', async () => {
  await billing.manageSubscription();

  expect(openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=rackyield_premium_monthly&package=com.rackyield.app',
  );
});

describe('getEntitlement', () => {
  test('is Premium for an acknowledged purchase, without a second acknowledgement', async () => {
    expect(await readEntitlement(PURCHASE)).toEqual(PREMIUM);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is Premium without renewal after a cancellation', async () => {
    const entitlement = await readEntitlement({ ...PURCHASE, isAutoRenewing: false });

    expect(entitlement).toEqual({ ...PREMIUM, willRenew: false });
  });

  test('uses the renewing purchase after a resubscription', async () => {
    const cancelledPurchase = { ...PURCHASE, purchaseToken: 'old', isAutoRenewing: false };

    expect(await readEntitlement(cancelledPurchase, PURCHASE)).toEqual(PREMIUM);
  });

  test('acknowledges a purchase that completed outside the app', async () => {
    await readEntitlement(NEW_PURCHASE);

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  test('is Premium although the acknowledgement fails', async () => {
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 2'));

    expect(await readEntitlement(NEW_PURCHASE)).toEqual(PREMIUM);
  });

  test.each([
    ['no purchase', [], false],
    ['a pending purchase', [PENDING_PURCHASE], true],
    ['another product', [{ ...PENDING_PURCHASE, productIds: ['other'] }], false],
  ])(
    'is free and acknowledges nothing for %s',
    async (_description, purchases, isPurchasePending) => {
      expect(await readEntitlement(...purchases)).toEqual({ ...NO_ENTITLEMENT, isPurchasePending });
      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('rejects when the query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

describe('subscribe', () => {
  test('buys the base plan and acknowledges the purchase', async () => {
    const result = await subscribeWithResult(0, NEW_PURCHASE);

    expect(result).toEqual({ outcome: 'purchased', entitlement: PREMIUM });
    expect(nativeModule.purchase).toHaveBeenCalledWith('rackyield_premium_monthly', 'base-token');
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('is cancelled for USER_CANCELED', async () => {
    expect(await subscribeWithResult(1)).toEqual({ outcome: 'cancelled', entitlement: null });
  });

  test('is pending for a pending purchase', async () => {
    const result = await subscribeWithResult(0, PENDING_PURCHASE);

    expect(result).toEqual({ outcome: 'pending', entitlement: null });
  });

  test.each([
    [PURCHASE, 'purchased'],
    [PENDING_PURCHASE, 'pending'],
  ])('reads the existing purchase for ITEM_ALREADY_OWNED (%#)', async (purchase, outcome) => {
    nativeModule.getPurchases.mockResolvedValue([purchase]);

    expect((await subscribeWithResult(7)).outcome).toBe(outcome);
  });

  test.each([0, 3, 6, 7, 12])('rejects responseCode %i without a purchase', async (code) => {
    await expect(subscribeWithResult(code)).rejects.toThrow(`responseCode ${code}`);
  });
});
