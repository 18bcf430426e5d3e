import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Figure from '@/components/ui/Figure';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { formatMoney } from '@/domain/app/formatNumber';
import { sumMoney } from '@/domain/earnings/earnings';
import { layout } from '@/styles/layout';
import { getNetColor } from './ProfitSummary';

/**
 * The net of a site, or of a machine, whose Money section it then opens.
 * @param {{ title: string, breakdown: import('@/domain/profit/profit').ProfitBreakdown, machineId?: string }} props
 */
export default function ProfitRow({ title, breakdown, machineId }) {
  const navigation = useNavigation();
  const { earnings, electricity, fixed, net } = breakdown;
  const openMachine = () => navigation.navigate('MachineDetail', { machineId, section: 'money' });
  return (
    <ListRow
      title={title}
      caption={`${formatMoney(earnings)} earned · ${formatMoney(sumMoney([electricity, fixed]))} costs`}
      onPress={machineId && openMachine}
    >
      <View style={layout.tightRow}>
        <Figure value={formatMoney(net)} color={getNetColor(net)} />
        {machineId && <Icon name="chevron-forward" size={16} />}
      </View>
    </ListRow>
  );
}
