/**
 * @import { Machine } from '@rackyield/core'
 * @import { Services } from '../createServices.js'
 */
import { formatTimeOfDay, MarketplaceError, retryAfterRateLimit, SECOND_MS } from '@rackyield/core';
import { ApiError } from '../api/ApiError.js';
import { listMarketplaceFaults } from '../polling/marketplaceFaults.js';
import { hashSecret } from '../secrets/createCipher.js';
import { findRegistration } from './registrationQueries.js';

const KEY_CHECK_TIMEOUT_MS = 15 * SECOND_MS;
const ERROR_CODE_BY_KEY_FAULT = {
  invalid_key: 'key_rejected',
  missing_permission: 'key_missing_permission',
  two_factor_required: 'key_two_factor_required',
};

/**
 * Checks a `RegistrationRequest` with the store and the marketplace.
 *
 * When either gives no answer, what the installation already registered stays valid, so that
 * settings can be saved during an outage; that part of the result is then null.
 * @param {Services} services
 * @param {Buffer} installationHash
 * @param {object} request
 * @returns {Promise<{ subscription: { reference: object, subscriptionId: string, entitledUntil: Date } | null, machines: Machine[] | null }>}
 * @throws {ApiError}
 */
export async function verifyRegistration(services, installationHash, request) {
  const { apiKey, alertSettings, proofOfPurchase } = request;
  verifyTimeZone(alertSettings.timeZone);
  const existing = await findRegistration(services.pool, installationHash);

  // The purchase comes first, so that only a subscriber can make the server call the marketplace.
  const subscription = await verifyPurchase(services, proofOfPurchase);
  if (!subscription && !existing) throw new ApiError('store_unavailable');

  const machines = await verifyKey(services, apiKey);
  const isKnownKey = existing?.keyHash.equals(hashSecret(apiKey));
  if (!machines && !isKnownKey) throw new ApiError('marketplace_unavailable');
  return { subscription, machines };
}

function verifyTimeZone(timeZone) {
  try {
    formatTimeOfDay(new Date(0), timeZone);
  } catch {
    throw new ApiError(
      'invalid_request',
      'alertSettings.timeZone must be an IANA time zone or an offset such as GMT+05:30',
    );
  }
}

async function verifyPurchase({ subscriptionVerifiers, logger }, proof) {
  const result = await subscriptionVerifiers[proof.store].verifyProof(proof);
  if (result.status === 'entitled') return result;
  if (result.status === 'not_entitled') throw new ApiError('subscription_inactive');
  if (result.status === 'invalid') throw new ApiError('proof_invalid');
  logger.warn({ store: proof.store, reason: result.reason }, 'Store unavailable at registration');
  return null;
}

async function verifyKey({ marketplace, pool, logger }, apiKey) {
  try {
    const signal = AbortSignal.timeout(KEY_CHECK_TIMEOUT_MS);
    const fetchMachines = () => marketplace.fetchMachines({ apiKey, signal });
    return (await retryAfterRateLimit(fetchMachines, { signal })).machines;
  } catch (error) {
    if (!(error instanceof MarketplaceError)) throw error;
    const errorCode = ERROR_CODE_BY_KEY_FAULT[error.kind];
    if (errorCode && !(await listMarketplaceFaults(pool)).includes(error.kind)) {
      throw new ApiError(errorCode);
    }
    logger.warn({ err: error }, 'Marketplace unavailable at registration');
    return null;
  }
}
