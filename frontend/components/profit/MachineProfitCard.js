import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import HistoryFailureBanner from '@/components/uptime/HistoryFailureBanner';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import TextButton from '@/components/ui/TextButton';
import { getCosts } from '@/domain/profit/costs';
import { formatCount, formatMoney, formatPercent, formatQuantity } from '@/domain/app/formatNumber';
import {
  estimateDailyProfit,
  isRoughEstimate,
  OCCUPANCY_WINDOW_DAY_COUNT,
} from '@/domain/profit/profit';
import { useRecentOccupancy } from '@/hooks/profit/useRecentOccupancy';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import AddCostsCard from './AddCostsCard';
import ProfitSkeleton from './ProfitSkeleton';
import ProfitSummary from './ProfitSummary';
import StatRow from './StatRow';

function describeBreakEven({ price, assumesFullOccupancy }, { ratio }) {
  const condition = assumesFullOccupancy
    ? 'Even fully rented'
    : `Rented ${formatPercent(ratio)} of the time`;
  return `${condition}, this machine needs ${formatMoney(price)} per GPU-hour to cover its costs.`;
}

function describeBasis({ net, breakEven }, { sampleCount }) {
  const isRough = isRoughEstimate(sampleCount);
  return [
    `${isRough ? 'A rough estimate' : 'Estimated'} from ${formatCount(sampleCount, 'check')} in the last ${OCCUPANCY_WINDOW_DAY_COUNT} days.`,
    breakEven?.assumesFullOccupancy && 'None found a rental, so break-even assumes fully rented.',
    net === null && 'Vast.ai reports no average earnings for this machine.',
  ]
    .filter(Boolean)
    .join(' ');
}

function Estimate({ machine, costs }) {
  const { month, status, retry, occupancy } = useRecentOccupancy(machine.id);
  if (status === 'failed') return <HistoryFailureBanner onRetry={retry} />;
  if (status === 'loading') return <ProfitSkeleton />;
  if (occupancy === null) {
    return (
      <AppText variant="caption">
        Your costs are saved. The estimate appears once Vast.ai reports which GPUs are rented.
      </AppText>
    );
  }
  const profit = estimateDailyProfit({ machine, costs, occupancy, month });
  const { breakEven } = profit;
  return (
    <>
      <ProfitSummary breakdown={profit} caption="net per day" earningsLabel="Avg earnings" />
      <Divider />
      <StatRow
        stats={[
          {
            label: 'Break-even',
            value: formatMoney(breakEven?.price),
            unit: '/GPU-h',
            color: breakEven?.isAboveListedPrice ? 'warning' : undefined,
          },
          { label: 'Time rented', value: formatPercent(occupancy.ratio) },
          { label: 'Avg power', value: formatQuantity(profit.averageWatts, 'W') },
        ]}
      />
      {breakEven?.isAboveListedPrice && (
        <Banner
          tone="warning"
          icon="warning"
          title="Your price is below break-even"
          message={describeBreakEven(breakEven, occupancy)}
        />
      )}
      <AppText variant="footnote">{describeBasis(profit, occupancy)}</AppText>
    </>
  );
}

/**
 * A machine's estimated net per day and break-even price.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineProfitCard({ machine }) {
  const navigation = useNavigation();
  const costsState = useStoreValue('costs', (state) => state);
  const costs = getCosts(costsState, useSites(), machine.id);
  if (costs === null) {
    return (
      <AddCostsCard
        machineId={machine.id}
        message="See whether this machine pays for its power, and its break-even price."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={[layout.spread, styles.header]}>
        <AppText variant="overline" role="heading">
          Estimated profit
        </AppText>
        <TextButton
          label="Edit costs"
          onPress={() => navigation.navigate('Costs', { machineId: machine.id })}
          style={styles.editButton}
        />
      </View>
      <Estimate machine={machine} costs={costs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  header: { marginBottom: -space.md },
  editButton: { marginHorizontal: -space.sm },
});
