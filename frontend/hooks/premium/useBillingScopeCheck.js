import { useQuery } from '@tanstack/react-query';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { fetchReport } from '@/runtime/earnings/earningsRequests';

/**
 * Returns whether the key can read earnings, or null while that is unknown. The free plan requests
 * no earnings, so this sends one request and discards its figures.
 * @returns {boolean | null}
 */
export function useBillingScopeCheck() {
  const session = useSession();
  const currentDay = useCurrentDay();
  const hasBillingScope = useStoreValue('credential', (credential) => credential.hasBillingScope);
  const range = { startDay: currentDay, endDay: currentDay };
  useQuery({
    queryKey: ['billingScopeCheck'],
    queryFn: ({ signal }) => fetchReport(session, { range, signal }).then(() => null),
    enabled: hasBillingScope === null,
    refetchOnReconnect: true,
  });
  return hasBillingScope;
}
