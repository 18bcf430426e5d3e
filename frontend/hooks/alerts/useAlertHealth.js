import { MINUTE_MS } from '@rackyield/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getAlertHealth } from '@/domain/alerts/alertHealth';
import { REGISTRATION_STATUS_QUERY_KEY } from '@/runtime/alerts/registration';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useNotificationPermission } from './useNotificationPermission';
import { useDemoMode, useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Returns whether alerts are working.
 * @returns {import('@/domain/alerts/alertHealth').AlertHealth}
 */
export function useAlertHealth() {
  const { savedSettings, isRegistered } = useStoreValue('alerts', (alerts) => alerts);
  const { permission } = useNotificationPermission();
  const { isDemo } = useDemoMode();
  return getAlertHealth({
    savedSettings: useIsPremium() ? savedSettings : null,
    isRegistered,
    // Android can report a revoked permission as undetermined. Demo Mode has not asked yet.
    isPermissionMissing: permission === 'denied' || (permission === 'undetermined' && !isDemo),
    status: useQuery({ queryKey: REGISTRATION_STATUS_QUERY_KEY, queryFn: skipToken }).data,
    fleetFetchedAt: useStoreValue('fleet', (fleet) => fleet.fetchedAt),
    currentTime: useCurrentTime(MINUTE_MS),
  });
}
