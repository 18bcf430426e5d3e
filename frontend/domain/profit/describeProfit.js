/**
 * @import { Costs } from './costs'
 * @import { FleetProfit } from './fleetProfit'
 * @import { Payback } from './payback'
 * @import { DailyProfit } from './profit'
 */
import { getDateOfDay } from '@/domain/app/dayRange';
import { formatCount, formatMoney, formatPercent, formatQuantity } from '@/domain/app/formatNumber';
import { formatDate, formatMonth } from '@/domain/app/formatTime';
import { formatUnitPrice, USD } from '@/domain/sites/currencies';
import { formatSitePrice } from '@/domain/sites/sites';
import { isRoughEstimate } from './occupancy';
import { MAX_PAYBACK_YEAR_COUNT } from './payback';

/**
 * Returns "Jan 4 to Jan 10", or "Jan 4" for one day.
 * @param {import('@/domain/app/dayRange').DayRange} range
 * @returns {string}
 */
export function formatDays({ startDay, endDay }) {
  return [...new Set([startDay, endDay])].map(getDateOfDay).map(formatDate).join(' to ');
}

/**
 * Names the electricity price that applies, and the break-even price.
 * @param {Costs} costs
 * @param {DailyProfit} profit
 * @returns {string}
 */
export function describePrices({ priceSite, electricityPrice }, { breakEven }) {
  const tariff = priceSite
    ? `${priceSite.name}’s tariff, ${formatSitePrice(priceSite)}.`
    : `Electricity at ${formatUnitPrice(electricityPrice, USD.currency)} a kWh.`;
  if (breakEven === null) return tariff;
  const condition = breakEven.assumesFullOccupancy ? ' if fully rented' : '';
  return `${tariff} Breaks even at ${formatMoney(breakEven.price)} per GPU-hour${condition}.`;
}

/**
 * Explains why the listed price does not cover the costs.
 * @param {DailyProfit} profit
 * @returns {string}
 */
export function describeBreakEven({ breakEven, occupancy }) {
  const condition = breakEven.assumesFullOccupancy
    ? 'Even fully rented'
    : `Rented ${formatPercent(occupancy.ratio)} of the time`;
  return `${condition}, this machine needs ${formatMoney(breakEven.price)} per GPU-hour to cover its costs.`;
}

/**
 * Says what the power estimate rests on.
 * @param {DailyProfit} profit
 * @returns {string}
 */
export function describePower({ occupancy, averageWatts }) {
  const { ratio, sampleCount, isAfterRange } = occupancy;
  const qualifier = isAfterRange || isRoughEstimate(sampleCount) ? 'Roughly' : 'About';
  const source = isAfterRange ? ' today, as those days have none' : '';
  return `${qualifier} ${formatQuantity(averageWatts, 'W')} at ${formatPercent(ratio)} rented, from ${formatCount(sampleCount, 'check')}${source}.`;
}

/**
 * Says what a fleet estimate rests on, and which machines it leaves out.
 * @param {FleetProfit} profit
 * @returns {string}
 */
export function describeFleetBasis(profit) {
  const { rows, sampleCount, machinesWithoutCosts, unsampledCount, removedCount } = profit;
  const exclusions = [
    [machinesWithoutCosts.length, 'without costs'],
    [unsampledCount, 'without checks'],
    [removedCount, 'no longer on Vast.ai'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, reason]) => `${formatCount(count, 'machine')} ${reason}`);
  const qualifier = isRoughEstimate(sampleCount, rows.length) ? 'roughly estimated' : 'estimated';
  const basis = `Power is ${qualifier} from ${formatCount(sampleCount, 'check')}.`;
  return exclusions.length === 0 ? basis : `${basis} Leaves out ${exclusions.join(' and ')}.`;
}

/**
 * Says how much has been recovered and when the rest is expected.
 * @param {Payback} payback
 * @param {string} purchasePrice
 * @returns {string}
 */
export function describePayback({ recovered, outlook, expectedMonth }, purchasePrice) {
  const outlookText = {
    paid_off: 'It has paid for itself.',
    expected: expectedMonth && `Paid off around ${formatMonth(expectedMonth)} at this pace.`,
    no_profit: 'No date, as the last 7 days made no profit.',
    too_distant: `More than ${MAX_PAYBACK_YEAR_COUNT} years to go at this pace.`,
    unknown: 'The date appears once the last 7 days’ earnings load.',
  }[outlook];
  return `${formatMoney(recovered, 0)} of ${formatMoney(purchasePrice, 0)} after estimated costs. ${outlookText}`;
}
