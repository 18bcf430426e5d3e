import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Divider from '@/components/ui/Divider';
import Stat from '@/components/ui/Stat';
import { getSlotStates } from '@/domain/fleet';
import { formatMoney, formatPercent, formatTemperature } from '@/domain/formatNumber';
import { useTemperatureThreshold } from '@/hooks/useFleet';
import { useDemoMode } from '@/hooks/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import GpuTile from './GpuTile';
import OccupancyText from './OccupancyText';
import { getTemperatureColor } from './statusAppearance';

const MIN_CELL_WIDTH = 78;

/**
 * Machine Detail's first card: each GPU, then the averages, price and reliability.
 * @param {{ machine: import('@/domain/fleet').LiveMachine }} props
 */
export default function GpuCard({ machine }) {
  const { isDemo } = useDemoMode();
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(Infinity);
  const isOffline = machine.status === 'offline';
  const temperatureContext = { isOffline, tempThresholdC: useTemperatureThreshold() };
  const isHot = getTemperatureColor(machine.maxTempC, temperatureContext) === 'warning';
  const cellWidth = gridWidth >= 4 * MIN_CELL_WIDTH * fontScale ? '25%' : '50%';
  return (
    <Card>
      <View style={layout.spread}>
        <AppText variant="overline" color={isOffline ? 'danger' : undefined}>
          <OccupancyText machine={machine} />
        </AppText>
        <Chip
          icon="thermometer-outline"
          tone={isHot ? 'warning' : 'neutral'}
          label={`Hottest GPU ${formatTemperature(machine.maxTempC)}`}
        />
      </View>
      <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
        {getSlotStates(machine).map((state, index) => (
          <View key={index} style={[styles.cell, { width: cellWidth }]}>
            <GpuTile
              gpu={machine.gpus[index]}
              state={state}
              temperatureColor={getTemperatureColor(machine.gpus[index].tempC, temperatureContext)}
            />
          </View>
        ))}
      </View>
      {machine.gpus.length > 1 && (
        <AppText variant="footnote">
          {isDemo
            ? 'Sample temperatures. For your own machines, Vast.ai reports only the hottest GPU.'
            : 'Vast.ai reports the temperature of the hottest GPU only.'}
        </AppText>
      )}
      <Divider />
      <View style={layout.spread}>
        <Stat label="Avg per hour" value={formatMoney(machine.avgEarnPerHour)} />
        <Stat label="Avg per day" value={formatMoney(machine.avgEarnPerDay)} />
        <Stat label="Per GPU" value={formatMoney(machine.pricePerHour)} unit="/h" />
        <Stat label="Reliability" value={formatPercent(machine.reliability)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
