import { useState } from 'react';
import AppText from '@/components/ui/AppText';
import Dialog from '@/components/ui/Dialog';
import TextButton from '@/components/ui/TextButton';
import { useSession } from '@/hooks/app/useRuntime';
import { stopChecking } from '@/runtime/alerts/stopChecking';

/**
 * Offers to delete the registration, and says that it stays when every alert is off.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function MonitoringNote({ form }) {
  const session = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmStop() {
    setIsDialogOpen(false);
    form.discardEdits();
    stopChecking(session);
  }

  return (
    <>
      {!form.hasEnabledAlert && (
        <AppText variant="caption" isCentered>
          With every alert off you get none, but Rackyield still checks your machines for Activity
          and uptime.
        </AppText>
      )}
      <TextButton
        label="Stop checking my machines"
        color="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="danger"
          title="Stop checking your machines?"
          message="This stops alerts and deletes your API key from the alert server. Your alert settings, Activity and uptime history are deleted there and on this phone. You stay signed in."
          confirmButton={{ label: 'Stop checking', variant: 'danger', onPress: confirmStop }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
