/** @import { MarketplaceError } from '@rackyield/core' */
import { describeMarketplaceError } from '@/domain/app/marketplaceFailure';

/**
 * Reports whether the marketplace said that the key lacks billing permission. A 401 without its
 * message can come from a proxy, and says nothing about the key.
 * @param {MarketplaceError} error
 * @returns {boolean}
 */
export function isMissingBillingScope({ kind }) {
  return kind === 'missing_permission';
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

/**
 * Returns the user-facing description of a failed earnings or payouts request.
 * @param {MarketplaceError} error
 * @returns {import('@/domain/app/marketplaceFailure').MarketplaceFailure}
 */
export function describeBillingError(error) {
  // Only the machine list can reject a key, so here a bare 401 means no more than a bare 403.
  if (error.kind === 'unauthorized') return describeMarketplaceError({ ...error, status: 403 });
  const failure = describeMarketplaceError(error);
  if (!isMissingBillingScope(error)) return failure;
  return {
    ...failure,
    title: 'This key cannot read billing',
    message: 'Create a key with machine read and billing read permission.',
  };
}
