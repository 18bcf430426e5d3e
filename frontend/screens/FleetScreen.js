import FleetEmptyState from '@/components/fleet/FleetEmptyState';
import FleetGrid, { MAX_GRID_MACHINE_COUNT } from '@/components/fleet/FleetGrid';
import FleetHeader from '@/components/fleet/FleetHeader';
import FleetList from '@/components/fleet/FleetList';
import FleetPending from '@/components/fleet/FleetPending';
import LiveChangeDialog from '@/components/fleet/LiveChangeDialog';
import Screen from '@/components/ui/Screen';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useFleet, useFleetRefresh } from '@/hooks/fleet/useFleet';
import { useFleetView } from '@/hooks/fleet/useFleetView';
import { useReorder } from '@/hooks/fleet/useReorder';

function getItemVariant({ isSearching, isCompact }) {
  if (isSearching) return 'searchResult';
  return isCompact ? 'compactRow' : 'card';
}

function LoadedFleet({ machines }) {
  const view = useFleetView(machines);
  const refresh = useFleetRefresh();
  const { reorderMachines, moveMachine, liveChange, confirmLiveChange, cancelLiveChange } =
    useReorder();
  const header = <FleetHeader machines={machines} view={view} />;
  const fitsGrid = machines.length > 0 && machines.length <= MAX_GRID_MACHINE_COUNT;
  return (
    <>
      {fitsGrid && !view.hasFilters ? (
        <FleetGrid
          // The grid keeps a dropped card in position, and moves it back only when its data changes.
          machines={liveChange?.machines ?? machines}
          header={header}
          refresh={refresh}
          onReorder={reorderMachines}
          onMove={moveMachine}
        />
      ) : (
        <FleetList
          machines={view.machinesByFilter[view.filter]}
          variant={getItemVariant(view)}
          isTyping={view.isTyping}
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
          onMove={moveMachine}
        />
      )}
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
