/** @import { DayRange } from '@/domain/app/dayRange' */
import { countDays, getCalendarRange, getDateOfDay } from '@/domain/app/dayRange';
import { formatCount } from '@/domain/app/formatNumber';
import { formatDateWithYear, formatDate } from '@/domain/app/formatTime';

const MAX_DAY_COUNT = 366;

/** `offset` counts periods of `monthCount` months from the current one. */
export const PERIOD_PRESETS = [
  { value: 'thisMonth', label: 'This month', monthCount: 1, offset: 0 },
  { value: 'thisQuarter', label: 'This quarter', monthCount: 3, offset: 0 },
  { value: 'thisYear', label: 'This year', monthCount: 12, offset: 0 },
  { value: 'lastMonth', label: 'Last month', monthCount: 1, offset: -1 },
  { value: 'lastQuarter', label: 'Last quarter', monthCount: 3, offset: -1 },
  { value: 'lastYear', label: 'Last year', monthCount: 12, offset: -1 },
];

/**
 * Returns the calendar period of a preset, cut off after `currentDay`.
 * @param {string} presetValue
 * @param {number} currentDay
 * @returns {DayRange}
 */
export function getPresetRange(presetValue, currentDay) {
  return getCalendarRange(
    currentDay,
    PERIOD_PRESETS.find(({ value }) => value === presetValue),
  );
}

/**
 * Returns the user-facing reason why `range` cannot be a statement's period, or null if it can.
 * @param {DayRange} range
 * @returns {{ title: string, message: string } | null}
 */
export function validatePeriod(range) {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return {
      title: 'The end date is before the start date',
      message: 'Choose a later end date or an earlier start date.',
    };
  }
  if (dayCount <= MAX_DAY_COUNT) return null;
  return {
    title: `A statement covers ${MAX_DAY_COUNT} days at most`,
    message: `You chose ${formatCount(dayCount, 'day')}. Shorten the period, or export it in parts.`,
  };
}

/**
 * Returns "Nov 1 – Nov 18, 2026", with both years if they differ, or one date for a single day.
 * @param {DayRange} range
 * @returns {string}
 */
export function formatPeriod({ startDay, endDay }) {
  const [startDate, endDate] = [startDay, endDay].map(getDateOfDay);
  if (startDay === endDay) return formatDateWithYear(endDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const formatStartDate = isSameYear ? formatDate : formatDateWithYear;
  return `${formatStartDate(startDate)} – ${formatDateWithYear(endDate)}`;
}
