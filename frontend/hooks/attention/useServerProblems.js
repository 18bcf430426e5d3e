import { SECOND_MS } from '@rackyield/core';
import { useQuery } from '@tanstack/react-query';
import { useServerQuery } from '@/hooks/app/useServerQuery';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';

// The server's default polling interval.
const FRESH_DURATION_MS = 30 * SECOND_MS;

/**
 * Returns the server's last answer to `GET /problems`, which is undefined without a registration.
 * @returns {{ problemList: import('@/services/api').components['schemas']['ProblemList'] | undefined, isRegistered: boolean, query: import('@tanstack/react-query').UseQueryResult }}
 */
export function useServerProblems() {
  const { isRegistered, refreshIntervalMs, server } = useServerQuery();
  const query = useQuery({
    queryKey: PROBLEMS_QUERY_KEY,
    queryFn: () => server.getProblems(),
    enabled: isRegistered,
    staleTime: FRESH_DURATION_MS,
    refetchInterval: refreshIntervalMs,
    refetchOnReconnect: true,
    meta: { persist: true },
  });
  return { problemList: isRegistered ? query.data : undefined, isRegistered, query };
}
