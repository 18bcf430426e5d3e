import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Returns whether urgent pushes sound while the phone is set not to disturb, read again at each
 * resume. On iOS they are `timeSensitive`; on Android the user has `allowed` or `blocked` that.
 * @returns {'timeSensitive' | 'allowed' | 'blocked' | 'none'} `none` while it is unknown, and while
 *   notifications are denied.
 */
export function useUrgentAlertAccess() {
  const { pushGateway } = useRuntime().services;
  const { permission } = useNotificationPermission();
  const { data: access = 'none' } = useQuery({
    queryKey: ['urgentAlertAccess'],
    queryFn: () => pushGateway.getUrgentAlertAccess(),
    refetchOnWindowFocus: 'always',
  });
  if (permission === 'denied') return 'none';
  return access === 'unsupported' ? 'timeSensitive' : access;
}
