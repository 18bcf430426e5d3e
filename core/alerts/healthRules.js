/**
 * @import { MachineState } from './alertState.js'
 * @import { Rule, RuleContext } from './ruleContext.js'
 */
import { detectProblem } from '../problems/findMachineProblems.js';
import { findProblem } from '../problems/problem.js';
import { ALERT_KINDS, TRACKED_PROBLEM_KINDS } from './alertKinds.js';
import {
  deferIfMuted,
  endIncident,
  escalateIncident,
  openIncident,
  pushEndedState,
  pushOpenState,
} from './incidents.js';

const TRACKED_RULES = TRACKED_PROBLEM_KINDS.map((kind) => ({
  kind,
  rule: ALERT_KINDS[kind].problem,
}));

/**
 * Opens and ends the tracked problems. A problem in the machine's first online report has no event,
 * and a report that lacks the field does not end a problem.
 * @type {Rule}
 */
export function applyHealthRules(machine, context) {
  const { state, alertSettings, currentTime } = context;
  const { tempThresholdC } = alertSettings;
  const input = { machine, currentTime, tempThresholdC, history: state };
  const problems = [];
  for (const { kind, rule } of TRACKED_RULES) {
    const previous = findProblem(state.problems, kind);
    let current = previous;
    if (rule.isDecidable(machine)) {
      rule.updateHistory?.(input);
      current = detectProblem(kind, input);
    }
    if (current && state.hasBeenOnline) {
      const event = { kind, details: current.details };
      if (!previous) {
        current.since ??= currentTime.toISOString();
        openIncident(context, kind, event);
      } else if (rule.hasEscalated?.(previous, current)) {
        escalateIncident(context, kind, event);
      }
      if (!rule.isOccurrence) deferIfMuted(context, kind);
      pushOpenState(context, kind, { event });
    }
    if (current) problems.push(current);
    else if (previous) endIncident(context, kind);
    if (!current && state.incidents) pushEndedState(context, kind);
  }
  setProblems(state, problems);
}

/**
 * Ends the problems that need an online machine, and restarts the waits before a problem.
 * @param {RuleContext} context
 */
export function interruptHealthRules(context) {
  const { state } = context;
  for (const { kind, rule } of TRACKED_RULES) {
    if (!rule.isEndedByOutage || !findProblem(state.problems, kind)) continue;
    setProblems(
      state,
      state.problems.filter((problem) => problem.kind !== kind),
    );
    endIncident(context, kind);
  }
  discardProblemTimers(state);
}

/**
 * Restarts each wait that has not yet become a problem.
 * @param {MachineState} state
 */
export function discardProblemTimers(state) {
  for (const { kind, rule } of TRACKED_RULES) {
    if (rule.timerField && !findProblem(state.problems, kind)) delete state[rule.timerField];
  }
}

function setProblems(state, problems) {
  if (problems.length > 0) state.problems = problems;
  else delete state.problems;
}
