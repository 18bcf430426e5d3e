import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import { getCompleteDaysRange } from '@/domain/app/dayRange';
import { formatMoney } from '@/domain/app/formatNumber';
import { getOutageLoss } from '@/domain/attention/loss';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useEarningsReport, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { space } from '@/styles/tokens';

function LabelledFigure({ label, ...figureProps }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="overline">{label}</AppText>
      <Figure variant="figure" {...figureProps} />
    </View>
  );
}

/**
 * The summary's amount: the loss during an outage, otherwise yesterday's earnings. Without those,
 * it is the marketplace's daily average.
 * @param {{ machines: import('@/domain/fleet/fleet').LiveMachine[], summary: import('@/domain/fleet/fleet').FleetSummary }} props
 */
export default function FleetMoneyFigure({ machines, summary }) {
  const hasOutage = summary.offlineCount > 0;
  const lacksBillingScope = useIsBillingScopeMissing();
  const yesterday = getCompleteDaysRange(useCurrentDay(), 1);
  const { report, error } = useEarningsReport(yesterday, { isEnabled: !hasOutage });
  if (hasOutage) {
    const loss = formatMoney(getOutageLoss(machines), 0);
    return <LabelledFigure label="Losing about" color="danger" value={loss} unit="/day" />;
  }
  if (!report && (error || lacksBillingScope)) {
    const average = formatMoney(summary.avgEarnPerDay);
    return <LabelledFigure label="Average per day" color="accent" value={average} />;
  }
  const total = formatMoney(report?.totals.total);
  return <LabelledFigure label="Yesterday (UTC)" color="accent" value={total} />;
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', marginLeft: 'auto', gap: space.sm },
});
