import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { classifyMarketplaceError, getBackoffDelayMs } from './errors.js';

const INVALID_KEY = { msg: 'Invalid user key' };
const MISSING_PERMISSION = { msg: 'Authorization Error. Your key lacks the billing_read group.' };
const TWO_FACTOR = { msg: 'Authorization Error. Log in using Two Factor Authentication' };

for (const [description, status, body, expectedKind] of [
  ['an unknown key', 404, INVALID_KEY, 'invalid_key'],
  ['a deleted key', 401, INVALID_KEY, 'invalid_key'],
  ['a rejected key', 403, INVALID_KEY, 'invalid_key'],
  ['an expired session', 404, { msg: 'Session expired. Log in.' }, 'invalid_key'],
  ['the key message under "message"', 401, { message: INVALID_KEY.msg }, 'invalid_key'],
  ['the key message under "detail"', 401, { detail: INVALID_KEY.msg }, 'invalid_key'],
  ['the key message as plain text', 401, `${INVALID_KEY.msg}\n`, 'invalid_key'],
  ['the key message', 400, INVALID_KEY, 'provider_error'],
  ['the key message', 429, INVALID_KEY, 'transient'],
  ['the key message', 500, INVALID_KEY, 'transient'],
  ['a missing permission', 401, MISSING_PERMISSION, 'missing_permission'],
  ['a two-factor requirement', 401, TWO_FACTOR, 'two_factor_required'],
  ['an unrecognized message', 403, { msg: 'Login required' }, 'unauthorized'],
  ['an HTML page', 401, '<html>401</html>', 'unauthorized'],
  ['an unknown route', 404, { msg: 'Not found' }, 'provider_error'],
  ['a retired endpoint', 410, { error: 'deprecated_endpoint' }, 'provider_error'],
  ['an empty body', 499, undefined, 'provider_error'],
  ['no response', undefined, undefined, 'transient'],
]) {
  test(`${description} with status ${status} is ${expectedKind}`, () => {
    assert.equal(classifyMarketplaceError({ status, body }), expectedKind);
  });
}

test('an arbitrary 404 body never invalidates the key', () => {
  const body = fc.oneof(fc.jsonValue(), fc.record({ msg: fc.jsonValue(), detail: fc.jsonValue() }));
  fc.assert(
    fc.property(body, (value) => {
      assert.equal(classifyMarketplaceError({ status: 404, body: value }), 'provider_error');
    }),
    { seed: 1 },
  );
});

test('the backoff is 30, 60, then 120 seconds', () => {
  const delays = [1, 2, 3, 40].map((failureCount) => getBackoffDelayMs(failureCount));

  assert.deepEqual(delays, [30_000, 60_000, 120_000, 120_000]);
});

test('Retry-After applies only when it exceeds the backoff', () => {
  assert.equal(getBackoffDelayMs(1, 29_000), 30_000);
  assert.equal(getBackoffDelayMs(1, 31_000), 31_000);
});
