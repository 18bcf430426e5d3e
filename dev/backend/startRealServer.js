import { createMarketplaceClient, SECOND_MS } from '@rackyield/core';
import axios from 'axios';
import { createConfig } from '../../server/src/config/createConfig.js';
import { createLogger } from '../../server/src/createLogger.js';
import { createDatabaseIfMissing, runWithClient } from '../../server/src/database/databases.js';
import { startServer } from '../../server/src/startServer.js';
import { createProxy } from './createProxy.js';
import {
  confirmBackgroundSubscription,
  isBackgroundToken,
} from './scenarios/backgroundAccounts.js';
import { createServerControls } from './scenarios/createServerControls.js';

// Twice the marketplace's limit for the machine list, which the app shares.
const POLL_INTERVAL_MS = 5 * SECOND_MS;
// Constant, so that registrations in the development database survive a restart.
const ENCRYPTION_SECRET = Buffer.from('rackyield-development-secret-key').toString('base64');

/**
 * Starts the real notification server with a fake push sender and a fake store.
 * @param {object} options
 * @param {string} options.databaseUrl The database is created and migrated if necessary.
 * @param {string} options.marketplaceUrl
 * @param {{ billing: object, pushGateway: object }} options.fakes
 * @param {{ now: () => Date }} options.clock
 * @returns {Promise<import('./startNotificationServer.js').RunningServer>}
 */
export async function startRealServer({ databaseUrl, marketplaceUrl, fakes, clock }) {
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger({ level: 'warn' });
  const pushSender = createFakePushSender(fakes.pushGateway);
  const verifier = createFakeVerifier(fakes.billing, clock);
  const httpClient = axios.create({ baseURL: marketplaceUrl });
  const server = await startServer({
    config: createConfig({
      databaseUrl,
      encryptionSecrets: [ENCRYPTION_SECRET],
      pollIntervalMs: POLL_INTERVAL_MS,
      // The background accounts all register from this address.
      registrationsPerMinute: 600,
      trustedProxyCount: 0,
      validateResponses: true,
    }),
    logger,
    marketplace: createMarketplaceClient({ httpClient, clock }),
    pushSenders: { ios: pushSender, android: pushSender },
    subscriptionVerifiers: { app_store: verifier, play_store: verifier },
    clock,
  });
  const runQuery = (sql, values) =>
    runWithClient(databaseUrl, (client) => client.query(sql, values));

  // The server asks the store daily; this makes it notice a change within a minute.
  const stopFollowingBilling = fakes.billing.onChange(() =>
    runQuery('UPDATE registration SET next_subscription_check_at = $1', [clock.now()]).catch(
      (error) => logger.warn({ err: error }, 'Scheduling the subscription check failed'),
    ),
  );

  return {
    handleRequest: createProxy(server.url),
    controls: createServerControls({ databaseUrl, clock }),
    stop() {
      stopFollowingBilling();
      return server.stop();
    },
  };
}

function createFakePushSender(pushGateway) {
  return {
    async send({ pushToken, message }) {
      if (isBackgroundToken(pushToken)) return { outcome: 'sent' };
      if (pushGateway.getState().isServiceDown) {
        return { outcome: 'retry', reason: 'isServiceDown=true' };
      }
      if (pushToken !== pushGateway.getState().pushToken) {
        return { outcome: 'invalid_token', reason: 'The push token was rotated' };
      }
      pushGateway.emitMessage(message);
      return { outcome: 'sent' };
    },
    close: async () => {},
  };
}

function createFakeVerifier(billing, clock) {
  async function checkSubscription({ purchaseToken }) {
    if (isBackgroundToken(purchaseToken)) {
      return confirmBackgroundSubscription(purchaseToken, clock.now());
    }
    const { isStoreAvailable, entitlement } = billing.getState();
    if (!isStoreAvailable) return { status: 'unavailable', reason: 'isStoreAvailable=false' };
    if (!entitlement.premium) return { status: 'not_entitled' };
    const entitledUntil = new Date(entitlement.expiresAt);
    return { status: 'entitled', reference: {}, subscriptionId: 'fake', entitledUntil };
  }
  return { verifyProof: checkSubscription, checkSubscription };
}
