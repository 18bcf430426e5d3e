import { MINUTE_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { OFFLINE_FAILURE } from '@/domain/app/marketplaceFailure';
import { describeBillingError } from '@/domain/earnings/earningsFailure';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useEarningsRefresh } from '@/hooks/earnings/useEarnings';
import { useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Says why earnings or payouts are missing or out of date. Renders nothing while they are not.
 * @param {{ error: import('@rackyield/core').MarketplaceError | null, fetchedAt?: string }} props
 *   `fetchedAt` is that of the cached figures on screen.
 */
export default function EarningsFailureBanner({ error, fetchedAt }) {
  const navigation = useNavigation();
  const refresh = useEarningsRefresh();
  const currentTime = useCurrentTime(MINUTE_MS);
  const isConnected = useStoreValue('device', (device) => device.isConnected);
  if (isConnected && !error) return null;
  const { icon, title, message, needsNewKey } = isConnected
    ? describeBillingError(error)
    : OFFLINE_FAILURE;
  const retryAction = { label: 'Retry', onPress: refresh.run, isBusy: refresh.isPending };
  const replaceKeyAction = {
    label: 'Replace key',
    onPress: () => navigation.navigate('ReplaceKey'),
  };
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message={fetchedAt ? `Last updated ${formatLocalDateTime(fetchedAt, currentTime)}` : message}
      action={needsNewKey ? replaceKeyAction : retryAction}
    />
  );
}
