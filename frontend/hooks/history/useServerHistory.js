import { SECOND_MS, UPTIME_SLOT_MS } from '@rackyield/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/hooks/app/useRuntime';
import { useServerQueryOptions } from '@/hooks/app/useServerQueryOptions';

// A response has up to 30 kB, and every stored one is read at launch.
const RETENTION = { keyPrefix: ['history'], maxCount: 16 };
// The first sample follows a registration within one poll.
const FIRST_SAMPLE_INTERVAL_MS = 15 * SECOND_MS;

function getRefreshIntervalMs({ state }) {
  const isEmpty = state.data?.history.series?.totalSamples.every((count) => count === null);
  return isEmpty ? FIRST_SAMPLE_INTERVAL_MS : UPTIME_SLOT_MS;
}

/**
 * Returns one machine's history, or the fleet's without `machineId`. The last response stays
 * readable offline. Nothing is returned or requested without a registration.
 * @param {{ range: import('@rackyield/core').HistoryRange, machineId?: string }} request
 * @returns {{ isRegistered: boolean, history?: object, fetchedAt?: string, hasFailed: boolean, retry: { onPress: () => void, isBusy: boolean } }}
 *   `history` is a `MachineHistory` or a `FleetHistory`.
 */
export function useServerHistory({ range, machineId }) {
  const { server, services } = useSession();
  const isFocused = useIsFocused();
  const { isRegistered, options } = useServerQueryOptions({ isEnabled: isFocused });
  const { data, isError, isFetching, refetch } = useQuery({
    ...options,
    queryKey: ['history', machineId ?? 'fleet', range],
    queryFn: async () => ({
      history: await server.getHistory({ range, machineId }),
      fetchedAt: services.clock.now().toISOString(),
    }),
    staleTime: getRefreshIntervalMs,
    refetchInterval: getRefreshIntervalMs,
    meta: { persist: true, retention: RETENTION },
  });
  return {
    ...(isRegistered && data),
    isRegistered,
    hasFailed: isRegistered && isError,
    retry: { onPress: () => refetch(), isBusy: isFetching },
  };
}
