import Dialog from './Dialog';

/**
 * Confirms an action that loses entered values. Further props go to `Dialog`.
 * @param {{ icon: string, title: string, message: string, confirmLabel: string, onConfirm: () => void, onClose: () => void }} props
 */
export default function ConfirmationDialog({ confirmLabel, onConfirm, ...dialogProps }) {
  return (
    <Dialog
      {...dialogProps}
      tone="warning"
      confirmButton={{ label: confirmLabel, variant: 'danger', onPress: onConfirm }}
    />
  );
}
