import { getHistoryAxis, HOUR_MS } from '@rackyield/core';
import { useShallow } from 'zustand/react/shallow';
import { MARKET_STEP_MS } from '@/domain/market/marketHistory';
import { useMarketplaceQuery } from '@/hooks/app/useMarketplaceQuery';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';

const RETENTION = { keyPrefix: ['marketHistory'], maxCount: Object.keys(MARKET_STEP_MS).length };

function selectGpuNames({ machines }) {
  return [...new Set(machines?.flatMap(({ gpuName }) => gpuName ?? []))].sort();
}

/**
 * Returns the marketplace's past figures for the fleet's GPU models, from one request for all.
 * @param {import('@rackyield/core').HistoryRange} range
 * @param {{ isEnabled?: boolean }} [options]
 * @returns {import('@/hooks/app/useMarketplaceQuery').MarketplaceQuery<import('@rackyield/core').GpuMarketHistory[]>}
 */
export function useMarketHistory(range, { isEnabled = true } = {}) {
  const { clock } = useRuntime().services;
  const gpuNames = useStoreValue('fleet', useShallow(selectGpuNames));
  return useMarketplaceQuery({
    queryKey: ['marketHistory', range, gpuNames],
    sendRequest: (marketplace, keyedRequest) =>
      marketplace.fetchMarketHistory({
        ...keyedRequest,
        gpuNames,
        startMs: Date.parse(getHistoryAxis({ range, currentTime: clock.now() }).startsAt),
        endMs: clock.now().getTime(),
        stepMs: MARKET_STEP_MS[range],
      }),
    isEnabled: isEnabled && gpuNames.length > 0,
    refreshIntervalMs: HOUR_MS,
    meta: { persist: true, retention: RETENTION },
  });
}
