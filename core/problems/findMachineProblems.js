/** @import { MachineHistory, Problem, ProblemInput } from './problem.js' */
import { ALERT_KINDS, PROBLEM_KINDS } from '../alerts/alertKinds.js';
import { findProblem } from './problem.js';

const SEVERITY_RANKS = { critical: 0, warning: 1 };

/**
 * Returns a machine's problems, most severe first. A missing field is never a problem, and neither
 * is the last reading of an offline machine. Pure.
 * @param {ProblemInput} input
 * @returns {Problem[]}
 */
export function findMachineProblems(input) {
  return PROBLEM_KINDS.filter((kind) => ALERT_KINDS[kind].problem.isDecidable(input.machine))
    .flatMap((kind) => detectProblem(kind, input) ?? [])
    .sort(compareSeverity);
}

/**
 * Orders critical problems before warnings.
 * @param {Pick<Problem, 'severity'>} first
 * @param {Pick<Problem, 'severity'>} second
 * @returns {number}
 */
export function compareSeverity(first, second) {
  return SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity];
}

/**
 * Applies one kind's rule to a report that is decidable for it.
 * @param {string} kind
 * @param {ProblemInput} input
 * @returns {Problem | undefined}
 */
export function detectProblem(kind, input) {
  const { machine, history } = input;
  const rule = ALERT_KINDS[kind].problem;
  const details = rule.detect(input);
  if (details === null) return undefined;
  return {
    machineId: machine.id,
    kind,
    severity: rule.getSeverity?.(details, machine) ?? rule.severity,
    since: rule.getStartTime?.(input) ?? findProblem(history?.problems, kind)?.since ?? null,
    details,
  };
}

/**
 * Converts one machine's problems from `GET /problems` to the `history` of `findMachineProblems`,
 * which then drops those that newer machine data contradicts. Ignores an unknown kind.
 * @param {Problem[]} problems
 * @returns {MachineHistory}
 */
export function createMachineHistory(problems) {
  const histories = problems.map((problem) =>
    ALERT_KINDS[problem.kind]?.problem?.restoreHistory?.(problem),
  );
  return Object.assign({ problems }, ...histories);
}
