/**
 * @import { Runtime } from '@/runtime/app/loadRuntime'
 * @import { States } from '@/stores/loadStores'
 */
import { isSameAccount } from '@/domain/auth/account';
import { upsertSite } from '@/domain/sites/sites';
import { applyRegistrationEvent } from '@/runtime/alerts/registrationState';
import { onFleetResponse } from '@/runtime/fleet/fleetQuery';
import { resetStores } from '@/stores/loadStores';

/**
 * What another account's key would otherwise show. Data that is read by machine id, such as
 * nicknames, the order and uptime, needs no archive.
 * @typedef {Pick<States, 'knownMachines' | 'sites' | 'business'> & EarlierAccountFields} EarlierAccount
 * @typedef {object} EarlierAccountFields
 * @property {string[]} machineIds They identify the account.
 * @property {string | null} electricityPrice
 * @property {States['alerts']['savedSettings']} savedSettings
 */

/**
 * Lists the machines that identify the account of the last key.
 * @param {Runtime} runtime
 * @returns {string[]}
 */
export function listAccountMachineIds({ stores }) {
  const knownIds = Object.keys(stores.knownMachines.getState().byMachineId);
  // The order can span several accounts, but it is all that a key rejected in version 1.0.0 left.
  return knownIds.length > 0 ? knownIds : stores.order.getState().machineIds;
}

/**
 * Turns alerts off and moves the data of the last key's account to the `earlierAccounts` store.
 * @param {Runtime} runtime
 */
export function archiveAccount(runtime) {
  const { stores, deregistrations } = runtime;
  const account = {
    machineIds: listAccountMachineIds(runtime),
    knownMachines: stores.knownMachines.getState(),
    sites: stores.sites.getState(),
    business: stores.business.getState(),
    electricityPrice: stores.costs.getState().electricityPrice,
    savedSettings: stores.alerts.getState().savedSettings,
  };
  // No later key could claim the archive of an account without machines, so its data stays in use.
  if (account.machineIds.length > 0) {
    stores.earlierAccounts.setState(({ items }) => ({ items: [account, ...items] }));
    resetStores(stores, ['knownMachines', 'sites', 'business', 'visits']);
    stores.costs.setState({ electricityPrice: null });
  }
  deregistrations.suspend();
  applyRegistrationEvent(stores, 'changeAccount');
}

/**
 * Restores an earlier account as soon as a machine list includes one of its machines. Every list is
 * compared, because the one that validated the key can have been empty or incomplete.
 * @param {import('./createSession').Session} session
 * @returns {() => void} Unsubscribes.
 */
export function startAccountRestoration({ queryClient, stores }) {
  return onFleetResponse(queryClient, ({ machines }) => {
    const { items } = stores.earlierAccounts.getState();
    const accounts = items.filter(({ machineIds }) => isSameAccount(machineIds, machines));
    if (accounts.length === 0) return;
    accounts.forEach((account) => restoreAccount(stores, account));
    stores.earlierAccounts.setState({ items: items.filter((item) => !accounts.includes(item)) });
  });
}

// What the user has entered since the archive was made takes precedence.
function restoreAccount(
  stores,
  { knownMachines, sites, business, electricityPrice, savedSettings },
) {
  stores.knownMachines.setState(({ byMachineId }) => ({
    byMachineId: { ...knownMachines.byMachineId, ...byMachineId },
  }));
  stores.sites.setState(({ items }) => ({ items: items.reduce(upsertSite, sites.items) }));
  stores.business.setState((current) =>
    Object.values(current).some(Boolean) ? current : business,
  );
  stores.costs.setState((costs) => ({
    electricityPrice: costs.electricityPrice ?? electricityPrice,
  }));
  applyRegistrationEvent(stores, 'restoreAccount', { savedSettings });
}
