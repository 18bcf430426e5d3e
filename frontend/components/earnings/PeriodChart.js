/** @import { Report } from '@/domain/earnings/report' */
import { useMemo } from 'react';
import { View } from 'react-native';
import BarSeries from '@/components/charts/BarSeries';
import Chart from '@/components/charts/Chart';
import LineSeries from '@/components/charts/LineSeries';
import AppText from '@/components/ui/AppText';
import { countDays } from '@/domain/app/dayRange';
import { formatCount, formatMoney } from '@/domain/app/formatNumber';
import { buildEarningsChart, formatAxisAmount } from '@/domain/earnings/earningsChart';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useChartCursor, useCursorIndex } from '@/hooks/charts/useChartCursor';
import { layout } from '@/styles/layout';

const PLOT_HEIGHT = 112;

// Shows the selected bar, or the best one, and what the dashed line stands for.
function Readout({ chart: { bars, bestIndex, unit }, cursor, previousLabel }) {
  const selectedBar = bars[useCursorIndex(cursor)];
  const bar = selectedBar ?? bars[bestIndex];
  const previousTotal = selectedBar?.previousTotal;
  return (
    <View accessible testID="earnings-readout" style={layout.spread}>
      <AppText variant="footnote">
        {bar ? `${selectedBar ? '' : `Best ${unit} `}${bar.label} ` : 'No earnings in this period'}
        {bar && <AppText variant="chip">{formatMoney(bar.total)}</AppText>}
      </AppText>
      {previousLabel && (
        <AppText variant="footnote">
          ··· {previousTotal && `${formatMoney(previousTotal)}, `}
          {previousLabel}
        </AppText>
      )}
    </View>
  );
}

/**
 * A bar per day or month from `startDay` on, under the dashed line of the `previous` days.
 * @param {{ report: Report, startDay: number, previous?: Report }} props
 */
export default function PeriodChart({ report, startDay, previous }) {
  const cursor = useChartCursor();
  const currentDay = useCurrentDay();
  const chart = useMemo(
    () => buildEarningsChart(report, { startDay, previous }),
    [report, startDay, previous],
  );
  const { bars, unit, incompleteIndex } = chart;
  const values = bars.map(({ total }) => Number(total));
  const previousValues = bars.map(({ previousTotal }) => previousTotal && Number(previousTotal));
  const hasLine = previousValues.some(Boolean);
  const [startLabel, endLabel] = [bars[0].label, bars.at(-1).label];
  return (
    <>
      <Chart
        pointCount={bars.length}
        axisValues={[0, ...values, ...previousValues]}
        formatTick={formatAxisAmount}
        startLabel={startLabel}
        endLabel={unit === 'day' && report.endDay === currentDay ? 'Today' : endLabel}
        summary={`Earnings by ${unit}, ${startLabel} to ${endLabel}`}
        height={PLOT_HEIGHT}
        cursor={cursor}
        describePoint={(index) => `${bars[index].label}, ${formatMoney(bars[index].total)}`}
      >
        <BarSeries values={values} incompleteIndex={incompleteIndex} />
        {hasLine && <LineSeries values={previousValues} variant="reference" color="text" />}
      </Chart>
      <Readout
        chart={chart}
        cursor={cursor}
        previousLabel={hasLine && `${formatCount(countDays(previous), 'day')} earlier`}
      />
    </>
  );
}
