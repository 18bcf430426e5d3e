/**
 * @import { Machine } from '@rackyield/core'
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { Costs } from './costs'
 * @import { Occupancy, Samples } from './occupancy'
 */
import { DAY_MS } from '@rackyield/core';
import Decimal from 'decimal.js';
import { HOURS_PER_DAY, listMonthDates } from '@/domain/app/calendar';
import { countDays, getMonthOfDay, splitByMonth } from '@/domain/app/dayRange';
import { sumMoney, sumRoundedMoney } from '@/domain/earnings/earnings';
import { summarizeSamples } from './occupancy';

// docs/profit.md explains these formulas. Money is returned as decimal strings in USD.

export const PROFIT_WINDOW_DAY_COUNT = 7;
const WATTS_PER_KILOWATT = 1000;
// Storage income and rentals locked at a higher price can exceed the listed price.
const MAX_EARNINGS_TO_LISTED_PRICE_RATIO = 2;

/**
 * The days that earnings cover. With `fetchedAt` inside the range, it ends at that time.
 * @typedef {DayRange & { fetchedAt?: string }} Period
 */

/**
 * The length of a period, fractions included.
 * @typedef {{ dayCount: Decimal, monthCount: Decimal }} Duration
 */

/**
 * @typedef {object} ProfitBreakdown
 * @property {string | null} earnings
 * @property {string} electricity
 * @property {string} fixed
 * @property {string | null} net Null when `earnings` is.
 */

/**
 * Measures a period. Each day counts as its share of its own month.
 * @param {Period} period
 * @returns {Duration}
 */
export function measurePeriod({ startDay, endDay, fetchedAt }) {
  const fetchedDay = fetchedAt
    ? Decimal.div(Date.parse(fetchedAt), DAY_MS)
    : new Decimal(endDay + 1);
  const duration = { dayCount: new Decimal(0), monthCount: new Decimal(0) };
  for (const range of startDay <= endDay ? splitByMonth({ startDay, endDay }) : []) {
    const dayCount = fetchedDay.minus(range.startDay).clampedTo(0, countDays(range));
    const monthLength = listMonthDates(getMonthOfDay(range.startDay)).length;
    duration.dayCount = duration.dayCount.plus(dayCount);
    duration.monthCount = duration.monthCount.plus(dayCount.dividedBy(monthLength));
  }
  return duration;
}

/**
 * Returns what a machine earns in `dayCount` days with every GPU rented at its listed price.
 * @param {Pick<Machine, 'gpuCount' | 'pricePerHour'>} machine
 * @param {Decimal} dayCount
 * @returns {Decimal | null} Null without a price or a GPU count.
 */
export function computeFullEarnings({ gpuCount, pricePerHour }, dayCount) {
  if (!gpuCount || !Number(pricePerHour)) return null;
  return dayCount.times(HOURS_PER_DAY).times(gpuCount).times(pricePerHour);
}

function computeAverageWatts({ idleWatts, fullLoadWatts }, occupancyRatio) {
  return new Decimal(fullLoadWatts).minus(idleWatts).times(occupancyRatio).plus(idleWatts);
}

function computeCosts(costs, occupancyRatio, { dayCount, monthCount }) {
  return {
    electricity: computeAverageWatts(costs, occupancyRatio)
      .times(dayCount.times(HOURS_PER_DAY))
      .dividedBy(WATTS_PER_KILOWATT)
      .times(costs.electricityPrice),
    fixed: monthCount.times(costs.fixedMonthlyCost ?? 0),
  };
}

/**
 * Subtracts the costs of `duration` from its earnings. Each term is rounded to cents first, so that
 * the displayed figures add up.
 * @param {{ earnings: Decimal.Value | null, costs: Costs, occupancyRatio: Decimal, duration: Duration }} inputs
 * @returns {ProfitBreakdown}
 */
export function computeBreakdown({ earnings, costs, occupancyRatio, duration }) {
  const exactCosts = computeCosts(costs, occupancyRatio, duration);
  const electricity = exactCosts.electricity.toFixed(2);
  const fixed = exactCosts.fixed.toFixed(2);
  if (earnings === null) return { earnings, electricity, fixed, net: null };
  const roundedEarnings = sumMoney([earnings]);
  const net = sumRoundedMoney([roundedEarnings, -electricity, -fixed]);
  return { earnings: roundedEarnings, electricity, fixed, net };
}

/**
 * Returns the first day of `period` whose costs are charged to a machine. That is the day on which
 * it joined the fleet, unless it earned more than is possible since then.
 * @param {{ machine: Machine, period: Period, joinDay: number, earnings: string | null }} inputs
 * @returns {number}
 */
export function findFirstChargedDay({ machine, period, joinDay, earnings }) {
  if (joinDay === period.startDay) return joinDay;
  const { dayCount } = measurePeriod({ ...period, startDay: joinDay });
  const fullEarnings = computeFullEarnings(machine, dayCount);
  // Without a listed price, any amount is possible in a period that is not empty.
  const unpricedLimit = dayCount.isZero() ? 0 : Infinity;
  const earningsLimit = fullEarnings?.times(MAX_EARNINGS_TO_LISTED_PRICE_RATIO) ?? unpricedLimit;
  const isPossible = new Decimal(earnings ?? 0).lte(earningsLimit);
  return isPossible ? joinDay : period.startDay;
}

/**
 * @typedef {object} BreakEven
 * @property {string} price Per GPU-hour, rounded up to a cent.
 * @property {boolean} assumesFullOccupancy True at zero occupancy, where no price covers the costs.
 * @property {boolean} isAboveListedPrice
 */

function computeBreakEven({ machine, costs, occupancy, duration }) {
  if (!machine.gpuCount) return null;
  const assumesFullOccupancy = occupancy.ratio.isZero();
  const ratio = assumesFullOccupancy ? new Decimal(1) : occupancy.ratio;
  const { electricity, fixed } = computeCosts(costs, ratio, duration);
  const rentedGpuHours = ratio
    .times(machine.gpuCount)
    .times(duration.dayCount.times(HOURS_PER_DAY));
  // Nine decimals discard the residue of repeating fractions, which would round up a whole cent.
  const price = electricity.plus(fixed).dividedBy(rentedGpuHours).toDecimalPlaces(9);
  return {
    price: price.toFixed(2, Decimal.ROUND_UP),
    assumesFullOccupancy,
    isAboveListedPrice: machine.pricePerHour !== null && price.gt(machine.pricePerHour),
  };
}

/**
 * @typedef {object} DailyProfit
 * @property {ProfitBreakdown} breakdown Per day.
 * @property {DayRange} range The days that the earnings and the costs cover.
 * @property {Occupancy & { isAfterRange: boolean }} occupancy
 * @property {number} averageWatts
 * @property {BreakEven | null} breakEven Null without a GPU count.
 */

/**
 * Estimates one machine's profit per day over complete days.
 * @param {object} inputs
 * @param {Machine} inputs.machine
 * @param {Costs} inputs.costs
 * @param {Samples} inputs.samples
 * @param {DayRange} inputs.range
 * @param {string | null} inputs.earnings Of `range`; null if unknown.
 * @param {string | null} [inputs.averageEarnings] Per day. Used when `earnings` is null.
 * @returns {DailyProfit | null} Null without occupancy, or if the machine joined after `range`.
 */
export function estimateDailyProfit({
  machine,
  costs,
  samples,
  range,
  earnings,
  averageEarnings = null,
}) {
  const occupancy = summarizeSamples(samples, machine.id, range);
  if (occupancy === null) return null;
  const startDay = findFirstChargedDay({
    machine,
    period: range,
    joinDay: occupancy.joinDay,
    earnings,
  });
  const { dayCount, monthCount } = measurePeriod({ ...range, startDay });
  if (dayCount.isZero()) return null;
  const duration = { dayCount: new Decimal(1), monthCount: monthCount.dividedBy(dayCount) };
  const dailyEarnings = earnings === null ? averageEarnings : Decimal.div(earnings, dayCount);
  return {
    breakdown: computeBreakdown({
      earnings: dailyEarnings,
      costs,
      occupancyRatio: occupancy.ratio,
      duration,
    }),
    range: { startDay, endDay: range.endDay },
    occupancy,
    averageWatts: computeAverageWatts(costs, occupancy.ratio).round().toNumber(),
    breakEven: computeBreakEven({ machine, costs, occupancy, duration }),
  };
}
