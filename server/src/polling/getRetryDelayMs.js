import { getBackoffDelayMs, MACHINE_LIST_INTERVAL_MS, SECOND_MS } from '@rackyield/core';

// After this many failures in a row, a 429 is no longer taken for a collision.
const MAX_COLLISION_COUNT = 24;
const BACKOFF_JITTER_SHARE = 0.2;
const MAX_JITTER_MS = 30 * SECOND_MS;

/**
 * Returns the delay after a failed poll. A 429 is usually a collision with another client of the
 * account, so it is repeated within seconds; any other failure backs off. Each delay has jitter,
 * because a multiple of the poll interval would repeat the collision and keep keys in step.
 * @param {{ status?: number | null, retryAfterMs?: number | null }} failure
 * @param {number} failureCount Consecutive failures, from 1.
 * @param {number} [randomFraction] From 0 to 1.
 * @returns {number} Never less than `failure.retryAfterMs`.
 */
export function getRetryDelayMs(
  { status, retryAfterMs },
  failureCount,
  randomFraction = Math.random(),
) {
  const requestedMs = retryAfterMs ?? MACHINE_LIST_INTERVAL_MS;
  const earliestMs = requestedMs + randomFraction * Math.min(2 * requestedMs, MAX_JITTER_MS);
  if (status === 429 && failureCount <= MAX_COLLISION_COUNT) return earliestMs;
  const backoffMs = getBackoffDelayMs(failureCount) * (1 - randomFraction * BACKOFF_JITTER_SHARE);
  return Math.max(earliestMs, backoffMs);
}
