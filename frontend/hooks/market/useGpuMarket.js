import { MINUTE_MS } from '@rackyield/core';
import { useQuery } from '@tanstack/react-query';
import { findGpuMarket } from '@/domain/market/market';
import { useSession } from '@/hooks/app/useRuntime';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Returns the marketplace's published figures for a GPU model, from one request that serves the
 * whole fleet.
 * @param {string | null} gpuName
 * @returns {import('@rackyield/core').GpuMarket | undefined} Undefined while loading, after a
 *   failure and for an unknown model.
 */
export function useGpuMarket(gpuName) {
  const { services, backoffs, apiKey, signal } = useSession();
  const { data: markets, isSuccess } = useQuery({
    queryKey: ['marketMetrics'],
    queryFn: () => {
      // The session's signal lets the request outlive the screen, so the next machine reuses it.
      const request = services.marketplace.fetchMarketMetrics({ apiKey, signal });
      return backoffs.market.recordOutcome(request, signal);
    },
    enabled: () => gpuName !== null && backoffs.market.allowsRequest(),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return isSuccess ? findGpuMarket(markets, gpuName) : undefined;
}
