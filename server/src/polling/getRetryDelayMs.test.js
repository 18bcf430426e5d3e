import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getRetryDelayMs } from './getRetryDelayMs.js';

for (const [failure, failureCount, expectedSeconds] of [
  [{ status: 502 }, 1, [30, 24]],
  [{ status: 502 }, 2, [60, 48]],
  [{ status: 502 }, 9, [120, 96]],
  [{ status: 429 }, 24, [2.5, 7.5]],
  [{ status: 429 }, 25, [120, 96]],
  [{ status: 429, retryAfterMs: 2000 }, 1, [2, 6]],
  [{ status: 503, retryAfterMs: 200_000 }, 1, [200, 230]],
]) {
  test(`failure ${failureCount} of ${JSON.stringify(failure)} waits ${expectedSeconds.join(' to ')} s`, () => {
    const delaysMs = [0, 1].map((fraction) => getRetryDelayMs(failure, failureCount, fraction));

    assert.deepEqual(
      delaysMs.map((delayMs) => delayMs / 1000),
      expectedSeconds,
    );
  });
}

test('the delay is never shorter than Retry-After', () => {
  const property = fc.property(
    fc.record({ status: fc.constantFrom(429, 503), retryAfterMs: fc.nat(3_600_000) }),
    fc.integer({ min: 1, max: 50 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (failure, failureCount, fraction) =>
      getRetryDelayMs(failure, failureCount, fraction) >= failure.retryAfterMs,
  );
  fc.assert(property, { seed: 1 });
});
