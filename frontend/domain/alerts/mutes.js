/** @import { AlertSettings } from '@rackyield/core' */
import { HOUR_MS, isMachineMuted } from '@rackyield/core';
import { formatLocalDateTime } from '@/domain/app/formatTime';

/** @typedef {{ machineId: string, until: string | null }} Mute */

/**
 * One machine, or the machines of a site. A `Site` has this shape.
 * @typedef {{ name: string, machineIds: string[] }} MuteTarget
 */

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
 * Returns `alertSettings` in which `mutes` replace the mutes of the given machines.
 * @param {AlertSettings} alertSettings
 * @param {string[]} machineIds
 * @param {Mute[]} mutes Empty to unmute the machines.
 * @returns {AlertSettings}
 */
export function replaceMutes(alertSettings, machineIds, mutes) {
  const replacedIds = new Set(machineIds);
  const otherMutes = (alertSettings.mutes ?? []).filter((mute) => !replacedIds.has(mute.machineId));
  return { ...alertSettings, mutes: [...otherMutes, ...mutes] };
}

/**
 * Returns `alertSettings` with the machines muted. A machine keeps a mute that ends later.
 * @param {AlertSettings} alertSettings
 * @param {{ machineIds: string[], durationMs: number | null }} request A null duration never expires.
 * @param {Date} currentTime
 * @returns {AlertSettings}
 */
export function addMutes(alertSettings, { machineIds, durationMs }, currentTime) {
  const until =
    durationMs === null ? null : new Date(currentTime.getTime() + durationMs).toISOString();
  const previousMutes = indexMutes(alertSettings.mutes ?? []);
  const mutes = machineIds.map((machineId) => {
    const [previousMute, mute] = [previousMutes.get(machineId), { machineId, until }];
    return previousMute && getEndTime(previousMute) > getEndTime(mute) ? previousMute : mute;
  });
  return replaceMutes(alertSettings, machineIds, mutes);
}

/**
 * Returns the mute that ends first if every given machine is muted, and otherwise undefined.
 * @param {Mute[]} mutes
 * @param {string[]} machineIds
 * @returns {Mute | undefined}
 */
export function findCommonMute(mutes, machineIds) {
  const mutesByMachineId = indexMutes(mutes);
  const machineMutes = machineIds.map((machineId) => mutesByMachineId.get(machineId));
  if (machineMutes.length === 0 || machineMutes.includes(undefined)) return undefined;
  return machineMutes.reduce((first, mute) =>
    getEndTime(mute) < getEndTime(first) ? mute : first,
  );
}

/**
 * Returns the mute target of one machine.
 * @param {{ id: string, name: string }} machine
 * @returns {MuteTarget}
 */
export function getMuteTarget({ id, name }) {
  return { name, machineIds: [id] };
}

/**
 * Lists what is muted. The machines of a wholly muted site whose mutes end together are one item.
 * @param {{ mutes: Mute[], sites: MuteTarget[], machines: { id: string, name: string }[] }} inputs
 * @returns {(MuteTarget & Pick<Mute, 'until'>)[]}
 */
export function listMutedTargets({ mutes, sites, machines }) {
  const mutesByMachineId = indexMutes(mutes);
  const siteTargets = sites.flatMap(({ name, machineIds }) => {
    const mute = findCommonMute(mutes, machineIds);
    if (!mute) return [];
    const sharedIds = machineIds.filter((id) => mutesByMachineId.get(id).until === mute.until);
    return sharedIds.length > 1 ? [{ name, machineIds: sharedIds, until: mute.until }] : [];
  });
  const siteMachineIds = new Set(siteTargets.flatMap((target) => target.machineIds));
  const names = new Map(machines.map(({ id, name }) => [id, name]));
  const machineTargets = mutes
    .filter(({ machineId }) => !siteMachineIds.has(machineId))
    .map(({ machineId, until }) => ({
      name: names.get(machineId) ?? `Machine #${machineId}`,
      machineIds: [machineId],
      until,
    }));
  return [...siteTargets, ...machineTargets];
}

/**
 * Returns "Muted until 15:02".
 * @param {Pick<Mute, 'until'>} mute
 * @param {Date} currentTime
 * @returns {string}
 */
export function describeMute({ until }, currentTime) {
  if (until === null) return 'Muted until you turn it back on';
  return `Muted until ${formatLocalDateTime(until, currentTime)}`;
}

function indexMutes(mutes) {
  return new Map(mutes.map((mute) => [mute.machineId, mute]));
}

function getEndTime({ until }) {
  return until === null ? Infinity : Date.parse(until);
}
