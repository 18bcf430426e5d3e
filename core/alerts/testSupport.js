/** @import { Machine } from '../machine.js' */
import { parseMachineList } from '../marketplace/parseMachineList.js';
import { SECOND_MS } from '../time.js';
import { evaluateAlerts } from './evaluateAlerts.js';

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

/** Machine overrides for an offline report without a time of last contact. */
export const OFFLINE = { status: 'offline', lastSeenAt: null };
/** A report that does not list the machine. */
export const ABSENT = { isAbsent: true };

/**
 * Evaluates successive reports of one machine, passing the state through JSON as the server does.
 * @param {object[]} reports Overrides for `buildMachine`, plus optionally `atMs` (time after
 *   `START_TIME`; by default 30 s after the previous report) and `settings` for this report only.
 * @param {object} [settings] Overrides for `ALL_ALERTS_ON`.
 */
export function evaluateReports(reports, settings) {
  const result = { alerts: [], events: [], state: null };
  let offsetMs = -30 * SECOND_MS;
  for (const { atMs, isAbsent, settings: reportSettings, ...overrides } of reports) {
    offsetMs = atMs ?? offsetMs + 30 * SECOND_MS;
    const { alerts, events, nextState } = evaluateAlerts({
      previousState: result.state,
      machines: isAbsent ? [] : [buildMachine(overrides)],
      alertSettings: { ...ALL_ALERTS_ON, ...settings, ...reportSettings },
      currentTime: new Date(getTimestamp(offsetMs)),
    });
    result.alerts.push(...alerts);
    result.events.push(...events);
    result.state = JSON.parse(JSON.stringify(nextState));
  }
  return {
    ...result,
    alertKinds: result.alerts.map(({ kind }) => kind),
    eventKinds: result.events.map(({ kind }) => kind),
  };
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
