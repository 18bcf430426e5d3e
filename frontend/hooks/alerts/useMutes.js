import { SECOND_MS } from '@rackyield/core';
import { addMute, describeMute, listActiveMutes, removeMute } from '@/domain/alerts/mutes';
import { saveRegistration } from '@/runtime/alerts/registration';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useIsPremium, useRuntime, useStoreValue } from '@/hooks/app/useRuntime';

const EXPIRY_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Returns the mutes in effect, each with the text that says when it ends.
 * @returns {{ machineId: string, description: string }[]}
 */
export function useActiveMutes() {
  const savedSettings = useStoreValue('alerts', (alerts) => alerts.savedSettings);
  const currentTime = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  return listActiveMutes(useIsPremium() ? savedSettings : null, currentTime).map((mute) => ({
    machineId: mute.machineId,
    description: describeMute(mute, currentTime),
  }));
}

/**
 * Returns the machine's mute, or undefined if it is not muted.
 * @param {string} machineId
 */
export function useMachineMute(machineId) {
  return useActiveMutes().find((mute) => mute.machineId === machineId);
}

/**
 * Returns the action that mutes the machine for a duration in milliseconds, or null for no limit.
 * @param {string} machineId
 * @param {{ onSuccess: () => void }} options
 */
export function useMuteAction(machineId, options) {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  return useAction(
    (durationMs) =>
      saveRegistration(runtime, (saved) => addMute(saved, { machineId, durationMs }, clock.now())),
    options,
  );
}

/**
 * Returns the action that unmutes the machine.
 * @param {string} machineId
 */
export function useUnmuteAction(machineId) {
  const runtime = useRuntime();
  return useAction(() => saveRegistration(runtime, (saved) => removeMute(saved, machineId)));
}
