/** @import { Report } from './report' */
import { getTrailingRange, isSameRange } from '@/domain/app/dayRange';
import { isZeroAmount, sumMoney } from './earnings';
import { isSameRefresh } from './freshness';
import { findFirstEarningDay, sumDays } from './report';

/**
 * Returns what the fleet has earned today. The month's report is preferred unless it is from an
 * earlier refresh, so that today cannot exceed a month to date of the same age.
 * @param {{ recent: Report | null, month: Report | null }} reports
 * @param {number} currentDay
 * @returns {{ amount: string, fetchedAt: string } | null} Null if neither report has today.
 */
export function getTodayEarnings({ recent, month }, currentDay) {
  const today = getTrailingRange(currentDay, 1);
  const readToday = (report) => {
    if (!report) return null;
    // The sums by day and by machine can differ by cents, which would show on the 1st.
    const amount = isSameRange(report, today) ? report.totals.total : sumDays(report, today);
    return amount && { amount, fetchedAt: report.fetchedAt };
  };
  const [fromMonth, fromRecent] = [month, recent].map(readToday);
  if (!fromMonth || !fromRecent) return fromMonth ?? fromRecent;
  const isMonthOlder =
    fromMonth.fetchedAt < fromRecent.fetchedAt &&
    !isSameRefresh(fromMonth.fetchedAt, fromRecent.fetchedAt);
  return isMonthOlder ? fromRecent : fromMonth;
}

/**
 * Returns the figures of the earnings widget. `today` belongs to the day `dayNumber`.
 * @param {import('./report').ExactReport} recent The 30-day report.
 * @returns {{ today: string, last30: string, balance: string | null, dayNumber: number, fetchedAt: string }}
 */
export function summarizeRecentEarnings(recent) {
  const { total, balance, endDay, fetchedAt } = recent;
  const today = sumDays(recent, getTrailingRange(endDay, 1));
  return { today, last30: sumMoney([total]), balance, dayNumber: endDay, fetchedAt };
}

/**
 * Reports whether the account is known to have earned nothing. An absent report is not zero.
 * @param {{ allTime: Report | null, recent: Report | null }} reports
 * @returns {boolean}
 */
export function hasNoEarnings({ allTime, recent }) {
  return [allTime, recent].every(
    (report) => report && isZeroAmount(report.totals.total) && findFirstEarningDay(report) === null,
  );
}
