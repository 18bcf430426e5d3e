import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import { formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { summarizeFleet } from '@/domain/fleet/fleet';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space } from '@/styles/tokens';
import FleetMoneyFigure from './FleetMoneyFigure';
import GpuShareBar from './GpuShareBar';
import RecentActivityLine from './RecentActivityLine';

/**
 * The state of the business, above the machines.
 * @param {{ machines: import('@/domain/fleet/fleet').LiveMachine[] }} props
 */
export default function FleetSummaryCard({ machines }) {
  const theme = useTheme();
  const isWide = useScreenLayout().columnCount > 1;
  const summary = summarizeFleet(machines);
  const { gpuCounts, totalGpuCount } = summary;
  const isKnown = gpuCounts.unknown < totalGpuCount;
  return (
    <Card
      testID="fleet-summary"
      style={[
        isWide && styles.wideCard,
        summary.offlineCount > 0 && { borderColor: theme.tints.danger.border },
      ]}
    >
      <View style={[styles.figures, isWide && layout.fill]}>
        <View accessible>
          <AppText variant="overline">GPUs rented</AppText>
          <Figure
            variant="hero"
            value={isKnown ? formatQuantity(gpuCounts.rented) : MISSING_VALUE}
            unit={` of\u00a0${formatQuantity(totalGpuCount)}`}
          />
        </View>
        <FleetMoneyFigure machines={machines} summary={summary} />
      </View>
      <View style={[layout.stack, isWide && layout.fill]}>
        <GpuShareBar gpuCounts={gpuCounts} />
        {summary.offlineCount === 0 && <RecentActivityLine />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: space.xxl + space.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
