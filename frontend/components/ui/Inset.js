import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';

/**
 * A recessed area inside a card.
 * @param {import('react-native').ViewProps} props
 */
export default function Inset({ style, ...viewProps }) {
  const theme = useTheme();
  return <View {...viewProps} style={[styles.inset, { backgroundColor: theme.inset }, style]} />;
}

const styles = StyleSheet.create({
  inset: { borderRadius: radii.tile, paddingHorizontal: space.md, paddingVertical: 10 },
});
