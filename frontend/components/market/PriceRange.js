import { StyleSheet, View } from 'react-native';
import { getAxisPercent, RANGE_END_PERCENT, RANGE_START_PERCENT } from '@/domain/market/market';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 8;
const TICK_WIDTH = 2;

/**
 * The range from the 10th to the 90th percentile, with a tick at the median and a dot at `price`.
 * It is decorative: the card states the same figures as text.
 * @param {{ market: import('@rackyield/core').GpuMarket, price: string | null }} props
 */
export default function PriceRange({ market, price }) {
  const theme = useTheme();
  const getOffset = (amount) => ({ left: `${getAxisPercent(market, amount)}%` });
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.track, { backgroundColor: theme.freeSlot }]} />
      <View style={styles.axis}>
        <View style={[styles.range, { backgroundColor: theme.info }]} />
        <View
          style={[styles.tick, getOffset(market.priceMedian), { backgroundColor: theme.text }]}
        />
        {price !== null && (
          <View
            style={[
              styles.marker,
              getOffset(price),
              { backgroundColor: theme.accent, borderColor: theme.card },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const bar = { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.pill };

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  track: { ...bar, left: 0, right: 0 },
  // The margin keeps a marker at either end inside the card.
  axis: { height: 28, justifyContent: 'center', marginHorizontal: MARKER_SIZE / 2 },
  range: { ...bar, left: `${RANGE_START_PERCENT}%`, right: `${100 - RANGE_END_PERCENT}%` },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: '100%',
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: radii.pill,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
