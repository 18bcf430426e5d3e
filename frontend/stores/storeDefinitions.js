/** @import { components } from '@/services/api' */

/** The initial state of each store that is kept in storage, by record name. */
export const PERSISTENT_STATES = {
  // The record also marks the keychain's key as belonging to this installation.
  credential: {
    /** @type {string | null} */
    installationToken: null,
    /** @type {string | null} */
    validatedAt: null,
    /** @type {boolean | null} Null until the first earnings response. */
    hasBillingScope: null,
    /** @type {'rejected' | 'unreadable' | null} Why the key was discarded; null while it is in use. */
    endReason: null,
  },
  preferences: {
    /** @type {1 | 5 | 15 | 30} */
    refreshMinutes: 5,
    /** @type {'system' | 'light' | 'dark'} */
    theme: 'system',
    isCompactList: false,
    isGroupedBySite: false,
    /** @type {import('@/domain/fleet/sortMachines').FleetSorting} */
    fleetSorting: 'order',
  },
  order: {
    /** @type {string[]} Includes machines that the marketplace no longer lists. */
    machineIds: [],
    /** @type {string | null} When a reorder last changed the free plan's live machine. */
    liveMachineChangedAt: null,
  },
  /** @type {import('@/domain/fleet/knownMachines').KnownMachines} */
  knownMachines: { byMachineId: {} },
  visits: {
    /** @type {string | null} The fetch time of the last machine list that the user saw. */
    lastSeenAt: null,
    /** @type {string | null} The value of `lastSeenAt` when the current visit began. */
    previousVisitEndedAt: null,
  },
  nicknames: {
    /** @type {Record<string, string>} */
    byMachineId: {},
  },
  plan: {
    /** @type {import('@/services/interfaces').Entitlement | null} Null until the store answers. */
    entitlement: null,
    /** @type {string | null} When the store last answered a purchase with `pending`. */
    purchasePendingSince: null,
  },
  alerts: {
    /** @type {components['schemas']['AlertSettings'] | null} As last accepted by the server. */
    savedSettings: null,
    /** Whether the server is expected to hold a registration for this installation. */
    isRegistered: false,
    /** @type {object | null} Identifies what was last registered, to detect a change. */
    registeredInputs: null,
    /** @type {string | null} Set before a PUT is sent, because one that times out can still succeed. */
    submittedInstallationToken: null,
    /** Whether the server may hold the history of a registration that has ended. */
    hasServerHistory: false,
    /** Whether Fleet has yet to say that another account's key turned alerts off. */
    hasAccountChangeNotice: false,
  },
  costs: {
    /** @type {string | null} USD per kWh. */
    electricityPrice: null,
    /** @type {Record<string, import('@/domain/profit/costs').MachineCosts>} */
    byMachineId: {},
  },
  readReports: {
    /** @type {Record<string, string>} The `since` of the last `reported` problem that was read. */
    byMachineId: {},
  },
  sites: {
    /** @type {import('@/domain/sites/sites').Site[]} */
    items: [],
  },
  /** @type {import('@/domain/statement/statement').BusinessDetails} */
  business: { name: '', address: '', taxNumber: '' },
  earlierAccounts: {
    /** @type {import('@/runtime/auth/earlierAccounts').EarlierAccount[]} Newest first. */
    items: [],
  },
  deregistrations: {
    /** @type {string[]} Installation tokens whose key and history still have to be deleted. */
    pendingTokens: [],
    /** @type {string[]} Installation tokens whose key alone still has to be deleted. */
    suspendedTokens: [],
  },
};

/** The only store that survives sign-out: a deletion must be retried after the key is gone. */
export const RETAINED_STORE_NAME = 'deregistrations';

/** The initial state of each store that exists only in memory. */
export const MEMORY_STATES = {
  auth: {
    /** @type {import('@/runtime/auth/createSession').Session | null} */
    session: null,
    isKeychainLocked: false,
  },
  fleet: {
    /** @type {import('@/domain/fleet/fleet').FleetMachine[] | null} In the user's order; null before the first response. */
    machines: null,
    /** Includes the machines that the free plan locks. */
    runningCount: 0,
    /** @type {string | null} */
    fetchedAt: null,
    /** @type {import('@rackyield/core').MarketplaceError | null} Of the last refresh. */
    error: null,
  },
  device: { isConnected: true, hasFailedWrite: false },
};

/**
 * Reports whether the plan store's state grants Premium.
 * @param {typeof PERSISTENT_STATES.plan} plan
 * @returns {boolean}
 */
export function selectIsPremium(plan) {
  return plan.entitlement?.premium === true;
}

/**
 * Counts the deletions that the server has not confirmed.
 * @param {typeof PERSISTENT_STATES.deregistrations} deregistrations
 * @returns {number}
 */
export function selectPendingDeletionCount({ pendingTokens, suspendedTokens }) {
  return pendingTokens.length + suspendedTokens.length;
}
