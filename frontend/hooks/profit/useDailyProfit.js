import { getCompleteDaysRange } from '@/domain/app/dayRange';
import { getMachineAmounts } from '@/domain/earnings/report';
import { estimateDailyProfit, PROFIT_WINDOW_DAY_COUNT } from '@/domain/profit/profit';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useEarningsReport, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useSamples } from './useSamples';

/**
 * @typedef {object} DailyProfitState
 * @property {'loading' | 'samples_failed' | 'loaded'} status
 * @property {() => void} retry Reads the samples again.
 * @property {import('@/domain/profit/profit').DailyProfit | null} profit
 * @property {'report' | 'average' | null} earningsSource Null after the report failed to load.
 * @property {string | null} fetchedAt Of the earnings.
 * @property {import('@rackyield/core').MarketplaceError | null} error Of the report's last request.
 */

/**
 * Estimates a machine's profit per day over the last seven complete days. A key that cannot read
 * earnings gets the machine list's running average in their place.
 * @param {import('@/domain/fleet/fleet').LiveMachine} machine
 * @param {import('@/domain/profit/costs').Costs} costs
 * @returns {DailyProfitState}
 */
export function useDailyProfit(machine, costs) {
  const range = getCompleteDaysRange(useCurrentDay(), PROFIT_WINDOW_DAY_COUNT);
  const { samples, hasFailed, retry } = useSamples(range.startDay, machine.id);
  const usesAverage = useIsBillingScopeMissing();
  const { report, error } = useEarningsReport(usesAverage ? null : range);
  const fleetFetchedAt = useStoreValue('fleet', (fleet) => fleet.fetchedAt);
  const state = { retry, error, profit: null, earningsSource: null, fetchedAt: null };
  if (hasFailed) return { ...state, status: 'samples_failed' };
  if (samples === null || !(usesAverage || report || error)) return { ...state, status: 'loading' };

  const earnings = report && getMachineAmounts(report, machine.id).total;
  const averageEarnings = usesAverage ? machine.avgEarnPerDay : null;
  return {
    ...state,
    ...(report && { earningsSource: 'report', fetchedAt: report.fetchedAt }),
    ...(usesAverage && { earningsSource: 'average', fetchedAt: fleetFetchedAt }),
    status: 'loaded',
    profit: estimateDailyProfit({ machine, costs, samples, range, earnings, averageEarnings }),
  };
}
