import { MINUTE_MS } from '@rackyield/core';
import { useQuery } from '@tanstack/react-query';
import { findGpuMarket } from '@/domain/market/market';
import { useSession } from '@/hooks/app/useRuntime';
import { MARKET_QUERY_KEY } from '@/runtime/market/marketQuery';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Returns the query of the marketplace's published figures for every GPU model.
 * @param {{ isEnabled: boolean }} options
 * @returns {import('@tanstack/react-query').UseQueryResult<import('@rackyield/core').GpuMarket[]>}
 */
export function useMarketQuery({ isEnabled }) {
  const { services, backoffs, apiKey, signal } = useSession();
  const { allowsRequest } = backoffs.market;
  return useQuery({
    queryKey: MARKET_QUERY_KEY,
    queryFn: () => {
      // The session's signal lets the request outlive the screen, so the next machine reuses it.
      const request = services.marketplace.fetchMarketMetrics({ apiKey, signal });
      return backoffs.market.recordOutcome(request, signal);
    },
    enabled: isEnabled,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: () => backoffs.market.getRetryDelayMs() ?? REFRESH_INTERVAL_MS,
    retryOnMount: allowsRequest(),
    refetchOnMount: allowsRequest,
    refetchOnWindowFocus: allowsRequest,
    refetchOnReconnect: allowsRequest,
  });
}

/**
 * Returns the marketplace's published figures for a GPU model, from one request that serves the
 * whole fleet.
 * @param {string | null} gpuName
 * @returns {import('@rackyield/core').GpuMarket | undefined} Undefined while loading, after a
 *   failure and for an unknown model.
 */
export function useGpuMarket(gpuName) {
  const { data: markets, isSuccess } = useMarketQuery({ isEnabled: gpuName !== null });
  return isSuccess ? findGpuMarket(markets, gpuName) : undefined;
}
