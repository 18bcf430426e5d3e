import Banner from '@/components/ui/Banner';
import { useRuntime, useStoreValue } from '@/hooks/useRuntime';

/** Reports a write that storage refused. Renders nothing until one fails. */
export default function StorageFailureBanner() {
  const { stores } = useRuntime();
  if (!useStoreValue('device', (device) => device.hasFailedWrite)) return null;
  return (
    <Banner
      tone="warning"
      icon="save"
      title="A change could not be saved"
      message="Free up storage on this phone. What was saved before is safe."
      action={{ label: 'OK', onPress: () => stores.device.setState({ hasFailedWrite: false }) }}
    />
  );
}
