import { getHistoryAxis, HOUR_MS } from '@rackyield/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { MARKET_STEP_MS } from '@/domain/market/marketHistory';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';

const REFRESH_INTERVAL_MS = HOUR_MS;

function selectGpuNames({ machines }) {
  return [...new Set(machines?.flatMap(({ gpuName }) => gpuName ?? []))].sort();
}

function requestMarketHistory(session, { range, gpuNames }) {
  const { services, apiKey, signal, backoffs, requestQueues } = session;
  const backoff = backoffs.marketHistory;
  async function send() {
    const currentTime = services.clock.now();
    const request = services.marketplace.fetchMarketHistory({
      apiKey,
      signal,
      gpuNames,
      startMs: Date.parse(getHistoryAxis({ range, currentTime }).startsAt),
      endMs: currentTime.getTime(),
      stepMs: MARKET_STEP_MS[range],
    });
    const markets = await backoff.recordOutcome(request, signal);
    return { markets, fetchedAt: currentTime.toISOString() };
  }
  function assertAllowed() {
    if (!backoff.allowsRequest()) throw backoff.getLastError();
  }
  return requestQueues.marketHistory({ send, assertAllowed, signal });
}

/**
 * Returns the marketplace's past figures for the fleet's GPU models, from one request for all.
 * @param {import('@rackyield/core').HistoryRange} range
 * @returns {{ markets?: import('@rackyield/core').GpuMarketHistory[], fetchedAt?: string, error: Error | null, retry: { onPress: () => void, isBusy: boolean } }}
 */
export function useMarketHistory(range) {
  const session = useSession();
  const isFocused = useIsFocused();
  const gpuNames = useStoreValue('fleet', useShallow(selectGpuNames));
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['marketHistory', range, gpuNames],
    queryFn: () => requestMarketHistory(session, { range, gpuNames }),
    enabled: isFocused && gpuNames.length > 0,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      (state.error && session.backoffs.marketHistory.getRetryDelayMs()) ?? REFRESH_INTERVAL_MS,
    refetchOnReconnect: true,
    meta: { persist: true, maxStoredCount: Object.keys(MARKET_STEP_MS).length },
  });
  return { ...data, error, retry: { onPress: () => refetch(), isBusy: isFetching } };
}
