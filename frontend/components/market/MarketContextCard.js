import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Icon from '@/components/ui/Icon';
import Stat from '@/components/ui/Stat';
import { formatMoney } from '@/domain/app/formatNumber';
import { describePricePosition } from '@/domain/market/market';
import { useGpuMarket } from '@/hooks/market/useGpuMarket';
import { layout } from '@/styles/layout';
import PriceRange from './PriceRange';

function OwnPrice({ market, price }) {
  if (price === null) return <AppText variant="caption">This machine has no listed price.</AppText>;
  return (
    <View accessible style={layout.spread}>
      <View style={layout.tightRow}>
        <Icon name="ellipse" size={12} color="accent" />
        <AppText variant="value">Your price {formatMoney(price)}</AppText>
      </View>
      <AppText variant="caption">{describePricePosition(market, price)}</AppText>
    </View>
  );
}

/**
 * The marketplace's published prices for a machine's GPU model. Renders nothing without them.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MarketContextCard({ machine }) {
  const market = useGpuMarket(machine.gpuName);
  if (!market) return null;
  return (
    <Card>
      <View style={layout.spread}>
        <AppText variant="overline" role="heading">
          {machine.gpuName} market
        </AppText>
        {market.utilizationPercent !== null && (
          <Chip
            tone="info"
            icon="pulse"
            label={`${Math.round(market.utilizationPercent)}% in use`}
          />
        )}
      </View>
      <View style={layout.tightStack}>
        <OwnPrice market={market} price={machine.pricePerHour} />
        <PriceRange market={market} price={machine.pricePerHour} />
        <View style={layout.spread}>
          <Stat label="10th percentile" value={formatMoney(market.priceP10)} />
          <Stat label="Median" value={formatMoney(market.priceMedian)} />
          <Stat label="90th percentile" value={formatMoney(market.priceP90)} />
        </View>
      </View>
      <AppText variant="footnote">
        Prices per GPU-hour that Vast.ai publishes for verified machines. They may include its fee.
      </AppText>
    </Card>
  );
}
