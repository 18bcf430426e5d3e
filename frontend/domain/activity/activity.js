/** @import { components } from '@/services/api' */
import { groupByKey } from '@/domain/app/collections';
import { formatDate, getLocalDate } from '@/domain/app/formatTime';
import { createEntry } from './entries';

/** @typedef {components['schemas']['Event']} ActivityEvent */

/**
 * `isExpanded` is set for an entry of several events, and `isNested` for each of those events.
 * @typedef {import('./entries').ActivityEntry & { isExpanded?: boolean, isNested?: true }} ActivityRow
 */

/**
 * Returns `events` under the machines' present names. One that has left the fleet keeps the name
 * that the server recorded.
 * @param {ActivityEvent[]} events
 * @param {{ id: string, name: string }[]} machines
 * @returns {ActivityEvent[]}
 */
export function applyMachineNames(events, machines) {
  const names = new Map(machines.map(({ id, name }) => [id, name]));
  return events.map((event) => ({
    ...event,
    machineName: names.get(event.machineId) ?? event.machineName,
  }));
}

/**
 * Groups entries by their date in the phone's time zone, as the sections of a `SectionList`. An
 * expanded entry is followed by its events, each under its own date.
 * @param {import('./entries').ActivityEntry[]} entries Newest first.
 * @param {string[]} expandedIds
 * @returns {{ key: string, data: ActivityRow[] }[]} `key` is `YYYY-MM-DD`.
 */
export function groupEntriesByDay(entries, expandedIds) {
  const rows = entries.flatMap((entry) => {
    if (entry.events.length === 1) return entry;
    const isExpanded = expandedIds.includes(entry.id);
    const nestedRows = isExpanded
      ? entry.events.map((event) => ({ ...createEntry(event), isNested: true }))
      : [];
    return [{ ...entry, isExpanded }, ...nestedRows];
  });
  const rowsByDate = groupByKey(rows, (row) => getLocalDate(row.occurredAt));
  return [...rowsByDate]
    .map(([key, data]) => ({ key, data }))
    .sort((first, second) => second.key.localeCompare(first.key));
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
