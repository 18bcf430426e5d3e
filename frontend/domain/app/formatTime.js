import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/**
 * Returns the name of the month in a `YYYY-MM` month or `YYYY-MM-DD` date.
 * @param {string} monthOrDate
 * @returns {string}
 */
export function formatMonthName(monthOrDate) {
  return MONTH_NAMES[Number(monthOrDate.slice(5, 7)) - 1];
}

/**
 * Returns "November 2026".
 * @param {string} month `YYYY-MM`.
 * @returns {string}
 */
export function formatMonth(month) {
  return `${formatMonthName(month)} ${month.slice(0, 4)}`;
}

/**
 * Returns "Nov 14".
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string}
 */
export function formatDate(date) {
  return `${formatMonthName(date).slice(0, 3)} ${Number(date.slice(8, 10))}`;
}

/**
 * Returns "Nov 14, 2026".
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string}
 */
export function formatDateWithYear(date) {
  return `${formatDate(date)}, ${date.slice(0, 4)}`;
}

/**
 * Returns the date of `time` in the phone's time zone as `YYYY-MM-DD`.
 * @param {Date | string} time
 * @returns {string}
 */
export function getLocalDate(time) {
  const localTime = new Date(time);
  const monthAndDay = [localTime.getMonth() + 1, localTime.getDate()].map(padTwoDigits);
  return [localTime.getFullYear(), ...monthAndDay].join('-');
}

/**
 * Returns "13:57" in the phone's time zone.
 * @param {Date | string} time
 * @returns {string}
 */
export function formatLocalTime(time) {
  const localTime = new Date(time);
  return [localTime.getHours(), localTime.getMinutes()].map(padTwoDigits).join(':');
}

/**
 * Returns "13:57" for a time on the current local day, and "Nov 14, 13:57" for any other.
 * @param {Date | string} time
 * @param {Date} currentTime
 * @returns {string}
 */
export function formatLocalDateTime(time, currentTime) {
  const date = getLocalDate(time);
  const isToday = date === getLocalDate(currentTime);
  return isToday ? formatLocalTime(time) : `${formatDate(date)}, ${formatLocalTime(time)}`;
}

/**
 * Returns "just now", "40 s ago", "14 min ago", "9 h ago" or "3 d ago".
 * @param {Date | string} time
 * @param {Date} currentTime
 * @returns {string}
 */
export function formatAge(time, currentTime) {
  const ageMs = currentTime - new Date(time);
  if (ageMs < 5 * SECOND_MS) return 'just now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} d ago`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}
