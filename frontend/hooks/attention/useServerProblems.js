import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/hooks/app/useRuntime';
import { useServerQueryOptions } from '@/hooks/app/useServerQueryOptions';
import { getProblemsQueryOptions } from '@/runtime/attention/problemsQuery';

/**
 * Returns the server's last answer to `GET /problems`, which is undefined without a registration.
 * @returns {{ problemList: import('@/services/api').components['schemas']['ProblemList'] | undefined, isRegistered: boolean, query: import('@tanstack/react-query').UseQueryResult }}
 */
export function useServerProblems() {
  const { isRegistered, options } = useServerQueryOptions();
  const query = useQuery({ ...options, ...getProblemsQueryOptions(useSession()) });
  return { problemList: isRegistered ? query.data : undefined, isRegistered, query };
}
