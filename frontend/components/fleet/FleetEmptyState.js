import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useFleetRefresh } from '@/hooks/fleet/useFleet';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';

const EMPTY_FILTER_MESSAGES = {
  attention: 'No machine needs attention right now.',
  free: 'No online machine has a free GPU right now.',
  offline: 'No machine is offline right now.',
};

/**
 * What shows in place of the machines: an empty account, or a search or filter without results.
 * @param {{ hasMachines: boolean, query: string, filter: import('@/domain/fleet/fleetFilter').FleetFilter, onClearFilters: () => void }} props
 */
export default function FleetEmptyState({ hasMachines, query, filter, onClearFilters }) {
  const refresh = useFleetRefresh();
  const isShortWindow = useIsShortWindow();
  if (!hasMachines) {
    return (
      <EmptyState
        icon="server-outline"
        title="No machines on this key yet"
        message="Machines appear here once they are set up on Vast.ai. If a team owns yours, use a key created in that team."
      >
        <Button label="Refresh" icon="refresh" onPress={refresh.run} isBusy={refresh.isPending} />
      </EmptyState>
    );
  }
  const scope = filter === 'all' ? '' : ' under this filter';
  return (
    <EmptyState
      // In landscape, the icon would push the message behind the tab bar.
      icon={isShortWindow ? undefined : 'search-outline'}
      tone="neutral"
      title="No machines match"
      message={
        query.trim()
          ? `No name, ID or GPU model${scope} contains “${query.trim()}”.`
          : EMPTY_FILTER_MESSAGES[filter]
      }
    >
      <Button variant="secondary" label="Show all machines" onPress={onClearFilters} />
    </EmptyState>
  );
}
