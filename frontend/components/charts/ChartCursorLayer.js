import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getPointIndex } from '@/domain/charts/chartScales';
import { useCursorIndex } from '@/hooks/charts/useChartCursor';
import { useTheme } from '@/styles/ThemeContext';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// The direction of the first points of a drag decides between the cursor and the page's scroll.
const DRAG_THRESHOLD = [-8, 8];

function CursorLine({ cursor, pointCount, summary, describePoint }) {
  const backgroundColor = useTheme().secondaryText;
  const lastIndex = pointCount - 1;
  const selectedIndex = useCursorIndex(cursor);
  const index = Math.min(selectedIndex ?? lastIndex, lastIndex);

  function stepCursor({ nativeEvent }) {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex <= lastIndex) cursor.setState({ index: nextIndex });
  }

  const left = `${(100 * (index + 0.5)) / pointCount}%`;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={describePoint(index)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={stepCursor}
      style={StyleSheet.absoluteFill}
    >
      {selectedIndex !== null && <View style={[styles.line, { left, backgroundColor }]} />}
    </View>
  );
}

/**
 * Covers a plot and moves its cursor. A horizontal drag or a tap selects an interval, a second tap
 * clears it, and a screen reader steps through the intervals.
 * @param {object} props
 * @param {import('@/hooks/charts/useChartCursor').ChartCursor} props.cursor
 * @param {number} props.width
 * @param {number} props.pointCount
 * @param {string} props.summary
 * @param {(index: number) => string} props.describePoint
 */
export default function ChartCursorLayer({ width, ...lineProps }) {
  const { cursor, pointCount } = lineProps;
  const selectPoint = ({ x }) =>
    cursor.setState({ index: getPointIndex(x, { width, pointCount }) });
  function togglePoint(event) {
    const previousIndex = cursor.getState().index;
    selectPoint(event);
    if (cursor.getState().index === previousIndex) cursor.setState({ index: null });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onUpdate(selectPoint);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD[1]).onStart(togglePoint);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CursorLine {...lineProps} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 4, bottom: 4, width: 1 },
});
