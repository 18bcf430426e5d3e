import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { setImmediate as runPendingWork } from 'node:timers/promises';
import { MarketplaceError } from './errors.js';
import { parseRetryAfter, retryAfterRateLimit } from './rateLimit.js';

describe('parseRetryAfter', () => {
  for (const [value, expectedMs] of [
    ['90', 90_000],
    ['86400', 3_600_000],
    ['Fri, 15 Jan 2027 08:02:00 GMT', 120_000],
    ['Sat, 16 Jan 2027 08:00:00 GMT', 3_600_000],
    ['Fri, 15 Jan 2027 07:59:00 GMT', null],
    ['Fri, never GMT', null],
    ['-5', null],
    ['soon', null],
    [undefined, null],
  ]) {
    test(`${value} gives ${expectedMs}`, () => {
      const currentTime = new Date('2027-01-15T08:00:00Z');

      assert.equal(parseRetryAfter({ 'retry-after': value }, currentTime), expectedMs);
    });
  }
});

describe('retryAfterRateLimit', () => {
  const createError = (status, retryAfterMs) =>
    new MarketplaceError({ kind: 'transient', status, retryAfterMs });

  // Fails with each of `errors` in turn and then succeeds, while the timers advance by `elapsedMs`.
  async function runRequest(context, errors, { elapsedMs = 60_000, ...options } = {}) {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const sendRequest = mock.fn(async () => {
      if (errors.length > 0) throw errors.shift();
      return 'success';
    });
    let result = 'pending';
    retryAfterRateLimit(sendRequest, options).then(
      (value) => (result = value),
      ({ status }) => (result = status),
    );
    for (let timeMs = 0; timeMs < elapsedMs; timeMs += 100) {
      await runPendingWork();
      context.mock.timers.tick(100);
    }
    await runPendingWork();
    return [result, sendRequest.mock.callCount()];
  }

  test('a 429 is not repeated within 2.5 seconds', async (context) => {
    const outcome = await runRequest(context, [createError(429)], { elapsedMs: 2400 });

    assert.deepEqual(outcome, ['pending', 1]);
  });

  test('a 429 is repeated within 3 seconds', async (context) => {
    const outcome = await runRequest(context, [createError(429)], { elapsedMs: 3000 });

    assert.deepEqual(outcome, ['success', 2]);
  });

  test('a 429 is not repeated before its Retry-After', async (context) => {
    const outcome = await runRequest(context, [createError(429, 10_000)], { elapsedMs: 9900 });

    assert.deepEqual(outcome, ['pending', 1]);
  });

  test('the third 429 in a row is the result', async (context) => {
    const errors = [createError(429), createError(429), createError(429)];

    assert.deepEqual(await runRequest(context, errors), [429, 3]);
  });

  test('a Retry-After over 12 seconds is not waited for', async (context) => {
    assert.deepEqual(await runRequest(context, [createError(429, 13_000)]), [429, 1]);
  });

  test('another failure is not repeated', async (context) => {
    assert.deepEqual(await runRequest(context, [createError(502)]), [502, 1]);
  });

  test('requiresRetryAfter repeats only a 429 with Retry-After', async (context) => {
    const errors = [createError(429, 2000), createError(429)];

    assert.deepEqual(await runRequest(context, errors, { requiresRetryAfter: true }), [429, 2]);
  });

  test('an abort ends the delay without another request', async () => {
    const controller = new AbortController();
    const sendRequest = mock.fn(() => Promise.reject(createError(429)));
    const request = retryAfterRateLimit(sendRequest, { signal: controller.signal });
    await runPendingWork();

    controller.abort();

    await assert.rejects(request, { status: 429 });
    assert.equal(sendRequest.mock.callCount(), 1);
  });
});
