import { getCompleteDaysRange, getMonthToDateRange } from '@/domain/app/dayRange';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { estimateFleetProfit } from '@/domain/profit/fleetProfit';
import { PROFIT_WINDOW_DAY_COUNT } from '@/domain/profit/profit';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useEarningsReport, usePeriodReport } from '@/hooks/earnings/useEarnings';
import { useSites } from '@/hooks/sites/useSites';
import { useSamples } from './useSamples';

/**
 * @typedef {object} FleetProfitState
 * @property {import('@/domain/profit/fleetProfit').FleetProfit | null} profit Null until the report
 *   and the samples have loaded.
 * @property {import('@/domain/earnings/report').Report | null} report
 * @property {import('@rackyield/core').MarketplaceError | null} error Of the report's last request.
 * @property {boolean} haveSamplesFailed
 * @property {() => void} retrySamples
 */

// A string is compared by value, so a refresh that changes only readings repeats no estimate.
function serializeMachines({ machines }) {
  return JSON.stringify(getLiveMachines(machines), ['id', 'name', 'gpuCount', 'pricePerHour']);
}

// The month's report outlasts midnight, because its costs end when it was fetched.
function usePeriodEarnings(periodName) {
  const currentDay = useCurrentDay();
  const weekRange = getCompleteDaysRange(currentDay, PROFIT_WINDOW_DAY_COUNT);
  const week = useEarningsReport(periodName === 'week' ? weekRange : null);
  const month = usePeriodReport({ name: 'month' });
  if (periodName === 'week') return { ...week, startDay: weekRange.startDay };
  return { ...month, startDay: getMonthToDateRange(currentDay).startDay };
}

/**
 * Estimates every machine's profit in this month or in the last seven complete days.
 * @param {'month' | 'week'} periodName
 * @returns {FleetProfitState}
 */
export function useFleetProfit(periodName) {
  const machines = JSON.parse(useStoreValue('fleet', serializeMachines));
  const costsState = useStoreValue('costs', (state) => state);
  const sites = useSites();
  const { report, error, startDay } = usePeriodEarnings(periodName);
  const { samples, hasFailed, retry } = useSamples(startDay);
  const profit =
    report && samples && estimateFleetProfit({ machines, costsState, sites, report, samples });
  return { profit, report, error, haveSamplesFailed: hasFailed, retrySamples: retry };
}
