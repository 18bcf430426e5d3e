import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';
import Divider from './Divider';

/**
 * One row's slice of a card, so that a virtualised list looks like a `RowGroup`.
 * @param {{ isFirst: boolean, isLast: boolean, children: import('react').ReactNode }} props
 */
export default function GroupedCell({ isFirst, isLast, children }) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: theme.card, borderColor: theme.border },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Grows to the height of its neighbour in another column, so that the card has no gap.
  cell: { flexGrow: 1, borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: space.lg },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
