import Banner from '@/components/ui/Banner';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { useFailedAcknowledgement } from '@/hooks/alerts/useAcknowledgement';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { acknowledgeOutages } from '@/runtime/alerts/acknowledgeOutages';

/** Says that the last acknowledgement did not reach the server, and offers to repeat it. */
export default function AcknowledgementBanner() {
  const failure = useFailedAcknowledgement();
  const session = useSession();
  const hasReminders = useStoreValue('alerts', ({ savedSettings }) =>
    Boolean(savedSettings?.reminderMinutes),
  );
  if (failure === null) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={hasReminders ? 'Reminders were not stopped' : '“I’m on it” was not sent'}
      message={describeAlertFailure(failure.error)}
      action={{ label: 'Retry', onPress: () => acknowledgeOutages(session, failure.machineIds) }}
    />
  );
}
