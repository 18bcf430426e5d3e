/** @import { AlertSettings } from '@rackyield/core' */
import { HOUR_MS, isMachineMuted } from '@rackyield/core';
import { formatLocalDateTime } from '@/domain/app/formatTime';

/** @typedef {{ machineId: string, until: string | null }} Mute */

export const MUTE_DURATIONS = [
  { label: 'For 1 hour', durationMs: HOUR_MS },
  { label: 'For 8 hours', durationMs: 8 * HOUR_MS },
  { label: 'Until I turn it back on', durationMs: null },
];

/**
 * Returns the mutes that have not expired.
 * @param {Pick<AlertSettings, 'mutes'> | null} alertSettings
 * @param {Date} currentTime
 * @returns {Mute[]}
 */
export function listActiveMutes(alertSettings, currentTime) {
  return (alertSettings?.mutes ?? []).filter((mute) =>
    isMachineMuted({ mutes: [mute] }, mute.machineId, currentTime),
  );
}

/**
 * Returns `alertSettings` without the machine's mute.
 * @param {AlertSettings} alertSettings
 * @param {string} machineId
 * @returns {AlertSettings}
 */
export function removeMute(alertSettings, machineId) {
  const { mutes = [] } = alertSettings;
  return { ...alertSettings, mutes: mutes.filter((mute) => mute.machineId !== machineId) };
}

/**
 * Returns `alertSettings` with the machine muted, replacing an earlier mute of it.
 * @param {AlertSettings} alertSettings
 * @param {{ machineId: string, durationMs: number | null }} request A null duration never expires.
 * @param {Date} currentTime
 * @returns {AlertSettings}
 */
export function addMute(alertSettings, { machineId, durationMs }, currentTime) {
  const until =
    durationMs === null ? null : new Date(currentTime.getTime() + durationMs).toISOString();
  const { mutes } = removeMute(alertSettings, machineId);
  return { ...alertSettings, mutes: [...mutes, { machineId, until }] };
}

/**
 * Returns "Muted until 15:02".
 * @param {Mute} mute
 * @param {Date} currentTime
 * @returns {string}
 */
export function describeMute({ until }, currentTime) {
  if (until === null) return 'Muted until you turn it back on';
  return `Muted until ${formatLocalDateTime(until, currentTime)}`;
}
