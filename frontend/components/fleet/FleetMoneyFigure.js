import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import { formatMoney } from '@/domain/app/formatNumber';
import { getOutageLoss } from '@/domain/attention/loss';
import { useYesterdayEarnings } from '@/hooks/earnings/useYesterdayEarnings';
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
  const { amount, hasFailed } = useYesterdayEarnings({ isEnabled: !hasOutage });
  if (hasOutage) {
    const loss = formatMoney(getOutageLoss(machines), 0);
    return <LabelledFigure label="Losing about" color="danger" value={loss} unit="/day" />;
  }
  if (amount === null && hasFailed) {
    const average = formatMoney(summary.avgEarnPerDay);
    return <LabelledFigure label="Average per day" color="accent" value={average} />;
  }
  return <LabelledFigure label="Yesterday (UTC)" color="accent" value={formatMoney(amount)} />;
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', marginLeft: 'auto', gap: space.sm },
});
