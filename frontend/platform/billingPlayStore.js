/** @import { Billing } from '@/services/interfaces' */
import { applicationId } from 'expo-application';
import { openURL } from 'expo-linking';
import { NO_ENTITLEMENT, PRODUCT_ID } from './billingProduct';

const BASE_PLAN_ID = 'monthly';
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const RESPONSE_CODE = { userCanceled: 1, itemAlreadyOwned: 7 };

function isPremiumPurchase({ productIds }) {
  return productIds.includes(PRODUCT_ID);
}

/**
 * Interprets the values of `StoreBillingModule.kt`.
 * @param {object} nativeModule
 * @returns {Omit<Billing, 'onChange'>}
 */
export function createPlayStoreBilling(nativeModule) {
  // Promotional offers are excluded because the paywall states only the recurring price.
  async function getBasePlan() {
    const offers = await nativeModule.getOffers(PRODUCT_ID);
    const basePlan = offers.find((offer) => offer.basePlanId === BASE_PLAN_ID && !offer.offerId);
    if (!basePlan) throw new Error(`${PRODUCT_ID} has no basePlanId ${BASE_PLAN_ID}`);
    return basePlan;
  }

  async function processPurchases(purchases) {
    const premiumPurchases = purchases.filter(isPremiumPurchase);
    const paidPurchases = premiumPurchases.filter((item) => item.isPurchased);
    const isPurchasePending = premiumPurchases.some((item) => item.isPending);
    if (paidPurchases.length === 0) return { ...NO_ENTITLEMENT, isPurchasePending };

    // Google refunds a purchase that is not acknowledged within three days. A failure does not
    // withhold what was paid for; the next query repeats the acknowledgement.
    await Promise.allSettled(
      paidPurchases
        .filter((item) => !item.isAcknowledged)
        .map((item) => nativeModule.acknowledgePurchase(item.purchaseToken)),
    );

    // Play Billing reports neither the expiry nor the grace period to the device.
    const purchase = paidPurchases.find((item) => item.isAutoRenewing) ?? paidPurchases[0];
    return {
      ...NO_ENTITLEMENT,
      premium: true,
      willRenew: purchase.isAutoRenewing,
      proof: { store: 'play_store', purchaseToken: purchase.purchaseToken },
    };
  }

  async function getEntitlement() {
    return processPurchases(await nativeModule.getPurchases());
  }

  async function subscribe() {
    const { offerToken } = await getBasePlan();
    const { responseCode, purchases } = await nativeModule.purchase(PRODUCT_ID, offerToken);
    if (responseCode === RESPONSE_CODE.userCanceled) {
      return { outcome: 'cancelled', entitlement: null };
    }

    const ownedPurchases =
      responseCode === RESPONSE_CODE.itemAlreadyOwned
        ? await nativeModule.getPurchases()
        : purchases;
    const entitlement = await processPurchases(ownedPurchases);
    if (entitlement.premium) return { outcome: 'purchased', entitlement };
    if (entitlement.isPurchasePending) return { outcome: 'pending', entitlement: null };
    throw new Error(`purchase returned no ${PRODUCT_ID} purchase, responseCode ${responseCode}`);
  }

  return {
    getEntitlement,
    subscribe,
    // Purchases belong to the Google account, so there is no separate restore request.
    restore: getEntitlement,
    getPrice: async () => (await getBasePlan()).formattedPrice,
    async manageSubscription() {
      await openURL(`${SUBSCRIPTIONS_URL}?sku=${PRODUCT_ID}&package=${applicationId}`);
    },
  };
}
