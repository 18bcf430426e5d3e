import { View } from 'react-native';
import AlertHealthBanner from '@/components/alerts/AlertHealthBanner';
import AttentionBanner from '@/components/attention/AttentionBanner';
import IconButton from '@/components/ui/IconButton';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useIsPremium } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import FleetFilters from './FleetFilters';
import FleetSubtitle from './FleetSubtitle';
import FleetSummaryCard from './FleetSummaryCard';
import FreePlanBanner from './FreePlanBanner';
import RefreshFailureBanner from './RefreshFailureBanner';

/**
 * Everything above the machines: the title, then the search controls or the banners and summary.
 * @param {{ machines: import('@/domain/fleet/fleet').FleetMachine[], view: import('@/hooks/fleet/useFleetView').FleetView, onOpenMenu: () => void }} props
 */
export default function FleetHeader({ machines, view, onOpenMenu }) {
  const isPremium = useIsPremium();
  const { hasControls, isSearching } = view;
  return (
    <View style={layout.stack}>
      <ScreenHeader title="Fleet" subtitle={<FleetSubtitle />}>
        {hasControls && (
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={view.toggleSearch}
            />
            {!isSearching && (
              <IconButton icon="options-outline" label="View options" onPress={onOpenMenu} />
            )}
          </>
        )}
      </ScreenHeader>
      <RefreshFailureBanner />
      {isSearching ? (
        <FleetFilters view={view} />
      ) : (
        <>
          <AlertHealthBanner />
          <AttentionBanner />
          {isPremium && machines.length > 0 && <FleetSummaryCard machines={machines} />}
          {!isPremium && !view.hasAllReadings && <FreePlanBanner machineCount={machines.length} />}
        </>
      )}
    </View>
  );
}
