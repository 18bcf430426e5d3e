import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { verifyAppleJws } from '../../src/subscriptions/stores/verifyAppleJws.js';
import { createAppStoreSigner } from './certificates.js';
import { CURRENT_TIME, PREVIOUS_DAY } from './fixtures.js';

const PAYLOAD = { originalTransactionId: '1000', signedDate: CURRENT_TIME.getTime() };
const trustedSigner = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();

function verifyWithRootOf(signer, jws) {
  return verifyAppleJws(jws, [new X509Certificate(signer.rootCertificate)]);
}

test('returns the payload signed by a trusted chain', async () => {
  const jws = await trustedSigner.signPayload(PAYLOAD);

  assert.deepEqual(await verifyWithRootOf(trustedSigner, jws), PAYLOAD);
});

const [, ...trustedIssuers] = trustedSigner.x5c;
for (const [description, x5c, expectedError] of [
  ['its own chain with identical names', untrustedSigner.x5c, /does not chain/],
  [
    'its own leaf under trusted issuers',
    [untrustedSigner.x5c[0], ...trustedIssuers],
    /does not chain/,
  ],
  ['a copy of the trusted chain', trustedSigner.x5c, /signature verification failed/],
  ['a single certificate', [untrustedSigner.x5c[0]], /must contain 3/],
  ['no chain', undefined, /must contain 3/],
]) {
  test(`rejects another key that presents ${description}`, async () => {
    const jws = await untrustedSigner.signPayload(PAYLOAD, { x5c });

    await assert.rejects(verifyWithRootOf(trustedSigner, jws), expectedError);
  });
}

for (const [description, overrides, expectedError] of [
  ['a leaf without the marker extension', { leaf: { extensions: [] } }, /lacks/],
  ['an intermediate without the marker extension', { intermediate: { extensions: [] } }, /lacks/],
  ['an intermediate that is not a CA', { intermediate: { isAuthority: false } }, /does not chain/],
  [
    'an expired intermediate',
    { intermediate: { validity: { notAfter: PREVIOUS_DAY } } },
    /not valid/,
  ],
]) {
  test(`rejects ${description}`, async () => {
    const signer = await createAppStoreSigner(overrides);

    await assert.rejects(
      verifyWithRootOf(signer, await signer.signPayload(PAYLOAD)),
      expectedError,
    );
  });
}

test('accepts a signedDate at the expiry of the leaf and rejects a later one', async () => {
  const signer = await createAppStoreSigner({ leaf: { validity: { notAfter: PREVIOUS_DAY } } });
  const verifyAt = async (signedDate) =>
    verifyWithRootOf(signer, await signer.signPayload({ signedDate }));

  await assert.doesNotReject(verifyAt(PREVIOUS_DAY.getTime()));
  await assert.rejects(verifyAt(PREVIOUS_DAY.getTime() + 1), /not valid/);
});

test('rejects a modified payload', async () => {
  const [header, , signature] = (await trustedSigner.signPayload(PAYLOAD)).split('.');
  const [, payload] = (await trustedSigner.signPayload({ ...PAYLOAD, productId: 'x' })).split('.');

  await assert.rejects(
    verifyWithRootOf(trustedSigner, `${header}.${payload}.${signature}`),
    /signature verification failed/,
  );
});

test('rejects the algorithm "none"', async () => {
  const segments = [{ alg: 'none', x5c: trustedSigner.x5c }, PAYLOAD].map((segment) =>
    Buffer.from(JSON.stringify(segment)).toString('base64url'),
  );

  await assert.rejects(verifyWithRootOf(trustedSigner, `${segments.join('.')}.`), /not allowed/);
});
