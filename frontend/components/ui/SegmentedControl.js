import { StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, radii, space } from '@/styles/tokens';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

/**
 * A choice of one among a few options.
 * @template Value
 * @param {{ label: string, options: { value: Value, label: string }[], value: Value, onChange: (value: Value) => void }} props
 */
export default function SegmentedControl({ label, options, value, onChange }) {
  const theme = useTheme();
  return (
    <Card role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.centered,
              styles.segment,
              isSelected && { backgroundColor: theme.accent },
            ]}
          >
            <AppText
              variant="smallLabel"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, gap: 0, borderRadius: radii.control },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: space.xs, borderRadius: 11 },
});
