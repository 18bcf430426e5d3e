import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Divider from '@/components/ui/Divider';
import Stat from '@/components/ui/Stat';
import {
  formatMoney,
  formatPercent,
  formatPrice,
  formatTemperature,
} from '@/domain/app/formatNumber';
import { useProblems } from '@/hooks/attention/useProblems';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { useDemoMode } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import GpuGrid from './GpuGrid';
import OccupancyText from './OccupancyText';
import { getReliabilityColor, isTemperatureHigh } from './statusAppearance';

/**
 * Machine Detail's first card: each GPU, then the averages, price and reliability.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine, contracts?: import('@rackyield/core').Contract[] }} props
 */
export default function GpuCard({ machine, contracts = [] }) {
  const { isDemo } = useDemoMode();
  const isOffline = machine.status === 'offline';
  const temperatureContext = { isOffline, tempThresholdC: useTemperatureThreshold() };
  const isHot = isTemperatureHigh(machine.maxTempC, temperatureContext);
  const hasReliabilityDrop = useProblems().some(
    ({ machineId, kind }) => machineId === machine.id && kind === 'reliability_drop',
  );
  return (
    <Card>
      <View style={layout.spread}>
        <AppText variant="overline" color={isOffline ? 'danger' : undefined}>
          <OccupancyText machine={machine} />
        </AppText>
        <Chip
          icon="thermometer-outline"
          tone={isHot ? 'warning' : 'neutral'}
          label={`${isOffline ? 'Last reading' : 'Hottest GPU'} ${formatTemperature(machine.maxTempC)}`}
        />
      </View>
      <GpuGrid machine={machine} contracts={contracts} temperatureContext={temperatureContext} />
      {machine.gpus.length > 1 && (
        <AppText variant="footnote">
          {isDemo
            ? 'Sample temperatures. For your own machines, Vast.ai reports only the hottest GPU.'
            : 'Vast.ai reports the temperature of the hottest GPU only.'}
        </AppText>
      )}
      <Divider />
      <View style={styles.stats}>
        <View style={styles.statPair}>
          <Stat
            label="Avg per hour"
            value={formatMoney(machine.avgEarnPerHour)}
            style={styles.stat}
          />
          <Stat
            label="Avg per day"
            value={formatMoney(machine.avgEarnPerDay)}
            style={styles.stat}
          />
        </View>
        <View style={styles.statPair}>
          <Stat
            label="Asking"
            value={formatPrice(machine.pricePerHour)}
            unit="/h"
            style={styles.stat}
          />
          <Stat
            label="Reliability"
            value={formatPercent(machine.reliability)}
            color={getReliabilityColor(machine, hasReliabilityDrop)}
            style={styles.stat}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Pairs wrap together, so a narrow screen gets two even rows.
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  statPair: { flexDirection: 'row', flexGrow: 1, gap: space.sm },
  stat: { flexGrow: 1 },
});
