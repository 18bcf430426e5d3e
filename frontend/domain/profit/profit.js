/**
 * @import { Machine } from '@rackyield/core'
 * @import { Costs, CostsState } from './costs'
 * @import { MonthRecords, UptimeDay } from '@/domain/uptime/uptime'
 */
import { DAY_MS, getUtcDate, UPTIME_SLOTS_PER_DAY } from '@rackyield/core';
import Decimal from 'decimal.js';
import { HOURS_PER_DAY, listMonthDates } from '@/domain/app/calendar';
import { getCosts } from './costs';
import { isZeroAmount, sumMoney, sumRoundedMoney } from '@/domain/earnings/earnings';
import { getMachineDays, summarizeUptime } from '@/domain/uptime/uptime';

// docs/profit.md explains these formulas. Money is returned as decimal strings in USD.

export const OCCUPANCY_WINDOW_DAY_COUNT = 7;
const WATTS_PER_KILOWATT = 1000;

/**
 * @typedef {object} Occupancy
 * @property {Decimal} ratio Rented share of all GPU time, from 0 to 1.
 * @property {number} sampleCount
 */

/**
 * Computes occupancy from daily samples. Offline time counts as not rented.
 * @param {UptimeDay[]} days
 * @returns {Occupancy | null} Null if no sample reports occupancy.
 */
export function computeOccupancy(days) {
  const { onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum } =
    summarizeUptime(days);
  const sampleCount = occupancySamples + totalSamples - onlineSamples;
  if (totalSamples === 0) return null;
  if (onlineSamples === 0) return { ratio: new Decimal(0), sampleCount };
  if (knownSlotSum === 0) return null;
  const ratio = new Decimal(rentedSlotSum)
    .times(onlineSamples)
    .dividedBy(new Decimal(knownSlotSum).times(totalSamples));
  return { ratio, sampleCount };
}

/**
 * Returns the first UTC date of the occupancy window that ends on the date of `currentTime`.
 * @param {Date} currentTime
 * @returns {string}
 */
export function getWindowStartDate(currentTime) {
  return getUtcDate(new Date(currentTime.getTime() - (OCCUPANCY_WINDOW_DAY_COUNT - 1) * DAY_MS));
}

/**
 * Reports whether an estimate rests on less than one day of samples per machine.
 * @param {number} sampleCount
 * @param {number} [machineCount]
 * @returns {boolean}
 */
export function isRoughEstimate(sampleCount, machineCount = 1) {
  return sampleCount < machineCount * UPTIME_SLOTS_PER_DAY;
}

function computeAverageWatts({ idleWatts, fullLoadWatts }, occupancyRatio) {
  return new Decimal(fullLoadWatts).minus(idleWatts).times(occupancyRatio).plus(idleWatts);
}

function computeDailyCosts(costs, occupancyRatio, monthDayCount) {
  return {
    electricity: computeAverageWatts(costs, occupancyRatio)
      .times(HOURS_PER_DAY)
      .dividedBy(WATTS_PER_KILOWATT)
      .times(costs.electricityPrice),
    fixed: new Decimal(costs.fixedMonthlyCost ?? 0).dividedBy(monthDayCount),
  };
}

// Each term is rounded to cents before the subtraction, so that the displayed figures add up.
function computeBreakdown(earnings, dailyCosts, dayCount) {
  const electricity = dailyCosts.electricity.times(dayCount).toFixed(2);
  const fixed = dailyCosts.fixed.times(dayCount).toFixed(2);
  if (earnings === null) return { earnings, electricity, fixed, net: null };
  const roundedEarnings = sumMoney([earnings]);
  const net = sumRoundedMoney([roundedEarnings, -electricity, -fixed]);
  return { earnings: roundedEarnings, electricity, fixed, net };
}

/**
 * @typedef {object} ProfitBreakdown
 * @property {string | null} earnings
 * @property {string} electricity
 * @property {string} fixed
 * @property {string | null} net Null when `earnings` is.
 */

/**
 * @typedef {object} BreakEven
 * @property {string} price Per GPU-hour, rounded up to a cent.
 * @property {boolean} assumesFullOccupancy True at zero occupancy, where no price covers the costs.
 * @property {boolean} isAboveListedPrice
 */

function computeBreakEven({ machine, costs, occupancy, monthDayCount }) {
  if (!machine.gpuCount) return null;
  const assumesFullOccupancy = occupancy.ratio.isZero();
  const ratio = assumesFullOccupancy ? new Decimal(1) : occupancy.ratio;
  const { electricity, fixed } = computeDailyCosts(costs, ratio, monthDayCount);
  const rentedGpuHours = ratio.times(machine.gpuCount).times(HOURS_PER_DAY);
  // Nine decimals discard the residue of repeating fractions, which would round up a whole cent.
  const price = electricity.plus(fixed).dividedBy(rentedGpuHours).toDecimalPlaces(9);
  return {
    price: price.toFixed(2, Decimal.ROUND_UP),
    assumesFullOccupancy,
    isAboveListedPrice: machine.pricePerHour !== null && price.gt(machine.pricePerHour),
  };
}

/**
 * Estimates one machine's profit per day.
 * @param {object} inputs
 * @param {Pick<Machine, 'gpuCount' | 'pricePerHour' | 'avgEarnPerDay'>} inputs.machine
 * @param {Costs} inputs.costs
 * @param {Occupancy} inputs.occupancy
 * @param {string} inputs.month The fixed cost is divided by the length of this month.
 * @returns {ProfitBreakdown & { averageWatts: number, breakEven: BreakEven | null }} `breakEven` is
 *   null without a GPU count.
 */
export function estimateDailyProfit({ machine, costs, occupancy, month }) {
  const monthDayCount = listMonthDates(month).length;
  const dailyCosts = computeDailyCosts(costs, occupancy.ratio, monthDayCount);
  return {
    ...computeBreakdown(machine.avgEarnPerDay, dailyCosts, 1),
    averageWatts: computeAverageWatts(costs, occupancy.ratio).round().toNumber(),
    breakEven: computeBreakEven({ machine, costs, occupancy, monthDayCount }),
  };
}

function findFirstSampleIndex(days) {
  return days.findIndex((day) => day.totalSamples > 0);
}

function computeElapsedDays(month, fetchedAt) {
  const elapsedMs = Date.parse(fetchedAt) - Date.parse(`${month}-01`);
  return new Decimal(elapsedMs).dividedBy(DAY_MS).clampedTo(0, listMonthDates(month).length);
}

function sumBreakdowns(rows) {
  const sumField = (field) => sumRoundedMoney(rows.map((row) => row[field]));
  return Object.fromEntries(
    ['earnings', 'electricity', 'fixed', 'net'].map((field) => [field, sumField(field)]),
  );
}

/**
 * @typedef {object} FleetProfit
 * @property {(ProfitBreakdown & { machineId: string, name: string })[]} rows Lowest net first.
 * @property {ProfitBreakdown | null} totals Null without rows.
 * @property {number} sampleCount
 * @property {number} unsampledCount Machines that have costs and no occupancy.
 * @property {number} removedCount Machines that have earnings and are no longer in the fleet.
 */

/**
 * Estimates profit from the start of the month until the earnings were fetched. A machine without
 * costs or occupancy is excluded together with its earnings.
 * @param {object} inputs
 * @param {Pick<Machine, 'id' | 'name'>[]} inputs.machines
 * @param {CostsState} inputs.costsState
 * @param {{ month: string, fetchedAt: string, rows: { machineId: string, total: string }[] }} inputs.earningsTable
 * @param {MonthRecords} inputs.monthRecords Of the table's month.
 * @returns {FleetProfit}
 */
export function estimateFleetProfit({
  machines,
  costsState,
  sites = [],
  earningsTable,
  monthRecords,
}) {
  const { month, fetchedAt } = earningsTable;
  const monthDayCount = listMonthDates(month).length;
  const elapsedDays = computeElapsedDays(month, fetchedAt);
  const earningsById = new Map(earningsTable.rows.map((row) => [row.machineId, row.total]));
  const daysById = new Map(machines.map(({ id }) => [id, getMachineDays(monthRecords, id)]));
  const firstSampleIndexes = [...daysById.values()].map(findFirstSampleIndex);
  const fleetStartIndex = Math.min(...firstSampleIndexes.filter((index) => index >= 0));
  const rows = [];
  let sampleCount = 0;
  let unsampledCount = 0;
  for (const { id, name } of machines) {
    const costs = getCosts(costsState, sites, id);
    const occupancy = costs && computeOccupancy(daysById.get(id));
    if (occupancy) {
      const dailyCosts = computeDailyCosts(costs, occupancy.ratio, monthDayCount);
      // A machine that the fleet's earlier samples lack was added on the day of its own first one.
      const startIndex = findFirstSampleIndex(daysById.get(id));
      const dayCount =
        startIndex > fleetStartIndex ? Decimal.max(elapsedDays.minus(startIndex), 0) : elapsedDays;
      // The marketplace can omit a machine that earned nothing.
      const breakdown = computeBreakdown(earningsById.get(id) ?? 0, dailyCosts, dayCount);
      rows.push({ machineId: id, name, ...breakdown });
      sampleCount += occupancy.sampleCount;
    } else if (costs) {
      unsampledCount += 1;
    }
  }
  rows.sort((first, second) => Number(first.net) - Number(second.net));
  const fleetIds = new Set(machines.map(({ id }) => id));
  const removedRows = earningsTable.rows.filter(
    ({ machineId, total }) => !fleetIds.has(machineId) && !isZeroAmount(total),
  );
  return {
    rows,
    totals: rows.length === 0 ? null : sumBreakdowns(rows),
    sampleCount,
    unsampledCount,
    removedCount: removedRows.length,
  };
}
