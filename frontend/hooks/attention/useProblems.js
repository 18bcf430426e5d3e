import { useState } from 'react';
import { createProblemSelector } from '@/domain/attention/problems';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { useAction } from '@/hooks/app/useAction';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { useServerProblems } from './useServerProblems';

/**
 * Returns the live machines' problems, by severity and then by revenue at risk. The caller renders
 * again only when the problems change.
 * @returns {import('@/domain/attention/problems').RankedProblem[]}
 */
export function useProblems() {
  const { clock } = useSession().services;
  const [selectProblems] = useState(() => createProblemSelector(clock));
  const tempThresholdC = useTemperatureThreshold();
  const serverProblems = useServerProblems().problemList?.problems;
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
  const session = useSession();
  return useAction(() =>
    Promise.all([
      refreshFleet(session),
      session.queryClient.refetchQueries({ queryKey: PROBLEMS_QUERY_KEY, type: 'active' }),
    ]),
  );
}
