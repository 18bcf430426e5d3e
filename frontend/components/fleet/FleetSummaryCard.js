import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import { formatMoney, formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import FleetStrip from './FleetStrip';

/**
 * The totals above the cards.
 * @param {{ machines: import('@rackyield/core').Machine[], summary: import('@/domain/fleet/fleet').FleetSummary }} props
 */
export default function FleetSummaryCard({ machines, summary }) {
  const { gpuCounts, totalGpuCount, avgEarnPerDay } = summary;
  const isKnown = gpuCounts.unknown < totalGpuCount;
  return (
    <Card testID="fleet-summary">
      <View style={styles.figures}>
        <View accessible style={layout.shrink}>
          <AppText variant="overline">GPUs rented</AppText>
          <Figure
            variant="hero"
            value={isKnown ? formatQuantity(gpuCounts.rented) : MISSING_VALUE}
            unit={` of\u00a0${formatQuantity(totalGpuCount)}`}
          />
        </View>
        <View accessible style={styles.earnings}>
          <AppText variant="overline">Average per day</AppText>
          <Figure variant="figure" color="accent" value={formatMoney(avgEarnPerDay)} />
        </View>
      </View>
      <FleetStrip machines={machines} summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  earnings: { alignItems: 'flex-end', gap: space.sm },
});
