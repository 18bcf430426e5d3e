import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Tinted from '@/components/ui/Tinted';
import { formatTemperature } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

export const RENTAL_LABELS = { on_demand: 'On demand', interruptible: 'Bid', reserved: 'Reserved' };
const STATE_LABELS = { free: 'Free', offline: 'Offline', unknown: 'Unknown' };

/**
 * One GPU in Machine Detail's grid.
 * @param {{ gpu: import('@rackyield/core').GpuSlot, state: import('@/domain/fleet/fleet').SlotState, temperatureColor?: string }} props
 */
export default function GpuTile({ gpu, state, temperatureColor }) {
  const theme = useTheme();
  const isRented = state === 'rented';
  const color = isRented ? 'accent' : 'secondaryText';
  return (
    <Tinted
      accessible
      tone="accent"
      style={[
        layout.centered,
        styles.tile,
        !isRented && { backgroundColor: theme.inset, borderColor: theme.border },
      ]}
    >
      <AppText variant="smallChip" color={color}>{`GPU ${gpu.index}`}</AppText>
      <AppText
        variant="heading"
        color={gpu.tempC === null ? 'secondaryText' : (temperatureColor ?? 'text')}
      >
        {formatTemperature(gpu.tempC)}
      </AppText>
      <AppText variant="smallChip" color={color}>
        {isRented ? RENTAL_LABELS[gpu.rentalType] : STATE_LABELS[state]}
      </AppText>
    </Tinted>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 3, paddingVertical: 10, paddingHorizontal: 2, borderRadius: radii.tile },
});
