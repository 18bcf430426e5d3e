import { useState } from 'react';
import { formatCount } from '@/domain/app/formatNumber';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { convertCostTexts, getCostTexts, parseCostForm } from '@/domain/profit/costForm';
import {
  AMOUNT_FIELDS,
  assignCosts,
  copyRunningCosts,
  countOverwrittenMachines,
  findIdenticalMachines,
  removeCosts,
} from '@/domain/profit/costs';
import { USD } from '@/domain/sites/currencies';
import { findSiteOfMachine } from '@/domain/sites/sites';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useSites } from '@/hooks/sites/useSites';
import { useGuardedForm } from '@/hooks/ui/useGuardedForm';

const REMOVAL_CONFIRMATION = {
  icon: 'trash',
  title: 'Remove these costs?',
  message: 'This machine will be left out of profit estimates. Your electricity price stays.',
  confirmLabel: 'Remove',
};

function describeOverwrite(overwrittenCount) {
  return {
    icon: 'copy',
    title: `Replace the costs of ${formatCount(overwrittenCount, 'other machine')}?`,
    message: 'The power and fixed cost you saved earlier will be replaced with these.',
    confirmLabel: 'Replace',
  };
}

// The site editor opens above the form and can change the currency. Typed amounts keep their value.
function useCostTexts(savedTexts, denomination) {
  const [texts, setTexts] = useState(savedTexts);
  const [typedDenomination, setTypedDenomination] = useState(denomination);
  if (typedDenomination !== denomination) {
    setTypedDenomination(denomination);
    if (typedDenomination.currency !== denomination.currency) {
      setTexts(convertCostTexts(texts, typedDenomination, denomination));
    }
  }
  return [texts, (field, text) => setTexts((previous) => ({ ...previous, [field]: text }))];
}

/**
 * Holds the state of one machine's cost form, whose amounts are in the currency of its site.
 * @param {import('@/domain/fleet/fleet').LiveMachine} machine
 */
export function useCostForm(machine) {
  const { stores } = useRuntime();
  const costsState = useStoreValue('costs', (state) => state);
  const site = findSiteOfMachine(useSites(), machine.id);
  const denomination = site ?? USD;
  const hasSitePrice = Boolean(site?.electricityPrice);
  const savedCosts = costsState.byMachineId[machine.id];
  const savedCurrency = savedCosts?.currency ?? USD.currency;
  const savedTexts = getCostTexts(costsState, machine.id, denomination);
  const [texts, setText] = useCostTexts(savedTexts, denomination);
  const { costs, errorMessages, valueMessages } = parseCostForm(texts, {
    denomination,
    hasSitePrice,
  });

  const [isSharedWithIdentical, setIsSharedWithIdentical] = useState(false);
  const identicalMachines = findIdenticalMachines(machine, getLiveMachines(useFleet()));
  const identicalIds = identicalMachines.map(({ id }) => id);
  const overwrittenCount = countOverwrittenMachines(costsState, identicalIds, costs);

  const isTextEdited = Object.keys(texts).some((field) => texts[field] !== savedTexts[field]);
  const guard = useGuardedForm({ isEdited: isTextEdited || isSharedWithIdentical, errorMessages });
  const commitState = (updateState) => guard.commitChange(() => stores.costs.setState(updateState));

  function saveCosts() {
    const copiedIds = isSharedWithIdentical ? identicalIds : [];
    commitState((state) =>
      copyRunningCosts(assignCosts(state, machine.id, costs), copiedIds, costs),
    );
  }

  function submitForm() {
    if (costs === null) guard.revealErrors();
    else if (!isSharedWithIdentical || overwrittenCount === 0) saveCosts();
    else guard.requestConfirmation(describeOverwrite(overwrittenCount), saveCosts);
  }

  const hasConvertedAmount =
    savedCurrency !== denomination.currency && AMOUNT_FIELDS.some((field) => savedCosts?.[field]);
  return {
    site,
    hasSitePrice,
    currency: denomination.currency,
    /** The currency that the amounts were saved in, if it is not `currency`. */
    convertedCurrency: hasConvertedAmount ? savedCurrency : null,
    texts,
    setText,
    getFieldProps: (name) => ({
      ...guard.getFieldProps(name),
      value: texts[name],
      valueMessage: valueMessages[name],
      onChangeText: (text) => setText(name, text),
    }),
    identicalMachines,
    overwrittenCount,
    isSharedWithIdentical,
    toggleSharing: () => setIsSharedWithIdentical(!isSharedWithIdentical),
    hasSavedCosts: savedCosts !== undefined,
    submitForm,
    requestRemoval: () =>
      guard.requestConfirmation(REMOVAL_CONFIRMATION, () =>
        commitState((state) => removeCosts(state, machine.id)),
      ),
    confirmation: guard.confirmation,
  };
}
