import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, radii, space } from '@/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function getAppearance(theme, variant) {
  const { fill, border } = theme.tints.danger;
  return {
    primary: { backgroundColor: theme.accent, borderColor: theme.accent, labelColor: 'onAccent' },
    secondary: { backgroundColor: theme.card, borderColor: theme.border, labelColor: 'text' },
    inset: { backgroundColor: theme.inset, borderColor: theme.border, labelColor: 'text' },
    danger: { backgroundColor: fill, borderColor: border, labelColor: 'danger' },
  }[variant];
}

/**
 * A full-width button. `secondary` belongs on the page and `inset` inside a card.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {'primary' | 'secondary' | 'inset' | 'danger'} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.isCompact]
 * @param {import('react-native').ViewStyle} [props.style]
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const { labelColor, ...colors } = getAppearance(theme, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      {...touchableProps}
      style={[layout.centered, styles.button, isCompact && styles.compact, colors, style]}
    >
      {isBusy && <ActivityIndicator color={theme[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="value" color={labelColor} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.tile },
});
