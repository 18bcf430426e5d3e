import { useState } from 'react';
import AppText from '@/components/ui/AppText';
import Dialog from '@/components/ui/Dialog';
import TextButton from '@/components/ui/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { stopMonitoring } from '@/runtime/registration';

/**
 * Says what the server does with the key before the first save and with every alert off, and
 * offers to delete the registration in the second case.
 * @param {{ form: import('@/hooks/useAlertForm').AlertForm }} props
 */
export default function MonitoringNote({ form }) {
  const runtime = useRuntime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (form.isSetUp && form.hasEnabledAlert) return null;

  function confirmStop() {
    setIsDialogOpen(false);
    form.discardEdits();
    stopMonitoring(runtime);
  }

  return (
    <>
      <AppText variant="caption" isCentered>
        {form.isSetUp
          ? 'With every alert off you get none, but Rackyield still checks your machines for Activity and uptime.'
          : 'Saving sends your API key to Rackyield’s alert server, which keeps it encrypted and uses it to check your machines.'}
      </AppText>
      {form.isSetUp && (
        <TextButton
          label="Stop checking my machines"
          color="danger"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="danger"
          title="Stop checking your machines?"
          message="This deletes this phone’s API key, alert settings and Activity history from the alert server. You stay signed in."
          confirmButton={{ label: 'Stop checking', variant: 'danger', onPress: confirmStop }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
