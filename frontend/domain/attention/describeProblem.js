/**
 * @import { Problem } from '@rackyield/core'
 * @import { LiveMachine } from '@/domain/fleet/fleet'
 */
import { formatDuration, isUnderMaintenance } from '@rackyield/core';
import Decimal from 'decimal.js';
import {
  formatCount,
  formatMoney,
  formatQuantity,
  formatTemperature,
} from '@/domain/app/formatNumber';
import { formatLocalDateTime } from '@/domain/app/formatTime';

/**
 * @typedef {object} ProblemContext
 * @property {LiveMachine} machine
 * @property {LiveMachine[]} fleet Supplies the prices that an idle machine is compared with.
 * @property {Date} currentTime
 */

/** @type {Record<Problem['kind'], (details: Problem['details'], context: ProblemContext) => { predicate: string, fact?: string, advice: string }>} */
const TEXT_BUILDERS = {
  offline: (details, { machine, currentTime }) => ({
    predicate: 'is offline',
    advice: isUnderMaintenance(machine, currentTime)
      ? 'Bring it back before its scheduled maintenance ends.'
      : 'Check its power and network, and avoid a reboot while rentals are active.',
  }),
  error: ({ errorText }) => ({
    predicate: 'reports an error',
    fact: errorText,
    advice: 'Fix the cause on the machine, then check that Vast.ai clears the error.',
  }),
  deverified: () => ({
    predicate: 'is deverified',
    fact: 'Most renters will not see it',
    advice: 'Look up the reason on its Vast.ai page, fix it and run the self-test.',
  }),
  gpu_missing: ({ gpuCount, expectedGpuCount }) => ({
    predicate: `lost ${formatCount(expectedGpuCount - gpuCount, 'GPU')}`,
    fact: `Reports ${gpuCount} of ${expectedGpuCount}`,
    advice: 'Run nvidia-smi, then check risers and power cables.',
  }),
  temperature: ({ tempC, tempThresholdC }) => ({
    predicate: 'is hot',
    fact: `${formatTemperature(tempC)}, your limit is ${formatTemperature(tempThresholdC)}`,
    advice: 'Check its fans and airflow.',
  }),
  idle: ({ freeGpuCount }, context) => ({
    predicate: 'is idle',
    fact: `${formatCount(freeGpuCount, 'GPU')} free`,
    advice: getPriceAdvice(context),
  }),
  unlisted: ({ freeGpuCount }) => ({
    predicate: 'is unlisted',
    fact: `${formatCount(freeGpuCount, 'free GPU')} cannot be rented`,
    advice: 'List it on Vast.ai, unless you unlisted it on purpose.',
  }),
  low_disk: ({ diskFreeGb, diskTotalGb }) => ({
    predicate: 'is low on disk space',
    fact: `${formatQuantity(Math.floor(diskFreeGb), 'GB')} free of ${formatQuantity(diskTotalGb, 'GB')}`,
    advice: 'Clean up expired rentals and unused images, or add a disk.',
  }),
  listing_ending: ({ listingEndsAt }, { currentTime }) => ({
    predicate: 'will be unlisted soon',
    fact: `Listing ends ${formatLocalDateTime(listingEndsAt, currentTime)}`,
    advice: 'Extend its listing on Vast.ai to keep getting rentals.',
  }),
};

/**
 * Returns the texts of a problem. `duration` is null when the start is unknown.
 * @param {Problem} problem
 * @param {ProblemContext} context
 * @returns {{ title: string, fact: string | null, duration: string | null, advice: string }}
 */
export function describeProblem({ kind, since, details }, context) {
  const { predicate, fact = null, advice } = TEXT_BUILDERS[kind](details, context);
  // For an ending listing, `since` is only when the warning period began.
  const hasDuration = since !== null && kind !== 'listing_ending';
  const duration = hasDuration
    ? `For ${formatDuration(context.currentTime - new Date(since))}`
    : null;
  return { title: `${context.machine.name} ${predicate}`, fact, duration, advice };
}

/**
 * Returns "About $34 a day at risk", or null without an estimate.
 * @param {number} dailyRiskDollars
 * @returns {string | null}
 */
export function describeRisk(dailyRiskDollars) {
  return dailyRiskDollars > 0 ? `About ${formatMoney(dailyRiskDollars, 0)} a day at risk` : null;
}

function getPriceAdvice({ machine, fleet }) {
  const { gpuName, pricePerHour } = machine;
  if (pricePerHour === null) return 'Compare its price with similar offers on Vast.ai.';
  const ownPrice = `${formatMoney(pricePerHour)} per GPU-hour`;
  const rentedPrices = fleet
    .filter((other) => other.status === 'running' && gpuName !== null && other.gpuName === gpuName)
    .map((other) => other.pricePerHour)
    .filter((price) => price !== null);
  if (rentedPrices.length === 0 || Decimal.max(...rentedPrices).gte(pricePerHour)) {
    return `Compare its ${ownPrice} with similar offers on Vast.ai.`;
  }
  const limits = [Decimal.min(...rentedPrices), Decimal.max(...rentedPrices)];
  const range = [...new Set(limits.map((price) => formatMoney(price)))].join(' to ');
  return `Try a lower price: it asks ${ownPrice}, and your rented ${gpuName} machines ask ${range}.`;
}
