import BillingScopeExplainer from '@/components/earnings/BillingScopeExplainer';
import EarningsFailureBanner from '@/components/earnings/EarningsFailureBanner';
import FigureAge from '@/components/earnings/FigureAge';
import TotalCard from '@/components/earnings/TotalCard';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Columns from '@/components/ui/Columns';
import SectionLabel from '@/components/ui/SectionLabel';
import { countDays } from '@/domain/app/dayRange';
import { formatCount } from '@/domain/app/formatNumber';
import { formatPeriod } from '@/domain/statement/statementPeriod';
import { useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useStatement, useStatementPeriod } from '@/hooks/statement/useStatement';
import BusinessDetailsCard from './BusinessDetailsCard';
import ExportButtons from './ExportButtons';
import PeriodPicker from './PeriodPicker';
import StatementPayouts from './StatementPayouts';

function describeScope(range, statement) {
  const parts = [formatPeriod(range), formatCount(countDays(range), 'day')];
  if (statement) parts.push(formatCount(statement.machineRows.length, 'machine'));
  return parts.join(' · ');
}

/**
 * Chooses a period, shows its totals and exports them.
 * @param {{ initialRange?: import('@/domain/app/dayRange').DayRange }} props
 */
export default function StatementForm({ initialRange }) {
  const { presetValue, range, periodError, selectPreset, selectRange } =
    useStatementPeriod(initialRange);
  const { statement, isUpdating, error, payouts } = useStatement(range, { isValid: !periodError });
  const fetchedAt = statement?.report.fetchedAt;
  if (useIsBillingScopeMissing()) return <BillingScopeExplainer />;
  return (
    <Columns>
      <>
        <PeriodPicker
          presetValue={presetValue}
          range={range}
          onSelectPreset={selectPreset}
          onSelectRange={selectRange}
        />
        <BusinessDetailsCard />
      </>
      <>
        <SectionLabel>Totals</SectionLabel>
        {periodError ? (
          <Banner tone="danger" icon="calendar" {...periodError} />
        ) : (
          <>
            <EarningsFailureBanner error={error} fetchedAt={fetchedAt} />
            <TotalCard
              testID="statement-totals"
              title="Earned"
              amounts={statement?.report.totals}
              error={error}
              failureText="Earnings for this period could not be loaded."
            >
              <AppText variant="footnote">{describeScope(range, statement)}</AppText>
              <FigureAge
                fetchedAt={fetchedAt}
                prefix={isUpdating ? 'Updating… Last updated ' : undefined}
              />
            </TotalCard>
            <StatementPayouts range={range} payoutList={payouts.payoutList} error={payouts.error} />
          </>
        )}
        <ExportButtons
          statement={statement}
          isUpdating={isUpdating}
          isUpdatingPayouts={payouts.isFetching}
        />
      </>
    </Columns>
  );
}
