import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { listComponents } from '@/domain/earnings/earnings';
import { formatMoney } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A name and a total over the total's components.
 * @param {{ name: string, amounts: import('@/domain/earnings/earnings').Amounts, onPress?: () => void, testID?: string }} props
 */
export default function AmountsRow({ name, amounts, onPress, testID }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible testID={testID} onPress={onPress} style={styles.row}>
      <View style={layout.row}>
        <AppText variant="label" numberOfLines={2} style={layout.fill}>
          {name}
        </AppText>
        <AppText variant="value">{formatMoney(amounts.total)}</AppText>
      </View>
      <View style={[layout.spread, styles.components]}>
        {listComponents(amounts).map(({ label, amount }) => (
          <AppText key={label} variant="footnote">
            {label} {formatMoney(amount)}
          </AppText>
        ))}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, gap: space.xs },
  components: { columnGap: space.sm },
});
