/**
 * @import { EarningsReport, MarketplaceError } from '@rackyield/core'
 * @import { DayRange } from '@/domain/app/dayRange'
 */
import { isMissingBillingScope } from '@/domain/earnings/earningsFailure';

/**
 * Requests the earnings of `range` through the queue that every caller shares, and records in the
 * credential store whether the key has billing permission. During a backoff it sends nothing and
 * rejects with the error that started the backoff.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {object} request
 * @param {DayRange} request.range
 * @param {AbortSignal} request.signal
 * @param {(error: MarketplaceError) => boolean} [request.isExpectedError] Selects the errors that
 *   resolve to null and leave the backoff unchanged.
 * @returns {Promise<EarningsReport | null>}
 */
export function requestEarnings(session, { range, signal, isExpectedError }) {
  const { services, stores, backoffs, requestQueues, apiKey } = session;

  function saveBillingScope(hasBillingScope) {
    const isChanged = stores.credential.getState().hasBillingScope !== hasBillingScope;
    if (isChanged && !session.signal.aborted) stores.credential.setState({ hasBillingScope });
  }

  function assertAllowed() {
    session.assertActive();
    const lastError = backoffs.earnings.getLastError();
    // A refused range or an unreadable body says nothing about a request for another range.
    if (lastError?.kind !== 'provider_error' && !backoffs.earnings.allowsRequest()) throw lastError;
  }

  async function send() {
    const request = services.marketplace.fetchEarnings({ apiKey, signal, ...range });
    try {
      const report = await backoffs.earnings.recordOutcome(request, signal, isExpectedError);
      saveBillingScope(true);
      return report;
    } catch (error) {
      if (isMissingBillingScope(error)) saveBillingScope(false);
      if (isExpectedError?.(error)) return null;
      throw error;
    }
  }

  return requestQueues.earnings({ send, assertAllowed, signal });
}
