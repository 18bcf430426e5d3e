import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import ProgressBar from '@/components/ui/ProgressBar';
import SkeletonBar from '@/components/ui/SkeletonBar';
import TextButton from '@/components/ui/TextButton';
import {
  formatCount,
  formatMoney,
  formatPrice,
  formatWholePercent,
} from '@/domain/app/formatNumber';
import { getRentedShareByPrice } from '@/domain/history/rentedShareByPrice';
import { useServerHistory } from '@/hooks/history/useServerHistory';
import { layout } from '@/styles/layout';

function PriceOutcomeRow({ outcome: { price, dayCount, rentedShare, earningsPerGpuHour } }) {
  return (
    <View accessible style={layout.tightStack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="value">{`${formatPrice(price)} asked`}</AppText>
          <AppText variant="caption">
            {`${formatWholePercent(rentedShare)} rented over ${formatCount(dayCount, 'day')}`}
          </AppText>
        </View>
        <View style={[layout.end, layout.shrink]}>
          <AppText variant="value">{formatMoney(earningsPerGpuHour)}</AppText>
          <AppText variant="caption">per GPU-hour</AppText>
        </View>
      </View>
      <ProgressBar share={rentedShare} />
    </View>
  );
}

function PriceOutcomes({ query: { isRegistered, history, fetchedAt, hasFailed, retry } }) {
  if (!isRegistered) {
    return (
      <AppText variant="caption">
        Turn on any alert, and Rackyield records how much of the time each asking price is rented.
      </AppText>
    );
  }
  if (!history && !hasFailed) return <SkeletonBar height={48} />;
  if (!history) {
    return (
      <View style={layout.spread}>
        <AppText variant="caption">History did not load.</AppText>
        <TextButton label="Retry" onPress={retry.onPress} />
      </View>
    );
  }
  const outcomes = getRentedShareByPrice(history);
  if (outcomes.length === 0) {
    return (
      <AppText variant="caption">A price shows here once you have asked it for two days.</AppText>
    );
  }
  return (
    <>
      {outcomes.map((outcome) => (
        <PriceOutcomeRow key={outcome.price} outcome={outcome} />
      ))}
      <AppText variant="footnote">
        An estimate from the time online in the last 30 days: a running rental keeps the price it
        started at. Updated <Age time={fetchedAt} />.
      </AppText>
    </>
  );
}

/**
 * The share of a machine's GPU time that was rented at each asking price.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function PriceOutcomesCard({ machine }) {
  const query = useServerHistory({ range: '30d', machineId: machine.id });
  return (
    <Card>
      <AppText variant="overline" role="heading">
        Time rented at each price
      </AppText>
      <PriceOutcomes query={query} />
    </Card>
  );
}
