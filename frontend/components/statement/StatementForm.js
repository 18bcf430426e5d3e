import BillingScopeExplainer from '@/components/earnings/BillingScopeExplainer';
import EarningsFailureBanner from '@/components/earnings/EarningsFailureBanner';
import TotalCard from '@/components/earnings/TotalCard';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Columns from '@/components/ui/Columns';
import SectionLabel from '@/components/ui/SectionLabel';
import { formatCount } from '@/domain/app/formatNumber';
import { countDays, formatPeriod } from '@/domain/statement/statementPeriod';
import { useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useStatement } from '@/hooks/statement/useStatement';
import ExportButtons from './ExportButtons';
import PeriodPicker from './PeriodPicker';

function describeScope(range, statement) {
  const parts = [formatPeriod(range), formatCount(countDays(range), 'day')];
  if (statement) parts.push(formatCount(statement.rows.length, 'machine'));
  return parts.join(' · ');
}

/** Chooses a period, shows its totals and exports them. */
export default function StatementForm() {
  const {
    presetValue,
    range,
    periodError,
    statement,
    isUpdating,
    error,
    selectPreset,
    selectRange,
  } = useStatement();
  if (useIsBillingScopeMissing()) return <BillingScopeExplainer />;
  return (
    <Columns>
      <PeriodPicker
        presetValue={presetValue}
        range={range}
        onSelectPreset={selectPreset}
        onSelectRange={selectRange}
      />
      <>
        <SectionLabel>Totals</SectionLabel>
        {periodError ? (
          <Banner tone="danger" icon="calendar" {...periodError} />
        ) : (
          <>
            <EarningsFailureBanner error={error} fetchedAt={statement?.fetchedAt} />
            <TotalCard
              testID="statement-totals"
              title="Earned"
              amounts={statement?.totals}
              error={error}
              failureText="Earnings for this period could not be loaded."
            >
              <AppText variant="footnote">{describeScope(range, statement)}</AppText>
              {statement && (
                <AppText variant="footnote">
                  {isUpdating ? (
                    'Updating…'
                  ) : (
                    <>
                      Updated <Age time={statement.fetchedAt} />
                    </>
                  )}
                </AppText>
              )}
            </TotalCard>
          </>
        )}
        <ExportButtons statement={statement} isUpdating={isUpdating} />
      </>
    </Columns>
  );
}
