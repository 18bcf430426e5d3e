import { useState } from 'react';
import TextButton from '@/components/ui/TextButton';
import { useStoreValue } from '@/hooks/app/useRuntime';
import DeleteDataDialog from './DeleteDataDialog';

/** Offers to delete what an earlier key left. Renders nothing if it left nothing. */
export default function EarlierDataButton() {
  const hasEndedKey = useStoreValue('credential', (credential) => credential.endReason !== null);
  const hasMachines = useStoreValue('order', (order) => order.machineIds.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasEndedKey && !hasMachines) return null;
  return (
    <>
      <TextButton
        label="Delete the earlier account’s data"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDataDialog
          icon="trash"
          title="Delete the earlier account’s data?"
          confirmLabel="Delete"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
