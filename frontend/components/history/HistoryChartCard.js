import { View } from 'react-native';
import Chart from '@/components/charts/Chart';
import MarkedIntervals from '@/components/charts/MarkedIntervals';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import { MISSING_VALUE } from '@/domain/app/formatNumber';
import { findLastSampledIndex, formatInterval } from '@/domain/history/historySeries';
import { useCursorIndex } from '@/hooks/charts/useChartCursor';
import { layout } from '@/styles/layout';

/**
 * What the charts of one response share.
 * @typedef {object} HistoryPlot
 * @property {import('@/domain/history/historySeries').MachineHistory} history
 * @property {import('@/hooks/charts/useChartCursor').ChartCursor} cursor
 * @property {import('@/domain/history/historyChanges').HistoryChange[]} outages
 * @property {{ startLabel: string, endLabel: string }} axisLabels
 */

function describeAbsentValue({ series }, index) {
  if (series.totalSamples[index] === null) return 'Not checked';
  return series.onlineSamples[index] === 0 ? 'Offline' : MISSING_VALUE;
}

function Readout({ plot: { history, cursor }, getReading }) {
  const { value, unit } = getReading(useCursorIndex(cursor) ?? findLastSampledIndex(history));
  return <Figure value={value} unit={unit} />;
}

/**
 * One chart of a machine's history, with the value at the cursor. `children` are its series.
 * @param {{ ref?: import('react').Ref<View>, plot: HistoryPlot, title: string, values: (number | null)[], summary: string, formatReading: (index: number) => { value: string, unit?: string }, children: import('react').ReactNode }} props
 *   `formatReading` is called only for an index at which `values` has one. Further props go to
 *   `Chart`.
 */
export default function HistoryChartCard({
  ref,
  plot,
  title,
  values,
  summary,
  formatReading,
  children,
  ...chartProps
}) {
  const { history, cursor, outages, axisLabels } = plot;
  const getReading = (index) =>
    values[index] === null ? { value: describeAbsentValue(history, index) } : formatReading(index);
  function describePoint(index) {
    const { value, unit = '' } = getReading(index);
    return `${formatInterval(history, index)}, ${value}${unit}`;
  }

  return (
    <Card ref={ref}>
      <View accessible style={layout.spread}>
        <AppText variant="overline">{title}</AppText>
        <Readout plot={plot} getReading={getReading} />
      </View>
      <Chart
        {...axisLabels}
        {...chartProps}
        pointCount={history.pointCount}
        summary={`${title}, ${summary}`}
        cursor={cursor}
        describePoint={describePoint}
        formatCursorLabel={(index) => formatInterval(history, index)}
      >
        <MarkedIntervals runs={outages} color="danger" />
        {children}
      </Chart>
    </Card>
  );
}
