import { View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';

/**
 * A view with the fill and border of a tone.
 * @param {import('react-native').ViewProps & { tone: import('@/styles/tokens').Tone }} props
 */
export default function Tinted({ tone, style, ...viewProps }) {
  const { fill, border } = useTheme().tints[tone];
  return (
    <View
      {...viewProps}
      style={[{ backgroundColor: fill, borderColor: border, borderWidth: 1 }, style]}
    />
  );
}
