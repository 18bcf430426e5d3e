import { useAction } from '@/hooks/app/useAction';
import { useSession } from '@/hooks/app/useRuntime';
import { refetchActiveQueries } from '@/runtime/app/refetchActiveQueries';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { refreshVisibleEarnings } from '@/runtime/earnings/earningsRefresh';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';

/**
 * Returns the action that refreshes the machine list and the open section of Machine Detail. The
 * other sections are not mounted, so they cost no request.
 * @param {string} machineId
 */
export function useMachineRefresh(machineId) {
  const session = useSession();
  const overviewQueryKeys = [
    ['contracts', machineId],
    ['serverUptime'],
    ['events', 'list', machineId],
    PROBLEMS_QUERY_KEY,
  ];
  return useAction(() =>
    Promise.all([
      refreshFleet(session),
      // It includes the history and the market's prices.
      refreshVisibleEarnings(session),
      ...overviewQueryKeys.map((queryKey) => refetchActiveQueries(session, { queryKey })),
    ]),
  );
}
