import { SECOND_MS } from '@rackyield/core';

// The server's default polling interval.
const FRESH_DURATION_MS = 30 * SECOND_MS;

/** Its data is the whole response of `GET /problems`. */
export const PROBLEMS_QUERY_KEY = ['problems'];

/**
 * Returns the options that every request for the server's problems shares.
 * @param {import('@/runtime/auth/createSession').Session} session
 */
export function getProblemsQueryOptions({ server }) {
  return {
    queryKey: PROBLEMS_QUERY_KEY,
    queryFn: () => server.getProblems(),
    staleTime: FRESH_DURATION_MS,
    meta: { persist: true },
  };
}
