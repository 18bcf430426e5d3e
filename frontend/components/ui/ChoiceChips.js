import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, radii, space } from '@/styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A horizontally scrolling choice of one option.
 * @template Value
 * @param {{ label: string, options: { value: Value, label: string }[], value: Value, onChange: (value: Value) => void, fillsWidth?: boolean }} props
 *   With `fillsWidth` the chips share the row, and scroll only if their labels do not fit.
 */
export default function ChoiceChips({ label, options, value, onChange, fillsWidth = false }) {
  const theme = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, fillsWidth && styles.filledChips]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const colors = isSelected
          ? { backgroundColor: theme.accent, borderColor: theme.accent }
          : { backgroundColor: theme.card, borderColor: theme.border };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.chip, fillsWidth && styles.filledChip, colors]}
          >
            <AppText variant="smallLabel" color={isSelected ? 'onAccent' : 'secondaryText'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { gap: 6 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  filledChips: { flexGrow: 1, gap: space.xs },
  filledChip: { flexGrow: 1, paddingHorizontal: space.xs },
});
