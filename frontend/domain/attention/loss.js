/** @import { LiveMachine } from '@/domain/fleet/fleet' */
import Decimal from 'decimal.js';
import { HOURS_PER_DAY } from '@/domain/app/calendar';

// Each machine's estimate is rounded first, so that a total equals the sum of the figures on screen.
const roundDollars = (amount) => Math.max(new Decimal(amount).round().toNumber(), 0);

/**
 * Estimates what the offline machines would earn in a day, from their averages before the outage.
 * @param {LiveMachine[]} machines
 * @returns {number | null} Whole dollars. Null if no offline machine reports an average.
 */
export function getOutageLoss(machines) {
  return sumEstimates(
    machines
      .filter(({ status }) => status === 'offline')
      .map((machine) => machine.avgEarnPerDayBeforeOutage ?? machine.avgEarnPerDay)
      .map((average) => (average === null ? null : roundDollars(average))),
  );
}

/**
 * Estimates what `gpuCount` of the machine's GPUs would earn in a day at its asking price.
 * @param {LiveMachine} machine
 * @param {number} gpuCount
 * @returns {number | null} Whole dollars. Null without a price.
 */
export function getUnsoldLoss({ pricePerHour }, gpuCount) {
  if (pricePerHour === null) return null;
  return roundDollars(new Decimal(pricePerHour).times(gpuCount * HOURS_PER_DAY));
}

/**
 * Adds the known estimates.
 * @param {(number | null)[]} estimates
 * @returns {number | null} Null if none is known.
 */
export function sumEstimates(estimates) {
  const knownEstimates = estimates.filter((estimate) => estimate !== null);
  if (knownEstimates.length === 0) return null;
  return knownEstimates.reduce((total, estimate) => total + estimate);
}
