import { summarizeRecentEarnings } from '@/domain/earnings/summary';
import { useEarningsQuery } from '@/hooks/earnings/useEarnings';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { buildWidgetSnapshot } from '@/widgets/snapshot';

const selectState = (state) => state;

/**
 * Returns the snapshot that the widgets draw, and refreshes its earnings while the screen is open.
 * @returns {import('@/widgets/snapshot').WidgetSnapshot}
 */
export function useWidgetSnapshot() {
  const { exactReport: recent } = useEarningsQuery(RECENT_QUERY);
  return buildWidgetSnapshot({
    credential: useStoreValue('credential', selectState),
    plan: useStoreValue('plan', selectState),
    alerts: useStoreValue('alerts', selectState),
    fleet: useStoreValue('fleet', selectState),
    earnings: recent ? summarizeRecentEarnings(recent) : null,
  });
}
