/** @import { Entitlement } from '@/services/interfaces' */

export const PRODUCT_ID = 'rackyield_premium_monthly';

/** @type {Entitlement} */
export const NO_ENTITLEMENT = {
  premium: false,
  expiresAt: null,
  willRenew: null,
  inGracePeriod: false,
  source: 'store',
  proof: null,
};
