/**
 * @import { EarningsReport, MarketplaceError } from '@rackyield/core'
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { Runtime } from '@/runtime/app/loadRuntime'
 */
import { SECOND_MS } from '@rackyield/core';
import { isMissingBillingScope } from '@/domain/earnings/earningsFailure';
import { createRequestQueue } from '@/runtime/app/createRequestQueue';

// The marketplace allows one earnings request every 2 s.
const DEFAULT_SPACING_MS = 2.5 * SECOND_MS;

const queueStatesByRuntime = new WeakMap();

function getQueueState(runtime) {
  if (!queueStatesByRuntime.has(runtime)) {
    const { services, earningsSpacingMs = DEFAULT_SPACING_MS } = runtime;
    const enqueue = createRequestQueue(services.clock, earningsSpacingMs);
    queueStatesByRuntime.set(runtime, { enqueue, lastError: null });
  }
  return queueStatesByRuntime.get(runtime);
}

/**
 * Requests the earnings of `range` through the queue that every caller shares, and records in the
 * credential store whether the key has billing permission. During a backoff it sends nothing and
 * rejects with the error that started the backoff.
 * @param {Runtime} runtime
 * @param {object} request
 * @param {DayRange} request.range
 * @param {AbortSignal} request.signal
 * @param {(error: MarketplaceError) => boolean} [request.isExpectedError] Selects the errors that
 *   resolve to null and leave the backoff unchanged.
 * @returns {Promise<EarningsReport | null>}
 */
export function requestEarnings(runtime, { range, signal, isExpectedError }) {
  const { services, stores, backoffs } = runtime;
  const { session } = stores.auth.getState();
  const queueState = getQueueState(runtime);

  function saveBillingScope(hasBillingScope) {
    const isChanged = stores.credential.getState().hasBillingScope !== hasBillingScope;
    if (isChanged && !session.signal.aborted) stores.credential.setState({ hasBillingScope });
  }

  async function fetchReport() {
    const { apiKey } = session;
    try {
      const report = await services.marketplace.fetchEarnings({ apiKey, signal, ...range });
      saveBillingScope(true);
      return report;
    } catch (error) {
      if (!signal.aborted && !isExpectedError?.(error)) queueState.lastError = error;
      if (isMissingBillingScope(error)) saveBillingScope(false);
      throw error;
    }
  }

  function assertAllowed() {
    if (!session || session.signal.aborted) throw new Error('The session has ended');
    // A refused range or an unreadable body says nothing about a request for another range.
    const isRangeSpecific = queueState.lastError?.kind === 'provider_error';
    if (!isRangeSpecific && !backoffs.earnings.allowsRequest()) throw queueState.lastError;
  }

  const send = () =>
    backoffs.earnings.track(fetchReport(), signal, isExpectedError).catch((error) => {
      if (isExpectedError?.(error)) return null;
      throw error;
    });
  return queueState.enqueue({ send, assertAllowed, signal });
}
