import Dialog from '@/components/ui/Dialog';
import LiveText from '@/components/ui/LiveText';
import { useAction } from '@/hooks/app/useAction';
import { useRuntime } from '@/hooks/app/useRuntime';
import { signOut } from '@/runtime/auth/authentication';

/**
 * Confirms the deletion of everything that a key left on the phone and on the alert server.
 * @param {{ icon: string, title: string, confirmLabel: string, onClose: () => void }} props
 */
export default function DeleteDataDialog({ icon, title, confirmLabel, onClose }) {
  const runtime = useRuntime();
  const action = useAction(() => signOut(runtime), { onSuccess: onClose });
  return (
    <Dialog
      icon={icon}
      tone="danger"
      title={title}
      message="This deletes your key, Activity, uptime, machine order, nicknames, sites, costs and statements from this phone and the alert server, and stops alerts. It does not cancel a subscription."
      confirmButton={{
        variant: 'danger',
        label: confirmLabel,
        onPress: action.run,
        isBusy: action.isPending,
      }}
      onClose={onClose}
    >
      {action.error && (
        <LiveText variant="caption" color="danger" role="alert">
          The key could not be removed from secure storage. Nothing was deleted. Try again.
        </LiveText>
      )}
    </Dialog>
  );
}
