/** @import { StoreVerifier } from './interfaces.js' */
import { createHash } from 'node:crypto';
import { getEntitledUntil } from './getEntitledUntil.js';
import { queryStore } from './queryStore.js';

const ACTIVE_STATES = new Set(['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD']);
const CANCELED_STATE = 'SUBSCRIPTION_STATE_CANCELED';
const INACTIVE_STATES = new Set([
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
  'SUBSCRIPTION_STATE_EXPIRED',
]);
// URL parsers resolve "." and ".." as path segments, and percent-encoding does not prevent it.
const PURCHASE_TOKEN_PATTERN = /^(?!\.+$)[!-~]+$/;

function classifyError({ status, data: body }) {
  const reason = body?.error?.errors?.[0]?.reason;
  // A body without `error` comes from a proxy; `applicationNotFound` is a configuration error.
  const concernsToken = Boolean(body?.error?.code) && reason !== 'applicationNotFound';
  if (concernsToken && status === 410) return { status: 'not_entitled' };
  if (concernsToken && (status === 400 || status === 404)) return { status: 'invalid' };
  return { status: 'unavailable', reason: `Google Play HTTP ${status}` };
}

/**
 * Checks subscriptions with `purchases.subscriptionsv2.get` of the Google Play Developer API.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {string} options.packageName
 * @param {string} options.productId
 * @param {() => Promise<string>} options.getAccessToken For the `androidpublisher` scope.
 * @param {{ now: () => Date }} options.clock
 * @param {number} [options.timeoutMs]
 * @returns {StoreVerifier}
 */
export function createPlayStoreVerifier({
  baseUrl,
  packageName,
  productId,
  getAccessToken,
  clock,
  timeoutMs,
}) {
  const applicationUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}`;

  function parseSubscription({ subscriptionState, lineItems }, purchaseToken) {
    if (INACTIVE_STATES.has(subscriptionState)) return { status: 'not_entitled' };
    const isCanceled = subscriptionState === CANCELED_STATE;
    if (!isCanceled && !ACTIVE_STATES.has(subscriptionState)) {
      return { status: 'unavailable', reason: `Unknown subscriptionState ${subscriptionState}` };
    }

    const lineItem = lineItems.find((item) => item.productId === productId);
    if (!lineItem) return { status: 'invalid' };
    const expiresAtMs = Date.parse(lineItem.expiryTime);
    const isPaid = expiresAtMs > clock.now().getTime();
    if (isCanceled && !isPaid) return { status: 'not_entitled' };
    return {
      status: 'entitled',
      reference: { purchaseToken },
      subscriptionId: `play_store:${createHash('sha256').update(purchaseToken).digest('hex')}`,
      entitledUntil: getEntitledUntil(expiresAtMs, clock.now()),
    };
  }

  async function checkSubscription({ purchaseToken }) {
    if (typeof purchaseToken !== 'string' || !PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      return { status: 'invalid' };
    }
    return queryStore({
      url: `${applicationUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      getAccessToken,
      parseResponse: (response) =>
        response.status === 200
          ? parseSubscription(response.data, purchaseToken)
          : classifyError(response),
      timeoutMs,
    });
  }

  // The purchase token is both the proof and the reference.
  return { verifyProof: checkSubscription, checkSubscription };
}
