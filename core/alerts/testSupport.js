/** @import { Machine } from '../machine.js' */
import { parseMachineList } from '../marketplace/parseMachineList.js';
import { SECOND_MS } from '../time.js';
import { acknowledgeIncidents } from './alertState.js';
import { evaluateAlerts } from './evaluateAlerts.js';
import { createAlertMessage } from './pushMessages.js';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export const START_TIME = new Date('2027-03-10T12:00:00.000Z');

export const ALL_ALERTS_ON = {
  rented: true,
  stopped: true,
  offline: true,
  tempEnabled: true,
  tempThresholdC: 80,
  health: true,
  idle: true,
};

/**
 * Returns the ISO timestamp `offsetMs` after `START_TIME`.
 * @param {number} offsetMs
 */
export function getTimestamp(offsetMs) {
  return new Date(START_TIME.getTime() + offsetMs).toISOString();
}

/**
 * Builds a machine that is online, listed and healthy, with 2 of 4 GPUs rented.
 * @param {Partial<Machine> & { occupancy?: string }} [overrides] `occupancy` has one marketplace
 *   letter per GPU, and sets `gpus`, `gpuCount` and `status`.
 * @returns {Machine}
 */
export function buildMachine({ occupancy = 'DDxx', ...overrides } = {}) {
  const row = {
    id: 1,
    hostname: 'rig-1',
    num_gpus: occupancy.length || null,
    gpu_occupancy: occupancy,
    gpu_max_cur_temp: 65,
    timeout: 0,
    listed: true,
    verification: 'verified',
    error_description: null,
    avail_disk_space: 800,
    max_disk_space: 1000,
  };
  return { ...parseMachineList({ machines: [row] }, START_TIME)[0], ...overrides };
}

/** A report without overrides. */
export const ONLINE = {};
/** Machine overrides for an offline report without a time of last contact. */
export const OFFLINE = { status: 'offline', lastSeenAt: null };
/** A report that does not list the machine. */
export const ABSENT = { isAbsent: true };

/**
 * Returns settings that mute one machine.
 * @param {number | null} untilMs Time after `START_TIME`; null never expires.
 * @param {string} [machineId]
 */
export function createMute(untilMs, machineId = '1') {
  return { mutes: [{ machineId, until: untilMs === null ? null : getTimestamp(untilMs) }] };
}

/**
 * Evaluates successive reports of a fleet, passing the state through JSON as the server does.
 * @param {object[]} reports Each has `machines`, the overrides for `buildMachine` by machine id, and
 *   optionally `atMs` (time after `START_TIME`; by default 30 s after the previous report),
 *   `settings` for this report only, `isOutageHeld`, and `acknowledgedIds` to apply before it.
 * @param {object} [settings] Overrides for `ALL_ALERTS_ON`.
 * @param {object | null} [initialState]
 */
export function evaluateFleetReports(reports, settings, initialState = null) {
  const result = { alerts: [], events: [], messages: [], state: initialState };
  let offsetMs = -POLL_INTERVAL_MS;
  for (const report of reports) {
    offsetMs = report.atMs ?? offsetMs + POLL_INTERVAL_MS;
    const currentTime = new Date(getTimestamp(offsetMs));
    const alertSettings = { ...ALL_ALERTS_ON, ...settings, ...report.settings };
    const { acknowledgedIds: machineIds, isOutageHeld } = report;
    const { alerts, events, nextState, confirmationTime } = evaluateAlerts({
      previousState: machineIds
        ? acknowledgeIncidents(result.state, { machineIds, currentTime })
        : result.state,
      machines: Object.entries(report.machines)
        .filter(([, overrides]) => !overrides.isAbsent)
        .map(([id, overrides]) => buildMachine({ id, name: `rig-${id}`, ...overrides })),
      alertSettings,
      currentTime,
      isOutageHeld,
    });
    result.alerts.push(...alerts);
    result.events.push(...events);
    result.state = JSON.parse(JSON.stringify(nextState));
    result.confirmationTime = confirmationTime;
    if (alerts.length > 0) {
      const message = createAlertMessage({
        alerts,
        alertSettings,
        currentTime,
        alertState: nextState,
      });
      result.messages.push({ ...message, atMs: offsetMs });
    }
  }
  return {
    ...result,
    alertKinds: result.alerts.map(({ kind }) => kind),
    eventKinds: result.events.map(({ kind }) => kind),
    titles: result.messages.map(({ title }) => title),
  };
}

/**
 * Evaluates successive reports of machine 1.
 * @param {object[]} reports Overrides for `buildMachine`, with the options of `evaluateFleetReports`.
 * @param {object} [settings]
 */
export function evaluateReports(reports, settings) {
  const fleetReports = reports.map(
    ({ atMs, settings, isOutageHeld, acknowledgedIds, ...overrides }) => ({
      atMs,
      settings,
      isOutageHeld,
      acknowledgedIds,
      machines: { 1: overrides },
    }),
  );
  return evaluateFleetReports(fleetReports, settings);
}

/**
 * Returns as many copies of `report` as are evaluated in `durationMs`.
 * @param {object} report
 * @param {number} durationMs
 * @returns {object[]}
 */
export function repeatReport(report, durationMs) {
  return Array(durationMs / POLL_INTERVAL_MS).fill(report);
}

/**
 * Returns the kinds of the alerts that successive reports cause.
 * @param {object[]} reports See `evaluateReports`.
 * @param {object} [settings]
 * @returns {string[]}
 */
export function listAlertKinds(reports, settings) {
  return evaluateReports(reports, settings).alertKinds;
}
