import { Text } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { textStyles } from '@/styles/tokens';

const SECONDARY_VARIANTS = ['caption', 'footnote', 'overline'];
// Display sizes are already large, so they grow less, as the system's own do.
const DISPLAY_VARIANTS = ['hero', 'screenTitle', 'figure', 'title'];

/**
 * Text in one of the theme's styles. `color` names a theme colour; captions, footnotes and
 * overlines default to the secondary one.
 * @param {import('react-native').TextProps & { variant?: keyof typeof textStyles, color?: string, isCentered?: boolean }} props
 */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  const theme = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: theme[color ?? defaultColor] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
