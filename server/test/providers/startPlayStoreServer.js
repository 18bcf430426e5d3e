import { randomUUID } from 'node:crypto';
import {
  APP_ID,
  PRODUCT_ID,
  SYSTEM_CLOCK,
  readBearerToken,
  startLoopbackServer,
} from './startLoopbackServer.js';

const PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/subscriptionsv2\/tokens\/([^/?]+)$/;

/**
 * Builds a Google Play Developer API error response.
 * @param {number} status
 * @param {string} reason
 */
export function buildPlayError(status, reason) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

/**
 * Starts a Google Play Developer API server. Pass `verifierOptions` to `createPlayStoreVerifier`.
 * @param {{ clock?: { now: () => Date } }} [options]
 */
export async function startPlayStoreServer({ clock = SYSTEM_CLOCK } = {}) {
  const accessToken = randomUUID();
  const subscriptions = new Map();

  const server = await startLoopbackServer((request) => {
    const [, packageName, encodedToken] = PATH_PATTERN.exec(request.path) ?? [];
    if (!encodedToken) return { status: 404, body: '<html>Not Found</html>' };
    if (readBearerToken(request) !== accessToken) return buildPlayError(401, 'authError');
    if (packageName !== APP_ID) return buildPlayError(404, 'applicationNotFound');
    const subscription = subscriptions.get(decodeURIComponent(encodedToken));
    return subscription ? { status: 200, body: subscription } : buildPlayError(400, 'invalid');
  });

  /**
   * Creates or replaces a subscription and returns the proof that a device would send for it.
   * @param {string} purchaseToken
   * @param {{ expiresAt: Date, state?: string, productId?: string }} subscription `state` omits the
   *   `SUBSCRIPTION_STATE_` prefix.
   */
  function setSubscription(purchaseToken, { expiresAt, state = 'ACTIVE', productId = PRODUCT_ID }) {
    subscriptions.set(purchaseToken, {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ productId, expiryTime: expiresAt.toISOString() }],
    });
    return { store: 'play_store', purchaseToken };
  }

  return {
    ...server,
    setSubscription,
    verifierOptions: {
      baseUrl: server.url,
      packageName: APP_ID,
      productId: PRODUCT_ID,
      getAccessToken: async () => accessToken,
      clock,
    },
  };
}
