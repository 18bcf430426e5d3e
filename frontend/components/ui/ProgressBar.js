import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

/**
 * A bar filled to `share`, from 0 to 1. It is decorative: state the figure beside it.
 * @param {{ share: number, height?: number }} props
 */
export default function ProgressBar({ share, height = 6 }) {
  const theme = useTheme();
  const width = `${100 * Math.min(Math.max(share, 0), 1)}%`;
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: theme.freeSlot }]}>
      <View style={{ width, height, backgroundColor: theme.rentedSlot }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radii.pill, overflow: 'hidden' } });
