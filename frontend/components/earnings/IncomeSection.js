/** @import { Period } from '@/domain/earnings/periods' */
import FleetProfitCard from '@/components/profit/FleetProfitCard';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import { formatPeriodTitle, getPeriodRange } from '@/domain/earnings/periods';
import { hasNoEarnings } from '@/domain/earnings/summary';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useEarningsQuery, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useEarningsDashboard } from '@/hooks/earnings/useEarningsDashboard';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import BalanceCard from './BalanceCard';
import BillingScopeExplainer from './BillingScopeExplainer';
import EarningsFailureBanner from './EarningsFailureBanner';
import EarningsTableCard from './EarningsTableCard';
import { HeaderTimeContext } from './FigureAge';
import PeriodCard from './PeriodCard';
import ProjectionCard from './ProjectionCard';
import UpdatedSubtitle from './UpdatedSubtitle';

/** The age of the balance, for the screen's header. */
export function IncomeSubtitle() {
  return <UpdatedSubtitle fetchedAt={useEarningsQuery(RECENT_QUERY).exactReport?.fetchedAt} />;
}

/**
 * What the fleet earned: the running totals, and one period in detail.
 * @param {{ period: Period, onChangePeriod: (period: Period) => void, onExport: () => void }} props
 */
export default function IncomeSection({ period, onChangePeriod, onExport }) {
  const currentDay = useCurrentDay();
  const dashboard = useEarningsDashboard(period);
  const { recent, month, allTime, selected } = dashboard;
  if (useIsBillingScopeMissing()) return <BillingScopeExplainer />;
  const failure = [recent, month, selected, allTime].find(({ error }) => error);
  const range = selected.report ?? getPeriodRange(period, currentDay);
  const title = formatPeriodTitle(period, { range, currentDay });
  const balanceCard = <BalanceCard recent={recent} month={month} allTime={allTime} />;
  return (
    <HeaderTimeContext value={recent.report?.fetchedAt ?? null}>
      <EarningsFailureBanner
        error={failure?.error ?? null}
        fetchedAt={(failure ?? recent).report?.fetchedAt}
      />
      {hasNoEarnings({ allTime: allTime.report, recent: recent.report }) ? (
        <>
          {balanceCard}
          <EmptyState
            icon="stats-chart"
            title="No earnings yet"
            message="Earnings appear here after your first rental. Check on Vast.ai that your machines are listed."
          />
        </>
      ) : (
        <Columns>
          <>
            {balanceCard}
            <PeriodCard
              period={period}
              title={title}
              dashboard={dashboard}
              onChangePeriod={onChangePeriod}
            />
            <ProjectionCard month={month} recent={recent} />
          </>
          <>
            <EarningsTableCard title={title} isClosed={period.offset < 0} dashboard={dashboard} />
            <FleetProfitCard />
            <Button icon="document-text-outline" label="Export PDF" onPress={onExport} />
          </>
        </Columns>
      )}
    </HeaderTimeContext>
  );
}
