/** @import { MarketplaceError } from '@rackyield/core' */

/**
 * Reports whether an earnings error means that the key lacks billing permission. The same key reads
 * the machine list, so a 401 without a recognized message counts too.
 * @param {MarketplaceError} error
 * @returns {boolean}
 */
export function isMissingBillingScope({ kind, status }) {
  return kind === 'missing_permission' || (kind === 'unauthorized' && status === 401);
}

/**
 * Reports whether the length of the requested range can explain `error`: a 400, a timeout, or a
 * 5xx without `Retry-After`.
 * @param {MarketplaceError} error
 * @returns {boolean}
 */
export function isRangeRefusal({ kind, status, retryAfterMs }) {
  return status === 400 || (kind === 'transient' && status !== 429 && retryAfterMs === null);
}
