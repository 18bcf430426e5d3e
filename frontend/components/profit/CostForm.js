import { useRef } from 'react';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import TextButton from '@/components/ui/TextButton';
import { formatCount, formatQuantity } from '@/domain/app/formatNumber';
import { useCostForm } from '@/hooks/profit/useCostForm';
import { space } from '@/styles/tokens';
import CostField from './CostField';
import CostFormDialog from './CostFormDialog';

const MAX_LISTED_NAME_COUNT = 3;
const FLEET_FIELDS = [
  {
    name: 'electricityPrice',
    label: 'Electricity price',
    unit: '$ per kWh',
    hint: 'One price for all your machines.',
  },
];
const MACHINE_FIELDS = [
  {
    name: 'idleWatts',
    label: 'Idle power',
    unit: 'watts',
    hint: 'The whole machine, with no GPU rented.',
  },
  {
    name: 'fullLoadWatts',
    label: 'Full-load power',
    unit: 'watts',
    hint: 'The whole machine, with every GPU working.',
  },
  {
    name: 'fixedMonthlyCost',
    label: 'Fixed cost (optional)',
    unit: '$ per month',
    hint: 'Rack space, internet or financing for this machine.',
  },
];

function describeIdenticalMachines(machines, overwrittenCount) {
  const names = machines.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = machines.length - names.length;
  const nameList = names.join(', ') + (otherCount ? ` and ${formatQuantity(otherCount)} more` : '');
  const warning = ` Replaces the saved costs of ${formatCount(overwrittenCount, 'machine')}.`;
  return `Same GPUs and CPU: ${nameList}.${overwrittenCount > 0 ? warning : ''}`;
}

/**
 * Edits the electricity price and one machine's power and fixed cost.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function CostForm({ machine }) {
  const form = useCostForm(machine);
  const inputsRef = useRef({});

  const renderField = ({ name, ...fieldProps }) => (
    <CostField
      key={name}
      {...fieldProps}
      ref={(input) => {
        inputsRef.current[name] = input;
      }}
      value={form.texts[name]}
      errorMessage={form.errorMessages[name]}
      onChangeText={(text) => form.setText(name, text)}
    />
  );

  function submitForm() {
    // Focus scrolls the invalid field into view.
    const invalidField = form.submitForm();
    inputsRef.current[invalidField]?.focus();
  }

  return (
    <>
      <Card>{FLEET_FIELDS.map(renderField)}</Card>
      <Card style={{ gap: space.lg }}>{MACHINE_FIELDS.map(renderField)}</Card>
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
