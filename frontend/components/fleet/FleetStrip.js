import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import SlotSquare from '@/components/machine/SlotSquare';
import AppText from '@/components/ui/AppText';
import { getSlotStates } from '@/domain/fleet/fleet';
import { formatQuantity } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space } from '@/styles/tokens';

// Beyond these, single squares are too small to read and the strip shows shares instead.
const MAX_SQUARE_COUNT = 40;
const MAX_SQUARE_SIZE = 14;
const SHARE_SQUARE_COUNT = 30;
// In units of one square's size.
const SQUARE_GAP = 0.14;
const GROUP_GAP = 0.5;
const STATE_ORDER = ['rented', 'free', 'offline', 'unknown'];

// A state with any GPU gets at least one square, so one offline machine in 600 stays visible.
function getShareGroups(gpuCounts, totalGpuCount) {
  return STATE_ORDER.map((state) =>
    Array(Math.ceil((gpuCounts[state] / totalGpuCount) * SHARE_SQUARE_COUNT)).fill(state),
  );
}

function positionSquares(groups) {
  let offset = 0;
  return groups.flatMap((states) => {
    const squares = states.map((state, index) => ({ state, x: offset + index * (1 + SQUARE_GAP) }));
    if (squares.length > 0) offset = squares.at(-1).x + 1 + GROUP_GAP;
    return squares;
  });
}

/**
 * One square per GPU, grouped by machine. For a large fleet, squares in proportion to each state,
 * with the counts beneath.
 * @param {{ machines: import('@rackyield/core').Machine[], summary: import('@/domain/fleet/fleet').FleetSummary }} props
 */
export default function FleetStrip({ machines, summary: { gpuCounts, totalGpuCount } }) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  if (totalGpuCount === 0) return null;
  const showsShares = totalGpuCount > MAX_SQUARE_COUNT;
  const squares = positionSquares(
    showsShares ? getShareGroups(gpuCounts, totalGpuCount) : machines.map(getSlotStates),
  );
  const size = Math.min(width / (squares.at(-1).x + 1), MAX_SQUARE_SIZE);
  const counts = STATE_ORDER.filter((state) => gpuCounts[state] > 0)
    .map((state) => formatQuantity(gpuCounts[state], state))
    .join(' · ');
  return (
    <View accessible aria-label={`GPUs: ${counts}`} style={layout.tightStack}>
      <View style={styles.strip} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={size}>
            {squares.map(({ state, x }) => (
              <SlotSquare
                key={x}
                state={state}
                x={x * size}
                size={size}
                offlineColor={theme.danger}
              />
            ))}
          </Svg>
        )}
      </View>
      {showsShares && <AppText variant="footnote">{counts}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: MAX_SQUARE_SIZE, justifyContent: 'center', marginTop: -space.xs },
});
