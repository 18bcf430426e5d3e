/**
 * @import { MaintenanceWindow } from '../machine.js'
 * @import { Details, MachineHistory, Problem } from '../problems/problem.js'
 */
import { upgradeMachineState } from './upgradeMachineState.js';

/**
 * Something that happened to a machine. An alert is an event that is pushed.
 * @typedef {object} MachineEvent
 * @property {string} kind One of `EVENT_KINDS`.
 * @property {string} machineId
 * @property {string} machineName The hostname.
 * @property {string} occurredAt The last contact for `offline`, the first absence for `missing`,
 *   and otherwise the time of the report.
 * @property {Details} details
 */

/**
 * What this phone has been told about one condition of one machine. It exists only while a push is
 * pending or a start still counts towards flapping.
 * @typedef {object} Incident
 * @property {true} [isStartPending] The condition is open, and has not been pushed since it started
 *   or was muted.
 * @property {true} [isEndExpected] The last push said "offline" or "unstable", so the end is pushed.
 * @property {string[]} [startTimes] The starts of the last hour.
 * @property {{ changedAt: string, isPushed: boolean }} [flapping]
 */

/**
 * A confirmed period in which a machine is offline or absent from the list.
 * @typedef {object} Outage
 * @property {'offline' | 'missing'} kind `missing` if it left the list without being offline.
 * @property {string} since
 * @property {string} [pushedAt] The last push or reminder.
 * @property {string} [remindUntil] Absent before the first push and after a mute.
 * @property {string} [acknowledgedAt]
 * @property {SiteDetails} [site] Set while it is part of a site's incident.
 * @property {string} [siteRecoveringSince] When the first machine of that site returned.
 */

/** @typedef {{ siteId: string, siteName: string, siteMachineCount: number }} SiteDetails */

/**
 * What the rules remember about one machine. It changes only when the machine does, so the server
 * can skip the write after most polls. A property that does not apply is absent.
 * @typedef {MachineHistory & MachineRecord} MachineState
 */

/**
 * @typedef {object} MachineRecord
 * @property {string} name
 * @property {true} [hasBeenOnline]
 * @property {'running' | 'stopped'} [rentalStatus] Last known value while online.
 * @property {string} [slots] Last known value per GPU: `1` rented, `0` free, `?` never reported.
 * @property {{ since: string, reportedAt: string }} [offlineReport] Awaits its confirmation.
 * @property {Outage} [outage]
 * @property {{ occurredAt: string, outageDurationMs: number, site?: SiteDetails }} [recovery] The
 *   end of the last outage, until it is pushed.
 * @property {{ since: string, isRecorded: boolean }} [absence]
 * @property {MaintenanceWindow[]} [maintenanceWindows] Kept for the time the machine is absent.
 * @property {{ recordedAt: string, pushedAt?: string }} [overheating]
 * @property {Record<string, Incident>} [incidents] By kind.
 */

/**
 * @typedef {object} AlertState
 * @property {Record<string, MachineState>} machines By machine id.
 * @property {string} [checkedSince] The first report after the last gap between reports.
 * @property {string} [lastReportAt] The only property that every report changes.
 */

/**
 * @typedef {object} OpenOutage
 * @property {string} machineId
 * @property {string} machineName
 * @property {Outage['kind']} kind
 * @property {string} since
 * @property {string | null} absentSince Null while the marketplace lists the machine.
 * @property {string | null} acknowledgedAt
 */

/**
 * Returns a copy of each machine's state, in the current format.
 * @param {AlertState | null | undefined} state
 * @returns {[string, MachineState][]}
 */
export function listMachineStates(state) {
  return Object.entries(state?.machines ?? {}).map(([machineId, machineState]) => [
    machineId,
    upgradeMachineState(machineState),
  ]);
}

/**
 * Returns the site of an outage for as long as none of its machines is back.
 * @param {Outage} outage
 * @returns {SiteDetails | undefined}
 */
export function getOfflineSite({ site, siteRecoveringSince }) {
  return siteRecoveringSince ? undefined : site;
}

/**
 * Returns the tracked problems in progress on the machines of the latest report.
 * @param {AlertState | null} state
 * @returns {Problem[]}
 */
export function listTrackedProblems(state) {
  return Object.values(state?.machines ?? {}).flatMap((machineState) =>
    machineState.absence ? [] : (machineState.problems ?? []),
  );
}

/**
 * Returns the confirmed outages, including those of machines that have left the list.
 * @param {AlertState | null} state
 * @returns {OpenOutage[]}
 */
export function listOpenOutages(state) {
  return Object.entries(state?.machines ?? {}).flatMap(([machineId, storedState]) => {
    if (!storedState.outage && !storedState.absence) return [];
    const { name, outage, absence } = upgradeMachineState(storedState);
    if (!outage) return [];
    return {
      machineId,
      machineName: name,
      kind: outage.kind,
      since: outage.since,
      absentSince: absence?.since ?? null,
      acknowledgedAt: outage.acknowledgedAt ?? null,
    };
  });
}

/**
 * Returns the machines that left the list while they were offline. That time counts as downtime.
 * @param {AlertState | null} state
 * @returns {string[]}
 */
export function listAbsentOutageIds(state) {
  return listOpenOutages(state)
    .filter(({ kind, absentSince }) => kind === 'offline' && absentSince !== null)
    .map(({ machineId }) => machineId);
}

/**
 * Returns the kinds of outage that at least one machine shows and that are not yet confirmed.
 * @param {AlertState | null} state A `nextState` of `evaluateAlerts`.
 * @returns {('offline' | 'missing')[]}
 */
export function listUnconfirmedKinds(state) {
  const kinds = new Set();
  for (const { offlineReport, absence, outage, hasBeenOnline } of Object.values(
    state?.machines ?? {},
  )) {
    if (offlineReport) kinds.add('offline');
    // The absence of a machine that was never online is never confirmed.
    if (hasBeenOnline && absence && !absence.isRecorded && !outage) kinds.add('missing');
  }
  return [...kinds];
}

/**
 * Returns `state` with the machines' open outages acknowledged, which ends their reminders. One
 * machine of a site's incident acknowledges all of it. Pure.
 * @param {AlertState | null} state
 * @param {{ machineIds: string[], currentTime: Date }} acknowledgement
 * @returns {AlertState | null}
 */
export function acknowledgeIncidents(state, { machineIds, currentTime }) {
  if (!state) return state;
  const entries = listMachineStates(state);
  const requestedIds = new Set(machineIds);
  const siteIds = new Set(
    entries.flatMap(([id, { outage }]) => (requestedIds.has(id) && outage?.site?.siteId) || []),
  );
  for (const [machineId, machineState] of entries) {
    const { outage } = machineState;
    if (!outage || outage.acknowledgedAt) continue;
    if (requestedIds.has(machineId) || siteIds.has(outage.site?.siteId)) {
      machineState.outage = { ...outage, acknowledgedAt: currentTime.toISOString() };
    }
  }
  return { ...state, machines: Object.fromEntries(entries) };
}
