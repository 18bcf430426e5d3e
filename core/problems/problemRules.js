/**
 * @import { Machine } from '../machine.js'
 * @import { Details, ProblemInput, ProblemKind } from './findMachineProblems.js'
 */
import { countFreeGpus } from '../machine.js';
import { DAY_MS, HOUR_MS } from '../time.js';

export const IDLE_DURATION_MS = 6 * HOUR_MS;
const LISTING_WARNING_MS = 7 * DAY_MS;
const MIN_FREE_DISK_FRACTION = 0.1;
// Hysteresis: free space that fluctuates around the minimum is one problem.
const RECOVERED_FREE_DISK_FRACTION = 0.12;

/**
 * @typedef {object} ProblemRule
 * @property {ProblemKind} kind
 * @property {'critical' | 'warning'} severity
 * @property {(machine: Machine) => boolean} isDecidable False if the report lacks a field that the
 *   rule needs, or holds only an offline machine's last reading.
 * @property {(input: ProblemInput) => Details | null} detect Null if the problem is absent.
 * @property {(input: ProblemInput) => string | null} [getStartTime]
 */

const isOnline = (machine) => machine.status !== 'offline';

/**
 * Reports whether the machine is listed and has no rental in this report.
 * @param {Machine} machine
 * @returns {boolean | null} Null if the report does not say.
 */
export function isVacant({ listed, status }) {
  if (listed === false || status === 'running' || status === 'offline') return false;
  return listed === true && status === 'stopped' ? true : null;
}

/** @type {ProblemRule[]} Most severe first. */
export const PROBLEM_RULES = [
  {
    kind: 'offline',
    severity: 'critical',
    isDecidable: () => true,
    detect: ({ machine }) => (isOnline(machine) ? null : {}),
    getStartTime: ({ machine }) => machine.lastSeenAt,
  },
  {
    kind: 'error',
    severity: 'critical',
    isDecidable: ({ errorText }) => typeof errorText === 'string',
    detect: ({ machine: { errorText } }) => (errorText ? { errorText } : null),
  },
  {
    kind: 'deverified',
    severity: 'critical',
    isDecidable: ({ verified }) => typeof verified === 'string',
    detect: ({ machine }) => (machine.verified === 'deverified' ? {} : null),
  },
  {
    kind: 'gpu_missing',
    severity: 'critical',
    isDecidable: (machine) => isOnline(machine) && Number.isFinite(machine.gpuCount),
    detect({ machine: { gpuCount }, history }) {
      const expectedGpuCount = history?.expectedGpuCount ?? 0;
      return gpuCount < expectedGpuCount ? { gpuCount, expectedGpuCount } : null;
    },
  },
  {
    kind: 'temperature',
    severity: 'warning',
    isDecidable: (machine) => isOnline(machine) && Number.isFinite(machine.maxTempC),
    detect: ({ machine: { maxTempC }, tempThresholdC }) =>
      maxTempC >= tempThresholdC ? { tempC: maxTempC, tempThresholdC } : null,
  },
  {
    kind: 'idle',
    severity: 'warning',
    isDecidable: (machine) => isVacant(machine) !== null,
    detect({ machine, currentTime, history }) {
      if (!history?.idleSince || !isVacant(machine)) return null;
      const idleMs = currentTime.getTime() - Date.parse(history.idleSince);
      return idleMs >= IDLE_DURATION_MS ? { freeGpuCount: machine.gpus.length } : null;
    },
    getStartTime: ({ history }) => history.idleSince,
  },
  {
    kind: 'unlisted',
    severity: 'warning',
    isDecidable: (machine) => isOnline(machine) && typeof machine.listed === 'boolean',
    detect({ machine }) {
      const freeGpuCount = machine.listed ? 0 : countFreeGpus(machine);
      return freeGpuCount > 0 ? { freeGpuCount } : null;
    },
  },
  {
    kind: 'low_disk',
    severity: 'warning',
    isDecidable: (machine) =>
      isOnline(machine) && Number.isFinite(machine.diskFreeGb) && machine.diskTotalGb > 0,
    detect({ machine: { diskFreeGb, diskTotalGb }, history }) {
      const isInProgress = history?.problems?.some(({ kind }) => kind === 'low_disk');
      const threshold = isInProgress ? RECOVERED_FREE_DISK_FRACTION : MIN_FREE_DISK_FRACTION;
      return diskFreeGb / diskTotalGb < threshold ? { diskFreeGb, diskTotalGb } : null;
    },
  },
  {
    kind: 'listing_ending',
    severity: 'warning',
    isDecidable: ({ listed, listingEndsAt }) =>
      listed === false || typeof listingEndsAt === 'string',
    detect({ machine: { listed, listingEndsAt }, currentTime }) {
      if (listed === false) return null;
      const remainingMs = Date.parse(listingEndsAt) - currentTime.getTime();
      return remainingMs > 0 && remainingMs <= LISTING_WARNING_MS ? { listingEndsAt } : null;
    },
  },
];
