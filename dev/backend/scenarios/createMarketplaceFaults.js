import { setTimeout as sleep } from 'node:timers/promises';
import { MACHINE_LIST_INTERVAL_MS, MINUTE_MS } from '@rackyield/core';
import { LIST_FAULT_NAMES } from '../../fakes/marketplace/createMachineLister.js';
import { createBackgroundAccounts } from './backgroundAccounts.js';

const SKIPPED_MS = 10 * MINUTE_MS;

/**
 * Creates the control page's faults that affect every account at once.
 * @param {object} options
 * @param {ReturnType<import('../../fakes/createFakeMarketplace.js').createFakeMarketplace>} options.marketplace
 * @param {string} options.serverUrl
 * @param {() => ReturnType<import('./createServerControls.js').createServerControls>} options.getServerControls
 */
export function createMarketplaceFaults({ marketplace, serverUrl, getServerControls }) {
  const accounts = createBackgroundAccounts({ marketplace, serverUrl });

  function restoreResponses() {
    marketplace.setListFault(null);
    marketplace.clearFailure();
  }

  return {
    /** @param {string} name A list fault or a failure of the fake marketplace. */
    async startMarketplaceFault(name) {
      const { pollAllKeys } = getServerControls();
      restoreResponses();
      await accounts.registerAccounts();
      // Their first polls would collide with the key checks, and come after the user's second.
      await sleep(MACHINE_LIST_INTERVAL_MS);
      if (LIST_FAULT_NAMES.includes(name)) marketplace.setListFault(name);
      else marketplace.setFailure('all', name);
      await pollAllKeys();
      // Until those polls are saved and the limit allows more, a further control would be lost.
      await sleep(MACHINE_LIST_INTERVAL_MS);
    },

    /** Moves the fault's start 10 minutes back, as the server recorded it. */
    async skipFaultTime() {
      await getServerControls().backdateRecords(SKIPPED_MS);
      await getServerControls().backdatePollFailures(SKIPPED_MS);
      await getServerControls().pollAllKeys();
    },

    /** The first list of each account then shows 11 minutes without contact. */
    async recoverWithStaleLists() {
      restoreResponses();
      marketplace.setListFault('staleFirstList');
      await getServerControls().pollAllKeys();
    },

    async endMarketplaceFault() {
      restoreResponses();
      await accounts.deleteRegistrations();
      // The server would otherwise hold the next real outage for two more minutes.
      await getServerControls().deleteMarketplaceFaults();
      await getServerControls().pollAllKeys();
    },
  };
}
