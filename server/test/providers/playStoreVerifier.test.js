import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { createPlayStoreVerifier } from '../../src/subscriptions/stores/createPlayStoreVerifier.js';
import {
  CURRENT_TIME,
  FIXED_CLOCK,
  NEXT_PERIOD_END,
  PERIOD_END,
  PREVIOUS_DAY,
} from './fixtures.js';
import { buildPlayError, startPlayStoreServer } from './startPlayStoreServer.js';

const PURCHASE_TOKEN = 'abcdefgh.AO-J1O_test';

let store;

function createVerifier(overrides) {
  return createPlayStoreVerifier({ ...store.verifierOptions, ...overrides });
}

function verifySubscription(subscription, optionOverrides) {
  const proof = store.setSubscription(PURCHASE_TOKEN, { expiresAt: PERIOD_END, ...subscription });
  return createVerifier(optionOverrides).verifyProof(proof);
}

beforeEach(async () => {
  store = await startPlayStoreServer({ clock: FIXED_CLOCK });
});

afterEach(() => store.close());

for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
  test(`${state} is entitled until expiryTime`, async () => {
    const { status, entitledUntil } = await verifySubscription({ state });

    assert.deepEqual({ status, entitledUntil }, { status: 'entitled', entitledUntil: PERIOD_END });
  });
}

for (const state of ['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED']) {
  test(`${state} is not entitled even before expiryTime`, async () => {
    assert.deepEqual(await verifySubscription({ state }), { status: 'not_entitled' });
  });
}

test('CANCELED is entitled 1 ms before expiryTime and not at expiryTime', async () => {
  const verifyCanceled = (offsetMs) =>
    verifySubscription({ state: 'CANCELED', expiresAt: new Date(+CURRENT_TIME + offsetMs) });

  assert.equal((await verifyCanceled(1)).status, 'entitled');
  assert.equal((await verifyCanceled(0)).status, 'not_entitled');
});

test('ACTIVE with a past expiryTime is entitled for another hour', async () => {
  const { entitledUntil } = await verifySubscription({ expiresAt: PREVIOUS_DAY });

  assert.deepEqual(entitledUntil, new Date('2027-01-10T13:00:00Z'));
});

test('a renewal extends the entitlement and keeps the subscriptionId', async () => {
  const initialResult = await verifySubscription();
  store.setSubscription(PURCHASE_TOKEN, { expiresAt: NEXT_PERIOD_END });

  const result = await createVerifier().checkSubscription(initialResult.reference);

  assert.deepEqual(result, { ...initialResult, entitledUntil: NEXT_PERIOD_END });
});

test('the subscriptionId is a hash instead of the purchase token', async () => {
  assert.match((await verifySubscription()).subscriptionId, /^play_store:[0-9a-f]{64}$/);
});

test('a subscription to another product is invalid', async () => {
  assert.deepEqual(await verifySubscription({ productId: 'other' }), { status: 'invalid' });
});

test('no guessed token reaches an existing subscription by altering the request path', async () => {
  store.setSubscription('paid', { expiresAt: PERIOD_END });
  const fragment = fc.constantFrom('.', '..', '/', '\\', '?', '#', '%2e', '%2f', '\n', 'paid');
  const guessedToken = fc
    .string({ unit: fragment, maxLength: 5 })
    .filter((text) => text !== 'paid');

  await fc.assert(
    fc.asyncProperty(guessedToken, async (purchaseToken) => {
      assert.deepEqual(await createVerifier().verifyProof({ purchaseToken }), {
        status: 'invalid',
      });
    }),
    { seed: 1, numRuns: 60, examples: [['..'], ['x/../paid'], ['paid?'], ['paid#'], ['']] },
  );
});

for (const [description, response, expectedStatus] of [
  [
    'a token expired for over 60 days',
    buildPlayError(410, 'subscriptionNoLongerAvailable'),
    'not_entitled',
  ],
  ['an unknown token', buildPlayError(404, 'purchaseTokenNotFound'), 'invalid'],
  ['a missing permission', buildPlayError(401, 'permissionDenied'), 'unavailable'],
  ['an exceeded quota', buildPlayError(403, 'rateLimitExceeded'), 'unavailable'],
  ['a server error', buildPlayError(503, 'backendError'), 'unavailable'],
  ['an HTML 404', { status: 404, body: '<html></html>' }, 'unavailable'],
  ['an HTML 200', { status: 200, body: '<html></html>' }, 'unavailable'],
]) {
  test(`${description} means ${expectedStatus}`, async () => {
    store.enqueueResponse(response);

    assert.equal((await verifySubscription()).status, expectedStatus);
  });
}

test('an incorrect packageName means unavailable', async () => {
  assert.equal((await verifySubscription({}, { packageName: 'other' })).status, 'unavailable');
});

test('a request timeout means unavailable, with no token in the reason', async () => {
  store.enqueueResponse('no_response');

  assert.deepEqual(await verifySubscription({}, { timeoutMs: 100 }), {
    status: 'unavailable',
    reason: 'Store query failed: ERR_CANCELED',
  });
});

test('a getAccessToken timeout means unavailable', async () => {
  const options = { getAccessToken: () => new Promise(() => {}), timeoutMs: 20 };

  assert.equal((await verifySubscription({}, options)).status, 'unavailable');
});
