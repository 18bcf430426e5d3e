import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';

/**
 * The bordered surface that holds most content.
 * @param {import('react-native').ViewProps} props
 */
export default function Card({ style, ...viewProps }) {
  const theme = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: theme.card, borderColor: theme.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: space.lg, gap: space.md },
});
