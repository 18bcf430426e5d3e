/**
 * @import { Report } from '@/domain/earnings/report'
 * @import { ReportResult } from './useEarnings'
 */
import { useMemo } from 'react';
import { DEFAULT_PERIOD, getComparisonRanges } from '@/domain/earnings/periods';
import { joinReports, roundReportTotal } from '@/domain/earnings/report';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { HISTORY_QUERY } from '@/runtime/earnings/earningsQueries';
import {
  useEarningsQuery,
  useEarningsReport,
  useExactPeriodReport,
  useRoundedReport,
} from './useEarnings';

function useExactAllTimeReport(month) {
  const history = useEarningsQuery(HISTORY_QUERY);
  const exactReport = useMemo(
    () => joinReports(history.exactReport, month.exactReport),
    [history.exactReport, month.exactReport],
  );
  return { exactReport, error: month.error ?? history.error };
}

function roundResultTotal({ exactReport, error }) {
  return { report: exactReport && roundReportTotal(exactReport), error };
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
 * `period`, and `comparison` has the two reports of its change once both are known. The other three
 * have no rows by machine.
 * @param {import('@/domain/earnings/periods').Period} period
 * @returns {Record<'recent' | 'month' | 'allTime' | 'selected', ReportResult> & { comparison: { current: Report, previous: Report } | null }}
 */
export function useEarningsDashboard(period) {
  // The order of these hooks is the order of the requests.
  const recent = useExactPeriodReport({ name: 'recent' });
  const month = useExactPeriodReport({ name: 'month' });
  const allTime = useExactAllTimeReport(month);
  const isAllTime = period.name === 'all';
  const periodResult = useExactPeriodReport(isAllTime ? DEFAULT_PERIOD : period);
  const { exactReport, error } = isAllTime ? allTime : periodResult;
  const report = useRoundedReport(exactReport);
  return {
    recent: roundResultTotal(recent),
    month: roundResultTotal(month),
    allTime: roundResultTotal(allTime),
    selected: { report, error },
    comparison: useComparison(period, report),
  };
}
