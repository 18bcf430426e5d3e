import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { COMPONENTS } from '@/domain/earnings/earnings';
import { formatMoney } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

const COMPONENT_COLORS = {
  gpu: 'rentedSlot',
  storage: 'info',
  bandwidth: 'secondaryText',
};

/**
 * A stacked bar of the positive components of `amounts`, over a legend of all of them.
 * @param {{ amounts: import('@/domain/earnings/earnings').Amounts }} props
 */
export default function ComponentBreakdown({ amounts }) {
  const theme = useTheme();
  const components = COMPONENTS.map((component) => ({
    ...component,
    amount: amounts[component.name],
  }));
  const segments = components.filter(({ amount }) => Number(amount) > 0);
  const getFill = (name) => ({ backgroundColor: theme[COMPONENT_COLORS[name]] });
  return (
    <>
      <View
        aria-hidden
        style={[styles.bar, segments.length === 0 && { backgroundColor: theme.freeSlot }]}
      >
        {segments.map(({ name, amount }) => (
          // Cents, because flex factors that sum to less than 1 leave part of the bar empty.
          <View key={name} style={[styles.segment, getFill(name), { flexGrow: amount * 100 }]} />
        ))}
      </View>
      <View style={layout.spread}>
        {components.map(({ name, label, amount }) => (
          <View key={name} accessible style={styles.legendItem}>
            <View style={layout.tightRow}>
              <View style={[styles.dot, getFill(name)]} />
              <AppText variant="footnote">{label}</AppText>
            </View>
            <AppText variant="value">{formatMoney(amount)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
  legendItem: { gap: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
