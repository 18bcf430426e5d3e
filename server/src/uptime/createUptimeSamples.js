/** @import { HistoryReadings, Machine, UptimeMeasurement } from '@rackyield/core' */
import { getUptimeSlot, measureReadings, measureUptime } from '@rackyield/core';

/** @typedef {UptimeMeasurement & HistoryReadings & { machineId: string, date: string, slotIndex: number }} UptimeSample */

/**
 * Returns a sample for each machine that the list shows to be online or offline.
 * @param {Machine[]} machines
 * @param {Date} sampleTime
 * @returns {UptimeSample[]}
 */
export function createUptimeSamples(machines, sampleTime) {
  const { date, slotIndex } = getUptimeSlot(sampleTime);
  return machines.flatMap((machine) => {
    const measurement = measureUptime(machine);
    if (!measurement) return [];
    return [
      { machineId: machine.id, date, slotIndex, ...measurement, ...measureReadings(machine) },
    ];
  });
}
