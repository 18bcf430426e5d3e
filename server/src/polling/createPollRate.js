import { SECOND_MS } from '@rackyield/core';

const WINDOW_POLL_COUNT = 100;
// Above the share that collisions with the hosts' own clients explain.
const WIDESPREAD_SHARE = 0.25;
const DOUBLING_TIME_MS = 60 * SECOND_MS;
// The longest backoff. Without a minimum rate, 429s that do not depend on it would stop all polling.
const MAX_KEY_INTERVAL_SECONDS = 120;

/**
 * Chooses this process's polls per second. When 429s are widespread, the marketplace is limiting
 * the server's address: the rate falls to what was accepted, and then rises again.
 * @param {object} options
 * @param {number} options.maxPollsPerSecond
 * @param {() => Promise<number>} options.countKeys
 * @param {() => number} options.getMonotonicMs
 */
export function createPollRate({ maxPollsPerSecond, countKeys, getMonotonicMs }) {
  let window = { startedAtMs: getMonotonicMs(), pollCount: 0, limitedCount: 0 };
  let slowdown = null;

  return {
    getPollsPerSecond() {
      if (!slowdown) return maxPollsPerSecond;
      const factor = 2 ** ((getMonotonicMs() - slowdown.startedAtMs) / DOUBLING_TIME_MS);
      return Math.min(maxPollsPerSecond, slowdown.pollsPerSecond * factor);
    },

    /** @param {{ isRateLimited: boolean }} poll */
    recordPoll({ isRateLimited }) {
      window.pollCount += 1;
      if (isRateLimited) window.limitedCount += 1;
    },

    /** Adjusts the rate once enough polls have been recorded. */
    async updateRate() {
      const { startedAtMs, pollCount, limitedCount } = window;
      const currentMs = getMonotonicMs();
      // Responses arrive in bursts, so a shorter window would overstate the accepted rate.
      if (pollCount < WINDOW_POLL_COUNT || currentMs - startedAtMs < SECOND_MS) return;
      window = { startedAtMs: currentMs, pollCount: 0, limitedCount: 0 };
      if (limitedCount < pollCount * WIDESPREAD_SHARE) return;

      const acceptedPerSecond =
        ((pollCount - limitedCount) * SECOND_MS) / (currentMs - startedAtMs);
      const minPollsPerSecond = Math.max(1, (await countKeys()) / MAX_KEY_INTERVAL_SECONDS);
      const pollsPerSecond = Math.max(acceptedPerSecond, minPollsPerSecond);
      slowdown = { startedAtMs: currentMs, pollsPerSecond };
    },
  };
}
