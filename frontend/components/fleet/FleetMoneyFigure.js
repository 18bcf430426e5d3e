import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import { formatMoney } from '@/domain/app/formatNumber';
import { getOutageLoss } from '@/domain/attention/loss';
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
  if (summary.offlineCount > 0) {
    const loss = formatMoney(getOutageLoss(machines), 0);
    return <LabelledFigure label="Losing about" color="danger" value={loss} unit="/day" />;
  }
  return (
    <LabelledFigure
      label="Average per day"
      color="accent"
      value={formatMoney(summary.avgEarnPerDay)}
    />
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end', gap: space.sm } });
