import { getMonthOfDay } from '@/domain/app/dayRange';
import { selectSamples } from '@/domain/profit/occupancy';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useUptimeMonth } from '@/hooks/uptime/useUptimeMonth';

/**
 * Returns the uptime samples from `startDay` through today.
 * @param {number} startDay In the current or the previous month.
 * @param {string} [machineId] Limits the server request to one machine.
 * @returns {{ samples: import('@/domain/profit/occupancy').Samples | null, hasFailed: boolean, retry: () => void }}
 *   `samples` is null until storage has been read, and `hasFailed` says that the read failed.
 */
export function useSamples(startDay, machineId) {
  const endDay = useCurrentDay();
  const machineIds = useMachineNames().map(({ id }) => id);
  const [startMonth, endMonth] = [startDay, endDay].map(getMonthOfDay);
  const startQuery = useUptimeMonth(startMonth, machineId);
  const endQuery = useUptimeMonth(endMonth, machineId);
  const queries = startMonth === endMonth ? [endQuery] : [startQuery, endQuery];
  const months = queries.map(({ monthRecords }) => monthRecords);
  return {
    samples: months.every(Boolean) ? selectSamples(months, { startDay, endDay }, machineIds) : null,
    hasFailed: queries.some(({ hasFailed }) => hasFailed),
    retry: () => queries.forEach(({ retry }) => retry()),
  };
}
