/**
 * Opens and ends outages. `outagePushes.js` pushes them once every machine has been evaluated.
 */
/**
 * @import { MachineState } from './alertState.js'
 * @import { Rule, RuleContext } from './ruleContext.js'
 */
import { isKnownOnline } from '../machine.js';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '../time.js';
import { interruptHealthRules } from './healthRules.js';
import {
  endIncident,
  escalateIncident,
  openIncident,
  recordIncidentEvent,
  updateIncident,
} from './incidents.js';
import { areSlotsKnown, countRentedSlots } from './slots.js';

export const INCIDENT_KIND = 'offline';
const CONCLUSIVE_CONTACT_AGE_MS = 10 * MINUTE_MS;
const OFFLINE_REPORT_EXPIRY_MS = 2 * MINUTE_MS;
const MISSING_CONFIRMATION_MS = 10 * MINUTE_MS;
const CONFIRMATION_CONTACT_AGE_MS = 30 * SECOND_MS;
const MAX_CONFIRMATION_CONTACT_AGE_MS = 40 * SECOND_MS;
// The marketplace allows one machine list per 2.5 s.
const MIN_CONFIRMATION_DELAY_MS = 3 * SECOND_MS;

/**
 * Handles an offline report. The second one confirms the outage, or the first if the last contact is
 * over 10 minutes old and no gap between reports explains that.
 * @type {Rule}
 */
export function applyOfflineRule(machine, context) {
  const { state, currentTime, isOutageHeld, isAfterGap } = context;
  if (state.outage?.kind === 'offline') return;
  const reportedAt = currentTime.toISOString();
  const since = machine.lastSeenAt ?? reportedAt;
  if (!state.hasBeenOnline) {
    // The app showed it as offline when its alert was set up, so only the recovery is pushed. With
    // the toggle off, the phone has been told nothing.
    state.outage = { kind: 'offline', since };
    const incident = context.alertSettings.offline
      ? { isEndExpected: true }
      : { isStartPending: true };
    updateIncident(context, INCIDENT_KIND, incident);
    return;
  }
  const isConclusive =
    Boolean(state.offlineReport) ||
    (!isAfterGap && getElapsedMs(since, currentTime) > CONCLUSIVE_CONTACT_AGE_MS);
  state.offlineReport ??= { since, reportedAt };
  if (isConclusive && !isOutageHeld) confirmOutage(context);
}

/**
 * Turns the machine's offline report into an outage.
 * @param {RuleContext} context
 */
export function confirmOutage(context) {
  const { state } = context;
  const wasMissing = Boolean(state.outage);
  startOutage(context, { kind: 'offline', since: state.offlineReport.since });
  if (wasMissing) escalateIncident(context, INCIDENT_KIND, createOfflineEvent(state));
  else openIncident(context, INCIDENT_KIND, createOfflineEvent(state));
}

/**
 * Handles a listed machine that is not reported offline.
 * @type {Rule}
 */
export function applyOnlineRule(machine, context) {
  const { state, currentTime } = context;
  const { outage, offlineReport } = state;
  // A row without `timeout` derives its status from stale rentals, so it does not show contact.
  const hasContact = isKnownOnline(machine) && machine.lastSeenAt !== null;
  if (offlineReport) {
    const ageMs = getElapsedMs(offlineReport.reportedAt, currentTime);
    if (hasContact || ageMs >= OFFLINE_REPORT_EXPIRY_MS) delete state.offlineReport;
  }
  if (!outage || !(outage.kind === 'missing' ? isKnownOnline(machine) : hasContact)) return;

  const outageDurationMs = Math.max(0, getElapsedMs(outage.since, currentTime));
  delete state.outage;
  state.recovery = {
    occurredAt: currentTime.toISOString(),
    outageDurationMs,
    ...(outage.site && { site: outage.site }),
  };
  endIncident(context, INCIDENT_KIND);
  const event = { kind: 'online', details: { outageDurationMs, ...outage.site } };
  recordIncidentEvent(context, INCIDENT_KIND, event);
}

/**
 * Handles a known machine that is absent from a successful response. An outage in progress
 * continues, so its phone is not told twice.
 * @param {RuleContext} context
 */
export function applyMissingRule(context) {
  const { state, currentTime, isOutageHeld } = context;
  delete state.offlineReport;
  state.absence ??= { since: currentTime.toISOString(), isRecorded: false };
  const { since, isRecorded } = state.absence;
  if (isRecorded || isOutageHeld || !(state.hasBeenOnline || state.outage)) return;
  if (getElapsedMs(since, currentTime) < MISSING_CONFIRMATION_MS) return;

  state.absence = { since, isRecorded: true };
  const event = { kind: 'missing', occurredAt: since };
  if (state.outage) {
    recordIncidentEvent(context, INCIDENT_KIND, event);
  } else {
    startOutage(context, { kind: 'missing', since });
    openIncident(context, INCIDENT_KIND, event);
  }
}

/**
 * Returns the `offline` event of the outage in progress.
 * @param {MachineState} state
 * @returns {import('./ruleContext.js').EventInput}
 */
export function createOfflineEvent({ outage, slots }) {
  const details = areSlotsKnown(slots) ? { rentedGpuCount: countRentedSlots(slots) } : {};
  return { kind: 'offline', occurredAt: outage.since, details };
}

/**
 * Returns when to poll again to confirm offline reports: when every last contact is 30 s old, or
 * the oldest is 40 s old if that comes first, and no sooner than in 3 s.
 * @param {{ since: string }[]} offlineReports
 * @param {Date} currentTime
 * @returns {Date | null} Null without a report.
 */
export function getConfirmationTime(offlineReports, currentTime) {
  if (offlineReports.length === 0) return null;
  const contactTimesMs = offlineReports.map(({ since }) => Date.parse(since));
  const dueMs = Math.min(
    Math.max(...contactTimesMs) + CONFIRMATION_CONTACT_AGE_MS,
    Math.min(...contactTimesMs) + MAX_CONFIRMATION_CONTACT_AGE_MS,
  );
  return new Date(Math.max(dueMs, currentTime.getTime() + MIN_CONFIRMATION_DELAY_MS));
}

function startOutage(context, outage) {
  const { state } = context;
  delete state.offlineReport;
  delete state.recovery;
  state.outage = outage;
  interruptHealthRules(context);
}
