import { SECOND_MS } from '@rackyield/core';
import { useQuery } from '@tanstack/react-query';
import { createProblemSelector } from '@/domain/attention/problems';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { useAction } from '@/hooks/app/useAction';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { useServerQuery } from '@/hooks/app/useServerQuery';

const PROBLEMS_QUERY_KEY = ['problems'];
// The server's default polling interval.
const FRESH_DURATION_MS = 30 * SECOND_MS;

// One selector per runtime, so that every caller shares one evaluation of the rules.
const selectorsByRuntime = new WeakMap();

function getProblemSelector(runtime) {
  if (!selectorsByRuntime.has(runtime)) {
    selectorsByRuntime.set(runtime, createProblemSelector(runtime.services.clock));
  }
  return selectorsByRuntime.get(runtime);
}

function useServerProblems() {
  const { isRegistered, refreshIntervalMs, notificationServer, getToken } = useServerQuery();
  const query = useQuery({
    queryKey: PROBLEMS_QUERY_KEY,
    queryFn: async () => (await notificationServer.getProblems(getToken())).problems,
    enabled: isRegistered,
    staleTime: FRESH_DURATION_MS,
    refetchInterval: refreshIntervalMs,
    refetchOnReconnect: true,
    meta: { persist: true },
  });
  return { isRegistered, query };
}

/**
 * Returns the live machines' problems, by severity and then by revenue at risk. The caller renders
 * again only when the problems change.
 * @returns {import('@/domain/attention/problems').RankedProblem[]}
 */
export function useProblems() {
  const selectProblems = getProblemSelector(useRuntime());
  const tempThresholdC = useTemperatureThreshold();
  const { isRegistered, query } = useServerProblems();
  const serverProblems = isRegistered ? query.data : undefined;
  return useStoreValue('fleet', ({ machines, fetchedAt }) =>
    selectProblems({ machines, fetchedAt, serverProblems, tempThresholdC }),
  );
}

/**
 * Returns whether the problems that only the server can find are current.
 * @returns {'current' | 'notRegistered' | 'failed'}
 */
export function useServerProblemStatus() {
  const { isRegistered, query } = useServerProblems();
  if (!isRegistered) return 'notRegistered';
  return query.isError ? 'failed' : 'current';
}

/** Returns the action that refreshes the fleet and the server's problems. */
export function useProblemRefresh() {
  const runtime = useRuntime();
  return useAction(() =>
    Promise.all([
      refreshFleet(runtime),
      runtime.queryClient.refetchQueries({ queryKey: PROBLEMS_QUERY_KEY, type: 'active' }),
    ]),
  );
}
