import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getCostTexts, parseCostForm } from '@/domain/profit/costForm';
import {
  assignCosts,
  countOverwrittenMachines,
  findIdenticalMachines,
  getCosts,
  removeCosts,
} from '@/domain/profit/costs';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Holds the state of one machine's cost form. `dialog` is the open confirmation, if any; errors
 * appear after the first attempt to save.
 * @param {import('@/domain/fleet/fleet').LiveMachine} machine
 */
export function useCostForm(machine) {
  const navigation = useNavigation();
  const { stores } = useRuntime();
  const costsState = useStoreValue('costs', (state) => state);
  const identicalMachines = findIdenticalMachines(machine, getLiveMachines(useFleet()));
  const [initialTexts] = useState(() => getCostTexts(costsState, machine.id));
  const [texts, setTexts] = useState(initialTexts);
  const [isSharedWithIdentical, setIsSharedWithIdentical] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [dialog, setDialog] = useState(null);
  const isCommittedRef = useRef(false);

  const { costs, errorMessages } = parseCostForm(texts);
  const identicalIds = identicalMachines.map(({ id }) => id);
  const overwrittenCount = countOverwrittenMachines(costsState, identicalIds, costs);
  const isEdited = Object.keys(texts).some((field) => texts[field] !== initialTexts[field]);

  usePreventRemove(isEdited || isSharedWithIdentical, ({ data: { action } }) => {
    if (isCommittedRef.current) navigation.dispatch(action);
    else openDialog('discard', () => navigation.dispatch(action));
  });

  function openDialog(kind, onConfirm) {
    Keyboard.dismiss();
    setDialog({
      kind,
      confirm() {
        setDialog(null);
        onConfirm();
      },
    });
  }

  function commitChange(updateState) {
    // A second tap during the closing transition would otherwise close the screen below too.
    if (isCommittedRef.current) return;
    isCommittedRef.current = true;
    stores.costs.setState(updateState);
    navigation.goBack();
  }

  function submitForm() {
    setIsSubmitted(true);
    if (costs === null) return Object.keys(texts).find((field) => errorMessages[field]);
    const machineIds = [machine.id, ...(isSharedWithIdentical ? identicalIds : [])];
    const saveCosts = () => commitChange((state) => assignCosts(state, machineIds, costs));
    if (isSharedWithIdentical && overwrittenCount > 0) openDialog('overwrite', saveCosts);
    else saveCosts();
    return undefined;
  }

  return {
    texts,
    errorMessages: isSubmitted ? errorMessages : {},
    setText: (field, text) => setTexts((previous) => ({ ...previous, [field]: text })),
    identicalMachines,
    overwrittenCount,
    isSharedWithIdentical,
    toggleSharing: () => setIsSharedWithIdentical(!isSharedWithIdentical),
    hasSavedCosts: getCosts(costsState, machine.id) !== null,
    /** Saves the form, or returns the name of its first invalid field. */
    submitForm,
    requestRemoval: () =>
      openDialog('remove', () => commitChange((state) => removeCosts(state, machine.id))),
    dialog,
    closeDialog: () => setDialog(null),
  };
}
