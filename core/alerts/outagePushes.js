/** @import { RuleContext } from './ruleContext.js' */
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../time.js';
import { isMachineMuted, isUnderMaintenance } from './alertSettings.js';
import { getOfflineSite } from './alertState.js';
import { createOfflineEvent, INCIDENT_KIND } from './availabilityRules.js';
import { deferIfMuted, pushEndedState, pushOpenState } from './incidents.js';

const REMINDER_PERIOD_MS = DAY_MS;

/**
 * Pushes the outages, reminders and recoveries that are due.
 * @param {RuleContext[]} contexts The machines that have an outage or a recovery.
 */
export function pushOutages(contexts) {
  const affectedSiteIds = new Set();
  const remindedSiteIds = new Set();
  for (const context of contexts) {
    const siteId = context.state.outage?.site?.siteId;
    if (siteId === undefined) continue;
    affectedSiteIds.add(siteId);
    if (isReminderDue(context)) remindedSiteIds.add(siteId);
  }

  for (const context of contexts) {
    const { outage, recovery } = context.state;
    if (outage) pushOutage(context, remindedSiteIds.has(outage.site?.siteId));
    else pushRecovery(context, !affectedSiteIds.has(recovery.site?.siteId));
  }
}

function pushOutage(context, isSiteReminded) {
  const { state, currentTime } = context;
  if (deferIfMuted(context, INCIDENT_KIND)) {
    state.outage = { ...state.outage };
    delete state.outage.remindUntil;
    return;
  }
  const isReturning = state.outage.kind === 'missing' && !state.absence?.isRecorded;
  if (isReturning || isUnderMaintenance(state, currentTime)) return;

  const isReminder = state.outage.kind === 'offline' && Boolean(state.outage.pushedAt);
  const event = createOutageAlert(context, isReminder);
  const isRepeatDue = isReminderDue(context) || (isSiteReminded && acceptsReminders(context));
  if (!pushOpenState(context, INCIDENT_KIND, { event, isRepeatDue, isEndPushed: true })) return;
  state.outage = { ...state.outage, pushedAt: currentTime.toISOString() };
  if (event.kind === 'offline' && !isReminder) {
    state.outage.remindUntil = new Date(currentTime.getTime() + REMINDER_PERIOD_MS).toISOString();
  }
}

function createOutageAlert({ state, currentTime }, isReminder) {
  const { outage, absence } = state;
  if (absence?.isRecorded && !isReminder) return { kind: 'missing', occurredAt: absence.since };
  const event = createOfflineEvent(state);
  const reminder = isReminder && {
    isReminder,
    outageDurationMs: getElapsedMs(outage.since, currentTime),
  };
  return { ...event, details: { ...event.details, ...getOfflineSite(outage), ...reminder } };
}

// Each machine's recovery is pushed at once, and only the last ones of a site name the site.
function pushRecovery(context, isSiteRecovered) {
  const { state, currentTime } = context;
  // The machine may already be down again.
  if (state.offlineReport || state.absence) return;
  // Restarts during maintenance are expected, so they send no `flapping` push.
  if (state.incidents?.[INCIDENT_KIND]?.flapping && isUnderMaintenance(state, currentTime)) return;

  const { occurredAt, outageDurationMs, site } = state.recovery;
  const details = { outageDurationMs, ...(isSiteRecovered && site) };
  pushEndedState(context, INCIDENT_KIND, { kind: 'online', occurredAt, details });
  const { isEndExpected, flapping } = state.incidents?.[INCIDENT_KIND] ?? {};
  if (!isEndExpected && !flapping) delete state.recovery;
}

function acceptsReminders({ state: { outage }, currentTime }) {
  return !outage.acknowledgedAt && currentTime.getTime() < Date.parse(outage.remindUntil);
}

function isReminderDue(context) {
  const { machineId, state, alertSettings, currentTime } = context;
  const { reminderMinutes } = alertSettings;
  return (
    Boolean(reminderMinutes) &&
    acceptsReminders(context) &&
    getElapsedMs(state.outage.pushedAt, currentTime) >= reminderMinutes * MINUTE_MS &&
    !isMachineMuted(alertSettings, machineId, currentTime) &&
    !isUnderMaintenance(state, currentTime)
  );
}
