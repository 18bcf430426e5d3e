/** @import { Billing } from '@/services/interfaces' */
import { NO_ENTITLEMENT, PRODUCT_ID } from './billingProduct';

// Transactions from a StoreKit configuration file ("Xcode") are not signed by Apple.
const PROOF_ENVIRONMENTS = ['Production', 'Sandbox'];

/**
 * Interprets the values of `StoreBillingModule.swift`.
 * @param {object} nativeModule
 * @returns {Omit<Billing, 'onChange'>}
 */
export function createAppStoreBilling(nativeModule) {
  async function findActiveStatus() {
    const statuses = await nativeModule.getSubscriptionStatuses(PRODUCT_ID);
    return statuses.find((status) => status.isSubscribed || status.isInGracePeriod);
  }

  async function buildEntitlement({ isVerified, environment, expirationDate, jwsRepresentation }) {
    if (!isVerified) throw new Error(`StoreKit could not verify the ${PRODUCT_ID} transaction`);

    // The status needs a connection and only adds detail; the transaction alone grants Premium.
    const status = await findActiveStatus().catch(() => undefined);
    const inGracePeriod = status?.isInGracePeriod ?? false;
    const endDate = inGracePeriod ? status.gracePeriodExpirationDate : expirationDate;
    return {
      premium: true,
      expiresAt: endDate ? new Date(endDate).toISOString() : null,
      willRenew: status?.willAutoRenew ?? null,
      inGracePeriod,
      source: 'store',
      proof: PROOF_ENVIRONMENTS.includes(environment)
        ? { store: 'app_store', signedTransaction: jwsRepresentation, environment }
        : null,
    };
  }

  async function getEntitlement() {
    const transactions = (await nativeModule.getCurrentEntitlements()).filter(
      ({ productId }) => productId === PRODUCT_ID,
    );
    if (transactions.length > 0) {
      return buildEntitlement(transactions.find(({ isVerified }) => isVerified) ?? transactions[0]);
    }
    // currentEntitlements is a cache that is also empty when the device missed a renewal while
    // offline. Only a successful status query confirms the free plan.
    if (await findActiveStatus()) {
      throw new Error(`${PRODUCT_ID} is active but absent from currentEntitlements`);
    }
    return NO_ENTITLEMENT;
  }

  return {
    getEntitlement,
    getPrice: () => nativeModule.getDisplayPrice(PRODUCT_ID),
    manageSubscription: () => nativeModule.showManageSubscriptions(),

    async subscribe() {
      const { status, transaction } = await nativeModule.purchase(PRODUCT_ID);
      if (status === 'userCancelled') return { outcome: 'cancelled', entitlement: null };
      if (status === 'pending') return { outcome: 'pending', entitlement: null };
      if (status !== 'success') throw new Error(`purchase failed with status ${status}`);
      return { outcome: 'purchased', entitlement: await buildEntitlement(transaction) };
    },

    async restore() {
      await nativeModule.syncTransactions();
      return getEntitlement();
    },
  };
}
