import { StyleSheet, View } from 'react-native';
import FleetPending from '@/components/fleet/FleetPending';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import { findGpuMarket } from '@/domain/market/market';
import { listGpuModels } from '@/domain/market/pricing';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useServerHistory } from '@/hooks/history/useServerHistory';
import { useMarketHistory } from '@/hooks/market/useMarketHistory';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import GpuModelCard from './GpuModelCard';

/** The text under the screen's title: the age of the market's figures. */
export function PricingSubtitle() {
  const { fetchedAt } = useMarketHistory('30d');
  if (!fetchedAt) return 'Your prices beside the market’s';
  return (
    <>
      Market updated <Age time={fetchedAt} />
    </>
  );
}

/** A card per GPU model of the fleet, beside the market's figures. */
export default function PricingSection() {
  const machines = useFleet();
  const { response: markets, fetchedAt, error, retry } = useMarketHistory('30d');
  const fleetQuery = useServerHistory({ range: '30d' });
  const width = `${100 / useScreenLayout().columnCount}%`;
  if (machines === null) return <FleetPending />;

  const models = listGpuModels(machines);
  if (models.length === 0) {
    return (
      <EmptyState
        icon="pricetags"
        title="No GPUs to compare yet"
        message="Each GPU model of your fleet shows here, beside what the market asks for it."
      />
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`${markets ? 'Newer market' : 'Market'} figures did not load`}
          action={{ label: 'Retry', ...retry }}
        />
      )}
      <View style={styles.grid}>
        {models.map((model) => (
          <View key={model.gpuName} style={[styles.cell, { width }]}>
            <GpuModelCard
              model={model}
              market={findGpuMarket(markets ?? [], model.gpuName)}
              fetchedAt={fetchedAt}
              isLoading={!markets && !error}
              fleetHistory={fleetQuery.history}
            />
          </View>
        ))}
      </View>
      <AppText variant="footnote" isCentered>
        Prices are per GPU-hour. Vast.ai’s figures are for verified machines and may include its
        fee.
        {fleetQuery.fetchedAt && (
          <>
            {' '}
            Your rentals updated <Age time={fleetQuery.fetchedAt} />.
          </>
        )}
        {!fleetQuery.isRegistered && ' Turn on any alert to compare your rentals over 30 days.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
