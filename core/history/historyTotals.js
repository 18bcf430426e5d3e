/**
 * @import { Machine } from '../machine.js'
 * @import { UptimeMeasurement } from '../uptime.js'
 */

/**
 * What a history sample adds to the uptime sample that it is taken with.
 * @typedef {object} HistoryReadings
 * @property {string | null} gpuName
 * @property {number | null} tempC Null while offline, when the marketplace repeats an old reading.
 * @property {number | null} reliability
 * @property {number | null} pricePerHour Null while unlisted.
 */

/**
 * The samples of one machine in one interval.
 * @typedef {object} HistoryTotals
 * @property {number} totalSamples
 * @property {number} onlineSamples
 * @property {number} occupancySamples
 * @property {number} rentedSlotSum
 * @property {number} knownSlotSum
 * @property {number} tempSamples
 * @property {number} tempSum
 * @property {number | null} maxTempC
 * @property {number | null} reliability The last known value.
 * @property {number | null} pricePerHour The last known value.
 */

// The database stores prices as 4-byte floats, which hold six digits exactly.
const MAX_PRICE_PER_HOUR = 1000;
const roundReading = (value) => Math.round(value * 10_000) / 10_000;

/**
 * Returns the readings of one report that the history keeps.
 * @param {Machine} machine
 * @returns {HistoryReadings}
 */
export function measureReadings({ status, gpuName, maxTempC, reliability, pricePerHour, listed }) {
  const price = pricePerHour === null || listed === false ? NaN : Number(pricePerHour);
  return {
    gpuName,
    tempC: status === 'offline' ? null : maxTempC,
    reliability: reliability === null ? null : roundReading(reliability),
    pricePerHour: price >= 0 && price < MAX_PRICE_PER_HOUR ? roundReading(price) : null,
  };
}

/**
 * Adds a sample to an interval's totals. The server does the same in SQL.
 * @param {Partial<HistoryTotals>} totals Empty before the first sample.
 * @param {UptimeMeasurement & HistoryReadings} sample
 * @param {number} [sampleCount] Adds that many equal samples.
 * @returns {HistoryTotals}
 */
export function addHistorySample(totals, sample, sampleCount = 1) {
  const addToField = (field, value) => (totals[field] ?? 0) + sampleCount * Number(value);
  const temperatures = [totals.maxTempC, sample.tempC].filter(Number.isFinite);
  return {
    totalSamples: addToField('totalSamples', 1),
    onlineSamples: addToField('onlineSamples', sample.isOnline),
    occupancySamples: addToField('occupancySamples', sample.knownSlotCount > 0),
    rentedSlotSum: addToField('rentedSlotSum', sample.rentedSlotCount),
    knownSlotSum: addToField('knownSlotSum', sample.knownSlotCount),
    tempSamples: addToField('tempSamples', sample.tempC !== null),
    tempSum: addToField('tempSum', sample.tempC ?? 0),
    maxTempC: temperatures.length > 0 ? Math.max(...temperatures) : null,
    reliability: sample.reliability ?? totals.reliability ?? null,
    pricePerHour: sample.pricePerHour ?? totals.pricePerHour ?? null,
  };
}
