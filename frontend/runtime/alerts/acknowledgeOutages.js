import { MutationObserver } from '@tanstack/react-query';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';

export const ACKNOWLEDGEMENT_MUTATION_KEY = ['acknowledgement'];
// A phone that a push has just woken can need a few seconds to connect.
const MAX_RETRY_COUNT = 2;

/**
 * Acknowledges open outages. The request's state, a failure included, is in the mutation cache, so
 * that every screen can show it.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {string[] | null} machineIds Null for every machine.
 * @returns {Promise<void>} Never rejects.
 */
export function acknowledgeOutages({ server, queryClient }, machineIds) {
  const fetchOutageIds = async () =>
    (await server.getProblems()).outages.map((outage) => outage.machineId);
  const observer = new MutationObserver(queryClient, {
    mutationKey: ACKNOWLEDGEMENT_MUTATION_KEY,
    mutationFn: async () =>
      server.acknowledgeIncidents({ machineIds: machineIds ?? (await fetchOutageIds()) }),
    retry: (retryCount, { code }) => code === 'unreachable' && retryCount < MAX_RETRY_COUNT,
    // The request stays pending until the outages show its result.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROBLEMS_QUERY_KEY }),
  });
  return observer.mutate(machineIds).catch(() => {});
}
