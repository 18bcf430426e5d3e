import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Tinted from '@/components/ui/Tinted';
import { formatPrice, formatTemperature } from '@/domain/app/formatNumber';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

export const RENTAL_LABELS = { on_demand: 'On demand', interruptible: 'Bid', reserved: 'Reserved' };
const STATE_LABELS = { rented: 'Rented', free: 'Free', offline: 'Offline', unknown: 'Unknown' };

/**
 * One GPU in Machine Detail's grid: its rental's locked price and type, and its temperature where
 * that is known.
 * @param {{ gpu: import('@rackyield/core').GpuSlot, state: import('@/domain/fleet/fleet').SlotState, lockedPrice: string | null, temperatureColor?: string }} props
 */
export default function GpuTile({ gpu, state, lockedPrice, temperatureColor }) {
  const theme = useTheme();
  const isRented = state === 'rented';
  const color = isRented ? 'accent' : 'secondaryText';
  return (
    <Tinted
      accessible
      tone="accent"
      style={[
        styles.tile,
        !isRented && { backgroundColor: theme.inset, borderColor: theme.border },
      ]}
    >
      <AppText variant="smallChip" color={color}>{`GPU ${gpu.index}`}</AppText>
      <AppText
        variant={state === 'unknown' ? 'smallLabel' : 'value'}
        color={isRented || state === 'free' ? 'text' : 'secondaryText'}
      >
        {isRented && lockedPrice !== null ? formatPrice(lockedPrice) : STATE_LABELS[state]}
      </AppText>
      {isRented && (
        <AppText variant="smallChip" color={color}>
          {RENTAL_LABELS[gpu.rentalType]}
        </AppText>
      )}
      {gpu.tempC !== null && (
        <AppText variant="footnote" color={temperatureColor} style={styles.temperature}>
          {formatTemperature(gpu.tempC)}
        </AppText>
      )}
    </Tinted>
  );
}

const styles = StyleSheet.create({
  temperature: { marginTop: 'auto' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: radii.tile,
  },
});
