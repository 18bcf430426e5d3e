import { MINUTE_MS } from '@rackyield/core';
import { useSession, useStoreValue } from './useRuntime';

/**
 * Returns what a query of the notification server needs. Enable it only while `isRegistered`.
 * @returns {{ isRegistered: boolean, refreshIntervalMs: number, server: import('@/runtime/auth/createSession').Session['server'] }}
 */
export function useServerQuery() {
  const { server, refreshIntervalMs } = useSession();
  const isRegistered = useStoreValue('alerts', (alerts) => alerts.isRegistered);
  const refreshMinutes = useStoreValue('preferences', (preferences) => preferences.refreshMinutes);
  return {
    isRegistered,
    refreshIntervalMs: refreshIntervalMs ?? refreshMinutes * MINUTE_MS,
    server,
  };
}
