import { getBackoffDelayMs, SECOND_MS } from '@rackyield/core';

/**
 * Tracks consecutive failures of one endpoint.
 * @typedef {object} Backoff
 * @property {<Result>(request: Promise<Result>, signal?: AbortSignal, isIgnored?: (error: Error) => boolean) => Promise<Result>} recordOutcome
 *   Records the request's outcome, unless it was aborted or fails with an ignored error.
 * @property {() => number | null} getRetryDelayMs Time until the next attempt; null after a success.
 * @property {() => boolean} allowsRequest Whether a resume or a reconnect may send a request.
 * @property {() => Error | undefined} getLastError
 * @property {() => boolean} isRetryAfterPending Whether the last `Retry-After` forbids any request.
 * @property {() => void} reset Ends the backoff at the user's request, unless `Retry-After` is pending.
 */

/**
 * Creates the backoff of one endpoint.
 * @param {{ now: () => Date }} clock
 * @returns {Backoff}
 */
export function createBackoff(clock) {
  let failure = null;

  function recordFailure(error) {
    const count = (failure?.count ?? 0) + 1;
    const delayMs = getBackoffDelayMs(count, error.retryAfterMs);
    failure = { count, delayMs, failedAt: clock.now(), error };
  }

  // The absolute value keeps a clock that was set back from extending the delay.
  const getElapsedMs = () => Math.abs(clock.now() - failure.failedAt);
  const getRemainingMs = () => failure.delayMs - getElapsedMs();
  const isRetryAfterPending = () => failure !== null && getElapsedMs() < failure.error.retryAfterMs;

  return {
    async recordOutcome(request, signal, isIgnored) {
      try {
        const result = await request;
        if (!signal?.aborted) failure = null;
        return result;
      } catch (error) {
        if (!signal?.aborted && !isIgnored?.(error)) recordFailure(error);
        throw error;
      }
    },
    getRetryDelayMs: () => failure && Math.max(getRemainingMs(), SECOND_MS),
    // A request without a response is neither a rate limit nor a 5xx, so it may be repeated now.
    allowsRequest: () => !failure?.error.status || getRemainingMs() <= 0,
    getLastError: () => failure?.error,
    isRetryAfterPending,
    reset() {
      if (!isRetryAfterPending()) failure = null;
    },
  };
}

/**
 * Returns the query options that refresh on an interval, on resume and on reconnect, subject to
 * `backoff`.
 * @param {Backoff} backoff
 * @param {number | false} intervalMs The delay after a success; false for none.
 * @returns {object}
 */
export function getRefreshOptions(backoff, intervalMs) {
  const getRefetchMode = () => backoff.allowsRequest() && 'always';
  return {
    refetchInterval: () => backoff.getRetryDelayMs() ?? intervalMs,
    refetchOnWindowFocus: getRefetchMode,
    refetchOnReconnect: getRefetchMode,
  };
}
