/**
 * @import { Machine } from '@rackyield/core'
 * @import { components } from '@/services/api'
 */
import { measureUptime, UPTIME_SLOTS_PER_DAY } from '@rackyield/core';
import { createMask, decodeMask, encodeMask } from './slotMasks';

/**
 * One machine's UTC day as stored: the five `TOTAL_FIELDS`, then
 * - for the phone's samples, the last slot sampled and the masks of sampled and offline slots;
 * - for an incomplete day of the server's, the mask of sampled slots.
 *
 * Release 1.0.0 stored no masks.
 * @typedef {(number | string)[]} StoredDay
 * @typedef {Record<string, StoredDay>} DayRecord By machine id.
 * @typedef {Record<'onlineSamples' | 'totalSamples' | 'occupancySamples' | 'rentedSlotSum' | 'knownSlotSum', number>} Totals
 */

export const TOTAL_FIELDS = [
  'onlineSamples',
  'totalSamples',
  'occupancySamples',
  'rentedSlotSum',
  'knownSlotSum',
];

function readDay(dayRecord, machineId) {
  const storedDay = Array.isArray(dayRecord?.[machineId]) ? dayRecord[machineId] : [];
  const totals = TOTAL_FIELDS.map((field, index) => [field, storedDay[index] ?? 0]);
  return { totals: Object.fromEntries(totals), extras: storedDay.slice(TOTAL_FIELDS.length) };
}

/**
 * Reads a machine's day from a record of the phone's samples.
 * @param {DayRecord | null} dayRecord
 * @param {string} machineId
 * @returns {{ totals: Totals, lastSlotIndex: number, sampledMask: bigint, offlineMask: bigint }}
 */
export function readPhoneDay(dayRecord, machineId) {
  const { totals, extras } = readDay(dayRecord, machineId);
  const [lastSlotIndex = -1, sampledText, offlineText] = extras;
  return {
    totals,
    lastSlotIndex,
    sampledMask: decodeMask(sampledText),
    offlineMask: decodeMask(offlineText),
  };
}

/**
 * Reads a machine's day from a record of the server's totals.
 * @param {DayRecord | null} dayRecord
 * @param {string} machineId
 * @returns {{ totals: Totals, sampledMask: bigint }}
 */
export function readServerDay(dayRecord, machineId) {
  const { totals, extras } = readDay(dayRecord, machineId);
  return { totals, sampledMask: decodeMask(extras[0]) };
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
    const day = readPhoneDay(dayRecord, machine.id);
    const measurement = day.lastSlotIndex < slotIndex && measureUptime(machine);
    return measurement ? [[machine.id, addSample(day, measurement, slotIndex)]] : [];
  });
  return updates.length === 0 ? dayRecord : { ...dayRecord, ...Object.fromEntries(updates) };
}

function addSample({ totals, sampledMask, offlineMask }, measurement, slotIndex) {
  const { isOnline, rentedSlotCount, knownSlotCount } = measurement;
  const slotMask = createMask(slotIndex);
  return [
    totals.onlineSamples + Number(isOnline),
    totals.totalSamples + 1,
    totals.occupancySamples + Number(knownSlotCount > 0),
    totals.rentedSlotSum + rentedSlotCount,
    totals.knownSlotSum + knownSlotCount,
    slotIndex,
    encodeMask(sampledMask | slotMask),
    encodeMask(isOnline ? offlineMask : offlineMask | slotMask),
  ];
}

/**
 * Regroups the server's response by date.
 * @param {components['schemas']['MonthlyUptime']} monthlyUptime
 * @returns {Record<string, DayRecord>}
 */
export function groupServerTotalsByDate({ machines }) {
  const recordsByDate = {};
  for (const { machineId, days } of machines) {
    for (const day of days) {
      recordsByDate[day.date] ??= {};
      recordsByDate[day.date][machineId] = encodeServerDay(day);
    }
  }
  return recordsByDate;
}

function encodeServerDay(day) {
  const totals = TOTAL_FIELDS.map((field) => day[field]);
  if (!day.sampledSlots) return totals;
  const mask = day.sampledSlots.reduce((union, run) => union | createMask(...run), 0n);
  return [...totals, encodeMask(mask)];
}

/**
 * Overwrites the machines' days with those of `updates`. Returns `dayRecord` itself when they are
 * equal, as they are for every day that ended before the previous import.
 * @param {DayRecord | null} dayRecord
 * @param {DayRecord} updates
 * @returns {DayRecord | null}
 */
export function mergeDayRecord(dayRecord, updates) {
  const isUnchanged = Object.entries(updates).every(([machineId, storedDay]) =>
    storedDay.every((value, index) => value === dayRecord?.[machineId]?.[index]),
  );
  return isUnchanged ? dayRecord : { ...dayRecord, ...updates };
}

/**
 * Removes the phone's samples of the machines whose whole day the server sampled, because they are
 * never read. Returns `phoneRecord` itself when it has none.
 * @param {DayRecord | null} phoneRecord
 * @param {DayRecord} serverRecord
 * @returns {DayRecord | null}
 */
export function removeSupersededSamples(phoneRecord, serverRecord) {
  const entries = Object.entries(phoneRecord ?? {});
  const keptEntries = entries.filter(
    ([machineId]) => readDay(serverRecord, machineId).totals.totalSamples < UPTIME_SLOTS_PER_DAY,
  );
  return keptEntries.length === entries.length ? phoneRecord : Object.fromEntries(keptEntries);
}
