/** @import { Machine } from '@rackyield/core' */
import { measureUptime, UPTIME_SLOT_MS } from '@rackyield/core';

/**
 * One machine's totals for one UTC day, as stored: onlineSamples, totalSamples, occupancySamples,
 * rentedSlotSum, knownSlotSum and, for the phone's own samples, the index of the last slot sampled.
 * @typedef {number[]} StoredTotals
 * @typedef {Record<string, StoredTotals>} DayRecord By machine id.
 * @typedef {import('@/services/api').components['schemas']['UptimeDay'] & { isFromServer: boolean }} UptimeDay
 */

/**
 * Every machine's records for one month, with one entry per date in each list.
 * @typedef {{ dates: string[], phoneDays: (DayRecord | null)[], serverDays: (DayRecord | null)[] }} MonthRecords
 */

const TOTAL_FIELDS = [
  'onlineSamples',
  'totalSamples',
  'occupancySamples',
  'rentedSlotSum',
  'knownSlotSum',
];
const TOTAL_SAMPLES_INDEX = TOTAL_FIELDS.indexOf('totalSamples');
const EMPTY_TOTALS = [0, 0, 0, 0, 0, -1];

function getTotals(dayRecord, machineId) {
  const totals = dayRecord?.[machineId];
  return Array.isArray(totals) ? totals : EMPTY_TOTALS;
}

/**
 * Adds one sample per machine. The first sample in a slot counts, and a machine whose state the
 * marketplace omits gives none. Returns `dayRecord` itself when nothing is added.
 * @param {DayRecord | null} dayRecord
 * @param {Machine[]} machines
 * @param {number} slotIndex
 * @returns {DayRecord | null}
 */
export function addSamples(dayRecord, machines, slotIndex) {
  const updates = machines.flatMap((machine) => {
    const totals = getTotals(dayRecord, machine.id);
    const measurement = totals.at(-1) < slotIndex && measureUptime(machine);
    if (!measurement) return [];
    const sums = encodeMeasurement(measurement).map((value, index) => totals[index] + value);
    return [[machine.id, [...sums, slotIndex]]];
  });
  return updates.length === 0 ? dayRecord : { ...dayRecord, ...Object.fromEntries(updates) };
}

function encodeMeasurement({ isOnline, rentedSlotCount, knownSlotCount }) {
  return [Number(isOnline), 1, Number(knownSlotCount > 0), rentedSlotCount, knownSlotCount];
}

/**
 * Regroups the server's response by date.
 * @param {import('@/services/api').components['schemas']['MonthlyUptime']} monthlyUptime
 * @returns {Record<string, DayRecord>}
 */
export function groupServerTotalsByDate({ machines }) {
  const recordsByDate = {};
  for (const { machineId, days } of machines) {
    for (const day of days) {
      recordsByDate[day.date] ??= {};
      recordsByDate[day.date][machineId] = TOTAL_FIELDS.map((field) => day[field]);
    }
  }
  return recordsByDate;
}

/**
 * Overwrites the machines' totals with those of `updates`. Returns `dayRecord` itself when they are
 * equal, as they are for every day that ended before the previous import.
 * @param {DayRecord | null} dayRecord
 * @param {DayRecord} updates
 * @returns {DayRecord | null}
 */
export function mergeDayRecord(dayRecord, updates) {
  const isUnchanged = Object.entries(updates).every(([machineId, totals]) => {
    const storedTotals = getTotals(dayRecord, machineId);
    return totals.every((value, index) => value === storedTotals[index]);
  });
  return isUnchanged ? dayRecord : { ...dayRecord, ...updates };
}

/**
 * Returns a machine's totals for each date of the month. The server's totals for a day replace the
 * phone's when the server has any.
 * @param {MonthRecords} monthRecords
 * @param {string} machineId
 * @returns {UptimeDay[]}
 */
export function getMachineDays({ dates, phoneDays, serverDays }, machineId) {
  return dates.map((date, index) => {
    const serverTotals = getTotals(serverDays[index], machineId);
    const hasServerSamples = serverTotals[TOTAL_SAMPLES_INDEX] > 0;
    const totals = hasServerSamples ? serverTotals : getTotals(phoneDays[index], machineId);
    return decodeDay(date, totals, hasServerSamples);
  });
}

function decodeDay(date, totals, isFromServer) {
  const [onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum] = totals;
  return {
    date,
    isFromServer,
    onlineSamples,
    totalSamples,
    occupancySamples,
    rentedSlotSum,
    knownSlotSum,
  };
}

/**
 * Totals the days. `ratio` is null without samples. `downtimeMs` is null if the phone sampled any
 * of the downtime, because its samples can be hours apart.
 * @param {UptimeDay[]} days
 * @returns {Omit<UptimeDay, 'date' | 'isFromServer'> & { ratio: number | null, downtimeMs: number | null }}
 */
export function summarizeUptime(days) {
  const totals = Object.fromEntries(
    TOTAL_FIELDS.map((field) => [field, days.reduce((sum, day) => sum + day[field], 0)]),
  );
  const { onlineSamples, totalSamples } = totals;
  const isDurationKnown = days.every(
    (day) => day.isFromServer || day.onlineSamples === day.totalSamples,
  );
  return {
    ...totals,
    ratio: totalSamples === 0 ? null : onlineSamples / totalSamples,
    downtimeMs: isDurationKnown ? (totalSamples - onlineSamples) * UPTIME_SLOT_MS : null,
  };
}
