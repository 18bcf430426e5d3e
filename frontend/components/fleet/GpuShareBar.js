import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { formatQuantity } from '@/domain/app/formatNumber';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';

const COLORS_BY_STATE = {
  rented: 'rentedSlot',
  free: 'freeSlot',
  offline: 'danger',
  unknown: 'slotOutline',
};
const BAR_HEIGHT = 8;

/**
 * The fleet's GPUs by state, as one bar with the counts beneath.
 * @param {Pick<import('@/domain/fleet/fleet').FleetSummary, 'gpuCounts'>} props
 */
export default function GpuShareBar({ gpuCounts }) {
  const theme = useTheme();
  const states = Object.keys(COLORS_BY_STATE).filter((state) => gpuCounts[state] > 0);
  if (states.length === 0) return null;
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {states.map((state) => (
          <View
            key={state}
            style={[
              styles.segment,
              { flexGrow: gpuCounts[state], backgroundColor: theme[COLORS_BY_STATE[state]] },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption">
        {states.map((state, index) => (
          <AppText key={state} variant="caption">
            {index > 0 && ' · '}
            <AppText variant="caption" color={state === 'offline' ? 'danger' : undefined}>
              {formatQuantity(gpuCounts[state], state)}
            </AppText>
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  // The minimum keeps one offline machine in 600 visible.
  segment: { minWidth: BAR_HEIGHT },
});
