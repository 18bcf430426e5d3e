import { useNavigation } from '@react-navigation/native';
import EarningsFailureBanner from '@/components/earnings/EarningsFailureBanner';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Divider from '@/components/ui/Divider';
import HistoryFailureBanner from '@/components/uptime/HistoryFailureBanner';
import { countDays } from '@/domain/app/dayRange';
import { formatCount } from '@/domain/app/formatNumber';
import {
  describeBreakEven,
  describePower,
  describePrices,
  formatDays,
} from '@/domain/profit/describeProfit';
import { PROFIT_WINDOW_DAY_COUNT } from '@/domain/profit/profit';
import ProfitCard from './ProfitCard';
import ProfitSkeleton from './ProfitSkeleton';
import ProfitSummary from './ProfitSummary';

function EarningsBasis({ state: { profit, earningsSource, fetchedAt } }) {
  const days = `${formatDays(profit.range)} UTC`;
  if (earningsSource === null) return `Costs of ${days}.`;
  if (earningsSource === 'report') {
    return (
      <>
        Earnings and costs of {days}, updated <Age time={fetchedAt} />.
      </>
    );
  }
  if (profit.breakdown.earnings === null) {
    return `This key cannot read earnings, and Vast.ai reports no average for this machine. Costs of ${days}.`;
  }
  return (
    <>
      This key cannot read earnings, so this uses Vast.ai’s running average, updated{' '}
      <Age time={fetchedAt} />. It lags by days. Costs of {days}.
    </>
  );
}

function Estimate({ costs, state }) {
  const { status, retry, profit, earningsSource, error } = state;
  if (status === 'samples_failed') return <HistoryFailureBanner onRetry={retry} />;
  if (status === 'loading') return <ProfitSkeleton />;
  if (profit === null) {
    return (
      <AppText variant="caption">
        Your costs are saved. The estimate needs one full day in your fleet, and a check that finds
        which GPUs are rented.
      </AppText>
    );
  }
  return (
    <>
      <ProfitSummary
        breakdown={profit.breakdown}
        unit="a day"
        earningsLabel={earningsSource === 'average' ? 'Average' : undefined}
      />
      {earningsSource === null && <EarningsFailureBanner error={error} />}
      {profit.breakEven?.isAboveListedPrice && (
        <Banner
          tone="warning"
          icon="warning"
          title="Your price is below break-even"
          message={describeBreakEven(profit)}
        />
      )}
      <Divider />
      <AppText variant="caption">{describePrices(costs, profit)}</AppText>
      <AppText variant="footnote">
        <EarningsBasis state={state} /> {describePower(profit)}
      </AppText>
    </>
  );
}

/**
 * A machine's estimated net per day and break-even price.
 * @param {{ machineId: string, costs: import('@/domain/profit/costs').Costs, state: import('@/hooks/profit/useDailyProfit').DailyProfitState }} props
 */
export default function DailyProfitCard({ machineId, costs, state }) {
  const navigation = useNavigation();
  const dayCount = state.profit ? countDays(state.profit.range) : PROFIT_WINDOW_DAY_COUNT;
  const periodText = dayCount === 1 ? 'yesterday' : `last ${formatCount(dayCount, 'day')}`;
  return (
    <ProfitCard
      testID="machine-profit"
      title={
        state.earningsSource === 'average' ? 'Estimated profit' : `Estimated profit · ${periodText}`
      }
      action={{ label: 'Edit costs', onPress: () => navigation.navigate('Costs', { machineId }) }}
    >
      <Estimate costs={costs} state={state} />
    </ProfitCard>
  );
}
