import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import CheckRow from '@/components/ui/CheckRow';
import ConfirmationDialog from '@/components/ui/ConfirmationDialog';
import RowGroup from '@/components/ui/RowGroup';
import TextButton from '@/components/ui/TextButton';
import { formatCount, formatQuantity } from '@/domain/app/formatNumber';
import { getCurrency } from '@/domain/sites/currencies';
import { useCostForm } from '@/hooks/profit/useCostForm';
import { space } from '@/styles/tokens';
import CostField from './CostField';
import ElectricitySection from './ElectricitySection';
import HostingStartField from './HostingStartField';

const MAX_LISTED_NAME_COUNT = 3;

function describeIdenticalMachines({ identicalMachines: machines, overwrittenCount }) {
  const names = machines.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = machines.length - names.length;
  const nameList = names.join(', ') + (otherCount ? ` and ${formatQuantity(otherCount)} more` : '');
  const warning = ` Replaces the saved costs of ${formatCount(overwrittenCount, 'machine')}.`;
  return `Power and fixed cost, for ${nameList}.${overwrittenCount > 0 ? warning : ''}`;
}

/**
 * Edits one machine's power, fixed cost and purchase price, and the default electricity price.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function CostForm({ machine }) {
  const form = useCostForm(machine);
  const symbol = getCurrency(form.currency).symbol.trim();
  return (
    <>
      <ElectricitySection form={form} />
      {form.convertedCurrency && (
        <AppText variant="caption" style={{ marginHorizontal: space.xs }}>
          {`You saved this machine’s amounts in ${form.convertedCurrency}. They are converted to ${form.currency} below.`}
        </AppText>
      )}
      <Card style={{ gap: space.lg }}>
        <CostField
          label="Idle power"
          unit="watts"
          hint="The whole machine, with no GPU rented."
          {...form.getFieldProps('idleWatts')}
        />
        <CostField
          label="Full-load power"
          unit="watts"
          hint="The whole machine, with every GPU working."
          {...form.getFieldProps('fullLoadWatts')}
        />
        <CostField
          label="Fixed cost (optional)"
          unit={`${symbol} per month`}
          hint="Rack space or internet for this machine."
          {...form.getFieldProps('fixedMonthlyCost')}
        />
      </Card>
      {form.identicalMachines.length > 0 && (
        <RowGroup>
          <CheckRow
            isChecked={form.isSharedWithIdentical}
            title={`Also use for ${formatCount(form.identicalMachines.length, 'identical machine')}`}
            caption={describeIdenticalMachines(form)}
            onPress={form.toggleSharing}
          />
        </RowGroup>
      )}
      <Card style={{ gap: space.lg }}>
        <CostField
          label="Purchase price (optional)"
          unit={symbol}
          hint="Shows when the machine has paid for itself."
          {...form.getFieldProps('purchasePrice')}
        />
        {form.texts.purchasePrice.trim() !== '' && (
          <HostingStartField
            date={form.texts.hostingStartDate}
            onChange={(date) => form.setText('hostingStartDate', date)}
          />
        )}
      </Card>
      <Button label="Save costs" onPress={form.submitForm} />
      {form.hasSavedCosts && (
        <TextButton label="Remove costs" color="danger" onPress={form.requestRemoval} />
      )}
      <AppText variant="footnote" isCentered>
        Costs stay on this phone and never appear in statements.
      </AppText>
      {form.confirmation && <ConfirmationDialog {...form.confirmation} />}
    </>
  );
}
