import Button from '@/components/ui/Button';
import Dialog from '@/components/ui/Dialog';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { useUnmuteAction } from '@/hooks/alerts/useMutes';

/**
 * Turns a muted machine's alerts back on.
 * @param {{ machine: { id: string, name: string }, style?: import('react-native').ViewStyle }} props
 */
export default function UnmuteButton({ machine, style }) {
  const unmute = useUnmuteAction(machine.id);
  return (
    <>
      <Button
        variant="inset"
        label="Unmute"
        accessibilityHint={`Turns alerts for ${machine.name} back on`}
        isCompact
        isBusy={unmute.isPending}
        onPress={unmute.run}
        style={style}
      />
      {unmute.error && (
        <Dialog
          icon="alert-circle"
          tone="danger"
          title={`${machine.name} is still muted`}
          message={describeAlertFailure(unmute.error)}
          closeLabel="Close"
          confirmButton={{ label: 'Try again', onPress: unmute.run }}
          onClose={unmute.reset}
        />
      )}
    </>
  );
}
