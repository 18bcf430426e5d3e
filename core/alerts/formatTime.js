import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

const TIME_OF_DAY_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

// A phone without a named zone reports its offset. `Intl` accepts no such form on Node 20.
const OFFSET_ZONE_PATTERN = /^(?:GMT|UTC)?([+-])(0?\d|1[0-8])(?::?([0-5]\d))?$/i;

// Constructing a formatter costs far more than using one.
const timeOfDayFormatters = new Map();

/**
 * Formats the wall-clock time as `HH:MM`.
 * @param {Date} time
 * @param {string} [timeZone] IANA name, or a fixed offset such as `GMT+05:30`.
 * @returns {string}
 * @throws {RangeError} If `timeZone` is unknown.
 */
export function formatTimeOfDay(time, timeZone = 'UTC') {
  const { zoneName, shiftedTime } = resolveTimeZone(time, timeZone);
  // Zone names are case-insensitive; one key per zone bounds the cache.
  const cacheKey = zoneName.toLowerCase();
  if (!timeOfDayFormatters.has(cacheKey)) {
    const formatter = new Intl.DateTimeFormat('en-GB', {
      ...TIME_OF_DAY_OPTIONS,
      timeZone: zoneName,
    });
    timeOfDayFormatters.set(cacheKey, formatter);
  }
  return timeOfDayFormatters.get(cacheKey).format(shiftedTime);
}

// Returns a zone that `Intl` knows, and the time at which its clock reads as `timeZone` does at `time`.
function resolveTimeZone(time, timeZone) {
  const [, sign, hours, minutes = 0] = OFFSET_ZONE_PATTERN.exec(timeZone) ?? [];
  if (!sign) return { zoneName: timeZone, shiftedTime: time };
  const offsetMs =
    (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
  return { zoneName: 'UTC', shiftedTime: new Date(time.getTime() + offsetMs) };
}

/**
 * Formats an event's time for a push: `14:02`, with the date if it is over 12 hours old, and with
 * `UTC` if the phone's zone is unknown.
 * @param {Date} time
 * @param {{ timeZone?: string, currentTime: Date }} context
 * @returns {string}
 */
export function formatEventTime(time, { timeZone, currentTime }) {
  const timeOfDay = `${formatTimeOfDay(time, timeZone)}${timeZone ? '' : ' UTC'}`;
  if (currentTime.getTime() - time.getTime() <= 12 * HOUR_MS) return timeOfDay;
  const { zoneName, shiftedTime } = resolveTimeZone(time, timeZone ?? 'UTC');
  const dateOptions = { month: 'short', day: 'numeric', timeZone: zoneName };
  return `${shiftedTime.toLocaleDateString('en-US', dateOptions)}, ${timeOfDay}`;
}

/**
 * Formats a duration in its two largest units, rounded down: `6 min`, `2 h 5 min`, `3 d 4 h`.
 * @param {number} durationMs
 * @returns {string}
 */
export function formatDuration(durationMs) {
  if (durationMs < MINUTE_MS) return 'less than 1 min';
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/**
 * Formats the time until a deadline, from two days on in rounded days: `5 h 2 min`, `7 days`.
 * Seconds after the 7-day mark, "6 d 23 h" would read oddly.
 * @param {number} remainingMs
 * @returns {string}
 */
export function formatRemainingTime(remainingMs) {
  if (remainingMs < 2 * DAY_MS) return formatDuration(remainingMs);
  return `${Math.round(remainingMs / DAY_MS).toLocaleString('en-US')} days`;
}
