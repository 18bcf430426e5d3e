import { summarizeRecentEarnings } from '@/domain/earnings/summary';
import { useEarningsQuery } from '@/hooks/earnings/useEarnings';
import { useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';
import { useServerProblems } from '@/hooks/attention/useServerProblems';
import { useMarketQuery } from '@/hooks/market/useGpuMarket';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { buildWidgetSnapshot } from '@/widgets/snapshot';

const selectState = (state) => state;

/**
 * Returns the snapshot that the widgets draw, and refreshes its inputs while the screen is open.
 * @param {Date} currentTime
 * @returns {import('@/widgets/snapshot').WidgetSnapshot}
 */
export function useWidgetSnapshot(currentTime) {
  const { exactReport: recent } = useEarningsQuery(RECENT_QUERY);
  const { problemList } = useServerProblems();
  const { data: markets } = useMarketQuery({ isEnabled: useIsPremium() });
  const states = {
    credential: useStoreValue('credential', selectState),
    plan: useStoreValue('plan', selectState),
    alerts: useStoreValue('alerts', selectState),
    fleet: useStoreValue('fleet', selectState),
    sites: useStoreValue('sites', selectState),
    readReports: useStoreValue('readReports', selectState),
  };
  const earnings = recent ? summarizeRecentEarnings(recent) : null;
  return buildWidgetSnapshot(states, { earnings, problemList, markets, currentTime });
}
