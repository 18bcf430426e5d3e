import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import RowGroup from '@/components/ui/RowGroup';
import { formatMoney } from '@/domain/app/formatNumber';
import { getPayoutKey, sumPayouts } from '@/domain/payouts/payouts';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import PayoutRow from './PayoutRow';

/**
 * Payouts under a heading with their total.
 * @param {{ title: string, payouts: import('@rackyield/core').Payout[] }} props
 */
export default function PayoutGroup({ title, payouts }) {
  return (
    <View testID="payout-group" style={styles.group}>
      <View accessible role="heading" style={[layout.spread, styles.heading]}>
        <AppText variant="overline">{title}</AppText>
        <AppText variant="smallLabel" color="secondaryText">
          {formatMoney(sumPayouts(payouts))}
        </AppText>
      </View>
      <RowGroup>
        {payouts.map((payout) => (
          <PayoutRow key={getPayoutKey(payout)} payout={payout} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { marginTop: space.xs, marginLeft: space.xs, marginRight: space.lg },
});
