import { MINUTE_MS } from '@rackyield/core';
import { useMemo, useState } from 'react';
import { listCauses } from '@/domain/attention/causes';
import { listCoverageGaps } from '@/domain/attention/coverage';
import { createProblemSelector } from '@/domain/attention/problems';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useIsPremium, useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { useFleet, useFleetFailure, useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { useMarketQuery } from '@/hooks/market/useGpuMarket';
import { useSites } from '@/hooks/sites/useSites';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { useServerProblems } from './useServerProblems';

/**
 * Returns the live machines' problems. The caller renders again only when they change.
 * @returns {import('@rackyield/core').Problem[]}
 */
export function useProblems() {
  const { clock } = useSession().services;
  const [selectProblems] = useState(() => createProblemSelector(clock));
  const isPremium = useIsPremium();
  const { data: markets } = useMarketQuery({ isEnabled: isPremium });
  const inputs = {
    tempThresholdC: useTemperatureThreshold(),
    serverProblems: useServerProblems().problemList?.problems,
    markets: isPremium ? markets : undefined,
    readReportTimes: useStoreValue('readReports', (readReports) => readReports.byMachineId),
  };
  return useStoreValue('fleet', ({ machines, fetchedAt }) =>
    selectProblems({ ...inputs, machines, fetchedAt }),
  );
}

/**
 * Returns the entries of Needs attention, worst first.
 * @returns {import('@/domain/attention/causes').Cause[]}
 */
export function useCauses() {
  const problems = useProblems();
  const fleet = useFleet();
  const sites = useSites();
  return useMemo(
    () => listCauses({ problems, machines: getLiveMachines(fleet), sites }),
    [problems, fleet, sites],
  );
}

/**
 * Returns the reasons why the list of problems can be incomplete.
 * @returns {import('@/domain/attention/coverage').CoverageGap[]}
 */
export function useCoverageGaps() {
  const isPremium = useIsPremium();
  const { isRegistered, query: serverQuery } = useServerProblems();
  return listCoverageGaps({
    machines: useFleet(),
    isFleetOutdated: useFleetFailure() !== null,
    isPremium,
    isRegistered,
    serverQuery,
    marketQuery: useMarketQuery({ isEnabled: isPremium }),
    currentTime: useCurrentTime(MINUTE_MS),
  });
}

/** Returns the action that refreshes the fleet, the server's problems and failed market prices. */
export function useProblemRefresh() {
  const session = useSession();
  const marketQuery = useMarketQuery({ isEnabled: useIsPremium() });
  return useAction(() =>
    Promise.all([
      refreshFleet(session),
      session.queryClient.refetchQueries({ queryKey: PROBLEMS_QUERY_KEY, type: 'active' }),
      marketQuery.isError &&
        !session.backoffs.market.isRetryAfterPending() &&
        marketQuery.refetch(),
    ]),
  );
}
