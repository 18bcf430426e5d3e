import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { getSlotStates } from '@/domain/fleet/fleet';
import { findLockedPrice } from '@/domain/rentals/describeRentals';
import { space } from '@/styles/tokens';
import GpuTile, { RENTAL_LABELS } from './GpuTile';
import { getTemperatureColor } from './statusAppearance';

// A cell's padding plus its tile's border and padding.
const CELL_OVERHEAD = 14;

/**
 * A tile per GPU: four to a row, or two when the longest label would not fit.
 * @param {{ machine: import('@rackyield/core').Machine, contracts: import('@rackyield/core').Contract[], temperatureContext: { isOffline: boolean, tempThresholdC: number } }} props
 */
export default function GpuGrid({ machine, contracts, temperatureContext }) {
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [labelWidth, setLabelWidth] = useState(0);
  const width = gridWidth >= 4 * (labelWidth + CELL_OVERHEAD) ? '25%' : '50%';
  return (
    <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
      <View
        aria-hidden
        style={styles.measuredLabel}
        onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}
      >
        <AppText variant="smallChip">{RENTAL_LABELS.on_demand}</AppText>
      </View>
      {getSlotStates(machine).map((state, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          <GpuTile
            gpu={machine.gpus[index]}
            state={state}
            lockedPrice={findLockedPrice(machine.gpus[index], contracts)}
            temperatureColor={getTemperatureColor(machine.gpus[index].tempC, temperatureContext)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  measuredLabel: { position: 'absolute', opacity: 0 },
});
