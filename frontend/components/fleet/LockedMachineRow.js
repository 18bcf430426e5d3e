import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import IconTile from '@/components/ui/IconTile';
import { formatGpuModel } from '@/domain/fleet/fleet';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A machine beyond the free plan's limit.
 * @param {{ machine: import('@/domain/fleet/fleet').LockedMachine }} props
 */
export default function LockedMachineRow({ machine }) {
  return (
    <View testID="locked-machine" style={[layout.row, { paddingVertical: space.md }]}>
      <IconTile icon="lock-closed" />
      <View style={layout.fill}>
        <AppText variant="heading" color="secondaryText" numberOfLines={1}>
          {machine.name}
        </AppText>
        <AppText variant="caption">
          {machine.absentSince ? 'Missing from Vast.ai' : formatGpuModel(machine)}
        </AppText>
      </View>
    </View>
  );
}
