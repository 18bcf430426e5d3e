import { SECOND_MS } from '@rackyield/core';
import {
  addMutes,
  describeMute,
  findCommonMute,
  listActiveMutes,
  replaceMutes,
} from '@/domain/alerts/mutes';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useIsPremium, useSession, useStoreValue } from '@/hooks/app/useRuntime';

const EXPIRY_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Returns the mutes in effect, and the time at which that was determined.
 * @returns {{ mutes: import('@/domain/alerts/mutes').Mute[], currentTime: Date }}
 */
export function useActiveMutes() {
  const savedSettings = useStoreValue('alerts', (alerts) => alerts.savedSettings);
  const currentTime = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const mutes = listActiveMutes(useIsPremium() ? savedSettings : null, currentTime);
  return { mutes, currentTime };
}

/**
 * Returns "Muted until 15:02" if every given machine is muted, and otherwise undefined.
 * @param {string[]} machineIds
 * @returns {string | undefined}
 */
export function useMuteDescription(machineIds) {
  const { mutes, currentTime } = useActiveMutes();
  const mute = findCommonMute(mutes, machineIds);
  return mute && describeMute(mute, currentTime);
}

/**
 * Returns the action that mutes the machines for a duration in milliseconds, or null for no limit.
 * Its `cancel` reverts a pending request.
 * @param {string[]} machineIds
 * @param {{ onSuccess: () => void }} options
 */
export function useMuteAction(machineIds, options) {
  const session = useSession();
  const { clock } = session.services;
  const { mutes } = useActiveMutes();
  const mute = useAction(
    (durationMs) =>
      session.registration.save((saved) =>
        addMutes(saved, { machineIds, durationMs }, clock.now()),
      ),
    options,
  );
  const restoreMutes = useAction(() => {
    const previousMutes = mutes.filter(({ machineId }) => machineIds.includes(machineId));
    return session.registration.save((saved) => replaceMutes(saved, machineIds, previousMutes));
  });
  // A request that was sent can still succeed, so a second one is queued after it.
  return { ...mute, cancel: () => mute.isPending && restoreMutes.run() };
}

/**
 * Returns the action that unmutes the machines.
 * @param {string[]} machineIds
 */
export function useUnmuteAction(machineIds) {
  const session = useSession();
  return useAction(() => session.registration.save((saved) => replaceMutes(saved, machineIds, [])));
}
