import { View } from 'react-native';
import AlertHealthBanner from '@/components/alerts/AlertHealthBanner';
import AttentionBanner from '@/components/attention/AttentionBanner';
import IconButton from '@/components/ui/IconButton';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { getLiveMachines, summarizeFleet } from '@/domain/fleet/fleet';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { useRuntime } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import FleetFilters from './FleetFilters';
import FleetSubtitle from './FleetSubtitle';
import FleetSummaryCard from './FleetSummaryCard';
import RefreshFailureBanner from './RefreshFailureBanner';

/**
 * Everything above the machines: the title, banners, and the summary or the filters.
 * @param {{ machines: import('@/domain/fleet/fleet').FleetMachine[], view: ReturnType<typeof import('@/hooks/fleet/useFleetView').useFleetView> }} props
 */
export default function FleetHeader({ machines, view }) {
  const { stores } = useRuntime();
  // A phone in landscape has room for the cards or the summary, not both.
  const hasRoomForSummary = !useIsShortWindow();
  const liveMachines = getLiveMachines(machines);
  const summary = summarizeFleet(liveMachines);
  const { isSearching, isCompact, hasFilters } = view;
  return (
    <View style={layout.stack}>
      <ScreenHeader
        title="Fleet"
        subtitle={
          <FleetSubtitle
            machineCount={machines.length}
            liveCount={liveMachines.length}
            runningCount={summary.runningCount}
          />
        }
      >
        {machines.length > 1 && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={view.toggleSearch}
            />
            {!isSearching && (
              <IconButton
                icon={isCompact ? 'grid-outline' : 'list-outline'}
                label={isCompact ? 'Show cards' : 'Show compact list'}
                onPress={() => stores.preferences.setState({ isCompactList: !isCompact })}
              />
            )}
          </>
        )}
      </ScreenHeader>
      <RefreshFailureBanner />
      {!isSearching && <AlertHealthBanner />}
      {!hasFilters && hasRoomForSummary && liveMachines.length > 1 && (
        <FleetSummaryCard machines={liveMachines} summary={summary} />
      )}
      {!isSearching && <AttentionBanner />}
      {hasFilters && <FleetFilters view={view} />}
    </View>
  );
}
