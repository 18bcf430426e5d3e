import { StyleSheet, View } from 'react-native';
import OccupancySquares from '@/components/machine/OccupancySquares';
import OccupancyText from '@/components/machine/OccupancyText';
import {
  getReliabilityColor,
  getStatusAppearance,
  getTemperatureColor,
  VERIFICATION_APPEARANCES,
} from '@/components/machine/statusAppearance';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Divider from '@/components/ui/Divider';
import Figure from '@/components/ui/Figure';
import Icon from '@/components/ui/Icon';
import Inset from '@/components/ui/Inset';
import Stat from '@/components/ui/Stat';
import { formatGpuModel } from '@/domain/fleet/fleet';
import {
  formatMoney,
  formatPercent,
  formatQuantity,
  formatTemperature,
} from '@/domain/app/formatNumber';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A live machine's card.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine, note?: string, hasReliabilityDrop: boolean }} props
 */
export default function MachineCard({ machine, note, hasReliabilityDrop }) {
  const tempThresholdC = useTemperatureThreshold();
  const isOffline = machine.status === 'offline';
  const color = isOffline ? 'secondaryText' : undefined;
  const verification = VERIFICATION_APPEARANCES[machine.verified];
  return (
    <Card testID="machine-card" style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={1}>
            {machine.name}
          </AppText>
          <View style={[layout.tightRow, styles.subtitle]}>
            <AppText variant="caption">
              {formatGpuModel(machine)}
              {verification && ' ·'}
            </AppText>
            {verification && (
              <View style={layout.tightRow}>
                <Icon name={verification.icon} size={13} color={verification.tone} />
                <AppText variant="caption">{verification.label}</AppText>
              </View>
            )}
          </View>
        </View>
        <Chip {...getStatusAppearance(machine)} />
      </View>
      {note && <AppText variant="smallLabel">{note}</AppText>}
      <Inset style={[layout.row, styles.occupancy]}>
        <OccupancySquares machine={machine} size={22} />
        <AppText variant="smallLabel" color={isOffline ? 'danger' : 'text'} style={styles.count}>
          <OccupancyText machine={machine} />
        </AppText>
      </Inset>
      <View style={styles.stats}>
        <Stat
          label="Max temp"
          value={formatTemperature(machine.maxTempC)}
          color={getTemperatureColor(machine.maxTempC, { isOffline, tempThresholdC })}
          style={styles.stat}
        />
        <Stat
          label="TFLOPS"
          value={formatQuantity(machine.tflops)}
          color={color}
          style={styles.stat}
        />
        <Stat
          label="Reliability"
          value={formatPercent(machine.reliability)}
          color={color ?? getReliabilityColor(machine, hasReliabilityDrop)}
          style={styles.stat}
        />
        <Stat
          label="Per GPU"
          value={formatMoney(machine.pricePerHour)}
          unit="/h"
          color={color}
          style={styles.lastStat}
        />
      </View>
      <Divider />
      <View style={layout.spread}>
        <AppText variant="caption">Average earnings</AppText>
        <View style={[layout.spread, layout.shrink]}>
          <Figure value={formatMoney(machine.avgEarnPerHour)} unit="/h" color={color} />
          <Figure
            value={formatMoney(machine.avgEarnPerDay)}
            unit="/day"
            color={color ?? 'accent'}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, paddingVertical: 14 },
  subtitle: { flexWrap: 'wrap', rowGap: 0 },
  occupancy: { minHeight: 42 },
  count: { marginLeft: 'auto', maxWidth: '60%', textAlign: 'right' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: { flexGrow: 1, minWidth: 56 },
  lastStat: { minWidth: 56 },
});
