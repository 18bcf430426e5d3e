import Dialog from '@/components/ui/Dialog';
import { formatCount } from '@/domain/app/formatNumber';

function getDialogContent(kind, overwrittenCount) {
  return {
    discard: {
      icon: 'pencil',
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      closeLabel: 'Keep editing',
    },
    overwrite: {
      icon: 'copy',
      title: `Replace the costs of ${formatCount(overwrittenCount, 'other machine')}?`,
      message: 'The power and fixed cost you saved earlier will be replaced with these.',
      confirmLabel: 'Replace',
    },
    remove: {
      icon: 'trash',
      title: 'Remove these costs?',
      message: 'This machine will be left out of profit estimates. Your electricity price stays.',
      confirmLabel: 'Remove',
    },
  }[kind];
}

/**
 * Confirms an action of the cost form that loses entered values.
 * @param {{ kind: 'discard' | 'overwrite' | 'remove', overwrittenCount: number, onConfirm: () => void, onClose: () => void }} props
 */
export default function CostFormDialog({ kind, overwrittenCount, onConfirm, onClose }) {
  const { confirmLabel, ...content } = getDialogContent(kind, overwrittenCount);
  return (
    <Dialog
      {...content}
      tone="warning"
      confirmButton={{ label: confirmLabel, variant: 'danger', onPress: onConfirm }}
      onClose={onClose}
    />
  );
}
