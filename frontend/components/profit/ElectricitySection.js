import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { formatSitePrice } from '@/domain/sites/sites';
import { useSites } from '@/hooks/sites/useSites';
import { space } from '@/styles/tokens';
import CostField from './CostField';

function SiteRow({ site }) {
  const navigation = useNavigation();
  if (site === null) {
    return (
      <ListRow
        icon="location-outline"
        title="Sites"
        caption="For another price or currency"
        onPress={() => navigation.navigate('Sites')}
      />
    );
  }
  return (
    <ListRow
      icon="location-outline"
      title={site.name}
      caption={formatSitePrice(site)}
      onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
    />
  );
}

/**
 * The price that applies to the cost form's machine: its site's, or the editable default.
 * @param {{ form: ReturnType<import('@/hooks/profit/useCostForm').useCostForm> }} props
 */
export default function ElectricitySection({ form }) {
  const hasSites = useSites().length > 0;
  if (form.hasSitePrice) {
    return (
      <RowGroup>
        <SiteRow site={form.site} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <View style={{ paddingVertical: space.lg }}>
        <CostField
          label="Electricity price"
          unit="$ per kWh"
          hint={
            hasSites ? 'For all machines without a site price.' : 'One price for all your machines.'
          }
          {...form.getFieldProps('electricityPrice')}
        />
      </View>
      <SiteRow site={form.site} />
    </RowGroup>
  );
}
