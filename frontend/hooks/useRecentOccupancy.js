import { MINUTE_MS } from '@rackyield/core';
import { getUtcMonth } from '@/domain/calendar';
import { computeOccupancy, getWindowStartDate } from '@/domain/profit';
import { getMachineDays } from '@/domain/uptime';
import { useCurrentTime } from './useCurrentTime';
import { useUptimeMonth } from './useUptimeMonth';

/**
 * Returns a machine's occupancy over the trailing window, which can start in the previous month.
 * @param {string} machineId
 * @returns {{ month: string, isLoading: boolean, occupancy: import('@/domain/profit').Occupancy | null }}
 *   `month` is the current UTC month.
 */
export function useRecentOccupancy(machineId) {
  const currentTime = useCurrentTime(MINUTE_MS);
  const month = getUtcMonth(currentTime);
  const startDate = getWindowStartDate(currentTime);
  const startMonth = getUtcMonth(new Date(startDate));
  const startRecords = useUptimeMonth(startMonth, machineId);
  const currentRecords = useUptimeMonth(month, machineId);
  if (!startRecords || !currentRecords) return { month, isLoading: true, occupancy: null };
  const days = (startMonth === month ? [currentRecords] : [startRecords, currentRecords])
    .flatMap((monthRecords) => getMachineDays(monthRecords, machineId))
    .filter(({ date }) => date >= startDate);
  return { month, isLoading: false, occupancy: computeOccupancy(days) };
}
