import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * Lays out its children, usually two fragments of cards, side by side on a wide screen and one
 * after the other on a narrow one. Rotating keeps their state.
 * @param {{ children: import('react').ReactNode }} props
 */
export default function Columns({ children }) {
  const isWide = useScreenLayout().columnCount > 1;
  return (
    <View style={isWide ? styles.row : layout.stack}>
      {Children.map(children, (column) => (
        <View style={[layout.stack, isWide && layout.fill]}>{column}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
});
