import { MINUTE_MS } from '@rackyield/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  getUptimeQueryKey,
  importServerUptime,
  readUptimeMonth,
} from '@/runtime/uptime/uptimeHistory';
import { useSession } from '@/hooks/app/useRuntime';
import { useServerQueryOptions } from '@/hooks/app/useServerQueryOptions';

const SERVER_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
// A month of 600 machines takes megabytes of heap, and storage can supply it again.
const UNUSED_MONTH_RETENTION_MS = MINUTE_MS;

/**
 * Returns a month's stored uptime records, and updates them from the server while registered. A
 * server failure leaves the stored records in use. Both update only while the caller's screen is
 * focused.
 * @param {string} month
 * @param {string} [machineId] Limits the server request to one machine.
 * @returns {{ monthRecords?: import('@/domain/uptime/uptime').MonthRecords, hasFailed: boolean, retry: () => void }}
 *   `monthRecords` is undefined until a read of storage succeeds, and `hasFailed` says that it did not.
 */
export function useUptimeMonth(month, machineId) {
  const session = useSession();
  const isFocused = useIsFocused();
  const { options } = useServerQueryOptions({ isEnabled: isFocused });
  useQuery({
    ...options,
    queryKey: ['serverUptime', month, machineId],
    queryFn: () => importServerUptime(session, { month, machineId }).then(() => null),
    staleTime: SERVER_REFRESH_INTERVAL_MS,
    refetchInterval: SERVER_REFRESH_INTERVAL_MS,
  });
  const { data, isLoadingError, refetch } = useQuery({
    queryKey: getUptimeQueryKey(month),
    queryFn: () => readUptimeMonth(session, month),
    enabled: isFocused,
    staleTime: Infinity,
    gcTime: UNUSED_MONTH_RETENTION_MS,
    structuralSharing: false,
  });
  return { monthRecords: data, hasFailed: isLoadingError, retry: refetch };
}
