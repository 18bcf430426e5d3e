import { SECOND_MS } from '@rackyield/core';

const BURST_SECONDS = 0.2;

/**
 * Creates a token bucket that holds a fifth of a second's tokens, rounded up.
 * @param {number} tokensPerSecond
 * @param {() => number} [getMonotonicMs]
 */
export function createTokenBucket(tokensPerSecond, getMonotonicMs = () => performance.now()) {
  const capacity = Math.ceil(tokensPerSecond * BURST_SECONDS);
  let tokenCount = capacity;
  let refilledAtMs = getMonotonicMs();
  return {
    countTokens() {
      const currentMs = getMonotonicMs();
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
