import FleetProfitCard from '@/components/profit/FleetProfitCard';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import { hasNoEarnings } from '@/domain/earnings/earnings';
import { useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useEarningsDashboard } from '@/hooks/earnings/useEarningsDashboard';
import BalanceCard from './BalanceCard';
import BillingScopeExplainer from './BillingScopeExplainer';
import ByMachineCard from './ByMachineCard';
import DailyEarningsCard from './DailyEarningsCard';
import EarningsFailureBanner from './EarningsFailureBanner';
import ProjectionCard from './ProjectionCard';

/**
 * The Premium content of the Earnings screen.
 * @param {{ onExport: () => void }} props
 */
export default function EarningsDashboard({ onExport }) {
  const { recent, month, allTime } = useEarningsDashboard();
  if (useIsBillingScopeMissing()) return <BillingScopeExplainer />;
  const failedSection = [recent, month, allTime].find((section) => section.error);
  const balanceCard = <BalanceCard recent={recent} month={month} allTime={allTime} />;
  return (
    <>
      <EarningsFailureBanner
        error={failedSection?.error ?? null}
        fetchedAt={(failedSection ?? recent).value?.fetchedAt}
      />
      {hasNoEarnings(allTime.value, recent.value?.days) ? (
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
            <DailyEarningsCard recent={recent} />
            <ProjectionCard month={month} />
            {month.value && <FleetProfitCard />}
          </>
          <>
            <ByMachineCard month={month} />
            <Button icon="document-text-outline" label="Export PDF" onPress={onExport} />
          </>
        </Columns>
      )}
    </>
  );
}
