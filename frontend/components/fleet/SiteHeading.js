import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { summarizeFleet } from '@/domain/fleet/fleet';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

function describeSite({ offlineCount, gpuCounts, totalGpuCount }, machineCount) {
  const formatShare = (count, total) => `${formatQuantity(count)} of ${formatQuantity(total)}`;
  if (offlineCount > 0) return `${formatShare(offlineCount, machineCount)} offline`;
  if (gpuCounts.unknown === totalGpuCount) return MISSING_VALUE;
  return `${formatShare(gpuCounts.rented, totalGpuCount)} rented`;
}

/**
 * A site's name above its machines, with how many are offline or else how many GPUs are rented.
 * @param {{ name: string, machines: import('@/domain/fleet/fleet').LiveMachine[] }} props
 */
export default function SiteHeading({ name, machines }) {
  const summary = summarizeFleet(machines);
  return (
    <View style={[layout.spread, styles.heading]}>
      <AppText variant="overline" role="heading" style={layout.shrink}>
        {name}
      </AppText>
      <AppText variant="caption" color={summary.offlineCount > 0 ? 'danger' : undefined}>
        {describeSite(summary, machines.length)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
});
