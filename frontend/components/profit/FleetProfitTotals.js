import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Divider from '@/components/ui/Divider';
import Figure from '@/components/ui/Figure';
import HistoryFailureBanner from '@/components/uptime/HistoryFailureBanner';
import { formatCount, MISSING_VALUE } from '@/domain/app/formatNumber';
import { describeFleetBasis, formatDays } from '@/domain/profit/describeProfit';
import { space } from '@/styles/tokens';
import ProfitRow from './ProfitRow';
import ProfitSkeleton from './ProfitSkeleton';
import ProfitSummary from './ProfitSummary';

/**
 * Rows under a heading, inside a card.
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function ProfitRowGroup({ title, children }) {
  return (
    <>
      <Divider />
      <View style={{ marginBottom: -space.sm }}>
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
        {children}
      </View>
    </>
  );
}

/**
 * The fleet's net with its totals by site, in every state. `children` go above the footnote.
 * @param {{ state: import('@/hooks/profit/useFleetProfit').FleetProfitState, children?: import('react').ReactNode }} props
 */
export default function FleetProfitTotals({ state, children }) {
  const { profit, report, error, haveSamplesFailed, retrySamples } = state;
  if (haveSamplesFailed) return <HistoryFailureBanner onRetry={retrySamples} />;
  if (!report && error) {
    return (
      <>
        <Figure variant="figure" value={MISSING_VALUE} />
        <AppText variant="caption">The earnings of these days did not load.</AppText>
      </>
    );
  }
  if (!profit) return <ProfitSkeleton />;
  if (profit.totals === null) {
    return (
      <AppText variant="caption">
        The estimate appears once a machine has costs, and a check finds which of its GPUs are
        rented.
      </AppText>
    );
  }
  return (
    <>
      <ProfitSummary
        breakdown={profit.totals}
        unit={`from ${formatCount(profit.rows.length, 'machine')}`}
      />
      {profit.siteTotals.length > 0 && (
        <ProfitRowGroup title="By site">
          {profit.siteTotals.map((totals) => (
            <ProfitRow key={totals.name} title={totals.name} breakdown={totals} />
          ))}
        </ProfitRowGroup>
      )}
      {children}
      <AppText variant="footnote">
        Earnings and costs of {formatDays(report)} UTC, updated <Age time={report.fetchedAt} />.{' '}
        {describeFleetBasis(profit)}
      </AppText>
    </>
  );
}
