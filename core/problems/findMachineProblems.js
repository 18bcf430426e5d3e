/** @import { Machine } from '../machine.js' */
import { PROBLEM_RULES } from './problemRules.js';

/**
 * @typedef {'offline' | 'error' | 'deverified' | 'gpu_missing' | 'temperature' | 'idle'
 *   | 'unlisted' | 'low_disk' | 'listing_ending'} ProblemKind
 */

/**
 * The values of a problem or an event. Each property names the kinds that have it.
 * @typedef {object} Details
 * @property {number} [rentedGpuCount] rented; offline event, if known.
 * @property {number} [addedGpuCount] rented.
 * @property {'on_demand' | 'interruptible' | 'reserved' | null} [rentalType] rented; null if the
 *   added GPUs differ in type.
 * @property {number} [gpuCount] rented, gpu_missing.
 * @property {number} [expectedGpuCount] gpu_missing.
 * @property {number} [freeGpuCount] idle, unlisted.
 * @property {number} [outageDurationMs] online.
 * @property {number} [tempC] temperature.
 * @property {number} [tempThresholdC] temperature.
 * @property {string} [errorText] error.
 * @property {string} [listingEndsAt] listing_ending.
 * @property {number} [diskFreeGb] low_disk.
 * @property {number} [diskTotalGb] low_disk.
 */

/**
 * @typedef {object} Problem
 * @property {string} machineId
 * @property {ProblemKind} kind
 * @property {'critical' | 'warning'} severity
 * @property {string | null} since When the problem started, if known.
 * @property {Details} details
 */

/**
 * What earlier reports showed. `state.machines[machineId]` of `evaluateAlerts` has this shape.
 * @typedef {object} MachineHistory
 * @property {string} [idleSince] Start of the current period without a rental.
 * @property {number} [expectedGpuCount]
 * @property {Problem[]} [problems] The problems in progress, which supply `since`.
 */

/**
 * @typedef {object} ProblemInput
 * @property {Machine} machine
 * @property {Date} currentTime
 * @property {number} tempThresholdC
 * @property {MachineHistory} [history] Without it, `idle` and `gpu_missing` are never found.
 */

/**
 * Returns a machine's problems, most severe first. A missing field is never a problem, and neither
 * is the last reading of an offline machine. Pure.
 * @param {ProblemInput} input
 * @returns {Problem[]}
 */
export function findMachineProblems(input) {
  const { machine, history } = input;
  const problems = [];
  for (const { kind, severity, isDecidable, detect, getStartTime } of PROBLEM_RULES) {
    const details = isDecidable(machine) ? detect(input) : null;
    if (details === null) continue;
    const since = getStartTime?.(input) ?? findProblem(history?.problems, kind)?.since ?? null;
    problems.push({ machineId: machine.id, kind, severity, since, details });
  }
  return problems;
}

/**
 * Converts one machine's problems from `GET /problems` to the `history` of `findMachineProblems`,
 * which then drops those that newer machine data contradicts.
 * @param {Problem[]} problems
 * @returns {MachineHistory}
 */
export function createMachineHistory(problems) {
  return {
    problems,
    idleSince: findProblem(problems, 'idle')?.since,
    expectedGpuCount: findProblem(problems, 'gpu_missing')?.details.expectedGpuCount,
  };
}

/**
 * Returns the problem of the given kind.
 * @param {Problem[] | undefined} problems
 * @param {ProblemKind} kind
 * @returns {Problem | undefined}
 */
export function findProblem(problems, kind) {
  return problems?.find((problem) => problem.kind === kind);
}
