/** @import { components } from '@/services/api' */
import { groupByKey } from '@/domain/app/collections';
import { formatDate, getLocalDate } from '@/domain/app/formatTime';

/** @typedef {components['schemas']['Event']} ActivityEvent */

/**
 * Groups events by their date in the phone's time zone, as the sections of a `SectionList`.
 * @param {ActivityEvent[]} events Newest first.
 * @returns {{ key: string, data: ActivityEvent[] }[]} `key` is `YYYY-MM-DD`.
 */
export function groupEventsByDay(events) {
  const eventsByDate = groupByKey(events, (event) => getLocalDate(event.occurredAt));
  return [...eventsByDate].map(([key, data]) => ({ key, data }));
}

/**
 * Returns "Today", "Yesterday" or "Nov 14".
 * @param {string} date `YYYY-MM-DD` in the phone's time zone.
 * @param {Date} currentTime
 * @returns {string}
 */
export function formatDayLabel(date, currentTime) {
  // A local day has 23 or 25 hours at a daylight-saving change, so this subtracts a calendar day.
  const previousDay = new Date(currentTime);
  previousDay.setDate(previousDay.getDate() - 1);
  if (date === getLocalDate(currentTime)) return 'Today';
  return date === getLocalDate(previousDay) ? 'Yesterday' : formatDate(date);
}
