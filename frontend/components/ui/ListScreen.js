import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import GroupedCell from './GroupedCell';
import PullToRefresh from './PullToRefresh';
import ScreenFrame from './ScreenFrame';

/**
 * A narrow scrolling screen that ends in one virtualised card of rows.
 * @template Row
 * @param {object} props
 * @param {import('react').ReactNode} props.header Stacked above the rows.
 * @param {Row[]} props.rows
 * @param {(row: Row) => string} props.getKey
 * @param {(row: Row, index: number) => import('react').ReactNode} props.renderRow
 * @param {import('react').ReactNode} [props.action] Stays visible below the list.
 * @param {{ run: () => void, isPending: boolean }} [props.refresh] Enables pull to refresh.
 */
export default function ListScreen({ header, rows, getKey, renderRow, action, refresh }) {
  const { contentPadding } = useScreenLayout();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <FlatList
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={styles.narrow}>
            <GroupedCell isFirst={index === 0} isLast={index === rows.length - 1}>
              {renderRow(item, index)}
            </GroupedCell>
          </View>
        )}
        ListHeaderComponent={
          <View style={[layout.stack, styles.narrow, styles.header]}>{header}</View>
        }
        contentContainerStyle={[contentPadding, action && styles.aboveAction]}
        keyboardShouldPersistTaps="handled"
        // Android detaches a clipped header, which takes the focus from a field inside it.
        removeClippedSubviews={false}
        windowSize={5}
        // Without it, a change of the header renders every mounted row.
        strictMode
        refreshControl={refresh && <PullToRefresh refresh={refresh} />}
      />
      {action && (
        <View
          style={[
            contentPadding,
            { paddingTop: space.sm, paddingBottom: insets.bottom + space.sm },
          ]}
        >
          <View style={styles.narrow}>{action}</View>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  header: { marginBottom: space.md },
  aboveAction: { paddingBottom: space.sm },
});
