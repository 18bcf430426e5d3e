/** @import { Machine } from '../machine.js' */
import { ALERT_TOGGLES, getGoverningKind } from './alertKinds.js';
import { formatTimeOfDay } from './formatTime.js';

/**
 * @typedef {object} AlertSettings
 * @property {boolean} rented
 * @property {boolean} stopped
 * @property {boolean} offline Also covers `online` and `missing`.
 * @property {boolean} tempEnabled
 * @property {number} tempThresholdC
 * @property {boolean} [health] Covers the kinds of `ALERT_KINDS` that name it.
 * @property {boolean} [idle]
 * @property {boolean} [rentalEnded]
 * @property {5 | 15 | 60} [reminderMinutes] Repeats an offline push; no reminders if omitted.
 * @property {Record<string, string>} [nicknames] By machine id; they replace hostnames in pushes.
 * @property {Site[]} [sites]
 * @property {{ enabled: boolean, start: string, end: string }} [quietHours] Times are `HH:MM`.
 * @property {string} [timeZone] IANA name; UTC if omitted.
 * @property {{ machineId: string, until: string | null }[]} [mutes] A null `until` never expires.
 */

/** @typedef {{ id: string, name: string, machineIds: string[] }} Site */

export const MIN_TEMP_THRESHOLD_C = 60;
export const MAX_TEMP_THRESHOLD_C = 95;

/** @type {Readonly<AlertSettings>} */
export const DEFAULT_ALERT_SETTINGS = Object.freeze({
  rented: false,
  stopped: false,
  offline: false,
  tempEnabled: false,
  tempThresholdC: 80,
  health: false,
  idle: false,
  quietHours: { enabled: false, start: '22:00', end: '07:00' },
  mutes: [],
});

/**
 * Reports whether at least one alert toggle is on.
 * @param {AlertSettings} alertSettings
 * @returns {boolean}
 */
export function isAnyAlertEnabled(alertSettings) {
  return ALERT_TOGGLES.some((toggle) => alertSettings[toggle] === true);
}

/**
 * Reports whether an event is pushed: its toggle is on and its machine is not muted.
 * @param {AlertSettings} alertSettings
 * @param {{ kind: string, machineId: string, details?: object }} event
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isPushAllowed(alertSettings, event, currentTime) {
  const isEnabled = alertSettings[getGoverningKind(event).toggle] === true;
  return isEnabled && !isMachineMuted(alertSettings, event.machineId, currentTime);
}

/**
 * Reports whether the machine is muted. A mute ends exactly at its `until`.
 * @param {Pick<AlertSettings, 'mutes'>} alertSettings
 * @param {string} machineId
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isMachineMuted({ mutes = [] }, machineId, currentTime) {
  return mutes.some(
    (mute) =>
      mute.machineId === machineId &&
      (mute.until === null || currentTime.getTime() < Date.parse(mute.until)),
  );
}

/**
 * Reports whether the wall-clock time in `timeZone` is from `start` (inclusive) to `end`
 * (exclusive). Equal times are an empty interval.
 * @param {Pick<AlertSettings, 'quietHours' | 'timeZone'>} alertSettings
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isWithinQuietHours({ quietHours, timeZone }, currentTime) {
  if (!quietHours?.enabled) return false;
  const { start, end } = quietHours;
  const timeOfDay = formatTimeOfDay(currentTime, timeZone);
  return start <= end
    ? timeOfDay >= start && timeOfDay < end
    : timeOfDay >= start || timeOfDay < end;
}

/**
 * Reports whether a scheduled window contains `currentTime`: start inclusive, end exclusive.
 * @param {Partial<Pick<Machine, 'maintenanceWindows'>>} machine
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function isUnderMaintenance({ maintenanceWindows = [] }, currentTime) {
  const currentMs = currentTime.getTime();
  return maintenanceWindows.some(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= currentMs && currentMs < Date.parse(endsAt),
  );
}
