import { useState } from 'react';
import LiveText from '@/components/ui/LiveText';
import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import { useAction } from '@/hooks/app/useAction';
import { useRuntime } from '@/hooks/app/useRuntime';
import { signOut } from '@/runtime/auth/authentication';

/** Signs out after a confirmation that says what is deleted. */
export default function SignOutButton() {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction(() => signOut(runtime));
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="log-out-outline"
          tone="danger"
          title="Sign out and delete everything?"
          message="This deletes your key, machine order, uptime history, nicknames, costs and statements from this phone, and stops alerts. It does not cancel a subscription."
          confirmButton={{
            variant: 'danger',
            label: 'Yes, sign out',
            onPress: action.run,
            isBusy: action.isPending,
          }}
          onClose={() => setIsConfirming(false)}
        >
          {action.error && (
            <LiveText variant="caption" color="danger" role="alert">
              The key could not be removed from secure storage. Nothing was deleted. Try again.
            </LiveText>
          )}
        </Dialog>
      )}
    </>
  );
}
