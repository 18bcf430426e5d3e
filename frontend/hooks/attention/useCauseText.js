import { MINUTE_MS } from '@rackyield/core';
import { describeCause } from '@/domain/attention/describeCause';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useFleet } from '@/hooks/fleet/useFleet';

/**
 * Returns the texts of a cause, with its duration updated every minute.
 * @param {import('@/domain/attention/causes').Cause} cause
 * @returns {ReturnType<typeof describeCause>}
 */
export function useCauseText(cause) {
  const fleet = getLiveMachines(useFleet());
  return describeCause(cause, { fleet, currentTime: useCurrentTime(MINUTE_MS) });
}
