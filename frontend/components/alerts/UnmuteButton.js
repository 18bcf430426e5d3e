import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { useUnmuteAction } from '@/hooks/alerts/useMutes';

/**
 * Turns the alerts of a muted machine or site back on.
 * @param {{ target: import('@/domain/alerts/mutes').MuteTarget, style?: import('react-native').ViewStyle }} props
 */
export default function UnmuteButton({ target, style }) {
  const unmute = useUnmuteAction(target.machineIds);
  return (
    <>
      <Button
        variant="inset"
        label="Unmute"
        accessibilityHint={`Turns alerts for ${target.name} back on`}
        isCompact
        isBusy={unmute.isPending}
        onPress={unmute.run}
        style={style}
      />
      {unmute.error && (
        <Dialog
          icon="alert-circle"
          tone="danger"
          title={`${target.name} is still muted`}
          message={describeAlertFailure(unmute.error)}
          closeLabel="Close"
          confirmButton={{ label: 'Try again', onPress: unmute.run }}
          onClose={unmute.reset}
        />
      )}
    </>
  );
}
