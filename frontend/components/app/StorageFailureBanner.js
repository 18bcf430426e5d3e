import Banner from '@/components/ui/Banner';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { retryFailedWrites } from '@/stores/loadStores';

/** Reports a write that storage refused. Renders nothing until one fails. */
export default function StorageFailureBanner() {
  const { stores } = useRuntime();
  if (!useStoreValue('device', (device) => device.hasFailedWrite)) return null;
  return (
    <Banner
      tone="warning"
      icon="save"
      title="A change could not be saved"
      message="Free up storage on this phone, then retry. What was saved before is safe."
      action={{ label: 'Retry', onPress: () => retryFailedWrites(stores) }}
    />
  );
}
