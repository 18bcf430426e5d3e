import { useState } from 'react';
import Dialog from '@/components/ui/Dialog';
import TextButton from '@/components/ui/TextButton';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';
import { stopChecking } from '@/runtime/alerts/stopChecking';

/**
 * Erases the registration and its history, after confirmation. The history outlasts a lapse and a
 * change of account, so this renders for as long as either exists.
 * @param {{ onStop?: () => void }} props
 */
export default function StopCheckingButton({ onStop }) {
  const session = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasServerData = useStoreValue(
    'alerts',
    (alerts) => alerts.savedSettings !== null || alerts.hasServerHistory,
  );
  if (!hasServerData) return null;

  function confirmStop() {
    setIsDialogOpen(false);
    onStop?.();
    stopChecking(session);
  }

  return (
    <>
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
