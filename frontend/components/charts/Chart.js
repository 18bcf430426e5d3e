import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { createChartScales } from '@/domain/charts/chartScales';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space, textStyles } from '@/styles/tokens';
import AxisLabel, { MAX_AXIS_FONT_SCALE } from './AxisLabel';
import ChartCursorLayer from './ChartCursorLayer';
import { ChartScalesContext } from './ChartScalesContext';

// A fixed width gives stacked charts one time axis.
const VALUE_AXIS_WIDTH = 46;
// Leaves room for half a tick label, and for a stroke on the first or last gridline.
const PLOT_MARGIN = 8;

/**
 * The axes, gridlines and cursor of a chart over equal intervals of time. `children` are its
 * `BarSeries`, `LineSeries` and `MarkedIntervals`.
 * @param {object} props
 * @param {number} props.pointCount The length of each series.
 * @param {import('@/domain/charts/chartScales').Series} [props.axisValues] Every value that the axis
 *   must contain. Include 0 to start the axis there.
 * @param {number} [props.minTickStep] The smallest difference that `formatTick` can show.
 * @param {number[]} [props.ticks] Replaces the round ticks and `axisValues`.
 * @param {(value: number) => string} props.formatTick At most six characters.
 * @param {string} props.startLabel
 * @param {string} props.endLabel
 * @param {string} props.summary What a screen reader announces in place of the picture.
 * @param {number} [props.height]
 * @param {import('@/hooks/charts/useChartCursor').ChartCursor} [props.cursor] Enables selection.
 * @param {(index: number) => string} [props.describePoint] Required with `cursor`.
 * @param {(index: number) => string} [props.formatCursorLabel] Shown above the cursor.
 * @param {import('react').ReactNode} props.children
 */
export default function Chart({
  pointCount,
  axisValues,
  minTickStep = 1,
  ticks,
  formatTick,
  startLabel,
  endLabel,
  summary,
  height = 80,
  cursor,
  describePoint,
  formatCursorLabel,
  children,
}) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const scales = createChartScales({
    values: axisValues,
    minTickStep,
    ticks,
    pointCount,
    width,
    height,
  });
  const labelOffset = PLOT_MARGIN - (textStyles.footnote.lineHeight * fontScale) / 2;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={{ width: VALUE_AXIS_WIDTH * fontScale }}>
        {scales.ticks.map((tick) => (
          <AxisLabel key={tick} style={[styles.tick, { top: scales.getY(tick) + labelOffset }]}>
            {formatTick(tick)}
          </AxisLabel>
        ))}
      </View>
      <View style={layout.fill}>
        <View testID="chart-plot" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg aria-hidden width="100%" height={height + 2 * PLOT_MARGIN}>
            <G transform={`translate(0 ${PLOT_MARGIN})`}>
              {scales.ticks.map(scales.getY).map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={theme.divider} />
              ))}
              <ChartScalesContext value={scales}>{children}</ChartScalesContext>
            </G>
          </Svg>
          {cursor ? (
            <ChartCursorLayer
              cursor={cursor}
              width={width}
              pointCount={pointCount}
              summary={summary}
              describePoint={describePoint}
              formatCursorLabel={formatCursorLabel}
            />
          ) : (
            <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View aria-hidden style={styles.timeAxis}>
          <AxisLabel>{startLabel}</AxisLabel>
          <AxisLabel>{endLabel}</AxisLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  tick: { position: 'absolute' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
