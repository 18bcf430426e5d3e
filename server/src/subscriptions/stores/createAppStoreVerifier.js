/** @import { StoreVerifier } from './interfaces.js' */
import { X509Certificate, createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { getEntitledUntil } from './getEntitledUntil.js';
import { queryStore } from './queryStore.js';
import { verifyAppleJws } from './verifyAppleJws.js';

const ENVIRONMENTS = ['Production', 'Sandbox'];
const ACCESS_TOKEN_LIFETIME_SECONDS = 300;
const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };
// The "not found" codes, such as 4040010, are absent. Apple signed the transaction, so they mean that
// its server does not have it yet.
const INVALID_TRANSACTION_ERROR_CODES = new Set([
  4000006, // InvalidTransactionIdError
  4000008, // InvalidOriginalTransactionIdError
]);

/**
 * Checks subscriptions with the App Store Server API. Throws if a key or certificate is malformed.
 * @param {object} options
 * @param {{ Production: string, Sandbox: string }} options.baseUrls App Review buys in the sandbox.
 * @param {string} options.bundleId
 * @param {string} options.productId
 * @param {string} options.issuerId
 * @param {string} options.keyId
 * @param {string} options.privateKey PEM content of the In-App Purchase key.
 * @param {(string | Buffer)[]} options.rootCertificates Apple's roots, one PEM or DER value each.
 * @param {{ now: () => Date }} options.clock
 * @param {number} [options.timeoutMs]
 * @returns {StoreVerifier}
 */
export function createAppStoreVerifier({
  baseUrls,
  bundleId,
  productId,
  issuerId,
  keyId,
  privateKey,
  rootCertificates,
  clock,
  timeoutMs,
}) {
  if (rootCertificates.length === 0) throw new Error('rootCertificates must not be empty');
  const trustedRoots = rootCertificates.map((certificate) => new X509Certificate(certificate));
  const signingKey = createPrivateKey(privateKey);

  function signAccessToken() {
    const issuedAt = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS)
      .sign(signingKey);
  }

  function matchesProduct(transaction, environment) {
    return (
      transaction.bundleId === bundleId &&
      transaction.productId === productId &&
      transaction.environment === environment
    );
  }

  // Returns null when the entry grants no product.
  async function readGrant({ status, signedTransactionInfo, signedRenewalInfo }) {
    if (!Object.values(STATUS).includes(status)) throw new RangeError(`Unknown status ${status}`);
    if (status !== STATUS.active && status !== STATUS.gracePeriod) return null;

    const transaction = await verifyAppleJws(signedTransactionInfo, trustedRoots);
    if (transaction.revocationDate) return null;
    if (status === STATUS.active) return { transaction, expiryMs: transaction.expiresDate };
    const renewal = await verifyAppleJws(signedRenewalInfo, trustedRoots);
    return { transaction, expiryMs: renewal.gracePeriodExpiresDate };
  }

  async function parseResponse({ status, data: body }, reference) {
    if (INVALID_TRANSACTION_ERROR_CODES.has(body?.errorCode)) return { status: 'invalid' };
    if (status !== 200) return { status: 'unavailable', reason: `App Store HTTP ${status}` };

    const { environment, originalTransactionId } = reference;
    const entries = body.data.flatMap((group) => group.lastTransactions);
    const grants = (await Promise.all(entries.map(readGrant))).filter((grant) => grant !== null);
    if (grants.length === 0) return { status: 'not_entitled' };
    const entitledExpiries = grants
      .filter(({ transaction }) => matchesProduct(transaction, environment))
      .map(({ expiryMs }) => expiryMs);
    if (entitledExpiries.length === 0) return { status: 'invalid' };
    return {
      status: 'entitled',
      reference,
      subscriptionId: `app_store:${environment}:${originalTransactionId}`,
      entitledUntil: getEntitledUntil(Math.max(...entitledExpiries), clock.now()),
    };
  }

  async function checkSubscription({ environment, originalTransactionId }) {
    if (!ENVIRONMENTS.includes(environment) || !/^\d+$/.test(originalTransactionId)) {
      return { status: 'invalid' };
    }
    return queryStore({
      url: `${baseUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`,
      getAccessToken: signAccessToken,
      parseResponse: (response) => parseResponse(response, { environment, originalTransactionId }),
      timeoutMs,
    });
  }

  // Transaction ids can be guessed, so the id is accepted only from a payload that Apple signed.
  async function verifyProof({ signedTransaction, environment }) {
    const transaction = await verifyAppleJws(signedTransaction, trustedRoots).catch(() => null);
    if (!transaction || !matchesProduct(transaction, environment)) return { status: 'invalid' };
    return checkSubscription(transaction);
  }

  return { verifyProof, checkSubscription };
}
