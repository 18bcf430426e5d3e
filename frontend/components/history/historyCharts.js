/**
 * @import { Ref } from 'react'
 * @import { View } from 'react-native'
 * @import { HistoryPlot } from './HistoryChartCard'
 */
import LineSeries from '@/components/charts/LineSeries';
import MarkedIntervals from '@/components/charts/MarkedIntervals';
import {
  formatMoney,
  formatPrice,
  formatPercent,
  formatTemperature,
} from '@/domain/app/formatNumber';
import { summarizeSeries } from '@/domain/history/historySeries';
import { getMedianSeries } from '@/domain/market/marketHistory';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import HistoryChartCard from './HistoryChartCard';

const formatMeanCount = (count) => String(Number(count.toFixed(1)));

/**
 * The mean number of GPUs rented.
 * @param {{ ref: Ref<View>, plot: HistoryPlot }} props
 */
export function RentedGpusChart({ ref, plot }) {
  const { rentedGpuCount, gpuCount } = plot.history.series;
  const maxCount = Math.ceil(Math.max(1, ...gpuCount));
  return (
    <HistoryChartCard
      ref={ref}
      plot={plot}
      title="GPUs rented"
      values={rentedGpuCount}
      summary={summarizeSeries(rentedGpuCount, formatMeanCount)}
      formatReading={(index) => ({
        value: `${formatMeanCount(rentedGpuCount[index])} of ${formatMeanCount(gpuCount[index])}`,
      })}
      ticks={maxCount % 2 === 0 ? [0, maxCount / 2, maxCount] : [0, maxCount]}
      formatTick={String}
    >
      <LineSeries values={rentedGpuCount} color="rentedSlot" variant="area" />
    </HistoryChartCard>
  );
}

/**
 * The marketplace's reliability score.
 * @param {{ plot: HistoryPlot }} props
 */
export function ReliabilityChart({ plot }) {
  const { reliability } = plot.history.series;
  const percentages = reliability.map((ratio) => ratio && ratio * 100);
  return (
    <HistoryChartCard
      plot={plot}
      title="Reliability"
      values={reliability}
      summary={summarizeSeries(reliability, formatPercent)}
      formatReading={(index) => ({ value: formatPercent(reliability[index]) })}
      axisValues={[99, 100, ...percentages]}
      formatTick={(percent) => `${percent}%`}
    >
      <LineSeries values={percentages} color="info" />
    </HistoryChartCard>
  );
}

/**
 * The highest reading of the hottest GPU, against the host's alert threshold.
 * @param {{ plot: HistoryPlot }} props
 */
export function TemperatureChart({ plot }) {
  const thresholdC = useTemperatureThreshold();
  const { maxTempC, meanTempC } = plot.history.series;
  return (
    <HistoryChartCard
      plot={plot}
      title="Hottest GPU"
      values={maxTempC}
      summary={`${summarizeSeries(maxTempC, formatTemperature)}, your limit is ${formatTemperature(thresholdC)}`}
      formatReading={(index) => ({
        value: formatTemperature(maxTempC[index]),
        unit: ` · average ${formatTemperature(meanTempC[index])}`,
      })}
      axisValues={[thresholdC, ...maxTempC]}
      formatTick={(tempC) => `${tempC}°`}
    >
      <LineSeries values={maxTempC.map(() => thresholdC)} variant="reference" />
      <LineSeries values={maxTempC} color="warning" />
    </HistoryChartCard>
  );
}

/**
 * The asking price and its changes, against the market's median where that is known.
 * @param {{ ref: Ref<View>, plot: HistoryPlot, market?: import('@rackyield/core').GpuMarketHistory, priceChanges: import('@/domain/history/historyChanges').HistoryChange[] }} props
 */
export function AskingPriceChart({ ref, plot, market, priceChanges }) {
  const { pricePerHour } = plot.history.series;
  const medians = getMedianSeries(market, plot.history);
  return (
    <HistoryChartCard
      ref={ref}
      plot={plot}
      title="Asking price"
      values={pricePerHour}
      summary={`${summarizeSeries(pricePerHour, formatPrice)}. Market median, ${summarizeSeries(medians, formatMoney)}`}
      formatReading={(index) => ({
        value: formatPrice(pricePerHour[index]),
        unit: ` · median ${formatMoney(medians[index])}`,
      })}
      axisValues={[...pricePerHour, ...medians]}
      minTickStep={0.01}
      formatTick={(price) => formatMoney(price)}
    >
      <MarkedIntervals runs={priceChanges} color="text" />
      <LineSeries values={medians} variant="reference" />
      <LineSeries values={pricePerHour} color="rentedSlot" variant="step" />
    </HistoryChartCard>
  );
}
