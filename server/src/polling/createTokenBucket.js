import { SECOND_MS } from '@rackyield/core';

const BURST_SECONDS = 0.2;

/**
 * Creates a token bucket that holds a fifth of a second's tokens, rounded up.
 * @param {() => number} getTokensPerSecond
 * @param {() => number} getMonotonicMs
 */
export function createTokenBucket(getTokensPerSecond, getMonotonicMs) {
  let tokenCount = Infinity;
  let refilledAtMs = getMonotonicMs();
  return {
    countTokens() {
      const currentMs = getMonotonicMs();
      const tokensPerSecond = getTokensPerSecond();
      const capacity = Math.ceil(tokensPerSecond * BURST_SECONDS);
      const refillCount = ((currentMs - refilledAtMs) / SECOND_MS) * tokensPerSecond;
      tokenCount = Math.min(capacity, tokenCount + refillCount);
      refilledAtMs = currentMs;
      return Math.floor(tokenCount);
    },
    /** @param {number} count */
    takeTokens(count) {
      tokenCount -= count;
    },
  };
}
