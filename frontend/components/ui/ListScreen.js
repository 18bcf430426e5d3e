import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import GroupedCell from './GroupedCell';
import PullToRefresh from './PullToRefresh';
import ScreenFrame from './ScreenFrame';

// Memoised, because the list calls `renderItem` again whenever its header changes.
const ListCell = memo(function ListCell({ row, index, rowCount, renderRow }) {
  return (
    <View style={styles.narrow}>
      <GroupedCell isFirst={index === 0} isLast={index === rowCount - 1}>
        {renderRow(row, index)}
      </GroupedCell>
    </View>
  );
});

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
          <ListCell row={item} index={index} rowCount={rows.length} renderRow={renderRow} />
        )}
        ListHeaderComponent={
          <View style={[layout.stack, styles.narrow, styles.header]}>{header}</View>
        }
        contentContainerStyle={[contentPadding, action && styles.aboveAction]}
        keyboardShouldPersistTaps="handled"
        // Android detaches a clipped header, which takes the focus from a field inside it.
        removeClippedSubviews={false}
        windowSize={5}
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
