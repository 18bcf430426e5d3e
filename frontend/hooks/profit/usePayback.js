import { FIRST_EARNINGS_DATE, getDayOfDate } from '@/domain/app/dayRange';
import { findFirstEarningDay, getMachineAmounts } from '@/domain/earnings/report';
import { estimatePayback } from '@/domain/profit/payback';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useEarningsReport, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';

/**
 * Estimates a machine's payback from its start date, or from the account's first earnings, through
 * yesterday.
 * @param {object} inputs
 * @param {import('@/domain/fleet/fleet').LiveMachine} inputs.machine
 * @param {import('@/domain/profit/costs').Costs} inputs.costs
 * @param {import('./useDailyProfit').DailyProfitState} inputs.dailyProfitState
 * @returns {{ status: 'missing_permission' | 'too_early' | 'loading' | 'failed' | 'loaded', payback?: import('@/domain/profit/payback').Payback, period?: import('@/domain/profit/profit').Period }}
 */
export function usePayback({ machine, costs, dailyProfitState }) {
  const endDay = useCurrentDay() - 1;
  const range = { startDay: getDayOfDate(costs.hostingStartDate ?? FIRST_EARNINGS_DATE), endDay };
  const isScopeMissing = useIsBillingScopeMissing();
  const hasCompleteDay = range.startDay <= endDay;
  const { report, error } = useEarningsReport(hasCompleteDay && !isScopeMissing ? range : null);
  const { status, profit: dailyProfit } = dailyProfitState;
  if (isScopeMissing) return { status: 'missing_permission' };
  if (!hasCompleteDay || (status === 'loaded' && !dailyProfit)) return { status: 'too_early' };
  if (status === 'samples_failed' || (error && !report)) return { status: 'failed' };
  if (!report || !dailyProfit) return { status: 'loading' };

  const startDay = costs.hostingStartDate ? range.startDay : findFirstEarningDay(report);
  if (startDay === null) return { status: 'too_early' };
  const period = { startDay, endDay, fetchedAt: report.fetchedAt };
  const amounts = getMachineAmounts(report, machine.id);
  const payback = estimatePayback({ machine, costs, period, amounts, dailyProfit });
  return { status: 'loaded', payback, period };
}
