/**
 * @import { Problem } from '@rackyield/core'
 * @import { FleetMachine, LiveMachine } from '@/domain/fleet/fleet'
 */
import { createMachineHistory, findMachineProblems } from '@rackyield/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import Decimal from 'decimal.js';
import { HOURS_PER_DAY } from '@/domain/app/calendar';
import { groupByKey, reuseUnchangedItems } from '@/domain/app/collections';
import { getLiveMachines } from '@/domain/fleet/fleet';

const SEVERITY_RANKS = { critical: 0, warning: 1 };

/**
 * `dailyRiskDollars` is an estimate in whole dollars, and 0 without one. It is rounded here so that
 * the total equals the sum of the figures on screen.
 * @typedef {Problem & { dailyRiskDollars: number }} RankedProblem
 */

/**
 * @typedef {object} ProblemInputs
 * @property {FleetMachine[] | null} machines
 * @property {Problem[] | undefined} serverProblems From `GET /problems`.
 * @property {number} tempThresholdC
 */

/**
 * Lists the live machines' problems by severity, then by revenue at risk, then in fleet order.
 * @param {ProblemInputs & { currentTime: Date }} inputs
 * @returns {RankedProblem[]}
 */
export function listProblems({ machines, serverProblems = [], tempThresholdC, currentTime }) {
  const serverProblemsByMachineId = groupByMachineId(serverProblems);
  return getLiveMachines(machines)
    .flatMap((machine) => {
      const history = createMachineHistory(serverProblemsByMachineId.get(machine.id) ?? []);
      return findMachineProblems({ machine, currentTime, tempThresholdC, history }).map(
        (problem) => ({ ...problem, dailyRiskDollars: estimateDailyRisk(problem, machine) }),
      );
    })
    .sort(
      (first, second) =>
        SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity] ||
        second.dailyRiskDollars - first.dailyRiskDollars,
    );
}

/**
 * Creates a memoised `listProblems`. It evaluates the rules once per fetch or change of input, and
 * reuses each unchanged problem and an unchanged list.
 * @param {{ now: () => Date }} clock
 * @returns {(inputs: ProblemInputs & { fetchedAt: string | null }) => RankedProblem[]}
 */
export function createProblemSelector(clock) {
  let lastInputs = {};
  let problems = [];
  return (inputs) => {
    if (Object.keys(inputs).some((name) => inputs[name] !== lastInputs[name])) {
      lastInputs = inputs;
      const nextProblems = listProblems({ ...inputs, currentTime: clock.now() });
      problems = reuseUnchangedItems(problems, nextProblems, {
        getKey: getProblemKey,
        reuseItem: replaceEqualDeep,
      });
    }
    return problems;
  };
}

/**
 * Totals the problems. A machine counts once, with its largest estimate.
 * @param {RankedProblem[]} problems
 * @returns {{ machineCount: number, dailyRiskDollars: number }}
 */
export function summarizeProblems(problems) {
  const machineRisks = [...groupByMachineId(problems).values()].map((machineProblems) =>
    Math.max(...machineProblems.map((problem) => problem.dailyRiskDollars)),
  );
  return {
    machineCount: machineRisks.length,
    dailyRiskDollars: machineRisks.reduce((total, risk) => total + risk, 0),
  };
}

/**
 * Returns a key that identifies a problem within the fleet.
 * @param {Problem} problem
 * @returns {string}
 */
export function getProblemKey({ machineId, kind }) {
  return `${machineId}:${kind}`;
}

function estimateDailyRisk({ kind, details }, /** @type {LiveMachine} */ machine) {
  // A hot machine is still rentable and still paid in full.
  if (kind === 'temperature') return 0;
  const dailyAmount =
    kind === 'idle'
      ? new Decimal(machine.pricePerHour ?? 0).times(details.freeGpuCount * HOURS_PER_DAY)
      : new Decimal(machine.avgEarnPerDay ?? 0);
  return Math.max(dailyAmount.round().toNumber(), 0);
}

function groupByMachineId(problems) {
  return groupByKey(problems, (problem) => problem.machineId);
}
