import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getPointIndex } from '@/domain/charts/chartScales';
import { useCursorIndex } from '@/hooks/charts/useChartCursor';
import { useTheme } from '@/styles/ThemeContext';
import AxisLabel from './AxisLabel';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// The direction of the first points of a drag decides between the cursor and the page's scroll.
const DRAG_THRESHOLD = [-8, 8];

// The spacers keep the label over the line and inside the plot, whatever its width.
function CursorMark({ widthShare, label }) {
  const backgroundColor = useTheme().secondaryText;
  return (
    <>
      <View style={[styles.line, { left: `${100 * widthShare}%`, backgroundColor }]} />
      {label && (
        <View aria-hidden style={styles.labelRow}>
          <View style={{ flexGrow: widthShare }} />
          <AxisLabel color="text">{label}</AxisLabel>
          <View style={{ flexGrow: 1 - widthShare }} />
        </View>
      )}
    </>
  );
}

function CursorControl({ cursor, pointCount, summary, describePoint, formatCursorLabel }) {
  const lastIndex = pointCount - 1;
  const selectedIndex = useCursorIndex(cursor);
  const index = Math.min(selectedIndex ?? lastIndex, lastIndex);

  function stepCursor({ nativeEvent }) {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex <= lastIndex) cursor.setState({ index: nextIndex });
  }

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
      {selectedIndex !== null && (
        <CursorMark widthShare={(index + 0.5) / pointCount} label={formatCursorLabel?.(index)} />
      )}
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
 * @param {(index: number) => string} [props.formatCursorLabel]
 */
export default function ChartCursorLayer({ width, ...controlProps }) {
  const { cursor, pointCount } = controlProps;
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
        <CursorControl {...controlProps} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 4, bottom: 4, width: 1 },
  labelRow: { position: 'absolute', top: -11, left: 0, right: 0, flexDirection: 'row' },
});
