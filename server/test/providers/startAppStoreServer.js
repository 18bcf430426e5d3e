import { jwtVerify } from 'jose';
import { createAppStoreSigner, createSigningKeyPair } from './certificates.js';
import {
  APP_ID,
  PRODUCT_ID,
  SYSTEM_CLOCK,
  readBearerToken,
  startLoopbackServer,
} from './startLoopbackServer.js';

const ISSUER_ID = '00000000-0000-4000-8000-000000000001';
const KEY_ID = 'IAP1234567';

export const APP_STORE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

/**
 * @typedef {object} AppStoreSubscription
 * @property {Date} expiresAt
 * @property {number} [status] A value of `APP_STORE_STATUS`; `active` by default.
 * @property {Date} [gracePeriodExpiresAt]
 * @property {boolean} [willRenew]
 * @property {'Production' | 'Sandbox'} [environment]
 * @property {object} [transactionOverrides] Fields of the signed transaction.
 */

/**
 * Starts an App Store Server API server for both environments. Pass `verifierOptions` to
 * `createAppStoreVerifier`.
 * @param {{ clock?: { now: () => Date } }} [options]
 */
export async function startAppStoreServer({ clock = SYSTEM_CLOCK } = {}) {
  const signer = await createAppStoreSigner();
  const { privateKey, publicKey } = createSigningKeyPair();
  const entries = new Map();

  async function isAuthorized(request) {
    const token = await jwtVerify(readBearerToken(request), publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      currentDate: clock.now(),
    }).catch(() => null);
    if (!token) return false;
    const { bid, iat, exp } = token.payload;
    return token.protectedHeader.kid === KEY_ID && bid === APP_ID && exp - iat <= 3600;
  }

  const server = await startLoopbackServer(async (request) => {
    if (!(await isAuthorized(request))) return { status: 401, body: 'Unauthenticated' };
    const [, environment, id] =
      /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(request.path) ?? [];
    if (!id) return { status: 400, body: { errorCode: 4000006 } };
    const entry = entries.get(`${environment}:${id}`);
    if (!entry) return { status: 404, body: { errorCode: 4040010 } };
    const data = [{ subscriptionGroupIdentifier: '20000001', lastTransactions: [entry] }];
    return { status: 200, body: { environment, bundleId: APP_ID, data } };
  });

  /**
   * Creates or replaces a subscription and returns the proof that a device would send for it.
   * @param {string} originalTransactionId Decimal digits.
   * @param {AppStoreSubscription} subscription
   */
  async function setSubscription(originalTransactionId, subscription) {
    const { status = APP_STORE_STATUS.active, environment = 'Production' } = subscription;
    const signedDate = clock.now().getTime();
    const commonFields = { originalTransactionId, productId: PRODUCT_ID, environment, signedDate };
    const signedTransactionInfo = await signer.signPayload({
      ...commonFields,
      bundleId: APP_ID,
      expiresDate: subscription.expiresAt.getTime(),
      revocationDate: status === APP_STORE_STATUS.revoked ? signedDate : undefined,
      ...subscription.transactionOverrides,
    });
    const signedRenewalInfo = await signer.signPayload({
      ...commonFields,
      autoRenewStatus: subscription.willRenew === false ? 0 : 1,
      gracePeriodExpiresDate: subscription.gracePeriodExpiresAt?.getTime(),
    });
    const entry = { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo };
    entries.set(`${environment}:${originalTransactionId}`, entry);
    return { store: 'app_store', signedTransaction: signedTransactionInfo, environment };
  }

  return {
    ...server,
    setSubscription,
    verifierOptions: {
      baseUrls: { Production: `${server.url}/Production`, Sandbox: `${server.url}/Sandbox` },
      bundleId: APP_ID,
      productId: PRODUCT_ID,
      issuerId: ISSUER_ID,
      keyId: KEY_ID,
      privateKey,
      rootCertificates: [signer.rootCertificate],
      clock,
    },
  };
}
