import { createBackoff } from './createBackoff';

let currentMs;
let backoff;
beforeEach(() => {
  currentMs = 1_000_000_000;
  backoff = createBackoff({ now: () => new Date(currentMs) });
});

const recordFailure = (error, signal) =>
  backoff.recordOutcome(Promise.reject(error), signal).catch(() => {});

test.each([
  [10_000, 30_000],
  [90_000, 90_000],
])('Retry-After of %i ms gives a delay of %i ms', async (retryAfterMs, expectedDelayMs) => {
  await recordFailure({ status: 429, retryAfterMs });

  expect(backoff.getRetryDelayMs()).toBe(expectedDelayMs);
});

test('an aborted request is not a failure', async () => {
  await recordFailure({ status: null }, { aborted: true });

  expect(backoff.getRetryDelayMs()).toBeNull();
});

test('an ignored error does not reset the count of failures', async () => {
  await recordFailure({ status: 500 });
  await backoff
    .recordOutcome(Promise.reject(new Error('Range refused')), undefined, () => true)
    .catch(() => {});

  await recordFailure({ status: 500 });

  expect(backoff.getRetryDelayMs()).toBe(60_000);
});

test('a clock set back by a day does not suspend requests', async () => {
  await recordFailure({ status: 500 });

  currentMs -= 86_400_000;

  expect(backoff.allowsRequest()).toBe(true);
});
