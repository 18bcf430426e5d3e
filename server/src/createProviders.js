/** @import { Dependencies } from './createServices.js' */
import { createMarketplaceClient } from '@rackyield/core';
import { JWT } from 'google-auth-library';
import { createMarketplaceHttpClient } from './marketplace/createMarketplaceHttpClient.js';
import { createApnsSender } from './push/senders/createApnsSender.js';
import { createFcmSender } from './push/senders/createFcmSender.js';
import { createAppStoreVerifier } from './subscriptions/stores/createAppStoreVerifier.js';
import { createPlayStoreVerifier } from './subscriptions/stores/createPlayStoreVerifier.js';

const APNS_URL = 'https://api.push.apple.com';
const APNS_SANDBOX_URL = 'https://api.sandbox.push.apple.com';
const FCM_URL = 'https://fcm.googleapis.com';
const PLAY_STORE_URL = 'https://androidpublisher.googleapis.com';
const APP_STORE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/firebase.messaging',
  'https://www.googleapis.com/auth/androidpublisher',
];

/**
 * Creates the clients of the real marketplace, push services and stores. Makes no request.
 * @param {Record<string, unknown>} variables From `readEnvironment`.
 * @param {{ now: () => Date }} clock
 * @returns {Pick<Dependencies, 'marketplace' | 'pushSenders' | 'subscriptionVerifiers'>}
 */
export function createProviders(variables, clock) {
  const { APP_ID: appId, PRODUCT_ID: productId, GOOGLE_SERVICE_ACCOUNT_FILE: account } = variables;
  const googleClient = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: GOOGLE_SCOPES,
  });
  const getAccessToken = async () => (await googleClient.getAccessToken()).token;
  const httpClient = createMarketplaceHttpClient(variables.MARKETPLACE_URL);

  return {
    marketplace: createMarketplaceClient({ httpClient, clock }),
    pushSenders: {
      ios: createApnsSender({
        bundleId: appId,
        teamId: variables.APNS_TEAM_ID,
        environments: createApnsEnvironments(variables),
      }),
      android: createFcmSender({
        baseUrl: FCM_URL,
        projectId: account.project_id,
        getAccessToken,
        clock,
      }),
    },
    subscriptionVerifiers: {
      app_store: createAppStoreVerifier({
        baseUrls: APP_STORE_URLS,
        bundleId: appId,
        productId,
        issuerId: variables.APP_STORE_ISSUER_ID,
        keyId: variables.APP_STORE_KEY_ID,
        privateKey: variables.APP_STORE_KEY_FILE,
        rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
        clock,
      }),
      play_store: createPlayStoreVerifier({
        baseUrl: PLAY_STORE_URL,
        packageName: appId,
        productId,
        getAccessToken,
        clock,
      }),
    },
  };
}

function createApnsEnvironments(variables) {
  const { APNS_KEY_ID, APNS_KEY_FILE, APNS_SANDBOX_KEY_ID, APNS_SANDBOX_KEY_FILE } = variables;
  const production = { url: APNS_URL, keyId: APNS_KEY_ID, privateKey: APNS_KEY_FILE };
  if (!APNS_SANDBOX_KEY_ID) return { production };
  return {
    production,
    sandbox: {
      url: APNS_SANDBOX_URL,
      keyId: APNS_SANDBOX_KEY_ID,
      privateKey: APNS_SANDBOX_KEY_FILE,
    },
  };
}
