/** @import { Rule } from './ruleContext.js' */
import { getElapsedMs, MINUTE_MS } from '../time.js';
import { ALERT_KINDS } from './alertKinds.js';
import {
  endIncident,
  openIncident,
  pushEndedState,
  pushOpenState,
  recordIncidentEvent,
} from './incidents.js';

const KIND = 'temperature';
const QUIET_PERIOD_MS = 30 * MINUTE_MS;
const REARM_DROP_C = 5;

/**
 * Overheating opens at the threshold and ends 5 °C below it. While it lasts, a reading at or above
 * the threshold is recorded 30 minutes after the last event, and pushed 30 minutes after the last
 * push. The readings are not stored, because they differ in every report.
 * @type {Rule}
 */
export function applyTemperatureRule(machine, context) {
  const { state, currentTime } = context;
  const { tempThresholdC } = context.alertSettings;
  const { isDecidable, detect } = ALERT_KINDS[KIND].problem;
  if (!isDecidable(machine)) return;

  if (state.overheating && machine.maxTempC <= tempThresholdC - REARM_DROP_C) {
    delete state.overheating;
    endIncident(context, KIND);
  }
  const details = detect({ machine, tempThresholdC });
  if (!details) {
    pushEndedState(context, KIND);
    return;
  }

  const event = { kind: KIND, details };
  if (isQuietPeriodOver(state.overheating?.recordedAt, currentTime)) {
    if (state.overheating) recordIncidentEvent(context, KIND, event);
    else openIncident(context, KIND, event);
    state.overheating = { ...state.overheating, recordedAt: currentTime.toISOString() };
  }
  const isRepeatDue = isQuietPeriodOver(state.overheating.pushedAt, currentTime);
  if (pushOpenState(context, KIND, { event, isRepeatDue })) {
    state.overheating = { ...state.overheating, pushedAt: currentTime.toISOString() };
  }
}

function isQuietPeriodOver(startTime, currentTime) {
  return !startTime || getElapsedMs(startTime, currentTime) >= QUIET_PERIOD_MS;
}
