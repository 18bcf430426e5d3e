import Decimal from 'decimal.js';
import { StyleSheet, View } from 'react-native';
import Figure from '@/components/ui/Figure';
import Stat from '@/components/ui/Stat';
import { formatMoney } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';

/**
 * Returns the theme colour of a net amount; only a loss has one.
 * @param {string | null} net
 * @returns {string | undefined}
 */
export function getNetColor(net) {
  return net !== null && new Decimal(net).lt(0) ? 'danger' : undefined;
}

/**
 * A net amount above the terms that it is computed from.
 * @param {{ breakdown: import('@/domain/profit/profit').ProfitBreakdown, unit: string, earningsLabel?: string }} props
 */
export default function ProfitSummary({ breakdown, unit, earningsLabel = 'Earned' }) {
  const { earnings, electricity, fixed, net } = breakdown;
  const formatCost = (amount) => formatMoney(new Decimal(amount).negated());
  return (
    <>
      <Figure
        variant="figure"
        value={formatMoney(net)}
        unit={` ${unit}`}
        color={getNetColor(net)}
      />
      <View style={layout.spread}>
        <Stat label={earningsLabel} value={formatMoney(earnings)} style={styles.stat} />
        <Stat label="Electricity" value={formatCost(electricity)} style={styles.stat} />
        <Stat label="Fixed" value={formatCost(fixed)} style={styles.stat} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ stat: { minWidth: '27%' } });
