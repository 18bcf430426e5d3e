/**
 * Requests the matching queries that are on screen again, at the user's request. That ends the
 * backoff of the endpoint that the key starts with, unless `Retry-After` is pending.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {import('@tanstack/react-query').QueryFilters & { queryKey: unknown[] }} filters
 * @returns {Promise<void>} Resolves when the requests have an outcome.
 */
export function refetchActiveQueries({ queryClient, backoffs }, filters) {
  backoffs[filters.queryKey[0]]?.reset();
  return queryClient.refetchQueries({ type: 'active', ...filters }, { cancelRefetch: false });
}
