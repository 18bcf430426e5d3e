import {
  buildMonthTable,
  getAllTimeTotal,
  summarizeRecentEarnings,
} from '@/domain/earnings/earnings';
import { HISTORY_QUERY, MONTH_QUERY, RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { useEarningsQuery } from './useEarnings';
import { useMachineNames } from '@/hooks/fleet/useFleet';

/**
 * The outcome of one request. `value` is null while loading and after a failure without a cache.
 * @template Value
 * @typedef {{ value: Value | null, error: import('@rackyield/core').MarketplaceError | null }} Section
 */

/**
 * Returns the dashboard's three sections, which load and fail independently.
 * @returns {{
 *   recent: Section<ReturnType<typeof summarizeRecentEarnings> & { days: { date: string, total: string }[] }>,
 *   month: Section<import('@/domain/earnings/earnings').MonthTable>,
 *   allTime: Section<string>,
 * }}
 */
export function useEarningsDashboard() {
  const machineNames = useMachineNames();
  // The order of these hooks is the order of the requests.
  const recent = useEarningsQuery(RECENT_QUERY);
  const month = useEarningsQuery(MONTH_QUERY);
  const table = buildMonthTable(month.data, month.currentDay, machineNames);
  const history = useEarningsQuery(HISTORY_QUERY, { isEnabled: table !== null && !month.error });
  return {
    recent: {
      value: recent.data
        ? { ...summarizeRecentEarnings(recent.data, recent.currentDay), days: recent.data.days }
        : null,
      error: recent.error,
    },
    month: { value: table, error: month.error },
    allTime: {
      value: getAllTimeTotal(history.data, month.data),
      error: month.error ?? history.error,
    },
  };
}
