import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Chart from '@/components/charts/Chart';
import LineSeries from '@/components/charts/LineSeries';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import SkeletonBar from '@/components/ui/SkeletonBar';
import Stat from '@/components/ui/Stat';
import Touchable from '@/components/ui/Touchable';
import { formatCount, formatMoney, formatWholePercent } from '@/domain/app/formatNumber';
import { formatDate } from '@/domain/app/formatTime';
import { summarizeSeries } from '@/domain/history/historySeries';
import { getMedianTrend } from '@/domain/market/marketHistory';
import { compareOccupancy, formatAskingRange } from '@/domain/market/pricing';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const TREND_HEIGHT = 52;
// The host's occupancy is coloured from this far below the market's.
const NOTABLE_SHORTFALL = 0.15;

function MedianTrend({ trend: { axis, medians }, fetchedAt }) {
  return (
    <View style={layout.tightStack}>
      <AppText aria-hidden variant="footnote">
        Market median over 30 days
      </AppText>
      <Chart
        pointCount={axis.pointCount}
        axisValues={medians}
        minTickStep={0.01}
        formatTick={(price) => formatMoney(price)}
        startLabel={formatDate(axis.startsAt)}
        endLabel={formatDate(fetchedAt)}
        summary={`Market median over 30 days, ${summarizeSeries(medians, formatMoney)}`}
        height={TREND_HEIGHT}
      >
        <LineSeries values={medians} color="info" />
      </Chart>
    </View>
  );
}

/**
 * One GPU model: the host's prices and occupancy beside the market's. It opens the model's machines.
 * @param {object} props
 * @param {import('@/domain/market/pricing').GpuModel} props.model
 * @param {import('@rackyield/core').GpuMarketHistory} [props.market]
 * @param {string} [props.fetchedAt] Of the market's figures; undefined before the first response.
 * @param {boolean} props.isLoading
 * @param {import('@/services/api').components['schemas']['FleetHistory']} [props.fleetHistory]
 */
export default function GpuModelCard({ model, market, fetchedAt, isLoading, fleetHistory }) {
  const navigation = useNavigation();
  const { ownShare, marketShare, dayCount } = compareOccupancy(model, { fleetHistory, market });
  const isBelowMarket = ownShare !== null && marketShare - ownShare >= NOTABLE_SHORTFALL;
  const trend = getMedianTrend(market, fetchedAt);
  const period = dayCount === null ? 'now' : `over ${formatCount(dayCount, 'day')}`;
  return (
    <Touchable
      accessibilityHint="Opens this model’s machines"
      onPress={() => navigation.navigate('GpuModel', { gpuName: model.gpuName })}
    >
      <Card>
        <View style={layout.tightRow}>
          <AppText variant="heading" style={layout.fill}>
            {model.gpuName}
          </AppText>
          <AppText variant="caption">{formatCount(model.gpuCount, 'GPU')}</AppText>
          <Icon name="chevron-forward" size={16} />
        </View>
        <View style={styles.stats}>
          <Stat label="You ask" value={formatAskingRange(model.machines)} style={styles.stat} />
          <Stat
            label="Market median"
            value={formatMoney(trend?.medians.at(-1))}
            style={styles.stat}
          />
          <Stat
            label={`You rented ${period}`}
            value={formatWholePercent(ownShare)}
            color={isBelowMarket ? 'warning' : undefined}
            style={styles.stat}
          />
          <Stat label="Market rented" value={formatWholePercent(marketShare)} style={styles.stat} />
        </View>
        {isLoading && <SkeletonBar height={TREND_HEIGHT + space.xxl} />}
        {trend && <MedianTrend trend={trend} fetchedAt={fetchedAt} />}
        {fetchedAt && !trend && (
          <AppText variant="caption">Vast.ai publishes no prices for this model.</AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.sm },
  stat: { width: '50%', paddingRight: space.sm },
});
