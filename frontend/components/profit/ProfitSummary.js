import Decimal from 'decimal.js';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import { isZeroAmount } from '@/domain/earnings/earnings';
import { formatMoney, MISSING_VALUE } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import StatRow from './StatRow';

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
 * @param {{ breakdown: import('@/domain/profit/profit').ProfitBreakdown, caption: string, earningsLabel: string }} props
 */
export default function ProfitSummary({ breakdown, caption, earningsLabel }) {
  const { earnings, electricity, fixed, net } = breakdown;
  const formatCost = (amount) => formatMoney(new Decimal(amount).negated());
  return (
    <>
      <View accessible style={[layout.spread, styles.headline]}>
        <Figure variant="figure" value={formatMoney(net)} color={getNetColor(net)} />
        <AppText variant="caption">{caption}</AppText>
      </View>
      <StatRow
        stats={[
          { label: earningsLabel, value: formatMoney(earnings) },
          { label: 'Electricity', value: formatCost(electricity) },
          { label: 'Fixed costs', value: isZeroAmount(fixed) ? MISSING_VALUE : formatCost(fixed) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline' } });
