import { useRef } from 'react';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import TextButton from '@/components/ui/TextButton';
import { formatCount, formatQuantity } from '@/domain/formatNumber';
import { useCostForm } from '@/hooks/useCostForm';
import { space } from '@/styles/tokens';
import CostField from './CostField';
import CostFormDialog from './CostFormDialog';

const MAX_LISTED_NAME_COUNT = 3;

function describeIdenticalMachines(machines, overwrittenCount) {
  const names = machines.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = machines.length - names.length;
  const nameList = names.join(', ') + (otherCount ? ` and ${formatQuantity(otherCount)} more` : '');
  const warning = ` Replaces the saved costs of ${formatCount(overwrittenCount, 'machine')}.`;
  return `Same GPUs and CPU: ${nameList}.${overwrittenCount > 0 ? warning : ''}`;
}

/**
 * Edits the electricity price and one machine's power and fixed cost.
 * @param {{ machine: import('@/domain/fleet').LiveMachine }} props
 */
export default function CostForm({ machine }) {
  const form = useCostForm(machine);
  const inputsRef = useRef({});

  const getFieldProps = (field) => ({
    value: form.texts[field],
    errorMessage: form.errorMessages[field],
    onChangeText: (text) => form.setText(field, text),
  });
  const registerInput = (field, input) => {
    inputsRef.current[field] = input;
  };

  function submitForm() {
    // Focus scrolls the invalid field into view.
    const invalidField = form.submitForm();
    inputsRef.current[invalidField]?.focus();
  }

  return (
    <>
      <Card>
        <CostField
          {...getFieldProps('electricityPrice')}
          ref={(input) => registerInput('electricityPrice', input)}
          label="Electricity price"
          unit="$ per kWh"
          hint="One price for all your machines."
        />
      </Card>
      <Card style={{ gap: space.lg }}>
        <CostField
          {...getFieldProps('idleWatts')}
          ref={(input) => registerInput('idleWatts', input)}
          label="Idle power"
          unit="watts"
          hint="The whole machine, with no GPU rented."
        />
        <CostField
          {...getFieldProps('fullLoadWatts')}
          ref={(input) => registerInput('fullLoadWatts', input)}
          label="Full-load power"
          unit="watts"
          hint="The whole machine, with every GPU working."
        />
        <CostField
          {...getFieldProps('fixedMonthlyCost')}
          ref={(input) => registerInput('fixedMonthlyCost', input)}
          label="Fixed cost (optional)"
          unit="$ per month"
          hint="Rack space, internet or financing for this machine."
        />
      </Card>
      {form.identicalMachines.length > 0 && (
        <RowGroup>
          <ListRow
            role="checkbox"
            aria-checked={form.isSharedWithIdentical}
            title={`Also use for ${formatCount(form.identicalMachines.length, 'identical machine')}`}
            caption={describeIdenticalMachines(form.identicalMachines, form.overwrittenCount)}
            onPress={form.toggleSharing}
          >
            <Icon
              name={form.isSharedWithIdentical ? 'checkbox' : 'square-outline'}
              color={form.isSharedWithIdentical ? 'accent' : undefined}
              size={26}
            />
          </ListRow>
        </RowGroup>
      )}
      <Button label="Save costs" onPress={submitForm} />
      {form.hasSavedCosts && (
        <TextButton label="Remove costs" color="danger" onPress={form.requestRemoval} />
      )}
      <AppText variant="footnote" isCentered>
        Costs stay on this phone and never appear in statements.
      </AppText>
      {form.dialog && (
        <CostFormDialog
          kind={form.dialog.kind}
          overwrittenCount={form.overwrittenCount}
          onConfirm={form.dialog.confirm}
          onClose={form.closeDialog}
        />
      )}
    </>
  );
}
