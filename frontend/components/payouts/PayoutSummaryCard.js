import { View } from 'react-native';
import DatedStat from '@/components/earnings/DatedStat';
import FigureAge from '@/components/earnings/FigureAge';
import SectionFigure from '@/components/earnings/SectionFigure';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Divider from '@/components/ui/Divider';
import { getDateOfDay, getDayOfDate } from '@/domain/app/dayRange';
import { formatDate } from '@/domain/app/formatTime';
import {
  getExpectedPaymentDay,
  listPendingPayouts,
  sumPaidInYear,
  sumPayouts,
} from '@/domain/payouts/payouts';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useEarningsQuery } from '@/hooks/earnings/useEarnings';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { layout } from '@/styles/layout';

function describePending(pendingPayouts, fetchedAt) {
  if (pendingPayouts.length === 0) {
    return 'Vast.ai invoices a balance of $20 or more on Fridays, and pays it a week later.';
  }
  const oldest = pendingPayouts.at(-1);
  const invoiceDate = formatDate(oldest.invoicedAt);
  if (pendingPayouts.length > 1) {
    return `${pendingPayouts.length} invoices, the oldest from ${invoiceDate}.`;
  }
  const expectedDay = getExpectedPaymentDay(oldest);
  const expectedDate = formatDate(getDateOfDay(expectedDay));
  return expectedDay < getDayOfDate(fetchedAt)
    ? `Invoiced ${invoiceDate} and expected on ${expectedDate}. Check your payout method on Vast.ai.`
    : `Invoiced ${invoiceDate}. Vast.ai usually pays the next Friday, ${expectedDate}.`;
}

/**
 * What is invoiced and not yet paid, over the balance and what was paid this year.
 * @param {{ payoutList: import('@/domain/payouts/payouts').PayoutList | null, error: Error | null }} props
 */
export default function PayoutSummaryCard({ payoutList, error }) {
  const recent = useEarningsQuery(RECENT_QUERY);
  const currentDate = getDateOfDay(useCurrentDay());
  const { payouts, fetchedAt } = payoutList ?? {};
  const pendingPayouts = payouts && listPendingPayouts(payouts);
  // A list from an earlier year knows nothing about this one.
  const year = (fetchedAt ?? currentDate).slice(0, 4);
  return (
    <Card>
      <View accessible testID="payouts-pending" style={layout.tightStack}>
        <View style={layout.spread}>
          <AppText variant="overline">On its way</AppText>
          {pendingPayouts?.length > 0 && <Chip label="Pending" tone="info" icon="time" />}
        </View>
        <SectionFigure
          variant="hero"
          amount={pendingPayouts && sumPayouts(pendingPayouts)}
          isLoading={!payouts && !error}
        />
        {payouts && (
          <AppText variant="caption">{describePending(pendingPayouts, fetchedAt)}</AppText>
        )}
        <FigureAge fetchedAt={fetchedAt} />
      </View>
      <Divider />
      <View style={layout.spread}>
        <DatedStat
          testID="payouts-balance"
          label="Not yet invoiced"
          amount={recent.exactReport?.balance}
          fetchedAt={recent.exactReport?.fetchedAt}
          error={recent.error}
        />
        <DatedStat
          testID="payouts-year"
          label={`Paid in ${year}`}
          amount={payouts && sumPaidInYear(payouts, year)}
          fetchedAt={fetchedAt}
          error={error}
        />
      </View>
    </Card>
  );
}
