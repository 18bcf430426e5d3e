import { HOUR_MS, SECOND_MS } from '../time.js';

/** The marketplace answers one machine list per account in this interval, whoever asks. */
export const MACHINE_LIST_INTERVAL_MS = 2.5 * SECOND_MS;

// Bounds how long one response can suspend monitoring.
const MAX_RETRY_AFTER_MS = HOUR_MS;
// A user is waiting for the result of `retryAfterRateLimit`.
const MAX_TOTAL_RETRY_DELAY_MS = 12 * SECOND_MS;
const MAX_RETRY_COUNT = 2;
const MAX_JITTER_MS = SECOND_MS / 2;
const HTTP_DATE_PATTERN = /^[A-Z][a-z]+, .+ GMT$/;

/**
 * Returns the delay that a response's `Retry-After` requests, in seconds or as an HTTP date. A date
 * is compared with the response's `Date`, so a wrong local clock does not change the delay.
 * @param {Record<string, string> | undefined} headers With lowercase names.
 * @param {Date} currentTime Used if the response has no `Date`.
 * @returns {number | null} Milliseconds, at most one hour; null without a valid future value.
 */
export function parseRetryAfter(headers, currentTime) {
  const value = headers?.['retry-after'];
  const delayMs = HTTP_DATE_PATTERN.test(value)
    ? Date.parse(value) - (Date.parse(headers.date) || currentTime.getTime())
    : Number(value) * SECOND_MS;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}

/**
 * Sends a machine list request, and repeats it up to twice after a 429. The phone, the server and
 * the host's own tools share the account's limit, so a single 429 is only a collision.
 * @template Result
 * @param {() => Promise<Result>} sendRequest
 * @param {object} [options]
 * @param {AbortSignal} [options.signal] Ends the delay, and rejects with the last 429.
 * @param {boolean} [options.requiresRetryAfter] Repeats only a 429 that has `Retry-After`.
 * @returns {Promise<Result>}
 */
export async function retryAfterRateLimit(sendRequest, { signal, requiresRetryAfter } = {}) {
  let totalDelayMs = 0;
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      const isRepeatable = error.status === 429 && (error.retryAfterMs || !requiresRetryAfter);
      const delayMs = error.retryAfterMs ?? MACHINE_LIST_INTERVAL_MS;
      totalDelayMs += delayMs;
      const hasRetryLeft = retryCount < MAX_RETRY_COUNT && totalDelayMs <= MAX_TOTAL_RETRY_DELAY_MS;
      if (!isRepeatable || !hasRetryLeft || signal?.aborted) throw error;
      await waitForDelay(delayMs + Math.random() * MAX_JITTER_MS, signal);
      if (signal?.aborted) throw error;
    }
  }
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve) => {
    function endDelay() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
    const timer = setTimeout(endDelay, delayMs);
    signal?.addEventListener('abort', endDelay);
  });
}
