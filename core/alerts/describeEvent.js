/** @import { MachineEvent } from './alertState.js' */
import { ALERT_KINDS } from './alertKinds.js';

const MAX_LISTED_NAME_COUNT = 3;

// The server is deployed ahead of the installed apps, so it can send a kind that is new.
const UNKNOWN_KIND_WORDING = {
  plural: 'have an update',
  describeOne: () => ['', 'Update Rackyield to see this event'],
};

/**
 * Returns the two lines that the Activity list and a push show for an event.
 * @param {MachineEvent} event
 * @returns {{ title: string, detail: string }}
 */
export function describeEvent(event) {
  return joinLines(event.machineName, getWording(event).describeOne(event.details, event));
}

/**
 * Returns the two lines for events of one kind: "Berlin is offline" if they are one site's
 * incident, and otherwise "3 machines went offline".
 * @param {MachineEvent[]} events At least one.
 * @returns {{ title: string, detail: string }}
 */
export function describeEventGroup(events) {
  const { details } = events[0];
  const { describeSite, plural, reminderPlural } = getWording(events[0]);
  const isOneSite =
    details.siteId !== undefined &&
    events.every((event) => event.details.siteId === details.siteId);
  if (isOneSite && describeSite) {
    // A site's outage lasts as long as that of its slowest machine.
    const outageDurationMs = Math.max(
      ...events.map((event) => event.details.outageDurationMs ?? 0),
    );
    return joinLines(details.siteName, describeSite({ ...details, outageDurationMs }));
  }
  if (events.length === 1) return describeEvent(events[0]);
  return {
    title: `${events.length} machines ${details.isReminder ? reminderPlural : plural}`,
    detail: formatNameList(events.map(({ machineName }) => machineName)),
  };
}

/**
 * Formats the first three names: `rig-1, rig-2, rig-3 and 9 more`.
 * @param {string[]} names
 * @returns {string}
 */
export function formatNameList(names) {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}

function getWording({ kind }) {
  return ALERT_KINDS[kind]?.wording ?? UNKNOWN_KIND_WORDING;
}

function joinLines(name, [predicate, detail]) {
  return { title: predicate ? `${name} ${predicate}` : name, detail };
}
