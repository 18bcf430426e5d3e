import { useState } from 'react';
import DeleteDataDialog from '@/components/auth/DeleteDataDialog';
import Button from '@/components/ui/Button';

/** Signs out after a confirmation that says what is deleted. */
export default function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDataDialog
          icon="log-out-outline"
          title="Sign out and delete everything?"
          confirmLabel="Yes, sign out"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
