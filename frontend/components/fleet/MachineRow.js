import { StyleSheet, View } from 'react-native';
import OccupancySquares from '@/components/machine/OccupancySquares';
import OccupancyText from '@/components/machine/OccupancyText';
import { getStatusAppearance, getTemperatureColor } from '@/components/machine/statusAppearance';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import Icon from '@/components/ui/Icon';
import { formatMoney, formatTemperature } from '@/domain/app/formatNumber';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A live machine's row in the compact list and in search results.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine, note?: string }} props
 */
export default function MachineRow({ machine, note }) {
  const tempThresholdC = useTemperatureThreshold();
  const isOffline = machine.status === 'offline';
  const status = getStatusAppearance(machine);
  return (
    <View testID="machine-row" style={styles.row}>
      <View style={[layout.row, styles.line]}>
        <Icon name={status.icon} size={13} color={status.tone} />
        <AppText variant="label" numberOfLines={1} style={layout.fill}>
          {machine.name}
        </AppText>
        <Figure
          value={formatMoney(machine.avgEarnPerDay)}
          unit="/day"
          color={isOffline ? 'secondaryText' : undefined}
        />
      </View>
      <View style={[layout.row, styles.line]}>
        <OccupancySquares machine={machine} size={13} />
        <AppText
          variant="caption"
          color={isOffline ? 'danger' : undefined}
          style={styles.occupancy}
        >
          <OccupancyText machine={machine} />
        </AppText>
        <AppText
          variant="caption"
          color={getTemperatureColor(machine.maxTempC, { isOffline, tempThresholdC })}
        >
          {formatTemperature(isOffline ? null : machine.maxTempC)}
        </AppText>
      </View>
      {note && <AppText variant="caption">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  line: { gap: space.sm },
  occupancy: { flexGrow: 1, flexShrink: 1 },
});
