export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const UPTIME_SLOT_MS = 5 * MINUTE_MS;
export const UPTIME_SLOTS_PER_DAY = DAY_MS / UPTIME_SLOT_MS;

/**
 * Returns the time from `timestamp` to `currentTime`, which is negative for a later timestamp.
 * @param {string} timestamp ISO 8601.
 * @param {Date} currentTime
 * @returns {number}
 */
export function getElapsedMs(timestamp, currentTime) {
  return currentTime.getTime() - Date.parse(timestamp);
}

/**
 * Returns the number of whole UTC days since 1970-01-01, the marketplace's unit for ranges.
 * @param {Date} time
 * @returns {number}
 */
export function getDayNumber(time) {
  return Math.floor(time.getTime() / DAY_MS);
}

/**
 * Returns the UTC date as `YYYY-MM-DD`.
 * @param {Date} time
 * @returns {string}
 */
export function getUtcDate(time) {
  return time.toISOString().slice(0, 10);
}

/**
 * Returns the fixed 5-minute UTC slot that an uptime sample taken at `time` belongs to.
 * @param {Date} time
 * @returns {{ date: string, slotIndex: number }} `slotIndex` is 0 to 287.
 */
export function getUptimeSlot(time) {
  return {
    date: getUtcDate(time),
    slotIndex: Math.floor((time.getTime() % DAY_MS) / UPTIME_SLOT_MS),
  };
}
