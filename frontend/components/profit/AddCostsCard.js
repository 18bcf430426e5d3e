import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import { layout } from '@/styles/layout';

/**
 * Replaces an estimate that has no inputs, and opens the cost form of `machineId`.
 * @param {{ machineId: string, message: string }} props
 */
export default function AddCostsCard({ machineId, message }) {
  const navigation = useNavigation();
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon="flash-outline" tone="warning" size={44} />
        <View style={layout.fill}>
          <AppText variant="overline" role="heading">
            Profit after electricity
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      <Button
        isCompact
        variant="inset"
        icon="add"
        label="Add costs"
        onPress={() => navigation.navigate('Costs', { machineId })}
      />
    </Card>
  );
}
