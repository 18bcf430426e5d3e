/**
 * @import { Report } from '@/domain/earnings/report'
 * @import { ReportResult } from './useEarnings'
 */
import { useMemo } from 'react';
import { DEFAULT_PERIOD, fitsPeriod, getComparisonRanges } from '@/domain/earnings/periods';
import { joinReports } from '@/domain/earnings/report';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { HISTORY_QUERY, MONTH_QUERY } from '@/runtime/earnings/earningsQueries';
import {
  useEarningsQuery,
  useEarningsReport,
  usePeriodReport,
  useRoundedReport,
} from './useEarnings';

function useAllTimeReport() {
  const month = useEarningsQuery(MONTH_QUERY);
  const history = useEarningsQuery(HISTORY_QUERY);
  const isCurrentMonth = fitsPeriod(month.exactReport, { name: 'month' }, useCurrentDay());
  const exactReport = useMemo(
    () => (isCurrentMonth ? joinReports(history.exactReport, month.exactReport) : null),
    [isCurrentMonth, history.exactReport, month.exactReport],
  );
  return { report: useRoundedReport(exactReport), error: month.error ?? history.error };
}

// The comparison is of the period as of today, so it does not apply to the report of an earlier day.
function useComparison(period, report) {
  const currentDay = useCurrentDay();
  const isCurrent = report && (period.offset < 0 || report.endDay === currentDay);
  const ranges = isCurrent ? getComparisonRanges(period, currentDay) : null;
  const { report: current } = useEarningsReport(ranges?.current ?? null);
  const { report: previous } = useEarningsReport(ranges?.previous ?? null);
  return useMemo(() => current && previous && { current, previous }, [current, previous]);
}

/**
 * Returns the dashboard's reports, which load and fail independently. `selected` is that of
 * `period`, and `comparison` has the two reports of its change once both are known.
 * @param {import('@/domain/earnings/periods').Period} period
 * @returns {Record<'recent' | 'month' | 'allTime' | 'selected', ReportResult> & { comparison: { current: Report, previous: Report } | null }}
 */
export function useEarningsDashboard(period) {
  // The order of these hooks is the order of the requests.
  const recent = usePeriodReport({ name: 'recent' });
  const month = usePeriodReport({ name: 'month' });
  const allTime = useAllTimeReport();
  const isAllTime = period.name === 'all';
  const periodResult = usePeriodReport(isAllTime ? DEFAULT_PERIOD : period);
  const selected = isAllTime ? allTime : periodResult;
  return { recent, month, allTime, selected, comparison: useComparison(period, selected.report) };
}
