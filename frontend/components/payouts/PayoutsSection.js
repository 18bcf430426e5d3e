import BillingScopeExplainer from '@/components/earnings/BillingScopeExplainer';
import EarningsFailureBanner from '@/components/earnings/EarningsFailureBanner';
import { HeaderTimeContext } from '@/components/earnings/FigureAge';
import SectionPlaceholder from '@/components/earnings/SectionPlaceholder';
import UpdatedSubtitle from '@/components/earnings/UpdatedSubtitle';
import Card from '@/components/ui/Card';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import { useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { usePayouts } from '@/hooks/payouts/usePayouts';
import PayoutHistory from './PayoutHistory';
import PayoutSummaryCard from './PayoutSummaryCard';

/** The age of the payouts, for the screen's header. */
export function PayoutsSubtitle() {
  return <UpdatedSubtitle fetchedAt={usePayouts().payoutList?.fetchedAt} />;
}

/** What the marketplace has invoiced and paid. */
export default function PayoutsSection() {
  const { payoutList, error } = usePayouts();
  // Only an earnings request records the permission, so payouts that did load are still shown.
  if (useIsBillingScopeMissing() && (error || !payoutList)) return <BillingScopeExplainer />;
  return (
    <HeaderTimeContext value={payoutList?.fetchedAt ?? null}>
      <EarningsFailureBanner error={error} fetchedAt={payoutList?.fetchedAt} />
      <Columns>
        <PayoutSummaryCard payoutList={payoutList} error={error} />
        <>
          {!payoutList && (
            <Card>
              <SectionPlaceholder
                error={error}
                failureText="Payouts could not be loaded."
                height={160}
              />
            </Card>
          )}
          {payoutList?.payouts.length === 0 && (
            <EmptyState
              icon="wallet"
              title="No payouts yet"
              message="Connect Wise, PayPal or Stripe on Vast.ai. Each payout then appears here."
            />
          )}
          {payoutList && <PayoutHistory payoutList={payoutList} />}
        </>
      </Columns>
    </HeaderTimeContext>
  );
}
