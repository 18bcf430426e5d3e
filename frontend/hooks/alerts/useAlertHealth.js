import { MINUTE_MS } from '@rackyield/core';
import { useStore } from 'zustand';
import { getAlertHealth } from '@/domain/alerts/alertHealth';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useNotificationPermission } from './useNotificationPermission';
import { useDemoMode, useIsPremium, useSession, useStoreValue } from '@/hooks/app/useRuntime';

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
    status: useStore(useSession().registration.statusStore),
    currentTime: useCurrentTime(MINUTE_MS),
  });
}
