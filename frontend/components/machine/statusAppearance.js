import { isReliabilityCritical } from '@rackyield/core';

const STATUS_APPEARANCES = {
  running: { label: 'Running', icon: 'play', tone: 'accent' },
  stopped: { label: 'Stopped', icon: 'pause', tone: 'neutral' },
  offline: { label: 'Offline', icon: 'cloud-offline', tone: 'danger' },
};
const MISSING_STATUS = { label: 'Missing', icon: 'help-circle', tone: 'warning' };
const UNKNOWN_STATUS = { label: 'Unknown', icon: 'help', tone: 'neutral' };

/** The `Chip` props of each verification state. */
export const VERIFICATION_APPEARANCES = {
  verified: { label: 'Verified', icon: 'shield-checkmark', tone: 'info' },
  unverified: { label: 'Unverified', icon: 'shield-outline', tone: 'neutral' },
  deverified: { label: 'Deverified', icon: 'shield-half', tone: 'danger' },
};

/**
 * Returns the `Chip` props of a machine's status. Each has its own icon, so colour is never the only cue.
 * @param {import('@/domain/fleet/fleet').LiveMachine} machine
 * @returns {{ label: string, icon: string, tone: import('@/styles/tokens').Tone }}
 */
export function getStatusAppearance({ status, absentSince }) {
  return STATUS_APPEARANCES[status] ?? (absentSince ? MISSING_STATUS : UNKNOWN_STATUS);
}

/**
 * Reports whether a temperature is a current reading at or above the threshold.
 * @param {number | null} tempC
 * @param {{ isOffline: boolean, tempThresholdC: number }} context
 * @returns {boolean}
 */
export function isTemperatureHigh(tempC, { isOffline, tempThresholdC }) {
  return !isOffline && tempC >= tempThresholdC;
}

/**
 * Returns the text colour of a temperature. An offline machine's reading is old, so it is dimmed.
 * @param {number | null} tempC
 * @param {{ isOffline: boolean, tempThresholdC: number }} context
 * @returns {string | undefined}
 */
export function getTemperatureColor(tempC, context) {
  if (context.isOffline) return 'secondaryText';
  return isTemperatureHigh(tempC, context) ? 'warning' : undefined;
}

/**
 * Returns the text colour of a machine's reliability.
 * @param {import('@rackyield/core').Machine} machine
 * @param {boolean} hasReliabilityDrop
 * @returns {string | undefined}
 */
export function getReliabilityColor(machine, hasReliabilityDrop) {
  if (isReliabilityCritical(machine)) return 'danger';
  return hasReliabilityDrop ? 'warning' : undefined;
}
