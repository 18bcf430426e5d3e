import { useState } from 'react';
import Button from '@/components/ui/Button';
import ConfirmationDialog from '@/components/ui/ConfirmationDialog';
import { useSession } from '@/hooks/app/useRuntime';
import { removeAbsentMachine } from '@/runtime/fleet/removeAbsentMachine';

/**
 * Removes a machine that the marketplace has dropped, after confirmation. Further props go to the
 * button.
 * @param {object} props
 * @param {import('@/domain/fleet/fleet').FleetMachine} props.machine One with `absentSince`.
 * @param {() => void} [props.onRemove]
 * @param {import('react').ComponentType<object>} [props.ButtonComponent]
 */
export default function RemoveMachineButton({
  machine,
  onRemove,
  ButtonComponent = Button,
  ...buttonProps
}) {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeMachine() {
    setIsConfirming(false);
    onRemove?.();
    removeAbsentMachine(session, machine.id);
  }

  return (
    <>
      <ButtonComponent
        label="Remove"
        aria-label={`Remove ${machine.name}`}
        {...buttonProps}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash"
          title={`Remove ${machine.name}?`}
          message="It leaves Fleet, Needs attention and your widgets, and comes back if Vast.ai reports it again. Its earnings and history stay."
          confirmLabel="Yes, remove"
          onConfirm={removeMachine}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
