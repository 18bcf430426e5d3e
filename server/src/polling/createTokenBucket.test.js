import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTokenBucket } from './createTokenBucket.js';

// Takes every available token at each step, and returns the total.
function countTakenTokens({ tokensPerSecond, stepMs, durationMs }) {
  let currentMs = 0;
  let takenCount = 0;
  const bucket = createTokenBucket(
    () => tokensPerSecond,
    () => currentMs,
  );
  for (; currentMs <= durationMs; currentMs += stepMs) {
    const tokenCount = bucket.countTokens();
    bucket.takeTokens(tokenCount);
    takenCount += tokenCount;
  }
  return takenCount;
}

test('ten seconds give ten times the rate, plus the initial burst', () => {
  assert.equal(countTakenTokens({ tokensPerSecond: 500, stepMs: 50, durationMs: 10_000 }), 5100);
});

test('a rate below one token per step still gives tokens', () => {
  assert.equal(countTakenTokens({ tokensPerSecond: 1, stepMs: 250, durationMs: 10_000 }), 11);
});

test('a long pause saves up only one burst', () => {
  assert.equal(countTakenTokens({ tokensPerSecond: 500, stepMs: 60_000, durationMs: 60_000 }), 200);
});

test('a rate of 0 gives no token', () => {
  assert.equal(countTakenTokens({ tokensPerSecond: 0, stepMs: 250, durationMs: 10_000 }), 0);
});
