import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPollRate } from './createPollRate.js';

// 100 polls in one second, with 3,000 keys.
async function createRateAfterWindow(limitedCount) {
  const time = { currentMs: 0 };
  const rate = createPollRate({
    maxPollsPerSecond: 500,
    countKeys: async () => 3000,
    getMonotonicMs: () => time.currentMs,
  });
  for (let index = 0; index < 100; index += 1) {
    rate.recordPoll({ isRateLimited: index < limitedCount });
  }
  time.currentMs = 1000;
  await rate.updateRate();
  return { rate, time };
}

for (const [limitedCount, expectedRate, description] of [
  [24, 500, 'keep the maximum rate'],
  [25, 75, 'lower the rate to the accepted one'],
  [100, 25, 'still poll each key every 120 s'],
]) {
  test(`${limitedCount} refusals in 100 polls ${description}`, async () => {
    const { rate } = await createRateAfterWindow(limitedCount);

    assert.equal(rate.getPollsPerSecond(), expectedRate);
  });
}

for (const [elapsedMs, expectedRate] of [
  [60_000, 100],
  [86_400_000, 500],
]) {
  test(`${elapsedMs} ms after a slowdown to 50 the rate is ${expectedRate}`, async () => {
    const { rate, time } = await createRateAfterWindow(50);

    time.currentMs += elapsedMs;

    assert.equal(rate.getPollsPerSecond(), expectedRate);
  });
}
