import { MINUTE_MS } from '@rackyield/core';
import { getUtcMonth } from '@/domain/app/calendar';
import { computeOccupancy, getWindowStartDate } from '@/domain/profit/profit';
import { getMachineDays } from '@/domain/uptime/uptime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useUptimeMonth } from '@/hooks/uptime/useUptimeMonth';

/**
 * Returns a machine's occupancy over the trailing window, which can start in the previous month.
 * @param {string} machineId
 * @returns {{ month: string, status: 'loading' | 'failed' | 'loaded', retry?: () => void, occupancy?: import('@/domain/profit/profit').Occupancy | null }}
 *   `month` is the current UTC month. `occupancy` is set once loaded, and `retry` until then.
 */
export function useRecentOccupancy(machineId) {
  const currentTime = useCurrentTime(MINUTE_MS);
  const month = getUtcMonth(currentTime);
  const startDate = getWindowStartDate(currentTime);
  const startMonth = getUtcMonth(new Date(startDate));
  const startQuery = useUptimeMonth(startMonth, machineId);
  const currentQuery = useUptimeMonth(month, machineId);
  const queries = startMonth === month ? [currentQuery] : [startQuery, currentQuery];
  if (queries.some(({ monthRecords }) => !monthRecords)) {
    return {
      month,
      status: queries.some(({ hasFailed }) => hasFailed) ? 'failed' : 'loading',
      retry: () => queries.forEach(({ retry }) => retry()),
    };
  }
  const days = queries
    .flatMap(({ monthRecords }) => getMachineDays(monthRecords, machineId))
    .filter(({ date }) => date >= startDate);
  return { month, status: 'loaded', occupancy: computeOccupancy(days) };
}
