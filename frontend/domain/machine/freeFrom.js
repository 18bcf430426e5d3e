/** @import { Machine } from '@rackyield/core' */
import { formatDateWithYear, formatLocalDateTime, getLocalDate } from '@/domain/app/formatTime';

/**
 * When a machine has no rental left, so that the host can take it down.
 * @typedef {object} FreeFrom
 * @property {'now' | 'scheduled' | 'openEnded' | 'unknown'} state `openEnded`: it has a rental whose
 *   end the marketplace does not report, or reports in the past.
 * @property {string | null} time Set only when `scheduled`.
 */

/**
 * Returns when the machine's last rental ends. A stopped rental counts, because it holds storage.
 * @param {Machine} machine
 * @param {Date} currentTime
 * @returns {FreeFrom}
 */
export function getFreeFrom(machine, currentTime) {
  const { lastRentalEndsAt, residentRentalCount, status } = machine;
  if (Date.parse(lastRentalEndsAt) > currentTime.getTime()) {
    return { state: 'scheduled', time: lastRentalEndsAt };
  }
  const hasRental =
    residentRentalCount > 0 || status === 'running' || machine.gpus.some((gpu) => gpu.rented);
  if (hasRental) return { state: 'openEnded', time: null };
  // `stopped` alone says nothing about rentals that only hold storage.
  return { state: residentRentalCount === 0 ? 'now' : 'unknown', time: null };
}

const TEXTS_BY_STATE = {
  now: 'Free now',
  openEnded: 'Rented, with no end date',
  unknown: 'Free date unknown',
};

/**
 * Returns "Free now", "Free from Nov 21, 14:00" or, in another year, "Free from Mar 2, 2027".
 * @param {FreeFrom} freeFrom
 * @param {Date} currentTime
 * @returns {string}
 */
export function formatFreeFrom({ state, time }, currentTime) {
  if (state !== 'scheduled') return TEXTS_BY_STATE[state];
  const isCurrentYear = new Date(time).getFullYear() === currentTime.getFullYear();
  return isCurrentYear
    ? `Free from ${formatLocalDateTime(time, currentTime)}`
    : `Free from ${formatDateWithYear(getLocalDate(time))}`;
}
