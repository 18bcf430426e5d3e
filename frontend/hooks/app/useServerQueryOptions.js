import { MINUTE_MS } from '@rackyield/core';
import { useSession, useStoreValue } from './useRuntime';

/**
 * Returns the options that every query of the notification server starts from: it runs only while
 * the phone is registered, and refreshes at the user's interval and on reconnect.
 * @param {{ isEnabled?: boolean }} [conditions]
 * @returns {{ isRegistered: boolean, options: { enabled: boolean, refetchInterval: number, refetchOnReconnect: true } }}
 */
export function useServerQueryOptions({ isEnabled = true } = {}) {
  const { refreshIntervalMs } = useSession();
  const isRegistered = useStoreValue('alerts', (alerts) => alerts.isRegistered);
  const refreshMinutes = useStoreValue('preferences', (preferences) => preferences.refreshMinutes);
  const options = {
    enabled: isRegistered && isEnabled,
    refetchInterval: refreshIntervalMs ?? refreshMinutes * MINUTE_MS,
    refetchOnReconnect: true,
  };
  return { isRegistered, options };
}
