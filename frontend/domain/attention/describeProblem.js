/**
 * @import { Problem } from '@rackyield/core'
 * @import { LiveMachine } from '@/domain/fleet/fleet'
 */
import { countRentedGpus, formatDuration, isUnderMaintenance } from '@rackyield/core';
import Decimal from 'decimal.js';
import {
  formatCount,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatTemperature,
} from '@/domain/app/formatNumber';
import { formatAge, formatLocalDateTime } from '@/domain/app/formatTime';

/**
 * @typedef {object} ProblemContext
 * @property {LiveMachine} machine
 * @property {LiveMachine[]} fleet Supplies the prices that an idle machine is compared with.
 * @property {Date} currentTime
 * @property {boolean} [isConsequence] Another problem of the machine explains this one.
 */

/**
 * `predicate` completes a sentence that starts with the machine's name.
 * @typedef {{ predicate: string, summary: string, advice: string }} ProblemText
 */

/** @type {Record<string, (problem: Problem, context: ProblemContext & { duration: string | null }) => { predicate: string, facts: (string | null)[], advice: string }>} */
const TEXT_BUILDERS = {
  offline: (problem, context) => ({
    predicate: 'is offline',
    facts: [context.duration, describeLastRentals([context.machine])],
    advice: getOfflineAdvice(context),
  }),
  missing: (problem, { duration }) => ({
    predicate: 'is missing',
    facts: [duration, 'Vast.ai no longer lists it'],
    advice: 'Check that it is running. If you deleted it on Vast.ai, remove it here too.',
  }),
  error: ({ details, severity }, { duration }) => ({
    predicate: severity === 'critical' ? 'reports an error' : 'reports a warning',
    facts: [duration, details.errorText],
    advice: 'Fix the cause on the machine, then check that Vast.ai clears the message.',
  }),
  deverified: (problem, { duration }) => ({
    predicate: 'is deverified',
    facts: [duration, 'Most renters will not see it'],
    advice: 'Look up the reason on its Vast.ai page, fix it and run the self-test.',
  }),
  gpu_missing: ({ details: { gpuCount, expectedGpuCount } }, { duration }) => ({
    predicate: `lost ${formatCount(expectedGpuCount - gpuCount, 'GPU')}`,
    facts: [duration, `Reports ${gpuCount} of ${expectedGpuCount}`],
    advice: 'Run nvidia-smi, then check risers and power cables.',
  }),
  temperature: ({ details: { tempC, tempThresholdC } }) => ({
    predicate: 'is hot',
    facts: [`${formatTemperature(tempC)}, your limit is ${formatTemperature(tempThresholdC)}`],
    advice: 'Check its fans and airflow.',
  }),
  reported: ({ details: { addedReportCount, reportCount }, since }, { currentTime }) => ({
    predicate: `has ${addedReportCount > 1 ? `${addedReportCount} new renter reports` : 'a new renter report'}`,
    facts: [since && `Reported ${formatAge(since, currentTime)}`, `${reportCount} in all`],
    advice: 'Read what the renter ran into and fix it, before the next one does.',
  }),
  reliability_drop: ({ details: { reliability, highReliability }, severity }, { duration }) => ({
    predicate: 'is less reliable',
    facts: [`${formatPercent(highReliability)} to ${formatPercent(reliability)}`, duration],
    advice: `${severity === 'critical' ? 'Verification needs over 90%. ' : ''}Look for lost connections and instances that fail to start. It recovers while the machine runs without them.`,
  }),
  idle: ({ details }, context) => ({
    predicate:
      details.freeGpuCount === context.machine.gpus.length
        ? 'is idle'
        : `has ${formatCount(details.freeGpuCount, 'free GPU')}`,
    facts: [appendPrice(context.duration, context.machine)],
    advice: getIdleAdvice(details, context),
  }),
  unlisted: ({ details: { freeGpuCount } }) => ({
    predicate: 'is unlisted',
    facts: [`${formatCount(freeGpuCount, 'free GPU')} cannot be rented`],
    advice: 'List it on Vast.ai, unless you unlisted it on purpose.',
  }),
  underpriced: ({ details: { pricePerHour, marketPriceP10 } }) => ({
    predicate: 'is priced far too low',
    facts: [
      `${formatMoney(pricePerHour)}, while 9 in 10 ask ${formatMoney(marketPriceP10)} or more`,
    ],
    advice: 'Check the price for a typo now. A rental keeps its price until its contract ends.',
  }),
  low_disk: ({ details: { diskFreeGb, diskRentableGb, diskTotalGb } }) => ({
    predicate: 'is low on disk space',
    facts: [
      diskRentableGb === undefined
        ? `${formatDiskSize(diskFreeGb)} free of ${formatQuantity(diskTotalGb, 'GB')}`
        : `Renters can get ${formatDiskSize(diskRentableGb)} of ${formatQuantity(diskTotalGb, 'GB')}`,
    ],
    advice: 'Clean up expired rentals and unused images, or add a disk.',
  }),
  listing_ending: ({ details: { listingEndsAt } }, { currentTime }) => ({
    predicate: 'will be unlisted soon',
    facts: [`Ends ${formatLocalDateTime(listingEndsAt, currentTime)} and does not renew`],
    advice: 'Extend its listing on Vast.ai to keep getting rentals.',
  }),
};

/**
 * Returns the texts of a problem.
 * @param {Problem} problem
 * @param {ProblemContext} context
 * @returns {ProblemText}
 */
export function describeProblem(problem, context) {
  const duration = problem.since && describeDuration(problem.since, context.currentTime);
  const buildText = TEXT_BUILDERS[problem.kind] ?? buildUnknownText;
  const { facts, ...text } = buildText(problem, { ...context, duration });
  return { ...text, summary: joinFacts(facts) };
}

/**
 * Returns the texts of the outage of a site.
 * @param {{ since: string, machines: LiveMachine[] }} outage
 * @param {Date} currentTime
 * @returns {ProblemText}
 */
export function describeSiteOutage({ since, machines }, currentTime) {
  return {
    predicate: 'is offline',
    summary: joinFacts([describeDuration(since, currentTime), describeLastRentals(machines)]),
    advice: machines.every((machine) => isUnderMaintenance(machine, currentTime))
      ? 'Bring them back before their scheduled maintenance ends.'
      : 'All went silent together, so check the site’s power and network first.',
  };
}

const joinFacts = (facts) => facts.filter(Boolean).join(' · ');
const formatDiskSize = (sizeGb) => formatQuantity(Math.floor(sizeGb), 'GB');

function buildUnknownText(problem, { duration }) {
  return { predicate: 'has a problem', facts: [duration], advice: 'Update Rackyield to see it.' };
}

function describeDuration(since, currentTime) {
  return `For ${formatDuration(currentTime - new Date(since))}`;
}

function describeLastRentals(machines) {
  const gpuCount = machines.reduce((count, machine) => count + countRentedGpus(machine), 0);
  if (gpuCount === 0) return null;
  return `${formatCount(gpuCount, 'GPU')} ${gpuCount === 1 ? 'was' : 'were'} rented`;
}

function appendPrice(duration, { pricePerHour }) {
  return pricePerHour === null ? duration : `${duration} at ${formatMoney(pricePerHour)}`;
}

function getOfflineAdvice({ machine, currentTime }) {
  if (machine.absentSince) {
    return 'Vast.ai has dropped it from its list. Bring it back online, or remove it here if it is gone for good.';
  }
  return isUnderMaintenance(machine, currentTime)
    ? 'Bring it back before its scheduled maintenance ends.'
    : 'Check its power and network, and avoid a reboot while rentals are active.';
}

function getIdleAdvice({ freeGpuCount, minRentalGpuCount, diskRentableGb }, context) {
  const obstacles = [
    minRentalGpuCount !== undefined &&
      `Its smallest rental is ${minRentalGpuCount} GPUs, and it has only ${freeGpuCount} free. Lower the minimum on Vast.ai.`,
    diskRentableGb !== undefined &&
      `Only ${formatDiskSize(diskRentableGb)} of its disk can still be rented. Clean up expired rentals, or add a disk.`,
  ].filter(Boolean);
  return obstacles.length > 0 || context.isConsequence
    ? obstacles.join(' ')
    : getPriceAdvice(context);
}

function getPriceAdvice({ machine, fleet }) {
  const { gpuName, pricePerHour } = machine;
  if (pricePerHour === null) return 'Compare its price with similar offers on Vast.ai.';
  const ownPrice = `${formatMoney(pricePerHour)} per GPU-hour`;
  const rentedPrices = fleet
    .filter((other) => other.id !== machine.id && other.status === 'running')
    .filter((other) => gpuName !== null && other.gpuName === gpuName)
    .map((other) => other.pricePerHour)
    .filter((price) => price !== null);
  if (rentedPrices.length === 0 || Decimal.max(...rentedPrices).gte(pricePerHour)) {
    return `Compare its ${ownPrice} with similar offers on Vast.ai.`;
  }
  const limits = [Decimal.min(...rentedPrices), Decimal.max(...rentedPrices)];
  const range = [...new Set(limits.map((price) => formatMoney(price)))].join(' to ');
  return `Try a lower price: it asks ${ownPrice}, and your rented ${gpuName} machines ask ${range}.`;
}
