/**
 * @import { Machine } from '@rackyield/core'
 * @import { Costs } from './costs'
 * @import { DailyProfit, Period } from './profit'
 */
import Decimal from 'decimal.js';
import { getMonthOfDay } from '@/domain/app/dayRange';
import { computeBreakdown, computeFullEarnings, measurePeriod } from './profit';

export const MAX_PAYBACK_YEAR_COUNT = 20;
const DAYS_PER_YEAR = 365;

/**
 * @typedef {object} Payback
 * @property {string} recovered Earnings minus estimated costs; can be negative.
 * @property {number} percent Of the purchase price, rounded down and at least 0.
 * @property {'paid_off' | 'expected' | 'no_profit' | 'too_distant' | 'unknown'} outlook
 * @property {string} [expectedMonth] `YYYY-MM`, when the outlook is `expected`.
 */

// Samples do not reach back to the purchase, and one idle week would understate years of power.
function estimateLifetimeOccupancy({ machine, gpuEarnings, duration, dailyProfit }) {
  const fullEarnings = computeFullEarnings(machine, duration.dayCount);
  const impliedRatio = fullEarnings?.gt(0) ? Decimal.div(gpuEarnings, fullEarnings) : 0;
  return Decimal.max(impliedRatio, dailyProfit.occupancy.ratio).clampedTo(0, 1);
}

function estimateOutlook(remaining, dailyNet, lastDay) {
  if (remaining.lte(0)) return { outlook: 'paid_off' };
  if (dailyNet === null) return { outlook: 'unknown' };
  if (Number(dailyNet) <= 0) return { outlook: 'no_profit' };
  const dayCount = remaining.dividedBy(dailyNet).ceil().toNumber();
  if (dayCount > MAX_PAYBACK_YEAR_COUNT * DAYS_PER_YEAR) return { outlook: 'too_distant' };
  return { outlook: 'expected', expectedMonth: getMonthOfDay(lastDay + dayCount) };
}

/**
 * Estimates how much of its purchase price a machine has earned back, and when it will have all.
 * @param {object} inputs
 * @param {Machine} inputs.machine
 * @param {Costs} inputs.costs Its `purchasePrice` must be positive.
 * @param {Period} inputs.period From the first day of hosting.
 * @param {{ gpu: string, total: string }} inputs.amounts The machine's earnings in `period`.
 * @param {DailyProfit} inputs.dailyProfit The current pace.
 * @returns {Payback}
 */
export function estimatePayback({ machine, costs, period, amounts, dailyProfit }) {
  const duration = measurePeriod(period);
  const occupancyRatio = estimateLifetimeOccupancy({
    machine,
    gpuEarnings: amounts.gpu,
    duration,
    dailyProfit,
  });
  const { net } = computeBreakdown({ earnings: amounts.total, costs, occupancyRatio, duration });
  const remaining = Decimal.sub(costs.purchasePrice, net);
  return {
    recovered: net,
    percent: Decimal.max(net, 0).times(100).dividedBy(costs.purchasePrice).floor().toNumber(),
    ...estimateOutlook(remaining, dailyProfit.breakdown.net, period.endDay),
  };
}
