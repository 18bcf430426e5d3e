import { MINUTE_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useFleetFailure, useFleetRefresh } from '@/hooks/fleet/useFleet';
import { useStoreValue } from '@/hooks/app/useRuntime';

/** Says why cached machines are out of date, and since when. Renders nothing while they are not. */
export default function RefreshFailureBanner() {
  const navigation = useNavigation();
  const failure = useFleetFailure();
  const refresh = useFleetRefresh();
  const fetchedAt = useStoreValue('fleet', (fleet) => fleet.fetchedAt);
  const currentTime = useCurrentTime(MINUTE_MS);
  if (!failure || !fetchedAt) return null;
  return (
    <Banner
      tone="warning"
      icon={failure.icon}
      title={failure.title}
      message={`Last updated ${formatLocalDateTime(fetchedAt, currentTime)}`}
      action={
        failure.needsNewKey
          ? { label: 'Replace key', onPress: () => navigation.navigate('ReplaceKey') }
          : { label: 'Retry', onPress: refresh.run, isBusy: refresh.isPending }
      }
    />
  );
}
