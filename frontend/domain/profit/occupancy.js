/**
 * @import { DayRange } from '@/domain/app/dayRange'
 * @import { MonthRecords, UptimeDay } from '@/domain/uptime/uptime'
 */
import { UPTIME_SLOTS_PER_DAY } from '@rackyield/core';
import Decimal from 'decimal.js';
import { getDateOfDay, getDayOfDate } from '@/domain/app/dayRange';
import { getMachineDays, summarizeUptime } from '@/domain/uptime/uptime';

/**
 * @typedef {object} Occupancy
 * @property {Decimal} ratio Rented share of all GPU time, from 0 to 1.
 * @property {number} sampleCount
 */

/**
 * The uptime records from the first day of a period through today.
 * @typedef {MonthRecords & { fleetDates: string[] }} Samples `fleetDates` are the dates on which
 *   any current machine has a sample.
 */

/**
 * Selects the records of `range` from consecutive months.
 * @param {MonthRecords[]} months
 * @param {DayRange} range
 * @param {string[]} machineIds The current fleet.
 * @returns {Samples}
 */
export function selectSamples(months, { startDay, endDay }, machineIds) {
  const firstDay = getDayOfDate(months[0].dates[0]);
  const [dates, phoneDays, serverDays] = ['dates', 'phoneDays', 'serverDays'].map((field) =>
    months.flatMap((month) => month[field]).slice(startDay - firstDay, endDay - firstDay + 1),
  );
  const fleetDates = dates.filter((_date, index) =>
    machineIds.some((id) => phoneDays[index]?.[id] ?? serverDays[index]?.[id]),
  );
  return { dates, phoneDays, serverDays, fleetDates };
}

/**
 * Computes occupancy from daily samples. Offline time counts as not rented.
 * @param {UptimeDay[]} days
 * @returns {Occupancy | null} Null if no sample reports occupancy.
 */
export function computeOccupancy(days) {
  const { onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum } =
    summarizeUptime(days);
  const sampleCount = Math.round(occupancySamples + totalSamples - onlineSamples);
  if (totalSamples === 0) return null;
  if (onlineSamples === 0) return { ratio: new Decimal(0), sampleCount };
  if (knownSlotSum === 0) return null;
  const ratio = new Decimal(rentedSlotSum)
    .times(onlineSamples)
    .dividedBy(new Decimal(knownSlotSum).times(totalSamples));
  return { ratio, sampleCount };
}

/**
 * Returns what the samples say about one machine in `range`.
 * @param {Samples} samples
 * @param {string} machineId
 * @param {DayRange} range
 * @returns {(Occupancy & { isAfterRange: boolean, joinDay: number }) | null} Without occupancy in
 *   `range`, the later samples give it. `joinDay` follows the last day on which the fleet was
 *   sampled and the machine was not yet in it, and is otherwise the first day of `range`.
 */
export function summarizeSamples(samples, machineId, { startDay, endDay }) {
  const days = getMachineDays(samples, machineId);
  const endDate = getDateOfDay(endDay);
  const rangeOccupancy = computeOccupancy(days.filter(({ date }) => date <= endDate));
  const occupancy = rangeOccupancy ?? computeOccupancy(days);
  if (occupancy === null) return null;
  const firstDate = days.find(({ totalSamples }) => totalSamples > 0).date;
  const lastAbsentDate = samples.fleetDates.filter((date) => date < firstDate).at(-1);
  const joinDay = lastAbsentDate ? getDayOfDate(lastAbsentDate) + 1 : startDay;
  return { ...occupancy, isAfterRange: rangeOccupancy === null, joinDay };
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
