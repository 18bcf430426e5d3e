import { View } from 'react-native';
import FigureAge from '@/components/earnings/FigureAge';
import SectionFigure from '@/components/earnings/SectionFigure';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import TextButton from '@/components/ui/TextButton';
import { formatCount } from '@/domain/app/formatNumber';
import { selectPeriodPayouts, sumPayouts } from '@/domain/payouts/payouts';
import { useEarningsRefresh } from '@/hooks/earnings/useEarnings';
import { layout } from '@/styles/layout';

/**
 * What was paid out in the statement's period, or that the PDF will have no payouts.
 * @param {{ range: import('@/domain/app/dayRange').DayRange, payoutList: import('@/domain/payouts/payouts').PayoutList | null, error: Error | null }} props
 */
export default function StatementPayouts({ range, payoutList, error }) {
  const refresh = useEarningsRefresh();
  const paidPayouts = payoutList && selectPeriodPayouts(payoutList.payouts, range).paid;
  return (
    <Card testID="statement-payouts">
      <View accessible style={layout.spread}>
        <AppText variant="overline">Paid out</AppText>
        <SectionFigure
          variant="figure"
          amount={paidPayouts && sumPayouts(paidPayouts)}
          isLoading={!payoutList && !error}
        />
      </View>
      {payoutList && (
        <FigureAge
          fetchedAt={payoutList.fetchedAt}
          prefix={`${formatCount(paidPayouts.length, 'payout')} · updated `}
        />
      )}
      {error && (
        <View style={layout.row}>
          <AppText variant="caption" color="warning" style={layout.fill}>
            {payoutList
              ? 'Payouts could not be updated. The PDF gives their date.'
              : 'Payouts could not be loaded, so the PDF leaves them out.'}
          </AppText>
          <TextButton label="Try again" disabled={refresh.isPending} onPress={refresh.run} />
        </View>
      )}
    </Card>
  );
}
