import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import GroupedCell from '@/components/ui/GroupedCell';
import PullToRefresh from '@/components/ui/PullToRefresh';
import { useFleet } from '@/hooks/fleet/useFleet';
import { playDragFeedback } from '@/hooks/fleet/useReorder';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import FleetItem from './FleetItem';

const COLUMN_INSET = space.md / 2;
// In viewport heights. Wider layouts fit more cards in each, so they keep fewer mounted.
const WINDOW_SIZES_BY_COLUMN_COUNT = { 1: 5, 2: 2, 3: 1.4 };
// A keystroke can change every mounted row, so only the visible ones stay mounted. A drag removes
// the field's focus, which restores the full window for scrolling.
const TYPING_WINDOW_SIZE = 1;
// FlatList never unmounts its initial items, so a search has no more than fit above a keyboard.
const INITIAL_ITEM_COUNTS_BY_VARIANT = { card: 3, compactRow: 6, searchResult: 5 };

/**
 * The virtualised fleet, for a large fleet, the compact list and search results. A long press opens
 * the Reorder screen, which always shows the whole fleet.
 * @param {object} props
 * @param {import('@/domain/fleet/fleet').FleetMachine[]} props.machines
 * @param {import('./FleetItem').FleetItemVariant} props.variant
 * @param {boolean} props.isTyping Whether the search field has the focus.
 * @param {import('react').ReactElement} props.header
 * @param {import('react').ReactElement} props.emptyState
 * @param {{ run: () => void, isPending: boolean }} props.refresh
 * @param {(machineId: string, offset: number) => void} props.onMove
 */
export default function FleetList({
  machines,
  variant,
  isTyping,
  header,
  emptyState,
  refresh,
  onMove,
}) {
  const navigation = useNavigation();
  const { contentPadding, columnCount } = useScreenLayout();
  const fleet = useFleet();
  const hasCards = variant === 'card';

  function openReorderScreen(machineId) {
    playDragFeedback();
    navigation.navigate('Reorder', { machineId });
  }

  function renderMachine({ item, index }) {
    const fleetItem = (
      <FleetItem machine={item} variant={variant} onMove={onMove} onLongPress={openReorderScreen} />
    );
    const cell = hasCards ? (
      <View style={styles.card}>{fleetItem}</View>
    ) : (
      <GroupedCell isFirst={index < columnCount} isLast={index + columnCount >= machines.length}>
        {fleetItem}
      </GroupedCell>
    );
    if (columnCount === 1) return cell;
    return <View style={[styles.column, { width: `${100 / columnCount}%` }]}>{cell}</View>;
  }

  return (
    <FlatList
      // FlatList cannot change its column count in place.
      key={columnCount}
      data={machines}
      // The machine's own id in the whole fleet. A filtered list reuses the same keys in the same
      // order, so that a keystroke updates the mounted rows instead of mounting new ones.
      keyExtractor={(_machine, index) => fleet[index].id}
      renderItem={renderMachine}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      initialNumToRender={INITIAL_ITEM_COUNTS_BY_VARIANT[variant]}
      maxToRenderPerBatch={hasCards ? 3 : 10}
      windowSize={isTyping ? TYPING_WINDOW_SIZE : WINDOW_SIZES_BY_COLUMN_COUNT[columnCount]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, contentPadding]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refresh={refresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { marginBottom: space.md },
  columns: { marginHorizontal: -COLUMN_INSET },
  column: { paddingHorizontal: COLUMN_INSET },
  card: { flexGrow: 1, paddingBottom: space.md },
});
