import { useState } from 'react';
import FleetEmptyState from '@/components/fleet/FleetEmptyState';
import FleetGrid, { MAX_GRID_MACHINE_COUNT } from '@/components/fleet/FleetGrid';
import FleetHeader from '@/components/fleet/FleetHeader';
import FleetItem from '@/components/fleet/FleetItem';
import FleetList from '@/components/fleet/FleetList';
import FleetPending from '@/components/fleet/FleetPending';
import FleetViewMenu from '@/components/fleet/FleetViewMenu';
import LiveChangeDialog from '@/components/fleet/LiveChangeDialog';
import Screen from '@/components/ui/Screen';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useFleet, useFleetRefresh } from '@/hooks/fleet/useFleet';
import { useFleetView } from '@/hooks/fleet/useFleetView';
import { useReorder } from '@/hooks/fleet/useReorder';

function LoadedFleet({ machines }) {
  const view = useFleetView(machines);
  const refresh = useFleetRefresh();
  const { reorderMachines, moveMachine, liveChange, confirmLiveChange, cancelLiveChange } =
    useReorder();
  // Not the header's state, because the header mounts again when a choice swaps the grid and the list.
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const header = (
    <FleetHeader machines={machines} view={view} onOpenMenu={() => setIsMenuOpen(true)} />
  );
  const fitsGrid = machines.length > 0 && machines.length <= MAX_GRID_MACHINE_COUNT;

  function renderMachine(machine, onLongPress) {
    return (
      <FleetItem
        machine={machine}
        isRow={view.showsRows}
        note={view.getNote(machine)}
        hasReliabilityDrop={view.reliabilityDropIds.has(machine.id)}
        isMovable={view.showsSavedOrder}
        onMove={moveMachine}
        onLongPress={onLongPress}
      />
    );
  }

  return (
    <>
      {fitsGrid && view.showsSavedOrder && !view.showsRows ? (
        <FleetGrid
          // The grid keeps a dropped card in position, and moves it back only when its data changes.
          machines={liveChange?.machines ?? machines}
          renderMachine={renderMachine}
          header={header}
          refresh={refresh}
          onReorder={reorderMachines}
        />
      ) : (
        <FleetList
          view={view}
          renderMachine={renderMachine}
          header={header}
          emptyState={
            <FleetEmptyState
              hasMachines={machines.length > 0}
              query={view.query}
              filter={view.filter}
              onClearFilters={view.clearFilters}
            />
          }
          refresh={refresh}
        />
      )}
      {isMenuOpen && <FleetViewMenu view={view} onClose={() => setIsMenuOpen(false)} />}
      {liveChange && (
        <LiveChangeDialog
          liveChange={liveChange}
          onConfirm={confirmLiveChange}
          onCancel={cancelLiveChange}
        />
      )}
    </>
  );
}

/** The host's machines. */
export default function FleetScreen() {
  const machines = useFleet();
  if (!machines) {
    return (
      <Screen>
        <ScreenHeader title="Fleet" subtitle="Not updated yet" />
        <FleetPending />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <LoadedFleet machines={machines} />
    </ScreenFrame>
  );
}
