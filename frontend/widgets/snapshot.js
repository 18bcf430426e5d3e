/** @import { SlotState } from '@/domain/fleet/fleet' */
import { DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { getLiveMachines, getSlotStates } from '@/domain/fleet/fleet';
import { formatMoney } from '@/domain/app/formatNumber';
import { getMachineLink } from '@/domain/app/links';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { buildOverview } from './overview';

export const SNAPSHOT_VERSION = 1;
export const MACHINE_COUNT_BY_SIZE = { small: 1, medium: 2, large: 4 };

/**
 * The values of one machine that a refresh can change.
 * @typedef {object} WidgetReading
 * @property {'running' | 'stopped' | 'offline' | 'unknown'} status
 * @property {SlotState[]} slotStates
 * @property {number | null} tempC Rounded. Null while offline, because the reading is then old.
 * @property {string} earningsPerDay Formatted.
 */

/**
 * @typedef {{ id: string, name: string, link: string, reading: WidgetReading }} WidgetMachine
 * @typedef {object} WidgetFleet
 * @property {string} fetchedAt
 * @property {number} machineCount Includes the machines that `machines` omits.
 * @property {WidgetMachine[]} machines The first live machines, in the user's order.
 * @property {import('./overview').WidgetOverview} [overview] Absent in a snapshot of release 1.0.
 */

/**
 * Formatted amounts. `today` belongs to the UTC day `dayNumber`.
 * @typedef {{ today: string, last30: string, balance: string, dayNumber: number, fetchedAt: string }} WidgetEarnings
 */

/**
 * @typedef {object} WidgetAccount
 * @property {string} keyValidatedAt Identifies the key without revealing it.
 * @property {boolean} isPremium
 * @property {boolean} [isPlanUnknown] The store has never answered. Absent in release 1.0.
 * @property {string | null} premiumEndsAt Set only when the subscription is known not to renew.
 * @property {boolean} lacksBillingScope
 * @property {number} tempThresholdC
 * @property {WidgetFleet | null} fleet Null before the first response.
 * @property {WidgetEarnings | null} earnings Null before the first response and on the free plan.
 */

/**
 * Everything that the widgets draw. `targets/widgets/Logic/Snapshot.swift` declares the same fields.
 * @typedef {{ version: number, account: WidgetAccount | null }} WidgetSnapshot
 */

/** @type {WidgetSnapshot} */
export const SIGNED_OUT_SNAPSHOT = { version: SNAPSHOT_VERSION, account: null };

/**
 * Builds the snapshot of a signed-in user from the stores' states and the cached responses.
 * @param {Pick<import('@/stores/loadStores').States, 'credential' | 'plan' | 'alerts' | 'fleet' | 'sites' | 'readReports'>} states
 * @param {object} inputs
 * @param {object | null} inputs.earnings The result of `getRecentEarnings`.
 * @param {import('@/services/api').components['schemas']['ProblemList']} [inputs.problemList]
 * @param {import('@rackyield/core').GpuMarket[]} [inputs.markets]
 * @param {Date} inputs.currentTime
 * @returns {WidgetSnapshot}
 */
export function buildWidgetSnapshot(states, { earnings, problemList, markets, currentTime }) {
  const { credential, plan, alerts, fleet, sites, readReports } = states;
  const isPremium = selectIsPremium(plan);
  const lacksBillingScope = credential.hasBillingScope === false;
  const { tempThresholdC } = alerts.savedSettings ?? DEFAULT_ALERT_SETTINGS;
  const problemInputs = {
    tempThresholdC,
    currentTime,
    readReportTimes: readReports.byMachineId,
    problemList: alerts.isRegistered ? problemList : undefined,
    markets: isPremium ? markets : undefined,
    sites: isPremium ? sites.items : [],
  };
  return {
    version: SNAPSHOT_VERSION,
    account: {
      keyValidatedAt: credential.validatedAt ?? '',
      isPremium,
      isPlanUnknown: plan.entitlement === null,
      // A renewal moves expiresAt while the app is closed, so that date alone must lock nothing.
      premiumEndsAt: plan.entitlement?.willRenew === false ? plan.entitlement.expiresAt : null,
      lacksBillingScope,
      tempThresholdC,
      fleet: fleet.machines && buildWidgetFleet(fleet, problemInputs),
      earnings: isPremium && !lacksBillingScope && earnings ? buildEarnings(earnings) : null,
    },
  };
}

/**
 * Parses a stored snapshot.
 * @param {string | null | undefined} text
 * @returns {WidgetSnapshot | null} Null if `text` is absent, corrupt or of another version.
 */
export function parseWidgetSnapshot(text) {
  try {
    const snapshot = JSON.parse(text);
    return snapshot?.version === SNAPSHOT_VERSION ? snapshot : null;
  } catch {
    return null;
  }
}

function buildWidgetFleet({ machines, fetchedAt }, problemInputs) {
  const liveMachines = getLiveMachines(machines);
  return {
    fetchedAt,
    machineCount: machines.length,
    machines: liveMachines.slice(0, MACHINE_COUNT_BY_SIZE.large).map(buildMachine),
    overview: buildOverview({ ...problemInputs, machines: liveMachines, fetchedAt }),
  };
}

function buildMachine(machine) {
  const hasTemperature = machine.status !== 'offline' && machine.maxTempC !== null;
  return {
    id: machine.id,
    name: machine.name,
    link: getMachineLink(machine.id),
    reading: {
      status: machine.status ?? 'unknown',
      slotStates: getSlotStates(machine),
      tempC: hasTemperature ? Math.round(machine.maxTempC) : null,
      earningsPerDay: formatMoney(machine.avgEarnPerDay),
    },
  };
}

function buildEarnings({ today, last30, balance, dayNumber, fetchedAt }) {
  return {
    today: formatMoney(today),
    last30: formatMoney(last30),
    balance: formatMoney(balance),
    dayNumber,
    fetchedAt,
  };
}
