import { useRef } from 'react';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import LiveChangeDialog from '@/components/fleet/LiveChangeDialog';
import ReorderRow, { REORDER_ROW_HEIGHT } from '@/components/fleet/ReorderRow';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { moveItem } from '@/domain/fleet/order';
import { useFleet } from '@/hooks/fleet/useFleet';
import { playDragFeedback, useReorder } from '@/hooks/fleet/useReorder';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';

const ROWS_ABOVE_PRESSED_MACHINE = 2;

function getRowLayout(_machines, index) {
  return { index, length: REORDER_ROW_HEIGHT, offset: index * REORDER_ROW_HEIGHT };
}

/** Reorders a fleet of any size in one virtualised column, opened at the pressed machine. */
export default function ReorderScreen({ route }) {
  const machineId = route.params?.machineId;
  const savedMachines = useFleet() ?? [];
  const { reorderMachines, moveMachine, liveChange, confirmLiveChange, cancelLiveChange } =
    useReorder();
  const { paddingTop, paddingBottom, ...sidePadding } = useScreenLayout().contentPadding;
  const listRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const machines = liveChange?.machines ?? savedMachines;

  // `initialScrollIndex` leaves the rows above it unmounted in a list that is too short to scroll
  // that far. A scroll offset is clamped to the content instead.
  function scrollToPressedMachine() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const index = machines.findIndex(({ id }) => id === machineId) - ROWS_ABOVE_PRESSED_MACHINE;
    const offset = Math.max(index, 0) * REORDER_ROW_HEIGHT;
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  function finishDrag({ from, to }) {
    playDragFeedback();
    reorderMachines(moveItem(machines, from, to));
  }

  return (
    <ScreenFrame>
      <View style={[sidePadding, { paddingTop, paddingBottom: space.md }]}>
        <ScreenHeader hasBackButton title="Reorder" subtitle="Hold a machine, then drag it" />
      </View>
      <ReorderableList
        ref={listRef}
        data={machines}
        keyExtractor={(machine) => machine.id}
        renderItem={({ item, index }) => (
          <ReorderRow
            machine={item}
            position={index + 1}
            isHighlighted={item.id === machineId}
            onMove={moveMachine}
          />
        )}
        getItemLayout={getRowLayout}
        onContentSizeChange={scrollToPressedMachine}
        windowSize={3}
        contentContainerStyle={[sidePadding, { paddingBottom }]}
        onReorder={finishDrag}
      />
      {liveChange && (
        <LiveChangeDialog
          liveChange={liveChange}
          onConfirm={confirmLiveChange}
          onCancel={cancelLiveChange}
        />
      )}
    </ScreenFrame>
  );
}
