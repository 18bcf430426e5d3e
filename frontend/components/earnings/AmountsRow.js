import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { formatMoney } from '@/domain/app/formatNumber';
import { COMPONENTS } from '@/domain/earnings/earnings';
import { formatChange } from '@/domain/earnings/periods';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A name, a change and a total over the total's components, which align from row to row.
 * @param {object} props
 * @param {string} props.name
 * @param {import('@/domain/earnings/earnings').Amounts} props.amounts
 * @param {number | null} [props.changePercent]
 * @param {boolean} props.isStacked Puts each component's amount under its label.
 * @param {() => void} [props.onPress]
 * @param {string} props.testID
 */
export default function AmountsRow({
  name,
  amounts,
  changePercent = null,
  isStacked,
  onPress,
  testID,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible testID={testID} onPress={onPress} style={styles.row}>
      <View style={[layout.row, styles.headline]}>
        <AppText variant="label" numberOfLines={2} style={layout.fill}>
          {name}
        </AppText>
        {changePercent !== null && (
          <AppText variant="footnote">{formatChange(changePercent)}</AppText>
        )}
        <AppText variant="value" style={styles.total}>
          {formatMoney(amounts.total)}
        </AppText>
      </View>
      <View style={styles.components}>
        {COMPONENTS.map((component) => (
          <AppText key={component.name} variant="footnote" style={styles[component.name]}>
            {component.label}
            {isStacked ? '\n' : ' '}
            {formatMoney(amounts[component.name])}
          </AppText>
        ))}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, gap: space.xs },
  headline: { gap: space.sm },
  total: { minWidth: 84, textAlign: 'right' },
  components: { flexDirection: 'row', gap: space.xs },
  gpu: { flex: 30 },
  storage: { flex: 33 },
  bandwidth: { flex: 37, textAlign: 'right' },
});
