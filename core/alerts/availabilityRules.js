/**
 * @import { Machine } from '../machine.js'
 * @import { Rule, RuleContext } from './alertState.js'
 */
import { MINUTE_MS } from '../time.js';
import { isUnderMaintenance } from './alertSettings.js';
import { countLastRentedGpus } from './rentalRules.js';

const OFFLINE_CONFIRMATION_MS = 10 * MINUTE_MS;
const MISSING_CONFIRMATION_MS = 10 * MINUTE_MS;

/**
 * Reports whether the report shows the machine online. A row with neither a status nor a last
 * contact shows nothing.
 * @param {Machine} machine
 * @returns {boolean}
 */
export function isKnownOnline({ status, lastSeenAt }) {
  return status === null ? Boolean(lastSeenAt) : status !== 'offline';
}

/**
 * Handles an offline report: the second in a row confirms the outage, or the first if the last
 * contact is over 10 minutes old.
 * @type {Rule}
 */
export function applyOfflineRule(machine, context) {
  const { state, currentTime } = context;
  if (!state.hasBeenOnline) return;

  const since = state.outage?.since ?? machine.lastSeenAt ?? currentTime.toISOString();
  if (!state.outage) {
    state.outage = { since, phase: 'unconfirmed' };
    if (currentTime.getTime() - Date.parse(since) <= OFFLINE_CONFIRMATION_MS) return;
  }

  const rentedGpuCount = countLastRentedGpus(state);
  const details = rentedGpuCount === null ? {} : { rentedGpuCount };
  const event = { kind: 'offline', occurredAt: since, details };
  if (state.outage.phase === 'unconfirmed') {
    context.recordEvent(event);
    state.outage = { since, phase: 'deferred' };
  }
  if (state.outage.phase === 'deferred' && !isUnderMaintenance(machine, currentTime)) {
    state.outage = { since, phase: context.pushEvent(event) ? 'pushed' : 'not_pushed' };
  }
}

/**
 * Ends an outage. `online` is pushed only after an `offline` that was pushed.
 * @param {RuleContext} context
 */
export function applyOnlineRule({ state, currentTime, recordEvent, pushEvent }) {
  const { outage } = state;
  if (!outage) return;
  delete state.outage;
  if (outage.phase === 'unconfirmed') return;

  const outageDurationMs = Math.max(0, currentTime.getTime() - Date.parse(outage.since));
  const event = { kind: 'online', details: { outageDurationMs } };
  recordEvent(event);
  if (outage.phase === 'pushed') pushEvent(event);
}

/**
 * Handles a known machine that is absent from a successful response. `missing` is not pushed after
 * an `offline` that was pushed.
 * @param {RuleContext} context
 */
export function applyMissingRule({ state, currentTime, recordEvent, pushEvent }) {
  state.absence ??= { since: currentTime.toISOString(), isRecorded: false };
  const { since, isRecorded } = state.absence;
  const isConfirmed = currentTime.getTime() - Date.parse(since) >= MISSING_CONFIRMATION_MS;
  if (!isConfirmed || isRecorded || !state.hasBeenOnline) return;
  if (isUnderMaintenance(state, currentTime)) return;

  state.absence = { since, isRecorded: true };
  const event = { kind: 'missing', occurredAt: since };
  recordEvent(event);
  if (state.outage?.phase !== 'pushed') pushEvent(event);
}
