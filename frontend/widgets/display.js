/** @import { WidgetSnapshot } from './snapshot' */
import { getDayNumber, getUtcDate, HOUR_MS } from '@rackyield/core';
import { formatOccupancy } from '@/domain/fleet/fleet';
import { formatCount, formatTemperature, MISSING_VALUE } from '@/domain/app/formatNumber';
import { formatDate, formatLocalDateTime } from '@/domain/app/formatTime';
import { EARNINGS_LINK, FLEET_LINK, LINK_PREFIX } from '@/domain/app/links';
import { MACHINE_COUNT_BY_SIZE } from './snapshot';

// The rules that depend on the time of drawing. `targets/widgets/Logic` has the same ones.

export const STALE_AGE_MS = HOUR_MS;
export const MESSAGES = {
  signedOut: { title: 'Not signed in', detail: 'Open Rackyield to connect your key.' },
  noFleet: { title: 'No data yet', detail: 'Tap to load your machines.' },
  noMachines: { title: 'No machines', detail: 'There are none on this key yet.' },
  locked: { title: 'Premium required', detail: 'Tap to unlock your earnings.' },
  unknownPlan: { title: 'Plan not confirmed', detail: 'Tap to check it with the store.' },
  noBillingScope: { title: 'No billing access', detail: 'Use a key that can read billing.' },
  noEarnings: { title: 'No data yet', detail: 'Tap to load your earnings.' },
};
export const STATUS_LABELS = {
  running: 'Running',
  stopped: 'Stopped',
  offline: 'Offline',
  unknown: 'Unknown',
};

/**
 * @typedef {object} DisplayedMachine
 * @property {string} name
 * @property {string} link
 * @property {import('@/domain/fleet/fleet').SlotState[]} slotStates
 * @property {string} status
 * @property {string} temperature
 * @property {string} occupancy "Offline" for an offline machine.
 * @property {string} earningsPerDay
 * @property {boolean} isOffline
 * @property {boolean} isHot
 * @property {string} accessibilityLabel
 */

/**
 * What one widget shows: exactly one of `message`, `fleet`, `machines` and `earnings`.
 * @typedef {object} WidgetDisplay
 * @property {string} link
 * @property {string} accessibilityLabel
 * @property {string} footer The update time, or the app's name when there is no data.
 * @property {boolean} isStale
 * @property {{ title: string, detail: string }} [message]
 * @property {import('./fleetDisplay').DisplayedFleet} [fleet]
 * @property {DisplayedMachine[]} [machines]
 * @property {string | null} [lockedNote] Accounts for the machines that the free plan omits.
 * @property {{ date: string, today: string, last30: string, balance: string }} [earnings]
 */

/**
 * Returns what the machine widget of `size` shows at `currentTime`.
 * @param {WidgetSnapshot} snapshot
 * @param {keyof typeof MACHINE_COUNT_BY_SIZE} size
 * @param {Date} currentTime
 * @returns {WidgetDisplay}
 */
export function getMachineDisplay({ account }, size, currentTime) {
  if (!account) return buildMessageDisplay(MESSAGES.signedOut, LINK_PREFIX);
  const { fleet, tempThresholdC } = account;
  if (!fleet) return buildMessageDisplay(MESSAGES.noFleet, FLEET_LINK);
  const age = describeAge(fleet.fetchedAt, currentTime);
  if (fleet.machines.length === 0) {
    return { ...buildMessageDisplay(MESSAGES.noMachines, FLEET_LINK), ...age };
  }
  const isPremium = isPremiumAt(account, currentTime);
  const machines = fleet.machines
    .slice(0, isPremium ? MACHINE_COUNT_BY_SIZE[size] : 1)
    .map((machine) => buildDisplayedMachine(machine, tempThresholdC));
  const lockedCount = isPremium || size === 'small' ? 0 : fleet.machineCount - 1;
  const lockedNote =
    lockedCount > 0 ? `${formatCount(lockedCount, 'more machine')} with Premium` : null;
  const sentences = [...machines.map((machine) => machine.accessibilityLabel), lockedNote];
  return {
    ...age,
    machines,
    lockedNote,
    link: size === 'small' ? machines[0].link : FLEET_LINK,
    accessibilityLabel: [...sentences.filter(Boolean), age.footer].join('. '),
  };
}

/**
 * Returns what the earnings widget shows at `currentTime`.
 * @param {WidgetSnapshot} snapshot
 * @param {Date} currentTime
 * @returns {WidgetDisplay}
 */
export function getEarningsDisplay({ account }, currentTime) {
  if (!account) return buildMessageDisplay(MESSAGES.signedOut, LINK_PREFIX);
  if (account.isPlanUnknown) return buildMessageDisplay(MESSAGES.unknownPlan, EARNINGS_LINK);
  if (!isPremiumAt(account, currentTime))
    return buildMessageDisplay(MESSAGES.locked, EARNINGS_LINK);
  if (account.lacksBillingScope) return buildMessageDisplay(MESSAGES.noBillingScope, EARNINGS_LINK);
  if (!account.earnings) return buildMessageDisplay(MESSAGES.noEarnings, EARNINGS_LINK);
  const { last30, balance, dayNumber, fetchedAt } = account.earnings;
  const today = dayNumber === getDayNumber(currentTime) ? account.earnings.today : MISSING_VALUE;
  // An Android widget is a bitmap that can outlast midnight, so it names the day that it shows.
  const date = `${formatDate(getUtcDate(currentTime))} UTC`;
  const age = describeAge(fetchedAt, currentTime);
  return {
    ...age,
    earnings: { date, today, last30, balance },
    link: EARNINGS_LINK,
    accessibilityLabel: [
      `Today ${describeValue(today)}`,
      `30 days ${last30}`,
      `Balance ${describeValue(balance)}`,
      age.footer,
    ].join('. '),
  };
}

/**
 * Reports whether the plan of the snapshot still applies at `currentTime`.
 * @param {import('./snapshot').WidgetAccount} account
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isPremiumAt({ isPremium, premiumEndsAt }, currentTime) {
  return isPremium && (premiumEndsAt === null || currentTime < new Date(premiumEndsAt));
}

/**
 * Returns the footer of a widget that shows data.
 * @param {string} fetchedAt
 * @param {Date} currentTime
 * @returns {Pick<WidgetDisplay, 'footer' | 'isStale'>}
 */
export function describeAge(fetchedAt, currentTime) {
  return {
    footer: `Updated ${formatLocalDateTime(fetchedAt, currentTime)}`,
    isStale: currentTime - new Date(fetchedAt) >= STALE_AGE_MS,
  };
}

/**
 * Returns a formatted value as a screen reader should speak it.
 * @param {string} text
 * @returns {string}
 */
export function describeValue(text) {
  return text === MISSING_VALUE ? 'unknown' : text;
}

/**
 * Builds the display of a widget that has no figures.
 * @param {{ title: string, detail: string }} message
 * @param {string} link
 * @returns {WidgetDisplay}
 */
export function buildMessageDisplay(message, link) {
  const accessibilityLabel = `${message.title}. ${message.detail}`;
  return { message, link, accessibilityLabel, footer: 'Rackyield', isStale: false };
}

function buildDisplayedMachine({ name, link, reading }, tempThresholdC) {
  const { status, slotStates, tempC, earningsPerDay } = reading;
  const isOffline = status === 'offline';
  const occupancy = formatOccupancy(slotStates);
  const temperature = formatTemperature(tempC);
  const phrases = [
    name,
    STATUS_LABELS[status],
    !isOffline && !occupancy.includes(MISSING_VALUE) && occupancy.replace('/', ' of '),
    tempC !== null && temperature,
    earningsPerDay !== MISSING_VALUE && `${earningsPerDay} a day`,
  ];
  return {
    name,
    link,
    slotStates,
    status: STATUS_LABELS[status],
    temperature,
    occupancy: isOffline ? STATUS_LABELS.offline : occupancy,
    earningsPerDay,
    isOffline,
    isHot: tempC !== null && tempC >= tempThresholdC,
    accessibilityLabel: phrases.filter(Boolean).join(', '),
  };
}
