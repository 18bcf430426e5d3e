import LiveText from '@/components/ui/LiveText';
import Button from '@/components/ui/Button';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useSession } from '@/hooks/app/useRuntime';

function describeOutcome({ error, result: permission }) {
  if (error) return `No test alert was sent. ${describeAlertFailure(error)}`;
  if (!permission) return null;
  return permission === 'granted'
    ? 'Sent. It should arrive in a few seconds.'
    : 'Sent, but your phone will not show it while notifications are off.';
}

/**
 * Asks the server for a test push and reports the outcome.
 * @param {{ isDisabled: boolean }} props
 */
export default function TestAlertButton({ isDisabled }) {
  const { server } = useSession();
  const { requestPermission } = useNotificationPermission();
  const sendTestAlert = useAction(async () => {
    const permission = await requestPermission();
    await server.sendTestAlert();
    return permission;
  });
  const outcome = describeOutcome(sendTestAlert);
  return (
    <>
      <Button
        variant="secondary"
        label="Send a test alert"
        isDisabled={isDisabled}
        isBusy={sendTestAlert.isPending}
        onPress={sendTestAlert.run}
      />
      {outcome && (
        <LiveText
          variant="caption"
          color={sendTestAlert.error ? 'danger' : 'secondaryText'}
          isCentered
        >
          {outcome}
        </LiveText>
      )}
    </>
  );
}
