import { StyleSheet, View } from 'react-native';
import CostField from '@/components/profit/CostField';
import Card from '@/components/ui/Card';
import TextField from '@/components/ui/TextField';
import { formatUnitPrice, USD } from '@/domain/sites/currencies';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import CurrencyField from './CurrencyField';

function describeEmptyPrice(defaultPrice) {
  if (defaultPrice === null) return 'Optional. Used for profit estimates.';
  return `Leave empty to use your default, ${formatUnitPrice(defaultPrice, USD.currency)} a kWh.`;
}

/**
 * A site's name, electricity price, currency and exchange rate.
 * @param {{ form: ReturnType<import('@/hooks/sites/useSiteForm').useSiteForm> }} props
 */
export default function SiteFields({ form }) {
  const defaultPrice = useStoreValue('costs', (costs) => costs.electricityPrice);
  const { currency, electricityPrice } = form.draft;
  return (
    <Card style={{ gap: space.lg }}>
      <TextField label="Name" autoCapitalize="words" {...form.getFieldProps('name')} />
      <View style={styles.priceRow}>
        <View style={layout.fill}>
          <CostField
            label="Electricity"
            unit="a kWh"
            hint={electricityPrice.trim() === '' ? describeEmptyPrice(defaultPrice) : undefined}
            valueMessage={form.priceMessage}
            {...form.getFieldProps('electricityPrice')}
          />
        </View>
        <CurrencyField currency={currency} onChange={form.setCurrency} />
      </View>
      {currency !== USD.currency && (
        <CostField
          label="Exchange rate"
          unit={`USD for 1 ${currency}`}
          hint="Results stay in US dollars."
          valueMessage={form.rateMessage}
          {...form.getFieldProps('usdPerUnit')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ priceRow: { flexDirection: 'row', gap: space.md } });
