import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { refetchActiveQueries } from '@/runtime/app/refetchActiveQueries';
import { requestMarketplace } from '@/runtime/app/requestMarketplace';
import { useSession } from './useRuntime';

/**
 * @template Response
 * @typedef {object} MarketplaceQuery
 * @property {Response} [response] The last one that arrived.
 * @property {string} [fetchedAt]
 * @property {Error | null} error Of the last request.
 * @property {{ onPress: () => void, isBusy: boolean }} retry
 */

/**
 * Requests one of the marketplace's rate-limited endpoints while the caller's screen is focused.
 * @template Response
 * @param {object} options Further options go to `useQuery`.
 * @param {unknown[]} options.queryKey Starts with the name of the endpoint's queue and backoff.
 * @param {(marketplace: import('@rackyield/core').MarketplaceClient, keyedRequest: object) => Promise<Response>} options.sendRequest
 * @param {number} options.refreshIntervalMs
 * @param {boolean} [options.isEnabled]
 * @returns {MarketplaceQuery<Response>}
 */
export function useMarketplaceQuery({
  sendRequest,
  refreshIntervalMs,
  isEnabled = true,
  ...options
}) {
  const session = useSession();
  const isFocused = useIsFocused();
  const { marketplace, clock } = session.services;
  const [endpointName] = options.queryKey;
  const { data, error, isFetching } = useQuery({
    ...options,
    queryFn: ({ signal }) =>
      requestMarketplace(session, { endpointName, signal }, async (keyedRequest) => ({
        fetchedAt: clock.now().toISOString(),
        response: await sendRequest(marketplace, keyedRequest),
      })),
    enabled: isEnabled && isFocused,
    staleTime: refreshIntervalMs,
    refetchInterval: () => session.backoffs[endpointName].getRetryDelayMs() ?? refreshIntervalMs,
    refetchOnReconnect: true,
  });
  const onPress = () => refetchActiveQueries(session, { queryKey: options.queryKey });
  return { ...data, error, retry: { onPress, isBusy: isFetching } };
}
