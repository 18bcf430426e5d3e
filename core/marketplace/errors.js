import { SECOND_MS } from '../time.js';

/**
 * @typedef {'invalid_key' | 'missing_permission' | 'two_factor_required' | 'unauthorized'
 *   | 'transient' | 'provider_error'} MarketplaceErrorKind
 */

const BACKOFF_DELAYS_MS = [30, 60, 120].map((seconds) => seconds * SECOND_MS);

/** A failed marketplace request. It keeps no reference to the request, which holds the key. */
export class MarketplaceError extends Error {
  /**
   * @param {object} details
   * @param {MarketplaceErrorKind} details.kind
   * @param {number | null} [details.status] Null when no response arrived.
   * @param {number | null} [details.retryAfterMs]
   * @param {boolean} [details.isTimeout] The request was sent and not answered in time. Otherwise
   *   a null `status` means that the connection failed.
   * @param {string} [details.reason] Must not quote the request or the response.
   */
  constructor({ kind, status = null, retryAfterMs = null, isTimeout = false, reason = '' }) {
    super(`Marketplace request failed: kind=${kind} status=${status} ${reason}`.trim());
    this.name = 'MarketplaceError';
    this.kind = kind;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    this.isTimeout = isTimeout;
  }
}

/**
 * Classifies a failed response by its message, because the status is ambiguous: an unknown key
 * answers 404, and a valid key that lacks a permission answers 401.
 * @param {object} response
 * @param {number | null} [response.status] Absent when no response arrived.
 * @param {unknown} [response.body]
 * @returns {MarketplaceErrorKind}
 */
export function classifyMarketplaceError({ status, body }) {
  if (!status || status === 429 || status >= 500) return 'transient';
  const message = getErrorMessage(body);
  if (message.includes('Two Factor Authentication')) return 'two_factor_required';
  if (message.startsWith('Authorization Error')) return 'missing_permission';
  const isKeyMessage = message === 'Invalid user key' || message.startsWith('Session expired');
  if (isKeyMessage && [401, 403, 404].includes(status)) return 'invalid_key';
  return status === 401 || status === 403 ? 'unauthorized' : 'provider_error';
}

function getErrorMessage(body) {
  const candidates = [body, body?.msg, body?.message, body?.detail];
  return candidates.find((candidate) => typeof candidate === 'string')?.trim() ?? '';
}

/**
 * Returns the delay before the next request: 30, 60, then 120 s, or `retryAfterMs` if longer.
 * @param {number} failureCount Consecutive failures, from 1.
 * @param {number | null} [retryAfterMs]
 * @returns {number}
 */
export function getBackoffDelayMs(failureCount, retryAfterMs) {
  const delayIndex = Math.min(failureCount, BACKOFF_DELAYS_MS.length) - 1;
  return Math.max(BACKOFF_DELAYS_MS[delayIndex], retryAfterMs ?? 0);
}
