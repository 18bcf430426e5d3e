/**
 * The life of a condition, as one phone sees it. A rule says when the condition opens and ends, and
 * then gives its present state in every report; a push that was not possible stays pending.
 */
/** @import { EventInput, RuleContext } from './ruleContext.js' */
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '../time.js';
import { isMachineMuted } from './alertSettings.js';
import { pushEvent, recordEvent } from './ruleContext.js';

const FLAPPING_START_COUNT = 4;
const FLAPPING_PERIOD_MS = HOUR_MS;
const STEADY_DURATION_MS = 10 * MINUTE_MS;

/**
 * Opens a condition and records its event. The fourth start in an hour begins flapping.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {EventInput} event
 */
export function openIncident(context, kind, event) {
  const { state, currentTime } = context;
  const changedAt = currentTime.toISOString();
  const { flapping, startTimes = [] } = state.incidents?.[kind] ?? {};
  const startsFlapping = !flapping && startTimes.length + 1 >= FLAPPING_START_COUNT;
  if (flapping || startsFlapping) {
    const nextFlapping = { changedAt, isPushed: flapping?.isPushed ?? false };
    updateIncident(context, kind, { flapping: nextFlapping, startTimes: undefined });
  } else {
    updateIncident(context, kind, { startTimes: [...startTimes, changedAt] });
  }
  escalateIncident(context, kind, event);
  if (startsFlapping) recordEvent(context, createFlappingEvent(kind));
}

/**
 * Records an event of an open condition that the phone must be told again.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {EventInput} event
 */
export function escalateIncident(context, kind, event) {
  updateIncident(context, kind, { isStartPending: true });
  recordIncidentEvent(context, kind, event);
}

/**
 * Ends a condition. A start that was never pushed is not replayed.
 * @param {RuleContext} context
 * @param {string} kind
 */
export function endIncident(context, kind) {
  const { flapping } = context.state.incidents?.[kind] ?? {};
  updateIncident(context, kind, {
    isStartPending: undefined,
    flapping: flapping && { ...flapping, changedAt: context.currentTime.toISOString() },
  });
}

/**
 * Records an event of a condition, marked if the condition is flapping.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {EventInput} event
 */
export function recordIncidentEvent(context, kind, event) {
  const isFlapping = Boolean(context.state.incidents?.[kind]?.flapping);
  recordEvent(
    context,
    isFlapping ? { ...event, details: { ...event.details, isFlapping } } : event,
  );
}

/**
 * Makes an open condition pending while its machine is muted, so that the end of the mute pushes it
 * even if the phone was told before.
 * @param {RuleContext} context
 * @param {string} kind
 * @returns {boolean} Whether the machine is muted.
 */
export function deferIfMuted(context, kind) {
  const isMuted = isMachineMuted(context.alertSettings, context.machineId, context.currentTime);
  if (isMuted) updateIncident(context, kind, { isStartPending: true });
  return isMuted;
}

/**
 * Pushes an open condition, if the phone has not been told or `isRepeatDue`.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {{ event: EventInput, isRepeatDue?: boolean, isEndPushed?: true }} condition
 * @returns {boolean} Whether `event` was pushed.
 */
export function pushOpenState(context, kind, { event, isRepeatDue, isEndPushed }) {
  if (pushFlapping(context, kind)) return false;
  const isDue = isRepeatDue || context.state.incidents?.[kind]?.isStartPending;
  if (!isDue || !pushEvent(context, event)) return false;
  updateIncident(context, kind, { isStartPending: undefined, isEndExpected: isEndPushed });
  return true;
}

/**
 * Pushes that a condition has ended, if the phone's last push said otherwise.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {EventInput} [event]
 */
export function pushEndedState(context, kind, event) {
  if (pushFlapping(context, kind) || !context.state.incidents?.[kind]?.isEndExpected) return;
  if (pushEvent(context, event ?? { kind: 'cleared', details: { conditionKind: kind } })) {
    updateIncident(context, kind, { isEndExpected: undefined });
  }
}

/**
 * Drops the starts that are an hour old, and ends flapping that has been steady for 10 minutes.
 * @param {RuleContext} context
 */
export function expireIncidents(context) {
  const { state, currentTime } = context;
  for (const [kind, { startTimes = [], flapping }] of Object.entries(state.incidents ?? {})) {
    const recent = startTimes.filter(
      (time) => getElapsedMs(time, currentTime) < FLAPPING_PERIOD_MS,
    );
    if (recent.length < startTimes.length) {
      updateIncident(context, kind, { startTimes: recent.length > 0 ? recent : undefined });
    }
    if (flapping && getElapsedMs(flapping.changedAt, currentTime) >= STEADY_DURATION_MS) {
      updateIncident(context, kind, { flapping: undefined });
    }
  }
}

/**
 * Merges `changes` into an incident. An undefined value removes its property, and an incident
 * without properties is removed.
 * @param {RuleContext} context
 * @param {string} kind
 * @param {import('./alertState.js').Incident} changes
 */
export function updateIncident({ state }, kind, changes) {
  const incident = omitUndefined({ ...state.incidents?.[kind], ...changes });
  const incidents = omitUndefined({ ...state.incidents, [kind]: incident });
  if (incidents) state.incidents = incidents;
  else delete state.incidents;
}

// Returns whether the condition is flapping, which holds its other pushes.
function pushFlapping(context, kind) {
  const { flapping } = context.state.incidents?.[kind] ?? {};
  if (!flapping) return false;
  if (!flapping.isPushed && pushEvent(context, createFlappingEvent(kind))) {
    updateIncident(context, kind, {
      flapping: { ...flapping, isPushed: true },
      isEndExpected: true,
    });
  }
  return true;
}

function createFlappingEvent(conditionKind) {
  return { kind: 'flapping', details: { conditionKind } };
}

// Returns undefined if no property remains.
function omitUndefined(object) {
  const entries = Object.entries(object).filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
