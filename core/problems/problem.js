/**
 * @import { Machine } from '../machine.js'
 * @import { GpuMarket } from '../marketplace/parseMarketMetrics.js'
 */

/**
 * The values of a problem or an event. `Details` in `server/openapi.yaml` lists the properties and
 * the kinds that have each. `underpriced`, which only the phone finds, has `pricePerHour` and
 * `marketPriceP10`.
 * @typedef {Record<string, string | number | boolean | null>} Details
 */

/**
 * @typedef {object} Problem
 * @property {string} machineId
 * @property {string} kind One of `PROBLEM_KINDS`.
 * @property {'critical' | 'warning'} severity
 * @property {string | null} since When the problem started, if known.
 * @property {Details} details
 */

/**
 * What earlier reports showed. `state.machines[machineId]` of `evaluateAlerts` has this shape.
 * @typedef {object} MachineHistory
 * @property {Problem[]} [problems] The tracked problems in progress, which supply `since`.
 * @property {string} [idleSince] Since when at least half of the GPUs have been free.
 * @property {number} [expectedGpuCount]
 * @property {number} [reportCount] Last known value.
 * @property {{ reportedAt: string, details: Details }} [latestReport] The last rise of the count.
 * @property {number} [reliabilityPermille] Last known value.
 * @property {{ permille: number, endedAt: string }[]} [reliabilityHighs] Higher values of the last
 *   7 days, highest first.
 * @property {string} [reliabilityLowSince]
 */

/**
 * @typedef {object} ProblemInput
 * @property {Machine} machine
 * @property {Date} currentTime
 * @property {number} tempThresholdC
 * @property {MachineHistory} [history] Without it, `idle`, `gpu_missing`, `reported` and
 *   `reliability_drop` are never found.
 * @property {GpuMarket | null} [market] Of the machine's GPU model. Without it, `underpriced` is
 *   never found.
 */

/**
 * Returns the problem of the given kind.
 * @param {Problem[] | undefined} problems
 * @param {string} kind
 * @returns {Problem | undefined}
 */
export function findProblem(problems, kind) {
  return problems?.find((problem) => problem.kind === kind);
}
