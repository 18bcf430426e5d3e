/** @import { HistoryAxis } from '@rackyield/core' */
import { DAY_MS, getIntervalStart, getUtcDate } from '@rackyield/core';
import { extent } from 'd3-array';
import {
  formatDate,
  formatDateWithYear,
  formatLocalTime,
  getLocalDate,
} from '@/domain/app/formatTime';

/** @typedef {import('@/services/api').components['schemas']['MachineHistory']} MachineHistory */

/**
 * Returns the index of the latest interval with samples, or -1 if there is none.
 * @param {MachineHistory} history
 * @returns {number}
 */
export function findLastSampledIndex({ series }) {
  return series.totalSamples.findLastIndex((sampleCount) => sampleCount !== null);
}

/**
 * Returns "Jan 14, 20:00" in the phone's time zone for an hour, and "Jan 14, 2027" for a UTC day.
 * @param {HistoryAxis} axis
 * @param {number} index
 * @returns {string}
 */
export function formatInterval(axis, index) {
  const start = getIntervalStart(axis, index);
  if (axis.stepMs === DAY_MS) return formatDateWithYear(getUtcDate(start));
  return `${formatDate(getLocalDate(start))}, ${formatLocalTime(start)}`;
}

/**
 * Returns the labels of both ends of the time axis. An old response does not end at "Now".
 * @param {HistoryAxis} axis
 * @param {Date} currentTime
 * @returns {{ startLabel: string, endLabel: string }}
 */
export function getAxisLabels(axis, currentTime) {
  const isCurrent = currentTime < getIntervalStart(axis, axis.pointCount);
  return {
    startLabel: formatInterval(axis, 0),
    endLabel: isCurrent ? 'Now' : formatInterval(axis, axis.pointCount - 1),
  };
}

/**
 * Describes a series for a screen reader: its lowest, highest and latest value.
 * @param {(number | null)[]} values
 * @param {(value: number) => string} formatValue
 * @returns {string}
 */
export function summarizeSeries(values, formatValue) {
  const [lowest, highest] = extent(values);
  if (lowest === undefined) return 'no readings';
  if (lowest === highest) return `steady at ${formatValue(lowest)}`;
  const latest = values.findLast((value) => value !== null);
  return `from ${formatValue(lowest)} to ${formatValue(highest)}, latest ${formatValue(latest)}`;
}
