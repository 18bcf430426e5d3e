import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet, View } from 'react-native';
import GroupedCell from '@/components/ui/GroupedCell';
import PullToRefresh from '@/components/ui/PullToRefresh';
import { playDragFeedback } from '@/hooks/fleet/useReorder';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import SiteHeading from './SiteHeading';

const COLUMN_INSET = space.md / 2;
// In viewport heights. Wider layouts fit more cards in each, so they keep fewer mounted.
const WINDOW_SIZES_BY_COLUMN_COUNT = { 1: 5, 2: 2, 3: 1.4 };
// About one screen. The list counts a section's header as an item.
const BATCH_SIZES = { cards: 4, rows: 10 };

// SectionList has no `numColumns`, so each of its items is one line of machines.
function buildSections(groups, columnCount) {
  return groups
    .filter(({ machines }) => machines.length > 0)
    .map(({ site, name, machines }) => ({
      key: `site:${site?.id ?? ''}`,
      name,
      machines,
      data: Array.from({ length: Math.ceil(machines.length / columnCount) }, (_, lineIndex) =>
        machines.slice(lineIndex * columnCount, (lineIndex + 1) * columnCount),
      ),
    }));
}

/**
 * The virtualised fleet, for every view that the grid does not serve. A long press opens the Reorder
 * screen, which always shows the whole fleet in the user's order.
 * @param {object} props
 * @param {import('@/hooks/fleet/useFleetView').FleetView} props.view
 * @param {import('./FleetItem').RenderMachine} props.renderMachine
 * @param {import('react').ReactElement} props.header
 * @param {import('react').ReactElement} props.emptyState
 * @param {{ run: () => void, isPending: boolean }} props.refresh
 */
export default function FleetList({ view, renderMachine, header, emptyState, refresh }) {
  const navigation = useNavigation();
  const { contentPadding, columnCount } = useScreenLayout();
  const { groups, showsRows } = view;
  const batchSize = showsRows ? BATCH_SIZES.rows : BATCH_SIZES.cards;

  function openReorderScreen(machineId) {
    playDragFeedback();
    navigation.navigate('Reorder', { machineId });
  }

  function renderCell(machine, index, machineCount) {
    const item = renderMachine(machine, openReorderScreen);
    if (!showsRows) return item;
    return (
      <GroupedCell isFirst={index < columnCount} isLast={index + columnCount >= machineCount}>
        {item}
      </GroupedCell>
    );
  }

  function renderLine({ item: lineMachines, index: lineIndex, section }) {
    const hasGap = !showsRows || lineIndex === section.data.length - 1;
    return (
      <View style={[styles.line, hasGap && styles.gap]}>
        {lineMachines.map((machine, columnIndex) => (
          <View key={machine.id} style={[styles.column, { width: `${100 / columnCount}%` }]}>
            {renderCell(machine, lineIndex * columnCount + columnIndex, section.machines.length)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <SectionList
      sections={buildSections(groups, columnCount)}
      keyExtractor={([firstMachine]) => firstMachine.id}
      renderItem={renderLine}
      renderSectionHeader={({ section: { name, machines } }) =>
        name && <SiteHeading name={name} machines={machines} />
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={batchSize}
      maxToRenderPerBatch={batchSize}
      windowSize={WINDOW_SIZES_BY_COLUMN_COUNT[columnCount]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.gap}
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
  gap: { marginBottom: space.md },
  line: { flexDirection: 'row', marginHorizontal: -COLUMN_INSET },
  column: { paddingHorizontal: COLUMN_INSET },
});
