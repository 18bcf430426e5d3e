/** @import { AlertKind } from '../alertKinds.js' */
import { isOffline } from '../../machine.js';
import { findProblem } from '../../problems/problem.js';
import { DAY_MS, getElapsedMs } from '../../time.js';
import { formatNounCount } from './wording.js';

// It disables virtual machine offers only; container rentals continue.
const VM_WARNING_PATTERN = /^(error:\s*)?machine does not support vms\.?$/i;
// Without an expiry, a GPU that the host removed on purpose would be a problem forever.
const GPU_MISSING_EXPIRY_MS = 7 * DAY_MS;
const MIN_FREE_DISK_FRACTION = 0.1;
// Hysteresis: free space that fluctuates around the minimum is one problem.
const RECOVERED_FREE_DISK_FRACTION = 0.12;

/**
 * Reports whether the marketplace's error text only says that virtual machines are unsupported.
 * @param {string} errorText
 * @returns {boolean}
 */
export function isVmWarning(errorText) {
  return VM_WARNING_PATTERN.test(errorText);
}

/** @type {AlertKind} */
export const error = {
  toggle: 'health',
  problem: {
    severity: 'critical',
    isTracked: true,
    isDecidable: ({ errorText }) => typeof errorText === 'string',
    detect: ({ machine: { errorText } }) => (errorText ? { errorText } : null),
    getSeverity: ({ errorText }) => (isVmWarning(errorText) ? 'warning' : 'critical'),
    hasEscalated: (previous, current) =>
      previous.severity === 'warning' && current.severity === 'critical',
  },
  wording: {
    adjective: 'reporting an error',
    plural: 'report an error',
    describeOne: ({ errorText }) => [
      isVmWarning(errorText) ? 'reports a warning' : 'reports an error',
      errorText,
    ],
  },
};

/** @type {AlertKind} */
export const gpuMissing = {
  toggle: 'health',
  problem: {
    severity: 'critical',
    isTracked: true,
    isDecidable: (machine) => !isOffline(machine) && Number.isFinite(machine.gpuCount),
    updateHistory({ machine: { gpuCount }, history, currentTime }) {
      const since = findProblem(history.problems, 'gpu_missing')?.since;
      const isExpired = since && getElapsedMs(since, currentTime) >= GPU_MISSING_EXPIRY_MS;
      history.expectedGpuCount = Math.max(
        gpuCount,
        isExpired ? 0 : (history.expectedGpuCount ?? 0),
      );
    },
    restoreHistory: ({ details }) => ({ expectedGpuCount: details.expectedGpuCount }),
    detect({ machine: { gpuCount }, history }) {
      const expectedGpuCount = history?.expectedGpuCount ?? 0;
      return gpuCount < expectedGpuCount ? { gpuCount, expectedGpuCount } : null;
    },
  },
  wording: {
    adjective: 'missing a GPU',
    plural: 'lost GPUs',
    describeOne: ({ gpuCount, expectedGpuCount }) => [
      `lost ${formatNounCount(expectedGpuCount - gpuCount, 'GPU')}`,
      `It now reports ${gpuCount} of ${expectedGpuCount}`,
    ],
  },
};

/** @type {AlertKind} `temperatureRule.js` applies the quiet period. */
export const temperature = {
  toggle: 'tempEnabled',
  isUrgent: true,
  problem: {
    severity: 'warning',
    isDecidable: (machine) => !isOffline(machine) && Number.isFinite(machine.maxTempC),
    detect: ({ machine: { maxTempC }, tempThresholdC }) =>
      maxTempC >= tempThresholdC ? { tempC: maxTempC, tempThresholdC } : null,
  },
  wording: {
    adjective: 'too hot',
    plural: 'are running hot',
    describeOne: ({ tempC, tempThresholdC }) => [
      `reached ${Math.round(tempC)}°C`,
      `Your limit is ${tempThresholdC}°C`,
    ],
  },
};

/** @type {AlertKind} */
export const lowDisk = {
  toggle: 'health',
  problem: {
    severity: 'warning',
    isTracked: true,
    isDecidable: (machine) =>
      !isOffline(machine) && Number.isFinite(machine.diskFreeGb) && machine.diskTotalGb > 0,
    detect({ machine, history }) {
      const { diskFreeGb, diskTotalGb } = machine;
      const previous = findProblem(history?.problems, 'low_disk');
      // A report without the rentable space does not end a problem that the space caused.
      const diskRentableGb = machine.diskRentableGb ?? previous?.details.diskRentableGb ?? Infinity;
      const threshold = previous ? RECOVERED_FREE_DISK_FRACTION : MIN_FREE_DISK_FRACTION;
      if (Math.min(diskFreeGb, diskRentableGb) / diskTotalGb >= threshold) return null;
      return { diskFreeGb, diskTotalGb, ...(diskRentableGb < diskFreeGb && { diskRentableGb }) };
    },
  },
  wording: {
    adjective: 'low on disk space',
    plural: 'are low on disk space',
    describeOne: ({ diskFreeGb, diskRentableGb, diskTotalGb }) => [
      'is low on disk space',
      diskRentableGb === undefined
        ? `${Math.floor(diskFreeGb)} GB free of ${Math.round(diskTotalGb)} GB`
        : `Renters can get ${Math.floor(diskRentableGb)} GB of ${Math.round(diskTotalGb)} GB`,
    ],
  },
};
