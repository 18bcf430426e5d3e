/** @import { MarketplaceError } from '@rackyield/core' */
import { EmptyListError } from '@/domain/fleet/EmptyListError';

/**
 * @typedef {object} MarketplaceFailure
 * @property {string} title
 * @property {string} message
 * @property {string} icon
 * @property {boolean} needsNewKey Whether a retry with the same key cannot succeed.
 */

const FAILURES = {
  rejected: {
    title: 'Key rejected',
    message: 'Vast.ai does not accept this key. Check that you copied all of it.',
    icon: 'close-circle',
    needsNewKey: true,
  },
  permission: {
    title: 'This key cannot read machines',
    message: 'Create a key with machine read permission, in the account that owns the machines.',
    icon: 'key',
    needsNewKey: true,
  },
  twoFactor: {
    title: 'This key needs two-factor login',
    message: 'Create a key that does not require two-factor authentication.',
    icon: 'key',
    needsNewKey: true,
  },
  offline: {
    title: 'No connection',
    message: 'Check your internet connection and try again.',
    icon: 'cloud-offline',
    needsNewKey: false,
  },
  rateLimited: {
    title: 'Too many requests',
    message: 'Vast.ai asked us to slow down. Try again in a minute.',
    icon: 'timer',
    needsNewKey: false,
  },
  refused: {
    title: 'Vast.ai refused the request',
    message: 'A VPN or network filter may be blocking it.',
    icon: 'ban',
    needsNewKey: false,
  },
  unavailable: {
    title: 'Vast.ai is not responding',
    message: 'The problem is on their side. Try again in a minute.',
    icon: 'alert-circle',
    needsNewKey: false,
  },
  emptyList: {
    title: 'Vast.ai returned no machines',
    message: 'This can be a brief fault on their side. Try again in a minute.',
    icon: 'alert-circle',
    needsNewKey: false,
  },
  unreadable: {
    title: 'Unexpected answer from Vast.ai',
    message: 'Try again later. If it continues, check for an app update.',
    icon: 'alert-circle',
    needsNewKey: false,
  },
};

export const OFFLINE_FAILURE = FAILURES.offline;
export const REJECTED_KEY_FAILURE = FAILURES.rejected;

/**
 * Reports whether a machine list error ends the session. A bare 403 does not: it can come from a
 * proxy and says nothing about the key.
 * @param {MarketplaceError} error
 * @returns {boolean}
 */
export function isKeyRejection(error) {
  return error.kind === 'invalid_key' || (error.kind === 'unauthorized' && error.status === 401);
}

/**
 * Returns the user-facing description of a failed marketplace request.
 * @param {MarketplaceError} error
 * @returns {MarketplaceFailure}
 */
export function describeMarketplaceError(error) {
  if (isKeyRejection(error)) return FAILURES.rejected;
  if (error instanceof EmptyListError) return FAILURES.emptyList;
  if (error.kind === 'missing_permission') return FAILURES.permission;
  if (error.kind === 'two_factor_required') return FAILURES.twoFactor;
  if (error.kind === 'unauthorized') return FAILURES.refused;
  if (error.kind !== 'transient') return FAILURES.unreadable;
  if (error.status === null && !error.isTimeout) return FAILURES.offline;
  return error.status === 429 ? FAILURES.rateLimited : FAILURES.unavailable;
}
