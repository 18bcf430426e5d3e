import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';

const REASONS = {
  crash: {
    icon: 'bandage-outline',
    title: 'Something went wrong',
    message: 'Your key, machine order and history are safe.',
    buttonLabel: 'Reload the app',
  },
  keychain: {
    icon: 'lock-closed-outline',
    title: 'Your key is locked',
    message: 'The phone’s secure storage is not available. Unlock the phone and try again.',
    buttonLabel: 'Try again',
  },
  storage: {
    icon: 'save-outline',
    title: 'Your data could not be opened',
    message: 'Nothing was changed. Check that the phone has free storage and try again.',
    buttonLabel: 'Try again',
  },
};

/**
 * Replaces the whole app when it cannot continue, with a way back.
 * @param {{ reason: keyof typeof REASONS, onRetry: () => void, onEnterKey?: () => void }} props
 */
export default function RecoveryScreen({ reason, onRetry, onEnterKey }) {
  const { buttonLabel, ...explanation } = REASONS[reason];
  return (
    <Screen>
      <EmptyState tone="warning" {...explanation}>
        <Button label={buttonLabel} onPress={onRetry} />
        {onEnterKey && (
          <Button variant="secondary" label="Enter the key again" onPress={onEnterKey} />
        )}
      </EmptyState>
    </Screen>
  );
}
