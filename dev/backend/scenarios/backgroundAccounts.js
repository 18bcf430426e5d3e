/** Other hosts. The server attributes a change to the marketplace only if many accounts show it. */
import { DAY_MS, DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { buildMachineRow } from '../../fakes/createFakeMarketplace.js';

const ACCOUNT_COUNT = 24;
const FIRST_MACHINE_ID = 90001;
const NAME_PREFIX = 'background-host-';
const NAMES = Array.from({ length: ACCOUNT_COUNT }, (_, index) => `${NAME_PREFIX}${index + 1}`);

/**
 * Reports whether an API key, push token or purchase token belongs to a background account.
 * @param {string | undefined} token
 * @returns {boolean}
 */
export function isBackgroundToken(token) {
  return Boolean(token?.startsWith(NAME_PREFIX));
}

/**
 * Returns the store's answer for a background account, which is always subscribed.
 * @param {string} purchaseToken
 * @param {Date} currentTime
 */
export function confirmBackgroundSubscription(purchaseToken, currentTime) {
  const entitledUntil = new Date(currentTime.getTime() + DAY_MS);
  return {
    status: 'entitled',
    reference: { purchaseToken },
    subscriptionId: purchaseToken,
    entitledUntil,
  };
}

/**
 * Adds the background accounts to the fake marketplace.
 * @param {object} options
 * @param {{ addAccount: (account: object) => void }} options.marketplace
 * @param {string} options.serverUrl
 * @returns {{ registerAccounts: () => Promise<void>, deleteRegistrations: () => Promise<void> }}
 */
export function createBackgroundAccounts({ marketplace, serverUrl }) {
  for (const [index, apiKey] of NAMES.entries()) {
    marketplace.addAccount({
      apiKey,
      machines: [buildMachineRow({ id: FIRST_MACHINE_ID + index })],
    });
  }

  async function sendRequest(method, name, body) {
    const installationToken = Buffer.from(name.padEnd(32)).toString('hex');
    const response = await fetch(`${serverUrl}/registration`, {
      method,
      headers: { Authorization: `Bearer ${installationToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} for ${name} answered ${await response.text()}`);
  }

  const registerAccount = (name) =>
    sendRequest('PUT', name, {
      apiKey: name,
      pushToken: name,
      platform: 'android',
      alertSettings: { ...DEFAULT_ALERT_SETTINGS, offline: true },
      proofOfPurchase: { store: 'play_store', purchaseToken: name },
    });
  return {
    registerAccounts: async () => void (await Promise.all(NAMES.map(registerAccount))),
    deleteRegistrations: async () =>
      void (await Promise.all(NAMES.map((name) => sendRequest('DELETE', name)))),
  };
}
