import { getCompleteDaysRange } from '@/domain/app/dayRange';
import { getRemainingLifetimeMs } from '@/domain/earnings/freshness';
import { sumDays } from '@/domain/earnings/report';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useSession } from '@/hooks/app/useRuntime';
import { getEarningsIntervalMs, RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { useEarningsQuery, useIsBillingScopeMissing } from './useEarnings';

/**
 * Returns what the fleet earned yesterday. It reads the 30-day report, so that the dashboard and the
 * widget need no request of their own, and requests it only while yesterday's amount can change.
 * @param {{ isEnabled: boolean }} options A disabled hook returns only what is cached.
 * @returns {{ amount: string | null, hasFailed: boolean }} Without either it is loading.
 */
export function useYesterdayEarnings({ isEnabled }) {
  const session = useSession();
  const currentDay = useCurrentDay();
  const isScopeMissing = useIsBillingScopeMissing();
  const yesterday = getCompleteDaysRange(currentDay, 1);

  function needsRequest(report) {
    if (!isEnabled || isScopeMissing) return false;
    if (report?.endDay !== currentDay) return true;
    const currentTime = session.services.clock.now();
    const options = { currentTime, intervalMs: getEarningsIntervalMs(session) };
    return getRemainingLifetimeMs({ ...yesterday, fetchedAt: report.fetchedAt }, options) === 0;
  }

  const { exactReport, error } = useEarningsQuery(RECENT_QUERY, { needsRequest });
  const isUsable = !isScopeMissing && exactReport?.endDay === currentDay;
  return {
    amount: isUsable ? sumDays(exactReport, yesterday) : null,
    hasFailed: isScopeMissing || error !== null,
  };
}
