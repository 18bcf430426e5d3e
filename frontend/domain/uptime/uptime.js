/** @import { DayRecord, Totals } from './dayRecords' */
import { UPTIME_SLOT_MS, UPTIME_SLOTS_PER_DAY } from '@rackyield/core';
import { readPhoneDay, readServerDay, TOTAL_FIELDS } from './dayRecords';
import { countSlots, createMask } from './slotMasks';

/**
 * @typedef {Totals & { date: string, phoneOfflineSamples: number }} UptimeDay
 */

/**
 * Every machine's records for one month, with one entry per date in each list.
 * @typedef {{ dates: string[], phoneDays: (DayRecord | null)[], serverDays: (DayRecord | null)[] }} MonthRecords
 */

const countOfflineSamples = (totals) => totals.totalSamples - totals.onlineSamples;

function sumTotals(totalsList) {
  const sumField = (field) => totalsList.reduce((sum, totals) => sum + totals[field], 0);
  return Object.fromEntries(TOTAL_FIELDS.map((field) => [field, sumField(field)]));
}

// Counts the phone's samples in the slots that the server did not sample.
function countUncoveredSamples(phone, server) {
  const uncoveredMask = server.sampledMask === 0n ? 0n : phone.sampledMask & ~server.sampledMask;
  const uncoveredCount = countSlots(uncoveredMask);
  const offlineCount = countSlots(uncoveredMask & phone.offlineMask);
  // For a sample stored without its slot, downtime that the server did not see must be uncovered.
  const unseenOfflineCount = Math.min(
    countOfflineSamples(phone.totals) - countOfflineSamples(server.totals),
    UPTIME_SLOTS_PER_DAY - server.totals.totalSamples,
  );
  const hasAllSlots =
    server.sampledMask !== 0n && countSlots(phone.sampledMask) === phone.totals.totalSamples;
  return {
    onlineCount: uncoveredCount - offlineCount,
    offlineCount: hasAllSlots ? offlineCount : Math.max(offlineCount, unseenOfflineCount),
  };
}

function getUncoveredTotals(phone, server) {
  const { totals } = phone;
  if (server.totals.totalSamples === 0) return totals;
  const isBeforeServer = (server.sampledMask & createMask(0, phone.lastSlotIndex + 1)) === 0n;
  if (server.sampledMask !== 0n && isBeforeServer) return totals;

  const { onlineCount, offlineCount } = countUncoveredSamples(phone, server);
  // Occupancy is not stored by slot, so the online samples keep their share of it.
  const getShare = (sum) => (onlineCount > 0 ? (sum * onlineCount) / totals.onlineSamples : 0);
  return {
    onlineSamples: onlineCount,
    totalSamples: onlineCount + offlineCount,
    occupancySamples: getShare(totals.occupancySamples),
    rentedSlotSum: getShare(totals.rentedSlotSum),
    knownSlotSum: getShare(totals.knownSlotSum),
  };
}

/**
 * Returns a machine's totals for each date of the month: the server's samples, plus the phone's
 * for the slots that the server did not sample.
 * @param {MonthRecords} monthRecords
 * @param {string} machineId
 * @returns {UptimeDay[]}
 */
export function getMachineDays({ dates, phoneDays, serverDays }, machineId) {
  return dates.map((date, index) => {
    const server = readServerDay(serverDays[index], machineId);
    if (server.totals.totalSamples === UPTIME_SLOTS_PER_DAY) {
      return { date, ...server.totals, phoneOfflineSamples: 0 };
    }
    const phoneTotals = getUncoveredTotals(readPhoneDay(phoneDays[index], machineId), server);
    return {
      date,
      ...sumTotals([server.totals, phoneTotals]),
      phoneOfflineSamples: countOfflineSamples(phoneTotals),
    };
  });
}

/**
 * Totals the days. `ratio` is null without samples. `downtimeMs` is null if the phone sampled any
 * of the downtime, because its samples can be hours apart.
 * @param {UptimeDay[]} days
 * @returns {Totals & { ratio: number | null, downtimeMs: number | null }}
 */
export function summarizeUptime(days) {
  const totals = sumTotals(days);
  const isDurationKnown = days.every((day) => day.phoneOfflineSamples === 0);
  return {
    ...totals,
    ratio: totals.totalSamples === 0 ? null : totals.onlineSamples / totals.totalSamples,
    downtimeMs: isDurationKnown ? countOfflineSamples(totals) * UPTIME_SLOT_MS : null,
  };
}
