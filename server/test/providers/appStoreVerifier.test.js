import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { decodeJwt } from 'jose';
import { createAppStoreVerifier } from '../../src/subscriptions/stores/createAppStoreVerifier.js';
import { createAppStoreSigner } from './certificates.js';
import { FIXED_CLOCK, NEXT_PERIOD_END, PERIOD_END, PREVIOUS_DAY } from './fixtures.js';
import { APP_STORE_STATUS, startAppStoreServer } from './startAppStoreServer.js';

const REFERENCE = { environment: 'Production', originalTransactionId: '1000' };

let store;
let proof;

function createVerifier(overrides) {
  return createAppStoreVerifier({ ...store.verifierOptions, ...overrides });
}

function setSubscription(overrides) {
  return store.setSubscription('1000', { expiresAt: PERIOD_END, ...overrides });
}

async function checkAfterChange(overrides) {
  await setSubscription(overrides);
  return createVerifier().checkSubscription(REFERENCE);
}

beforeEach(async () => {
  store = await startAppStoreServer({ clock: FIXED_CLOCK });
  proof = await setSubscription();
});

afterEach(() => store.close());

test('an active subscription is entitled until its expiry', async () => {
  assert.deepEqual(await createVerifier().verifyProof(proof), {
    status: 'entitled',
    reference: REFERENCE,
    subscriptionId: 'app_store:Production:1000',
    entitledUntil: PERIOD_END,
  });
});

test('a sandbox proof is checked in the sandbox environment', async () => {
  const sandboxProof = await setSubscription({ environment: 'Sandbox' });

  assert.equal((await createVerifier().verifyProof(sandboxProof)).status, 'entitled');
  assert.equal(store.requests[0].path, '/Sandbox/inApps/v1/subscriptions/1000');
});

test('a renewal extends the entitlement', async () => {
  const { entitledUntil } = await checkAfterChange({ expiresAt: NEXT_PERIOD_END });

  assert.deepEqual(entitledUntil, NEXT_PERIOD_END);
});

test('a grace period is entitled until its end', async () => {
  const { entitledUntil } = await checkAfterChange({
    status: APP_STORE_STATUS.gracePeriod,
    expiresAt: PREVIOUS_DAY,
    gracePeriodExpiresAt: PERIOD_END,
  });

  assert.deepEqual(entitledUntil, PERIOD_END);
});

test('a cancelled subscription is entitled until the paid period ends', async () => {
  assert.deepEqual((await checkAfterChange({ willRenew: false })).entitledUntil, PERIOD_END);
});

for (const statusName of ['expired', 'billingRetry', 'revoked']) {
  test(`an earlier valid proof is not entitled once the status is ${statusName}`, async () => {
    await setSubscription({ status: APP_STORE_STATUS[statusName] });

    assert.deepEqual(await createVerifier().verifyProof(proof), { status: 'not_entitled' });
  });
}

test('an active subscription to another product is invalid', async () => {
  const result = await checkAfterChange({ transactionOverrides: { productId: 'other' } });

  assert.deepEqual(result, { status: 'invalid' });
});

for (const transactionOverrides of [
  { bundleId: 'com.example.app' },
  { productId: 'other' },
  { environment: 'Sandbox' },
  { originalTransactionId: '../history/1000' },
]) {
  test(`a proof with ${JSON.stringify(transactionOverrides)} is invalid`, async () => {
    const result = await createVerifier().verifyProof(
      await setSubscription({ transactionOverrides }),
    );

    assert.deepEqual(result, { status: 'invalid' });
    assert.deepEqual(store.requests, []);
  });
}

test('a proof from the Xcode environment is invalid', async () => {
  const xcodeProof = await setSubscription({ environment: 'Xcode' });

  assert.deepEqual(await createVerifier().verifyProof(xcodeProof), { status: 'invalid' });
});

test('a forged proof with an existing transaction id is invalid', async () => {
  const untrustedSigner = await createAppStoreSigner();
  const signedTransaction = await untrustedSigner.signPayload(decodeJwt(proof.signedTransaction));

  const result = await createVerifier().verifyProof({ ...proof, signedTransaction });

  assert.deepEqual(result, { status: 'invalid' });
});

test('a guessed transaction id is not a proof', async () => {
  const result = await createVerifier().verifyProof({ ...proof, signedTransaction: '1000' });

  assert.deepEqual(result, { status: 'invalid' });
});

test('a signed transaction that the store does not have yet is unavailable', async () => {
  store.enqueueResponse({ status: 404, body: { errorCode: 4040010 } });

  assert.equal((await createVerifier().verifyProof(proof)).status, 'unavailable');
});

for (const [description, response] of [
  ['a retryable 404', { status: 404, body: { errorCode: 4040002 } }],
  ['an unknown app', { status: 404, body: { errorCode: 4040003 } }],
  ['a rate limit', { status: 429, body: { errorCode: 4290000 } }],
  ['a server error', { status: 500, body: { errorCode: 5000001 } }],
  ['an HTML 200', { status: 200, body: '<html></html>' }],
  ['an unknown status', { status: 200, body: { data: [{ lastTransactions: [{ status: 9 }] }] } }],
  ['an unsigned entry', { status: 200, body: { data: [{ lastTransactions: [{ status: 1 }] }] } }],
  ['a connection reset', 'disconnect'],
]) {
  test(`${description} means unavailable`, async () => {
    store.enqueueResponse(response);

    assert.equal((await createVerifier().verifyProof(proof)).status, 'unavailable');
  });
}

test('an incorrect keyId means unavailable', async () => {
  assert.deepEqual(await createVerifier({ keyId: 'OTHER' }).verifyProof(proof), {
    status: 'unavailable',
    reason: 'App Store HTTP 401',
  });
});

test('creation throws without a root certificate', () => {
  assert.throws(() => createVerifier({ rootCertificates: [] }), /rootCertificates/);
});
