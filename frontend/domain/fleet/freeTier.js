import { DAY_MS } from '@rackyield/core';

/**
 * Returns when the free plan's live machine may change again, or null if it may change now.
 * @param {string | null} changedAt
 * @param {Date} currentTime
 * @returns {Date | null}
 */
export function getNextLiveChangeTime(changedAt, currentTime) {
  const elapsedMs = currentTime - new Date(changedAt ?? 0);
  // A change far in the future was recorded under a wrong clock and must not block for that long.
  return Math.abs(elapsedMs) < DAY_MS ? new Date(Date.parse(changedAt) + DAY_MS) : null;
}
