/** @import { MachineState, Rule } from './alertState.js' */
import { findMachineProblems, findProblem } from '../problems/findMachineProblems.js';
import { isVacant, PROBLEM_RULES } from '../problems/problemRules.js';
import { DAY_MS } from '../time.js';

// Without an expiry, a GPU that the host removed on purpose would be a problem forever.
const GPU_MISSING_EXPIRY_MS = 7 * DAY_MS;

// `offline` and `temperature` have their own rules, and `unlisted` has no alert.
const TRACKED_KINDS = ['error', 'deverified', 'gpu_missing', 'idle', 'low_disk', 'listing_ending'];
const TRACKED_RULES = PROBLEM_RULES.filter(({ kind }) => TRACKED_KINDS.includes(kind));

/**
 * Emits one event when a health or idle problem starts. A problem in the machine's first online
 * report emits nothing, and a report that lacks the field does not end a problem.
 * @type {Rule}
 */
export function applyHealthRules(machine, { state, alertSettings, currentTime, emitEvent }) {
  updateIdleSince(machine, state, currentTime);
  updateExpectedGpuCount(machine, state, currentTime);
  const { tempThresholdC } = alertSettings;
  const found = findMachineProblems({ machine, currentTime, tempThresholdC, history: state });

  const problems = [];
  for (const { kind, isDecidable } of TRACKED_RULES) {
    const previous = findProblem(state.problems, kind);
    const current = isDecidable(machine) ? findProblem(found, kind) : previous;
    if (!current) continue;
    if (previous || !state.hasBeenOnline) {
      problems.push(current);
    } else {
      problems.push({ ...current, since: current.since ?? currentTime.toISOString() });
      emitEvent({ kind, details: current.details });
    }
  }
  setProblems(state, problems);
}

/**
 * Ends the idle period of a machine that is no longer known to be online.
 * @param {MachineState} state
 */
export function endIdlePeriod(state) {
  if (!state.idleSince) return;
  delete state.idleSince;
  setProblems(state, state.problems?.filter(({ kind }) => kind !== 'idle') ?? []);
}

function updateIdleSince(machine, state, currentTime) {
  const isMachineVacant = isVacant(machine);
  if (isMachineVacant === true) state.idleSince ??= currentTime.toISOString();
  if (isMachineVacant === false) endIdlePeriod(state);
}

function updateExpectedGpuCount({ gpuCount }, state, currentTime) {
  if (!Number.isFinite(gpuCount)) return;
  const since = findProblem(state.problems, 'gpu_missing')?.since;
  const isExpired = since && currentTime.getTime() - Date.parse(since) >= GPU_MISSING_EXPIRY_MS;
  state.expectedGpuCount = isExpired ? gpuCount : Math.max(gpuCount, state.expectedGpuCount ?? 0);
}

function setProblems(state, problems) {
  if (problems.length > 0) state.problems = problems;
  else delete state.problems;
}
