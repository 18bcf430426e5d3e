/** @import { ActivityEvent } from './activity' */
import {
  describeEvent,
  describeEventGroup,
  getIncidentKind,
  HOUR_MS,
  MINUTE_MS,
} from '@rackyield/core';
import { formatCount } from '@/domain/app/formatNumber';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { findSiteOfMachine } from '@/domain/sites/sites';

/**
 * One row of Activity: an event, a run of a flapping condition, or a site's outage or recovery.
 * @typedef {object} ActivityEntry
 * @property {string} id
 * @property {'event' | 'flapping' | 'site'} type
 * @property {string} kind
 * @property {string} occurredAt Of the newest event.
 * @property {ActivityEvent[]} events Newest first.
 */

// The starts that lead to a `flapping` event are in the hour before it.
const FLAPPING_LEAD_MS = HOUR_MS;
const SITE_SPREAD_MS = 10 * MINUTE_MS;

const getTime = (event) => Date.parse(event.occurredAt);
const isFlappingEvent = ({ kind, details }) => kind === 'flapping' || details.isFlapping === true;

/**
 * Returns the entry of one event.
 * @param {ActivityEvent} event
 * @returns {ActivityEntry}
 */
export function createEntry(event) {
  const { id, kind, occurredAt } = event;
  return { id, type: 'event', kind, occurredAt, events: [event] };
}

/**
 * Collapses the events of each flapping run and of each site's incident into one entry.
 * @param {ActivityEvent[]} events Newest first.
 * @param {import('@/domain/sites/sites').Site[]} sites
 * @returns {ActivityEntry[]} Newest first.
 */
export function collapseEvents(events, sites) {
  const entries = [];
  const groupsByKey = new Map();
  for (const event of events) {
    const runKey = `run:${event.machineId}:${getIncidentKind(event)}`;
    // A machine that went offline before the rest of its site has no site in its event.
    const siteId = event.details.siteId ?? findSiteOfMachine(sites, event.machineId)?.id;
    const siteKey = `site:${siteId}:${event.kind}`;
    const [run, siteGroup] = [groupsByKey.get(runKey), groupsByKey.get(siteKey)];
    const addGroup = (key, fields) => {
      entries.push({ ...createEntry(event), id: `${key}:${event.id}`, ...fields });
      groupsByKey.set(key, entries.at(-1));
    };

    if (run && isPartOfRun(run, event)) run.events.push(event);
    else if (isFlappingEvent(event)) addGroup(runKey, { type: 'flapping', kind: 'flapping' });
    else if (siteGroup && isPartOfSiteGroup(siteGroup, event)) siteGroup.events.push(event);
    else if (event.details.siteId) addGroup(siteKey, { type: 'site' });
    else entries.push(createEntry(event));
  }
  return entries;
}

/**
 * Returns the two lines of an entry.
 * @param {ActivityEntry} entry
 * @param {Date} currentTime
 * @returns {{ title: string, detail: string }}
 */
export function describeEntry({ type, kind, events }, currentTime) {
  if (type === 'event') return describeEvent(events[0]);
  if (type === 'flapping') return describeRun(events, currentTime);
  // A site is back only once all of its machines are.
  const isWholeSite = kind === 'offline' || events.length >= events[0].details.siteMachineCount;
  const omitSite = (event) => ({ ...event, details: { ...event.details, siteId: undefined } });
  return describeEventGroup(isWholeSite ? [events[0]] : events.map(omitSite));
}

function findRunStart(events) {
  return events.findLast(({ kind }) => kind === 'flapping');
}

function isPartOfRun({ events }, event) {
  const start = findRunStart(events);
  return start ? getTime(start) - getTime(event) <= FLAPPING_LEAD_MS : isFlappingEvent(event);
}

function isPartOfSiteGroup({ events }, event) {
  const isRepeated = events.some(({ machineId }) => machineId === event.machineId);
  return !isRepeated && getTime(events[0]) - getTime(event) <= SITE_SPREAD_MS;
}

function describeRun(events, currentTime) {
  const details = { conditionKind: getIncidentKind(events[0]) };
  const flappingText = describeEvent({ ...events[0], kind: 'flapping', details });
  const changes = events.filter(({ kind }) => kind !== 'flapping');
  if (changes.length === 0) return flappingText;
  const changeCount = formatCount(changes.length, 'change');
  // Without its start, the rest of the run is on a page that has not loaded.
  const extent = findRunStart(events)
    ? `${changeCount} since ${formatLocalDateTime(changes.at(-1).occurredAt, currentTime)}`
    : `At least ${changeCount}`;
  const lastChange = describeEvent({ ...changes[0], machineName: 'Last: it' }).title;
  return { title: flappingText.title, detail: `${extent} · ${lastChange}` };
}
